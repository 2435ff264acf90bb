// The research pack's state. It outlives the Research screen, so a download continues elsewhere.
import { Mutex } from 'async-mutex';

import type { Library } from '@/src/research/openLibrary';
import { PackError, type PackFailureReason } from '@/src/research/packFailure';
import type { AppServices } from '@/src/services/AppServices';
import type { DownloadProgress } from '@/src/services/PackSource';
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import { isStorageFullError } from './isStorageFullError';
import {
  ABSENT_PACK_RECORD,
  type PackRecord,
  readPackRecord,
  writePackRecord,
} from './researchPackRepository';

export class ResearchStore {
  readonly record = createStore(ABSENT_PACK_RECORD);
  /** Null until the server responds. */
  readonly progress = createStore<DownloadProgress | null>(null);
  /** Undefined until `openInstalledPack` has finished, then null while no pack is installed. */
  readonly library = createStore<Library | null | undefined>(undefined);

  private readonly fileMutex = new Mutex();
  private downloadController: AbortController | null = null;
  private isClosed = false;

  constructor(
    private readonly database: AppDatabase,
    private readonly services: Pick<AppServices, 'clock' | 'packSource'>,
  ) {}

  /** Runs at launch, so it neither reads the pack nor evaluates any search code. */
  loadRecord(): Promise<void> {
    this.isClosed = false;
    return this.fileMutex.runExclusive(async () => {
      const record = await this.database.read(readPackRecord).catch(() => ABSENT_PACK_RECORD);
      this.record.setState(record);
      if (record.state !== 'downloading') return;

      await this.saveFailure(record, 'interrupted');
      // If this fails, the next download overwrites the partial file.
      await this.services.packSource.discardTemporaryFile().catch(() => undefined);
    });
  }

  openInstalledPack(): Promise<void> {
    return this.fileMutex.runExclusive(async () => {
      if (this.library.getState() !== undefined) return;
      try {
        this.library.setState(await this.readLibrary());
      } catch {
        this.library.setState(null);
        await this.saveFailure(ABSENT_PACK_RECORD, 'unreadable');
      }
    });
  }

  /** Never rejects: the outcome is in `record`. */
  async startDownload(): Promise<void> {
    if (this.downloadController) return;
    const controller = new AbortController();
    this.downloadController = controller;
    await this.fileMutex.runExclusive(() => this.runDownload(controller.signal));
  }

  cancelDownload(): void {
    this.downloadController?.abort();
  }

  removePack(): Promise<void> {
    this.cancelDownload();
    return this.fileMutex.runExclusive(async () => {
      await this.services.packSource.removePack();
      this.library.setState(null);
      await this.saveRecord(ABSENT_PACK_RECORD);
    });
  }

  /** Stops the download without writing a row, since "Delete all data" may just have run. */
  close(): void {
    this.isClosed = true;
    this.cancelDownload();
  }

  /** Where the file and the row disagree, as after a restore from backup, the file is right. */
  private async readLibrary(): Promise<Library | null> {
    const { openLibrary } =
      require('@/src/research/openLibrary') as typeof import('@/src/research/openLibrary');
    const { version } = this.record.getState();
    const packText = await this.services.packSource.readPack();
    if (packText === null) {
      if (version !== null) await this.saveRecord(ABSENT_PACK_RECORD);
      return null;
    }

    const library = openLibrary(packText);
    if (library.version !== version) {
      await this.saveRecord({ ...ABSENT_PACK_RECORD, state: 'ready', version: library.version });
    }
    return library;
  }

  private async runDownload(signal: AbortSignal): Promise<void> {
    const { downloadPack } =
      require('@/src/research/downloadPack') as typeof import('@/src/research/downloadPack');
    const { clock, packSource } = this.services;
    const previousRecord = { ...this.record.getState(), failureReason: null };
    this.progress.setState(null);
    await this.saveRecord({ ...previousRecord, state: 'downloading' });

    try {
      const { library, byteCount } = await downloadPack(packSource, {
        signal,
        onProgress: this.progress.setState,
      });
      this.library.setState(library);
      await this.saveRecord({
        state: 'ready',
        failureReason: null,
        version: library.version,
        downloadedAtMs: clock.getTimestamp().epochMs,
        byteCount,
      });
    } catch (error) {
      if (signal.aborted) {
        await this.saveRecord({
          ...previousRecord,
          state: previousRecord.version ? 'ready' : 'absent',
        });
      } else {
        await this.saveFailure(previousRecord, getFailureReason(error));
      }
    } finally {
      this.downloadController = null;
    }
  }

  private saveFailure(record: PackRecord, failureReason: PackFailureReason): Promise<void> {
    return this.saveRecord({ ...record, state: 'failed', failureReason });
  }

  private async saveRecord(record: PackRecord): Promise<void> {
    if (this.isClosed) return;
    this.record.setState(record);
    // A lost row loses no pack: readLibrary restores the row from the file.
    await this.database
      .write((connection) => writePackRecord(connection, record))
      .catch(() => undefined);
  }
}

function getFailureReason(error: unknown): PackFailureReason {
  if (error instanceof PackError) return error.reason;
  return isStorageFullError(error) ? 'storage_full' : 'network';
}
