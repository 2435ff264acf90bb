// A decorative Ionicons glyph, hidden from screen readers.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { usePalette } from '@/src/hooks/usePalette';
import { type ForegroundColor, resolveForegroundColor } from '@/src/ui/resolveForegroundColor';
import { iconSize } from '@/src/ui/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ForegroundColor;
}

export function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={resolveForegroundColor(palette, color)}
    />
  );
}
