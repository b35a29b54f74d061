import { addMonths, type CalendarDate } from './calendarDate';
import { memoizeByIdentity } from './collections';
import { getExpiryDate, getRenewalDueDate } from './deadlineRules';
import { findFiledMark } from './filing';
import type { Client, ClientCase, FilingTarget } from './types';

export interface LicenseTerm {
  licenseDate: CalendarDate;
  expiryDate: CalendarDate;
  /** Non-null while the renewal is filed and the next term's license date has not been entered. */
  renewalFiledOn: CalendarDate | null;
}

/** Why a client's next renewal is missing from the dashboard. */
export type AttentionReason = 'licenseDateOutdated' | 'licenseDateMissing';

export const getLicenseTerm = memoizeByIdentity((clientCase: ClientCase): LicenseTerm | null => {
  const { licenseDate } = clientCase.client;
  if (licenseDate === null) return null;
  const expiryDate = getExpiryDate(licenseDate);
  const mark = findFiledMark(clientCase, { kind: 'renewal', periodKey: expiryDate });
  return { licenseDate, expiryDate, renewalFiledOn: mark?.filedOn ?? null };
});

/** Reports whether `target` is the renewal of a license whose expiry date has passed. */
export function hasTermEnded({ kind, periodKey }: FilingTarget, today: CalendarDate): boolean {
  return kind === 'renewal' && periodKey < today;
}

/** An engaged or retainer client without a license date has deadlines that are not tracked. */
export function isLicenseDateExpected({ status, licenseDate }: Client): boolean {
  return licenseDate === null && status !== 'prospect';
}

export function getAttentionReason(clientCase: ClientCase, today: CalendarDate): AttentionReason | null {
  const term = getLicenseTerm(clientCase);
  if (term === null) return clientCase.client.status === 'retainer' ? 'licenseDateMissing' : null;
  if (term.renewalFiledOn === null) return null;
  // No application is pending for a year, so an older mark is outdated or was made by mistake.
  const isOutdated = term.expiryDate < today || addMonths(term.renewalFiledOn, 12) < today;
  return isOutdated ? 'licenseDateOutdated' : null;
}

/** Detects a filed date that is possible but unlikely for the renewal `target`. */
export function getRenewalFilingWarning(
  target: FilingTarget,
  filedOn: CalendarDate,
): 'renewalEarly' | 'renewalAfterExpiry' | null {
  if (hasTermEnded(target, filedOn)) return 'renewalAfterExpiry';
  return target.kind === 'renewal' && addMonths(filedOn, 6) < getRenewalDueDate(target.periodKey)
    ? 'renewalEarly'
    : null;
}

export function isLicenseDateCorrection(previousDate: CalendarDate, nextDate: CalendarDate): boolean {
  return (
    previousDate !== nextDate &&
    nextDate < addMonths(previousDate, 12) &&
    previousDate < addMonths(nextDate, 12)
  );
}

function moveRenewalRecords(
  clientCase: ClientCase,
  previousKey: CalendarDate,
  nextKey: CalendarDate,
): ClientCase {
  const movedMark = findFiledMark(clientCase, { kind: 'renewal', periodKey: previousKey });
  // Marks are unique per period, so the moved mark replaces one that already has nextKey.
  const replacedMark = movedMark && findFiledMark(clientCase, { kind: 'renewal', periodKey: nextKey });
  return {
    ...clientCase,
    filedMarks: clientCase.filedMarks
      .filter((mark) => mark !== replacedMark)
      .map((mark) => (mark === movedMark ? { ...mark, periodKey: nextKey } : mark)),
    checklists: clientCase.checklists.map((checklist) =>
      checklist.procedure === 'renewal' && checklist.periodKey === previousKey
        ? { ...checklist, periodKey: nextKey }
        : checklist,
    ),
  };
}

/**
 * Replaces the client of a case. Moving the license date by less than a year corrects the current term, so
 * its renewal mark and checklist move with it. A larger move, or `isAnotherLicense`, starts another term.
 */
export function replaceClient(
  clientCase: ClientCase,
  client: Client,
  { isAnotherLicense } = { isAnotherLicense: false },
): ClientCase {
  const previousDate = clientCase.client.licenseDate;
  const nextDate = client.licenseDate;
  const updatedCase = { ...clientCase, client };
  if (
    isAnotherLicense ||
    previousDate === null ||
    nextDate === null ||
    !isLicenseDateCorrection(previousDate, nextDate)
  )
    return updatedCase;
  return moveRenewalRecords(updatedCase, getExpiryDate(previousDate), getExpiryDate(nextDate));
}
