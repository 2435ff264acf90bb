// The dive computers that a scan has found so far.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { DiscoveredDevice } from '@/src/services/DiveComputer';

import type { ImportHeading } from './importHeading';
import { ImportProgress } from './ImportProgress';

const STRONG_SIGNAL_DBM = -70;

interface DeviceListProps {
  heading: ImportHeading;
  devices: DiscoveredDevice[];
  isScanning: boolean;
  onSelect: (device: DiscoveredDevice) => void;
  onSearchAgain: () => void;
  onCancel: () => void;
}

export function DeviceList({
  heading,
  devices,
  isScanning,
  onSelect,
  onSearchAgain,
  onCancel,
}: DeviceListProps): ReactElement {
  const latestDevice = devices.at(-1);
  useAnnouncement(latestDevice ? `Found ${latestDevice.name}` : null);
  if (!latestDevice) {
    return (
      <ImportProgress
        heading={heading}
        icon="bluetooth"
        title="Looking for the computer"
        message="Its Bluetooth countdown must be running."
        onCancel={onCancel}
      />
    );
  }

  const footer = isScanning ? (
    <ActionButton label="Cancel" appearance="outline" onPress={onCancel} />
  ) : (
    <ActionButton
      label="Search again"
      icon="refresh"
      appearance="outline"
      onPress={onSearchAgain}
    />
  );
  return (
    <ScreenLayout {...heading} footer={footer}>
      <SectionLabel>Choose the computer</SectionLabel>
      {devices.map((device) => (
        <NavigationRow
          key={device.id}
          icon="watch-outline"
          title={device.name}
          subtitle={describeSignal(device.rssi)}
          onPress={() => onSelect(device)}
        />
      ))}
      {isScanning && <LoadingMessage message="Looking for others" />}
    </ScreenLayout>
  );
}

function describeSignal(rssi: number | null): string | undefined {
  if (rssi === null) return undefined;
  return rssi >= STRONG_SIGNAL_DBM ? 'Strong signal' : 'Weak signal';
}
