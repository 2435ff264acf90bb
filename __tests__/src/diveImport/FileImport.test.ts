import {
  createShortDives,
  createTestTarget,
  FIXTURE_DATE,
} from '@/__tests__/support/diveImport/createTestTarget';
import { createFile, SAMPLE_FILES } from '@/dev/samples/dives/sampleFiles';
import { writeUddf } from '@/dev/samples/dives/writeUddf';
import { summarizeReport } from '@/src/diveImport/describeReport';
import { FileImport } from '@/src/diveImport/FileImport';

const LOG_OF_60_DIVES = createFile('log.uddf', writeUddf(createShortDives(60)));

function createImport(files, getMonotonicMs = () => performance.now()) {
  const storage = createTestTarget();
  const fileImport = new FileImport(
    { pickFiles: async () => files },
    storage.target,
    getMonotonicMs,
  );
  return { ...storage, fileImport, getState: fileImport.state.getState };
}

async function runImport(files) {
  const context = createImport(files);
  await context.fileImport.importFiles();
  return context;
}

it('reports each kind of skipped dive', async () => {
  const { getState } = await runImport(SAMPLE_FILES['with-skipped-dives'](FIXTURE_DATE));
  expect(summarizeReport(getState().report)).toBe(
    '8 imported, 1 duplicate, 1 probable duplicate, 1 without a profile',
  );
});

it('imports the readable files beside a rejected one', async () => {
  const { getState } = await runImport(SAMPLE_FILES['several-files'](FIXTURE_DATE));
  expect(summarizeReport(getState().report)).toBe('2 imported, 1 unreadable file');
});

it('stores nothing from a file whose last dive is too deep', async () => {
  const { listStoredStarts } = await runImport(SAMPLE_FILES['too-deep'](FIXTURE_DATE));
  expect(await listStoredStarts()).toEqual([]);
});

it('does not read a file over 100 MB', async () => {
  const readBytes = jest.fn();
  await runImport([{ ...LOG_OF_60_DIVES, sizeBytes: 100_000_001, readBytes }]);
  expect(readBytes).not.toHaveBeenCalled();
});

it('rejects a file that the phone cannot open', async () => {
  const { getState } = await runImport([
    { ...LOG_OF_60_DIVES, readBytes: () => Promise.reject(new Error('EIO')) },
  ]);
  expect(getState()).toEqual({
    step: 'rejected',
    files: [{ name: 'log.uddf', reason: 'inaccessible' }],
  });
});

it('releases the temporary copy of a file', async () => {
  const release = jest.fn();
  await runImport([{ ...LOG_OF_60_DIVES, release }]);
  expect(release).toHaveBeenCalledTimes(1);
});

it.each([
  ['reading', (state) => state.diveCount > 10],
  ['saving', (state) => state.savedCount > 0],
])('stores nothing when cancelled while %s', async (_step, shouldCancel) => {
  let clockMs = 0;
  const { fileImport, getState, listStoredStarts } = createImport(
    [LOG_OF_60_DIVES],
    () => (clockMs += 10),
  );
  fileImport.state.subscribe(() => shouldCancel(getState()) && fileImport.cancel());
  await fileImport.importFiles();
  expect(getState()).toEqual({ step: 'start', lastAttempt: 'cancelled' });
  expect(await listStoredStarts()).toEqual([]);
});

it('asks for no date after it is cancelled', async () => {
  const { fileImport, getState } = createImport([
    ...SAMPLE_FILES['ambiguous-date'](FIXTURE_DATE),
    LOG_OF_60_DIVES,
  ]);
  fileImport.state.subscribe(() => getState().fileName === 'log.uddf' && fileImport.cancel());
  await fileImport.importFiles();
  expect(getState()).toEqual({ step: 'start', lastAttempt: 'cancelled' });
});

describe('when SQLite runs out of pages partway', () => {
  async function importUntilFull() {
    const context = createImport([LOG_OF_60_DIVES]);
    const executeSql = (sql) => context.database.read((connection) => connection.execute(sql));
    const unsubscribe = context.fileImport.state.subscribe(() => {
      if (context.getState().savedCount === 20) void executeSql('PRAGMA max_page_count = 1');
    });
    await context.fileImport.importFiles();
    unsubscribe();
    return { ...context, executeSql };
  }

  it('reports full storage with the dives left over', async () => {
    const { getState } = await importUntilFull();
    expect(getState()).toMatchObject({ failure: 'storage_full', unsavedDives: { length: 40 } });
  });

  it('keeps the batches that were committed', async () => {
    const { listStoredStarts } = await importUntilFull();
    expect(await listStoredStarts()).toHaveLength(20);
  });

  it('saves the rest on retry', async () => {
    const { fileImport, executeSql, getState } = await importUntilFull();
    await executeSql('PRAGMA max_page_count = 100000');
    await fileImport.retrySave();
    expect(summarizeReport(getState().report)).toBe('60 imported');
  });
});
