// Reads a range of the computer's memory block by block, plain or compressed.
import { delay } from '@/src/async/delay';

import { closeTransfer, openTransfer, readBlock, type TransferRequest } from './commands';
import { assertNotCancelled, DiveComputerError, hasErrorCode } from './DiveComputerError';
import { LogDecompressor } from './LogDecompressor';
import type { RequestChannel } from './RequestChannel';

// A log's size is not announced, so the request names the largest and the end code stops it.
const MAX_LOG_SIZE = 0xffffff;
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 300;

export async function readMemory(
  channel: RequestChannel,
  address: number,
  size: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const bytes: number[] = [];
  await runTransfer(channel, { address, size, isCompressed: false }, signal, (block) => {
    bytes.push(...block);
    return bytes.length >= size;
  });
  return Uint8Array.from(bytes.slice(0, size));
}

/** Starts again after a timeout or a bad frame, since lost notifications are common. */
export async function readCompressedLog(
  channel: RequestChannel,
  address: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await transferLog(channel, address, signal);
    } catch (error) {
      if (!hasErrorCode(error, 'timeout', 'invalid_response')) throw error;
      await closeTransfer(channel);
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function transferLog(
  channel: RequestChannel,
  address: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const decompressor = new LogDecompressor();
  const request = { address, size: MAX_LOG_SIZE, isCompressed: true };
  await runTransfer(channel, request, signal, (block) => {
    if (decompressor.size > MAX_LOG_SIZE) {
      throw new DiveComputerError('invalid_response', `No end code within logSize=${MAX_LOG_SIZE}`);
    }
    return decompressor.appendBlock(block);
  });
  return decompressor.getBytes();
}

/** `consumeBlock` returns true once it has the last block. */
async function runTransfer(
  channel: RequestChannel,
  request: TransferRequest,
  signal: AbortSignal,
  consumeBlock: (block: Uint8Array) => boolean,
): Promise<void> {
  assertNotCancelled(signal);
  await openTransfer(channel, request);
  for (let blockNumber = 1; ; blockNumber += 1) {
    assertNotCancelled(signal);
    const block = await readBlock(channel, blockNumber);
    if (block.length === 0) {
      throw new DiveComputerError('invalid_response', `blockNumber=${blockNumber} is empty`);
    }
    if (consumeBlock(block)) break;
  }
  await closeTransfer(channel);
}
