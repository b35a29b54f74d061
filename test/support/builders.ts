import { randomUUID } from 'node:crypto';

import { buildQuoteFields, createQuoteDraft } from '../../src/domain/quoteDraft';
import { buildScheduleFields, createScheduleDraft } from '../../src/domain/scheduleDraft';
import { type Interview, splitInterview } from '../../src/domain/selfCheck';
import type {
  ChangeEntry,
  Checklist,
  ChecklistItem,
  Client,
  ClientCase,
  FiledMark,
  Quote,
  Schedule,
} from '../../src/domain/types';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

/** By default the renewal is due 2029-05-10 and the first fiscal report 2027-07-31. */
export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    tradeName: 'Aoba Construction',
    licenseNumber: null,
    authority: 'governor',
    licenseType: 'general',
    trades: [],
    licenseDate: '2024-06-10',
    fiscalEndMonth: 3,
    fiscalEndDay: 31,
    firstTrackedPeriodEnd: overrides.licenseDate === null ? null : '2027-03-31',
    priorPeriodEnds: [],
    status: 'engaged',
    notes: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

interface CaseRows {
  filedMarks: Partial<FiledMark>[];
  changes: Partial<ChangeEntry>[];
  checklists: Partial<Checklist>[];
  schedules: Partial<Schedule>[];
}

export function buildCase({
  filedMarks = [],
  changes = [],
  checklists = [],
  schedules = [],
  ...clientOverrides
}: Partial<Client & CaseRows> = {}): ClientCase {
  const client = buildClient(clientOverrides);
  const buildRow = (defaults) => (overrides) => ({
    id: randomUUID(),
    clientId: client.id,
    ...defaults,
    ...overrides,
  });
  return {
    client,
    filedMarks: filedMarks.map(buildRow({ kind: 'fiscal', filedOn: '2026-04-10' })),
    changes: changes.map(
      buildRow({ category: 'officer', description: '', changeDate: '2026-04-01', window: '30d' }),
    ),
    checklists: checklists.map(
      buildRow({ procedure: 'new', periodKey: null, items: [], updatedAt: TIMESTAMP }),
    ),
    schedules: schedules.map(buildRow(buildScheduleFields(createScheduleDraft(client), '2026-05-01'))),
  };
}

export function buildCheckedItem(id: string): ChecklistItem {
  return { id, label: '', checked: true, custom: false };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    ...buildQuoteFields(createQuoteDraft(undefined, [])),
    id: randomUUID(),
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSelfCheckResults(overrides: Partial<Interview> = {}) {
  return splitInterview({
    id: randomUUID(),
    clientId: null,
    licenseType: 'general',
    checkedIds: ['generalNetAssets'],
    createdAt: TIMESTAMP,
    ...overrides,
  });
}
