// Shows the latest stand-in notice for a few seconds.
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { useStore } from '@/src/hooks/useStore';
import { radius, spacing } from '@/src/ui/tokens';

import { standInNotice } from './standInNotice';

const DISPLAY_DURATION_MS = 4000;

export function StandInToast(): ReactElement | null {
  const styles = useStyles();
  const notice = useStore(standInNotice);

  useEffect(() => {
    const timer = setTimeout(() => standInNotice.setState(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View testID="dev-control" style={styles.toast}>
      <AppText variant="bodyStrong" color="onFill" isCentered>
        {notice}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 96,
    padding: spacing.lg,
    borderRadius: radius.icon,
    pointerEvents: 'none',
    backgroundColor: palette.neutral.fill,
  },
}));
