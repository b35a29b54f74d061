import Papa from 'papaparse';

import { findHeaderPosition, isHeaderRow, isSubheaderRow, mergeSubheaders } from './headerRows';

export const MAX_CHARACTER_COUNT = 2_000_000;
export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 200;

/** Why a text cannot be read at all. */
export interface TableRefusal {
  code:
    | 'empty'
    | 'tooManyCharacters'
    | 'tooManyRows'
    | 'tooManyColumns'
    | 'noHeader'
    | 'secondHeader'
    | 'noRows'
    | 'unbalancedQuote';
  rowNumber?: number;
}

export interface TableRow {
  /** The position in the pasted text, from 1, counting title, header and empty rows as a spreadsheet does. */
  rowNumber: number;
  cells: readonly string[];
}

export interface SplitTable {
  delimiter: string;
  headers: readonly string[];
  columnIndexes: readonly number[];
  rows: readonly TableRow[];
  /** The number of clients that the title rows of a shared register state. */
  declaredRowCount: number | null;
}

/** The first number after the app's name is the client count. */
const REGISTER_TITLE_PATTERN = /^(?:Kyokacho client register|許可帳 顧客台帳)\D*(\d+)/;

function getDeclaredRowCount(cells: readonly string[]): number | null {
  const match = REGISTER_TITLE_PATTERN.exec(cells[0] ?? '');
  return match && cells.slice(1).every((cell) => cell === '') ? Number(match[1]) : null;
}

/** Lists the columns that have a header or a value. Only a tab proves that a cell past the header is a column. */
function listUsedIndexes(delimiter: string, headers: readonly string[], rows: readonly TableRow[]): number[] {
  const indexes = new Set<number>();
  for (const cells of [headers, ...rows.map((row) => row.cells)]) {
    cells.forEach((cell, index) => {
      if (cell !== '' && (delimiter === '\t' || index < headers.length)) indexes.add(index);
    });
  }
  return [...indexes].sort((left, right) => left - right);
}

function listFilledRows(data: readonly string[][]): TableRow[] {
  return data.flatMap((rawCells, index) => {
    const cells = rawCells.map((cell) => cell.trim());
    return cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [];
  });
}

/** Sums the client counts in the title rows of a shared register, or of several of its parts. */
function sumDeclaredRowCounts(rows: readonly TableRow[]): number | null {
  const counts = rows.flatMap(({ cells }) => getDeclaredRowCount(cells) ?? []);
  return counts.length === 0 ? null : counts.reduce((sum, count) => sum + count);
}

function joinCells(cells: readonly string[]): string {
  return cells.join('\t').trimEnd();
}

/** Separates the data rows from the title, header and subheader rows. */
function buildTable(
  filledRows: readonly TableRow[],
  headerRowNumber: number,
  delimiter: string,
  declaredRowCount: number | null,
): SplitTable | TableRefusal {
  let headers = filledRows.find(({ rowNumber }) => rowNumber === headerRowNumber)?.cells ?? [];
  const headerText = joinCells(headers);
  const otherRows = filledRows.filter(
    ({ cells }) => getDeclaredRowCount(cells) === null && joinCells(cells) !== headerText,
  );
  let rows = otherRows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  if (rows[0] && isSubheaderRow(rows[0].cells)) {
    headers = mergeSubheaders(headers, rows[0].cells);
    rows = rows.slice(1);
  }
  if (rows.length > MAX_ROW_COUNT) return { code: 'tooManyRows' };

  // The rows of a second table would be skipped or misread. The row just above may group the headers.
  const secondHeader =
    declaredRowCount === null &&
    otherRows.find(({ rowNumber, cells }) => rowNumber !== headerRowNumber - 1 && isHeaderRow(cells));
  if (secondHeader)
    return { code: 'secondHeader', rowNumber: Math.max(secondHeader.rowNumber, headerRowNumber) };
  if (rows.length === 0) return { code: 'noRows' };

  const columnIndexes = listUsedIndexes(delimiter, headers, rows);
  if (columnIndexes.length > MAX_COLUMN_COUNT) return { code: 'tooManyColumns' };
  return { delimiter, headers, columnIndexes, rows, declaredRowCount };
}

/** Splits pasted text into its headers and data rows. */
export function splitTable(pastedText: string): SplitTable | TableRefusal {
  if (pastedText.length > MAX_CHARACTER_COUNT) return { code: 'tooManyCharacters' };
  if (pastedText.trim() === '') return { code: 'empty' };
  const text = pastedText.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const headerPosition = findHeaderPosition(text);
  if (!headerPosition) return { code: 'noHeader' };

  const { delimiter, rowIndex } = headerPosition;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const filledRows = listFilledRows(data);
  const declaredRowCount = sumDeclaredRowCounts(filledRows);
  // A stray quote merges the rows after it. In a shared register, an unclosed one is where it was cut off.
  const quoteError = errors.find(({ code }) => code !== 'MissingQuotes' || declaredRowCount === null);
  if (quoteError) return { code: 'unbalancedQuote', rowNumber: (quoteError.row ?? 0) + 1 };
  return buildTable(filledRows, rowIndex + 1, delimiter, declaredRowCount);
}
