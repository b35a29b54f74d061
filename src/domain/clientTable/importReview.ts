import type { CalendarDate } from '../calendarDate';
import { getSearchKey } from '../clientSearch';
import type { Client, ClientCase } from '../types';
import { wouldStartOverdue } from './importedCase';
import type { ParsedRow, RowFields } from './parseRow';

type RowOutcome =
  | { outcome: 'invalid' }
  /** Skipped, because `storedClient` has the same name and license number. */
  | { outcome: 'stored'; fields: RowFields; storedClient: Client }
  /** `repeatedRowNumber` is an earlier row with the same name and number. Both are added. */
  | { outcome: 'ready'; fields: RowFields; repeatedRowNumber: number | undefined };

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

/** Compares parsed rows with the stored clients. */
export function reviewImport(
  parsedRows: readonly ParsedRow[],
  clientCases: readonly ClientCase[],
  today: CalendarDate,
): ImportReview {
  const storedClients = new Map(clientCases.map(({ client }) => [getSearchKey(client), client]));
  const rowNumbers = new Map<string, number>();
  const rows = parsedRows.map((row): ReviewedRow => {
    const { fields } = row;
    if (fields === null) return { ...row, outcome: 'invalid' };
    const key = getSearchKey(fields);
    const storedClient = storedClients.get(key);
    if (storedClient) return { ...row, outcome: 'stored', fields, storedClient };
    const repeatedRowNumber = rowNumbers.get(key);
    rowNumbers.set(key, row.rowNumber);
    return { ...row, outcome: 'ready', fields, repeatedRowNumber };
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
