// A card-like row that leads somewhere: icon, title, subtitle and chevron.
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { useCardStyles } from './CardContainer';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressTarget } from './PressTarget';

interface NavigationRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName | number;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** Defaults to "title, subtitle". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function NavigationRow({
  title,
  onPress,
  subtitle,
  icon,
  tone,
  accessory,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
}: NavigationRowProps): ReactElement {
  const { card } = useCardStyles();
  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[card, styles.row, style]}
    >
      {icon !== undefined && <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory ?? <Icon name="chevron-forward" color="secondaryText" />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1 },
});
