import type { CalendarDate } from '../domain/calendarDate';
import { CHANGE_CATALOG } from '../domain/catalog';
import { findChange } from '../domain/changes';
import { getPreviousOpenDay, isClosedDay } from '../domain/closedDays';
import type { Deadline } from '../domain/deadlines';
import { hasPeriodEnded, isEndOfMonth } from '../domain/fiscalPeriods';
import { hasTermEnded } from '../domain/renewal';
import type { ClientCase, FilingTarget, FiscalYearEnd } from '../domain/types';
import type { Locale } from './locale';

/** Shown in place of a result while its inputs are invalid. */
export const NO_VALUE = '—';

/** Joins the non-empty parts of a detail line. */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDaysLeft({ t }: Locale, daysLeft: number): string {
  if (daysLeft < 0) return t('deadline.overdue', { count: -daysLeft });
  return daysLeft === 0 ? t('deadline.dueToday') : t('deadline.daysLeft', { count: daysLeft });
}

export function formatDueDate(locale: Locale, dueDate: CalendarDate): string {
  return locale.t('deadline.dueOn', { date: locale.formatWeekdayDate(dueDate) });
}

export function formatYearEnd(locale: Locale, yearEnd: FiscalYearEnd): string {
  return isEndOfMonth(yearEnd)
    ? locale.t('clientProfile.monthEnd', { month: locale.formatMonthName(yearEnd.fiscalEndMonth) })
    : locale.formatMonthDay(yearEnd.fiscalEndMonth, yearEnd.fiscalEndDay);
}

export function formatFiscalPeriod(locale: Locale, periodEnd: CalendarDate, today: CalendarDate): string {
  return locale.t(hasPeriodEnded(periodEnd, today) ? 'deadline.periodEnded' : 'deadline.periodEnding', {
    date: locale.formatCalendarDate(periodEnd),
    month: locale.formatCalendarMonth(periodEnd),
  });
}

/** Names the license term, fiscal period or change that `target` refers to. */
export function formatFilingTarget(
  locale: Locale,
  clientCase: ClientCase,
  { kind, periodKey }: FilingTarget,
  today: CalendarDate,
): string {
  if (kind === 'fiscal') return formatFiscalPeriod(locale, periodKey, today);
  if (kind === 'renewal')
    return locale.t('deadline.termThrough', { date: locale.formatCalendarDate(periodKey) });
  const change = findChange(clientCase, periodKey);
  if (!change) throw new RangeError(`periodKey must identify a change of the client, got ${periodKey}`);
  return locale.t('deadline.changedOn', {
    category: CHANGE_CATALOG[change.category].label[locale.language],
    date: locale.formatCalendarDate(change.changeDate, today),
  });
}

/** Returns null for an open day. The last open day is named unless it has passed. */
export function formatClosedDayHint(locale: Locale, date: CalendarDate, today: CalendarDate): string | null {
  if (!isClosedDay(date)) return null;
  const openDay = getPreviousOpenDay(date);
  return openDay < today
    ? locale.t('deadline.closedDay')
    : locale.t('deadline.closedDayWithOpenDay', { date: locale.formatWeekdayDate(openDay, today) });
}

/** Describes what an open deadline is for. A renewal says whether the license term has ended. */
export function formatDeadlineSubject(locale: Locale, deadline: Deadline, today: CalendarDate): string {
  const { clientCase, kind, periodKey, laterUnfiledCount } = deadline;
  if (kind === 'renewal') {
    const date = locale.formatCalendarDate(periodKey);
    return locale.t(hasTermEnded(deadline, today) ? 'deadline.termEnded' : 'deadline.licenseExpires', {
      date,
    });
  }
  return joinDetails([
    formatFilingTarget(locale, clientCase, deadline, today),
    laterUnfiledCount > 0 ? locale.t('deadline.moreUnfiled', { count: laterUnfiledCount }) : null,
  ]);
}

/** Describes a deadline in one phrase for screen readers. */
export function formatSpokenDeadline(locale: Locale, deadline: Deadline, today: CalendarDate): string {
  const { t } = locale;
  const parts = [
    t(`kind.${deadline.kind}`),
    t('deadline.dueOn', { date: locale.formatCalendarDate(deadline.dueDate) }),
    formatDaysLeft(locale, deadline.daysLeft),
    formatDeadlineSubject(locale, deadline, today),
    formatClosedDayHint(locale, deadline.dueDate, today),
  ];
  return parts.filter(Boolean).join(t('common.listSeparator'));
}
