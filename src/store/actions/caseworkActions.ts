import type { CalendarDate } from '../../domain/calendarDate';
import { removeChange, upsertChange } from '../../domain/changes';
import { compareStrings, removeById } from '../../domain/collections';
import { findSchedule, updateClientCase } from '../../domain/records';
import type { ChangeEntry, Records, Schedule } from '../../domain/types';
import type { ActionContext } from '../actionContext';

export interface CaseworkActions {
  saveChange: (change: ChangeEntry, filedOn: CalendarDate | null) => Promise<void>;
  deleteChange: (change: ChangeEntry) => Promise<void>;
  /** Adds or replaces `schedule`, moving it if it was saved to another client. */
  saveSchedule: (schedule: Schedule) => Promise<void>;
  deleteSchedule: (scheduleId: string) => Promise<void>;
}

function removeSchedule(records: Records, scheduleId: string): Records {
  const schedule = findSchedule(records, scheduleId);
  if (!schedule) return records;
  return updateClientCase(records, schedule.clientId, (clientCase) => ({
    ...clientCase,
    schedules: removeById(clientCase.schedules, scheduleId),
  }));
}

export function createCaseworkActions({
  commitRecords,
  commitCase,
  createId,
  commitDeletion,
}: ActionContext): CaseworkActions {
  return {
    saveChange: (change, filedOn) =>
      commitCase(change.clientId, (clientCase) => upsertChange(clientCase, change, filedOn, createId)),

    deleteChange: (change) =>
      commitDeletion((records) =>
        updateClientCase(records, change.clientId, (clientCase) => removeChange(clientCase, change.id)),
      ),

    saveSchedule: (schedule) =>
      commitRecords((records) =>
        updateClientCase(removeSchedule(records, schedule.id), schedule.clientId, (clientCase) => ({
          ...clientCase,
          schedules: [...clientCase.schedules, schedule].sort((left, right) =>
            compareStrings(left.id, right.id),
          ),
        })),
      ),

    deleteSchedule: (scheduleId) => commitDeletion((records) => removeSchedule(records, scheduleId)),
  };
}
