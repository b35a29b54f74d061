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
  /**
   * Rebuilds the file. `secure_delete` zeroes a deleted row, but not the copies that SQLite left behind when
   * it moved the row between pages. Must not overlap `saveRecords`.
   */
  compactFile(): Promise<void>;
}

/** Configures the connection and migrates the schema. A corrupt or newer database rejects unmodified. */
export async function openRepository(database: SqlDatabase): Promise<Repository> {
  // These settings belong to the connection. Android gives SQLite no directory for temporary files.
  await database.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;',
  );
  await migrateDatabase(database);

  return {
    loadRecords: async () => ({
      clientCases: await selectClientCases(database),
      quotes: await quotesTable.selectRows(database),
      selfCheckResults: await selfCheckResultsTable.selectRows(database),
      feeDefaults: await feeDefaultsTable.selectRows(database),
      appMeta: await selectAppMeta(database),
    }),

    compactFile: () => database.execAsync('VACUUM'),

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
