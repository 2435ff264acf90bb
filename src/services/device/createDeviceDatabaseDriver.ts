// DatabaseDriver on expo-sqlite.
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection, SqlValue } from '@/src/services/DatabaseDriver';

const FILE_NAME = 'topside.db';

// On iOS a missing file and a failed deletion have the same error code.
const FILE_NOT_FOUND_PATTERN = /Database .* not found/;

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats a statement's failure with a generic message that hides SQLITE_FULL.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

/** Without `getDirectory`, the file is in expo-sqlite's default directory. */
export function createDeviceDatabaseDriver(getDirectory?: () => string): DatabaseDriver {
  return {
    openFile: async () =>
      createConnection(await openDatabaseAsync(FILE_NAME, {}, getDirectory?.())),
    openInMemory: async () => createConnection(await openDatabaseAsync(':memory:')),
    async deleteFile() {
      try {
        await deleteDatabaseAsync(FILE_NAME, getDirectory?.());
      } catch (error) {
        if (!FILE_NOT_FOUND_PATTERN.test(String(error))) throw error;
      }
    },
  };
}
