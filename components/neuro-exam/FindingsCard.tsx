// The summary's headline. Any abnormal result prompts the call, even one that has since eased,
// and the absence of one is never presented as reassurance.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { useCallNumbers, useDialer } from '@/src/context/CallNumbersContext';
import { getLocalTarget } from '@/src/emergencyNumbers/callTargets';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { usePalette } from '@/src/hooks/usePalette';
import { NEURO_GUIDANCE, NEURO_STEPS } from '@/src/neuroExam/examContent';
import {
  countExaminedSteps,
  listAbnormalFindings,
  type StampedNeuroResult,
} from '@/src/neuroExam/neuroResults';
import { formatClockTime } from '@/src/time/timestamp';

import { CitedStatements } from './CitedStatements';
import { FirstAidLinks } from './FirstAidLinks';

export function FindingsCard({ results }: { results: StampedNeuroResult[] }): ReactElement {
  const palette = usePalette();
  const localTarget = getLocalTarget(useCallNumbers().callNumbers);
  const { dialTarget } = useDialer();
  const findings = listAbnormalFindings(results);

  if (findings.length === 0) {
    return (
      <CardContainer>
        <View>
          <AppText role="heading" variant="instruction">
            Keep watching them
          </AppText>
          <AppText color="secondaryText">
            {countExaminedSteps(results)} of {NEURO_STEPS.length} steps tested. None marked
            abnormal.
          </AppText>
        </View>
        <CitedStatements statements={[NEURO_GUIDANCE.limitation]} variant="bodyStrong" />
      </CardContainer>
    );
  }
  return (
    <CardContainer style={{ borderColor: palette.emergency.text }}>
      <AppText role="heading" variant="instruction" color="emergency">
        Call for help now
      </AppText>
      {findings.map(({ title, abnormal, laterNormal }) => (
        <View key={title}>
          <AppText variant="bodyStrong">
            {title}: abnormal at {formatClockTime(abnormal.at)}
            {laterNormal && `, normal at ${formatClockTime(laterNormal.at)}`}
          </AppText>
          {abnormal.note ? <AppText color="secondaryText">{abnormal.note}</AppText> : null}
        </View>
      ))}
      <ActionButton
        label={`Call ${formatPhoneNumber(localTarget.number)}`}
        icon="call"
        tone="emergency"
        onPress={() => dialTarget(localTarget)}
      />
      <CitedStatements statements={[NEURO_GUIDANCE.newSign]} />
      <FirstAidLinks />
    </CardContainer>
  );
}
