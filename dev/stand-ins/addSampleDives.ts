// Wraps a SQLite driver so that a scenario can fill the dive log when the app launches.
import { subDays } from 'date-fns/subDays';

import { createSampleTrip } from '@/dev/samples/dives/sampleDives';
import { createScenario, listScenarios, type Scenario } from '@/dev/scenario';
import type { Dive } from '@/src/dives/dive';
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

/** The trimix dive and a gauge dive are moved earlier, so that the trip's dives get a DCS figure. */
function createSampleLog(now: Date): Dive[] {
  const hasHelium = ({ gas }: Dive): boolean => gas.some(({ he }) => he > 0);
  const [firstDive, secondDive] = createSampleTrip(subDays(now, 14));
  return [
    { ...firstDive, mode: 'gauge' },
    secondDive,
    ...createSampleTrip(subDays(now, 7)).filter(hasHelium),
    ...createSampleTrip(now).filter((dive) => !hasHelium(dive)),
  ];
}
