import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/property';
import { setTimeZone } from '../../test/support/timeZone';
import { addDays, countDaysBetween } from './calendarDate';
import { getExpiryDate, getFiscalReportDueDate } from './deadlineRules';

// The reference is a table of consecutive days. It shares no code with the module under test.
const DAYS = Array.from({ length: 44_000 }, (_, index) =>
  new Date(Date.UTC(1989, 0, 1 + index)).toISOString().slice(0, 10),
);
const MONTH_END_INDEXES = DAYS.slice(0, 40_500).flatMap((_, index) =>
  DAYS[index + 1].endsWith('-01') ? [index] : [],
);

const dayIndex = fc.oneof(
  fc.integer({ min: 0, max: 40_500 }),
  fc
    .tuple(fc.constantFrom(...MONTH_END_INDEXES), fc.integer({ min: -3, max: 1 }))
    .map(([index, offset]) => index + offset),
);

function listDaysOfLaterMonth(startIndex: number, monthCount: number) {
  const laterDays = DAYS.slice(startIndex, startIndex + 31 * (monthCount + 1));
  const month = [...new Set(laterDays.map((day) => day.slice(0, 7)))][monthCount];
  return laterDays.filter((day) => day.startsWith(month));
}

describe('date arithmetic', () => {
  it('adds days as stepping through the calendar does', () => {
    fc.assert(
      fc.property(dayIndex, dayIndex, (startIndex, endIndex) => {
        expect(addDays(DAYS[startIndex], endIndex - startIndex)).toBe(DAYS[endIndex]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('counts days across daylight saving transitions', () => {
    setTimeZone('America/Los_Angeles');

    fc.assert(
      fc.property(dayIndex, dayIndex, (startIndex, endIndex) => {
        expect(countDaysBetween(DAYS[startIndex], DAYS[endIndex])).toBe(endIndex - startIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ends a term on the day before its fifth anniversary, or at the end of a month that has none', () => {
    fc.assert(
      fc.property(dayIndex, (index) => {
        const lastMonth = listDaysOfLaterMonth(index, 60);
        const anniversary = lastMonth.find((day) => day.slice(8) === DAYS[index].slice(8));
        const expectedDate = anniversary ? DAYS[DAYS.indexOf(anniversary, index) - 1] : lastMonth.at(-1);
        expect(getExpiryDate(DAYS[index])).toBe(expectedDate);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('makes a report due on the same day of the fourth month, or on its last day', () => {
    fc.assert(
      fc.property(dayIndex, (index) => {
        const fourthMonth = listDaysOfLaterMonth(index, 4);
        const sameDay = fourthMonth.find((day) => day.slice(8) === DAYS[index].slice(8));
        const expectedDate = sameDay && !MONTH_END_INDEXES.includes(index) ? sameDay : fourthMonth.at(-1);
        expect(getFiscalReportDueDate(DAYS[index])).toBe(expectedDate);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
