// Edits a stored dive.
import { type ReactElement, useCallback } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { DiveForm } from '@/components/dives/DiveForm';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { useStorage } from '@/src/context/StorageContext';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { selectDayOfDive } from '@/src/storage/diveDayRepository';
import { selectDiveWithSamples } from '@/src/storage/diveRepository';

export function EditDiveScreen({ navigation, route }: ScreenProps<'EditDive'>): ReactElement {
  const { diveId } = route.params;
  const { database } = useStorage();
  const load = useLoadOnFocus(
    useCallback(async () => {
      const day = await database.read((connection) => selectDayOfDive(connection, diveId));
      const summary = day?.dives.find(({ id }) => id === diveId);
      if (!day || !summary) return null;
      const originalDive = await database.read((connection) =>
        selectDiveWithSamples(connection, summary),
      );
      return { incidentId: day.incidentId, originalDive };
    }, [database, diveId]),
  );
  if (load.status !== 'ready' || !load.data)
    return <PendingDivesScreen title="Edit dive" load={load} />;
  return <DiveForm {...load.data} onSaved={() => navigation.goBack()} />;
}
