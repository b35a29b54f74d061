import {
  addDays,
  type CalendarDate,
  createClampedDate,
  getDaysInMonth,
  getYear,
  MAX_DATE,
  MIN_DATE,
} from '../calendarDate';
import { getExpiryDate } from '../deadlineRules';
import { type Era, ERA_START_DATES } from '../japaneseEra';
import { DASH_PATTERN } from '../searchText';
import type { CellResult } from './cellError';

const MONTH_ABBREVIATIONS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const MONTH_NAME_PATTERN =
  /^(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)$/;
const ERA_PATTERN = /^(?:(令和?|reiwa|r)|平成?|heisei|h)[\s.]*(?=\d)/;
/** Words around a date that do not change it, such as a weekday or a second spelling of the year. */
const ANNOTATION_PATTERN =
  /\((?:[日月火水木金土](?:曜日?)?|新規|更新|[a-z]{3}|(?:令和|平成|reiwa|heisei|[rh])? ?\d{1,4}年?)\)|^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*[.,]? |付け?$/g;
/** A time with a zone may be on another local day, so a zone is accepted at midnight only. */
const TIME_PATTERN =
  /[ t](?:00:00(?::00(?:\.0+)?)?(?:z|[+-][\d:]{2,5})|\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?)$/;
const SEPARATOR_PATTERN = /[\s/.,・年月日-]+/;
/** A hyphen separates two dates only if it has spaces or the dates use other separators. */
const RANGE_PATTERNS = [
  /^(?:自|from)?(.*?)(?:[~〜→]|から|より|至| to | - )(.*?)(?:まで)?$/,
  /^([^-]{6,})-([^-]{6,})$/,
];

/** Day 0 of Excel's 1900 date system, for dates after February 1900. */
const EXCEL_EPOCH = '1899-12-30';
const MAX_DATE_TEXT_LENGTH = 100;

/** Returns an empty string, which is no date, for text that is too long to be one. */
export function normalizeDateText(text: string): string {
  if (text.length > MAX_DATE_TEXT_LENGTH) return '';
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(DASH_PATTERN, '-')
    .replaceAll('元', '1')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(ANNOTATION_PATTERN, '')
    .trim()
    .replace(TIME_PATTERN, '');
}

/** Returns 1 to 12 for an English month name in lower case, and 0 for any other token. */
export function getNamedMonth(token: string): number {
  return MONTH_NAME_PATTERN.test(token) ? MONTH_ABBREVIATIONS.indexOf(token.slice(0, 3)) + 1 : 0;
}

/** Returns the number in `token`, the month that it names, or 0. */
export function parseMonth(token: string): number {
  return /^\d{1,2}$/.test(token) ? Number(token) : getNamedMonth(token);
}

/** Splits normalized text into its era and the numbers and month names that follow. */
export function splitDateText(normalizedText: string): { era: Era | null; tokens: string[] } {
  const eraMatch = ERA_PATTERN.exec(normalizedText);
  const tokens = normalizedText.slice(eraMatch?.[0].length).split(SEPARATOR_PATTERN).filter(Boolean);
  if (!eraMatch) return { era: null, tokens };
  return { era: eraMatch[1] ? 'reiwa' : 'heisei', tokens };
}

function buildDate(
  era: Era | null,
  yearText: string,
  monthText: string,
  dayText: string,
): CellResult<CalendarDate> {
  const month = parseMonth(monthText);
  if (!/^\d{1,4}$/.test(yearText) || month === 0 || !/^\d{1,2}$/.test(dayText))
    return { code: 'dateInvalid' };
  if (era === null && yearText.length <= 2) return { code: 'yearAmbiguous' };

  const year = Number(yearText) + (era ? getYear(ERA_START_DATES[era]) - 1 : 0);
  const day = Number(dayText);
  if (month > 12 || day < 1 || day > getDaysInMonth(year, month)) return { code: 'dateNonexistent' };
  const date = createClampedDate(year, month, day);
  // A year past the end of Heisei is accepted: documents issued before the change of era print them.
  if (era && date < ERA_START_DATES[era]) return { code: 'dateNonexistent' };
  return checkDateBounds(date);
}

function checkDateBounds(date: CalendarDate): CellResult<CalendarDate> {
  const isInBounds = date.length === MIN_DATE.length && date >= MIN_DATE && date <= MAX_DATE;
  return isInBounds ? { value: date } : { code: 'dateOutOfRange' };
}

function buildYearLastDate(first: string, second: string, yearText: string): CellResult<CalendarDate> {
  if (getNamedMonth(second) > 0 || Number(first) > 12) return buildDate(null, yearText, second, first);
  if (getNamedMonth(first) > 0 || Number(second) > 12 || Number(first) === Number(second)) {
    return buildDate(null, yearText, first, second);
  }
  return { code: 'dayOrderAmbiguous' };
}

/** Reads a Gregorian date, an era date or an Excel serial number. */
export function parseDate(text: string): CellResult<CalendarDate> {
  const normalizedText = normalizeDateText(text);
  const serialMatch = /^(\d{2},?\d{3})(?:\.\d+)?$/.exec(normalizedText);
  if (serialMatch?.[1]) return checkDateBounds(addDays(EXCEL_EPOCH, Number(serialMatch[1].replace(',', ''))));

  const { era, tokens } = splitDateText(normalizedText);
  const compactMatch = /^(\d{2}|\d{4})(\d{2})(\d{2})$/.exec(tokens.join(' '));
  const [first, second, third, ...extraTokens] = compactMatch ? compactMatch.slice(1) : tokens;
  if (!first || !second || !third || extraTokens.length > 0) return { code: 'dateInvalid' };
  const isYearLast = era === null && (third.length === 4 || getNamedMonth(first) > 0);
  return isYearLast ? buildYearLastDate(first, second, third) : buildDate(era, first, second, third);
}

/** Reports whether `endText` is a date before the expiry that the app would show for `licenseDate`. */
export function endsBeforeExpiry(licenseDate: CalendarDate, endText: string): boolean {
  const end = parseDate(endText);
  return !end.code && end.value < getExpiryDate(licenseDate);
}

/**
 * Reads a date, or the start of a validity range. With `requiresRange`, a single date is an error, because
 * in such a column it may be the expiry date.
 */
export function parseLicenseDate(text: string, requiresRange: boolean): CellResult<CalendarDate> {
  const normalizedText = normalizeDateText(text);
  const singleDate = parseDate(normalizedText);
  if (!singleDate.code) return requiresRange ? { code: 'rangeRequired' } : singleDate;

  const rangeMatch = RANGE_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!rangeMatch) return singleDate;
  const [, startText = '', endText = ''] = rangeMatch;
  if (startText.trim() === '') return { code: 'rangeRequired' };
  const start = parseDate(startText);
  return !start.code && endsBeforeExpiry(start.value, endText) ? { code: 'expiryConflict' } : start;
}
