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
import { AppDatabase } from '@/src/storage/AppDatabase';
import { RETRY_INTERVAL_MS, WriteQueue } from '@/src/storage/WriteQueue';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface StorageContextValue {
  database: AppDatabase;
  writeQueue: WriteQueue;
  /** How many times all data has been deleted since launch. */
  deletionCount: number;
  deleteAllData: () => Promise<void>;
}

const StorageContext = createContext<StorageContextValue | null>(null);

export function StorageProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [database] = useState(() => new AppDatabase(services.databaseDriver));
  const [writeQueue] = useState(() => new WriteQueue(database));
  const [deletionCount, setDeletionCount] = useState(0);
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
      writeQueue.clear();
      await database.deleteAllData();
      setDeletionCount((count) => count + 1);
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
