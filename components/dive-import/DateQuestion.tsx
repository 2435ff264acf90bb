// Asks for the date of a dive whose file could mean either day first or month first.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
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
      footer={
        <ButtonRow>
          {dives.map((dive) => (
            <ActionButton
              key={dive.startAt}
              label={formatDiveDate(dive.startAt, 'd MMM yyyy')}
              onPress={() => onConfirm(dive)}
            />
          ))}
        </ButtonRow>
      }
    >
      <StateMessage
        icon="calendar-outline"
        title={QUESTION}
        message={`The date in ${fileName} can be read two ways.`}
      >
        <CardContainer>
          <DiveOutlineRow
            dive={dives[0]}
            title={`Started at ${formatDiveTime(dives[0].startAt)}`}
          />
        </CardContainer>
      </StateMessage>
    </ScreenLayout>
  );
}
