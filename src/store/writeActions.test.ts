import { buildCase, buildQuote, buildSelfCheckResults } from '../../test/support/builders';
import { silenceWarnings } from '../../test/support/console';
import { createTestStore, loadStoredRecords } from '../../test/support/testStore';
import { parseClientTable } from '../domain/clientTable/parseClientTable';
import { listIntegers } from '../domain/collections';
import { STATUTORY_FEES_YEN } from '../domain/feeDefaults';

const clientCase = buildCase({
  id: 'client',
  firstTrackedPeriodEnd: '2025-03-31',
  filedMarks: [{ periodKey: '2025-03-31' }, { kind: 'change', periodKey: 'change' }],
  changes: [{ id: 'change' }],
  schedules: [{ id: 'schedule' }],
  checklists: [
    {
      procedure: 'fiscal',
      periodKey: '2025-03-31',
      items: [{ id: 'item', label: 'Seal', checked: true, custom: true }],
    },
  ],
});
const records = {
  clientCases: [clientCase],
  quotes: [buildQuote({ id: 'quote', clientId: 'client' })],
  selfCheckResults: buildSelfCheckResults({ id: 'interview', clientId: 'client' }),
  feeDefaults: [{ id: 'governor:new', amountYen: 95_000 }],
  appMeta: { disclaimerAccepted: false, language: 'device' },
};
const checklistKey = { clientId: 'client', procedure: 'fiscal' };

const ARGUMENTS_BY_ACTION = {
  acceptDisclaimer: [],
  saveClient: ['client', { ...clientCase.client, tradeName: 'Renamed' }],
  importClients: [
    [parseClientTable('商号,決算月,未提出の変更届\n北星,9,2026-04-01|役員等|30日以内').rows[0].fields],
    {},
  ],
  deleteClient: ['client'],
  markFiled: ['client', { kind: 'fiscal', periodKey: '2026-03-31' }, '2026-08-03'],
  markUnfiled: ['client', { kind: 'fiscal', periodKey: '2025-03-31' }],
  saveChange: [{ ...clientCase.changes[0], description: 'Edited' }, null],
  deleteChange: [clientCase.changes[0]],
  saveSchedule: [{ ...clientCase.schedules[0], id: 'second' }],
  deleteSchedule: ['schedule'],
  toggleChecklistItem: [checklistKey, 'balanceSheet'],
  saveCustomItem: [checklistKey, { id: 'second', label: 'Photo', checked: false }],
  deleteCustomItem: [checklistKey, 'item'],
  clearCheckedItems: [checklistKey],
  keepCheckedItems: [checklistKey],
  saveQuote: ['second', buildQuote()],
  deleteQuote: ['quote'],
  saveInterview: [{ id: 'second', clientId: null, licenseType: 'general', checkedIds: [] }],
  deleteInterview: ['interview'],
  saveLanguage: ['ja'],
  saveFeeDefaults: [{ ...STATUTORY_FEES_YEN, 'minister:new': 1 }],
  deleteAllData: [{ resetsFeeDefaults: true }],
};
const ACTIONS_WITHOUT_WRITES = ['setUiState', 'showSnackbar', 'dismissSnackbar', 'refreshDeviceState'];

it('covers every action of the store', async () => {
  const { actions } = await createTestStore();

  expect([...Object.keys(ARGUMENTS_BY_ACTION), ...ACTIONS_WITHOUT_WRITES].sort()).toEqual(
    Object.keys(actions).sort(),
  );
});

describe.each(Object.entries(ARGUMENTS_BY_ACTION))('%s', (actionName, parameters) => {
  async function countStatements(initialRecords) {
    const { actions, database } = await createTestStore(initialRecords);
    const initialCount = database.statementCount;
    await actions[actionName](...parameters);
    return database.statementCountAtLastCommit - initialCount;
  }

  it('rejects and changes nothing, whichever of its statements fails', async () => {
    const { actions, database, getRecords } = await createTestStore(records);

    for (const statementOffset of listIntegers(1, await countStatements(records))) {
      database.failStatement(statementOffset);
      await expect(actions[actionName](...parameters)).rejects.toThrow('Injected failure');
      expect(getRecords()).toEqual(records);
      expect(await loadStoredRecords(database)).toEqual(records);
    }
  });

  it('succeeds once storage is available again', async () => {
    const { actions, database } = await createTestStore(records);
    silenceWarnings();
    database.setReadOnly(true);
    await expect(actions[actionName](...parameters)).rejects.toThrow('readonly');
    database.setReadOnly(false);

    await actions[actionName](...parameters);

    expect(await loadStoredRecords(database)).not.toEqual(records);
  });

  it('runs as many statements with 200 clients as with one', async () => {
    const otherCases = Array.from({ length: 199 }, () => buildCase({ changes: [{}] }));

    expect(await countStatements({ ...records, clientCases: [clientCase, ...otherCases] })).toBe(
      await countStatements(records),
    );
  });
});
