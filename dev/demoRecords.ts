import {
  addDays,
  addMonths,
  type CalendarDate,
  convertToLocalNoon,
  getDateParts,
  getMaxDaysInMonth,
  getYear,
} from '../src/domain/calendarDate';
import { CHANGE_CATALOG } from '../src/domain/catalog';
import { upsertChange } from '../src/domain/changes';
import { getChecklistState } from '../src/domain/checklists';
import { listIntegers } from '../src/domain/collections';
import { getFiscalReportDueDate } from '../src/domain/deadlineRules';
import { setFiledMark } from '../src/domain/filing';
import { getPeriodEnd, listUnfiledPeriodEnds } from '../src/domain/fiscalPeriods';
import { getEraYear } from '../src/domain/japaneseEra';
import { buildQuoteFields, createQuoteDraft } from '../src/domain/quoteDraft';
import { createClientCase, EMPTY_RECORDS } from '../src/domain/records';
import { buildScheduleFields, createScheduleDraft } from '../src/domain/scheduleDraft';
import { splitInterview } from '../src/domain/selfCheck';
import {
  CHANGE_CATEGORIES,
  type Client,
  type ClientCase,
  type Language,
  type Records,
  type Timestamp,
} from '../src/domain/types';
import { getCyclicItem, getDemoCompany } from './demoNames';

export interface DemoOptions {
  clientCount: number;
  today: CalendarDate;
  language: Language;
  historyYears?: number;
}

interface DemoContext extends Required<DemoOptions> {
  createId: () => string;
  createdAt: Timestamp;
}

const YEAR_END_MONTHS = [3, 9, 3, 12, 6, 3, 5, 12, 3, 8, 2, 7, 3, 10];
const NOTES = { en: 'Prefers calls in the morning.', ja: '連絡は午前中を希望。経審あり。' };
const CHANGE_DESCRIPTION = { en: 'At the head office', ja: '本店での変更' };

function createDemoClient(
  index: number,
  { today, language, historyYears, createId, createdAt }: DemoContext,
): Client {
  const isProspect = index % 9 === 3;
  const isMinister = index % 7 === 1;
  // Client 0 has a report that fell due last month, and client 1 a renewal that is due in 20 days.
  const licenseDate = addDays(addMonths(today, -60), 51 + (((index + 1729) * 347) % 1730));
  const fiscalEndMonth =
    index === 0 ? getDateParts(addMonths(today, -5)).month : getCyclicItem(YEAR_END_MONTHS, index);
  const yearEnd = { fiscalEndMonth, fiscalEndDay: getMaxDaysInMonth(fiscalEndMonth) };
  const licensePrefix = isMinister ? '国土交通大臣許可（特' : '東京都知事許可（般';
  return {
    ...getDemoCompany(index, language),
    ...yearEnd,
    id: createId(),
    licenseNumber: isProspect
      ? null
      : `${licensePrefix}-${getEraYear(licenseDate).eraYear}）第${900_000 + index * 17}号`,
    authority: isMinister ? 'minister' : 'governor',
    licenseType: isMinister ? 'special' : 'general',
    licenseDate: isProspect ? null : licenseDate,
    firstTrackedPeriodEnd: isProspect ? null : getPeriodEnd(yearEnd, getYear(today) - historyYears),
    priorPeriodEnds: [],
    status: isProspect ? 'prospect' : getCyclicItem(['retainer', 'retainer', 'engaged'] as const, index),
    notes: index % 4 === 1 ? NOTES[language] : '',
    createdAt,
    updatedAt: createdAt,
  };
}

function addFilings(
  initialCase: ClientCase,
  index: number,
  { today, language, historyYears, createId }: DemoContext,
): ClientCase {
  let clientCase = initialCase;
  const filedBefore = addDays(today, index % 20 === 0 ? -90 : 0);
  for (const periodKey of listUnfiledPeriodEnds(clientCase, today)) {
    const dueDate = getFiscalReportDueDate(periodKey);
    if (dueDate < filedBefore)
      clientCase = setFiledMark(clientCase, { kind: 'fiscal', periodKey }, addDays(dueDate, -9), createId);
  }
  const firstYearOffset = index % 22 === 4 ? 0 : 1;
  for (let yearOffset = firstYearOffset; yearOffset < historyYears; yearOffset += 2) {
    const category = getCyclicItem(CHANGE_CATEGORIES, index + yearOffset + 5);
    const changeDate = addDays(addMonths(today, -12 * yearOffset), -10);
    const change = {
      id: createId(),
      clientId: clientCase.client.id,
      category,
      description: CHANGE_DESCRIPTION[language],
      changeDate,
      window: CHANGE_CATALOG[category].defaultWindow,
    };
    clientCase = upsertChange(clientCase, change, yearOffset === 0 ? null : addDays(changeDate, 9), createId);
  }
  return clientCase;
}

function createDemoCase(index: number, context: DemoContext): ClientCase {
  const { today, createId, createdAt } = context;
  const client = createDemoClient(index, context);
  const clientId = client.id;
  if (client.licenseDate === null) {
    const schedule = { ...buildScheduleFields(createScheduleDraft(client), today), id: createId(), clientId };
    return { ...createClientCase(client), schedules: [schedule] };
  }
  const clientCase = addFilings(createClientCase(client), index, context);
  if (index % 3 === 2) return clientCase;
  const procedure = index % 3 === 0 ? 'fiscal' : 'renewal';
  const { items, periodKey } = getChecklistState(clientCase, procedure, today);
  const checkedCount = getCyclicItem([9, 3, 5, 2], index);
  const checkedItems = items.map((item, itemIndex) => ({ ...item, checked: itemIndex < checkedCount }));
  return {
    ...clientCase,
    checklists: [
      { id: createId(), clientId, procedure, periodKey, items: checkedItems, updatedAt: createdAt },
    ],
  };
}

/** Invents a register that is dated relative to `today`. Equal options give equal records and ids. */
export function createDemoRecords({ historyYears = 3, ...options }: DemoOptions): Records {
  let idCount = 0;
  const createId = (): string =>
    `demo-${options.today}-${options.language}-${options.clientCount}-${String((idCount += 1)).padStart(12, '0')}`;
  const createdAt = convertToLocalNoon(options.today).toISOString();
  const context = { ...options, historyYears, createId, createdAt };
  const clientCases = listIntegers(0, options.clientCount - 1).map((index) => createDemoCase(index, context));
  const prospects = clientCases.map(({ client }) => client).filter(({ status }) => status === 'prospect');
  const officeLines = [{ id: '0', label: '', amount: '150000' }];
  const checkedIds = [
    'managerIsOfficer',
    'managerIsFullTime',
    'managerExecutiveExperience',
    'generalNetAssets',
  ];
  return {
    ...EMPTY_RECORDS,
    clientCases,
    quotes: prospects.map((client) => ({
      ...buildQuoteFields({ ...createQuoteDraft(client, []), officeLines }),
      id: createId(),
      createdAt,
    })),
    selfCheckResults: prospects.flatMap(({ id: clientId }) =>
      splitInterview({ id: createId(), clientId, licenseType: 'general', checkedIds, createdAt }),
    ),
  };
}
