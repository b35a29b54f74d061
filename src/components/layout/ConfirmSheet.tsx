import type { ReactNode } from 'react';

import { useWrite } from '../../hooks/useWrite';
import { Text } from '../primitives/Text';
import { ConfirmActions } from './ConfirmActions';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<void>;
  /** Called after `action` has committed and the sheet has been dismissed. */
  onSuccess: () => void;
  onDismiss: () => void;
}

/** Asks before a destructive write. It stays open and reports the failure if the write fails. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  action,
  onSuccess,
  onDismiss,
}: ConfirmSheetProps): ReactNode {
  const write = useWrite();

  function handleConfirm(): void {
    write.submitAction(action, () => {
      onDismiss();
      onSuccess();
    });
  }

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          write={write}
          confirmLabel={confirmLabel}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={onDismiss}
        />
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
