import { detectField } from './columnDetection';
import { getHeaderRank, type HeaderKind, matchHeader, mayHoldExpiryDate } from './headerNames';
import { isBlankCell } from './rowReader';
import type { SplitTable } from './splitTable';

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
  headerKind: HeaderKind | null;
  field: ColumnField;
  /** The first non-empty cell. */
  sampleValue: string;
  mayHoldExpiryDate: boolean;
}

/** The fields that more than one column can be read as. */
const REPEATABLE_FIELDS: readonly ColumnField[] = ['trades', 'licenseDate', 'notes', 'unmatched', 'ignored'];

/** Orders the columns that claim one field: the user's choice first, then by the rank of the header. */
function compareClaims(left: TableColumn, right: TableColumn, overrides: ColumnOverrides): number {
  return (
    Number(right.index in overrides) - Number(left.index in overrides) ||
    getHeaderRank(left.header) - getHeaderRank(right.header)
  );
}

/** Decides what each column is read as. */
export function assignColumns(table: SplitTable, overrides: ColumnOverrides): TableColumn[] {
  const contents = table.columnIndexes.map((index) => ({
    index,
    header: table.headers[index] ?? '',
    values: table.rows.map(({ cells }) => cells[index] ?? '').filter((text) => !isBlankCell(text)),
  }));
  const columns = contents.map((content, position): TableColumn => {
    const { index, header, values } = content;
    const field = overrides[index] ?? detectField(content, contents[position - 1], contents[position + 1]);
    return {
      index,
      header,
      headerKind: matchHeader(header)?.kind ?? null,
      field,
      sampleValue: values[0] ?? '',
      mayHoldExpiryDate: mayHoldExpiryDate(header),
    };
  });

  const columnsByClaim = [...columns].sort((left, right) => compareClaims(left, right, overrides));
  return columns.map((column) => {
    const isFirst = columnsByClaim.find(({ field }) => field === column.field) === column;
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

/** Returns the header of the first column that is read as `field`, or an empty string. */
export function getFieldHeader(columns: readonly TableColumn[], field: ColumnField): string {
  return columns.find((column) => column.field === field)?.header ?? '';
}
