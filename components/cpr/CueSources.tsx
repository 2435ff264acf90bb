// The citations of the prompter's cues, kept below the controls.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CitationChips } from '@/components/first-aid/CitationChips';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprAge } from '@/src/cards/types';
import { BREATH_CUES, CPR_GUIDANCE } from '@/src/cpr/guidance';

export function CueSources({ age }: { age: CprAge }): ReactElement {
  const citedCues = [
    { label: 'On their back', sourceIds: CPR_GUIDANCE.onBack.sourceIds },
    { label: 'Hands and depth', sourceIds: getCprFigures(age).sourceIds },
    { label: 'Head, nose and mouth for a breath', sourceIds: BREATH_CUES[age].sourceIds },
    { label: 'How much to blow', sourceIds: CPR_GUIDANCE.blow.sourceIds },
    { label: 'Sending for the AED', sourceIds: CPR_GUIDANCE.fetchAed.sourceIds },
  ];
  return (
    <>
      <SectionLabel>Sources</SectionLabel>
      <CardContainer>
        {citedCues.map(({ label, sourceIds }) => (
          <View key={label}>
            <AppText variant="label">{label}</AppText>
            <CitationChips sourceIds={sourceIds} />
          </View>
        ))}
      </CardContainer>
    </>
  );
}
