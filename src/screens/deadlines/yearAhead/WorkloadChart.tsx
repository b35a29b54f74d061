import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { Text } from '../../../components/primitives/Text';
import { type CalendarDate, getDateParts } from '../../../domain/calendarDate';
import type { MonthWorkload, YearAhead } from '../../../domain/yearAhead';
import { useLocale } from '../../../i18n/LocaleContext';
import { mergeClassNames } from '../../../theme/mergeClassNames';

/** From the bottom of a bar to its top. */
const SERIES = [
  { kind: 'fiscal', className: 'bg-primary' },
  { kind: 'renewal', className: 'bg-chartRenewal' },
  { kind: 'change', className: 'bg-chartChange' },
] as const;

const MAX_BAR_HEIGHT = 150;
const MIN_SEGMENT_HEIGHT = 3;

interface MonthBarProps {
  month: MonthWorkload;
  maxCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({
  month: { monthStart, deadlines, countByKind },
  maxCount,
  isSelected,
  onPress,
}: MonthBarProps): ReactNode {
  const { t, formatCalendarMonth, formatShortMonthName } = useLocale();
  const { month } = getDateParts(monthStart);
  const presentSeries = SERIES.filter(({ kind }) => countByKind[kind] > 0);
  const spokenParts = [
    t('yearAhead.barLabel', { month: formatCalendarMonth(monthStart), count: deadlines.length }),
    ...presentSeries.map(({ kind }) => `${t(`kind.${kind}`)} ${countByKind[kind]}`),
  ];
  // Twelve columns leave no room for scaled text. The month heading and the list below do scale.
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenParts.join(t('common.listSeparator'))}
      onPress={onPress}
      className={mergeClassNames(
        'flex-1 items-center justify-end gap-0.5 rounded-md py-1 active:opacity-70',
        isSelected ? 'bg-primaryTint' : 'bg-surface',
      )}
    >
      <Text allowFontScaling={false} className="pointer-events-none w-10 text-center font-strong text-axis">
        {deadlines.length}
      </Text>
      <View className="w-3/4 flex-col-reverse gap-px overflow-hidden rounded">
        {presentSeries.map(({ kind, className }) => (
          <View
            key={kind}
            className={className}
            style={{ height: Math.max((countByKind[kind] / maxCount) * MAX_BAR_HEIGHT, MIN_SEGMENT_HEIGHT) }}
          />
        ))}
      </View>
      <Text
        allowFontScaling={false}
        className={mergeClassNames(
          'pointer-events-none w-10 text-center text-axis',
          isSelected ? 'text-primaryText' : 'text-muted',
        )}
      >
        {t('yearAhead.axisLabel', { name: formatShortMonthName(month), month })}
      </Text>
    </Pressable>
  );
}

interface WorkloadChartProps {
  yearAhead: YearAhead;
  selectedMonthStart: CalendarDate;
  onSelectMonth: (monthStart: CalendarDate) => void;
}

export function WorkloadChart({
  yearAhead: { months, busiestMonth, totalCount },
  selectedMonthStart,
  onSelectMonth,
}: WorkloadChartProps): ReactNode {
  const { t, formatCalendarMonth } = useLocale();
  return (
    <Card>
      <View>
        <CardTitle title={t('yearAhead.total', { count: totalCount })} />
        <Text className="text-secondary text-muted">
          {t('yearAhead.busiestMonth', { month: formatCalendarMonth(busiestMonth.monthStart) })}
        </Text>
      </View>
      <View role="radiogroup" className="-mx-1.5 flex-row">
        {months.map((month) => (
          <MonthBar
            key={month.monthStart}
            month={month}
            maxCount={busiestMonth.deadlines.length}
            isSelected={month.monthStart === selectedMonthStart}
            onPress={() => onSelectMonth(month.monthStart)}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {SERIES.map(({ kind, className }) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={mergeClassNames('h-2.5 w-2.5 rounded-sm', className)} />
            <Text className="text-secondary text-muted">{t(`kind.${kind}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
