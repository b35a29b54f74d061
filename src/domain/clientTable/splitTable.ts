import Papa from 'papaparse';

import { matchHeader } from './headerNames';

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

const DELIMITERS = ['\t', ',', ';'];
const HEADER_SEARCH_ROW_COUNT = 50;
/** The first number after the app's name is the client count. */
const REGISTER_TITLE_PATTERN = /^(?:Kyokacho client register|許可帳 顧客台帳)\D*(\d+)/;

interface HeaderPosition {
  delimiter: string;
  rowIndex: number;
  matchCount: number;
}

/** Finds the row, and the delimiter, with the most known headers. A title row would mislead papaparse. */
function findHeaderPosition(text: string): HeaderPosition | undefined {
  let best: HeaderPosition | undefined;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const kinds = cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell) => matchHeader(cell)?.kind ?? []);
      const matchCount = new Set(kinds).size;
      if (matchCount > (best?.matchCount ?? 0)) best = { delimiter, rowIndex, matchCount };
    }
  }
  return best;
}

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

/** Splits pasted text into its header and data rows, leaving out empty, title and repeated header rows. */
export function splitTable(pastedText: string): SplitTable | TableRefusal {
  if (pastedText.length > MAX_CHARACTER_COUNT) return { code: 'tooManyCharacters' };
  if (pastedText.trim() === '') return { code: 'empty' };
  const text = pastedText.replace(/\r\n?/g, '\n');
  const headerPosition = findHeaderPosition(text);
  if (!headerPosition) return { code: 'noHeader' };

  const { delimiter, rowIndex: headerIndex } = headerPosition;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const headers = (data[headerIndex] ?? []).map((cell) => cell.trim());
  const rows: TableRow[] = [];
  let declaredRowCount: number | null = null;
  for (const [index, rawCells] of data.entries()) {
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.every((cell) => cell === '')) continue;
    const titleCount = getDeclaredRowCount(cells);
    const isHeader = headers.every((header, column) => header === (cells[column] ?? ''));
    if (titleCount !== null) declaredRowCount = (declaredRowCount ?? 0) + titleCount;
    else if (index > headerIndex && !isHeader) rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_ROW_COUNT) return { code: 'tooManyRows' };
  }

  // A stray quote merges the rows after it. In a shared register, an unclosed one is where it was cut off.
  const quoteError = errors.find(({ code }) => code !== 'MissingQuotes' || declaredRowCount === null);
  if (quoteError) return { code: 'unbalancedQuote', rowNumber: (quoteError.row ?? 0) + 1 };
  if (rows.length === 0) return { code: 'noRows' };
  const columnIndexes = listUsedIndexes(delimiter, headers, rows);
  if (columnIndexes.length > MAX_COLUMN_COUNT) return { code: 'tooManyColumns' };
  return { delimiter, headers, columnIndexes, rows, declaredRowCount };
}
