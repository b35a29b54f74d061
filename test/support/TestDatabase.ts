import initSqlJs, { type Database } from 'sql.js';

import type { SqlDatabase } from '../../src/database/sqlDatabase';

/** Real SQLite in memory, behind the part of expo-sqlite's API that the app uses. */
export class TestDatabase implements SqlDatabase {
  statementCount = 0;
  statementCountAtLastCommit = 0;
  private failingStatementNumber = 0;

  private constructor(private readonly connection: Database) {}

  static async open(fileBytes?: Uint8Array) {
    const sqlite = await initSqlJs();
    return new TestDatabase(new sqlite.Database(fileBytes && Uint8Array.from(fileBytes)));
  }

  async execAsync(sql: string) {
    this.countStatement();
    this.connection.exec(sql);
  }

  async runAsync(sql: string, parameters: (string | number)[]) {
    this.countStatement();
    this.connection.run(sql, parameters);
  }

  async getAllAsync<Row>(sql: string) {
    this.countStatement();
    const [{ columns, values } = { columns: [], values: [] }] = this.connection.exec(sql);
    return values.map((rowValues) => {
      const row = {};
      for (let index = 0; index < columns.length; index += 1) row[columns[index]] = rowValues[index];
      return row as Row;
    });
  }

  async withTransactionAsync(task: () => Promise<void>) {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
      this.statementCountAtLastCommit = this.statementCount;
    } catch (error) {
      this.connection.exec('ROLLBACK');
      throw error;
    }
  }

  /** Makes SQLite reject every write, as it does when storage is unavailable. */
  setReadOnly(isReadOnly: boolean) {
    this.connection.exec(`PRAGMA query_only = ${isReadOnly}`);
  }

  /** Makes one later statement throw: the next one for a `statementOffset` of 1. */
  failStatement(statementOffset: number) {
    this.failingStatementNumber = this.statementCount + statementOffset;
  }

  /** Returns the database file. sql.js reopens the connection to do so, which resets its pragmas. */
  exportFile() {
    return Buffer.from(this.connection.export());
  }

  private countStatement() {
    this.statementCount += 1;
    if (this.statementCount === this.failingStatementNumber)
      throw new Error(`Injected failure of statement ${this.statementCount}`);
  }
}
