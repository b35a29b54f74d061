import type { ReactNode } from 'react';

import { useActions } from '../hooks/useAppStore';
import { useDisclosure } from '../hooks/useDisclosure';
import { useLocale } from '../i18n/LocaleContext';
import { ConfirmSheet } from './layout/ConfirmSheet';
import { Button } from './primitives/Button';

interface DeleteButtonProps {
  /** The message section that has the `delete`, `deleteTitle` and `deleted` texts. */
  messageSection: 'clientEditor' | 'change' | 'schedule' | 'quote' | 'selfCheck';
  /** What is lost, if it is more than the record itself. */
  warning?: string;
  action: () => Promise<void>;
  onDeleted: () => void;
}

export function DeleteButton({ messageSection, warning, action, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useLocale();
  const { showSnackbar } = useActions();
  const sheet = useDisclosure();

  function handleSuccess(): void {
    showSnackbar(t(`${messageSection}.deleted`));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="destructiveLink"
        icon="trash-outline"
        label={t(`${messageSection}.delete`)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t(`${messageSection}.deleteTitle`)}
          message={warning ?? t('common.cannotUndo')}
          confirmLabel={t('common.delete')}
          action={action}
          onSuccess={handleSuccess}
          onDismiss={sheet.close}
        />
      )}
    </>
  );
}
