// SQL for cached analysis. An entry is valid only for the `inputKey` that it was saved with.
import type { DiveResult, SequenceState } from '@/src/decompression/analyzeDiveSequence';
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

export async function selectCachedStartState(
  connection: SqlConnection,
  dayId: string,
  inputKey: string,
): Promise<SequenceState | null> {
  const [row] = await connection.execute<{ state_json: string }>(
    'SELECT state_json FROM dive_day_start_states WHERE day_id = ? AND input_key = ?',
    [dayId, inputKey],
  );
  return row ? JSON.parse(row.state_json) : null;
}

export async function saveCachedStartState(
  connection: SqlConnection,
  dayId: string,
  state: SequenceState,
  inputKey: string,
): Promise<void> {
  await connection.execute(
    'INSERT OR REPLACE INTO dive_day_start_states (day_id, input_key, state_json) VALUES (?, ?, ?)',
    [dayId, inputKey, JSON.stringify(state)],
  );
}
