import { z } from 'zod';

/** Identifies a user-facing validation message. Every zod issue in this app has one as its message. */
export type ValidationCode =
  | 'tradeNameRequired'
  | 'itemLabelRequired'
  | 'shortTextTooLong'
  | 'mediumTextTooLong'
  | 'longTextTooLong'
  | 'fiscalMonthRequired'
  | 'fiscalDayInvalid'
  | 'filedInFuture'
  | 'filedBeforePeriodEnd'
  | 'filedBeforeTermStart'
  | 'processingDaysInvalid'
  | 'stepDaysInvalid'
  | 'amountRequired'
  | 'amountInvalid'
  | 'taxRateInvalid';

/** Validation codes by dot-separated field path. */
export type FieldErrors = Partial<Record<string, ValidationCode>>;

export function createIssue(code: ValidationCode): { message: string } {
  return { message: code };
}

export function getFieldErrors(error: z.ZodError | undefined): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error?.issues ?? []) errors[issue.path.join('.')] ??= issue.message as ValidationCode;
  return errors;
}

const REQUIRED_CODES: readonly ValidationCode[] = [
  'tradeNameRequired',
  'itemLabelRequired',
  'fiscalMonthRequired',
  'amountRequired',
];

/** Removes the errors that only say a field is still empty. */
export function omitRequiredErrors(errors: FieldErrors): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors).filter(([, code]) => code && !REQUIRED_CODES.includes(code)),
  );
}

/** Trims the text and limits its length in code points, so that a surrogate pair counts once. */
function createTextSchema(maxLength: number, code: ValidationCode): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength || Array.from(text).length <= maxLength, createIssue(code));
}

export const shortTextSchema = createTextSchema(100, 'shortTextTooLong');
export const mediumTextSchema = createTextSchema(500, 'mediumTextTooLong');
export const longTextSchema = createTextSchema(10_000, 'longTextTooLong');
