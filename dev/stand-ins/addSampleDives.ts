// Wraps a SQLite driver so that a scenario can fill the dive log when the app launches.
import { createSampleLog } from '@/dev/samples/sampleLog';
import { createScenario, listScenarios, type Scenario } from '@/dev/scenario';
import type { DatabaseDriver } from '@/src/services/DatabaseDriver';
import { insertDives } from '@/src/storage/diveRepository';
import { openConnection } from '@/src/storage/openConnection';
import { runTransaction } from '@/src/storage/runTransaction';

export function addSampleDives(
  driver: DatabaseDriver,
  createUuid: () => string,
): DatabaseDriver & { scenarios: Scenario[] } {
  const sampleDives = createScenario<string>('sample-dives', ['none', 'added-at-launch']);
  return {
    ...driver,
    scenarios: [...listScenarios({ driver }), sampleDives],
    async openFile() {
      if (sampleDives.getState() === 'none') return driver.openFile();
      const connection = await openConnection(driver, (failure) => {
        throw new Error(`Cannot add sample dives: openFailure=${failure}`);
      });
      const dives = createSampleLog(new Date());
      await runTransaction(connection, () =>
        insertDives(connection, dives, { incidentId: null, createUuid }),
      );
      return connection;
    },
  };
}
