// The editor of the casualty's symptoms: chips, and a line for anything else.
import { type ReactElement, useState } from 'react';

import { ChipRow, ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import {
  changeDetails,
  type IncidentChanges,
  MAX_DETAIL_LENGTH,
} from '@/src/callScript/incidentChanges';
import { listSymptomChoices } from '@/src/callScript/symptoms';
import type { CasualtyDetails } from '@/src/incident/casualtyDetails';
import type { Incident } from '@/src/incident/incident';

import { EditorSheet } from './EditorSheet';

interface SymptomSheetProps {
  incident: Incident;
  onSave: (changes: IncidentChanges) => void;
  onClose: () => void;
}

export function SymptomSheet({ incident, onSave, onClose }: SymptomSheetProps): ReactElement {
  const [edits, setEdits] = useState<CasualtyDetails | null>(null);
  const { symptomKeys = [], otherSymptoms = '' } = { ...incident.details, ...edits };

  function toggleSymptom(toggledKey: string): void {
    const nextKeys = symptomKeys.includes(toggledKey)
      ? symptomKeys.filter((key) => key !== toggledKey)
      : [...symptomKeys, toggledKey];
    setEdits({ ...edits, symptomKeys: nextKeys });
  }

  function saveSymptoms(): void {
    onSave(
      changeDetails(incident, { symptomKeys, otherSymptoms: otherSymptoms.trim() || undefined }),
    );
  }

  return (
    <EditorSheet
      title="What is wrong?"
      isDirty={edits !== null}
      onSave={saveSymptoms}
      onClose={onClose}
    >
      <ChipRow>
        {listSymptomChoices(incident.diverInvolved, symptomKeys).map(({ key, label }) => (
          <ChoiceChip
            key={key}
            label={label}
            isSelected={symptomKeys.includes(key)}
            onPress={() => toggleSymptom(key)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Anything else"
        hint="Where is it, and is it getting better or worse?"
        maxLength={MAX_DETAIL_LENGTH}
        value={otherSymptoms}
        onChangeText={(text) => setEdits({ ...edits, otherSymptoms: text })}
      />
    </EditorSheet>
  );
}
