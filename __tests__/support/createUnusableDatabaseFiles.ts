// Database files that the app must not use or change.
import { MIGRATIONS } from '@/src/storage/migrations';

import { createTestDatabaseDriver } from './createTestDatabaseDriver';

const PAGE_SIZE_BYTES = 4096;

async function createDatabaseFile(sql) {
  const driver = createTestDatabaseDriver();
  await (await driver.openFile()).executeScript(sql);
  return driver.exportFileBytes();
}

export async function createUnusableDatabaseFiles() {
  const validFile = await createDatabaseFile(
    `${MIGRATIONS.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
  );
  return {
    notADatabase: new Uint8Array(PAGE_SIZE_BYTES).fill(0x41),
    damagedPages: validFile.fill(0xff, PAGE_SIZE_BYTES, 4 * PAGE_SIZE_BYTES),
    // The migration stops at this table, after it has created others.
    failingMigration: await createDatabaseFile('CREATE TABLE events (id)'),
    newerVersion: await createDatabaseFile(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  };
}
