import { addMonths, type CalendarDate, getMonthEnd, getMonthStart } from './calendarDate';
import { listIntegers } from './collections';
import { type Deadline, listDeadlinesDueBy } from './deadlines';
import type { ClientCase, DeadlineKind } from './types';

export interface MonthWorkload {
  monthStart: CalendarDate;
  deadlines: Deadline[];
  countByKind: Record<DeadlineKind, number>;
}

export interface YearAhead {
  /** The current month and the eleven after it. */
  months: MonthWorkload[];
  /** The earliest of the months with the most deadlines. */
  busiestMonth: MonthWorkload;
  totalCount: number;
  /** The number of unfiled deadlines that were due before the current month. */
  earlierCount: number;
}

const LAST_MONTH_OFFSET = 11;

function getMonthWorkload(allDeadlines: readonly Deadline[], monthStart: CalendarDate): MonthWorkload {
  const monthEnd = getMonthEnd(monthStart);
  const deadlines = allDeadlines.filter(({ dueDate }) => dueDate >= monthStart && dueDate <= monthEnd);
  const countByKind = { renewal: 0, fiscal: 0, change: 0 };
  for (const { kind } of deadlines) countByKind[kind] += 1;
  return { monthStart, deadlines, countByKind };
}

export function getYearAhead(clientCases: readonly ClientCase[], today: CalendarDate): YearAhead {
  const firstDate = getMonthStart(today);
  const deadlines = listDeadlinesDueBy(
    clientCases,
    getMonthEnd(addMonths(firstDate, LAST_MONTH_OFFSET)),
    today,
  );
  const months = listIntegers(0, LAST_MONTH_OFFSET).map((offset) =>
    getMonthWorkload(deadlines, addMonths(firstDate, offset)),
  );
  const totalCount = months.reduce((sum, month) => sum + month.deadlines.length, 0);
  return {
    months,
    busiestMonth: months.reduce((busiest, month) =>
      month.deadlines.length > busiest.deadlines.length ? month : busiest,
    ),
    totalCount,
    earlierCount: deadlines.length - totalCount,
  };
}
