// Renders the app on the committed version 1 database.
import { readFileSync } from 'node:fs';

import { createTestDatabaseDriver } from './createTestDatabaseDriver';
import { renderApp } from './renderApp';

export const VERSION_1_SQL = readFileSync('__tests__/fixtures/database-v1.sql', 'utf8');

export async function renderPopulatedApp(scenarios = {}) {
  const databaseDriver = createTestDatabaseDriver();
  await (await databaseDriver.openFile()).executeScript(VERSION_1_SQL);
  return renderApp({ databaseDriver, scenarios });
}
