// Says that an earlier day's dives contribute to this day's tissue loading.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatDiveDate } from '@/src/dives/diveFormat';
import type { DayAnalysis } from '@/src/dives/diveLog';

export function CarryOverNotice({ analysis }: { analysis: DayAnalysis }): ReactElement | null {
  const { day, precedingDive } = analysis;
  if (day.startsFresh) {
    return (
      <Notice
        tone="neutral"
        icon="refresh"
        message="This day starts fresh, so earlier days are not counted."
      />
    );
  }
  if (!precedingDive) return null;
  const date = formatDiveDate(precedingDive.startAt, 'EEE d MMM');
  return <Notice tone="primary" icon="time-outline" message={`Includes gas left from ${date}.`} />;
}
