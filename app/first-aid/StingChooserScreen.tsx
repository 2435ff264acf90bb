// Leads from the animal or the wound that was seen to the card with the right treatment.
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { StingChoiceTile } from '@/components/first-aid/StingChoiceTile';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TileGrid } from '@/components/ui/TileGrid';
import {
  ANIMAL_CHOICES,
  SIGN_CHOICES,
  UNKNOWN_JELLYFISH_CARD_KEYS,
} from '@/src/cards/stingChoices';

const CHOICE_LISTS = [
  { label: 'The animal', value: ANIMAL_CHOICES },
  { label: 'Only the signs', value: SIGN_CHOICES },
];

export function StingChooserScreen({ navigation }: ScreenProps<'StingChooser'>): ReactElement {
  const [choices, setChoices] = useState(ANIMAL_CHOICES);
  const [isAskingRegion, setIsAskingRegion] = useState(false);

  function openCard(cardKey: string): void {
    setIsAskingRegion(false);
    navigation.navigate('Card', { cardKey });
  }

  const regionSheet = (
    <Sheet title="Are you in the tropics?" onClose={() => setIsAskingRegion(false)}>
      <AppText color="secondaryText">
        In tropical water, treat an unknown jellyfish as a box jellyfish.
      </AppText>
      <ActionButton
        label="Yes, or not sure"
        onPress={() => openCard(UNKNOWN_JELLYFISH_CARD_KEYS.tropical)}
      />
      <ActionButton
        label="No, not the tropics"
        appearance="outline"
        onPress={() => openCard(UNKNOWN_JELLYFISH_CARD_KEYS.elsewhere)}
      />
    </Sheet>
  );

  return (
    <ScreenLayout
      eyebrow="Stings and bites"
      title="What did you see?"
      header={
        <SegmentedControl
          accessibilityLabel="What you saw"
          options={CHOICE_LISTS}
          value={choices}
          onChange={setChoices}
        />
      }
      sheet={isAskingRegion && regionSheet}
    >
      <Notice message="Treatments differ, so choose the closest match. In any doubt, call for help." />
      <TileGrid columnCount={2}>
        {choices.map((choice) => (
          <StingChoiceTile
            key={choice.label}
            choice={choice}
            onPress={() => (choice.cardKey ? openCard(choice.cardKey) : setIsAskingRegion(true))}
          />
        ))}
      </TileGrid>
    </ScreenLayout>
  );
}
