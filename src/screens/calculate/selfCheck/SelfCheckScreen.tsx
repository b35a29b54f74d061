import { type ReactNode, useState } from 'react';

import { ClientField } from '../../../components/clients/ClientField';
import { ClientPickerSheet } from '../../../components/clients/ClientPickerSheet';
import { DeleteButton } from '../../../components/DeleteButton';
import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { RadioGroup } from '../../../components/fields/RadioGroup';
import { LicenseTypeSegments } from '../../../components/fields/TermSegments';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Card } from '../../../components/primitives/Card';
import { GroupHeading } from '../../../components/primitives/Headings';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { SELF_CHECK_CATALOG } from '../../../domain/catalog';
import { toggleValue } from '../../../domain/collections';
import {
  dependsOnLicenseType,
  getAreaProgress,
  type Interview,
  listAnsweredAreas,
  listApplicableGroups,
  listInterviews,
} from '../../../domain/selfCheck';
import { SELF_CHECK_AREAS } from '../../../domain/types';
import { useActions, useAppStore, useClientCase } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useForm } from '../../../hooks/useForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import type { RouteProps } from '../../../navigation/routes';
import { ReferenceBanner } from './ReferenceBanner';
import { RequirementGroupCard } from './RequirementGroupCard';
import { SelfCheckFooter } from './SelfCheckFooter';

export function SelfCheckScreen({ route }: RouteProps<'SelfCheck'>): ReactNode {
  const { t, language } = useLocale();
  const { saveInterview, deleteInterview, showSnackbar } = useActions();
  const write = useWrite();
  const clientPicker = useDisclosure();

  const interviewId = useRecordId(route.params.interviewId);
  const results = useAppStore((state) => state.records.selfCheckResults);
  const [storedInterview] = listInterviews(results.filter((result) => result.interviewId === interviewId));
  const initialClient = useClientCase(storedInterview?.clientId ?? route.params.clientId)?.client;
  const {
    draft: answers,
    updateDraft,
    isDirty,
    markSaved,
  } = useForm<Omit<Interview, 'id' | 'createdAt'>>(() => ({
    clientId: initialClient?.id ?? null,
    licenseType: storedInterview?.licenseType ?? initialClient?.licenseType ?? 'general',
    checkedIds: storedInterview?.checkedIds ?? [],
  }));
  const client = useClientCase(answers.clientId)?.client;
  const [area, setArea] = useState(listAnsweredAreas(answers)[0] ?? 'manager');
  const isEmpty = answers.checkedIds.length === 0 && !storedInterview;
  const isDeleted = route.params.interviewId !== undefined && !storedInterview;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty && !isEmpty && !isDeleted);
  if (isDeleted) return <DeletedRecordScreen title={t('selfCheck.title')} />;

  function saveToClient(clientId: string | null): void {
    updateDraft({ clientId });
    write.submitAction(
      () => saveInterview({ ...answers, id: interviewId, clientId }),
      () => {
        markSaved({ ...answers, clientId });
        showSnackbar(t('selfCheck.saved'));
      },
    );
  }

  return (
    <Screen
      header={<PageHeader title={t('selfCheck.title')} />}
      toolbar={<ReferenceBanner />}
      footer={
        <SelfCheckFooter
          progress={getAreaProgress(area, answers)}
          write={write}
          isSaveDisabled={isEmpty}
          onSave={client ? () => saveToClient(client.id) : clientPicker.open}
        />
      }
    >
      <ScrollBody>
        {client && <GroupHeading title={client.tradeName} />}
        <RadioGroup
          variant="chips"
          label={t('selfCheck.area')}
          options={SELF_CHECK_AREAS}
          value={area}
          getOptionLabel={(option) => SELF_CHECK_CATALOG[option].label[language]}
          onChange={setArea}
        />
        {dependsOnLicenseType(area) && (
          <LicenseTypeSegments
            value={answers.licenseType}
            onChange={(licenseType) => updateDraft({ licenseType })}
          />
        )}
        {listApplicableGroups(area, answers).map((group) => (
          <RequirementGroupCard
            key={group.id}
            group={group}
            checkedIds={answers.checkedIds}
            onToggle={(itemId) => updateDraft({ checkedIds: toggleValue(answers.checkedIds, itemId) })}
          />
        ))}
        {storedInterview && (
          <Card>
            <ClientField
              client={client}
              onChange={(selectedClient) => updateDraft({ clientId: selectedClient?.id ?? null })}
            />
          </Card>
        )}
        {storedInterview && (
          <DeleteButton
            messageSection="selfCheck"
            action={() => deleteInterview(interviewId)}
            onDeleted={leaveScreen}
          />
        )}
      </ScrollBody>
      {clientPicker.isOpen && (
        <ClientPickerSheet
          onSelect={({ id }) => saveToClient(id)}
          onSelectNone={() => saveToClient(null)}
          onDismiss={clientPicker.close}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
