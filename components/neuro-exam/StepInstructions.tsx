// One step's picture, what to do and what to take care over.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import type { NeuroStep } from '@/src/neuroExam/examContent';
import { spacing } from '@/src/ui/tokens';

import { CitedStatements, StatementPanel } from './CitedStatements';

export function StepInstructions({ step }: { step: NeuroStep }): ReactElement {
  const { standingWarning, instructions, cautions } = step;
  const isPictureFirst = !useIsShortScreen() && !standingWarning;
  // A step with several tests is set smaller, so that all of them are in view.
  const hasSeveralTests = instructions.length > 1;
  const picture = (
    <View style={(hasSeveralTests || cautions.length > 0) && isPictureFirst && styles.smallPicture}>
      <Illustration imageRef={step.imageRef} />
    </View>
  );

  return (
    <CardContainer style={styles.card}>
      {standingWarning && (
        <StatementPanel
          title="Only if it is safe to stand"
          tone="emergency"
          statements={[standingWarning, ...cautions]}
        />
      )}
      {isPictureFirst && picture}
      <View style={styles.instructions}>
        <AppText variant="eyebrow" color="primary">
          {hasSeveralTests ? `${instructions.length} things to do` : 'Do this'}
        </AppText>
        <CitedStatements
          statements={instructions}
          variant={hasSeveralTests ? 'button' : 'instruction'}
          isNumbered={hasSeveralTests}
        />
      </View>
      {!standingWarning && cautions.length > 0 && (
        <StatementPanel tone="primary" statements={cautions} />
      )}
      {!isPictureFirst && picture}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  smallPicture: { alignSelf: 'center', width: '64%' },
  instructions: { gap: spacing.xs, padding: spacing.xs },
});
