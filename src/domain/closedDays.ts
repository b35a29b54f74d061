import holidayJp from '@holiday-jp/holiday_jp';

import { addDays, type CalendarDate, getDateParts, getWeekdayIndex } from './calendarDate';

const WEEKEND_INDEXES = [0, 6];

function isNewYearClosure(date: CalendarDate): boolean {
  const { month, day } = getDateParts(date);
  return (month === 12 && day >= 29) || (month === 1 && day <= 3);
}

/** Authorities close on weekends, national holidays and Dec 29 to Jan 3. */
export function isClosedDay(date: CalendarDate): boolean {
  return (
    WEEKEND_INDEXES.includes(getWeekdayIndex(date)) || isNewYearClosure(date) || holidayJp.isHoliday(date)
  );
}

/** Returns the latest open day strictly before `date`. */
export function getPreviousOpenDay(date: CalendarDate): CalendarDate {
  let candidate = addDays(date, -1);
  while (isClosedDay(candidate)) candidate = addDays(candidate, -1);
  return candidate;
}
