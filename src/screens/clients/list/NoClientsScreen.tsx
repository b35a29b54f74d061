import type { ReactNode } from 'react';

import { AddClientButton } from '../../../components/clients/AddClientButton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Button } from '../../../components/primitives/Button';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

export function NoClientsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Screen header={<TabHeader title={t('tabs.clients')} subtitle={t('clientList.count', { count: 0 })} />}>
      <ScrollBody>
        <EmptyState
          icon="people-outline"
          title={t('clientList.emptyTitle')}
          message={t('clientList.emptyMessage')}
        >
          <AddClientButton />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('clientImport.action')}
            onPress={() => navigation.navigate('ImportPaste')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
