import type { ReactNode } from 'react';

import { ChangeRow } from '../../../components/clients/ChangeRow';
import { DeleteButton } from '../../../components/DeleteButton';
import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { RowsCard } from '../../../components/primitives/Card';
import { GroupHeading } from '../../../components/primitives/Headings';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { SubmitButton } from '../../../components/SubmitButton';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createChangeDraft, resolveChangeDraft, validateChangeDraft } from '../../../domain/changeDraft';
import { findChange, listChangesNewestFirst } from '../../../domain/changes';
import { removeById } from '../../../domain/collections';
import type { ClientCase } from '../../../domain/types';
import { useActions, useClientCase, useToday } from '../../../hooks/useAppStore';
import { useForm } from '../../../hooks/useForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import type { RouteProps } from '../../../navigation/routes';
import { ChangeFieldsCard } from './ChangeFieldsCard';

function ChangeEditor({
  clientCase,
  storedChangeId,
}: {
  clientCase: ClientCase;
  storedChangeId: string | undefined;
}): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { saveChange, deleteChange, showSnackbar } = useActions();
  const write = useWrite();
  const changeId = useRecordId(storedChangeId);
  const storedChange = findChange(clientCase, storedChangeId);
  const form = useForm(
    () => createChangeDraft(clientCase, storedChange),
    (draft) => validateChangeDraft(draft, changeId, today),
  );
  const { discardSheet, leaveScreen } = useDiscardGuard(form.isDirty);
  const otherChanges = removeById(listChangesNewestFirst(clientCase), changeId);

  function handleSave(): void {
    if (!form.checkValidity()) return;
    const { filedOn, ...fields } = resolveChangeDraft(form.draft, today);
    write.submitAction(
      () => saveChange({ ...fields, id: changeId, clientId: clientCase.client.id }, filedOn),
      () => {
        showSnackbar(t('change.saved'));
        leaveScreen();
      },
    );
  }

  return (
    <Screen
      header={
        <PageHeader title={t(storedChangeId ? 'change.editTitle' : 'change.add')} leadingButton="close" />
      }
      footer={<SubmitButton label={t('common.save')} write={write} onPress={handleSave} />}
    >
      <ScrollBody failedValidationCount={form.failedValidationCount}>
        <GroupHeading title={clientCase.client.tradeName} />
        <ChangeFieldsCard form={form} />
        {storedChange && (
          <DeleteButton
            messageSection="change"
            warning={t('change.deleteMessage')}
            action={() => deleteChange(storedChange)}
            onDeleted={leaveScreen}
          />
        )}
        {otherChanges.length > 0 && (
          <>
            <GroupHeading title={t('change.others')} />
            <RowsCard>
              <PagedRows
                items={otherChanges}
                renderRow={(change) => <ChangeRow clientCase={clientCase} change={change} />}
              />
            </RowsCard>
          </>
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}

export function ChangeEditorScreen({ route }: RouteProps<'ChangeEditor'>): ReactNode {
  const { t } = useLocale();
  const clientCase = useClientCase(route.params.clientId);
  if (!clientCase) return <DeletedRecordScreen title={t('change.section')} />;
  return <ChangeEditor clientCase={clientCase} storedChangeId={route.params.changeId} />;
}
