import type { ReactNode } from 'react';

import type { WriteController } from '../../hooks/useWrite';
import { useLocale } from '../../i18n/LocaleContext';
import { Button } from '../primitives/Button';
import { TwoColumns } from '../primitives/TwoColumns';
import { WriteError } from '../WriteError';

interface ConfirmActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  /** The write that confirming starts, if any. */
  write?: WriteController;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** A footer with cancel on the left, confirm on the right. */
export function ConfirmActions({
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  write,
  isDestructive = false,
  isConfirmDisabled,
}: ConfirmActionsProps): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {write?.hasFailed && <WriteError />}
      <TwoColumns>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isBusy={write?.isSubmitting}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </TwoColumns>
    </>
  );
}
