import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDeviceDatabaseDriver } from '@/src/services/device/createDeviceDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const driver = createDeviceDatabaseDriver(() => '/no_backup');
const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  statement.executeAsync.mockImplementation(async ([id]) => ({
    getAllAsync: async () => [{ id }],
  }));
  statement.finalizeAsync.mockResolvedValue(undefined);
});

it('opens the file in the given directory', async () => {
  await driver.openFile();
  expect(openDatabaseAsync).toHaveBeenCalledWith('topside.db', {}, '/no_backup');
});

it('deletes the file from the given directory', async () => {
  await driver.deleteFile();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('topside.db', '/no_backup');
});

it('counts a missing file as deleted', async () => {
  deleteDatabaseAsync.mockRejectedValue(new Error("Database '/no_backup/topside.db' not found"));
  await expect(driver.deleteFile()).resolves.toBeUndefined();
});

it('rejects when the file cannot be deleted', async () => {
  deleteDatabaseAsync.mockRejectedValue(new Error('Unable to delete the database file'));
  await expect(driver.deleteFile()).rejects.toThrow('Unable to delete');
});

it('returns the rows for the bound parameters', async () => {
  const connection = await driver.openFile();
  expect(await connection.execute('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
});

it('finalizes the statement', async () => {
  await (await driver.openFile()).execute('SELECT 1');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("rejects with the statement's error when finalizing also fails", async () => {
  statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  await expect((await driver.openFile()).execute('INSERT')).rejects.toThrow('disk is full');
});
