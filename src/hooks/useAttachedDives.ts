// The dives attached to an incident. Empty until they are read, so a summary never waits for them.
import { useCallback } from 'react';

import { useStorage } from '@/src/context/StorageContext';
import type { DiveSummary } from '@/src/dives/diveLog';
import { selectIncidentDays } from '@/src/storage/diveDayRepository';

import { useLoadOnFocus } from './useLoadOnFocus';

export function useAttachedDives(incidentId: string): DiveSummary[] {
  const { database } = useStorage();
  const load = useLoadOnFocus(
    useCallback(
      () => database.read((connection) => selectIncidentDays(connection, incidentId)),
      [database, incidentId],
    ),
  );
  return load.status === 'ready' ? load.data.flatMap((day) => day.dives) : [];
}
