import { z } from 'zod';

import { createIssue, type ValidationCode } from './validation';

interface NumberFormat {
  minimum: number;
  maximum: number;
  /** The maximum number of digits after the decimal point. */
  decimalCount: number;
  /** Matches the unit symbols that may accompany the number, after NFKC normalization. */
  unitPattern: RegExp;
}

/** A comma is accepted only as a thousands separator, so `8,2` does not match. */
const DECIMAL_PATTERN = /^(?=\.?\d)(?:\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

function parseNumberInput(text: string, format: NumberFormat): number | null {
  const numeral = text.normalize('NFKC').trim().replace(format.unitPattern, '').trim();
  const match = DECIMAL_PATTERN.exec(numeral);
  if (!match || (match[1] ?? '').length > format.decimalCount) return null;
  const value = Number(numeral.replaceAll(',', ''));
  return value >= format.minimum && value <= format.maximum ? value : null;
}

/** Creates a schema that reads typed text, in either character width, as a number in `format`. */
export function createNumberSchema(format: NumberFormat, code: ValidationCode): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseNumberInput(text, format))
    .pipe(z.number(createIssue(code)));
}

export const yenAmountSchema = z
  .string()
  .trim()
  .min(1, createIssue('amountRequired'))
  // Japanese Windows applications copy the yen sign as a backslash.
  .pipe(
    createNumberSchema(
      { minimum: 0, maximum: 99_999_999, decimalCount: 0, unitPattern: /^[¥\\]|円$/g },
      'amountInvalid',
    ),
  );
