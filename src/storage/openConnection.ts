// Opens and migrates the database file. A file that cannot be used is left untouched, and an
// in-memory database takes its place.
import { rejectAfterTimeout } from '@/src/async/rejectAfterTimeout';
import type { DatabaseDriver, SqlConnection } from '@/src/services/DatabaseDriver';

import { isStorageFullError } from './isStorageFullError';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export type OpenFailure = 'newerVersion' | 'storageFull' | 'unreadable';

export const OPEN_TIMEOUT_MS = 10_000;

// Checking only the tables read at launch keeps the check fast beside a large dive log.
const LAUNCH_TABLES = ['settings', 'incidents', 'events', 'neuro_results'];

class NewerSchemaError extends Error {}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{ user_version: schemaVersion }] = await connection.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(`user_version=${schemaVersion} is above ${MIGRATIONS.length}`);
  }
  if (schemaVersion === MIGRATIONS.length) return;
  const scripts = [
    ...MIGRATIONS.slice(schemaVersion),
    `PRAGMA user_version = ${MIGRATIONS.length};`,
  ];
  await runTransaction(connection, () => connection.executeScript(scripts.join('\n')));
}

async function checkIntegrity(connection: SqlConnection): Promise<void> {
  for (const tableName of LAUNCH_TABLES) {
    const [row] = await connection.execute<{ quick_check: string }>(
      `PRAGMA quick_check(${tableName})`,
    );
    if (row.quick_check !== 'ok')
      throw new Error(`Table ${tableName} is corrupt: ${row.quick_check}`);
  }
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    await migrateSchema(connection);
    await checkIntegrity(connection);
    // journal_mode rewrites the file header, so it comes after the checks.
    await connection.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function openFileWithTimeout(driver: DatabaseDriver): Promise<SqlConnection> {
  const pendingConnection = driver.openFile();
  try {
    return await rejectAfterTimeout(pendingConnection, OPEN_TIMEOUT_MS);
  } catch (error) {
    // A connection that opens after the timeout would keep the file from being deleted.
    pendingConnection.then((connection) => connection.close()).catch(() => undefined);
    throw error;
  }
}

function classifyOpenError(error: unknown): OpenFailure {
  if (error instanceof NewerSchemaError) return 'newerVersion';
  return isStorageFullError(error) ? 'storageFull' : 'unreadable';
}

export async function openMemoryConnection(driver: DatabaseDriver): Promise<SqlConnection> {
  return prepareConnection(await driver.openInMemory());
}

export async function openConnection(
  driver: DatabaseDriver,
  onFailure: (failure: OpenFailure) => void,
): Promise<SqlConnection> {
  try {
    return await prepareConnection(await openFileWithTimeout(driver));
  } catch (error) {
    onFailure(classifyOpenError(error));
    return openMemoryConnection(driver);
  }
}
