// Advice for the caller that is not read aloud, with its sources.
import type { ReactElement } from 'react';

import { CitationChips } from '@/components/first-aid/CitationChips';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import type { CallGuidance } from '@/src/callScript/callGuidance';

export function GuidanceCard({
  title,
  guidance,
}: {
  title: string;
  guidance: CallGuidance;
}): ReactElement {
  return (
    <CardContainer>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {title}
      </AppText>
      {guidance.texts.map((text) => (
        <AppText key={text}>{text}</AppText>
      ))}
      <CitationChips sourceIds={guidance.sourceIds} />
    </CardContainer>
  );
}
