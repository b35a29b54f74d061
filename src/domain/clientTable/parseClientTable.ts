import type { CellErrorCode } from './cellError';
import { assignColumns, type ColumnOverrides, type TableColumn } from './columns';
import { type ParsedRow, parseRow } from './parseRow';
import { type SplitTable, splitTable, type TableRefusal, type TableRow } from './splitTable';

export interface ParsedClientTable {
  /** Non-null if the text cannot be read at all. There are then no columns and no rows. */
  refusal: TableRefusal | null;
  columns: TableColumn[];
  rows: ParsedRow[];
  /** How many of the clients that a shared register's title states are not in the text. */
  missingRowCount: number;
  /** True if the text has the title row that this app writes. */
  isSharedRegister: boolean;
}

/** Detects a row whose cells cannot be trusted to be complete and under their headers. */
function getShapeErrorCode(
  table: SplitTable,
  columns: readonly TableColumn[],
  row: TableRow,
): CellErrorCode | null {
  if (table.delimiter !== '\t' && row.cells.slice(table.headers.length).some(Boolean)) return 'extraCells';
  // A shared register ends each row with the status, which is never empty.
  const lastColumn = columns.at(-1);
  const mayBeTruncated = row === table.rows.at(-1) && table.rows.length <= (table.declaredRowCount ?? 0);
  return mayBeTruncated && lastColumn?.field === 'status' && !row.cells[lastColumn.index]
    ? 'rowTruncated'
    : null;
}

/** Reads a client register that was pasted from a spreadsheet or shared by this app. */
export function parseClientTable(text: string, columnOverrides: ColumnOverrides = {}): ParsedClientTable {
  const table = splitTable(text);
  if ('code' in table)
    return { refusal: table, columns: [], rows: [], missingRowCount: 0, isSharedRegister: false };
  const columns = assignColumns(table, columnOverrides);

  const isSharedRegister = table.declaredRowCount !== null;
  const rows = table.rows.map((row): ParsedRow => {
    const parsedRow = parseRow(columns, row, isSharedRegister);
    const code = getShapeErrorCode(table, columns, row);
    return code ? { ...parsedRow, fields: null, errors: [{ code, column: '', value: '' }] } : parsedRow;
  });
  return {
    refusal: null,
    columns,
    rows,
    isSharedRegister,
    missingRowCount: Math.max((table.declaredRowCount ?? 0) - rows.length, 0),
  };
}
