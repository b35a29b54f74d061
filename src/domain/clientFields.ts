import type { CalendarDate } from './calendarDate';
import { type ClientDraft, clientTextSchema } from './clientDraft';
import { planTracking } from './trackingPlan';
import type { Client, ClientFields } from './types';

/** Converts a draft that has passed `validateClientDraft`. */
export function buildClientFields(
  draft: ClientDraft,
  storedClient: Client | undefined,
  today: CalendarDate,
): ClientFields {
  const plan = planTracking(draft, storedClient, today);
  if (plan === null) {
    throw new RangeError(
      `draft must have a valid year-end, got month ${String(draft.fiscalEndMonth)}, day ${draft.fiscalEndDay}`,
    );
  }
  const { authority, licenseType, trades, licenseDate, status } = draft;
  return {
    ...clientTextSchema.parse(draft),
    authority,
    licenseType,
    trades,
    licenseDate,
    status,
    ...plan.tracking,
  };
}
