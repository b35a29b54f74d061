import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AddClientButton } from '../../../components/clients/AddClientButton';
import { DeadlineRow } from '../../../components/deadlines/DeadlineRow';
import { ListBody } from '../../../components/layout/ListBody';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { EmptyState } from '../../../components/primitives/EmptyState';
import { GroupHeading } from '../../../components/primitives/Headings';
import { Notice } from '../../../components/primitives/Notice';
import { Text } from '../../../components/primitives/Text';
import type { CalendarDate } from '../../../domain/calendarDate';
import { getDeadlineKey } from '../../../domain/deadlines';
import { getYearAhead } from '../../../domain/yearAhead';
import { useClientCases, useToday } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { WorkloadChart } from './WorkloadChart';

export function YearAheadScreen(): ReactNode {
  const { t, formatCalendarMonth } = useLocale();
  const navigation = useAppNavigation();
  const clientCases = useClientCases();
  const today = useToday();
  const yearAhead = useMemo(() => getYearAhead(clientCases, today), [clientCases, today]);
  const [selectedMonthStart, setSelectedMonthStart] = useState<CalendarDate>();
  const { months, busiestMonth, totalCount, earlierCount } = yearAhead;
  const selectedMonth = months.find(({ monthStart }) => monthStart === selectedMonthStart) ?? busiestMonth;
  const earlierNotice = earlierCount > 0 && (
    <Notice tone="error" message={t('yearAhead.earlier', { count: earlierCount })} />
  );

  return (
    <Screen header={<PageHeader title={t('yearAhead.title')} />}>
      {totalCount === 0 ? (
        <ScrollBody>
          {earlierNotice}
          <EmptyState
            icon="bar-chart-outline"
            title={t('yearAhead.emptyTitle')}
            message={t('deadlineList.emptyMessage')}
          >
            <AddClientButton />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ListBody
          data={selectedMonth.deadlines}
          keyExtractor={getDeadlineKey}
          renderRow={(deadline) => (
            <DeadlineRow
              deadline={deadline}
              onPress={() =>
                navigation.navigate('ClientProfile', { clientId: deadline.clientCase.client.id })
              }
            />
          )}
          ListHeaderComponent={
            <View className="gap-2.5 pb-2.5">
              <WorkloadChart
                yearAhead={yearAhead}
                selectedMonthStart={selectedMonth.monthStart}
                onSelectMonth={setSelectedMonthStart}
              />
              {earlierNotice}
              <GroupHeading title={formatCalendarMonth(selectedMonth.monthStart)} />
            </View>
          }
          ListEmptyComponent={
            <Text className="py-6 text-center text-muted">{t('yearAhead.emptyMonth')}</Text>
          }
        />
      )}
    </Screen>
  );
}
