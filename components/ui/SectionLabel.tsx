// The small upper-case heading above a group of rows or cards.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/src/ui/tokens';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="eyebrow" color="secondaryText" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
