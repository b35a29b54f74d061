import { CREATE_TABLES } from './migrations/001-createTables';
import type { SqlDatabase } from './sqlDatabase';

/** The script at index n upgrades `user_version` n to n + 1. Append only: released scripts never change. */
const MIGRATIONS: readonly string[] = [CREATE_TABLES];

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {}

export async function migrateDatabase(database: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(script);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
