// Confirms deleting a closed incident, then leaves its screen.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIncidentStore } from '@/src/context/IncidentContext';

interface DeleteIncidentSheetProps {
  incidentId: string;
  onCancel: () => void;
}

export function DeleteIncidentSheet({
  incidentId,
  onCancel,
}: DeleteIncidentSheetProps): ReactElement {
  const navigation = useNavigation();
  const incidentStore = useIncidentStore();

  function deleteIncident(): void {
    incidentStore.deleteIncident(incidentId);
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title="Delete this incident?"
      message="Its timeline, exam results and attached dives will be removed from this phone. This cannot be undone."
      confirmLabel="Delete incident"
      onCancel={onCancel}
      onConfirm={deleteIncident}
    />
  );
}
