import type { ReactNode } from 'react';

import { AddClientButton } from '../../../components/clients/AddClientButton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TabHeader } from '../../../components/layout/TabHeader';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { useLocale } from '../../../i18n/LocaleContext';

export function NoClientsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen header={<TabHeader title={t('tabs.clients')} subtitle={t('clientList.count', { count: 0 })} />}>
      <ScrollBody>
        <EmptyState
          icon="people-outline"
          title={t('clientList.emptyTitle')}
          message={t('clientList.emptyMessage')}
        >
          <AddClientButton />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
