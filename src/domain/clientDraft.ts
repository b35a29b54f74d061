import { z } from 'zod';

import { type CalendarDate, getMaxDaysInMonth } from './calendarDate';
import { isEndOfMonth, isValidYearEnd } from './fiscalPeriods';
import type { Client, ClientFields, FiscalYearEnd } from './types';
import {
  createIssue,
  type FieldErrors,
  getFieldErrors,
  longTextSchema,
  mediumTextSchema,
  shortTextSchema,
} from './validation';

export type FiscalDayChoice = number | 'endOfMonth';

/** The contents of the client editor. */
export interface ClientDraft extends Pick<
  ClientFields,
  'tradeName' | 'authority' | 'licenseType' | 'trades' | 'licenseDate' | 'status' | 'notes'
> {
  licenseNumber: string;
  fiscalEndMonth: number | null;
  fiscalEndDay: FiscalDayChoice;
  /** The user's choice of the first period to track; null keeps the stored or default value. */
  selectedFirstPeriodEnd: CalendarDate | null;
  /** Previously tracked periods that the user has unchecked. */
  removedPeriodEnds: readonly CalendarDate[];
  /** True when the edited license date belongs to another license, so that the filed renewal must not move. */
  isAnotherLicense: boolean;
}

export const NEW_CLIENT_DRAFT: ClientDraft = {
  tradeName: '',
  licenseNumber: '',
  authority: 'governor',
  licenseType: 'general',
  trades: [],
  licenseDate: null,
  fiscalEndMonth: null,
  fiscalEndDay: 'endOfMonth',
  status: 'engaged',
  notes: '',
  selectedFirstPeriodEnd: null,
  removedPeriodEnds: [],
  isAnotherLicense: false,
};

export const clientTextSchema = z.object({
  tradeName: shortTextSchema.min(1, createIssue('tradeNameRequired')),
  licenseNumber: mediumTextSchema.transform((text) => (text === '' ? null : text)),
  notes: longTextSchema,
});

export function createClientDraft(client: Client): ClientDraft {
  return {
    ...NEW_CLIENT_DRAFT,
    tradeName: client.tradeName,
    licenseNumber: client.licenseNumber ?? '',
    authority: client.authority,
    licenseType: client.licenseType,
    trades: client.trades,
    licenseDate: client.licenseDate,
    fiscalEndMonth: client.fiscalEndMonth,
    fiscalEndDay: isEndOfMonth(client) ? 'endOfMonth' : client.fiscalEndDay,
    status: client.status,
    notes: client.notes,
  };
}

/** Returns null when no month is selected or the month lacks the selected day. */
export function getDraftYearEnd({ fiscalEndMonth, fiscalEndDay }: ClientDraft): FiscalYearEnd | null {
  if (fiscalEndMonth === null) return null;
  const yearEnd = {
    fiscalEndMonth,
    fiscalEndDay: fiscalEndDay === 'endOfMonth' ? getMaxDaysInMonth(fiscalEndMonth) : fiscalEndDay,
  };
  return isValidYearEnd(yearEnd) ? yearEnd : null;
}

export function validateClientDraft(draft: ClientDraft): FieldErrors {
  const errors = getFieldErrors(clientTextSchema.safeParse(draft).error);
  if (getDraftYearEnd(draft) === null) {
    errors.fiscalYearEnd = draft.fiscalEndMonth === null ? 'fiscalMonthRequired' : 'fiscalDayInvalid';
  }
  return errors;
}
