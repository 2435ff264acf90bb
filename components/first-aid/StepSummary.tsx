// One numbered step of the overview. Its warnings show here too, for anyone who reads no further.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import type { CardStep } from '@/src/cards/types';
import { formatCount } from '@/src/text/formatCount';
import { formatClockTime, type Timestamp } from '@/src/time/timestamp';
import { spacing } from '@/src/ui/tokens';

import { CitationChips } from './CitationChips';
import { StatementItem } from './StatementItem';

interface StepSummaryProps {
  step: CardStep;
  stepNumber: number;
  doneAt?: Timestamp;
  onPress: () => void;
}

export function StepSummary({ step, stepNumber, doneAt, onPress }: StepSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const warnings = step.notes.filter(({ kind }) => kind === 'warning');
  const detailCount = step.notes.length - warnings.length;
  const status = doneAt
    ? `Step ${stepNumber}, done ${formatClockTime(doneAt)}`
    : `Step ${stepNumber}`;
  return (
    <CardContainer style={styles.card}>
      <PressTarget
        accessibilityLabel={`${status}: ${step.text}`}
        onPress={onPress}
        style={styles.header}
      >
        <Illustration imageRef={step.imageRef} size="thumbnail" />
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <View style={styles.statusRow}>
            <AppText variant="eyebrow" color={doneAt ? 'success' : 'primary'}>
              {status}
            </AppText>
            <Icon
              name={doneAt ? 'checkmark-circle' : 'chevron-forward'}
              size="small"
              color={doneAt ? 'success' : 'secondaryText'}
            />
          </View>
          <AppText variant="bodyStrong">{step.text}</AppText>
          {detailCount > 0 && (
            <AppText variant="caption" color="secondaryText">
              Open for {formatCount(detailCount, 'detail')}
            </AppText>
          )}
        </View>
      </PressTarget>
      <CitationChips sourceIds={step.sourceIds} />
      {warnings.map((warning) => (
        <StatementItem key={warning.text} statement={warning} variant="caption" isWarning />
      ))}
    </CardContainer>
  );
}

/** With less room than this beside the picture, the text moves under it. */
const MIN_LABEL_WIDTH = 140;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1 },
  statusRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
