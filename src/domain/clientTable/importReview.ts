import type { CalendarDate } from '../calendarDate';
import { getNormalizedName, getSearchKey } from '../clientSearch';
import { getExpiryDate } from '../deadlineRules';
import { getFilingDateError } from '../filing';
import type { Client, ClientCase } from '../types';
import type { CellError } from './cellError';
import { getFieldHeader } from './columns';
import { wouldStartOverdue } from './importedCase';
import type { ParsedClientTable } from './parseClientTable';
import type { ParsedRow, RowFields } from './parseRow';

type RowOutcome =
  | { outcome: 'invalid' }
  /** Skipped, because `storedClient` has the same name and license number. */
  | { outcome: 'stored'; fields: RowFields; storedClient: Client }
  /** `repeatedRowNumber` is an earlier row with the same name and number. Both are added. */
  | { outcome: 'ready'; fields: RowFields; repeatedRowNumber: number | undefined; hasStoredName: boolean };

export type ReviewedRow = ParsedRow & RowOutcome;

export interface ImportReview {
  /** Invalid rows first, then skipped ones, then those to add. */
  rows: ReviewedRow[];
  counts: Record<ReviewedRow['outcome'], number>;
  readyFields: RowFields[];
  /** The number of rows to add that list no unfiled reports and whose latest report is past due. */
  overdueReportCount: number;
  /** The number of rows to add whose authority or license type takes its default. */
  defaultedRowCount: number;
}

/** Finds a date that would hide a renewal. The dates of a shared register were confirmed in the app. */
function findDateError(
  table: ParsedClientTable,
  { licenseDate, renewalFiledOn }: RowFields,
  today: CalendarDate,
): CellError | null {
  if (table.isSharedRegister || licenseDate === null) return null;
  if (licenseDate > today) {
    return { code: 'dateInFuture', column: getFieldHeader(table.columns, 'licenseDate'), value: licenseDate };
  }
  if (
    renewalFiledOn &&
    getFilingDateError({ kind: 'renewal', periodKey: getExpiryDate(licenseDate) }, renewalFiledOn, today)
  ) {
    return {
      code: 'renewalOutsideTerm',
      column: getFieldHeader(table.columns, 'renewalFiledOn'),
      value: renewalFiledOn,
    };
  }
  return null;
}

/** Compares parsed rows with the current date and the stored clients. */
export function reviewImport(
  table: ParsedClientTable,
  clientCases: readonly ClientCase[],
  today: CalendarDate,
): ImportReview {
  const storedClients = new Map(clientCases.map(({ client }) => [getSearchKey(client), client]));
  const storedNames = new Set(clientCases.map(({ client }) => getNormalizedName(client)));
  const rowNumbers = new Map<string, number>();
  const rows = table.rows.map((row): ReviewedRow => {
    const { fields } = row;
    if (fields === null) return { ...row, outcome: 'invalid' };
    const dateError = findDateError(table, fields, today);
    if (dateError) return { ...row, outcome: 'invalid', errors: [dateError] };
    const key = getSearchKey(fields);
    const storedClient = storedClients.get(key);
    if (storedClient) return { ...row, outcome: 'stored', fields, storedClient };
    const repeatedRowNumber = rowNumbers.get(key);
    rowNumbers.set(key, row.rowNumber);
    return {
      ...row,
      outcome: 'ready',
      fields,
      repeatedRowNumber,
      hasStoredName: storedNames.has(getNormalizedName(fields)),
    };
  });

  const invalidRows = rows.filter((row) => row.outcome === 'invalid');
  const storedRows = rows.filter((row) => row.outcome === 'stored');
  const readyRows = rows.filter((row) => row.outcome === 'ready');
  return {
    rows: [...invalidRows, ...storedRows, ...readyRows],
    counts: { invalid: invalidRows.length, stored: storedRows.length, ready: readyRows.length },
    readyFields: readyRows.map(({ fields }) => fields),
    overdueReportCount: readyRows.filter(({ fields }) => wouldStartOverdue(fields, today)).length,
    defaultedRowCount: readyRows.filter(({ usesLicenseDefaults }) => usesLicenseDefaults).length,
  };
}
