// A text-only button. Its hit area extends beyond the text to the minimum target size.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  tone = 'primary',
}: TextLinkProps): ReactElement {
  return (
    <PressTarget
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon name={icon} size="small" color={tone} />}
      <AppText variant="label" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const HIT_AREA_OVERHANG = 10;

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -HIT_AREA_OVERHANG,
    paddingVertical: HIT_AREA_OVERHANG,
  },
});
