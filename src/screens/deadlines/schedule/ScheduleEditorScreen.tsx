import type { ReactNode } from 'react';

import { ClientPickerSheet } from '../../../components/clients/ClientPickerSheet';
import { DeleteButton } from '../../../components/DeleteButton';
import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { ConfirmActions } from '../../../components/layout/ConfirmActions';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Text } from '../../../components/primitives/Text';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { findSchedule } from '../../../domain/records';
import {
  assignScheduleClient,
  buildScheduleFields,
  createScheduleDraft,
  restoreScheduleDraft,
  validateScheduleDraft,
} from '../../../domain/scheduleDraft';
import type { Client } from '../../../domain/types';
import { useActions, useAppStore, useClientCase, useToday } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useForm } from '../../../hooks/useForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import type { RouteProps } from '../../../navigation/routes';
import { ScheduleInputsCard } from './ScheduleInputsCard';
import { ScheduleStepsCard } from './ScheduleStepsCard';

export function ScheduleEditorScreen({ route }: RouteProps<'ScheduleEditor'>): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { saveSchedule, deleteSchedule, showSnackbar } = useActions();
  const write = useWrite();
  const clientPicker = useDisclosure();

  const scheduleId = useRecordId(route.params.scheduleId);
  const storedSchedule = useAppStore((state) => findSchedule(state.records, route.params.scheduleId));
  const initialClient = useClientCase(route.params.clientId)?.client;
  const form = useForm(
    () => (storedSchedule ? restoreScheduleDraft(storedSchedule) : createScheduleDraft(initialClient)),
    validateScheduleDraft,
  );
  const client = useClientCase(form.draft.clientId)?.client;
  const isDeleted = route.params.scheduleId !== undefined && !storedSchedule;
  const { discardSheet, leaveScreen } = useDiscardGuard(form.isDirty && !isDeleted);
  if (isDeleted) return <DeletedRecordScreen title={t('schedule.title')} />;

  function saveToClient({ id: clientId, tradeName }: Client): void {
    write.submitAction(
      () => saveSchedule({ ...buildScheduleFields(form.draft, today), id: scheduleId, clientId }),
      () => {
        showSnackbar(t('schedule.saved', { name: tradeName }));
        leaveScreen();
      },
    );
  }

  function handleClientSelect(selectedClient: Client): void {
    const draft = assignScheduleClient(form.draft, selectedClient);
    form.updateDraft(draft);
    // Another authority moves the dates, which the user has to see before they are saved.
    if (draft.authority === form.draft.authority) saveToClient(selectedClient);
    else showSnackbar(t('schedule.authorityChanged', { authority: t(`authority.${draft.authority}`) }));
  }

  function handleSave(): void {
    if (!form.checkValidity()) return;
    if (client) saveToClient(client);
    else clientPicker.open();
  }

  return (
    <Screen
      header={<PageHeader title={t('schedule.title')} />}
      footer={
        form.draft.isGenerated && (
          <ConfirmActions
            write={write}
            cancelLabel={t(storedSchedule ? 'common.cancel' : 'common.discard')}
            confirmLabel={t('clientList.saveToClient')}
            onCancel={() => leaveScreen()}
            onConfirm={handleSave}
          />
        )
      }
    >
      <ScrollBody failedValidationCount={form.failedValidationCount}>
        <ScheduleInputsCard form={form} client={client} />
        {form.draft.isGenerated ? (
          <ScheduleStepsCard form={form} />
        ) : (
          <Text className="px-0.5 text-secondary text-muted">{t('schedule.hint')}</Text>
        )}
        {storedSchedule && (
          <DeleteButton
            messageSection="schedule"
            action={() => deleteSchedule(scheduleId)}
            onDeleted={leaveScreen}
          />
        )}
      </ScrollBody>
      {clientPicker.isOpen && (
        <ClientPickerSheet onSelect={handleClientSelect} onDismiss={clientPicker.close} />
      )}
      {discardSheet}
    </Screen>
  );
}
