import type { CellError, CellErrorCode, CellResult } from './cellError';
import { type ColumnField, getFieldHeader, type TableColumn } from './columns';
import { unescapeFormula } from './formulaEscape';

type CellParser<Value> = (text: string, column: TableColumn) => CellResult<Value>;

export interface FilledCell {
  column: TableColumn;
  text: string;
}

/** Reads the cells of one row by field, and collects the errors. */
export interface RowReader {
  errors: CellError[];
  listCells: (field: ColumnField) => FilledCell[];
  getText: (field: ColumnField) => string;
  /** Parses every filled cell of `field`. A cell that fails adds an error and no value. */
  parseValues: <Value>(field: ColumnField, parse: CellParser<Value>) => Value[];
  addError: (code: CellErrorCode, field: ColumnField) => void;
}

const NONE_PATTERN = /^(?:[-‐‑‒–—―−ーｰ－─]+|なし|無し|未取得|none|n\/a)$/i;
/** In these fields a dash is the user's own text. */
const VERBATIM_FIELDS: readonly ColumnField[] = ['tradeName', 'notes'];

/** Reports whether a cell is empty, or says "none" with a dash or a word. */
export function isBlankCell(text: string): boolean {
  return text === '' || NONE_PATTERN.test(text);
}

export function createRowReader(
  columns: readonly TableColumn[],
  cells: readonly string[],
  isSharedRegister: boolean,
): RowReader {
  const errors: CellError[] = [];
  const cellsByField: Partial<Record<ColumnField, FilledCell[]>> = {};
  for (const column of columns) {
    const text = cells[column.index] ?? '';
    const isVerbatim =
      VERBATIM_FIELDS.includes(column.field) || (isSharedRegister && column.field === 'licenseNumber');
    if (text === '' || (!isVerbatim && isBlankCell(text))) continue;
    (cellsByField[column.field] ??= []).push({ column, text: unescapeFormula(text) });
  }

  function listCells(field: ColumnField): FilledCell[] {
    return cellsByField[field] ?? [];
  }

  function getText(field: ColumnField): string {
    return listCells(field)[0]?.text ?? '';
  }

  function parseValues<Value>(field: ColumnField, parse: CellParser<Value>): Value[] {
    const values: Value[] = [];
    for (const { column, text } of listCells(field)) {
      const result = parse(text, column);
      if (result.code)
        errors.push({ code: result.code, column: column.header, value: result.invalidText ?? text });
      else values.push(result.value);
    }
    return values;
  }

  function addError(code: CellErrorCode, field: ColumnField): void {
    errors.push({
      code,
      column: getFieldHeader(columns, field),
      value: getText(field),
    });
  }

  return { errors, listCells, getText, parseValues, addError };
}
