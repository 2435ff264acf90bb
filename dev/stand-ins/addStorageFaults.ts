// Wraps a real SQLite driver so that a scenario can make it fail.
import { createScenario, type Scenario } from '@/dev/scenario';
import type { DatabaseDriver, SqlConnection } from '@/src/services/DatabaseDriver';

const CONDITIONS = [
  'works',
  'full',
  'reads-fail',
  'plans-unreadable',
  'corrupt',
  'never-opens',
] as const;

interface FaultyDatabaseDriver extends DatabaseDriver {
  scenarios: [Scenario<(typeof CONDITIONS)[number]>];
}

export function addStorageFaults(driver: DatabaseDriver): FaultyDatabaseDriver {
  const condition = createScenario('storage', CONDITIONS);

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      ...connection,
      // In WAL mode a full disk first shows when COMMIT appends to the log, even for a small row.
      async executeScript(sql) {
        if (condition.getState() === 'full' && sql === 'COMMIT')
          throw new Error('database or disk is full');
        return connection.executeScript(sql);
      },
      async execute(sql, parameters) {
        if (condition.getState() === 'reads-fail') throw new Error('disk I/O error');
        if (condition.getState() === 'plans-unreadable' && sql.includes('action_plans')) {
          throw new Error('database disk image is malformed');
        }
        return connection.execute(sql, parameters);
      },
    };
  }

  return {
    ...driver,
    scenarios: [condition],
    async openFile() {
      if (condition.getState() === 'corrupt') throw new Error('file is not a database');
      if (condition.getState() === 'never-opens') return new Promise(() => undefined);
      return wrapConnection(await driver.openFile());
    },
  };
}
