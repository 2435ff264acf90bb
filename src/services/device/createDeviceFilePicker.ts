// FilePicker on expo-document-picker and expo-file-system.
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/src/services/FilePicker';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFiles() {
      // Dive logs have no registered MIME types, so any filter would hide them.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: true,
      });
      return assets?.map(createPickedFile) ?? [];
    },
  };
}

function createPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const cachedCopy = new File(uri);
  return {
    name,
    sizeBytes: cachedCopy.size,
    readBytes: () => cachedCopy.bytes(),
    release() {
      try {
        cachedCopy.delete();
      } catch {
        // The system can empty the cache at any time, and deleting a missing file throws.
      }
    },
  };
}
