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

  /**
   * Deletes the file rather than its rows, which also works on a full disk or a corrupt file.
   * Closing removes the write-ahead log. The next operation creates an empty database.
   */
  deleteAllData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeConnection();
      await this.driver.deleteFile();
      this.openFailure.setState(null);
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeConnection());
  }

  private async closeConnection(): Promise<void> {
    const connection = await this.connection?.catch(() => null);
    this.connection = null;
    await connection?.close();
  }

  private runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= openConnection(this.driver, this.openFailure.setState);
      return operation(await this.connection);
    });
  }
}
