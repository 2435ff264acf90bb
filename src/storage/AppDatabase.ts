// The app's one database connection. It opens on first use and runs one operation at a time.
import { Mutex } from 'async-mutex';

import type { DatabaseDriver, SqlConnection } from '@/src/services/DatabaseDriver';
import { createStore } from '@/src/state/createStore';

import { openConnection, type OpenFailure, openMemoryConnection } from './openConnection';
import { runTransaction, type SqlOperation } from './runTransaction';

export class AppDatabase {
  /** Not null while the app runs on an in-memory database. */
  readonly openFailure = createStore<OpenFailure | null>(null);

  private readonly mutex = new Mutex();
  private connection: Promise<SqlConnection> | null = null;
  private isDeleted = false;

  constructor(private readonly driver: DatabaseDriver) {}

  read<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive(operation);
  }

  /** Resolves once the transaction is committed. Keep it short: incident events wait behind it. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result> {
    return this.runExclusive((connection) => runTransaction(connection, operation));
  }

  /** Leaves the file untouched from now on, for a caller that cannot read its rows. */
  fallBackToMemory(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.openFailure.setState(this.openFailure.getState() ?? 'unreadable');
      await this.closeConnection().catch(() => undefined);
    });
  }

  /**
   * Deletes the file rather than its rows, which also works on a full disk or a corrupt file.
   * Closing removes the write-ahead log. Every later operation on this instance rejects, so a
   * queued write or a running import cannot store deleted data again.
   */
  deleteFile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeConnection();
      await this.driver.deleteFile();
      this.isDeleted = true;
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
      if (this.isDeleted) throw new Error('AppDatabase is used after deleteFile()');
      this.connection ??= this.openFailure.getState()
        ? openMemoryConnection(this.driver)
        : openConnection(this.driver, this.openFailure.setState);
      return operation(await this.connection);
    });
  }
}
