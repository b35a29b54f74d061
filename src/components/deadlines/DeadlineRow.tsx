import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type CalendarDate, getDateParts, getYear } from '../../domain/calendarDate';
import { getTargetProgress } from '../../domain/checklists';
import type { Deadline } from '../../domain/deadlines';
import { useToday } from '../../hooks/useAppStore';
import { formatSpokenDeadline } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { formatProgress } from '../../i18n/numberFormats';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Icon } from '../primitives/Icon';
import { SplitRow } from '../primitives/SplitRow';
import { Text } from '../primitives/Text';
import { DaysLeftText } from './DaysLeftText';
import { DeadlineDetails } from './DeadlineDetails';
import { STATE_CLASS_NAMES } from './stateClassNames';

function DateBand({ deadline, today }: { deadline: Deadline; today: CalendarDate }): ReactNode {
  const { formatShortMonthName, formatWeekday } = useLocale();
  const { year, month, day } = getDateParts(deadline.dueDate);
  const { band, bandText } = STATE_CLASS_NAMES[deadline.state];
  const captionClassName = mergeClassNames('text-caption', bandText);
  // Later deadlines are listed under a heading that has the year.
  const showsYear = deadline.state !== 'ok' && year !== getYear(today);
  return (
    <View className={mergeClassNames('min-w-[58px] items-center justify-center border-r px-1 py-2', band)}>
      {showsYear && <Text className={captionClassName}>{year}</Text>}
      <Text className={captionClassName}>{formatShortMonthName(month)}</Text>
      <Text className={mergeClassNames('font-strong text-display leading-7', bandText)}>{day}</Text>
      <Text className={captionClassName}>{formatWeekday(deadline.dueDate)}</Text>
    </View>
  );
}

interface DeadlineRowProps {
  deadline: Deadline;
  onPress: () => void;
  /** Offered to screen readers in place of the swipe. */
  onMarkFiled?: () => void;
}

export function DeadlineRow({ deadline, onPress, onMarkFiled }: DeadlineRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { clientCase, kind, daysLeft, state } = deadline;
  const progress = getTargetProgress(clientCase, deadline, today);
  const spokenParts = [
    clientCase.client.tradeName,
    formatSpokenDeadline(locale, deadline, today),
    progress && t('deadline.documentProgress', { ...progress }),
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(t('common.listSeparator'))}
      accessibilityActions={onMarkFiled && [{ name: 'markFiled', label: t('filing.markFiled') }]}
      onAccessibilityAction={onMarkFiled}
      onPress={onPress}
      className={mergeClassNames(
        'flex-row overflow-hidden rounded-card border active:opacity-70',
        STATE_CLASS_NAMES[state].card,
      )}
    >
      <DateBand deadline={deadline} today={today} />
      <View className="flex-1 justify-center px-3 py-2">
        <SplitRow>
          <Text className="text-secondary text-muted">{t(`kind.${kind}`)}</Text>
          <DaysLeftText daysLeft={daysLeft} />
        </SplitRow>
        <Text className="font-strong text-subheading text-title">{clientCase.client.tradeName}</Text>
        <SplitRow>
          <DeadlineDetails deadline={deadline} />
          {progress && (
            <View className="ml-auto flex-row items-center gap-1 self-end">
              <Icon name="document-text-outline" size={14} />
              <Text className="text-caption text-muted">{formatProgress(progress)}</Text>
            </View>
          )}
        </SplitRow>
      </View>
    </Pressable>
  );
}
