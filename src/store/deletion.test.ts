import { createDemoRecords } from '../../dev/demoRecords';
import { buildCase, buildQuote, buildSelfCheckResults } from '../../test/support/builders';
import { createTestStore, loadStoredRecords } from '../../test/support/testStore';
import { subtractItems } from '../database/table';
import { listIntegers } from '../domain/collections';

const records = createDemoRecords({ clientCount: 140, today: '2026-08-03', language: 'en' });
const clients = records.clientCases.map(({ client }) => client);

async function listNamesInFile(database) {
  // The file is compacted after the action resolves.
  await new Promise(setImmediate);
  const fileBytes = database.exportFile();
  return clients.map(({ tradeName }) => tradeName).filter((tradeName) => fileBytes.includes(tradeName));
}

/** Edits of varying length make SQLite move rows between pages, which is what leaves copies behind. */
async function createEditedStore() {
  const testStore = await createTestStore(records);
  for (const editIndex of listIntegers(1, 700)) {
    const client = clients[(editIndex * 37) % clients.length];
    await testStore.actions.saveClient(client.id, {
      ...client,
      notes: 'x'.repeat((editIndex * editIndex) % 431),
    });
  }
  return testStore;
}

describe('the database file', () => {
  it('holds no client name after deleteAllData', async () => {
    const { actions, database } = await createEditedStore();

    await actions.deleteAllData({ resetsFeeDefaults: false });

    expect(await listNamesInFile(database)).toEqual([]);
  });

  it.each([2, 3, 5])(
    'holds only the remaining names after deleting all but one client in %i',
    async (interval) => {
      const { actions, database } = await createEditedStore();
      const remainingClients = clients.filter((_, index) => index % interval === 0);

      for (const client of subtractItems(clients, remainingClients)) await actions.deleteClient(client.id);

      expect(await listNamesInFile(database)).toEqual(remainingClients.map(({ tradeName }) => tradeName));
    },
  );
});

describe('deleteClient', () => {
  it('keeps its quotes and self-checks without a client', async () => {
    const { actions, database } = await createTestStore({
      clientCases: [buildCase({ id: 'a' })],
      quotes: [buildQuote({ clientId: 'a' })],
      selfCheckResults: buildSelfCheckResults({ clientId: 'a' }),
    });

    await actions.deleteClient('a');

    expect(await loadStoredRecords(database)).toMatchObject({
      quotes: [{ clientId: null }],
      selfCheckResults: Array(4).fill({ clientId: null }),
    });
  });
});
