import { type ReactNode, useState } from 'react';

import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { TextField } from '../../../components/fields/TextField';
import { ConfirmActions } from '../../../components/layout/ConfirmActions';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/primitives/Text';
import { useActions } from '../../../hooks/useAppStore';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';

function isConfirmationWord(text: string): boolean {
  return text.normalize('NFKC').trim().toUpperCase() === 'DELETE';
}

export function DeleteAllSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useLocale();
  const { deleteAllData, showSnackbar } = useActions();
  const write = useWrite();
  const [confirmationText, setConfirmationText] = useState('');
  const [resetsFeeDefaults, setResetsFeeDefaults] = useState(false);

  function handleConfirm(): void {
    write.submitAction(
      () => deleteAllData({ resetsFeeDefaults }),
      () => showSnackbar(t('deleteAll.deleted')),
    );
  }

  return (
    <Sheet
      title={t('deleteAll.title')}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          write={write}
          confirmLabel={t('deleteAll.action')}
          isDestructive
          isConfirmDisabled={!isConfirmationWord(confirmationText)}
          onConfirm={handleConfirm}
          onCancel={onDismiss}
        />
      }
    >
      <Text>{t('deleteAll.message')}</Text>
      <TextField
        label={t('deleteAll.confirmation')}
        autoCapitalize="characters"
        autoCorrect={false}
        initialText={confirmationText}
        onChangeText={setConfirmationText}
      />
      <CheckboxRow
        label={t('deleteAll.resetFeeDefaults')}
        isChecked={resetsFeeDefaults}
        onToggle={() => setResetsFeeDefaults(!resetsFeeDefaults)}
      />
    </Sheet>
  );
}
