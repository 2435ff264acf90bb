// One numbered step of the overview, with its warnings and critical notes.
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
  const visibleNotes = step.notes.filter(({ kind }) => kind !== 'detail');
  const detailCount = step.notes.length - visibleNotes.length;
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
      {visibleNotes.map((note) => (
        <StatementItem
          key={note.text}
          statement={note}
          variant="caption"
          isWarning={note.kind === 'warning'}
        />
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
