import { createTestDatabaseDriver } from '@/__tests__/support/createTestDatabaseDriver';
import { createFakePackSource } from '@/dev/stand-ins/createFakePackSource';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { ResearchStore } from '@/src/storage/ResearchStore';

const NOW_MS = 1_800_000_000_000;
const FAILURES = [
  ['offline', 'network'],
  ['stalls', 'timeout'],
  ['captive-portal', 'invalid_pack'],
  ['truncated', 'invalid_pack'],
  ['oversized', 'too_large'],
  ['storage-full', 'storage_full'],
];

let databaseDriver;
let packSource;
let store;

async function launchStore() {
  store?.close();
  const clock = { getTimestamp: () => ({ epochMs: NOW_MS }) };
  store = new ResearchStore(new AppDatabase(databaseDriver), { clock, packSource });
  await store.loadRecord();
  await store.openInstalledPack();
}

async function runDownload(behaviour, durationMs = 60_000) {
  packSource.scenarios[0].setState(behaviour);
  void store.startDownload();
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function cancelDownload() {
  store.cancelDownload();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  databaseDriver = createTestDatabaseDriver();
  await databaseDriver.openFile();
  jest.useFakeTimers();
  packSource = createFakePackSource();
  await launchStore();
});

afterEach(() => jest.useRealTimers());

it('records the version, time and size of a downloaded pack', async () => {
  await runDownload('ready');
  expect(store.record.getState()).toEqual({
    state: 'ready',
    failureReason: null,
    version: 'sample',
    downloadedAtMs: NOW_MS,
    byteCount: 4_200_000,
  });
});

it('opens the downloaded pack after a restart', async () => {
  await runDownload('ready');
  await launchStore();
  expect(store.library.getState().version).toBe('sample');
});

it.each(FAILURES)(
  'ends a download that is "%s" in failed with reason %s',
  async (behaviour, failureReason) => {
    await runDownload(behaviour);
    expect(store.record.getState()).toMatchObject({ state: 'failed', failureReason });
  },
);

it.each(FAILURES)('keeps the earlier pack when an update is "%s"', async (behaviour) => {
  await runDownload('ready');
  await runDownload(behaviour);
  await launchStore();
  expect(store.library.getState().version).toBe('sample');
});

it('deletes the temporary file of a rejected download', async () => {
  await runDownload('captive-portal');
  expect(await packSource.readTemporaryFile()).toBe('');
});

it('waits the full 30 s for progress', async () => {
  await runDownload('stalls', 29_999);
  expect(store.record.getState().state).toBe('downloading');
});

it('lets a download that makes progress take longer than 30 s', async () => {
  await runDownload('slow');
  expect(store.record.getState().state).toBe('ready');
});

it('marks a download that was running at exit as failed', async () => {
  await runDownload('slow', 5000);
  await launchStore();
  expect(store.record.getState()).toMatchObject({ state: 'failed', failureReason: 'interrupted' });
});

it('deletes the partial file of a download that was running at exit', async () => {
  jest.spyOn(packSource, 'downloadTemporaryFile').mockReturnValue(new Promise(() => {}));
  const discardSpy = jest.spyOn(packSource, 'discardTemporaryFile');
  await runDownload('slow', 5000);
  await launchStore();
  expect(discardSpy).toHaveBeenCalled();
});

it('returns to absent when the first download is cancelled', async () => {
  await runDownload('slow', 5000);
  await cancelDownload();
  expect(store.record.getState().state).toBe('absent');
});

it('returns to ready when an update is cancelled', async () => {
  await runDownload('ready');
  await runDownload('slow', 5000);
  await cancelDownload();
  expect(store.record.getState().state).toBe('ready');
});

it('downloads once when started twice', async () => {
  const downloadSpy = jest.spyOn(packSource, 'downloadTemporaryFile');
  await Promise.all([store.startDownload(), store.startDownload()]);
  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

it('deletes the file when the pack is removed', async () => {
  await runDownload('ready');
  await store.removePack();
  expect(await packSource.readPack()).toBeNull();
});

it('becomes absent when the file has disappeared', async () => {
  await runDownload('ready');
  await packSource.removePack();
  await launchStore();
  expect(store.record.getState().state).toBe('absent');
});

it('becomes ready when the file exists without its row', async () => {
  await runDownload('ready');
  databaseDriver = createTestDatabaseDriver();
  await launchStore();
  expect(store.record.getState()).toMatchObject({ state: 'ready', version: 'sample' });
});

it('fails as unreadable when the installed file is damaged', async () => {
  await runDownload('ready');
  jest.spyOn(packSource, 'readPack').mockResolvedValue('{"format":');
  await launchStore();
  expect(store.record.getState()).toMatchObject({ state: 'failed', failureReason: 'unreadable' });
});
