// A figure under its upper-case label.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';

export function Metric({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.metric}>
      <AppText variant="eyebrow" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ metric: { gap: spacing.xxs } });
