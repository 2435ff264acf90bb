// A titled card of labelled values. Those that were not recorded are named together at its foot.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { type Fact, type FactGroup, NOT_RECORDED } from '@/src/report/facts';
import { spacing } from '@/src/ui/tokens';

interface FactCardProps {
  group: FactGroup;
  isEnlarged?: boolean;
}

export function FactCard({
  group: { title, facts },
  isEnlarged = false,
}: FactCardProps): ReactElement | null {
  const styles = useStyles();
  if (facts.length === 0) return null;

  const recordedFacts = facts.filter(({ lines }) => lines.length > 0);
  const missingLabels = facts.filter(({ lines }) => lines.length === 0).map(({ label }) => label);
  return (
    <CardContainer style={styles.card}>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {title}
      </AppText>
      {recordedFacts.map((fact) => (
        <FactRow key={fact.label} fact={fact} isEnlarged={isEnlarged} />
      ))}
      {missingLabels.length > 0 && (
        <View accessible style={styles.row}>
          <AppText variant={isEnlarged ? 'bodyStrong' : 'label'} color="secondaryText">
            {NOT_RECORDED}
          </AppText>
          <AppText variant={isEnlarged ? 'bodyLarge' : 'caption'} color="secondaryText">
            {missingLabels.join('\u00A0· ')}
          </AppText>
        </View>
      )}
    </CardContainer>
  );
}

function FactRow({ fact, isEnlarged }: { fact: Fact; isEnlarged: boolean }): ReactElement {
  const styles = useStyles();
  const isInline = !useIsLargeText() && !isEnlarged;
  return (
    <View accessible style={[styles.row, isInline && styles.inlineRow]}>
      <AppText
        variant={isEnlarged ? 'body' : 'caption'}
        color="secondaryText"
        style={isInline && styles.inlineLabel}
      >
        {fact.label}
      </AppText>
      <View style={[styles.lines, isInline && styles.inlineLines]}>
        {fact.lines.map((line, lineIndex) => (
          <AppText
            key={lineIndex}
            variant={isEnlarged ? 'instruction' : 'bodyStrong'}
            color={fact.isAlert ? 'emergency' : 'text'}
          >
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: spacing.sm },
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: palette.border },
  inlineRow: { flexDirection: 'row', gap: spacing.md },
  inlineLabel: { width: '32%', paddingTop: spacing.xxs },
  lines: { gap: spacing.xs },
  inlineLines: { flex: 1 },
}));
