// Converts between payloads, frames and Bluetooth packets for both protocol variants.
import { toHex } from '@exodus/bytes/hex.js';

import { encodeUint, hasPrefix, splitBytes } from './bytes';
import { DiveComputerError } from './DiveComputerError';
import { encodeSlip } from './slip';
import type { ProtocolVariant } from './transport';

const PACKET_SIZE = 20;
// A variant 1 packet starts with the packet count and its own index.
const PACKET_PREFIX_SIZES = { 1: 2, 2: 0 };
const HEADER_SIZES = { 1: 4, 2: 5 };
const ADDRESSES = { request: [0xff, 0x01], response: [0x01, 0xff] };

type Direction = keyof typeof ADDRESSES;

export function encodePackets(
  payload: number[],
  direction: Direction,
  variant: ProtocolVariant,
): Uint8Array[] {
  const stream = encodeSlip([...createHeader(payload.length, direction, variant), ...payload]);
  const chunks = splitBytes(stream, PACKET_SIZE - PACKET_PREFIX_SIZES[variant]);
  if (variant === 2) return chunks;
  return chunks.map((chunk, index) => Uint8Array.of(chunks.length, index, ...chunk));
}

export function removePacketPrefix(packet: Uint8Array, variant: ProtocolVariant): Uint8Array {
  return packet.subarray(PACKET_PREFIX_SIZES[variant]);
}

/** There is no checksum, so the header's length is all that reveals a lost notification. */
export function extractPayload(
  frame: Uint8Array,
  direction: Direction,
  variant: ProtocolVariant,
): Uint8Array {
  const payload = frame.subarray(HEADER_SIZES[variant]);
  if (!hasPrefix(frame, createHeader(payload.length, direction, variant))) {
    const header = toHex(frame.subarray(0, HEADER_SIZES[variant]));
    throw new DiveComputerError(
      'invalid_response',
      `header=${header} does not match payloadSize=${payload.length}`,
    );
  }
  return payload;
}

function createHeader(
  payloadSize: number,
  direction: Direction,
  variant: ProtocolVariant,
): number[] {
  const sizeField = variant === 1 ? [payloadSize + 1, 0x00] : [0x00, ...encodeUint(payloadSize, 2)];
  return [...ADDRESSES[direction], ...sizeField];
}
