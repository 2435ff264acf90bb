// The words to say by phone or by radio, filled in from the open incident.
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyHeader, NewCasualtySheet } from '@/components/call-script/CasualtyHeader';
import { DetailSheet } from '@/components/call-script/DetailSheet';
import { DoctorNoteField } from '@/components/call-script/DoctorNotes';
import { PhoneScript } from '@/components/call-script/PhoneScript';
import { RadioScript } from '@/components/call-script/RadioScript';
import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ScriptField } from '@/src/callScript/scriptLine';
import { useLocation } from '@/src/context/LocationContext';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useLocationProblem } from '@/src/hooks/useLocationProblem';
import { useNow } from '@/src/hooks/useNow';
import { useScriptIncident } from '@/src/hooks/useScriptIncident';

const CHANNEL_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'radio', label: 'Radio' },
] as const;

export function CallScriptScreen({ navigation, route }: ScreenProps<'CallScript'>): ReactElement {
  const channel = route.params?.channel ?? 'phone';
  const [openSheet, setOpenSheet] = useState<ScriptField | 'newCasualty' | null>(null);
  const [noteText, setNoteText] = useState('');
  const { discardSheet } = useDiscardGuard(noteText.trim() !== '');
  const locationProblem = useLocationProblem();
  const input = {
    incident: useScriptIncident().incident,
    fix: useLocation().fix,
    depthUnit: useDepthUnit(),
    now: useNow(),
  };
  const Script = channel === 'phone' ? PhoneScript : RadioScript;

  // A swipe back would lose what is being typed in a sheet.
  useEffect(() => navigation.setOptions({ gestureEnabled: !openSheet }), [navigation, openSheet]);

  function renderSheet(): ReactNode {
    const closeSheet = (): void => setOpenSheet(null);
    if (discardSheet) return discardSheet;
    if (openSheet === 'newCasualty') return <NewCasualtySheet onClose={closeSheet} />;
    return openSheet && <DetailSheet field={openSheet} onClose={closeSheet} />;
  }

  return (
    <ScreenLayout
      eyebrow="Read this aloud"
      title="Call script"
      footer={channel === 'phone' && <DoctorNoteField text={noteText} onChangeText={setNoteText} />}
      sheet={renderSheet()}
    >
      <SegmentedControl
        accessibilityLabel="Calling by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={(value) => navigation.setParams({ channel: value })}
      />
      <IdleIncidentNotice />
      <CasualtyHeader onChangeCasualty={() => setOpenSheet('newCasualty')} />
      {locationProblem?.isAccessMissing && locationProblem.action && (
        <ActionButton icon="navigate" appearance="tint" {...locationProblem.action} />
      )}
      <Script input={input} onEdit={setOpenSheet} />
    </ScreenLayout>
  );
}
