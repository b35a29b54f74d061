import { z } from 'zod';

import { FEE_KEYS, getDefaultFeeYen } from './feeDefaults';
import { yenAmountSchema } from './numberInput';
import type { FeeDefault, FeeKey } from './types';

/** The contents of the fee defaults editor. Amounts are held as typed. */
export type FeeDraft = Record<FeeKey, string>;

export const feeDraftSchema = z.record(z.enum(FEE_KEYS), yenAmountSchema);

export function createFeeDraft(feeDefaults: readonly FeeDefault[]): FeeDraft {
  const entries = FEE_KEYS.map((feeKey) => [feeKey, String(getDefaultFeeYen(feeDefaults, feeKey))]);
  return Object.fromEntries(entries) as FeeDraft;
}
