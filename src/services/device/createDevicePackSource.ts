// PackSource on expo-file-system.
import { File, Paths } from 'expo-file-system';

import type { PackSource } from '@/src/services/PackSource';

// Neither file is in the cache, which the system may clear while the phone is offline.
function getPackFile(): File {
  return new File(Paths.document, 'research-pack.json');
}

function getTemporaryFile(): File {
  return new File(Paths.document, 'research-pack.download');
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createDevicePackSource(packUrl = ''): PackSource {
  return {
    hasAddress: () => packUrl.startsWith('https://'),
    async downloadTemporaryFile({ signal, onProgress }) {
      await File.downloadFileAsync(packUrl, getTemporaryFile(), {
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedBytes: bytesWritten,
            totalBytes: totalBytes > 0 ? totalBytes : null,
          }),
      });
    },
    readTemporaryFile: () => getTemporaryFile().text(),
    installTemporaryFile: () => getTemporaryFile().move(getPackFile(), { overwrite: true }),
    discardTemporaryFile: async () => deleteFile(getTemporaryFile()),
    async readPack() {
      const packFile = getPackFile();
      return packFile.exists ? packFile.text() : null;
    },
    async removePack() {
      deleteFile(getTemporaryFile());
      deleteFile(getPackFile());
    },
  };
}
