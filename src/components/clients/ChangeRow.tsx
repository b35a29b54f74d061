import type { ReactNode } from 'react';

import { countDaysBetween } from '../../domain/calendarDate';
import { CHANGE_CATALOG } from '../../domain/catalog';
import { getChangeFiledOn } from '../../domain/changes';
import { getChangeNoticeDueDate } from '../../domain/deadlineRules';
import type { ChangeEntry, ClientCase } from '../../domain/types';
import { useToday } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { useAppNavigation } from '../../navigation/routes';
import { DaysLeftText } from '../deadlines/DaysLeftText';
import { FiledBadge } from '../deadlines/FiledBadge';
import { ListRow } from '../primitives/ListRow';

export function ChangeRow({
  clientCase,
  change,
}: {
  clientCase: ClientCase;
  change: ChangeEntry;
}): ReactNode {
  const { language, formatCalendarDate } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const filedOn = getChangeFiledOn(clientCase, change.id);
  const daysLeft = countDaysBetween(today, getChangeNoticeDueDate(change.changeDate, change.window));
  return (
    <ListRow
      title={CHANGE_CATALOG[change.category].label[language]}
      detail={joinDetails([formatCalendarDate(change.changeDate), change.description])}
      accessory={filedOn === null ? <DaysLeftText daysLeft={daysLeft} /> : <FiledBadge filedOn={filedOn} />}
      onPress={() =>
        navigation.navigate('ChangeEditor', { clientId: change.clientId, changeId: change.id }, { pop: true })
      }
    />
  );
}
