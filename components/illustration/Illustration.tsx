// A pictogram on its panel, with a text alternative for screen readers.
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import descriptionData from '@/assets/data/illustration-descriptions.json';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius } from '@/src/ui/tokens';

import { ILLUSTRATION_SOURCES } from './illustrationSources';

const DESCRIPTIONS: Record<string, string> = descriptionData;

// Limbs and water run off the edge of the viewBox, so the panel must have exactly its ratio.
const VIEW_BOX_ASPECT_RATIO = 326 / 190;

interface IllustrationProps {
  /** A file name in assets/illustrations/, without its extension. */
  imageRef: string;
  size?: 'full' | 'thumbnail';
}

export function Illustration({ imageRef, size = 'full' }: IllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      // A thumbnail sits in a labelled row, where TalkBack would make it a second focus stop.
      aria-hidden={size === 'thumbnail'}
      role="img"
      aria-label={DESCRIPTIONS[imageRef]}
      style={[styles.panel, styles[size]]}
    >
      <Image
        source={ILLUSTRATION_SOURCES[imageRef]}
        // Without a recyclingKey, the previous step's picture stays until this one is decoded.
        recyclingKey={imageRef}
        contentFit="contain"
        accessibilityLabel=""
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    aspectRatio: VIEW_BOX_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: palette.illustrationPanel,
  },
  full: { width: '100%', borderRadius: radius.icon },
  thumbnail: { width: 96, borderRadius: radius.small },
  image: { flex: 1 },
}));
