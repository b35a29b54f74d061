import type { Identified } from '../domain/collections';
import type { SqlDatabase } from './sqlDatabase';

/** Maps each field of a record to the encoding of the column with the same name. */
type ColumnEncodings<Row> = Record<keyof Row, 'scalar' | 'json'>;

export interface Table<Row> {
  selectRows(database: SqlDatabase): Promise<Row[]>;
  /** Writes the difference between two versions of the same rows in at most two statements. */
  syncRows(database: SqlDatabase, previousRows: readonly Row[], nextRows: readonly Row[]): Promise<void>;
}

/** Lists the elements of `items` that are not in `excludedItems`, compared by identity. */
export function subtractItems<Item>(items: readonly Item[], excludedItems: readonly Item[]): Item[] {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}

function listIds(rows: readonly Identified[]): string[] {
  return rows.map(({ id }) => id);
}

/** `sortColumn` must reproduce the order of the rows in memory; `rowid` is insertion order. */
export function defineTable<Row extends Identified>(
  tableName: string,
  encodings: ColumnEncodings<Row>,
  sortColumn: 'rowid' | 'id' = 'rowid',
): Table<Row> {
  const columns = Object.keys(encodings);
  const jsonColumns = columns.filter((column) => encodings[column as keyof Row] === 'json');
  const columnList = columns.map((column) => `"${column}"`).join(', ');

  const selectSql = `SELECT ${columnList} FROM ${tableName} ORDER BY ${sortColumn}`;
  // Both writes bind one JSON array, so the statement count does not depend on the row count.
  const deleteSql = `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`;
  // SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
  const upsertSql = `
    INSERT INTO ${tableName} (${columnList})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter((column) => column !== 'id')
      .map((column) => `"${column}" = excluded."${column}"`)
      .join(', ')}`;

  return {
    async selectRows(database) {
      const rows = await database.getAllAsync<Record<string, unknown>>(selectSql);
      for (const column of jsonColumns) {
        for (const row of rows) row[column] = JSON.parse(row[column] as string);
      }
      return rows as Row[];
    },

    async syncRows(database, previousRows, nextRows) {
      if (previousRows === nextRows) return;
      const removedIds = subtractItems(listIds(previousRows), listIds(nextRows));
      const changedRows = subtractItems(nextRows, previousRows);
      if (removedIds.length > 0) await database.runAsync(deleteSql, [JSON.stringify(removedIds)]);
      if (changedRows.length > 0) await database.runAsync(upsertSql, [JSON.stringify(changedRows)]);
    },
  };
}
