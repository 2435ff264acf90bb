// The bottom bar of an exam step.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import type { NeuroStep } from '@/src/neuroExam/examContent';
import { NEURO_OUTCOME_LABELS } from '@/src/neuroExam/neuroResults';
import { spacing } from '@/src/ui/tokens';

import { OUTCOME_APPEARANCES } from './OutcomeBadge';

interface OutcomeButtonsProps {
  step: NeuroStep;
  onSave: NeuroExam['saveResult'];
  onAbnormal: () => void;
}

const UNSAFE_TO_STAND = 'Unsafe to stand';

export function OutcomeButtons({ step, onSave, onAbnormal }: OutcomeButtonsProps): ReactElement {
  // Without this a double tap on Normal would also record the next step, untested.
  const isSettled = useIsSettled();
  const isLargeText = useIsLargeText();
  const isSingleRow = !isLargeText && !step.standingWarning;
  const sharedProps = {
    isDisabled: !isSettled,
    style: [styles.button, isSingleRow && styles.narrowButton],
    // The labels need the icons' room to stay side by side.
    ...((isLargeText || isSingleRow) && { icon: undefined }),
  };
  const notDoneButton = (
    <ActionButton
      label={NEURO_OUTCOME_LABELS.not_done}
      appearance="outline"
      {...sharedProps}
      onPress={() => onSave('not_done')}
    />
  );

  return (
    <>
      <ButtonRow>
        <ActionButton
          label={NEURO_OUTCOME_LABELS.normal}
          {...OUTCOME_APPEARANCES.normal}
          {...sharedProps}
          onPress={() => onSave('normal')}
        />
        <ActionButton
          label={NEURO_OUTCOME_LABELS.abnormal}
          {...OUTCOME_APPEARANCES.abnormal}
          {...sharedProps}
          onPress={onAbnormal}
        />
        {isSingleRow && notDoneButton}
      </ButtonRow>
      {!isSingleRow && (
        <View style={styles.row}>
          {notDoneButton}
          {step.standingWarning && (
            <ActionButton
              label={UNSAFE_TO_STAND}
              appearance="outline"
              {...sharedProps}
              onPress={() => onSave('not_done', [UNSAFE_TO_STAND])}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  narrowButton: { paddingHorizontal: spacing.xs },
});
