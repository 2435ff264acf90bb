// The words to say by phone or by radio, filled in from the open incident.
import { type ReactElement, type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CasualtyHeader } from '@/components/call-script/CasualtyHeader';
import { DetailSheet } from '@/components/call-script/DetailSheet';
import { DoctorNoteField } from '@/components/call-script/DoctorNotes';
import { NewCasualtySheet } from '@/components/call-script/NewCasualtySheet';
import { ScriptContent } from '@/components/call-script/ScriptContent';
import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ScriptField } from '@/src/callScript/scriptLine';

const CHANNEL_OPTIONS = [
  { value: 'phone', label: 'Phone' },
  { value: 'radio', label: 'Radio' },
] as const;

export function CallScriptScreen({ navigation, route }: ScreenProps<'CallScript'>): ReactElement {
  const channel = route.params?.channel ?? 'phone';
  const [openSheet, setOpenSheet] = useState<ScriptField | 'newCasualty' | null>(null);
  const [noteText, setNoteText] = useState('');
  const { discardSheet } = useDiscardGuard(noteText.trim() !== '');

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
      <ScriptContent channel={channel} onEdit={setOpenSheet} />
    </ScreenLayout>
  );
}
