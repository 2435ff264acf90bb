// Reads and writes action plans.
import type { ActionPlan } from '@/src/plans/actionPlan';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

const COLUMNS_BY_KEY: Record<keyof ActionPlan, string> = {
  id: 'id',
  name: 'name',
  siteOrVessel: 'site_or_vessel',
  regionCode: 'region_code',
  localNumber: 'local_number',
  hotlineNumber: 'hotline_number',
  nearestChamber: 'nearest_chamber',
  oxygenLocation: 'oxygen_location',
  kitLocation: 'kit_location',
  evacRoute: 'evac_route',
  radioChannel: 'radio_channel',
  callSign: 'call_sign',
  mmsi: 'mmsi',
  aedLocation: 'aed_location',
  updatedAt: 'updated_at',
};
const PLAN_KEYS = Object.keys(COLUMNS_BY_KEY) as (keyof ActionPlan)[];

function omitNullValues(row: ActionPlan): ActionPlan {
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== null),
  ) as ActionPlan;
}

/** Ordered by name. */
export async function selectPlans(connection: SqlConnection): Promise<ActionPlan[]> {
  const aliasedColumns = PLAN_KEYS.map((key) => `${COLUMNS_BY_KEY[key]} AS ${key}`).join(', ');
  const rows = await connection.execute<ActionPlan>(
    `SELECT ${aliasedColumns} FROM action_plans ORDER BY name COLLATE NOCASE, id`,
  );
  return rows.map(omitNullValues);
}

export async function upsertPlan(connection: SqlConnection, plan: ActionPlan): Promise<void> {
  const columns = Object.values(COLUMNS_BY_KEY).join(', ');
  const placeholders = PLAN_KEYS.map(() => '?').join(', ');
  await connection.execute(
    `INSERT OR REPLACE INTO action_plans (${columns}) VALUES (${placeholders})`,
    PLAN_KEYS.map((key) => plan[key] ?? null),
  );
}

export async function deletePlanRow(connection: SqlConnection, planId: string): Promise<void> {
  await connection.execute('DELETE FROM action_plans WHERE id = ?', [planId]);
}
