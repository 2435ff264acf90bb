// Recognises a full disk by message, since SQLite, iOS and Android share no error code.
export function isStorageFullError(error: unknown): boolean {
  return /disk is full|no space left|ENOSPC|out of space|enough space/i.test(String(error));
}
