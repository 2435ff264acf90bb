// Asks for the date of a dive whose file could mean either day first or month first.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { Dive } from '@/src/dives/dive';
import { formatDiveDate, formatDiveTime } from '@/src/dives/diveFormat';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { DiveOutlineRow } from './DiveOutlineRow';
import type { ImportHeading } from './importHeading';

const QUESTION = 'Which day was this dive?';

interface DateQuestionProps {
  heading: ImportHeading;
  fileName: string;
  /** The same dive under each possible date. */
  dives: Dive[];
  onConfirm: (dive: Dive) => void;
}

export function DateQuestion({
  heading,
  fileName,
  dives,
  onConfirm,
}: DateQuestionProps): ReactElement {
  useAnnouncement(QUESTION);
  return (
    <ScreenLayout
      {...heading}
      footer={dives.map((dive) => (
        <ActionButton
          key={dive.startAt}
          label={formatDiveDate(dive.startAt, 'EEE d MMMM yyyy')}
          onPress={() => onConfirm(dive)}
        />
      ))}
    >
      <CardContainer>
        <AppText role="heading" variant="instruction">
          {QUESTION}
        </AppText>
        <AppText color="secondaryText">
          The file does not say whether the day or the month comes first.
        </AppText>
        <DiveOutlineRow
          dive={dives[0]}
          title={`${formatDiveTime(dives[0].startAt)} · ${fileName}`}
        />
      </CardContainer>
    </ScreenLayout>
  );
}
