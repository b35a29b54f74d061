import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import { CHANGE_CATALOG } from './catalog';
import { getChangeFiledOn, getChangeTarget } from './changes';
import { getFilingDateError } from './filing';
import type { ChangeEntry, ChangeFields, ClientCase, FilingWindow } from './types';
import { type FieldErrors, getFieldErrors, mediumTextSchema } from './validation';

/** The contents of the change editor. */
export interface ChangeDraft extends Pick<ChangeEntry, 'category' | 'description'> {
  /** Null follows the current date. */
  selectedChangeDate: CalendarDate | null;
  /** Null follows the category's default. */
  selectedWindow: FilingWindow | null;
  isFiled: boolean;
  /** Null follows the current date. */
  selectedFiledOn: CalendarDate | null;
}

interface ResolvedChange extends ChangeFields {
  filedOn: CalendarDate | null;
}

const descriptionSchema = z.object({ description: mediumTextSchema });

export function createChangeDraft(clientCase: ClientCase, change: ChangeEntry | undefined): ChangeDraft {
  const filedOn = change ? getChangeFiledOn(clientCase, change.id) : null;
  return {
    category: change?.category ?? 'officer',
    description: change?.description ?? '',
    selectedChangeDate: change?.changeDate ?? null,
    // A stored window that equals its category's default keeps following the category.
    selectedWindow:
      change && change.window !== CHANGE_CATALOG[change.category].defaultWindow ? change.window : null,
    isFiled: filedOn !== null,
    selectedFiledOn: filedOn,
  };
}

/** Fills in the defaults for whatever the user has not selected. */
export function resolveChangeDraft(draft: ChangeDraft, today: CalendarDate): ResolvedChange {
  return {
    category: draft.category,
    description: draft.description.trim(),
    changeDate: draft.selectedChangeDate ?? today,
    window: draft.selectedWindow ?? CHANGE_CATALOG[draft.category].defaultWindow,
    filedOn: draft.isFiled ? (draft.selectedFiledOn ?? today) : null,
  };
}

export function validateChangeDraft(draft: ChangeDraft, changeId: string, today: CalendarDate): FieldErrors {
  const errors = getFieldErrors(descriptionSchema.safeParse(draft).error);
  const { filedOn } = resolveChangeDraft(draft, today);
  const filedOnError =
    filedOn === null ? undefined : getFilingDateError(getChangeTarget(changeId), filedOn, today);
  return filedOnError ? { ...errors, filedOn: filedOnError } : errors;
}
