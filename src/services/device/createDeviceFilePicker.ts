import type { FilePicker } from '@/src/services/FilePicker';

export function createDeviceFilePicker(): FilePicker {
  return {};
}
