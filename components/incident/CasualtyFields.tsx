// The two questions that identify a casualty, for starting or editing an incident.
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import { TileGrid } from '@/components/ui/TileGrid';

interface CasualtyFieldsProps {
  diverInvolved: boolean | null;
  onChangeDiverInvolved: (diverInvolved: boolean) => void;
  labelText: string;
  onChangeLabelText: (labelText: string) => void;
}

export function CasualtyFields({
  diverInvolved,
  onChangeDiverInvolved,
  labelText,
  onChangeLabelText,
}: CasualtyFieldsProps): ReactElement {
  return (
    <>
      <CardContainer>
        <AppText variant="instruction">Diver involved?</AppText>
        <AppText color="secondaryText">
          Choose Yes if the person who is hurt or ill has been diving. It changes what you say on
          the call.
        </AppText>
        <TileGrid columnCount={2}>
          <ChoiceChip
            role="radio"
            label="Yes"
            isSelected={diverInvolved === true}
            onPress={() => onChangeDiverInvolved(true)}
          />
          <ChoiceChip
            role="radio"
            label="No"
            isSelected={diverInvolved === false}
            onPress={() => onChangeDiverInvolved(false)}
          />
        </TileGrid>
      </CardContainer>
      <CardContainer>
        <TextField
          label="Name or description"
          labelNote="Optional"
          placeholder="For example, blue wetsuit"
          maxLength={60}
          autoCorrect={false}
          returnKeyType="done"
          value={labelText}
          onChangeText={onChangeLabelText}
        />
      </CardContainer>
    </>
  );
}
