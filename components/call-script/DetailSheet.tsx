// Opens the editor of one script value, and saves the result on the incident.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { createDetailForm } from '@/src/callScript/detailForms';
import {
  changeDetails,
  changeLastDive,
  type IncidentChanges,
} from '@/src/callScript/incidentChanges';
import type { ScriptField } from '@/src/callScript/scriptLine';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useScriptIncident } from '@/src/hooks/useScriptIncident';

import { DetailFormSheet } from './DetailFormSheet';
import { SymptomSheet } from './SymptomSheet';
import { TimeSheet } from './TimeSheet';

export function DetailSheet({
  field,
  onClose,
}: {
  field: ScriptField;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { incident, saveChanges } = useScriptIncident();
  const depthUnit = useDepthUnit();
  const { onsetAtMs, lastDive } = incident.details;

  function saveAndClose(changes: IncidentChanges): void {
    saveChanges(changes);
    onClose();
  }

  function attachDives(): void {
    onClose();
    navigation.navigate('IncidentDives', { incidentId: incident.id });
  }

  switch (field) {
    case 'symptoms':
      return <SymptomSheet incident={incident} onSave={saveAndClose} onClose={onClose} />;
    case 'onset':
      return (
        <TimeSheet
          title="When did it begin?"
          savedTimeMs={onsetAtMs}
          onSave={(timeMs) => saveAndClose(changeDetails(incident, { onsetAtMs: timeMs }))}
          onClose={onClose}
        />
      );
    case 'surfacing':
      return (
        <TimeSheet
          title="When did they surface?"
          savedTimeMs={lastDive?.surfacedAtMs}
          onSave={(timeMs) => saveAndClose(changeLastDive(incident, { surfacedAtMs: timeMs }))}
          onClose={onClose}
        />
      );
    default:
      return (
        <DetailFormSheet
          form={createDetailForm(field, incident, depthUnit)}
          alternative={
            field === 'diveProfile' && (
              <ActionButton
                label="Attach their dives"
                icon="analytics"
                appearance="tint"
                onPress={attachDives}
              />
            )
          }
          onSave={saveAndClose}
          onClose={onClose}
        />
      );
  }
}
