import type { ReactNode } from 'react';

import { TextField } from '../../../components/fields/TextField';
import { ConfirmActions } from '../../../components/layout/ConfirmActions';
import { Sheet } from '../../../components/layout/Sheet';
import { customItemSchema } from '../../../domain/checklists';
import { getFieldErrors } from '../../../domain/validation';
import { useActions } from '../../../hooks/useAppStore';
import { useForm } from '../../../hooks/useForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import type { ChecklistKey } from '../../../store/actions/checklistActions';

interface CustomItemSheetProps {
  checklistKey: ChecklistKey;
  onDismiss: () => void;
}

export function CustomItemSheet({ checklistKey, onDismiss }: CustomItemSheetProps): ReactNode {
  const { t } = useLocale();
  const { saveCustomItem, showSnackbar } = useActions();
  const write = useWrite();
  const itemId = useRecordId();
  const form = useForm(
    () => ({ label: '' }),
    (draft) => getFieldErrors(customItemSchema.safeParse(draft).error),
  );

  function handleAdd(): void {
    if (!form.checkValidity()) return;
    write.submitAction(
      () =>
        saveCustomItem(checklistKey, { ...customItemSchema.parse(form.draft), id: itemId, checked: false }),
      () => {
        onDismiss();
        showSnackbar(t('checklist.itemAdded'));
      },
    );
  }

  return (
    <Sheet
      title={t('checklist.addItem')}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          write={write}
          confirmLabel={t('checklist.add')}
          onConfirm={handleAdd}
          onCancel={onDismiss}
        />
      }
    >
      <TextField
        label={t('checklist.itemLabel')}
        autoFocus
        returnKeyType="done"
        initialText={form.draft.label}
        error={form.errors.label}
        onChangeText={(label) => form.updateDraft({ label })}
        onSubmitEditing={handleAdd}
      />
    </Sheet>
  );
}
