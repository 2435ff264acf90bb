// Runs a file import: pick, parse everything, ask what is unclear, then save.
import type { Dive } from '@/src/dives/dive';
import type { FilePicker, PickedFile } from '@/src/services/FilePicker';
import { createStore } from '@/src/state/createStore';

import { type DiveChoice, listDiveChoices, sortNewestFirst } from './diveChoices';
import {
  EMPTY_REPORT,
  type ImportReport,
  type ImportTarget,
  mergeReports,
  type RejectedFile,
  type SaveFailure,
} from './importReport';
import type { ParsedDive } from './normalizeDive';
import { readDiveFile } from './readDiveFile';
import { saveInBatches } from './saveInBatches';

type FileImportState =
  | { step: 'start'; lastAttempt: 'cancelled' | 'picker_failed' | null }
  | { step: 'reading'; fileName: string; fraction: number; diveCount: number }
  | { step: 'confirming_date'; fileName: string; dives: Dive[]; confirm: (dive: Dive) => void }
  | { step: 'choosing'; choices: DiveChoice<Dive>[]; confirm: (dives: Dive[]) => void }
  | { step: 'saving'; savedCount: number; totalCount: number }
  | { step: 'rejected'; files: RejectedFile[] }
  | { step: 'finished'; report: ImportReport; unsavedDives: Dive[]; failure: SaveFailure | null };

type FileDive = ParsedDive & { fileName: string };

export class FileImport {
  readonly state = createStore<FileImportState>({ step: 'start', lastAttempt: null });
  private abortController = new AbortController();
  private runningSave = Promise.resolve();

  constructor(
    private readonly filePicker: FilePicker,
    private readonly target: ImportTarget,
    private readonly getMonotonicMs: () => number,
  ) {}

  async importFiles(): Promise<void> {
    this.abortController = new AbortController();
    const files = await this.filePicker.pickFiles().catch(() => null);
    if (!files) return this.state.setState({ step: 'start', lastAttempt: 'picker_failed' });
    if (files.length === 0) return;

    const { fileDives, report } = await this.readFiles(files);
    if (this.abortController.signal.aborted) {
      return this.state.setState({ step: 'start', lastAttempt: 'cancelled' });
    }
    if (fileDives.length === 0) {
      return this.state.setState({ step: 'rejected', files: report.rejectedFiles });
    }

    const dives: Dive[] = [];
    for (const fileDive of fileDives) dives.push(await this.confirmDate(fileDive));
    const chosenDives = this.target.isIncident ? await this.chooseDives(dives) : dives;
    this.runningSave = this.saveDives(chosenDives, report);
    await this.runningSave;
  }

  /** Saves the dives that a storage failure left unsaved. */
  async retrySave(): Promise<void> {
    const state = this.state.getState();
    if (state.step !== 'finished') return;
    this.abortController = new AbortController();
    this.runningSave = this.saveDives(state.unsavedDives, state.report);
    await this.runningSave;
  }

  /** Stops a running import. Resolves once the dives that it had saved are removed. */
  cancel(): Promise<void> {
    this.abortController.abort();
    return this.runningSave;
  }

  private async readFiles(
    files: PickedFile[],
  ): Promise<{ fileDives: FileDive[]; report: ImportReport }> {
    const { signal } = this.abortController;
    const fileDives: FileDive[] = [];
    let report = EMPTY_REPORT;
    for (const [fileIndex, file] of files.entries()) {
      if (signal.aborted) break;
      const onProgress = (fraction: number, diveCount: number): void =>
        this.state.setState({
          step: 'reading',
          fileName: file.name,
          fraction: (fileIndex + fraction) / files.length,
          diveCount: fileDives.length + diveCount,
        });
      onProgress(0, 0);
      const contents = await readDiveFile(file, {
        signal,
        getMonotonicMs: this.getMonotonicMs,
        onProgress,
      });
      report = mergeReports(report, contents.report);
      for (const parsedDive of contents.dives) {
        fileDives.push({ ...parsedDive, fileName: file.name });
      }
    }
    files.forEach((file) => file.release());
    return { fileDives, report };
  }

  private async confirmDate({ dive, alternativeStartAt, fileName }: FileDive): Promise<Dive> {
    if (!alternativeStartAt) return dive;
    const dives = [dive, { ...dive, startAt: alternativeStartAt }];
    return new Promise((confirm) =>
      this.state.setState({ step: 'confirming_date', fileName, dives, confirm }),
    );
  }

  /** Asks only if the file holds older dives than a doctor needs. */
  private async chooseDives(dives: Dive[]): Promise<Dive[]> {
    const choices = listDiveChoices(
      sortNewestFirst(dives),
      await this.target.listStoredDives(),
      true,
    );
    if (choices.every(({ isSuggested, isImported }) => isSuggested || isImported)) return dives;
    return new Promise((confirm) => this.state.setState({ step: 'choosing', choices, confirm }));
  }

  private async saveDives(dives: Dive[], earlierReport: ImportReport): Promise<void> {
    const { signal } = this.abortController;
    const outcome = await saveInBatches(dives, this.target, {
      signal,
      onProgress: (savedCount) =>
        this.state.setState({ step: 'saving', savedCount, totalCount: dives.length }),
    });
    const report = mergeReports(earlierReport, outcome.report);
    if (signal.aborted && (await this.rollBack(report))) {
      return this.state.setState({ step: 'start', lastAttempt: 'cancelled' });
    }
    this.state.setState({ step: 'finished', ...outcome, report });
  }

  /** Returns false if the dives are still stored, so that the result shows them with Undo. */
  private rollBack({ importedDives }: ImportReport): Promise<boolean> {
    return this.target.removeDives(importedDives).then(
      () => true,
      () => false,
    );
  }
}
