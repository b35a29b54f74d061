import { readFileSync } from 'node:fs';

import { buildCase } from '../../test/support/builders';
import { TestDatabase } from '../../test/support/TestDatabase';
import { createSeededDatabase, loadStoredRecords } from '../../test/support/testStore';
import { migrateDatabase, NewerSchemaError } from './migrate';
import { openRepository } from './repository';

describe('migrateDatabase', () => {
  it('runs only the migrations after the stored version', async () => {
    const database = await TestDatabase.open();
    await migrateDatabase(database, ['CREATE TABLE first (id)']);

    await migrateDatabase(database, ['CREATE TABLE first (id)', 'CREATE TABLE second (id)']);

    expect(await database.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });

  it('rolls a failed migration back together with its version', async () => {
    const database = await TestDatabase.open();

    await expect(
      migrateDatabase(database, ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INVALID']),
    ).rejects.toThrow('syntax error');

    expect(
      await database.getAllAsync('SELECT name, user_version FROM sqlite_schema, pragma_user_version'),
    ).toEqual([{ name: 'first', user_version: 1 }]);
  });
});

describe('openRepository', () => {
  it('loads every row of a database written with schema version 1', async () => {
    const database = await TestDatabase.open();
    await database.execAsync(readFileSync('test/fixtures/schema-1.sql', 'utf8'));

    expect(await loadStoredRecords(database)).toMatchObject(
      JSON.parse(readFileSync('test/fixtures/schema-1.expected.json', 'utf8')),
    );
  });

  it('refuses a newer database and leaves its bytes unchanged', async () => {
    const database = await createSeededDatabase({ clientCases: [buildCase()] });
    await database.execAsync('PRAGMA user_version = 999');
    const originalBytes = database.exportFile();

    await expect(openRepository(database)).rejects.toThrow(NewerSchemaError);

    expect(database.exportFile().equals(originalBytes)).toBe(true);
  });

  it('refuses a corrupt database and leaves its bytes unchanged', async () => {
    const corruptBytes = (await createSeededDatabase()).exportFile().fill(0x55, 4096, 8192);
    const database = await TestDatabase.open(corruptBytes);

    await expect(loadStoredRecords(database)).rejects.toThrow('malformed');

    expect(database.exportFile().equals(corruptBytes)).toBe(true);
  });
});
