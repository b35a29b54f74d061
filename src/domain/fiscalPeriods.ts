import { type CalendarDate, createClampedDate, getMaxDaysInMonth, getYear } from './calendarDate';
import type { ClientCase, ClientFields, FiscalYearEnd } from './types';

export type PeriodTracking = FiscalYearEnd & Pick<ClientFields, 'firstTrackedPeriodEnd' | 'priorPeriodEnds'>;

export function isValidYearEnd({ fiscalEndMonth, fiscalEndDay }: FiscalYearEnd): boolean {
  return (
    fiscalEndMonth >= 1 &&
    fiscalEndMonth <= 12 &&
    fiscalEndDay >= 1 &&
    fiscalEndDay <= getMaxDaysInMonth(fiscalEndMonth)
  );
}

export function isEndOfMonth({ fiscalEndMonth, fiscalEndDay }: FiscalYearEnd): boolean {
  return fiscalEndDay === getMaxDaysInMonth(fiscalEndMonth);
}

export function hasPeriodEnded(periodEnd: CalendarDate, today: CalendarDate): boolean {
  return periodEnd < today;
}

export function getPeriodEnd(yearEnd: FiscalYearEnd, year: number): CalendarDate {
  return createClampedDate(year, yearEnd.fiscalEndMonth, yearEnd.fiscalEndDay);
}

/** Returns the first year-end on or after `date`. */
export function getNextPeriodEnd(yearEnd: FiscalYearEnd, date: CalendarDate): CalendarDate {
  const year = getYear(date);
  const periodEnd = getPeriodEnd(yearEnd, year);
  return hasPeriodEnded(periodEnd, date) ? getPeriodEnd(yearEnd, year + 1) : periodEnd;
}

/** Returns the latest year-end before `date`. */
export function getPreviousPeriodEnd(yearEnd: FiscalYearEnd, date: CalendarDate): CalendarDate {
  return getPeriodEnd(yearEnd, getYear(getNextPeriodEnd(yearEnd, date)) - 1);
}

export function isPeriodTracked(tracking: PeriodTracking, periodEnd: CalendarDate): boolean {
  const { firstTrackedPeriodEnd, priorPeriodEnds } = tracking;
  if (priorPeriodEnds.includes(periodEnd)) return true;
  return (
    firstTrackedPeriodEnd !== null &&
    periodEnd >= firstTrackedPeriodEnd &&
    periodEnd === getPeriodEnd(tracking, getYear(periodEnd))
  );
}

/**
 * Lists the tracked periods that are not in `excludedPeriodEnds`, oldest first, up to and including the
 * first one that has not ended on `date`.
 */
export function listTrackedPeriodEnds(
  tracking: PeriodTracking,
  date: CalendarDate,
  excludedPeriodEnds: ReadonlySet<CalendarDate> = new Set(),
): CalendarDate[] {
  if (tracking.firstTrackedPeriodEnd === null) return [];
  const periodEnds = tracking.priorPeriodEnds.filter((periodEnd) => !excludedPeriodEnds.has(periodEnd));
  let isComplete = false;
  for (let year = getYear(tracking.firstTrackedPeriodEnd); !isComplete; year += 1) {
    const periodEnd = getPeriodEnd(tracking, year);
    if (excludedPeriodEnds.has(periodEnd)) continue;
    if (!periodEnds.includes(periodEnd)) periodEnds.push(periodEnd);
    isComplete = !hasPeriodEnded(periodEnd, date);
  }
  return periodEnds.sort();
}

/** Lists the unfiled periods, oldest first, up to and including the first that has not ended on `date`. */
export function listUnfiledPeriodEnds(
  { client, filedMarks }: ClientCase,
  date: CalendarDate,
): CalendarDate[] {
  if (client.licenseDate === null) return [];
  const filedPeriodEnds = new Set<CalendarDate>();
  for (const { kind, periodKey } of filedMarks) {
    if (kind === 'fiscal') filedPeriodEnds.add(periodKey);
  }
  return listTrackedPeriodEnds(client, date, filedPeriodEnds);
}
