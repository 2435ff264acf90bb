// Reads the manifest, which lists the dives on the computer from newest to oldest.
import { toHex } from '@exodus/bytes/hex.js';

import { convertToMetres } from '@/src/dives/depthUnit';
import { convertSecondsToWallClock } from '@/src/dives/wallClock';

import { readMemory } from './blockTransfer';
import { hasPrefix, readUint, splitBytes } from './bytes';
import { hasErrorCode } from './DiveComputerError';
import type { RequestChannel } from './RequestChannel';

export const MANIFEST_ADDRESS = 0xe0000000;
const ENTRY_SIZE = 32;
export const MANIFEST_PAGE_SIZE = 48 * ENTRY_SIZE;
const VALID_MARKER = [0xa5, 0xc4];
const DELETED_MARKER = [0x5a, 0x23];
const OFFSETS = { diveNumber: 2, startTime: 4, duration: 12, maxDepth: 16, address: 20, units: 28 };

export interface ManifestEntry {
  /** Not unique: a short stay at the surface splits a dive into two with one number. */
  diveNumber: number;
  /** Wall-clock time, which identifies the dive. */
  startAt: string;
  durationS: number;
  maxDepthM: number;
  /** Relative to the base address of the computer's log format. */
  address: number;
}

/** Each read of the manifest address serves the next page, so call this once per connection. */
export async function readManifest(
  channel: RequestChannel,
  signal: AbortSignal,
): Promise<ManifestEntry[]> {
  const entries: ManifestEntry[] = [];
  const seenPages = new Set<string>();
  let page: Uint8Array | null = await readMemory(
    channel,
    MANIFEST_ADDRESS,
    MANIFEST_PAGE_SIZE,
    signal,
  );
  while (page && !seenPages.has(toHex(page))) {
    seenPages.add(toHex(page));
    for (const record of splitBytes(page, ENTRY_SIZE)) {
      if (hasPrefix(record, VALID_MARKER)) entries.push(parseEntry(record));
      else if (!hasPrefix(record, DELETED_MARKER)) return entries;
    }
    page = await readNextPage(channel, signal);
  }
  return entries;
}

/** Returns null on a refusal, which is how a computer ends a list that fills its last page. */
async function readNextPage(
  channel: RequestChannel,
  signal: AbortSignal,
): Promise<Uint8Array | null> {
  try {
    return await readMemory(channel, MANIFEST_ADDRESS, MANIFEST_PAGE_SIZE, signal);
  } catch (error) {
    if (hasErrorCode(error, 'refused')) return null;
    throw error;
  }
}

function parseEntry(record: Uint8Array): ManifestEntry {
  const depthUnit = record[OFFSETS.units] === 1 ? 'feet' : 'metres';
  return {
    diveNumber: readUint(record, OFFSETS.diveNumber, 2),
    startAt: convertSecondsToWallClock(readUint(record, OFFSETS.startTime, 4)),
    durationS: readUint(record, OFFSETS.duration, 4),
    maxDepthM: convertToMetres(readUint(record, OFFSETS.maxDepth, 2) / 10, depthUnit),
    address: readUint(record, OFFSETS.address, 4),
  };
}
