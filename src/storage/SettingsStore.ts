// Settings take effect in memory at once and reach the database through the write queue.
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import { selectSettings, upsertSetting } from './settingsRepository';
import type { WriteQueue } from './WriteQueue';

export class SettingsStore {
  readonly values = createStore<Record<string, unknown>>({});

  constructor(
    private readonly database: AppDatabase,
    private readonly writeQueue: WriteQueue,
  ) {}

  async loadValues(): Promise<void> {
    // With no database at all the defaults apply, and AppDatabase.openFailure tells the user.
    const storedValues = await this.database.read(selectSettings).catch(() => ({}));
    // A value set while the database was opening is newer than the stored one.
    this.values.setState({ ...storedValues, ...this.values.getState() });
  }

  setValue(key: string, value: unknown): void {
    this.values.setState({ ...this.values.getState(), [key]: value });
    this.writeQueue.enqueue((connection) => upsertSetting(connection, key, value));
  }
}
