// Says why none of the chosen files could be read.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { getRejectionTitle, REJECTION_DESCRIPTIONS } from '@/src/diveImport/describeReport';
import type { RejectedFile } from '@/src/diveImport/importReport';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { ImportHeading } from './importHeading';
import { RejectedFileList } from './RejectedFileList';
import { StatusCard } from './StatusCard';
import { SupportedFormats } from './SupportedFormats';

interface FileRejectionProps {
  heading: ImportHeading;
  files: RejectedFile[];
  onChoose: () => Promise<void>;
}

export function FileRejection({ heading, files, onChoose }: FileRejectionProps): ReactElement {
  const title = getRejectionTitle(files);
  useAnnouncement(`${title}. ${REJECTION_DESCRIPTIONS[files[0].reason].cause}`);
  return (
    <ScreenLayout
      {...heading}
      footer={<ActionButton label="Choose another file" icon="folder-open" onPress={onChoose} />}
    >
      <StatusCard status={title} tone="warning">
        <RejectedFileList files={files} />
        <AppText variant="caption" color="secondaryText">
          Saved dives are unchanged.
        </AppText>
      </StatusCard>
      <SupportedFormats />
    </ScreenLayout>
  );
}
