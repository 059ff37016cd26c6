export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One open SQLite database. Callers await each statement before sending the next. */
export interface SqlConnection {
  /** Runs exactly one statement. Row keys are in no particular order. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
