// One conversation with a Shearwater: identify it, list its dives, download logs, shut it down.
import { delay } from '@/src/async/delay';

import { readCompressedLog } from './blockTransfer';
import { readUint } from './bytes';
import { IDENTIFIERS, readIdentifier, sendShutdown } from './commands';
import { assertNotCancelled, DiveComputerError, hasErrorCode } from './DiveComputerError';
import { type ManifestEntry, readManifest } from './manifest';
import { RequestChannel } from './RequestChannel';
import type { ByteTransport } from './transport';

// An earlier disconnect can lose the queued shutdown, and the computer then shows an error.
const SHUTDOWN_DELAY_MS = 500;
const BASE_ADDRESSES_BY_LOG_FORMAT = new Map([
  [0x80000000, 0x80000000],
  [0x90000000, 0xc0000000],
  [0xc0000000, 0xc0000000],
  [0xdd000000, 0xc0000000],
]);
const MODEL_NAMES = new Map([
  [3, 'Petrel 2'],
  [5, 'Perdix'],
  [6, 'Perdix AI'],
  [7, 'NERD 2'],
  [8, 'Teric'],
  [9, 'Peregrine'],
  [10, 'Petrel 3'],
  [11, 'Perdix 2'],
  [12, 'Tern'],
  [13, 'Peregrine TX'],
  [14, 'Perdix 3'],
]);

/** A field is empty if the computer refuses it or the value is unknown. */
export interface DeviceIdentity {
  serialNumber: string;
  firmware: string;
  modelName: string;
}

export interface ShearwaterSession {
  identity: DeviceIdentity;
  /** The computer's dives, newest first. */
  manifest: ManifestEntry[];
  /** Returns the decompressed log, which has the layout of a .swlogdata file. */
  downloadLog(entry: ManifestEntry): Promise<Uint8Array>;
  /** Never rejects, and may be called more than once. */
  close(): Promise<void>;
}

/** Takes ownership of `transport`. The session closes itself if opening fails or `signal` aborts. */
export async function openSession(
  transport: ByteTransport,
  signal: AbortSignal,
): Promise<ShearwaterSession> {
  const channel = new RequestChannel(transport);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= closeSession(channel, transport));
  signal.addEventListener('abort', close);
  try {
    assertNotCancelled(signal);
    const identity = await readIdentity(channel);
    const baseAddress = await readBaseAddress(channel);
    return {
      identity,
      manifest: await readManifest(channel, signal),
      downloadLog: (entry) => readCompressedLog(channel, baseAddress + entry.address, signal),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

async function readIdentity(channel: RequestChannel): Promise<DeviceIdentity> {
  const serialNumber = await readOptionalIdentifier(channel, IDENTIFIERS.serialNumber);
  const firmware = await readOptionalIdentifier(channel, IDENTIFIERS.firmware);
  const [modelNumber] = await readOptionalIdentifier(channel, IDENTIFIERS.model);
  return {
    serialNumber: String.fromCharCode(...serialNumber),
    firmware: String.fromCharCode(...firmware),
    modelName: MODEL_NAMES.get(modelNumber) ?? '',
  };
}

async function readOptionalIdentifier(
  channel: RequestChannel,
  identifier: number,
): Promise<Uint8Array> {
  try {
    return await readIdentifier(channel, identifier);
  } catch (error) {
    if (hasErrorCode(error, 'refused')) return new Uint8Array();
    throw error;
  }
}

async function readBaseAddress(channel: RequestChannel): Promise<number> {
  const logFormat = readUint(await readIdentifier(channel, IDENTIFIERS.logFormat), 1, 4);
  const baseAddress = BASE_ADDRESSES_BY_LOG_FORMAT.get(logFormat);
  if (baseAddress === undefined) {
    throw new DiveComputerError(
      'unsupported_device',
      `Unknown logFormat=0x${logFormat.toString(16)}`,
    );
  }
  return baseAddress;
}

async function closeSession(channel: RequestChannel, transport: ByteTransport): Promise<void> {
  try {
    await sendShutdown(channel);
    await delay(SHUTDOWN_DELAY_MS);
  } catch {
    // The link is already down, so there is nothing to shut down.
  }
  await transport.disconnect();
}
