// Stores a plan in the database of a rendered app, and restarts the app on it.
import { upsertPlan } from '@/src/storage/planRepository';

import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';

export async function seedPlan(app, { isActive = false, ...overrides } = {}) {
  const plan = {
    ...SAMPLE_PLAN,
    id: 'plan-1',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides,
  };
  await upsertPlan(app.connection, plan);
  if (isActive) {
    await app.connection.execute("INSERT OR REPLACE INTO settings VALUES ('activePlanId', ?)", [
      JSON.stringify(plan.id),
    ]);
  }
  await app.restartApp();
  return plan;
}
