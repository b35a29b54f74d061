import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabHeader, TabHeaderButton } from '../../../components/layout/TabHeader';
import { CountTile } from '../../../components/primitives/CountTile';
import { DEADLINE_STATES, type DeadlineState } from '../../../domain/deadlineRules';
import type { Deadline } from '../../../domain/deadlines';
import { countDeadlinesByState } from '../../../domain/deadlineSections';
import { useToday } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

const COUNT_CLASS_NAMES: Record<DeadlineState, string> = {
  overdue: 'text-dangerText',
  soon: 'text-warningText',
  ok: 'text-text',
};

/** The counts cover every deadline, so that a filter never hides that something is overdue. */
export function DeadlineListHeader({ deadlines }: { deadlines: readonly Deadline[] }): ReactNode {
  const { t, formatLongDate } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const counts = countDeadlinesByState(deadlines);
  return (
    <TabHeader
      title={t('tabs.deadlines')}
      subtitle={formatLongDate(today)}
      actions={
        <>
          <TabHeaderButton
            icon="bar-chart-outline"
            label={t('deadlineList.year')}
            onPress={() => navigation.navigate('YearAhead')}
          />
          <TabHeaderButton
            icon="calendar-outline"
            label={t('deadlineList.schedule')}
            onPress={() => navigation.navigate('ScheduleEditor', {})}
          />
        </>
      }
    >
      <View className="flex-row gap-2">
        {DEADLINE_STATES.map((state) => (
          <CountTile
            key={state}
            label={t(`deadlineList.${state}`)}
            count={counts[state]}
            countClassName={COUNT_CLASS_NAMES[state]}
          />
        ))}
      </View>
    </TabHeader>
  );
}
