// Runs a Bluetooth import: scan, connect, choose, download, and fetch what an interruption missed.
import type { DiscoveredDevice, DiveComputer } from '@/src/services/DiveComputer';
import { type DiveComputerErrorCode, getErrorCode } from '@/src/shearwater/DiveComputerError';
import type { ManifestEntry } from '@/src/shearwater/manifest';
import type { DeviceIdentity, ShearwaterSession } from '@/src/shearwater/session';
import { createStore } from '@/src/state/createStore';

import { type DiveChoice, listDiveChoices } from './diveChoices';
import { downloadDives, type DownloadOutcome } from './downloadDives';
import { EMPTY_REPORT, type ImportTarget, mergeReports } from './importReport';

export type ConnectionProblem = DiveComputerErrorCode | 'nothing_found' | 'no_dives';

type BluetoothImportState =
  | { step: 'instructions'; missingCount: number }
  | { step: 'scanning'; devices: DiscoveredDevice[]; isScanning: boolean }
  | { step: 'connecting'; deviceName: string }
  | { step: 'failed'; problem: ConnectionProblem }
  | {
      step: 'choosing';
      identity: DeviceIdentity;
      choices: DiveChoice<ManifestEntry>[];
      confirm: (entries: ManifestEntry[]) => void;
    }
  | { step: 'downloading'; entries: ManifestEntry[]; entryIndex: number }
  | ({ step: 'finished' } & DownloadOutcome);

export class BluetoothImport {
  readonly state = createStore<BluetoothImportState>({ step: 'instructions', missingCount: 0 });
  private abortController = new AbortController();
  /** Covers every connection so far, so that Undo removes all of their dives. */
  private report = EMPTY_REPORT;
  /** Identified by serial number and start time, since Bluetooth addresses change. */
  private missingDives = { serialNumber: '', starts: new Set<string>() };

  constructor(
    private readonly diveComputer: DiveComputer,
    private readonly target: ImportTarget,
  ) {}

  showInstructions(): void {
    this.cancel();
    this.state.setState({ step: 'instructions', missingCount: this.missingDives.starts.size });
  }

  /** Stops the scan or closes the connection. Dives that are already saved stay. */
  cancel(): void {
    this.abortController.abort();
  }

  scanForDevices(): Promise<void> {
    return this.runOperation(async (signal) => {
      let devices: DiscoveredDevice[] = [];
      this.state.setState({ step: 'scanning', devices, isScanning: true });
      await this.diveComputer.scan((device) => {
        if (devices.some(({ id }) => id === device.id)) return;
        devices = [...devices, device];
        this.state.setState({ step: 'scanning', devices, isScanning: true });
      }, signal);

      if (signal.aborted) return;
      if (devices.length === 0) this.state.setState({ step: 'failed', problem: 'nothing_found' });
      else this.state.setState({ step: 'scanning', devices, isScanning: false });
    });
  }

  importFromDevice(device: DiscoveredDevice): Promise<void> {
    return this.runOperation(async (signal) => {
      this.state.setState({ step: 'connecting', deviceName: device.name });
      const session = await this.diveComputer.connect(device.id, signal);
      try {
        const storedDives = await this.target.listStoredDives();
        if (signal.aborted) return;
        if (session.manifest.length === 0) {
          return this.state.setState({ step: 'failed', problem: 'no_dives' });
        }

        const choices = listDiveChoices(session.manifest, storedDives, this.target.isIncident);
        await this.downloadEntries(session, await this.chooseEntries(session, choices), signal);
      } finally {
        await session.close();
      }
    });
  }

  /** Cancels the running operation, then runs `operation` and shows its failure. */
  private async runOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.cancel();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      await operation(signal);
    } catch (error) {
      if (!signal.aborted) this.state.setState({ step: 'failed', problem: getErrorCode(error) });
    }
  }

  /** Returns the dives still missing from this computer, or else asks the user. */
  private async chooseEntries(
    { identity, manifest }: ShearwaterSession,
    choices: DiveChoice<ManifestEntry>[],
  ): Promise<ManifestEntry[]> {
    const { serialNumber, starts } = this.missingDives;
    const missingEntries = manifest.filter(({ startAt }) => starts.has(startAt));
    if (identity.serialNumber === serialNumber && missingEntries.length > 0) return missingEntries;
    return new Promise((confirm) =>
      this.state.setState({ step: 'choosing', identity, choices, confirm }),
    );
  }

  private async downloadEntries(
    session: ShearwaterSession,
    entries: ManifestEntry[],
    signal: AbortSignal,
  ): Promise<void> {
    const outcome = await downloadDives(session, entries, this.target, {
      signal,
      onProgress: (entryIndex) => this.state.setState({ step: 'downloading', entries, entryIndex }),
    });
    this.report = mergeReports(this.report, outcome.report);
    this.missingDives = {
      serialNumber: session.identity.serialNumber,
      starts: new Set(outcome.missingEntries.map(({ startAt }) => startAt)),
    };
    this.state.setState({ step: 'finished', ...outcome, report: this.report });
  }
}
