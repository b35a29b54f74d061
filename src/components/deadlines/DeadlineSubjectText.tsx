import type { ReactNode } from 'react';

import type { Deadline } from '../../domain/deadlines';
import { hasTermEnded } from '../../domain/renewal';
import { useToday } from '../../hooks/useAppStore';
import { formatDeadlineSubject } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';

/** Says what a deadline is for, and emphasizes a renewal whose license term has ended. */
export function DeadlineSubjectText({ deadline }: { deadline: Deadline }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  return (
    <Text
      className={mergeClassNames(
        'shrink text-caption',
        hasTermEnded(deadline, today) ? 'font-strong text-dangerText' : 'text-muted',
      )}
    >
      {formatDeadlineSubject(locale, deadline, today)}
    </Text>
  );
}
