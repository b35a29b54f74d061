import Papa from 'papaparse';

import { matchHeader } from './headerNames';

const DELIMITERS = ['\t', ',', ';'];
const HEADER_SEARCH_ROW_COUNT = 50;
const SUBHEADER_PATTERN = /^(?:自|至|開始日?|終了日?|満了日?|月|日|一般|特定|from|to|month|day)$/i;

interface HeaderPosition {
  delimiter: string;
  rowIndex: number;
  matchCount: number;
}

function countHeaderKinds(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => matchHeader(cell)?.kind ?? [])).size;
}

/** Finds the row and delimiter with the most known headers. papaparse's detection fails on a title row. */
export function findHeaderPosition(text: string): HeaderPosition | undefined {
  let best: HeaderPosition | undefined;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const matchCount = countHeaderKinds(cells);
      if (matchCount > (best?.matchCount ?? 0)) best = { delimiter, rowIndex, matchCount };
    }
  }
  return best;
}

/** Reports whether a row names several fields. A row with a cell that starts with a digit is data. */
export function isHeaderRow(cells: readonly string[]): boolean {
  return !cells.some((cell) => /^\d/.test(cell)) && countHeaderKinds(cells) >= 2;
}

/** Reports whether a row divides merged headers, as 自 and 至 divide 有効期間. */
export function isSubheaderRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell === '' || SUBHEADER_PATTERN.test(cell));
}

/** Appends each subheader to its header. A merged header is pasted into the first of its columns only. */
export function mergeSubheaders(headers: readonly string[], subheaders: readonly string[]): string[] {
  const mergedHeaders = [...headers];
  let parentHeader = '';
  for (const [index, subheader] of subheaders.entries()) {
    const header = headers[index] ?? '';
    if (header !== '') parentHeader = header;
    mergedHeaders[index] = subheader === '' ? header : `${parentHeader}（${subheader}）`;
  }
  return mergedHeaders;
}
