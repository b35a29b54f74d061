import type { CalendarDate } from '../calendarDate';
import { getExpiryDate, getFiscalReportDueDate } from '../deadlineRules';
import { setFiledMark } from '../filing';
import { getNextPeriodEnd, getPreviousPeriodEnd, isPeriodTracked } from '../fiscalPeriods';
import { createClientCase } from '../records';
import type { Client, ClientCase, Timestamp } from '../types';
import type { RowFields } from './parseRow';

interface ImportContext {
  today: CalendarDate;
  createdAt: Timestamp;
  createId: () => string;
  /** The user's answer for the rows that would start overdue. */
  areOverdueReportsFiled: boolean;
}

export function wouldStartOverdue(fields: RowFields, today: CalendarDate): boolean {
  if (fields.licenseDate === null || fields.unfiledPeriodEnds.length > 0) return false;
  return getFiscalReportDueDate(getPreviousPeriodEnd(fields, today)) < today;
}

function getFirstTrackedPeriodEnd(
  fields: RowFields,
  { today, areOverdueReportsFiled }: ImportContext,
): CalendarDate | null {
  if (fields.licenseDate === null) return null;
  const lastListedPeriodEnd = fields.unfiledPeriodEnds.at(-1);
  if (lastListedPeriodEnd === undefined) {
    const skipsLatestPeriod = areOverdueReportsFiled && wouldStartOverdue(fields, today);
    return skipsLatestPeriod ? getNextPeriodEnd(fields, today) : getPreviousPeriodEnd(fields, today);
  }
  // The series starts after the last gap in the list, since a year in a gap has been filed.
  let periodEnd = getNextPeriodEnd(fields, lastListedPeriodEnd < today ? lastListedPeriodEnd : today);
  while (fields.unfiledPeriodEnds.includes(getPreviousPeriodEnd(fields, periodEnd))) {
    periodEnd = getPreviousPeriodEnd(fields, periodEnd);
  }
  return periodEnd;
}

export function buildImportedCase(fields: RowFields, context: ImportContext): ClientCase {
  const { createId, createdAt } = context;
  const { unfiledPeriodEnds, renewalFiledOn, unfiledChanges, ...clientFields } = fields;
  const firstTrackedPeriodEnd = getFirstTrackedPeriodEnd(fields, context);
  const series = { ...clientFields, firstTrackedPeriodEnd, priorPeriodEnds: [] };
  const priorPeriodEnds = unfiledPeriodEnds.filter((periodEnd) => !isPeriodTracked(series, periodEnd));
  const client: Client = { ...series, priorPeriodEnds, id: createId(), createdAt, updatedAt: createdAt };
  const changes = unfiledChanges.map((change) => ({ ...change, id: createId(), clientId: client.id }));
  const clientCase = { ...createClientCase(client), changes };
  if (client.licenseDate === null || renewalFiledOn === null) return clientCase;
  return setFiledMark(
    clientCase,
    { kind: 'renewal', periodKey: getExpiryDate(client.licenseDate) },
    renewalFiledOn,
    createId,
  );
}
