// Downloads a pack to a temporary file, validates it, and only then replaces the installed one.
import type { DownloadOptions, PackSource } from '@/src/services/PackSource';

import { openLibrary, type Library } from './openLibrary';
import { MAX_PACK_BYTES, PackError } from './packFailure';

const PROGRESS_TIMEOUT_MS = 30_000;

export async function downloadPack(
  source: PackSource,
  options: DownloadOptions,
): Promise<{ library: Library; byteCount: number }> {
  try {
    const byteCount = await transferFile(source, options);
    const library = openLibrary(await source.readTemporaryFile());
    if (options.signal.aborted) throw new Error('signal was aborted before the pack was installed');
    await source.installTemporaryFile();
    return { library, byteCount };
  } finally {
    await source.discardTemporaryFile();
  }
}

/** Resolves to the file's size. Aborts a transfer that stalls or exceeds MAX_PACK_BYTES. */
async function transferFile(
  source: PackSource,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const controller = new AbortController();
  let limitError: PackError | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let byteCount = 0;

  function abortTransfer(error?: PackError): void {
    limitError ??= error;
    controller.abort();
  }

  function restartTimeout(): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => {
      abortTransfer(new PackError('timeout', `No progress for ${PROGRESS_TIMEOUT_MS} ms`));
    }, PROGRESS_TIMEOUT_MS);
  }

  if (signal.aborted) abortTransfer();
  signal.addEventListener('abort', () => abortTransfer());
  restartTimeout();
  try {
    await source.downloadTemporaryFile({
      signal: controller.signal,
      onProgress(progress) {
        byteCount = Math.max(progress.receivedBytes, progress.totalBytes ?? 0);
        if (byteCount > MAX_PACK_BYTES) {
          abortTransfer(
            new PackError('too_large', `byteCount=${byteCount} exceeds MAX_PACK_BYTES`),
          );
        }
        restartTimeout();
        onProgress(progress);
      },
    });
  } catch (error) {
    throw limitError ?? error;
  } finally {
    clearTimeout(timeoutTimer);
  }
  // A transfer can complete before the abort reaches it.
  if (limitError) throw limitError;
  return byteCount;
}
