// A card-like button for a TileGrid. It is centred, or left-aligned when it has a subtitle.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { useCardStyles } from './CardContainer';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressTarget } from './PressTarget';

interface ActionTileProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  tone?: Tone;
}

export function ActionTile({
  title,
  icon,
  onPress,
  subtitle,
  tone,
}: ActionTileProps): ReactElement {
  const { card } = useCardStyles();
  return (
    <PressTarget
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={[card, styles.tile, !subtitle && styles.centered]}
    >
      <IconTile icon={icon} tone={tone} />
      {subtitle ? (
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
      ) : (
        <AppText variant="label" isCentered>
          {title}
        </AppText>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  centered: { alignItems: 'center', paddingHorizontal: spacing.xxs },
});
