import type { QuoteLine } from './types';

export interface QuoteTotals {
  taxYen: number;
  totalYen: number;
}

const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns the tax rounded down, in integer arithmetic. `taxRatePct` has at most two decimals. */
export function getTaxYen(officeFeeYen: number, taxRatePct: number): number {
  const rateBasisPoints = Math.round(taxRatePct * 100);
  // Splitting the fee keeps both products below Number.MAX_SAFE_INTEGER for any number of lines.
  const remainder = officeFeeYen % BASIS_POINTS_PER_UNIT;
  const quotient = (officeFeeYen - remainder) / BASIS_POINTS_PER_UNIT;
  return quotient * rateBasisPoints + Math.floor((remainder * rateBasisPoints) / BASIS_POINTS_PER_UNIT);
}

function sumAmounts(lines: readonly QuoteLine[]): number {
  return lines.reduce((sum, { amountYen }) => sum + amountYen, 0);
}

/** Tax applies to the office lines only. */
export function getQuoteTotals(lines: readonly QuoteLine[], taxRatePct: number | null): QuoteTotals {
  const taxYen = getTaxYen(sumAmounts(lines.filter(({ statutory }) => !statutory)), taxRatePct ?? 0);
  return { taxYen, totalYen: sumAmounts(lines) + taxYen };
}
