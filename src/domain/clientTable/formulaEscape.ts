/**
 * Matches a cell that a spreadsheet would run as a formula. Export puts an apostrophe in front of it. Text
 * that already has apostrophes there matches too, so that removing one restores every value exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
