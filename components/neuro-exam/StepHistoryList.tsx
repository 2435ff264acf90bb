// One row for each step, with its results in time order. Pressing a row opens the step.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import type { NeuroExam } from '@/src/hooks/useNeuroExam';
import { createThemedStyles } from '@/src/hooks/usePalette';
import {
  listStepHistories,
  type NeuroTrend,
  type StampedNeuroResult,
  type StepHistory,
} from '@/src/neuroExam/neuroResults';
import { spacing, touchTarget } from '@/src/ui/tokens';

import { formatStampedOutcome, OutcomeBadge } from './OutcomeBadge';

const TREND_LABELS: Record<NeuroTrend, string> = {
  newly_abnormal: 'Worse: was normal',
  still_abnormal: 'Still abnormal',
  previously_abnormal: 'Was abnormal earlier',
};

export function StepHistoryList({ exam }: { exam: NeuroExam }): ReactElement {
  const styles = useStyles();
  return (
    <CardContainer style={styles.list}>
      {listStepHistories(exam.results).map((history, stepIndex) => (
        <View key={history.step.key} style={stepIndex > 0 && styles.divider}>
          <StepHistoryRow
            history={history}
            onPress={() =>
              exam.changePosition({ stepIndex, isSingleStep: history.results.length > 0 })
            }
          />
        </View>
      ))}
    </CardContainer>
  );
}

interface StepHistoryRowProps {
  history: StepHistory<StampedNeuroResult>;
  onPress: () => void;
}

function StepHistoryRow({ history, onPress }: StepHistoryRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { step, results, trend } = history;
  const latestResult = results.at(-1);
  const action = latestResult ? 'Repeat' : 'Test';
  const spokenParts = [
    `${action} ${step.title}`,
    ...results.map(formatStampedOutcome),
    latestResult?.note,
  ];
  return (
    <PressTarget
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{step.title}</AppText>
          {trend && (
            <AppText variant="label" color={trend === 'newly_abnormal' ? 'emergency' : 'warning'}>
              {TREND_LABELS[trend]}
            </AppText>
          )}
        </View>
        {!isLargeText && (
          <AppText variant="label" color="primary">
            {action}
          </AppText>
        )}
        <Icon name="chevron-forward" size="small" color="primary" />
      </View>
      {latestResult && (
        <View style={styles.badges}>
          {results.map((result, resultIndex) => (
            <OutcomeBadge key={resultIndex} result={result} />
          ))}
        </View>
      )}
      {latestResult?.note ? (
        <AppText variant="caption" color="secondaryText">
          {latestResult.note}
        </AppText>
      ) : null}
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: palette.border },
  row: {
    minHeight: touchTarget.emergency,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
