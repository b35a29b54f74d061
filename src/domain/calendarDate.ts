/** A day in the user's calendar as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Inclusive bounds of any date that a user can enter. The minimum is the first day of the Heisei era. */
export const MIN_DATE: CalendarDate = '1989-01-08';
export const MAX_DATE: CalendarDate = '2099-12-31';

const MILLISECONDS_PER_DAY = 86_400_000;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns the length of `month` in a leap year. */
export function getMaxDaysInMonth(month: number): number {
  if (month === 2) return 29;
  return month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31;
}

export function getDaysInMonth(year: number, month: number): number {
  return month === 2 && !isLeapYear(year) ? 28 : getMaxDaysInMonth(month);
}

/** Many clients share a date. Reusing its string avoids building and hashing it for each of them. */
const internedDates = new Map<number, CalendarDate>();

/** Builds a date, clamping `day` to the length of the month. */
export function createClampedDate(year: number, month: number, day: number): CalendarDate {
  const clampedDay = Math.min(day, getDaysInMonth(year, month));
  const key = year * 10_000 + month * 100 + clampedDay;
  let date = internedDates.get(key);
  if (date === undefined) {
    date = `${year}-${padTwoDigits(month)}-${padTwoDigits(clampedDay)}`;
    internedDates.set(key, date);
  }
  return date;
}

/** Reads two decimal digits without allocating a substring; every deadline calls this many times. */
function readTwoDigits(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO_CHAR_CODE) * 10 + text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
}

export function getYear(date: CalendarDate): number {
  return readTwoDigits(date, 0) * 100 + readTwoDigits(date, 2);
}

export function getDateParts(date: CalendarDate): DateParts {
  return { year: getYear(date), month: readTwoDigits(date, 5), day: readTwoDigits(date, 8) };
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${getCalendarMonth(date)}-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  const { year, month } = getDateParts(date);
  return createClampedDate(year, month, 31);
}

/** UTC has no daylight saving time, so each of its days has the same length. */
function getUtcTimestamp(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = new Date(getUtcTimestamp(date) + dayCount * MILLISECONDS_PER_DAY);
  return createClampedDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** Adds `monthCount` months and clamps the day to the length of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { year, month, day } = getDateParts(date);
  const monthIndex = year * 12 + (month - 1) + monthCount;
  return createClampedDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, day);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcTimestamp(endDate) - getUtcTimestamp(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(getUtcTimestamp(date)).getUTCDay();
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function convertToCalendarDate(instant: Date): CalendarDate {
  return createClampedDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns noon in the device's time zone, which no daylight saving transition moves to another day. */
export function convertToLocalNoon(date: CalendarDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

/** Returns the day on which an ISO 8601 instant falls in the device's time zone. */
export function convertTimestampToDate(timestamp: string): CalendarDate {
  return convertToCalendarDate(new Date(timestamp));
}
