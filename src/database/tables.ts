import type {
  ChangeEntry,
  Checklist,
  Client,
  FeeDefault,
  FiledMark,
  Quote,
  Schedule,
  SelfCheckResult,
} from '../domain/types';
import { defineTable } from './table';

export const clientsTable = defineTable<Client>('clients', {
  id: 'scalar',
  tradeName: 'scalar',
  licenseNumber: 'scalar',
  authority: 'scalar',
  licenseType: 'scalar',
  trades: 'json',
  licenseDate: 'scalar',
  fiscalEndMonth: 'scalar',
  fiscalEndDay: 'scalar',
  firstTrackedPeriodEnd: 'scalar',
  priorPeriodEnds: 'json',
  status: 'scalar',
  notes: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
});

export const filedMarksTable = defineTable<FiledMark>('filedMarks', {
  id: 'scalar',
  clientId: 'scalar',
  kind: 'scalar',
  periodKey: 'scalar',
  filedOn: 'scalar',
});

export const checklistsTable = defineTable<Checklist>('checklists', {
  id: 'scalar',
  clientId: 'scalar',
  procedure: 'scalar',
  periodKey: 'scalar',
  items: 'json',
  updatedAt: 'scalar',
});

export const changesTable = defineTable<ChangeEntry>('changes', {
  id: 'scalar',
  clientId: 'scalar',
  category: 'scalar',
  description: 'scalar',
  changeDate: 'scalar',
  window: 'scalar',
});

export const schedulesTable = defineTable<Schedule>(
  'schedules',
  {
    id: 'scalar',
    clientId: 'scalar',
    baseDate: 'scalar',
    authority: 'scalar',
    processingDays: 'scalar',
    steps: 'json',
  },
  'id',
);

export const selfCheckResultsTable = defineTable<SelfCheckResult>('selfCheckResults', {
  id: 'scalar',
  interviewId: 'scalar',
  clientId: 'scalar',
  area: 'scalar',
  licenseType: 'scalar',
  checkedIds: 'json',
  createdAt: 'scalar',
});

export const quotesTable = defineTable<Quote>('quotes', {
  id: 'scalar',
  clientId: 'scalar',
  authority: 'scalar',
  procedure: 'scalar',
  lines: 'json',
  taxRatePct: 'scalar',
  totalYen: 'scalar',
  createdAt: 'scalar',
});

export const feeDefaultsTable = defineTable<FeeDefault>(
  'feeDefaults',
  { id: 'scalar', amountYen: 'scalar' },
  'id',
);
