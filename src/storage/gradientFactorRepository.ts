// SQL for the gradient factors that the phone owner usually dives with.
import {
  DEFAULT_GRADIENT_FACTORS,
  type GradientFactors,
} from '@/src/decompression/gradientFactors';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

// Not a `useSetting` value, because it changes in the same transaction as the days that use it.
const SETTING_KEY = 'usualGradientFactors';

export async function selectUsualGradientFactors(
  connection: SqlConnection,
): Promise<GradientFactors> {
  const [row] = await connection.execute<{ value_json: string }>(
    'SELECT value_json FROM settings WHERE key = ?',
    [SETTING_KEY],
  );
  return row ? JSON.parse(row.value_json) : DEFAULT_GRADIENT_FACTORS;
}

/** Also updates each day of the log that has the previous usual factors. */
export async function saveUsualGradientFactors(
  connection: SqlConnection,
  { gfLow, gfHigh }: GradientFactors,
): Promise<void> {
  const previous = await selectUsualGradientFactors(connection);
  await connection.execute(
    `UPDATE dive_days SET gf_low = ?, gf_high = ?
     WHERE incident_id IS NULL AND gf_low = ? AND gf_high = ?`,
    [gfLow, gfHigh, previous.gfLow, previous.gfHigh],
  );
  await connection.execute('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    SETTING_KEY,
    JSON.stringify({ gfLow, gfHigh }),
  ]);
}
