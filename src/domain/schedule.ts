import { addDays, type CalendarDate } from './calendarDate';
import { SCHEDULE_STEP_NAMES, type ScheduleStep, type ScheduleStepName } from './types';

/** Steps include both end days. A step of 0 days is a single date and does not delay the next one. */
export function generateSteps(
  baseDate: CalendarDate,
  dayCounts: Record<ScheduleStepName, number>,
): ScheduleStep[] {
  const steps: ScheduleStep[] = [];
  let start = baseDate;
  for (const name of SCHEDULE_STEP_NAMES) {
    const dayCount = dayCounts[name];
    steps.push({ name, dayCount, start, end: addDays(start, Math.max(dayCount - 1, 0)) });
    start = addDays(start, dayCount);
  }
  return steps;
}

export function getStep(steps: readonly ScheduleStep[], name: ScheduleStepName): ScheduleStep {
  const step = steps.find((candidate) => candidate.name === name);
  if (!step) throw new RangeError(`steps must contain a step named ${name}`);
  return step;
}
