import { openDatabaseAsync } from 'expo-sqlite';

import { openRepository } from '../src/database/repository';
import type { SqlDatabase } from '../src/database/sqlDatabase';
import { findClientCase } from '../src/domain/records';
import type { Records } from '../src/domain/types';
import { deviceServices } from '../src/services/deviceServices';
import { createDemoRecords, type DemoOptions } from './demoRecords';
import type { DevOptions } from './options';

/** Keeps edited demo data across reloads, and replaces it when the options change. */
function applyDemoRecords(stored: Records, demoOptions: DemoOptions): Records {
  const demo = createDemoRecords(demoOptions);
  const isCurrent = stored.clientCases.some(({ client }) => findClientCase(demo, client.id));
  return isCurrent ? stored : demo;
}

export async function openDevDatabase(
  options: DevOptions,
  device: Pick<DemoOptions, 'today' | 'language'>,
): Promise<SqlDatabase> {
  if (options.failOpen) throw new Error('The failOpen option is set');
  const database = options.demo ? await openDatabaseAsync('demo.db') : await deviceServices.openDatabase();
  if (!options.demo && !options.failWrites) return database;

  const repository = await openRepository(database);
  const stored = await repository.loadRecords();
  const records = options.demo ? applyDemoRecords(stored, { ...device, clientCount: options.demo }) : stored;
  await repository.saveRecords(stored, {
    ...records,
    appMeta: { ...records.appMeta, disclaimerAccepted: true },
  });
  if (options.failWrites) await database.execAsync('PRAGMA query_only = ON');
  return database;
}
