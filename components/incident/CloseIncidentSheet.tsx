// Confirms closing the open incident, then shows its report with Home behind it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCprPrompter, useCprSession } from '@/src/context/CprSessionContext';
import { useIncidentStore } from '@/src/context/IncidentContext';

interface CloseIncidentSheetProps {
  incidentId: string;
  onDismiss: () => void;
}

export function CloseIncidentSheet({
  incidentId,
  onDismiss,
}: CloseIncidentSheetProps): ReactElement {
  const navigation = useNavigation();
  const incidentStore = useIncidentStore();
  const prompter = useCprPrompter();
  const isCprRunning = useCprSession() !== null;

  function closeIncident(): void {
    prompter.stopSession();
    incidentStore.closeIncident();
    // A screen below with unsaved text can prevent the reset, which leaves this screen in front.
    onDismiss();
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Report', params: { incidentId } }],
    });
  }

  return (
    <ConfirmSheet
      title={isCprRunning ? 'Stop CPR and close?' : 'Close this incident?'}
      message="Close it once someone else has taken over care. You can still share the report, but you cannot add to it."
      cancelLabel="Keep it open"
      confirmLabel="Close it"
      onCancel={onDismiss}
      onConfirm={closeIncident}
    />
  );
}
