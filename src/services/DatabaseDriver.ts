// The part of SQLite that the storage layer uses.
export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  openFile(): Promise<SqlConnection>;
  openInMemory(): Promise<SqlConnection>;
  /** The file must be closed. */
  deleteFile(): Promise<void>;
}
