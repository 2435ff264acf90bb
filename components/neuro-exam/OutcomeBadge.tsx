// An exam outcome as a badge, told apart by word and icon as well as colour.
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import {
  NEURO_OUTCOME_LABELS,
  type NeuroOutcome,
  type StampedNeuroResult,
} from '@/src/neuroExam/neuroResults';
import { formatClockTime } from '@/src/time/timestamp';
import type { Tone } from '@/src/ui/tokens';

export const OUTCOME_APPEARANCES: Record<NeuroOutcome, { tone: Tone; icon: IconName }> = {
  normal: { tone: 'success', icon: 'checkmark-circle' },
  abnormal: { tone: 'warning', icon: 'warning' },
  not_done: { tone: 'neutral', icon: 'remove-circle-outline' },
};

export function formatStampedOutcome({ result, at }: StampedNeuroResult): string {
  return `${NEURO_OUTCOME_LABELS[result]} ${formatClockTime(at)}`;
}

export function OutcomeBadge({ result }: { result: StampedNeuroResult }): ReactElement {
  return <Badge label={formatStampedOutcome(result)} {...OUTCOME_APPEARANCES[result.result]} />;
}
