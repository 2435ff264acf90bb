// The ways to add dives to the log or to an incident, as rows or in a sheet.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Sheet } from '@/components/ui/Sheet';

interface AddDiveOptionsProps {
  /** Absent for the phone owner's log. */
  incidentId?: string;
  /** The date on which the start time picker opens. */
  date?: string;
  /** Called after any option is chosen. */
  onClose?: () => void;
}

export function AddDiveOptions({ incidentId, date, onClose }: AddDiveOptionsProps): ReactElement {
  const { navigate } = useNavigation();

  function createPressHandler(openScreen: () => void): () => void {
    return () => {
      openScreen();
      onClose?.();
    };
  }

  return (
    <>
      <NavigationRow
        icon="create-outline"
        title="Enter by hand"
        subtitle="Depth, time and gas"
        onPress={createPressHandler(() => navigate('NewDive', { incidentId, date }))}
      />
      <NavigationRow
        icon="bluetooth-outline"
        title={incidentId ? 'Read their dive computer' : 'Read a dive computer'}
        subtitle="Shearwater, over Bluetooth"
        onPress={createPressHandler(() => navigate('BluetoothImport', { incidentId }))}
      />
      <NavigationRow
        icon="document-outline"
        title="Import a file"
        subtitle="UDDF, Subsurface and others"
        onPress={createPressHandler(() => navigate('ImportFile', { incidentId }))}
      />
      {incidentId !== undefined && (
        <NavigationRow
          icon="albums-outline"
          title="Choose from this phone"
          subtitle="Dives already in the log"
          onPress={createPressHandler(() => navigate('AttachLogDives', { incidentId }))}
        />
      )}
    </>
  );
}

export function AddDiveSheet(props: AddDiveOptionsProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Add dives" onClose={props.onClose}>
      <AddDiveOptions {...props} />
    </Sheet>
  );
}
