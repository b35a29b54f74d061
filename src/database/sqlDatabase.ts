/** The part of expo-sqlite's async API that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: (string | number)[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
