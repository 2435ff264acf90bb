import type { FilePicker } from '@/src/services/FilePicker';

export function createFakeFilePicker(): FilePicker {
  return {};
}
