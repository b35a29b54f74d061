import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import { getDeadlineState } from '../../domain/deadlineRules';
import { useToday } from '../../hooks/useAppStore';
import { formatClosedDayHint, formatDueDate } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { SplitRow } from '../primitives/SplitRow';
import { Text } from '../primitives/Text';
import { DaysLeftText } from './DaysLeftText';
import { FiledBadge } from './FiledBadge';
import { STATE_CLASS_NAMES } from './stateClassNames';

interface DuePreviewProps {
  dueDate: CalendarDate;
  /** What is due, when the field above does not say. */
  subject?: string;
  filedOn?: CalendarDate | null;
}

/** Shows, inside a form, the deadline that its current values produce. */
export function DuePreview({ dueDate, subject, filedOn }: DuePreviewProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const daysLeft = countDaysBetween(today, dueDate);
  const state = filedOn ? 'ok' : getDeadlineState(daysLeft);
  const closedDayHint = filedOn ? null : formatClosedDayHint(locale, dueDate, today);
  return (
    <View className={mergeClassNames('rounded-field border px-3 py-2.5', STATE_CLASS_NAMES[state].card)}>
      {subject ? <Text className="text-caption text-muted">{subject}</Text> : null}
      <SplitRow>
        <Text className="shrink text-secondary">{formatDueDate(locale, dueDate)}</Text>
        {filedOn ? <FiledBadge filedOn={filedOn} /> : <DaysLeftText daysLeft={daysLeft} />}
      </SplitRow>
      {closedDayHint ? <Text className="text-caption text-muted">{closedDayHint}</Text> : null}
    </View>
  );
}
