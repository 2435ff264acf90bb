// Statements with their sources. Neighbours with the same sources share one citation.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CitationLine } from '@/components/first-aid/CitationLine';
import { AppText } from '@/components/ui/AppText';
import type { Statement } from '@/src/cards/types';
import { usePalette } from '@/src/hooks/usePalette';
import { radius, spacing, type TextVariant, type Tone } from '@/src/ui/tokens';

interface CitedStatementsProps {
  statements: Statement[];
  variant?: TextVariant;
  isNumbered?: boolean;
}

export function CitedStatements({
  statements,
  variant = 'body',
  isNumbered = false,
}: CitedStatementsProps): ReactElement {
  return (
    <View style={styles.statements}>
      {statements.map(({ text, sourceIds }, index) => {
        const isCitedBelow = sourceIds.join() === statements.at(index + 1)?.sourceIds.join();
        return (
          <View key={text} style={styles.statement}>
            {isNumbered && (
              <AppText variant={variant} color="primary" isTabular>
                {index + 1}
              </AppText>
            )}
            <View style={styles.statementText}>
              <AppText variant={variant}>{text}</AppText>
              {!isCitedBelow && <CitationLine sourceIds={sourceIds} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

interface StatementPanelProps {
  title?: string;
  tone: Tone;
  statements: Statement[];
}

export function StatementPanel({ title, tone, statements }: StatementPanelProps): ReactElement {
  const { tint, border } = usePalette()[tone];
  return (
    <View style={[styles.panel, { backgroundColor: tint, borderColor: border }]}>
      {title ? (
        <AppText role="heading" variant="bodyStrong" color={tone}>
          {title}
        </AppText>
      ) : null}
      <CitedStatements statements={statements} />
    </View>
  );
}

const styles = StyleSheet.create({
  statements: { gap: spacing.sm },
  statement: { flexDirection: 'row', gap: spacing.sm },
  statementText: { flex: 1 },
  panel: { gap: spacing.xxs, padding: spacing.md, borderRadius: radius.icon, borderWidth: 1 },
});
