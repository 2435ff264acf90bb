import { toHex } from '@exodus/bytes/hex.js';

import { createShortDives } from '@/__tests__/support/diveImport/createTestTarget';
import { settlePromise } from '@/__tests__/support/diveImport/settlePromise';
import { writeShearwaterLog } from '@/dev/samples/dives/writeShearwaterLog';
import { createSimulatedFirmware } from '@/dev/stand-ins/shearwater/createSimulatedFirmware';
import { createSimulatedTransport } from '@/dev/stand-ins/shearwater/createSimulatedTransport';
import { openSession } from '@/src/shearwater/session';

const OPEN_MANIFEST = '350034e0';
const OPEN_DIVE = '351034';
const SHUTDOWN = '2e902000';
const [DIVE] = createShortDives(1);

beforeEach(() => jest.useFakeTimers());

/** `alterResponse` gets each request in hex, the normal response, and the requests so far. */
async function connectToSimulator({
  dives = [DIVE],
  abortController = new AbortController(),
  alterResponse = (_request, response, _requests) => response,
  ...linkOptions
} = {}) {
  const firmware = createSimulatedFirmware(dives);
  const requests = [];
  const transport = createSimulatedTransport((request) => {
    requests.push(toHex(request));
    return alterResponse(toHex(request), firmware(request), requests);
  }, linkOptions);
  const session = await settlePromise(openSession(transport, abortController.signal));
  const downloadFirstLog = () => settlePromise(session.downloadLog(session.manifest[0]));
  return { session, requests, transport, abortController, downloadFirstLog };
}

function replaceResponse(requestPrefix, replacement) {
  return (request, response) => (request.startsWith(requestPrefix) ? replacement : response);
}

function countRequests(requests, prefix) {
  return requests.filter((request) => request.startsWith(prefix)).length;
}

describe('opening', () => {
  it('identifies the computer', async () => {
    const { session } = await connectToSimulator();
    expect(session.identity).toEqual({
      serialNumber: 'A51C07E2',
      firmware: 'V100 Classic',
      modelName: 'Perdix 2',
    });
  });

  it('continues when the model number is refused', async () => {
    const { session } = await connectToSimulator({
      alterResponse: replaceResponse('228060', [0x7f, 0x22, 0x31]),
    });
    expect(session.manifest).toHaveLength(1);
  });

  it('fails for an unknown log format', async () => {
    const alterResponse = replaceResponse('228021', [0x62, 0x80, 0x21, 0x01, 0x12, 0, 0, 0]);
    expect((await connectToSimulator({ alterResponse })).session.code).toBe('unsupported_device');
  });

  it('times out when nothing answers', async () => {
    expect((await connectToSimulator({ alterResponse: () => null })).session.code).toBe('timeout');
  });
});

describe('the manifest', () => {
  it('is read across pages, newest first', async () => {
    const dives = createShortDives(100);
    const { session } = await connectToSimulator({ dives });
    expect(session.manifest.map(({ startAt }) => startAt)).toEqual(
      dives.map(({ startAt }) => startAt).reverse(),
    );
  });

  it('continues past a deleted entry', async () => {
    const deleteFirstEntry = (request, response) =>
      request === '3601' ? [0x76, 0x01, 0x5a, 0x23, ...response.slice(4)] : response;
    const { session } = await connectToSimulator({
      dives: createShortDives(3),
      alterResponse: deleteFirstEntry,
    });
    expect(session.manifest.map(({ diveNumber }) => diveNumber)).toEqual([2, 1]);
  });

  it('ends when a later page is refused', async () => {
    const refuseSecondPage = (request, response, requests) =>
      request.startsWith(OPEN_MANIFEST) && countRequests(requests, OPEN_MANIFEST) === 2
        ? [0x7f, 0x35, 0x31]
        : response;
    const { session } = await connectToSimulator({
      dives: createShortDives(50),
      alterResponse: refuseSecondPage,
    });
    expect(session.manifest).toHaveLength(48);
  });

  it('ends when a page repeats', async () => {
    const firstResponses = {};
    const repeatFirstPage = (request, response) => (firstResponses[request] ??= response);
    const { session } = await connectToSimulator({
      dives: createShortDives(50),
      alterResponse: repeatFirstPage,
    });
    expect(session.manifest).toHaveLength(48);
  });
});

