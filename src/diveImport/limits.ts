// The limits beyond which a dive file is rejected or a dive is skipped.
import { DiveFileError } from './DiveFileError';

export const MAX_FILE_SIZE_MB = 100;
export const MAX_DEPTH_M = 200;
const MAX_SAMPLE_COUNT = 100_000;
export const MAX_DURATION_HOURS = 48;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new DiveFileError('too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_SIZE_MB} MB`);
  }
}

export function assertSampleCount(sampleCount: number): void {
  if (sampleCount > MAX_SAMPLE_COUNT) {
    throw new DiveFileError(
      'too_many_samples',
      `sampleCount=${sampleCount} exceeds ${MAX_SAMPLE_COUNT}`,
    );
  }
}
