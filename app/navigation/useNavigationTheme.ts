// The current palette in the shape that React Navigation takes.
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePalette } from '@/src/hooks/usePalette';
import { darkPalette } from '@/src/ui/tokens';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === darkPalette,
      colors: {
        primary: palette.primary.text,
        background: palette.page,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.emergency.fill,
      },
    }),
    [palette],
  );
}
