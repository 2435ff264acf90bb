// Asks for, or changes, the flag that chooses the version of the script.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useScriptIncident } from '@/src/hooks/useScriptIncident';

export function DiverQuestion(): ReactElement {
  const { incident, saveChanges } = useScriptIncident();
  return (
    <CardContainer>
      <AppText variant="bodyStrong">Has the casualty been diving?</AppText>
      <ButtonRow>
        {[true, false].map((diverInvolved) => (
          <ChoiceChip
            key={String(diverInvolved)}
            role="radio"
            label={diverInvolved ? 'Yes' : 'No'}
            isSelected={incident.diverInvolved === diverInvolved}
            onPress={() => saveChanges({ diverInvolved })}
          />
        ))}
      </ButtonRow>
    </CardContainer>
  );
}
