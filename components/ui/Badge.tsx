// A pill with a short status.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { tint, border } = usePalette()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
      {icon && <Icon name={icon} size="small" color={tone} />}
      <AppText variant="small" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
