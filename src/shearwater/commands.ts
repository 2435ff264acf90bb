// The requests that a download uses. None of them changes anything on the dive computer.
import { toHex } from '@exodus/bytes/hex.js';

import { encodeUint, hasPrefix } from './bytes';
import { DiveComputerError } from './DiveComputerError';
import type { RequestChannel } from './RequestChannel';

const REFUSAL_CODE = 0x7f;
// The nibbles give the widths of the open request's fields: a 3-byte size and a 4-byte address.
const SIZE_AND_ADDRESS_WIDTHS = 0x34;

export const IDENTIFIERS = {
  serialNumber: 0x8010,
  firmware: 0x8011,
  model: 0x8060,
  logFormat: 0x8021,
};

export interface TransferRequest {
  address: number;
  size: number;
  isCompressed: boolean;
}

export function readIdentifier(channel: RequestChannel, identifier: number): Promise<Uint8Array> {
  const identifierBytes = encodeUint(identifier, 2);
  return runCommand(channel, [0x22, ...identifierBytes], [0x62, ...identifierBytes]);
}

export async function openTransfer(
  channel: RequestChannel,
  { address, size, isCompressed }: TransferRequest,
): Promise<void> {
  const compression = isCompressed ? 0x10 : 0x00;
  const range = [...encodeUint(address, 4), ...encodeUint(size, 3)];
  await runCommand(channel, [0x35, compression, SIZE_AND_ADDRESS_WIDTHS, ...range], [0x75]);
}

/** `blockNumber` starts at 1 in each transfer. On the wire it wraps from 255 to 0. */
export function readBlock(channel: RequestChannel, blockNumber: number): Promise<Uint8Array> {
  const counter = blockNumber % 256;
  const request = channel.variant === 1 ? [0x36, counter] : [0x36, counter, 0x00];
  return runCommand(channel, request, [0x76, counter]);
}

/** Never rejects: the data already received stays valid, and the next request reports a dead link. */
export async function closeTransfer(channel: RequestChannel): Promise<void> {
  await runCommand(channel, [0x37], [0x77, 0x00]).catch(() => undefined);
}

/** Makes the computer leave Bluetooth mode. It sends no response. */
export function sendShutdown(channel: RequestChannel): Promise<void> {
  return channel.send([0x2e, 0x90, 0x20, 0x00]);
}

/** Returns the bytes of the response that follow `expectedPrefix`. */
async function runCommand(
  channel: RequestChannel,
  request: number[],
  expectedPrefix: number[],
): Promise<Uint8Array> {
  const response = await channel.request(request);
  if (hasPrefix(response, expectedPrefix)) return response.subarray(expectedPrefix.length);

  const code = hasPrefix(response, [REFUSAL_CODE, request[0]]) ? 'refused' : 'invalid_response';
  const message = `request=${toHex(Uint8Array.from(request))} got response=${toHex(response.subarray(0, 8))}`;
  throw new DiveComputerError(code, message);
}
