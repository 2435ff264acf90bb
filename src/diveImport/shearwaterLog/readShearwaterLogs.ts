// Detects the layout of a Shearwater binary log, from a file or a Bluetooth download.
import { hasPrefix } from '@/src/shearwater/bytes';

import { OPENING_MARKER, parseLegacyLog } from './legacyLayout';
import { extractLegacyLogs, isMemoryImage } from './memoryImage';
import { parseNativeLog } from './nativeLayout';
import type { ShearwaterLog } from './shearwaterLog';

const NATIVE_MARKER = [0x10];

/** Returns null if `bytes` is in none of the layouts. */
export function readShearwaterLogs(bytes: Uint8Array): ShearwaterLog[] | null {
  if (isMemoryImage(bytes)) return extractLegacyLogs(bytes).map(parseLegacyLog);
  if (hasPrefix(bytes, OPENING_MARKER)) return [parseLegacyLog(bytes)];
  if (hasPrefix(bytes, NATIVE_MARKER)) return [parseNativeLog(bytes)];
  return null;
}
