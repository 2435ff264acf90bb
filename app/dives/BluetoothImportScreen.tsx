// Imports dives from a Shearwater over Bluetooth, showing one view for each step.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { BluetoothInstructions } from '@/components/dive-import/BluetoothInstructions';
import { BluetoothProblem } from '@/components/dive-import/BluetoothProblem';
import { DeviceList } from '@/components/dive-import/DeviceList';
import { DiveSelection } from '@/components/dive-import/DiveSelection';
import { createImportHeading } from '@/components/dive-import/importHeading';
import { ImportProgress } from '@/components/dive-import/ImportProgress';
import { ImportResult } from '@/components/dive-import/ImportResult';
import { useServices } from '@/src/context/ServicesContext';
import { BluetoothImport } from '@/src/diveImport/BluetoothImport';
import { formatDiveDateTime } from '@/src/dives/diveFormat';
import { useImportFlow } from '@/src/hooks/useImportFlow';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { useStore } from '@/src/hooks/useStore';
import { formatCount } from '@/src/text/formatCount';

export function BluetoothImportScreen({
  route,
  navigation,
}: ScreenProps<'BluetoothImport'>): ReactElement {
  const incidentId = route.params?.incidentId;
  const { diveComputer } = useServices();
  const { flow: bluetoothImport, target } = useImportFlow(
    incidentId,
    (target) => new BluetoothImport(diveComputer, target),
  );
  const state = useStore(bluetoothImport.state);
  // Each step's main button is replaced by Cancel, which a double tap must not reach.
  const guardPress = useRepeatPressGuard();
  const heading = createImportHeading('From a Shearwater', incidentId);
  const startScan = (): void => guardPress(() => bluetoothImport.scanForDevices());
  const showInstructions = (): void => guardPress(() => bluetoothImport.showInstructions());
  const openFileImport = (): void => navigation.replace('ImportFile', { incidentId });

  switch (state.step) {
    case 'instructions':
      return (
        <BluetoothInstructions
          heading={heading}
          missingCount={state.missingCount}
          onSearch={startScan}
          onImportFile={openFileImport}
        />
      );
    case 'scanning':
      return (
        <DeviceList
          heading={heading}
          devices={state.devices}
          isScanning={state.isScanning}
          onSelect={(device) => void bluetoothImport.importFromDevice(device)}
          onSearchAgain={startScan}
          onCancel={showInstructions}
        />
      );
    case 'connecting':
      return (
        <ImportProgress
          heading={heading}
          icon="bluetooth"
          title={`Connecting to ${state.deviceName}`}
          message="Keep it next to the phone. A long logbook takes a little while to list."
          onCancel={showInstructions}
        />
      );
    case 'failed':
      return (
        <BluetoothProblem
          heading={heading}
          problem={state.problem}
          onSearchAgain={startScan}
          onImportFile={openFileImport}
        />
      );
    case 'choosing':
      return (
        <DiveSelection
          heading={heading}
          device={state.identity}
          choices={state.choices}
          onConfirm={(answer) => guardPress(() => state.confirm(answer))}
        />
      );
    case 'downloading':
      return (
        <ImportProgress
          heading={heading}
          icon="download-outline"
          title={`Fetching dive ${state.entryIndex + 1} of ${state.entries.length}`}
          message="Keep the computer next to the phone. Each dive is saved as it arrives."
          progress={{
            fraction: state.entryIndex / state.entries.length,
            label: formatDiveDateTime(state.entries[state.entryIndex].startAt),
          }}
          cancelLabel="Stop"
          onCancel={() => guardPress(() => bluetoothImport.cancel())}
        />
      );
    case 'finished':
      return (
        <ImportResult
          heading={heading}
          report={state.report}
          failure={state.failure}
          missingCount={state.missingEntries.length}
          retryLabel={`Fetch ${formatCount(state.missingEntries.length, 'missing dive')}`}
          onRetry={showInstructions}
          onUndo={target.removeDives}
        />
      );
  }
}
