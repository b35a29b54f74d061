import type { Records } from '../domain/types';
import { selectAppMeta, updateAppMeta } from './appMeta';
import { selectClientCases, syncClientCases } from './clientCases';
import { migrateDatabase } from './migrate';
import type { SqlDatabase } from './sqlDatabase';
import { feeDefaultsTable, quotesTable, selfCheckResultsTable } from './tables';

export interface Repository {
  loadRecords(): Promise<Records>;
  /**
   * Writes the rows that differ between `previous`, which must be what is stored, and `next`, in one
   * transaction. Calls must not overlap, because they share one connection.
   */
  saveRecords(previous: Records, next: Records): Promise<void>;
}

/** Configures the connection and migrates the schema. A corrupt or newer database rejects unmodified. */
export async function openRepository(database: SqlDatabase): Promise<Repository> {
  // Both settings belong to the connection and are off by default.
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrateDatabase(database);

  return {
    loadRecords: async () => ({
      clientCases: await selectClientCases(database),
      quotes: await quotesTable.selectRows(database),
      selfCheckResults: await selfCheckResultsTable.selectRows(database),
      feeDefaults: await feeDefaultsTable.selectRows(database),
      appMeta: await selectAppMeta(database),
    }),

    saveRecords: (previous, next) =>
      database.withTransactionAsync(async () => {
        await syncClientCases(database, previous.clientCases, next.clientCases);
        await quotesTable.syncRows(database, previous.quotes, next.quotes);
        await selfCheckResultsTable.syncRows(database, previous.selfCheckResults, next.selfCheckResults);
        await feeDefaultsTable.syncRows(database, previous.feeDefaults, next.feeDefaults);
        if (previous.appMeta !== next.appMeta) await updateAppMeta(database, next.appMeta);
      }),
  };
}
