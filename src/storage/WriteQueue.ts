// Saves changes in order without making the user wait. A failed write stays first in the queue
// and is retried, so nothing is lost or reordered.
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import { isStorageFullError } from './isStorageFullError';
import type { SqlOperation } from './runTransaction';

export const RETRY_INTERVAL_MS = 15_000;

interface QueuedWrite {
  operation: SqlOperation<unknown>;
  eventIds: string[];
}

interface WriteQueueState {
  unsavedEventIds: string[];
  failure: 'storageFull' | 'writeFailed' | null;
}

export class WriteQueue {
  readonly state = createStore<WriteQueueState>({ unsavedEventIds: [], failure: null });

  private readonly writes: QueuedWrite[] = [];
  private isFlushing = false;

  constructor(private readonly database: AppDatabase) {}

  /** `eventIds` are the timeline entries that count as unsaved until `operation` commits. */
  enqueue(operation: SqlOperation<unknown>, eventIds: string[] = []): void {
    this.writes.push({ operation, eventIds });
    this.publishState(this.state.getState().failure);
    void this.flush();
  }

  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      while (this.writes.length > 0) {
        await this.database.write(this.writes[0].operation);
        this.writes.shift();
      }
      this.publishState(null);
    } catch (error) {
      this.publishState(isStorageFullError(error) ? 'storageFull' : 'writeFailed');
    } finally {
      this.isFlushing = false;
    }
  }

  private publishState(failure: WriteQueueState['failure']): void {
    this.state.setState({
      unsavedEventIds: this.writes.flatMap((write) => write.eventIds),
      failure,
    });
  }
}
