import { addDays, addMonths, type CalendarDate, getMonthEnd } from './calendarDate';
import type { FilingWindow } from './types';

export const DEADLINE_STATES = ['overdue', 'soon', 'ok'] as const;
export type DeadlineState = (typeof DEADLINE_STATES)[number];

const LICENSE_TERM_MONTHS = 60;
const RENEWAL_LEAD_DAYS = 30;
const FISCAL_REPORT_MONTHS = 4;
const SOON_THRESHOLD_DAYS = 30;
const WINDOW_DAYS: Record<FilingWindow, number> = { '30d': 30, '14d': 14 };

/** Returns the last day of the five-year term (Act art. 3(3), Civil Code art. 143). */
export function getExpiryDate(licenseDate: CalendarDate): CalendarDate {
  const anniversary = addMonths(licenseDate, LICENSE_TERM_MONTHS);
  // Feb 29 has no fifth anniversary. addMonths clamps it to Feb 28, which is already the last day.
  return licenseDate.endsWith('-02-29') ? anniversary : addDays(anniversary, -1);
}

/** Inverts `getExpiryDate`. A term that began on Feb 29 is reported as beginning on Mar 1. */
export function getTermStartDate(expiryDate: CalendarDate): CalendarDate {
  return addMonths(addDays(expiryDate, 1), -LICENSE_TERM_MONTHS);
}

/** Regulation art. 5. */
export function getRenewalDueDate(expiryDate: CalendarDate): CalendarDate {
  return addDays(expiryDate, -RENEWAL_LEAD_DAYS);
}

/** Returns the first day of the renewed term (Act art. 3(5)). */
export function getRenewedLicenseDate(expiryDate: CalendarDate): CalendarDate {
  return addDays(expiryDate, 1);
}

/** A period that ends on a month's last day is due on a month's last day (Act art. 11(2)). */
export function getFiscalReportDueDate(periodEndDate: CalendarDate): CalendarDate {
  const dueDate = addMonths(periodEndDate, FISCAL_REPORT_MONTHS);
  return periodEndDate === getMonthEnd(periodEndDate) ? getMonthEnd(dueDate) : dueDate;
}

/** Act art. 11. */
export function getChangeNoticeDueDate(changeDate: CalendarDate, window: FilingWindow): CalendarDate {
  return addDays(changeDate, WINDOW_DAYS[window]);
}

export function getDeadlineState(daysLeft: number): DeadlineState {
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= SOON_THRESHOLD_DAYS ? 'soon' : 'ok';
}
