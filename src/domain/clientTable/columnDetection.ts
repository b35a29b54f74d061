import type { ColumnField } from './columns';
import { parseDate } from './dateCell';
import { matchHeader } from './headerNames';
import { parseAuthority, parseLicenseType, parseStatus } from './termCells';
import { isDayOnly } from './yearEndCell';

/** A column's header and its non-empty cells. */
export interface ColumnContent {
  header: string;
  values: readonly string[];
}

const ROW_NUMBER_PATTERN = /^[\d０-９]{1,4}(?:\.0)?$/;

function classifyValues(values: readonly string[]): ColumnField {
  if (values.some((value) => !parseAuthority(value).code)) return 'authority';
  if (values.some((value) => !parseLicenseType(value).code)) return 'licenseType';
  return values.some((value) => !parseStatus(value).code) ? 'status' : 'unmatched';
}

/** Reports whether `column` holds the days for the year-end months in the column to its left. */
function isYearEndDayColumn(
  column: ColumnContent | undefined,
  leftColumn: ColumnContent | undefined,
): boolean {
  if (!column || !leftColumn || !/^(?:|日|day)$/i.test(column.header)) return false;
  const leftKind = matchHeader(leftColumn.header)?.kind;
  return (leftKind === 'fiscalMonth' || leftKind === 'fiscalYearEnd') && column.values.some(isDayOnly);
}

/** Chooses the field of `column` from its header and, where the header leaves it open, its values. */
export function detectField(
  column: ColumnContent,
  leftColumn: ColumnContent | undefined,
  rightColumn: ColumnContent | undefined,
): ColumnField {
  if (isYearEndDayColumn(column, leftColumn)) return 'fiscalYearEnd';
  if (isYearEndDayColumn(rightColumn, column)) return 'fiscalMonth';

  const { header, values } = column;
  const kind = header === '' && !leftColumn ? 'rowNumber' : matchHeader(header)?.kind;
  switch (kind) {
    case undefined:
    case 'expiry':
      return 'unmatched';
    case 'rowNumber':
      return values.every((value) => ROW_NUMBER_PATTERN.test(value)) ? 'ignored' : 'unmatched';
    case 'validity':
      // Single dates under such a header are expiry dates.
      return values.every((value) => !parseDate(value).code) ? 'unmatched' : 'licenseDate';
    case 'classification':
      return classifyValues(values);
    default:
      return kind;
  }
}
