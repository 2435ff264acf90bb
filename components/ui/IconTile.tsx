// An icon, or a step number, in a tinted rounded square.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { radius, type Tone } from '@/src/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName | number;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[tone].tint }]}>
      {typeof icon === 'number' ? (
        <AppText variant="heading" color={tone} allowFontScaling={false}>
          {icon}
        </AppText>
      ) : (
        <Icon name={icon} size="large" color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.icon,
  },
});
