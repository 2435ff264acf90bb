import {
  createShortDives,
  createTestTarget,
} from '@/__tests__/support/diveImport/createTestTarget';
import { createSimulatedFirmware } from '@/dev/stand-ins/shearwater/createSimulatedFirmware';
import { createSimulatedTransport } from '@/dev/stand-ins/shearwater/createSimulatedTransport';
import { downloadDives } from '@/src/diveImport/downloadDives';
import { openSession } from '@/src/shearwater/session';

const DIVES = createShortDives(3);
const STARTS_NEWEST_FIRST = DIVES.map(({ startAt }) => startAt).reverse();
const CLOSE_REQUEST = 0x37;

async function downloadAll(firmware, { target = createTestTarget().target, ...linkOptions } = {}) {
  const { signal } = new AbortController();
  const session = await openSession(createSimulatedTransport(firmware, linkOptions), signal);
  return downloadDives(session, session.manifest, target, { signal, onProgress: () => {} });
}

/** The phone closes a transfer once it has all of it. The first transfer is the manifest. */
async function downloadUntilDrop(dropIndex, variant, target) {
  const firmware = jest.fn(createSimulatedFirmware(DIVES));
  const selectFault = jest.fn((packetIndex) => (packetIndex === dropIndex ? 'drop-link' : null));
  const outcome = await downloadAll(firmware, { target, variant, selectFault }).catch((error) => {
    if (error.code !== 'disconnected') throw error;
    return { report: { importedDives: [] }, missingEntries: DIVES };
  });
  const closeCount = firmware.mock.calls.filter(([request]) => request[0] === CLOSE_REQUEST).length;
  return {
    outcome,
    completedCount: Math.max(0, closeCount - 1),
    hasDropped: selectFault.mock.calls.length > dropIndex,
  };
}

it.each([1, 2])('loses no completed dive wherever a variant %i link drops', async (variant) => {
  const { target, listStoredStarts } = createTestTarget();
  for (let dropIndex = 0, hasDropped = true; hasDropped; dropIndex += 1) {
    const run = await downloadUntilDrop(dropIndex, variant, target);
    expect((await listStoredStarts()).reverse()).toEqual(
      STARTS_NEWEST_FIRST.slice(0, run.completedCount),
    );
    expect(run.outcome.missingEntries).toHaveLength(DIVES.length - run.completedCount);
    await target.removeDives(run.outcome.report.importedDives);
    hasDropped = run.hasDropped;
  }
});

it('marks the dives as coming from Bluetooth', async () => {
  const { report } = await downloadAll(createSimulatedFirmware(DIVES));
  expect(report.importedDives.map(({ source }) => source)).toEqual([
    'bluetooth',
    'bluetooth',
    'bluetooth',
  ]);
});

it('continues after the computer refuses a dive', async () => {
  const firmware = createSimulatedFirmware(DIVES);
  const refusals = [[0x7f, 0x35, 0x31]];
  const isDiveOpening = (request) => request[0] === 0x35 && request[1] === 0x10;
  const outcome = await downloadAll(
    (request) => (isDiveOpening(request) && refusals.pop()) || firmware(request),
  );
  expect(outcome).toMatchObject({
    failure: 'refused',
    missingEntries: [{ startAt: STARTS_NEWEST_FIRST[0] }],
  });
});

it('skips an unreadable log and does not count it as missing', async () => {
  const tooDeepDive = {
    ...DIVES[1],
    samples: DIVES[1].samples.map((sample) => ({ ...sample, depthM: 450 })),
  };
  const outcome = await downloadAll(createSimulatedFirmware([DIVES[0], tooDeepDive]));
  expect(outcome).toMatchObject({
    missingEntries: [],
    report: { skippedDives: [{ reason: 'unreadable_log' }] },
  });
});
