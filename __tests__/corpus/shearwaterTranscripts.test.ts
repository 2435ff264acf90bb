import { createHash } from 'node:crypto';

import { fromHex, toHex } from '@exodus/bytes/hex.js';

import {
  createExpectedSummary,
  readCorpusText,
  summarizeDive,
} from '@/__tests__/support/diveImport/expectedDives';
import { parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { readCompressedLog } from '@/src/shearwater/blockTransfer';
import { sendShutdown } from '@/src/shearwater/commands';
import { readManifest } from '@/src/shearwater/manifest';
import { RequestChannel } from '@/src/shearwater/RequestChannel';
import { openSession } from '@/src/shearwater/session';

const LEGACY_BASE_ADDRESS = 0xc0000000;
const { transcripts } = JSON.parse(readCorpusText('transcripts', 'expected.json'));
const { signal } = new AbortController();

/** Each exchange is one write and the notifications that follow it, in hex. */
function readExchanges(fileName) {
  const exchanges = [];
  for (const line of readCorpusText('transcripts', fileName).split('\n')) {
    const [direction, hex] = line.trim().split(' ');
    if (direction === 'W') exchanges.push({ write: hex, notifications: [] });
    if (direction === 'R') exchanges.at(-1).notifications.push(hex);
  }
  return exchanges;
}

function createReplayTransport(exchanges, variant) {
  const writes = [];
  let listener;
  return {
    variant,
    writes,
    setListener: (newListener) => (listener = newListener),
    disconnect: async () => {},
    async write(packet) {
      const { notifications } = exchanges[writes.length];
      writes.push(toHex(packet));
      notifications.forEach((hex) => listener.onPacket(fromHex(hex)));
    },
  };
}

function findEntry(manifest, expectedDive) {
  return manifest.find(({ startAt }) => startAt === expectedDive.start_local);
}

async function replaySession(exchanges, variant, expectedDives) {
  const transport = createReplayTransport(exchanges, variant);
  const session = await openSession(transport, signal);
  const logs = [];
  for (const dive of expectedDives) {
    logs.push(await session.downloadLog(findEntry(session.manifest, dive), signal));
  }
  await session.close();
  return { manifest: session.manifest, logs, writes: transport.writes };
}

// The Bluetooth Classic capture has no packet prefixes, identifier reads or second manifest page.
async function replayClassicCapture(exchanges, variant, expectedDives) {
  const addPrefix = (hex) => `0100${hex}`;
  const secondPageIndex = exchanges.findIndex(({ write }) => write === 'ff01020037c0') + 1;
  const prefixedExchanges = exchanges.map(({ notifications }) => ({
    notifications: notifications.map(addPrefix),
  }));
  prefixedExchanges.splice(secondPageIndex, 0, { notifications: [addPrefix('01ff04007f3531c0')] });

  const transport = createReplayTransport(prefixedExchanges, variant);
  const channel = new RequestChannel(transport);
  const manifest = await readManifest(channel, signal);
  const logs = [];
  for (const dive of expectedDives) {
    const address = LEGACY_BASE_ADDRESS + findEntry(manifest, dive).address;
    logs.push(await readCompressedLog(channel, address, signal));
  }
  await sendShutdown(channel);
  const writes = transport.writes.filter((_, index) => index !== secondPageIndex);
  return { manifest, logs, writes: writes.map((hex) => hex.slice(4)) };
}

describe.each([
  ['peregrine-ble-real.txt', 1, replaySession],
  ['manifest-paging-synthetic.txt', 1, replaySession],
  ['perdix3-synthetic.txt', 2, replaySession],
  ['petrel1-classic-real.txt', 1, replayClassicCapture],
])('%s', (fileName, variant, replayExchanges) => {
  const expected = transcripts.find(({ file }) => file === fileName);
  const exchanges = readExchanges(fileName);
  let replay;

  beforeAll(async () => {
    replay = await replayExchanges(exchanges, variant, expected.dives);
  });

  it('reproduces every write', () => {
    expect(replay.writes).toEqual(exchanges.map(({ write }) => write));
  });

  it('lists the expected dives', () => {
    expect(replay.manifest).toMatchObject(
      expected.manifest.map((entry) => ({
        diveNumber: entry.dive_number,
        startAt: entry.start_local,
        durationS: entry.duration_s,
        address: Number(entry.address),
      })),
    );
  });

  it('decompresses each log to the expected SHA-256', () => {
    const hashes = replay.logs.map((log) => createHash('sha256').update(log).digest('hex'));
    expect(hashes).toEqual(expected.dives.map((dive) => dive.decompressed_sha256));
  });

  it('parses each log to the expected dive', () => {
    const summaries = replay.logs.map((log) => summarizeDive(parseFirstDive(log)));
    expect(summaries).toEqual(expected.dives.map(createExpectedSummary));
  });
});
