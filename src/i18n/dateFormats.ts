import { type CalendarDate, getDateParts, getWeekdayIndex, getYear } from '../domain/calendarDate';
import { getEraYear } from '../domain/japaneseEra';
import type { Language } from '../domain/types';

/** A format that takes `referenceDate` omits the year when both dates are in the same year. */
export interface DateFormats {
  /** "August" */
  formatMonthName: (month: number) => string;
  /** "Aug" */
  formatShortMonthName: (month: number) => string;
  /** "Mon" */
  formatWeekday: (date: CalendarDate) => string;
  /** "Aug 3" */
  formatMonthDay: (month: number, day: number) => string;
  /** "August 2026" */
  formatCalendarMonth: (date: CalendarDate) => string;
  /** "Aug 3, 2026" */
  formatCalendarDate: (date: CalendarDate, referenceDate?: CalendarDate) => string;
  /** "Mon, Aug 3, 2026" */
  formatWeekdayDate: (date: CalendarDate, referenceDate?: CalendarDate) => string;
  /** "Aug 3, 2026 (Reiwa 8)" */
  formatEraDate: (date: CalendarDate) => string;
  /** "Monday, August 3, 2026" */
  formatLongDate: (date: CalendarDate) => string;
}

const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(' ');
const ENGLISH_WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const JAPANESE_WEEKDAYS = '日月火水木金土';
const ERA_NAMES = { heisei: { en: 'Heisei', ja: '平成' }, reiwa: { en: 'Reiwa', ja: '令和' } };

function isSameYear(date: CalendarDate, referenceDate: CalendarDate | undefined): boolean {
  return referenceDate !== undefined && getYear(date) === getYear(referenceDate);
}

function getEnglishWeekday(date: CalendarDate): string {
  return ENGLISH_WEEKDAYS[getWeekdayIndex(date)] ?? '';
}

const en: DateFormats = {
  formatMonthName: (month) => ENGLISH_MONTHS[month - 1] ?? '',
  formatShortMonthName: (month) => en.formatMonthName(month).slice(0, 3),
  formatWeekday: (date) => getEnglishWeekday(date).slice(0, 3),
  formatMonthDay: (month, day) => `${en.formatShortMonthName(month)} ${day}`,
  formatCalendarMonth(date) {
    const { year, month } = getDateParts(date);
    return `${en.formatMonthName(month)} ${year}`;
  },
  formatCalendarDate(date, referenceDate) {
    const { year, month, day } = getDateParts(date);
    const monthDay = en.formatMonthDay(month, day);
    return isSameYear(date, referenceDate) ? monthDay : `${monthDay}, ${year}`;
  },
  formatWeekdayDate: (date, referenceDate) =>
    `${en.formatWeekday(date)}, ${en.formatCalendarDate(date, referenceDate)}`,
  formatEraDate(date) {
    const { era, eraYear } = getEraYear(date);
    return `${en.formatCalendarDate(date)} (${ERA_NAMES[era].en} ${eraYear})`;
  },
  formatLongDate(date) {
    const { year, month, day } = getDateParts(date);
    return `${getEnglishWeekday(date)}, ${en.formatMonthName(month)} ${day}, ${year}`;
  },
};

const ja: DateFormats = {
  formatMonthName: (month) => `${month}月`,
  formatShortMonthName: (month) => ja.formatMonthName(month),
  formatWeekday: (date) => JAPANESE_WEEKDAYS.charAt(getWeekdayIndex(date)),
  formatMonthDay: (month, day) => `${month}月${day}日`,
  formatCalendarMonth(date) {
    const { year, month } = getDateParts(date);
    return `${year}年${month}月`;
  },
  formatCalendarDate(date, referenceDate) {
    const { year, month, day } = getDateParts(date);
    const monthDay = ja.formatMonthDay(month, day);
    return isSameYear(date, referenceDate) ? monthDay : `${year}年${monthDay}`;
  },
  formatWeekdayDate: (date, referenceDate) =>
    `${ja.formatCalendarDate(date, referenceDate)}（${ja.formatWeekday(date)}）`,
  formatEraDate(date) {
    const { year, month, day } = getDateParts(date);
    const { era, eraYear } = getEraYear(date);
    return `${year}年（${ERA_NAMES[era].ja}${eraYear === 1 ? '元' : eraYear}年）${ja.formatMonthDay(month, day)}`;
  },
  formatLongDate: (date) => `${ja.formatEraDate(date)}（${ja.formatWeekday(date)}）`,
};

export const DATE_FORMATS: Record<Language, DateFormats> = { en, ja };
