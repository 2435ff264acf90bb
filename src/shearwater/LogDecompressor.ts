// Expands a compressed dive log: 9-bit codes for bytes and zero runs, then an XOR with the record before.
import { DiveComputerError } from './DiveComputerError';

const CODE_BIT_COUNT = 9;
const CODE_MASK = 0x1ff;
const LITERAL_FLAG = 0x100;
const END_CODE = 0;
const XOR_DISTANCE = 32;

export class LogDecompressor {
  private readonly output: number[] = [];

  get size(): number {
    return this.output.length;
  }

  /** Returns true if `block` holds the end code. */
  appendBlock(block: Uint8Array): boolean {
    // Nine bytes hold eight whole codes, so no code spans two blocks.
    if (block.length % CODE_BIT_COUNT !== 0) {
      throw new DiveComputerError(
        'invalid_response',
        `blockSize=${block.length} is not a multiple of ${CODE_BIT_COUNT}`,
      );
    }
    for (let bitOffset = 0; bitOffset < block.length * 8; bitOffset += CODE_BIT_COUNT) {
      const code = readCode(block, bitOffset);
      if (code === END_CODE) return true;
      if (code & LITERAL_FLAG) this.appendByte(code & 0xff);
      else for (let index = 0; index < code; index += 1) this.appendByte(0);
    }
    return false;
  }

  getBytes(): Uint8Array {
    return Uint8Array.from(this.output);
  }

  private appendByte(byte: number): void {
    const earlierIndex = this.output.length - XOR_DISTANCE;
    this.output.push(earlierIndex < 0 ? byte : byte ^ this.output[earlierIndex]);
  }
}

function readCode(block: Uint8Array, bitOffset: number): number {
  const byteIndex = Math.floor(bitOffset / 8);
  const word = (block[byteIndex] << 8) | block[byteIndex + 1];
  return (word >> (16 - CODE_BIT_COUNT - (bitOffset % 8))) & CODE_MASK;
}
