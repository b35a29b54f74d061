import type { ReactNode } from 'react';

import type { WriteController } from '../hooks/useWrite';
import { Button } from './primitives/Button';
import { WriteError } from './WriteError';

interface SubmitButtonProps {
  label: string;
  write: WriteController;
  onPress: () => void;
}

/** A form's main button, with the failure of its write reported above it. */
export function SubmitButton({ label, write, onPress }: SubmitButtonProps): ReactNode {
  return (
    <>
      {write.hasFailed && <WriteError />}
      <Button label={label} isBusy={write.isSubmitting} onPress={onPress} />
    </>
  );
}
