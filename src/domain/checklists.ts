import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import { DOCUMENT_TEMPLATES } from './catalog';
import { listUnfiledPeriodEnds } from './fiscalPeriods';
import { getLicenseTerm } from './renewal';
import type { Checklist, ChecklistItem, ClientCase, FilingTarget, Procedure, Progress } from './types';
import { createIssue, shortTextSchema } from './validation';

/** The current template merged with what is stored for one client and procedure. */
export interface ChecklistState {
  items: readonly ChecklistItem[];
  /** The period that the checked items belong to; the open period when nothing is checked. */
  periodKey: CalendarDate | null;
  openPeriodKey: CalendarDate | null;
  /** True when the checked items belong to a period other than the open one. */
  isStale: boolean;
}

export const customItemSchema = z.object({ label: shortTextSchema.min(1, createIssue('itemLabelRequired')) });

export function findChecklist(clientCase: ClientCase, procedure: Procedure): Checklist | undefined {
  return clientCase.checklists.find((checklist) => checklist.procedure === procedure);
}

function getOpenPeriodKey(
  clientCase: ClientCase,
  procedure: Procedure,
  today: CalendarDate,
): CalendarDate | null {
  if (procedure === 'renewal') return getLicenseTerm(clientCase)?.expiryDate ?? null;
  if (procedure === 'fiscal') return listUnfiledPeriodEnds(clientCase, today)[0] ?? null;
  return null;
}

export function getChecklistState(
  clientCase: ClientCase,
  procedure: Procedure,
  today: CalendarDate,
): ChecklistState {
  const checklist = findChecklist(clientCase, procedure);
  const storedItems = checklist?.items ?? [];
  const templateItems = DOCUMENT_TEMPLATES[procedure].map(
    ({ id }) =>
      storedItems.find((item) => item.id === id) ?? { id, label: '', checked: false, custom: false },
  );
  const items = [...templateItems, ...storedItems.filter(({ custom }) => custom)];
  const openPeriodKey = getOpenPeriodKey(clientCase, procedure, today);
  const periodKey = checklist && items.some(({ checked }) => checked) ? checklist.periodKey : openPeriodKey;
  return { items, periodKey, openPeriodKey, isStale: periodKey !== openPeriodKey };
}

/** Items that were checked for another period do not count. */
export function getChecklistProgress({ items, isStale }: ChecklistState): Progress {
  return {
    checkedCount: isStale ? 0 : items.filter(({ checked }) => checked).length,
    totalCount: items.length,
  };
}

/** Returns the progress of the stored checklist that belongs to the period of `target`, if there is one. */
export function getTargetProgress(
  clientCase: ClientCase,
  { kind, periodKey }: FilingTarget,
  today: CalendarDate,
): Progress | null {
  if (kind === 'change' || !findChecklist(clientCase, kind)) return null;
  const state = getChecklistState(clientCase, kind, today);
  return !state.isStale && state.periodKey === periodKey ? getChecklistProgress(state) : null;
}
