// Says why no dives could be listed, and what to do next.
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { IconName } from '@/components/ui/Icon';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/src/context/ServicesContext';
import type { ConnectionProblem } from '@/src/diveImport/BluetoothImport';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { ImportHeading } from './importHeading';

type Action = 'settings' | 'search' | 'file';

interface ProblemContent {
  icon: IconName;
  title: string;
  message: string;
  /** The first is the main action. */
  actions: Action[];
}

const RESTART_ADVICE = 'Start Bluetooth on the computer again and hold it next to the phone.';
const LOST_CONNECTION: ProblemContent = {
  icon: 'unlink-outline',
  title: 'The connection dropped',
  message: RESTART_ADVICE,
  actions: ['search', 'file'],
};
const PROBLEMS: Partial<Record<ConnectionProblem, ProblemContent>> = {
  permission_denied: {
    icon: 'lock-closed-outline',
    title: 'Allow Bluetooth in settings',
    message: 'Topside uses it only to read the dive computer. Some phones call it Nearby devices.',
    actions: ['settings', 'search'],
  },
  location_denied: {
    icon: 'lock-closed-outline',
    title: 'Allow Bluetooth in settings',
    message: 'On this version of Android, Bluetooth search needs the Location permission.',
    actions: ['settings', 'search'],
  },
  bluetooth_off: {
    icon: 'bluetooth',
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth on this phone. It works in flight mode too.',
    actions: ['search', 'file'],
  },
  location_off: {
    icon: 'location-outline',
    title: 'Location is off',
    message: 'This version of Android searches for Bluetooth devices only while Location is on.',
    actions: ['search', 'file'],
  },
  bluetooth_unavailable: {
    icon: 'bluetooth',
    title: 'Bluetooth is not available',
    message: 'This phone cannot connect to a dive computer. Import a file instead.',
    actions: ['file'],
  },
  bluetooth_failed: {
    icon: 'bluetooth',
    title: 'Bluetooth did not start',
    message: 'Turn the phone’s Bluetooth off and on, then search again.',
    actions: ['search', 'file'],
  },
  nothing_found: {
    icon: 'search-outline',
    title: 'No computer found',
    message:
      'Check that its Bluetooth countdown is running and other dive apps are closed. Predator, Petrel 1 and NERD 1 need a file.',
    actions: ['search', 'file'],
  },
  timeout: {
    icon: 'time-outline',
    title: 'The computer did not answer',
    message: RESTART_ADVICE,
    actions: ['search', 'file'],
  },
  unsupported_device: {
    icon: 'watch-outline',
    title: 'This computer cannot be read',
    message: 'Export its dives from Shearwater’s app, then import the file.',
    actions: ['file', 'search'],
  },
  no_dives: {
    icon: 'watch-outline',
    title: 'No dives on this computer',
    message: 'Its log is empty. Check that it is the right computer.',
    actions: ['search', 'file'],
  },
};

interface BluetoothProblemProps {
  heading: ImportHeading;
  problem: ConnectionProblem;
  onSearchAgain: () => void;
  onImportFile: () => void;
}

export function BluetoothProblem({
  heading,
  problem,
  onSearchAgain,
  onImportFile,
}: BluetoothProblemProps): ReactElement {
  const { openSystemSettings } = useServices();
  const { icon, title, message, actions } = PROBLEMS[problem] ?? LOST_CONNECTION;
  useAnnouncement(`${title}. ${message}`);

  const buttons = {
    settings: { label: 'Open settings', icon: 'settings-outline', onPress: openSystemSettings },
    search: { label: 'Search again', icon: 'refresh', onPress: onSearchAgain },
    file: { label: 'Import a file instead', icon: 'document-text-outline', onPress: onImportFile },
  } as const;
  return (
    <ScreenLayout
      {...heading}
      footer={actions.map((action, index) => (
        <ActionButton
          key={action}
          {...buttons[action]}
          appearance={index === 0 ? 'solid' : 'outline'}
        />
      ))}
    >
      <StateMessage icon={icon} tone="warning" title={title} message={message} />
    </ScreenLayout>
  );
}
