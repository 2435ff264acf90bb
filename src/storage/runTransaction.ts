// Runs statements atomically and rethrows the error that stopped them.
import type { SqlConnection } from '@/src/services/DatabaseDriver';

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
