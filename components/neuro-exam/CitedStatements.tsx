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
  /** The variant of the first statement. */
  leadVariant?: TextVariant;
}

export function CitedStatements({
  statements,
  leadVariant = 'body',
}: CitedStatementsProps): ReactElement {
  return (
    <View style={styles.statements}>
      {statements.map(({ text, sourceIds }, index) => {
        const isCitedBelow = sourceIds.join() === statements.at(index + 1)?.sourceIds.join();
        return (
          <View key={text}>
            <AppText variant={index === 0 ? leadVariant : 'body'}>{text}</AppText>
            {!isCitedBelow && <CitationLine sourceIds={sourceIds} />}
          </View>
        );
      })}
    </View>
  );
}

interface StatementPanelProps {
  title: string;
  tone: Tone;
  statements: Statement[];
}

export function StatementPanel({ title, tone, statements }: StatementPanelProps): ReactElement {
  const { tint, border } = usePalette()[tone];
  return (
    <View style={[styles.panel, { backgroundColor: tint, borderColor: border }]}>
      <AppText role="heading" variant="bodyStrong" color={tone}>
        {title}
      </AppText>
      <CitedStatements statements={statements} />
    </View>
  );
}

const styles = StyleSheet.create({
  statements: { gap: spacing.sm },
  panel: { gap: spacing.xxs, padding: spacing.md, borderRadius: radius.icon, borderWidth: 1 },
});
