// Edits the open incident's diver flag and casualty label. Each change is saved as it is made.
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useIncidentStore } from '@/src/context/IncidentContext';
import type { Incident } from '@/src/incident/incident';

import { CasualtyFields } from './CasualtyFields';

interface CasualtySheetProps {
  incident: Incident;
  onClose: () => void;
}

export function CasualtySheet({ incident, onClose }: CasualtySheetProps): ReactElement {
  const incidentStore = useIncidentStore();
  const [labelText, setLabelText] = useState(incident.casualtyLabel ?? '');

  function changeLabelText(nextText: string): void {
    setLabelText(nextText);
    incidentStore.updateIncident({ casualtyLabel: nextText.trim() || null });
  }

  return (
    <Sheet
      title="Casualty"
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <CasualtyFields
        diverInvolved={incident.diverInvolved}
        onChangeDiverInvolved={(diverInvolved) => incidentStore.updateIncident({ diverInvolved })}
        labelText={labelText}
        onChangeLabelText={changeLabelText}
      />
    </Sheet>
  );
}
