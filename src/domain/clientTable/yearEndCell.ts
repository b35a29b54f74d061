import { getDateParts, getMaxDaysInMonth, getMonthEnd } from '../calendarDate';
import { isValidYearEnd } from '../fiscalPeriods';
import type { FiscalYearEnd } from '../types';
import type { CellResult } from './cellError';
import { getNamedMonth, normalizeDateText, parseDate, parseMonth, splitDateText } from './dateCell';

/** Words around a year-end that do not change its meaning, since a month alone means the month's end. */
const FILLER_PATTERN = /^毎年|^end of |(?:の?\(?末日?\)?|[ -]end)?期?(?:決算|締め?|〆)?$/g;
/** The start of a range such as 4月～3月, whose end is the year-end. */
const RANGE_START_PATTERN = /^.+(?:[~〜]|から|[月日] ?-) ?|まで$/g;
const END_OF_MONTH_PATTERN = /^(?:月?末日?|end of month|last)$/;
const DAY_PATTERN = /^(\d{1,2})日?$/;
const AMBIGUOUS_PATTERNS = [
  // A spreadsheet shows the number 9.30 as 9.3, and March 2026 as Mar-26.
  /^\d{1,2}\.[123]$/,
  /^[a-z]+-[012]\d$/,
  // A day or a term number with no month, or an era year with no era, as in 8/3期.
  /^\d+[日期]$/,
  /^\d{1,2}[/.-]\d{1,2}月?期$/,
  // Two months.
  /月.*月(?!末)/,
];

function buildYearEnd(
  fiscalEndMonth: number,
  fiscalEndDay = getMaxDaysInMonth(fiscalEndMonth),
): CellResult<FiscalYearEnd> {
  const yearEnd = { fiscalEndMonth, fiscalEndDay };
  if (isValidYearEnd(yearEnd)) return { value: yearEnd };
  const isMissingDay = fiscalEndMonth >= 1 && fiscalEndMonth <= 12 && fiscalEndDay <= 31;
  return { code: isMissingDay ? 'dateNonexistent' : 'yearEndInvalid' };
}

function parseFullDate(text: string): CellResult<FiscalYearEnd> {
  const result = parseDate(text);
  if (result.code) return { code: result.code === 'dateInvalid' ? 'yearEndInvalid' : result.code };
  const { month, day } = getDateParts(result.value);
  return result.value === getMonthEnd(result.value) ? buildYearEnd(month) : buildYearEnd(month, day);
}

/** Reads a month, a month and day, a year and month, a full date, or the end of a range of those. */
export function parseYearEnd(text: string): CellResult<FiscalYearEnd> {
  const endText = normalizeDateText(text).replace(RANGE_START_PATTERN, '');
  if (AMBIGUOUS_PATTERNS.some((pattern) => pattern.test(endText))) return { code: 'yearEndInvalid' };
  // A numeric column that has passed through a floating-point type shows the month 3 as `3.0`.
  const normalizedText = endText.replace(FILLER_PATTERN, '').replace(/^(\d{1,2})\.0+$/, '$1');
  if (/^\d{1,2} ?年/.test(normalizedText)) return { code: 'yearAmbiguous' };
  const { era, tokens } = splitDateText(normalizedText.replace(/^([01]\d)([0-3]\d)$/, '$1/$2'));
  const [first = '', second = ''] = tokens;

  if (tokens.length === 1 && era === null && parseMonth(first) > 0) return buildYearEnd(parseMonth(first));
  if (tokens.length !== 2) return parseFullDate(normalizedText);
  if (era !== null || /^\d{4}$/.test(first)) return buildYearEnd(parseMonth(second));
  if (/^\d{4}$/.test(second)) return buildYearEnd(parseMonth(first));
  const [monthText, dayText] = getNamedMonth(second) > 0 ? [second, first] : [first, second];
  const isMonthAndDay = parseMonth(monthText) > 0 && DAY_PATTERN.test(dayText);
  return isMonthAndDay ? buildYearEnd(parseMonth(monthText), Number(dayText)) : parseFullDate(normalizedText);
}

export function isDayOnly(text: string): boolean {
  return DAY_PATTERN.test(normalizeDateText(text));
}

/** Reads a year-end cell beside a month column. There, a number alone is the day of `month`. */
export function parseYearEndInMonth(text: string, month: number): CellResult<FiscalYearEnd> {
  const normalizedText = normalizeDateText(text);
  if (END_OF_MONTH_PATTERN.test(normalizedText)) return buildYearEnd(month);
  const dayMatch = DAY_PATTERN.exec(normalizedText);
  if (dayMatch) return buildYearEnd(month, Number(dayMatch[1]));
  const result = parseYearEnd(text);
  return !result.code && result.value.fiscalEndMonth !== month ? { code: 'yearEndConflict' } : result;
}
