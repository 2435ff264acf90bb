// Confirms closing the open incident, then shows its report with Home behind it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIncidentStore } from '@/src/context/IncidentContext';

interface CloseIncidentSheetProps {
  incidentId: string;
  onCancel: () => void;
}

export function CloseIncidentSheet({
  incidentId,
  onCancel,
}: CloseIncidentSheetProps): ReactElement {
  const navigation = useNavigation();
  const incidentStore = useIncidentStore();

  function closeIncident(): void {
    incidentStore.closeIncident();
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Report', params: { incidentId } }],
    });
  }

  return (
    <ConfirmSheet
      title="Close this incident?"
      message="Close it once someone else has taken over care. You can still share the report, but you cannot add to it."
      cancelLabel="Keep it open"
      confirmLabel="Close it"
      onCancel={onCancel}
      onConfirm={closeIncident}
    />
  );
}
