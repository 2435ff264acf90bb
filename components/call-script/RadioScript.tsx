// The Radio tab: the MAYDAY and PAN-PAN calls on the distress channel.
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Notice } from '@/components/ui/Notice';
import { buildRadioScript, type RadioCall } from '@/src/callScript/buildRadioScript';
import { RADIO_CALLS } from '@/src/callScript/callGuidance';
import type { ScriptField, ScriptInput } from '@/src/callScript/scriptLine';
import { DISTRESS_CHANNEL } from '@/src/emergencyNumbers/regions';

import { GuidanceCard } from './GuidanceCard';
import { OutOfRegionPlanNotice } from './OutOfRegionPlanNotice';
import { ScriptCard } from './ScriptCard';

interface RadioScriptProps {
  input: ScriptInput;
  onEdit: (field: ScriptField) => void;
}

export function RadioScript({ input, onEdit }: RadioScriptProps): ReactElement {
  const [selectedCall, setSelectedCall] = useState<RadioCall>('mayday');
  const { purpose, adviceBefore, adviceAfter } = RADIO_CALLS[selectedCall];
  const planChannel = input.incident.plan?.radioChannel;
  return (
    <>
      <ButtonRow>
        {(['mayday', 'panPan'] as const).map((call) => (
          <ChoiceChip
            key={call}
            role="radio"
            label={RADIO_CALLS[call].label}
            isSelected={call === selectedCall}
            onPress={() => setSelectedCall(call)}
          />
        ))}
      </ButtonRow>
      <AppText variant="caption" color="secondaryText" isCentered>
        {purpose}
      </AppText>
      <Notice
        tone={selectedCall === 'mayday' ? 'emergency' : 'warning'}
        icon="radio"
        title={`VHF channel ${DISTRESS_CHANNEL}`}
        message={adviceBefore.map(({ text }) => text).join(' ')}
      />
      {!input.incident.details.vessel && <OutOfRegionPlanNotice />}
      <ScriptCard paragraphs={buildRadioScript(input, selectedCall)} onEdit={onEdit} />
      <GuidanceCard title="Step by step" advice={[...adviceBefore, ...adviceAfter]} />
      {planChannel && planChannel !== DISTRESS_CHANNEL && (
        <Notice
          tone="primary"
          icon="boat"
          message={`Your plan’s working channel is ${planChannel}. Call for help on ${DISTRESS_CHANNEL} first.`}
        />
      )}
    </>
  );
}