describe('a download', () => {
  it.each([1, 2])('returns the log over variant %i', async (variant) => {
    const { downloadFirstLog } = await connectToSimulator({ variant });
    expect(await downloadFirstLog()).toEqual(writeShearwaterLog(DIVE));
  });

  it('uses the legacy base address for a legacy log format', async () => {
    const useLegacyFormat = replaceResponse('228021', [0x62, 0x80, 0x21, 0x01, 0xdd, 0, 0, 0]);
    const { requests, downloadFirstLog } = await connectToSimulator({
      alterResponse: useLegacyFormat,
    });
    await downloadFirstLog();
    expect(requests).toContain(`${OPEN_DIVE}c0000000ffffff`);
  });

  it('wraps the block counter from 255 to 0', async () => {
    const samples = Array.from({ length: 17_000 }, (_, index) => ({
      tS: index * 2,
      depthM: index % 20,
      gasIdx: 0,
    }));
    const { requests, downloadFirstLog } = await connectToSimulator({
      dives: [{ ...DIVE, samples }],
    });
    await downloadFirstLog();
    expect(requests[requests.indexOf('36ff') + 1]).toBe('3600');
  });

  it.each([
    ['a timeout', 0],
    ['a short frame', 2],
  ])('starts again when a lost notification causes %s', async (_symptom, lostPacketIndex) => {
    const faults = [];
    const { downloadFirstLog } = await connectToSimulator({ selectFault: () => faults.shift() });
    faults[lostPacketIndex] = 'lose-packet';
    expect(await downloadFirstLog()).toEqual(writeShearwaterLog(DIVE));
  });

  it.each([
    ['a wrong block counter', [0x76, 0x07, 1]],
    ['an empty block', [0x76, 0x01]],
  ])('gives up after three attempts with %s', async (_symptom, badBlock) => {
    const alterResponse = (_request, response, requests) =>
      requests.at(-2)?.startsWith(OPEN_DIVE) ? badBlock : response;
    const { requests, downloadFirstLog } = await connectToSimulator({ alterResponse });
    await downloadFirstLog();
    expect(countRequests(requests, OPEN_DIVE)).toBe(3);
  });

  it('is not retried after a refusal', async () => {
    const { requests, downloadFirstLog } = await connectToSimulator({
      alterResponse: replaceResponse(OPEN_DIVE, [0x7f, 0x35, 0x31]),
    });
    await downloadFirstLog();
    expect(countRequests(requests, OPEN_DIVE)).toBe(1);
  });
});

describe('the shutdown request', () => {
  it('precedes the disconnect by 500 ms', async () => {
    const { session, transport } = await connectToSimulator();
    const startMs = Date.now();
    transport.disconnect = jest.fn(() => Date.now() - startMs);
    await settlePromise(session.close());
    expect(transport.disconnect).toHaveReturnedWith(500);
  });

  it('is sent after a failure', async () => {
    const { requests } = await connectToSimulator({
      alterResponse: replaceResponse(OPEN_MANIFEST, null),
    });
    expect(requests.at(-1)).toBe(SHUTDOWN);
  });

  it('is the only request if the cancellation precedes the session', async () => {
    const abortController = new AbortController();
    abortController.abort();
    const { requests } = await connectToSimulator({ abortController });
    expect(requests).toEqual([SHUTDOWN]);
  });

  it('is sent once after a cancellation', async () => {
    const { session, requests, abortController } = await connectToSimulator();
    abortController.abort();
    await settlePromise(session.close());
    expect(countRequests(requests, SHUTDOWN)).toBe(1);
  });
});
