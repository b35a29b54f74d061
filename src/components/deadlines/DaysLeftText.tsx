import type { ReactNode } from 'react';

import { getDeadlineState } from '../../domain/deadlineRules';
import { formatDaysLeft } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';
import { STATE_CLASS_NAMES } from './stateClassNames';

export function DaysLeftText({ daysLeft }: { daysLeft: number }): ReactNode {
  const locale = useLocale();
  const classNames = STATE_CLASS_NAMES[getDeadlineState(daysLeft)];
  return (
    <Text className={mergeClassNames('text-secondary', classNames.daysLeft)}>
      {formatDaysLeft(locale, daysLeft)}
    </Text>
  );
}
