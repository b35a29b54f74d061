import { z } from 'zod';

import { getDefaultFeeYen, getFeeKey } from './feeDefaults';
import { createNumberSchema, yenAmountSchema } from './numberInput';
import { getQuoteTotals, type QuoteTotals } from './quote';
import type { Client, FeeDefault, Quote, QuoteFields } from './types';
import { type FieldErrors, getFieldErrors, shortTextSchema } from './validation';

export interface OfficeLineDraft {
  /** Identifies the line within its draft. */
  id: string;
  label: string;
  amount: string;
}

/** The contents of the quote editor. Numbers are held as typed. */
export interface QuoteDraft extends Pick<QuoteFields, 'clientId' | 'authority' | 'procedure'> {
  statutoryAmount: string;
  officeLines: readonly OfficeLineDraft[];
  taxRate: string;
}

const DEFAULT_TAX_RATE = '10';

const taxRateSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : text))
  .pipe(
    createNumberSchema(
      { minimum: 0, maximum: 100, decimalCount: 2, unitPattern: /%$/ },
      'taxRateInvalid',
    ).nullable(),
  );

/** A line with neither a label nor an amount parses to null and is left out of the quote. */
const officeLineSchema = z
  .object({ label: z.string().trim(), amount: z.string().trim() })
  .transform((line) => (line.label === '' && line.amount === '' ? null : line))
  .pipe(z.object({ label: shortTextSchema, amount: yenAmountSchema }).nullable());

const amountsSchema = z
  .object({
    statutoryAmount: yenAmountSchema,
    officeLines: z.array(officeLineSchema),
    taxRate: taxRateSchema,
  })
  .transform(({ statutoryAmount, officeLines, taxRate }) => ({
    lines: [
      { label: '', amountYen: statutoryAmount, statutory: true },
      ...officeLines
        .filter((line) => line !== null)
        .map(({ label, amount }) => ({ label, amountYen: amount, statutory: false })),
    ],
    taxRatePct: taxRate,
  }));

export function createOfficeLine(id: string): OfficeLineDraft {
  return { id, label: '', amount: '' };
}

export function createQuoteDraft(client: Client | undefined, feeDefaults: readonly FeeDefault[]): QuoteDraft {
  const authority = client?.authority ?? 'governor';
  const procedure = client?.licenseDate ? 'renewal' : 'new';
  return {
    clientId: client?.id ?? null,
    authority,
    procedure,
    statutoryAmount: String(getDefaultFeeYen(feeDefaults, getFeeKey(authority, procedure))),
    officeLines: [createOfficeLine('0')],
    taxRate: DEFAULT_TAX_RATE,
  };
}

export function restoreQuoteDraft({ clientId, authority, procedure, lines, taxRatePct }: Quote): QuoteDraft {
  return {
    clientId,
    authority,
    procedure,
    statutoryAmount: String(lines.find(({ statutory }) => statutory)?.amountYen ?? 0),
    officeLines: lines
      .filter(({ statutory }) => !statutory)
      .map(({ label, amountYen }, index) => ({ id: String(index), label, amount: String(amountYen) })),
    taxRate: String(taxRatePct ?? ''),
  };
}

export function validateQuoteDraft(draft: QuoteDraft): FieldErrors {
  return getFieldErrors(amountsSchema.safeParse(draft).error);
}

/** Returns the live totals, in which an empty amount counts as 0, or null while a number is invalid. */
export function getDraftTotals(draft: QuoteDraft): QuoteTotals | null {
  const { data } = amountsSchema.safeParse({
    statutoryAmount: draft.statutoryAmount.trim() || '0',
    officeLines: draft.officeLines.map(({ amount }) => ({ label: '', amount })),
    taxRate: draft.taxRate,
  });
  return data ? getQuoteTotals(data.lines, data.taxRatePct) : null;
}

/** Converts a draft that has passed `validateQuoteDraft`. */
export function buildQuoteFields(draft: QuoteDraft): QuoteFields {
  const { clientId, authority, procedure } = draft;
  const { lines, taxRatePct } = amountsSchema.parse(draft);
  return {
    clientId,
    authority,
    procedure,
    lines,
    taxRatePct,
    totalYen: getQuoteTotals(lines, taxRatePct).totalYen,
  };
}
