// Removes the cached files that hold user data: PDFs and copies of imported dive logs.
import { Paths } from 'expo-file-system';

// The rest of the cache belongs to the system and to libraries, which may have files open.
const USER_DATA_DIRECTORIES = ['Print', 'DocumentPicker'];

export function clearDeviceFileCache(): void {
  Paths.cache
    .list()
    .filter(({ name }) => USER_DATA_DIRECTORIES.includes(name) || name.endsWith('.pdf'))
    .forEach((entry) => entry.delete());
}
