// SQL for the settings table, which holds one JSON value a key.
import type { SqlConnection } from '@/src/services/DatabaseDriver';

export async function selectSettings(connection: SqlConnection): Promise<Record<string, unknown>> {
  const rows = await connection.execute<{ key: string; value_json: string }>(
    'SELECT * FROM settings',
  );
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value_json)]));
}

export async function selectSetting<Value>(
  connection: SqlConnection,
  key: string,
): Promise<Value | null> {
  const [row] = await connection.execute<{ value_json: string }>(
    'SELECT value_json FROM settings WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value_json) : null;
}

export async function upsertSetting(
  connection: SqlConnection,
  key: string,
  value: unknown,
): Promise<void> {
  await connection.execute('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value ?? null),
  ]);
}
