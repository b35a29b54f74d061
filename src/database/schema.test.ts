import { buildCase } from '../../test/support/builders';
import { createSeededDatabase } from '../../test/support/testStore';

const clientCase = buildCase({
  filedMarks: [{ periodKey: '2026-03-31' }],
  changes: [{}],
  checklists: [{}],
  schedules: [{}],
});

describe('schema', () => {
  it.each(['filedMarks', 'changes', 'checklists', 'schedules'])(
    'cascades the deletion of a client to %s',
    async (tableName) => {
      const database = await createSeededDatabase({ clientCases: [clientCase] });

      await database.execAsync('DELETE FROM clients');

      expect(await database.getAllAsync(`SELECT id FROM ${tableName}`)).toEqual([]);
    },
  );

  it.each([
    ['an empty name', `UPDATE clients SET tradeName = ''`],
    ['Feb 30', 'UPDATE clients SET fiscalEndMonth = 2, fiscalEndDay = 30'],
    ['a date in another format', `UPDATE clients SET licenseDate = '2021/6/10'`],
    ['a license date with no tracked period', 'UPDATE clients SET firstTrackedPeriodEnd = NULL'],
    ['a change of an unknown client', `UPDATE changes SET clientId = 'unknown'`],
    [
      'a second mark for one period',
      `INSERT INTO filedMarks SELECT 'copy', clientId, kind, periodKey, filedOn FROM filedMarks`,
    ],
    ['a nine-digit fee', `INSERT INTO feeDefaults VALUES ('governor:new', 100000000)`],
  ])('rejects %s', async (_description, sql) => {
    const database = await createSeededDatabase({ clientCases: [clientCase] });

    await expect(database.execAsync(sql)).rejects.toThrow('constraint failed');
  });
});
