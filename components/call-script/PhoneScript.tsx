// The Phone tab: the script, what else the doctor may ask, and what the doctor has said.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { buildPhoneScript } from '@/src/callScript/buildPhoneScript';
import { HOTLINE_ADVICE } from '@/src/callScript/callGuidance';
import type { ScriptField, ScriptInput } from '@/src/callScript/scriptLine';

import { DiverQuestion } from './DiverQuestion';
import { DoctorNoteList } from './DoctorNotes';
import { GuidanceCard } from './GuidanceCard';
import { ScriptCard } from './ScriptCard';

interface PhoneScriptProps {
  input: ScriptInput;
  onEdit: (field: ScriptField) => void;
}

export function PhoneScript({ input, onEdit }: PhoneScriptProps): ReactElement {
  const navigation = useNavigation();
  const { id: incidentId, diverInvolved } = input.incident;
  return (
    <>
      {diverInvolved === null && <DiverQuestion />}
      <ScriptCard paragraphs={buildPhoneScript(input)} onEdit={onEdit} />
      <DoctorNoteList />
      {diverInvolved && (
        <>
          <NavigationRow
            title="Their recent dives"
            subtitle={
              input.incident.details.lastDive?.attachedDive
                ? 'Attached. Open to read them out'
                : 'Attach them from a log or dive computer'
            }
            icon="analytics"
            onPress={() => navigation.navigate('IncidentDives', { incidentId })}
          />
          <GuidanceCard title="On the hotline" advice={HOTLINE_ADVICE} />
        </>
      )}
      {diverInvolved !== null && <DiverQuestion />}
    </>
  );
}
