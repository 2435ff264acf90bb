// The first step of a file import: how to get a file, and which ones work.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

import { DetailRow } from './DetailRow';
import type { ImportHeading } from './importHeading';
import { SupportedFormats } from './SupportedFormats';
import { TransferPicture } from './TransferPicture';

interface FileInstructionsProps {
  heading: ImportHeading;
  lastAttempt: 'cancelled' | 'picker_failed' | null;
  onChoose: () => Promise<void>;
}

export function FileInstructions({
  heading,
  lastAttempt,
  onChoose,
}: FileInstructionsProps): ReactElement {
  return (
    <ScreenLayout
      {...heading}
      scrollKey={String(lastAttempt)}
      footer={<ActionButton label="Choose files" icon="folder-open" onPress={onChoose} />}
    >
      {lastAttempt === 'cancelled' && (
        <Notice
          isAnnounced
          tone="neutral"
          title="Import cancelled"
          message="No dives were added."
        />
      )}
      {lastAttempt === 'picker_failed' && (
        <Notice
          isAnnounced
          title="Could not open the file"
          message="If it is in cloud storage, download it first. If the phone is full, free some space."
        />
      )}
      <CardContainer>
        <TransferPicture source="file" />
        <DetailRow
          icon={1}
          title="Export the dives"
          detail="In the logbook app, choose UDDF if offered. Save the file on this phone."
        />
        <DetailRow
          icon={2}
          title="Choose the files"
          detail="Each dive goes under its own date. Duplicates are skipped."
        />
      </CardContainer>
      <SupportedFormats />
    </ScreenLayout>
  );
}
