// Tells whether an event is being kept from the database file.
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useStorage } from '@/src/context/StorageContext';

import { useStore } from './useStore';

export function useIsEventUnsaved(): (eventId: string) => boolean {
  const { database, writeQueue } = useStorage();
  const isLoaded = useStore(useIncidentStore().isLoaded);
  const openFailure = useStore(database.openFailure);
  const { failure, unsavedEventIds } = useStore(writeQueue.state);
  if (!isLoaded || openFailure) return () => true;
  // Without the failure check, each new entry would flash a warning while its write is in progress.
  return (eventId) => failure !== null && unsavedEventIds.includes(eventId);
}
