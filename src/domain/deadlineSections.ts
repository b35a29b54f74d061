import { type CalendarDate, getCalendarMonth } from './calendarDate';
import type { DeadlineState } from './deadlineRules';
import type { Deadline } from './deadlines';
import type { DeadlineKind } from './types';

export type KindFilter = DeadlineKind | 'all';

/** Precedes the overdue deadlines, those due soon, and each month of the later ones. */
export interface DeadlineHeading {
  kind: 'heading';
  sectionKey: string;
  state: DeadlineState;
  firstDueDate: CalendarDate;
}

export type DeadlineListItem = Deadline | DeadlineHeading;

export function filterDeadlines(deadlines: readonly Deadline[], kindFilter: KindFilter): readonly Deadline[] {
  return kindFilter === 'all' ? deadlines : deadlines.filter(({ kind }) => kind === kindFilter);
}

export function countDeadlinesByState(deadlines: readonly Deadline[]): Record<DeadlineState, number> {
  const counts = { overdue: 0, soon: 0, ok: 0 };
  for (const { state } of deadlines) counts[state] += 1;
  return counts;
}

export function insertSectionHeadings(sortedDeadlines: readonly Deadline[]): DeadlineListItem[] {
  const items: DeadlineListItem[] = [];
  let currentSectionKey = '';
  for (const deadline of sortedDeadlines) {
    const { state, dueDate } = deadline;
    const sectionKey = state === 'ok' ? getCalendarMonth(dueDate) : state;
    if (sectionKey !== currentSectionKey) {
      items.push({ kind: 'heading', sectionKey, state, firstDueDate: dueDate });
      currentSectionKey = sectionKey;
    }
    items.push(deadline);
  }
  return items;
}
