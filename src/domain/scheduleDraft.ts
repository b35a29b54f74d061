import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import { createNumberSchema } from './numberInput';
import { generateSteps } from './schedule';
import type { Authority, Client, Schedule, ScheduleStepName } from './types';
import { type FieldErrors, getFieldErrors } from './validation';

/** The contents of the schedule generator. */
export interface ScheduleDraft {
  clientId: string | null;
  /** Null follows the current date. */
  selectedBaseDate: CalendarDate | null;
  authority: Authority;
  /** Until this is true, picking a client prefills the authority. */
  isAuthorityEdited: boolean;
  /** The step lengths that the user has typed. Other steps follow their default. */
  editedDayCounts: Partial<Record<ScheduleStepName, string>>;
  isGenerated: boolean;
}

const STANDARD_PROCESSING_DAYS: Record<Authority, string> = { governor: '30', minister: '90' };
const DAY_FORMAT = { maximum: 365, decimalCount: 0, unitPattern: /(?:日間?|days?)$/i };

const stepDaysSchema = createNumberSchema({ ...DAY_FORMAT, minimum: 0 }, 'stepDaysInvalid');

const dayCountsSchema = z.object({
  requirementCheck: stepDaysSchema,
  documentGathering: stepDaysSchema,
  application: stepDaysSchema,
  processing: createNumberSchema({ ...DAY_FORMAT, minimum: 1 }, 'processingDaysInvalid'),
  notice: stepDaysSchema,
});

function getDefaultDayCountTexts(authority: Authority): Record<ScheduleStepName, string> {
  return {
    requirementCheck: '7',
    documentGathering: '21',
    application: '1',
    processing: STANDARD_PROCESSING_DAYS[authority],
    notice: '0',
  };
}

export function getDayCountTexts(draft: ScheduleDraft): Record<ScheduleStepName, string> {
  return { ...getDefaultDayCountTexts(draft.authority), ...draft.editedDayCounts };
}

export function createScheduleDraft(client: Client | undefined): ScheduleDraft {
  return {
    clientId: client?.id ?? null,
    selectedBaseDate: null,
    authority: client?.authority ?? 'governor',
    isAuthorityEdited: false,
    editedDayCounts: {},
    isGenerated: false,
  };
}

export function restoreScheduleDraft({ clientId, baseDate, authority, steps }: Schedule): ScheduleDraft {
  const defaultTexts = getDefaultDayCountTexts(authority);
  const editedDayCounts: ScheduleDraft['editedDayCounts'] = {};
  for (const { name, dayCount } of steps) {
    if (String(dayCount) !== defaultTexts[name]) editedDayCounts[name] = String(dayCount);
  }
  return {
    clientId,
    selectedBaseDate: baseDate,
    authority,
    isAuthorityEdited: true,
    editedDayCounts,
    isGenerated: true,
  };
}

/** Selects `client` and, unless the user has chosen an authority, prefills the client's. */
export function assignScheduleClient(draft: ScheduleDraft, client: Client | undefined): ScheduleDraft {
  const authority = client && !draft.isAuthorityEdited ? client.authority : draft.authority;
  return { ...draft, clientId: client?.id ?? null, authority };
}

export function validateScheduleDraft(draft: ScheduleDraft): FieldErrors {
  return getFieldErrors(dayCountsSchema.safeParse(getDayCountTexts(draft)).error);
}

/** Converts a draft that has passed `validateScheduleDraft`. */
export function buildScheduleFields(
  draft: ScheduleDraft,
  today: CalendarDate,
): Omit<Schedule, 'id' | 'clientId'> {
  const baseDate = draft.selectedBaseDate ?? today;
  const dayCounts = dayCountsSchema.parse(getDayCountTexts(draft));
  return {
    baseDate,
    authority: draft.authority,
    processingDays: dayCounts.processing,
    steps: generateSteps(baseDate, dayCounts),
  };
}
