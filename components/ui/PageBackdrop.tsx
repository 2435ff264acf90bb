// The page colour with its faint circles. The root layout and each screen draw the same picture
// at the same window position, so it runs unbroken from behind the call bar into the screen.
import { createContext, type ReactElement, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius } from '@/src/ui/tokens';

/** The distance from the top of the window to the view that holds the backdrop. */
export const BackdropOffsetContext = createContext(0);

export function PageBackdrop(): ReactElement {
  const styles = useStyles();
  const offset = useContext(BackdropOffsetContext);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={[styles.circle, { top: -130 - offset, right: -110 }]} />
      <View style={[styles.circle, { top: height / 2 - offset, left: -170 }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: palette.page,
  },
  circle: {
    position: 'absolute',
    width: 300,
    height: 300,
    borderRadius: radius.pill,
    backgroundColor: palette.pageCircle,
  },
}));
