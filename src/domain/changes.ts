import type { CalendarDate } from './calendarDate';
import { compareStrings, removeById, upsertById } from './collections';
import { findFiledMark, removeFiledMark, setFiledMark } from './filing';
import type { ChangeEntry, ClientCase, FilingTarget } from './types';

export function getChangeTarget(changeId: string): FilingTarget {
  return { kind: 'change', periodKey: changeId };
}

export function findChange(clientCase: ClientCase, changeId: string | undefined): ChangeEntry | undefined {
  return clientCase.changes.find(({ id }) => id === changeId);
}

export function getChangeFiledOn(clientCase: ClientCase, changeId: string): CalendarDate | null {
  return findFiledMark(clientCase, getChangeTarget(changeId))?.filedOn ?? null;
}

export function listUnfiledChanges(clientCase: ClientCase): ChangeEntry[] {
  return clientCase.changes.filter(({ id }) => getChangeFiledOn(clientCase, id) === null);
}

export function listChangesNewestFirst(clientCase: ClientCase): ChangeEntry[] {
  return [...clientCase.changes]
    .reverse()
    .sort((left, right) => compareStrings(right.changeDate, left.changeDate));
}

/** Adds or replaces `change` together with its filed mark. A null `filedOn` leaves it unfiled. */
export function upsertChange(
  clientCase: ClientCase,
  change: ChangeEntry,
  filedOn: CalendarDate | null,
  createId: () => string,
): ClientCase {
  const updatedCase = { ...clientCase, changes: upsertById(clientCase.changes, change) };
  const target = getChangeTarget(change.id);
  return filedOn === null
    ? removeFiledMark(updatedCase, target)
    : setFiledMark(updatedCase, target, filedOn, createId);
}

export function removeChange(clientCase: ClientCase, changeId: string): ClientCase {
  const updatedCase = { ...clientCase, changes: removeById(clientCase.changes, changeId) };
  return removeFiledMark(updatedCase, getChangeTarget(changeId));
}
