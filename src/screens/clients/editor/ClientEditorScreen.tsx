import type { ReactNode } from 'react';

import { DeleteButton } from '../../../components/DeleteButton';
import { TextField } from '../../../components/fields/TextField';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Card } from '../../../components/primitives/Card';
import { SubmitButton } from '../../../components/SubmitButton';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { createClientDraft, NEW_CLIENT_DRAFT, validateClientDraft } from '../../../domain/clientDraft';
import { buildClientFields } from '../../../domain/clientFields';
import { useActions, useClientCase, useToday } from '../../../hooks/useAppStore';
import { useForm } from '../../../hooks/useForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import { popToTabHome } from '../../../navigation/popToTabHome';
import { type RouteProps, useAppNavigation } from '../../../navigation/routes';
import { FiscalYearCard } from './FiscalYearCard';
import { LicenseCard } from './LicenseCard';
import { NameCard } from './NameCard';

export function ClientEditorScreen({ route }: RouteProps<'ClientEditor'>): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const { saveClient, deleteClient, showSnackbar } = useActions();
  const write = useWrite();

  const { prefilledLicenseDate, pickerRequest, focusesNotes } = route.params;
  const isNew = route.params.clientId === undefined;
  const clientId = useRecordId(route.params.clientId ?? pickerRequest?.clientId);
  const storedCase = useClientCase(route.params.clientId);
  const form = useForm(() => {
    const draft = storedCase
      ? createClientDraft(storedCase.client)
      : { ...NEW_CLIENT_DRAFT, tradeName: pickerRequest?.tradeName ?? '' };
    return { ...draft, licenseDate: prefilledLicenseDate ?? draft.licenseDate };
  }, validateClientDraft);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.isDirty || prefilledLicenseDate !== undefined);

  function openProfile(): void {
    navigation.popTo('Tabs', {
      screen: 'clients',
      params: { screen: 'ClientProfile', params: { clientId }, initial: false },
    });
  }

  function handleSave(): void {
    if (!form.checkValidity()) return;
    write.submitAction(
      () =>
        saveClient(clientId, buildClientFields(form.draft, storedCase?.client, today), {
          isAnotherLicense: form.draft.isAnotherLicense,
        }),
      () => {
        showSnackbar(t('clientEditor.saved'));
        leaveScreen(isNew && !pickerRequest ? openProfile : undefined);
      },
    );
  }

  return (
    <Screen
      header={
        <PageHeader
          title={t(isNew ? 'clientEditor.newTitle' : 'clientEditor.editTitle')}
          leadingButton="close"
        />
      }
      footer={<SubmitButton label={t('common.save')} write={write} onPress={handleSave} />}
    >
      <ScrollBody failedValidationCount={form.failedValidationCount}>
        <NameCard form={form} clientId={clientId} />
        <LicenseCard form={form} storedCase={storedCase} />
        <FiscalYearCard form={form} storedCase={storedCase} />
        <Card>
          <TextField
            label={t('field.notes')}
            multiline
            autoFocus={focusesNotes}
            initialText={form.draft.notes}
            error={form.errors.notes}
            onChangeText={(notes) => form.updateDraft({ notes })}
          />
        </Card>
        {storedCase && (
          <DeleteButton
            messageSection="clientEditor"
            warning={t('clientEditor.deleteMessage', {
              name: storedCase.client.tradeName,
              changeCount: storedCase.changes.length,
              checklistCount: storedCase.checklists.length,
              scheduleCount: storedCase.schedules.length,
              filingCount: storedCase.filedMarks.length,
            })}
            action={() => deleteClient(clientId)}
            onDeleted={() => leaveScreen(() => popToTabHome(navigation))}
          />
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
