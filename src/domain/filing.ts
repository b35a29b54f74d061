import { addDays, type CalendarDate, MIN_DATE } from './calendarDate';
import { compareStrings, removeById, upsertById } from './collections';
import { getTermStartDate } from './deadlineRules';
import { isPeriodTracked } from './fiscalPeriods';
import type { ClientCase, FiledMark, FilingTarget } from './types';
import type { ValidationCode } from './validation';

export function findFiledMark(clientCase: ClientCase, target: FilingTarget): FiledMark | undefined {
  return clientCase.filedMarks.find(
    ({ kind, periodKey }) => kind === target.kind && periodKey === target.periodKey,
  );
}

/** Lists the filed marks, most recently filed first. */
export function listFilingHistory(clientCase: ClientCase): FiledMark[] {
  return [...clientCase.filedMarks]
    .reverse()
    .sort((left, right) => compareStrings(right.filedOn, left.filedOn));
}

/** A fiscal report cannot be filed before its period has ended, nor a renewal before its term has begun. */
export function getEarliestFilingDate({ kind, periodKey }: FilingTarget): CalendarDate {
  if (kind === 'renewal') return getTermStartDate(periodKey);
  return kind === 'fiscal' ? addDays(periodKey, 1) : MIN_DATE;
}

export function getFilingDateError(
  target: FilingTarget,
  filedOn: CalendarDate,
  today: CalendarDate,
): ValidationCode | undefined {
  if (filedOn > today) return 'filedInFuture';
  if (filedOn >= getEarliestFilingDate(target)) return undefined;
  return target.kind === 'renewal' ? 'filedBeforeTermStart' : 'filedBeforePeriodEnd';
}

/** Marks `target` as filed on `filedOn`, or re-dates its existing mark. */
export function setFiledMark(
  clientCase: ClientCase,
  target: FilingTarget,
  filedOn: CalendarDate,
  createId: () => string,
): ClientCase {
  const mark: FiledMark = {
    id: findFiledMark(clientCase, target)?.id ?? createId(),
    clientId: clientCase.client.id,
    kind: target.kind,
    periodKey: target.periodKey,
    filedOn,
  };
  return { ...clientCase, filedMarks: upsertById(clientCase.filedMarks, mark) };
}

/** Reopens `target`. A fiscal period that is no longer tracked is tracked again, so that it is shown. */
export function removeFiledMark(clientCase: ClientCase, target: FilingTarget): ClientCase {
  const mark = findFiledMark(clientCase, target);
  if (!mark) return clientCase;
  const { client } = clientCase;
  const isUntrackedPeriod = mark.kind === 'fiscal' && !isPeriodTracked(client, mark.periodKey);
  return {
    ...clientCase,
    client: isUntrackedPeriod
      ? { ...client, priorPeriodEnds: [...client.priorPeriodEnds, mark.periodKey].sort() }
      : client,
    filedMarks: removeById(clientCase.filedMarks, mark.id),
  };
}
