import { type CalendarDate, getYear } from './calendarDate';

export const ERA_START_DATES = { heisei: '1989-01-08', reiwa: '2019-05-01' } as const;

export type Era = keyof typeof ERA_START_DATES;

/** Returns the era and the year within it. `date` must not precede the Heisei era. */
export function getEraYear(date: CalendarDate): { era: Era; eraYear: number } {
  const era = date >= ERA_START_DATES.reiwa ? 'reiwa' : 'heisei';
  return { era, eraYear: getYear(date) - getYear(ERA_START_DATES[era]) + 1 };
}
