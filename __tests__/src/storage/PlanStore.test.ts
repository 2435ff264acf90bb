import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { createPlanAtLimits } from '@/__tests__/support/planFixtures';
import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { PlanStore } from '@/src/storage/PlanStore';

const PLAN = { ...SAMPLE_PLAN, id: 'plan-1', updatedAt: '2027-01-09T12:00:00.000Z' };

let driver;
let store;

beforeEach(() => {
  driver = createTestDatabaseDriver();
  store = new PlanStore(new AppDatabase(driver));
});

async function loadPlansAfterRestart() {
  const restartedStore = new PlanStore(new AppDatabase(driver));
  await restartedStore.loadPlans();
  return restartedStore.state.getState().plans;
}

it('keeps every field across a restart', async () => {
  await store.savePlan(PLAN);

  expect(await loadPlansAfterRestart()).toEqual([PLAN]);
});

it('keeps the leading zeros of a number', async () => {
  await store.savePlan({ ...PLAN, localNumber: '000' });

  expect(await loadPlansAfterRestart()).toMatchObject([{ localNumber: '000' }]);
});

it('removes an optional field that an edit cleared', async () => {
  await store.savePlan(PLAN);
  await store.savePlan({ ...PLAN, mmsi: undefined });

  expect(await loadPlansAfterRestart()).toEqual([{ ...PLAN, mmsi: undefined }]);
});

it('orders plans by name, ignoring letter case', async () => {
  await store.savePlan({ ...PLAN, id: '1', name: 'Wreck' });
  await store.savePlan({ ...PLAN, id: '2', name: 'house reef' });

  expect(store.state.getState().plans.map(({ name }) => name)).toEqual(['house reef', 'Wreck']);
});

it('changes nothing when SQLite reports a full database', async () => {
  // Two rows of this size fill the table's first page, so a third needs a new one.
  const largePlan = { ...PLAN, ...createPlanAtLimits(['潜']) };
  await store.savePlan({ ...largePlan, id: '1' });
  await store.savePlan({ ...largePlan, id: '2' });
  await (await driver.openFile()).executeScript('PRAGMA max_page_count = 1');

  await expect(store.savePlan({ ...largePlan, id: '3' })).rejects.toThrow('disk is full');

  expect(store.state.getState().plans).toHaveLength(2);
  expect(await loadPlansAfterRestart()).toHaveLength(2);
});
