// Fills a screen while its content loads.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';

export function LoadingMessage({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.primary.text} />
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
