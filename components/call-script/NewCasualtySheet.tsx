// Confirms closing the open incident and starting one for another casualty.
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { copySceneDetails } from '@/src/callScript/incidentChanges';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useServices } from '@/src/context/ServicesContext';
import { useScriptIncident } from '@/src/hooks/useScriptIncident';

export function NewCasualtySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { clock } = useServices();
  const incidentStore = useIncidentStore();
  const { incident } = useScriptIncident();

  function startNewIncident(): void {
    incidentStore.closeIncidentForNewCasualty();
    incidentStore.updateIncident(copySceneDetails(incident, clock.getTimestamp().epochMs));
    onClose();
  }

  return (
    <ConfirmSheet
      title="A different person?"
      message="This closes the open incident and starts a new one. The old record stays under Past incidents."
      confirmLabel="Start new"
      onConfirm={startNewIncident}
      onCancel={onClose}
    />
  );
}
