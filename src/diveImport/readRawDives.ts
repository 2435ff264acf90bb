// Chooses the reader for a dive file by its content, never by its extension.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { hasPrefix } from '@/src/shearwater/bytes';

import { DiveFileError, type RejectionReason } from './DiveFileError';
import { assertFileSize } from './limits';
import type { ParseProgress, RawDive } from './rawDive';
import { readShearwaterLogs } from './shearwaterLog/readShearwaterLogs';
import { convertLogToRawDive } from './shearwaterLog/shearwaterLog';
import { readXmlDives } from './xml/readXmlDives';

// Files that divers mistake for an export. The last is Shearwater Cloud's length-prefixed gzip.
const REJECTED_SIGNATURES: { reason: RejectionReason; offset: number; signature: string }[] = [
  { reason: 'database', offset: 0, signature: 'SQLite format 3' },
  { reason: 'archive', offset: 0, signature: 'PK' },
  { reason: 'archive', offset: 0, signature: '\x1f\x8b' },
  { reason: 'archive', offset: 4, signature: '\x1f\x8b' },
];

export function* readRawDives(
  bytes: Uint8Array,
  fileName: string,
): Generator<RawDive | ParseProgress, void> {
  if (bytes.length === 0) throw new DiveFileError('empty', 'The file has sizeBytes=0');
  assertFileSize(bytes.length);
  assertIsExport(bytes);

  const shearwaterLogs = readShearwaterLogs(bytes);
  if (shearwaterLogs) return yield* shearwaterLogs.map(convertLogToRawDive);

  const text = legacyHookDecode(bytes);
  // Decoding is the longest step that cannot pause, so the caller can pause before any parsing.
  yield { kind: 'progress', fraction: 0 };
  yield* readXmlDives(text, fileName);
}

function assertIsExport(bytes: Uint8Array): void {
  for (const { reason, offset, signature } of REJECTED_SIGNATURES) {
    const signatureBytes = Array.from(signature, (character) => character.charCodeAt(0));
    if (hasPrefix(bytes.subarray(offset), signatureBytes)) {
      throw new DiveFileError(
        reason,
        `The file has a signature of type=${reason} at offset=${offset}`,
      );
    }
  }
}
