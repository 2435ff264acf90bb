// Settings take effect in memory at once and reach the database through the write queue.
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import type { WriteQueue } from './WriteQueue';

export class SettingsStore {
  readonly values = createStore<Record<string, unknown>>({});

  constructor(
    private readonly database: AppDatabase,
    private readonly writeQueue: WriteQueue,
  ) {}

  async loadValues(): Promise<void> {
    // With no database at all the defaults apply, and AppDatabase.openFailure tells the user.
    const rows = await this.database
      .read((connection) =>
        connection.execute<{ key: string; value_json: string }>('SELECT * FROM settings'),
      )
      .catch(() => []);
    const storedValues = Object.fromEntries(
      rows.map((row) => [row.key, JSON.parse(row.value_json)]),
    );
    // A value set while the database was opening is newer than the stored one.
    this.values.setState({ ...storedValues, ...this.values.getState() });
  }

  setValue(key: string, value: unknown): void {
    this.values.setState({ ...this.values.getState(), [key]: value });
    this.writeQueue.enqueue((connection) =>
      connection.execute('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
        key,
        JSON.stringify(value ?? null),
      ]),
    );
  }
}
