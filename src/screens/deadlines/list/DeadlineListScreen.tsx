import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AddClientButton } from '../../../components/clients/AddClientButton';
import { FilterChips } from '../../../components/fields/FilterChips';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { listOpenDeadlines } from '../../../domain/deadlines';
import { filterDeadlines, type KindFilter } from '../../../domain/deadlineSections';
import { DEADLINE_KINDS } from '../../../domain/types';
import { useActions, useAppStore, useClientCases, useToday } from '../../../hooks/useAppStore';
import { useDeferredWhileBlurred } from '../../../hooks/useDeferredWhileBlurred';
import { useLocale } from '../../../i18n/LocaleContext';
import { PAGE_COLUMN_STYLE } from '../../../theme/tokens';
import { AttentionNotice } from './AttentionNotice';
import { DeadlineList } from './DeadlineList';
import { DeadlineListHeader } from './DeadlineListHeader';

const KIND_FILTERS: readonly KindFilter[] = ['all', ...DEADLINE_KINDS];

export function DeadlineListScreen(): ReactNode {
  const { t } = useLocale();
  const { setUiState } = useActions();
  const kindFilter = useAppStore((state) => state.kindFilter);
  const clientCases = useDeferredWhileBlurred(useClientCases());
  const deadlines = listOpenDeadlines(clientCases, useToday());
  const header = <DeadlineListHeader deadlines={deadlines} />;

  if (deadlines.length === 0) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <AttentionNotice />
          <EmptyState
            icon="alarm-outline"
            title={t('deadlineList.emptyTitle')}
            message={t('deadlineList.emptyMessage')}
          >
            <AddClientButton />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      toolbar={
        <View className="pb-0.5 pt-2" style={PAGE_COLUMN_STYLE}>
          <FilterChips
            label={t('deadlineList.filter')}
            options={KIND_FILTERS}
            value={kindFilter}
            getOptionLabel={(option) => t(option === 'all' ? 'common.all' : `kind.${option}`)}
            onChange={(option) => setUiState({ kindFilter: option })}
          />
        </View>
      }
    >
      <DeadlineList deadlines={filterDeadlines(deadlines, kindFilter)} kindFilter={kindFilter} />
    </Screen>
  );
}
