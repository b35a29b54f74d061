import type { ReactNode } from 'react';

import { Button } from '../../../components/primitives/Button';
import { ListRow } from '../../../components/primitives/ListRow';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { compareStrings } from '../../../domain/collections';
import { getStep } from '../../../domain/schedule';
import type { ClientCase, Schedule } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { SectionCard } from './SectionCard';

function SavedScheduleRow({ schedule }: { schedule: Schedule }): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ListRow
      title={t('schedule.summary', { date: formatCalendarDate(getStep(schedule.steps, 'notice').end) })}
      detail={t('schedule.summaryDetail', {
        authority: t(`authority.${schedule.authority}`),
        baseDate: formatCalendarDate(schedule.baseDate, today),
        applicationDate: formatCalendarDate(getStep(schedule.steps, 'application').end, today),
      })}
      onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
    />
  );
}

export function SchedulesSection({ clientCase }: { clientCase: ClientCase }): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const schedules = [...clientCase.schedules].sort((left, right) =>
    compareStrings(right.baseDate, left.baseDate),
  );
  return (
    <SectionCard
      icon="calendar-outline"
      title={t('schedule.section')}
      count={schedules.length}
      emptyMessage={t('schedule.empty')}
    >
      <PagedRows items={schedules} renderRow={(schedule) => <SavedScheduleRow schedule={schedule} />} />
      <Button
        variant="link"
        icon="add"
        label={t('schedule.add')}
        onPress={() => navigation.navigate('ScheduleEditor', { clientId: clientCase.client.id })}
      />
    </SectionCard>
  );
}
