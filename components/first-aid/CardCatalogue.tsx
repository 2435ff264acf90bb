// The grid of life-saving guides, above every card in its group.
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { listCardGroups } from '@/src/cards/catalogue';

import { CardRow } from './CardRow';
import { StingChooserRow } from './StingChooserRow';

const GUIDES = [
  {
    params: { cardKey: 'cpr-adult' },
    title: 'Not breathing',
    subtitle: 'CPR and AED',
    icon: 'heart',
  },
  {
    params: { cardKey: 'drowning', stepKey: 'start-resuscitation' },
    title: 'Pulled from water',
    subtitle: 'Drowning',
    icon: 'help-buoy',
  },
  {
    params: { cardKey: 'decompression-illness' },
    title: 'Unwell after a dive',
    subtitle: 'The bends',
    icon: 'body',
  },
  {
    params: { cardKey: 'severe-bleeding' },
    title: 'Heavy bleeding',
    subtitle: 'Pressure, tourniquet',
    icon: 'water',
  },
  {
    params: { cardKey: 'choking-adult-child' },
    title: 'Choking',
    subtitle: 'Back blows, thrusts',
    icon: 'hand-left',
  },
  {
    params: { cardKey: 'anaphylaxis' },
    title: 'Allergic reaction',
    subtitle: 'Adrenaline injector',
    icon: 'eyedrop',
  },
] as const;

// Memoised, because the list screen stays mounted and renders again on every incident event.
export const CardCatalogue = memo(function CardCatalogue(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <TileGrid columnCount={2}>
        {GUIDES.map(({ params, ...tileProps }) => (
          <ActionTile
            key={params.cardKey}
            {...tileProps}
            tone="emergency"
            onPress={() => navigation.navigate('Card', params)}
          />
        ))}
      </TileGrid>
      <StingChooserRow />
      {listCardGroups().map((group) => (
        <Fragment key={group.key}>
          <SectionLabel>{group.title}</SectionLabel>
          {group.cards.map((card) => (
            <CardRow key={card.key} card={card} />
          ))}
        </Fragment>
      ))}
    </>
  );
});
