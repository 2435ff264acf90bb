// SLIP (RFC 1055), which marks the end of each frame in the byte stream.
const END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;

export function encodeSlip(frame: number[]): Uint8Array {
  return Uint8Array.from([...frame.flatMap(escapeByte), END]);
}

function escapeByte(byte: number): number[] {
  if (byte === END) return [ESCAPE, ESCAPED_END];
  return byte === ESCAPE ? [ESCAPE, ESCAPED_ESCAPE] : [byte];
}

function unescapeByte(byte: number): number {
  if (byte === ESCAPED_END) return END;
  return byte === ESCAPED_ESCAPE ? ESCAPE : byte;
}

/** Keeps its state between chunks, since a frame or an escape pair can span two. */
export class SlipDecoder {
  private frame: number[] = [];
  private isEscaped = false;

  /** Returns the non-empty frames that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): Uint8Array[] {
    const frames: Uint8Array[] = [];
    for (const byte of chunk) {
      if (byte === END) {
        if (this.frame.length > 0) frames.push(Uint8Array.from(this.frame));
        this.frame = [];
      } else if (byte !== ESCAPE) {
        this.frame.push(this.isEscaped ? unescapeByte(byte) : byte);
      }
      this.isEscaped = byte === ESCAPE;
    }
    return frames;
  }
}
