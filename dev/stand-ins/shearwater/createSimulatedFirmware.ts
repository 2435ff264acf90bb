// Answers protocol requests as a Shearwater that holds the given dives.
import { createRecord, writeShearwaterLog } from '@/dev/samples/dives/writeShearwaterLog';
import type { Dive } from '@/src/dives/dive';
import { convertWallClockToSeconds } from '@/src/dives/wallClock';
import { encodeUint, readUint, splitBytes } from '@/src/shearwater/bytes';
import { IDENTIFIERS } from '@/src/shearwater/commands';
import { MANIFEST_ADDRESS, MANIFEST_PAGE_SIZE } from '@/src/shearwater/manifest';

import { compressLog } from './compressLog';

const BASE_ADDRESS = 0x80000000;
const ADDRESS_STEP = 0x4000;
const BLOCK_SIZE = 144;

/** Returns the response payload, or null for a request that has none. */
export type Firmware = (request: Uint8Array) => number[] | null;

/** `dives` is oldest first. The result serves one connection. */
export function createSimulatedFirmware(
  dives: Dive[],
  { serialNumber = 'A51C07E2', modelNumber = 11 } = {},
): Firmware {
  const identifiers = {
    [IDENTIFIERS.serialNumber]: encodeAscii(serialNumber),
    [IDENTIFIERS.firmware]: encodeAscii('V100 Classic'),
    [IDENTIFIERS.model]: [modelNumber],
    [IDENTIFIERS.logFormat]: [0x01, ...encodeUint(BASE_ADDRESS, 4), 0x00, 0x02, 0x00, 0x80],
  };
  const unreadManifest = dives.map(createManifestEntry).reverse().flat();
  let unreadBlocks: Uint8Array[] = [];

  function readAddress(address: number): Uint8Array {
    if (address !== MANIFEST_ADDRESS) {
      return compressLog(writeShearwaterLog(dives[(address - BASE_ADDRESS) / ADDRESS_STEP]));
    }
    const page = new Uint8Array(MANIFEST_PAGE_SIZE);
    page.set(unreadManifest.splice(0, MANIFEST_PAGE_SIZE));
    return page;
  }

  return (request) => {
    switch (request[0]) {
      case 0x22:
        return [0x62, request[1], request[2], ...identifiers[readUint(request, 1, 2)]];
      case 0x35:
        unreadBlocks = splitBytes(readAddress(readUint(request, 3, 4)), BLOCK_SIZE);
        return [0x75, 0x10, BLOCK_SIZE + 2];
      case 0x36:
        return [0x76, request[1], ...(unreadBlocks.shift() ?? [])];
      case 0x37:
        return [0x77, 0x00];
      default:
        return null;
    }
  };
}

function createManifestEntry({ startAt, durationS, maxDepthM }: Dive, index: number): number[] {
  return createRecord(0xa5, {
    1: [0xc4],
    2: encodeUint(index + 1, 2),
    4: encodeUint(convertWallClockToSeconds(startAt), 4),
    12: encodeUint(durationS, 4),
    16: encodeUint(Math.round(maxDepthM * 10), 2),
    20: encodeUint(index * ADDRESS_STEP, 4),
  });
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}
