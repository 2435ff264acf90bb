// Tells whether an event has reached the database file.
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useStorage } from '@/src/context/StorageContext';

import { useStore } from './useStore';

export function useIsEventSaved(): (eventId: string) => boolean {
  const { database, writeQueue } = useStorage();
  const isLoaded = useStore(useIncidentStore().isLoaded);
  const openFailure = useStore(database.openFailure);
  const { unsavedEventIds } = useStore(writeQueue.state);
  return (eventId) => isLoaded && openFailure === null && !unsavedEventIds.includes(eventId);
}
