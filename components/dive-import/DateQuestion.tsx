// Asks for the date of a dive whose file could mean either day first or month first.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Dive } from '@/src/dives/dive';
import { formatDiveDate, formatDiveTime } from '@/src/dives/diveFormat';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';

import { describeDiveExtent } from './describeDive';
import { DetailRow } from './DetailRow';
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
  const depthUnit = useDepthUnit();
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
      <StateMessage
        icon="calendar-outline"
        title={QUESTION}
        message="The file’s date can be read two ways."
      >
        <CardContainer>
          <DetailRow
            icon="document-text-outline"
            title={`${formatDiveTime(dives[0].startAt)} · ${describeDiveExtent(dives[0], depthUnit)}`}
            detail={fileName}
          />
        </CardContainer>
      </StateMessage>
    </ScreenLayout>
  );
}
