// A titled card of labelled values. A value with no lines reads "Not recorded".
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { type FactGroup, NOT_RECORDED } from '@/src/report/facts';
import { spacing } from '@/src/ui/tokens';

interface FactCardProps {
  group: FactGroup;
  isLargeText?: boolean;
}

export function FactCard({ group, isLargeText = false }: FactCardProps): ReactElement | null {
  const styles = useStyles();
  const isStacked = useIsLargeText() || isLargeText;
  if (group.facts.length === 0) return null;

  return (
    <CardContainer style={styles.card}>
      <AppText role="heading" variant="eyebrow" color="secondaryText">
        {group.title}
      </AppText>
      {group.facts.map(({ label, lines, isAlert }, factIndex) => (
        <View key={factIndex} accessible style={[styles.fact, !isStacked && styles.inlineFact]}>
          <AppText
            variant={isLargeText ? 'body' : 'caption'}
            color="secondaryText"
            style={!isStacked && styles.inlineLabel}
          >
            {label}
          </AppText>
          <View style={[styles.lines, !isStacked && styles.inlineLines]}>
            {lines.length === 0 && (
              <AppText variant={isLargeText ? 'readAloud' : 'body'} color="secondaryText">
                {NOT_RECORDED}
              </AppText>
            )}
            {lines.map((line, lineIndex) => (
              <AppText
                key={lineIndex}
                variant={isLargeText ? 'instruction' : 'bodyStrong'}
                color={isAlert ? 'emergency' : 'text'}
              >
                {line}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </CardContainer>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: spacing.sm },
  fact: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: palette.border },
  inlineFact: { flexDirection: 'row', gap: spacing.md },
  inlineLabel: { width: '32%', paddingTop: spacing.xxs },
  lines: { gap: spacing.xs },
  inlineLines: { flex: 1 },
}));
