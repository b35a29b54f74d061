import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Deadline } from '../../domain/deadlines';
import { hasTermEnded } from '../../domain/renewal';
import { useToday } from '../../hooks/useAppStore';
import { formatClosedDayHint, formatDeadlineSubject } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';

/** Says what a deadline is for and whether it falls on a closed day. An ended license term is emphasized. */
export function DeadlineDetails({ deadline }: { deadline: Deadline }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const closedDayHint = formatClosedDayHint(locale, deadline.dueDate, today);
  return (
    <View className="shrink">
      <Text
        className={mergeClassNames(
          'text-caption',
          hasTermEnded(deadline, today) ? 'font-strong text-dangerText' : 'text-muted',
        )}
      >
        {formatDeadlineSubject(locale, deadline, today)}
      </Text>
      {closedDayHint ? <Text className="text-caption text-muted">{closedDayHint}</Text> : null}
    </View>
  );
}
