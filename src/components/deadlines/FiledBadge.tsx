import type { ReactNode } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useAppStore';
import { useLocale } from '../../i18n/LocaleContext';
import { Badge } from '../primitives/Badge';

export function FiledBadge({ filedOn }: { filedOn: CalendarDate }): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const today = useToday();
  return <Badge tone="success" label={t('filing.filedOn', { date: formatCalendarDate(filedOn, today) })} />;
}
