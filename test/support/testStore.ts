import { randomUUID } from 'node:crypto';

import { openRepository } from '../../src/database/repository';
import { convertToLocalNoon } from '../../src/domain/calendarDate';
import { EMPTY_RECORDS } from '../../src/domain/records';
import type { Records } from '../../src/domain/types';
import { createAppStore } from '../../src/store/createAppStore';
import { TestDatabase } from './TestDatabase';

/** Creates a migrated database that holds `records`, with the disclaimer accepted. */
export async function createSeededDatabase(records: Partial<Records> = {}) {
  const database = await TestDatabase.open();
  const repository = await openRepository(database);
  await repository.saveRecords(EMPTY_RECORDS, {
    ...EMPTY_RECORDS,
    appMeta: { disclaimerAccepted: true, language: 'device' },
    ...records,
  });
  return database;
}

export async function loadStoredRecords(database: TestDatabase) {
  return (await openRepository(database)).loadRecords();
}

export async function openTestStore(database: TestDatabase, today = '2026-08-03') {
  return createAppStore(await openRepository(database), {
    getCurrentTime: () => convertToLocalNoon(today),
    getDeviceLanguage: () => 'en',
    createId: randomUUID,
  });
}

export async function createTestStore(records: Partial<Records> = {}) {
  const database = await createSeededDatabase(records);
  const store = await openTestStore(database);
  return { database, actions: store.actions, getRecords: () => store.getState().records };
}
