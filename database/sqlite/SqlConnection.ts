export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its result rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
