import { matchHeader, mayHoldExpiryDate } from './headerNames';
import type { SplitTable } from './splitTable';
import { parseAuthority, parseLicenseType, parseStatus } from './termCells';

/** What a column can be read as. `unmatched` goes into the notes under its header. */
export const COLUMN_FIELDS = [
  'tradeName',
  'licenseNumber',
  'authority',
  'licenseType',
  'trades',
  'licenseDate',
  'fiscalYearEnd',
  'fiscalMonth',
  'status',
  'notes',
  'unfiledPeriods',
  'renewalFiledOn',
  'unfiledChanges',
  'unmatched',
  'ignored',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The user's reassignments, by column index. */
export type ColumnOverrides = Partial<Record<number, ColumnField>>;

export interface TableColumn {
  index: number;
  header: string;
  field: ColumnField;
  /** The first non-empty cell. */
  sampleValue: string;
  mayHoldExpiryDate: boolean;
}

/** The fields that more than one column can be read as. */
const REPEATABLE_FIELDS: readonly ColumnField[] = ['trades', 'licenseDate', 'notes', 'unmatched', 'ignored'];

function classifyValues(values: readonly string[]): ColumnField {
  if (values.some((value) => !parseAuthority(value).code)) return 'authority';
  if (values.some((value) => !parseLicenseType(value).code)) return 'licenseType';
  return values.some((value) => !parseStatus(value).code) ? 'status' : 'unmatched';
}

function detectField(header: string, values: readonly string[], hasLicenseDateHeader: boolean): ColumnField {
  const kind = header === '' ? 'rowNumber' : matchHeader(header)?.kind;
  switch (kind) {
    case undefined:
      return 'unmatched';
    case 'rowNumber':
      return values.every((value) => /^[\d０-９]{1,4}$/.test(value)) ? 'ignored' : 'unmatched';
    case 'validity':
      return hasLicenseDateHeader ? 'unmatched' : 'licenseDate';
    case 'classification':
      return classifyValues(values);
    default:
      return kind;
  }
}

/** Orders the columns that claim one field: the user's choice, then the most specific header. */
function getPriority({ index, header }: TableColumn, overrides: ColumnOverrides): number {
  if (overrides[index]) return -1;
  const match = matchHeader(header);
  return match && match.kind !== 'classification' ? match.rank : Number.MAX_SAFE_INTEGER;
}

/** Decides what each column is read as. */
export function assignColumns(table: SplitTable, overrides: ColumnOverrides): TableColumn[] {
  const indexes = table.columnIndexes;
  const hasLicenseDateHeader = indexes.some(
    (index) => matchHeader(table.headers[index] ?? '')?.kind === 'licenseDate',
  );

  const columns = indexes.map((index): TableColumn => {
    const header = table.headers[index] ?? '';
    const values = table.rows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    const field = overrides[index] ?? detectField(header, values, hasLicenseDateHeader);
    return {
      index,
      header,
      field,
      sampleValue: values[0] ?? '',
      mayHoldExpiryDate: mayHoldExpiryDate(header),
    };
  });

  const columnsByPriority = [...columns].sort(
    (left, right) => getPriority(left, overrides) - getPriority(right, overrides),
  );
  return columns.map((column) => {
    const isFirst = columnsByPriority.find(({ field }) => field === column.field) === column;
    return isFirst || REPEATABLE_FIELDS.includes(column.field) ? column : { ...column, field: 'unmatched' };
  });
}

/** Assigns `field` to a column, and releases it from another column that the user had assigned it to. */
export function overrideColumn(
  overrides: ColumnOverrides,
  columnIndex: number,
  field: ColumnField,
): ColumnOverrides {
  const keptEntries = Object.entries(overrides).filter(
    ([, other]) => other !== field || REPEATABLE_FIELDS.includes(field),
  );
  return { ...Object.fromEntries(keptEntries), [columnIndex]: field };
}
