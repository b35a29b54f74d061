import { type CalendarDate, countDaysBetween } from './calendarDate';
import { listUnfiledChanges } from './changes';
import { getSortKey } from './clientSearch';
import { compareStrings } from './collections';
import {
  type DeadlineState,
  getChangeNoticeDueDate,
  getDeadlineState,
  getFiscalReportDueDate,
  getRenewalDueDate,
} from './deadlineRules';
import { hasPeriodEnded, listUnfiledPeriodEnds } from './fiscalPeriods';
import { getLicenseTerm } from './renewal';
import type { ClientCase, DeadlineKind, FilingTarget } from './types';

/** An unfiled obligation. It is derived from a case and the current date, and never stored. */
export interface Deadline extends FilingTarget {
  clientCase: ClientCase;
  dueDate: CalendarDate;
  daysLeft: number;
  state: DeadlineState;
  /** For a fiscal report, the number of later periods that have ended and are unfiled too. */
  laterUnfiledCount: number;
  clientSortKey: string;
}

const KIND_SORT_ORDER: Record<DeadlineKind, number> = { renewal: 0, change: 1, fiscal: 2 };

function createDeadline(
  clientCase: ClientCase,
  { kind, periodKey }: FilingTarget,
  dueDate: CalendarDate,
  today: CalendarDate,
  laterUnfiledCount = 0,
): Deadline {
  const daysLeft = countDaysBetween(today, dueDate);
  return {
    clientCase,
    kind,
    periodKey,
    dueDate,
    daysLeft,
    state: getDeadlineState(daysLeft),
    laterUnfiledCount,
    clientSortKey: getSortKey(clientCase.client),
  };
}

function createFiscalDeadline(
  clientCase: ClientCase,
  periodEnd: CalendarDate,
  today: CalendarDate,
  laterUnfiledCount = 0,
): Deadline {
  return createDeadline(
    clientCase,
    { kind: 'fiscal', periodKey: periodEnd },
    getFiscalReportDueDate(periodEnd),
    today,
    laterUnfiledCount,
  );
}

function listRenewalAndChangeDeadlines(clientCase: ClientCase, today: CalendarDate): Deadline[] {
  const deadlines = listUnfiledChanges(clientCase).map((change) => {
    const dueDate = getChangeNoticeDueDate(change.changeDate, change.window);
    return createDeadline(clientCase, { kind: 'change', periodKey: change.id }, dueDate, today);
  });
  const term = getLicenseTerm(clientCase);
  if (term?.renewalFiledOn === null) {
    const dueDate = getRenewalDueDate(term.expiryDate);
    deadlines.push(
      createDeadline(clientCase, { kind: 'renewal', periodKey: term.expiryDate }, dueDate, today),
    );
  }
  return deadlines;
}

/** Returns a key that is unique among all clients' deadlines. */
export function getDeadlineKey({ clientCase, kind, periodKey }: Deadline): string {
  return `${clientCase.client.id}:${kind}:${periodKey}`;
}

/** Orders by due date, then renewal before change notice before fiscal report, then by client name. */
export function compareDeadlines(left: Deadline, right: Deadline): number {
  return (
    left.daysLeft - right.daysLeft ||
    KIND_SORT_ORDER[left.kind] - KIND_SORT_ORDER[right.kind] ||
    compareStrings(left.clientSortKey, right.clientSortKey)
  );
}

function deriveOpenDeadlines(clientCase: ClientCase, today: CalendarDate): Deadline[] {
  const deadlines = listRenewalAndChangeDeadlines(clientCase, today);
  const periodEnds = listUnfiledPeriodEnds(clientCase, today);
  const oldestPeriodEnd = periodEnds[0];
  if (oldestPeriodEnd !== undefined) {
    const laterUnfiledCount = periodEnds
      .slice(1)
      .filter((periodEnd) => hasPeriodEnded(periodEnd, today)).length;
    deadlines.push(createFiscalDeadline(clientCase, oldestPeriodEnd, today, laterUnfiledCount));
  }
  return deadlines;
}

/** A write replaces one case. The others keep their deadline objects, so their rows do not render again. */
const openDeadlinesCache = new WeakMap<ClientCase, { today: CalendarDate; deadlines: Deadline[] }>();

function getCachedOpenDeadlines(clientCase: ClientCase, today: CalendarDate): Deadline[] {
  const cached = openDeadlinesCache.get(clientCase);
  if (cached?.today === today) return cached.deadlines;
  const deadlines = deriveOpenDeadlines(clientCase, today);
  openDeadlinesCache.set(clientCase, { today, deadlines });
  return deadlines;
}

/** Lists each client's open renewal, unfiled changes and oldest unfiled fiscal report, soonest first. */
export function listOpenDeadlines(clientCases: readonly ClientCase[], today: CalendarDate): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const clientCase of clientCases) deadlines.push(...getCachedOpenDeadlines(clientCase, today));
  return deadlines.sort(compareDeadlines);
}

/** Lists everything unfiled that is due by `lastDate`, with one entry per fiscal period, soonest first. */
export function listDeadlinesDueBy(
  clientCases: readonly ClientCase[],
  lastDate: CalendarDate,
  today: CalendarDate,
): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const clientCase of clientCases) {
    deadlines.push(...listRenewalAndChangeDeadlines(clientCase, today));
    for (const periodEnd of listUnfiledPeriodEnds(clientCase, lastDate)) {
      deadlines.push(createFiscalDeadline(clientCase, periodEnd, today));
    }
  }
  return deadlines.filter(({ dueDate }) => dueDate <= lastDate).sort(compareDeadlines);
}
