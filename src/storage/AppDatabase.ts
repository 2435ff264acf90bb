// The app's one database connection. It opens on first use and runs one operation at a time.
import { Mutex } from 'async-mutex';

import type { DatabaseDriver, SqlConnection } from '@/src/services/DatabaseDriver';
import { createStore } from '@/src/state/createStore';

import { openConnection, type OpenFailure } from './openConnection';
import { runTransaction, type SqlOperation } from './runTransaction';

export class AppDatabase {
  /** Not null while the app runs on an in-memory database. */
  readonly openFailure = createStore<OpenFailure | null>(null);

  private readonly mutex = new Mutex();
  private connection: Promise<SqlConnection> | null = null;

  constructor(private readonly driver: DatabaseDriver) {}

  read<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive(operation);
  }

  /** Resolves once the transaction is committed. Keep it short: incident events wait behind it. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive((connection) => runTransaction(connection, operation));
  }

  /** Empties every table, then drops the freed pages and the write-ahead log. */
  async deleteAllRows(): Promise<void> {
    await this.write(async (connection) => {
      const tables = await connection.execute<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      );
      const deletions = tables.map(({ name }) => `DELETE FROM "${name}";`);
      await connection.executeScript(['PRAGMA defer_foreign_keys = ON;', ...deletions].join('\n'));
    });
    await this.runExclusive((connection) =>
      connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
    );
  }

  private runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= openConnection(this.driver, this.openFailure.setState);
      return operation(await this.connection);
    });
  }
}
