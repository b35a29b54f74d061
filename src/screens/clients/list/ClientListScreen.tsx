import type { ReactNode } from 'react';

import { FilterChips } from '../../../components/fields/FilterChips';
import { SearchBox } from '../../../components/fields/SearchBox';
import { ListBody } from '../../../components/layout/ListBody';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Button } from '../../../components/primitives/Button';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { searchClientCases, type StatusFilter } from '../../../domain/clientSearch';
import { CLIENT_STATUSES } from '../../../domain/types';
import { useActions, useAppStore, useClientCases } from '../../../hooks/useAppStore';
import { useDeferredWhileBlurred } from '../../../hooks/useDeferredWhileBlurred';
import { useLocale } from '../../../i18n/LocaleContext';
import { AddClientFab } from './AddClientFab';
import { ClientSummaryRow } from './ClientSummaryRow';
import { NoClientsScreen } from './NoClientsScreen';
import { RegisterMenu } from './RegisterMenu';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 88;

const STATUS_FILTERS: readonly StatusFilter[] = ['all', ...CLIENT_STATUSES];

export function ClientListScreen(): ReactNode {
  const { t } = useLocale();
  const { setUiState } = useActions();
  const clientCases = useDeferredWhileBlurred(useClientCases());
  const query = useAppStore((state) => state.clientQuery);
  const statusFilter = useAppStore((state) => state.statusFilter);
  if (clientCases.length === 0) return <NoClientsScreen />;

  const matchingCases = searchClientCases(clientCases, query, statusFilter);
  const subtitle =
    matchingCases.length === clientCases.length
      ? t('clientList.count', { count: clientCases.length })
      : t('clientList.filteredCount', { count: matchingCases.length, totalCount: clientCases.length });

  return (
    <Screen
      header={<TabHeader title={t('tabs.clients')} subtitle={subtitle} actions={<RegisterMenu />} />}
      floatingButton={<AddClientFab />}
      footer={
        <>
          <FilterChips
            label={t('field.status')}
            options={STATUS_FILTERS}
            value={statusFilter}
            getOptionLabel={(option) => t(option === 'all' ? 'common.all' : `status.${option}`)}
            onChange={(option) => setUiState({ statusFilter: option })}
          />
          <SearchBox query={query} onChangeQuery={(clientQuery) => setUiState({ clientQuery })} />
        </>
      }
    >
      <ListBody
        data={matchingCases}
        keyExtractor={({ client }) => client.id}
        renderRow={(clientCase) => <ClientSummaryRow clientCase={clientCase} />}
        filterKey={`${statusFilter}:${query}`}
        paddingBottom={FLOATING_BUTTON_CLEARANCE}
        ListEmptyComponent={
          <EmptyState title={t('clientList.noMatchTitle')} message={t('clientList.noMatchMessage')}>
            <Button
              variant="secondary"
              label={t('clientList.showAll')}
              onPress={() => setUiState({ clientQuery: '', statusFilter: 'all' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
