import { type CalendarDate, getYear } from './calendarDate';
import { type ClientDraft, getDraftYearEnd } from './clientDraft';
import { listIntegers } from './collections';
import {
  getNextPeriodEnd,
  getPeriodEnd,
  getPreviousPeriodEnd,
  hasPeriodEnded,
  isPeriodTracked,
  listTrackedPeriodEnds,
  listUnfiledPeriodEnds,
  type PeriodTracking,
} from './fiscalPeriods';
import type { Client, ClientCase, FiscalYearEnd } from './types';

/** The fiscal periods that saving a client draft would track. */
export interface TrackingPlan {
  tracking: PeriodTracking;
  /** True when the draft enters a first license date or edits the year-end. */
  isReset: boolean;
  /** Ended periods that were tracked before the reset and are not in the new series. */
  carriedPeriodEnds: readonly CalendarDate[];
}

const SELECTABLE_YEAR_COUNT = 5;

function isTrackingReset(
  draft: ClientDraft,
  yearEnd: FiscalYearEnd,
  storedClient: Client | undefined,
): boolean {
  if (draft.licenseDate !== null && !storedClient?.licenseDate) return true;
  if (!storedClient?.firstTrackedPeriodEnd) return false;
  return (
    yearEnd.fiscalEndMonth !== storedClient.fiscalEndMonth ||
    yearEnd.fiscalEndDay !== storedClient.fiscalEndDay
  );
}

/** Returns null while the draft has no valid year-end. */
export function planTracking(
  draft: ClientDraft,
  storedClient: Client | undefined,
  today: CalendarDate,
): TrackingPlan | null {
  const yearEnd = getDraftYearEnd(draft);
  if (yearEnd === null) return null;

  if (!isTrackingReset(draft, yearEnd, storedClient)) {
    // The choice is hidden, and therefore ignored, while the draft has no license date.
    const selectedPeriodEnd = draft.licenseDate === null ? null : draft.selectedFirstPeriodEnd;
    const tracking = {
      ...yearEnd,
      firstTrackedPeriodEnd: selectedPeriodEnd ?? storedClient?.firstTrackedPeriodEnd ?? null,
      priorPeriodEnds: storedClient?.priorPeriodEnds ?? [],
    };
    return { tracking, isReset: false, carriedPeriodEnds: [] };
  }

  const series = {
    ...yearEnd,
    firstTrackedPeriodEnd: draft.selectedFirstPeriodEnd ?? getPreviousPeriodEnd(yearEnd, today),
    priorPeriodEnds: [],
  };
  const carriedPeriodEnds = (storedClient ? listTrackedPeriodEnds(storedClient, today) : []).filter(
    (periodEnd) => hasPeriodEnded(periodEnd, today) && !isPeriodTracked(series, periodEnd),
  );
  const priorPeriodEnds = carriedPeriodEnds.filter(
    (periodEnd) => !draft.removedPeriodEnds.includes(periodEnd),
  );
  return { tracking: { ...series, priorPeriodEnds }, isReset: true, carriedPeriodEnds };
}

/** Lists the next year-end and the five before it, newest first, extended back to `storedPeriodEnd`. */
export function listFirstPeriodChoices(
  yearEnd: FiscalYearEnd,
  storedPeriodEnd: CalendarDate | null,
  today: CalendarDate,
): CalendarDate[] {
  const lastYear = getYear(getNextPeriodEnd(yearEnd, today));
  const firstYear = Math.min(lastYear - SELECTABLE_YEAR_COUNT, getYear(storedPeriodEnd ?? today));
  return listIntegers(firstYear, lastYear)
    .map((year) => getPeriodEnd(yearEnd, year))
    .reverse();
}

/** Counts the unfiled periods of `storedCase` that `tracking` leaves out. */
export function countDroppedPeriods(
  storedCase: ClientCase,
  tracking: PeriodTracking,
  today: CalendarDate,
): number {
  return listUnfiledPeriodEnds(storedCase, today).filter((periodEnd) => !isPeriodTracked(tracking, periodEnd))
    .length;
}
