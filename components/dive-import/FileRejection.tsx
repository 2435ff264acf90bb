// Says why none of the chosen files could be read.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { REJECTION_DESCRIPTIONS } from '@/src/diveImport/describeReport';
import type { RejectedFile } from '@/src/diveImport/importReport';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { ImportHeading } from './importHeading';
import { RejectedFileList } from './RejectedFileList';
import { SupportedFormats } from './SupportedFormats';

interface FileRejectionProps {
  heading: ImportHeading;
  files: RejectedFile[];
  onChoose: () => Promise<void>;
}

export function FileRejection({ heading, files, onChoose }: FileRejectionProps): ReactElement {
  const title =
    files.length === 1 ? 'This file could not be read' : 'These files could not be read';
  useAnnouncement(`${title}. ${REJECTION_DESCRIPTIONS[files[0].reason].cause}`);
  return (
    <ScreenLayout
      {...heading}
      footer={<ActionButton label="Choose another file" icon="folder-open" onPress={onChoose} />}
    >
      <Notice title={title} message="Saved dives are unchanged." />
      <RejectedFileList files={files} />
      <SupportedFormats />
    </ScreenLayout>
  );
}
