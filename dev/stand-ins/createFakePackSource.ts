// PackSource stand-in: serves the sample pack or one from packs/, without a network.
import { createScenario, type Scenario } from '@/dev/scenario';
import { standInNotice } from '@/dev/standInNotice';
import { MAX_PACK_BYTES } from '@/src/research/packFailure';
import type { DownloadOptions, PackSource } from '@/src/services/PackSource';

const BEHAVIOURS = [
  'ready',
  'slow',
  'offline',
  'stalls',
  'captive-portal',
  'truncated',
  'oversized',
  'storage-full',
  'no-address',
  'local-pack',
] as const;

type Behaviour = (typeof BEHAVIOURS)[number];

/** The reported size is that of a production pack, so that progress looks as it will on a phone. */
const REPORTED_BYTE_COUNT = 4_200_000;
const STORAGE_KEY = 'research-pack';
const CHUNK_COUNT = 40;
const SLOW_CHUNK_INTERVAL_MS = 1000;
const STALL_DURATION_MS = 3_600_000;

export function createFakePackSource(): PackSource & { scenarios: [Scenario<Behaviour>] } {
  const behaviour = createScenario('research-download', BEHAVIOURS);
  let temporaryText = '';
  // In a browser the installed pack survives a reload, as the database does.
  const browserStorage = typeof document === 'undefined' ? undefined : localStorage;
  let installedText = browserStorage?.getItem(STORAGE_KEY) ?? null;

  return {
    scenarios: [behaviour],
    hasAddress: () => behaviour.getState() !== 'no-address',
    async downloadTemporaryFile(options) {
      await simulateTransfer(behaviour.getState(), options);
      temporaryText = createResponseBody(behaviour.getState());
    },
    readTemporaryFile: async () => temporaryText,
    async installTemporaryFile() {
      browserStorage?.setItem(STORAGE_KEY, temporaryText);
      installedText = temporaryText;
    },
    async discardTemporaryFile() {
      temporaryText = '';
    },
    readPack: async () => installedText,
    async removePack() {
      browserStorage?.removeItem(STORAGE_KEY);
      installedText = null;
    },
  };
}

async function simulateTransfer(
  behaviour: Behaviour,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  if (behaviour === 'offline') throw new Error('Unable to resolve host');

  const totalBytes = behaviour === 'oversized' ? MAX_PACK_BYTES + 1 : REPORTED_BYTE_COUNT;
  for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber += 1) {
    onProgress({ receivedBytes: (totalBytes * chunkNumber) / CHUNK_COUNT, totalBytes });
    if (behaviour === 'storage-full') throw new Error('ENOSPC (No space left on device)');
    if (behaviour === 'slow') await waitUnlessAborted(SLOW_CHUNK_INTERVAL_MS, signal);
    if (behaviour === 'stalls') await waitUnlessAborted(STALL_DURATION_MS, signal);
    if (signal.aborted) throw new Error('The download was aborted');
  }
}

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, durationMs);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

function createResponseBody(behaviour: Behaviour): string {
  if (behaviour === 'captive-portal')
    return '<!doctype html><title>Sign in to Marina Wi-Fi</title>';
  if (behaviour === 'local-pack') return readLocalPack();

  const { createSamplePack } =
    require('@/dev/fixtures/createSamplePack') as typeof import('@/dev/fixtures/createSamplePack');
  const packText = createSamplePack();
  return behaviour === 'truncated' ? packText.slice(0, packText.length / 2) : packText;
}

function readLocalPack(): string {
  // Unlike a plain require, a context also bundles when the file does not exist.
  const packs = require.context('../../packs', false, /^\.\/research-pack\.json$/);
  const [packPath] = packs.keys();
  if (packPath) return JSON.stringify(packs(packPath));

  standInNotice.setState('Build packs/research-pack.json with npm run pack:build first.');
  throw new Error('packs/research-pack.json does not exist');
}
