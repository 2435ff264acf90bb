// Advice for the caller that is not read aloud, each sentence with its sources.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CitationLine } from '@/components/first-aid/CitationLine';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { CallAdvice } from '@/src/callScript/callGuidance';

export function GuidanceCard({
  title,
  advice,
}: {
  title: string;
  advice: CallAdvice[];
}): ReactElement {
  return (
    <CardContainer>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {title}
      </AppText>
      {advice.map(({ text, factKey, sourceIds }) => (
        <View key={factKey}>
          <AppText>{text}</AppText>
          <CitationLine sourceIds={sourceIds} />
        </View>
      ))}
    </CardContainer>
  );
}
