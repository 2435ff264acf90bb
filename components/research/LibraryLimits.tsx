// The kinds of question that the library does not answer, and whom to ask instead.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/src/ui/tokens';

const LIMITS = [
  {
    icon: 'pulse',
    subject: 'Symptoms someone has now',
    advice: 'Call with the buttons at the top',
  },
  { icon: 'flask', subject: 'Medicines and doses', advice: 'Ask a doctor or the dive hotline' },
  { icon: 'person', subject: 'Whether you are fit to dive', advice: 'See a diving doctor' },
] as const;

export function LibraryLimits(): ReactElement {
  return (
    <>
      <SectionLabel>What it does not answer</SectionLabel>
      <CardContainer style={styles.card}>
        {LIMITS.map(({ icon, subject, advice }) => (
          <View key={subject} accessible style={styles.row}>
            <IconTile icon={icon} tone="neutral" />
            <View style={styles.labels}>
              <AppText variant="bodyStrong">{subject}</AppText>
              <AppText variant="caption" color="secondaryText">
                {advice}
              </AppText>
            </View>
          </View>
        ))}
      </CardContainer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
