// SQL for cached dive results. A result is valid only for the `inputKey` that it was saved with.
import type { DiveResult } from '@/src/decompression/analyzeDiveSequence';
import type { AnalyzedDive } from '@/src/dives/diveLog';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

export async function selectCachedResult(
  connection: SqlConnection,
  diveId: string,
  inputKey: string,
): Promise<DiveResult | null> {
  const [row] = await connection.execute<{ result_json: string }>(
    'SELECT result_json FROM dive_results WHERE dive_id = ? AND input_key = ?',
    [diveId, inputKey],
  );
  return row ? JSON.parse(row.result_json) : null;
}

export async function saveCachedResult(
  connection: SqlConnection,
  { dive, result }: AnalyzedDive,
  inputKey: string,
): Promise<void> {
  await connection.execute(
    'INSERT OR REPLACE INTO dive_results (dive_id, input_key, result_json) VALUES (?, ?, ?)',
    [dive.id, inputKey, JSON.stringify(result)],
  );
}
