import type { ReactNode } from 'react';

import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { HeaderTextButton, PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useClientCase } from '../../../hooks/useAppStore';
import { useDeferredWhileBlurred } from '../../../hooks/useDeferredWhileBlurred';
import { useLocale } from '../../../i18n/LocaleContext';
import { type RouteProps, useAppNavigation } from '../../../navigation/routes';
import { ChangesSection } from './ChangesSection';
import { ChecklistsSection } from './ChecklistsSection';
import { FilingHistorySection } from './FilingHistorySection';
import { IdentityCard } from './IdentityCard';
import { LicenseDateCard } from './LicenseDateCard';
import { NotesSection } from './NotesSection';
import { OpenDeadlinesCard } from './OpenDeadlinesCard';
import { SavedWorkSection } from './SavedWorkSection';
import { SchedulesSection } from './SchedulesSection';

export function ClientProfileScreen({ route }: RouteProps<'ClientProfile'>): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { clientId } = route.params;
  const clientCase = useDeferredWhileBlurred(useClientCase(clientId));
  if (!clientCase) return <DeletedRecordScreen title={t('field.client')} />;

  return (
    <Screen
      header={
        <PageHeader title={t('field.client')}>
          <HeaderTextButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('ClientEditor', { clientId })}
          />
        </PageHeader>
      }
    >
      <ScrollBody key={clientId}>
        <IdentityCard clientCase={clientCase} />
        <LicenseDateCard clientCase={clientCase} />
        <OpenDeadlinesCard clientCase={clientCase} />
        <ChecklistsSection clientCase={clientCase} />
        <ChangesSection clientCase={clientCase} />
        <SchedulesSection clientCase={clientCase} />
        <SavedWorkSection clientId={clientId} />
        <NotesSection client={clientCase.client} />
        <FilingHistorySection clientCase={clientCase} />
      </ScrollBody>
    </Screen>
  );
}
