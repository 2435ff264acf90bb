// The first step of a Bluetooth import: how to make the dive computer visible.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardContainer } from '@/components/ui/CardContainer';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TextLink } from '@/components/ui/TextLink';
import { formatCount } from '@/src/text/formatCount';

import { DetailRow } from './DetailRow';
import type { ImportHeading } from './importHeading';
import { TransferPicture } from './TransferPicture';

interface BluetoothInstructionsProps {
  heading: ImportHeading;
  /** Dives that an interrupted download left on the computer. */
  missingCount: number;
  onSearch: () => void;
  onImportFile: () => void;
}

export function BluetoothInstructions({
  heading,
  missingCount,
  onSearch,
  onImportFile,
}: BluetoothInstructionsProps): ReactElement {
  return (
    <ScreenLayout
      {...heading}
      footer={<ActionButton label="Find the computer" icon="bluetooth" onPress={onSearch} />}
    >
      {missingCount > 0 && (
        <Notice
          tone="primary"
          title={`${formatCount(missingCount, 'dive')} still to fetch`}
          message="Start Bluetooth on the computer again. Only the missing dives will be fetched."
        />
      )}
      <CardContainer>
        {missingCount === 0 && <TransferPicture source="computer" />}
        <DetailRow
          icon={1}
          title="Close other dive apps"
          detail="Only one app can connect at a time."
        />
        <DetailRow
          icon={2}
          title="Start Bluetooth on the computer"
          detail="Switch it on and choose Bluetooth in its menu. A countdown starts."
        />
        <DetailRow
          icon={3}
          title="Hold it next to this phone"
          detail="Find it before the countdown ends."
        />
      </CardContainer>
      <Notice
        tone="neutral"
        message="Predator, Petrel 1 and NERD 1 need a file, as do other makes of computer."
      >
        <TextLink label="Import a file instead" onPress={onImportFile} />
      </Notice>
    </ScreenLayout>
  );
}
