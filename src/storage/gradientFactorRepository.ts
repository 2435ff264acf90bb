// SQL for the gradient factors that the phone owner usually dives with.
import {
  DEFAULT_GRADIENT_FACTORS,
  type GradientFactors,
} from '@/src/decompression/gradientFactors';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

import { selectSetting, upsertSetting } from './settingsRepository';

// Not a `useSetting` value, because it changes in the same transaction as the days that use it.
const SETTING_KEY = 'usualGradientFactors';

export async function selectUsualGradientFactors(
  connection: SqlConnection,
): Promise<GradientFactors> {
  const storedFactors = await selectSetting<GradientFactors>(connection, SETTING_KEY);
  return storedFactors ?? DEFAULT_GRADIENT_FACTORS;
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
  await upsertSetting(connection, SETTING_KEY, { gfLow, gfHigh });
}
