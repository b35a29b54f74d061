import {
  AUTHORITIES,
  type Authority,
  type FeeDefault,
  type FeeKey,
  type Procedure,
  PROCEDURES,
} from './types';

export const STATUTORY_FEES_YEN: Record<FeeKey, number> = {
  'governor:new': 90_000,
  'governor:renewal': 50_000,
  'governor:tradeAdd': 50_000,
  'governor:fiscal': 0,
  'minister:new': 150_000,
  'minister:renewal': 50_000,
  'minister:tradeAdd': 50_000,
  'minister:fiscal': 0,
};

export function getFeeKey(authority: Authority, procedure: Procedure): FeeKey {
  return `${authority}:${procedure}`;
}

export const FEE_KEYS: readonly FeeKey[] = AUTHORITIES.flatMap((authority) =>
  PROCEDURES.map((procedure) => getFeeKey(authority, procedure)),
);

export function getDefaultFeeYen(feeDefaults: readonly FeeDefault[], feeKey: FeeKey): number {
  return feeDefaults.find(({ id }) => id === feeKey)?.amountYen ?? STATUTORY_FEES_YEN[feeKey];
}

/**
 * Lists the amounts that differ from the statutory fee. Other fees are not
 * stored, so a release that updates a statutory fee reaches every user who has not overridden it.
 */
export function listFeeOverrides(amountsYen: Record<FeeKey, number>): FeeDefault[] {
  return FEE_KEYS.filter((id) => amountsYen[id] !== STATUTORY_FEES_YEN[id])
    .sort()
    .map((id) => ({ id, amountYen: amountsYen[id] }));
}
