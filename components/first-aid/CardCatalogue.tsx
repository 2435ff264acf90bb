// The grid of life-saving guides, above every card in its group.
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { listCardGroups } from '@/src/cards/catalogue';

import { CardRow } from './CardRow';
import { StingChooserRow } from './StingChooserRow';

const GUIDES = [
  { cardKey: 'cpr-adult', title: 'Not breathing', subtitle: 'CPR and AED', icon: 'heart' },
  { cardKey: 'drowning', title: 'Pulled from water', subtitle: 'Drowning', icon: 'help-buoy' },
  {
    cardKey: 'decompression-illness',
    title: 'Unwell after a dive',
    subtitle: 'The bends',
    icon: 'body',
  },
  {
    cardKey: 'severe-bleeding',
    title: 'Heavy bleeding',
    subtitle: 'Pressure, tourniquet',
    icon: 'water',
  },
  {
    cardKey: 'choking-adult-child',
    title: 'Choking',
    subtitle: 'Back blows, thrusts',
    icon: 'hand-left',
  },
  {
    cardKey: 'anaphylaxis',
    title: 'Allergic reaction',
    subtitle: 'Adrenaline injector',
    icon: 'eyedrop',
  },
] as const;

export function CardCatalogue(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <TileGrid columnCount={2}>
        {GUIDES.map(({ cardKey, ...tileProps }) => (
          <ActionTile
            key={cardKey}
            {...tileProps}
            tone="emergency"
            onPress={() => navigation.navigate('Card', { cardKey })}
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
}
