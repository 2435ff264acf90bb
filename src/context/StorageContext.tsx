// Provides the database and the write queue, and deletes all data.
import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useStore } from '@/src/hooks/useStore';
import type { DatabaseDriver } from '@/src/services/DatabaseDriver';
import { AppDatabase } from '@/src/storage/AppDatabase';
import { RETRY_INTERVAL_MS, WriteQueue } from '@/src/storage/WriteQueue';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface StorageState {
  database: AppDatabase;
  writeQueue: WriteQueue;
  /** How many times all data has been deleted since launch. */
  deletionCount: number;
}

interface StorageContextValue extends StorageState {
  deleteAllData: () => Promise<void>;
}

const StorageContext = createContext<StorageContextValue | null>(null);

function createStorageState(driver: DatabaseDriver, deletionCount: number): StorageState {
  const database = new AppDatabase(driver);
  return { database, writeQueue: new WriteQueue(database), deletionCount };
}

export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [{ database, writeQueue, deletionCount }, setStorageState] = useState(() =>
    createStorageState(services.databaseDriver, 0),
  );
  const hasFailedWrite = useStore(writeQueue.state, (state) => state.failure !== null);

  useEffect(() => () => void database.close(), [database]);

  useEffect(() => {
    if (!hasFailedWrite) return;
    const retryTimer = setInterval(() => void writeQueue.flush(), RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [hasFailedWrite, writeQueue]);

  const value = useMemo(() => {
    async function deleteAllData(): Promise<void> {
      services.clearFileCache();
      await services.packSource.removePack();
      await database.deleteFile();
      setStorageState(createStorageState(services.databaseDriver, deletionCount + 1));
    }
    return { database, writeQueue, deletionCount, deleteAllData };
  }, [database, writeQueue, deletionCount, services]);

  return (
    <StorageContext value={value}>
      {/* A new key remounts every provider and screen, so no deleted data stays in memory. */}
      <Fragment key={deletionCount}>{children}</Fragment>
    </StorageContext>
  );
}

export function useStorage(): StorageContextValue {
  return useRequiredContext(StorageContext);
}
