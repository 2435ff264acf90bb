// One step of the exam. Nothing is selected until the user presses an outcome.
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StepProgress } from '@/components/ui/StepProgress';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { NEURO_STEPS } from '@/src/neuroExam/examContent';
import type { StampedNeuroResult } from '@/src/neuroExam/neuroResults';
import { spacing } from '@/src/ui/tokens';

import { AbnormalSheet } from './AbnormalSheet';
import { AbnormalSigns } from './AbnormalSigns';
import { NoteField } from './NoteField';
import { OutcomeBadge } from './OutcomeBadge';
import { OutcomeButtons } from './OutcomeButtons';
import { SavedResultLine } from './SavedResultLine';
import { StepInstructions } from './StepInstructions';

interface ExamStepProps {
  exam: NeuroExam;
  stepIndex: number;
  sheet: ReactNode;
}

export function ExamStep({ exam, stepIndex, sheet }: ExamStepProps): ReactElement {
  const [isAbnormalSheetOpen, setIsAbnormalSheetOpen] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const step = NEURO_STEPS[stepIndex];
  const earlierResult = exam.results.findLast(({ stepKey }) => stepKey === step.key);

  // The signs are needed to answer, so they scroll only where the footer would fill the screen.
  const areSignsInFooter = !isLargeText && !(isShortScreen && step.standingWarning);
  const abnormalSigns = <AbnormalSigns signs={step.abnormalSigns} />;

  return (
    <ScreenLayout
      eyebrow={`Neuro · ${stepIndex + 1} of ${NEURO_STEPS.length}`}
      title={step.title}
      titleAccessory={
        <IconButton
          icon="list"
          accessibilityLabel="All steps"
          onPress={() => exam.changePosition(null)}
        />
      }
      header={<StepProgress stepIndex={stepIndex} stepCount={NEURO_STEPS.length} />}
      // On a small phone the buttons and the keyboard together would hide the note.
      footer={
        !isKeyboardVisible && (
          <>
            {areSignsInFooter && abnormalSigns}
            <OutcomeButtons
              step={step}
              onSave={exam.saveResult}
              onAbnormal={() => setIsAbnormalSheetOpen(true)}
            />
          </>
        )
      }
      sheet={
        sheet ??
        (isAbnormalSheetOpen && (
          <AbnormalSheet exam={exam} step={step} onClose={() => setIsAbnormalSheetOpen(false)} />
        ))
      }
    >
      <SavedResultLine exam={exam} />
      {earlierResult && <EarlierResult result={earlierResult} />}
      <StepInstructions step={step} />
      {!areSignsInFooter && abnormalSigns}
      <NoteField exam={exam} />
    </ScreenLayout>
  );
}

function EarlierResult({ result }: { result: StampedNeuroResult }): ReactElement {
  return (
    <CardContainer style={styles.earlierResult}>
      <View style={styles.earlierOutcome}>
        <AppText variant="label" color="secondaryText">
          Earlier result
        </AppText>
        <OutcomeBadge result={result} />
      </View>
      {result.note ? <AppText variant="caption">{result.note}</AppText> : null}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  earlierResult: { gap: spacing.xs, paddingVertical: spacing.sm },
  earlierOutcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
