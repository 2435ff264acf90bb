// Torch stand-in: the light is a yellow strip along the top of the view that holds it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createScenario, type Scenario } from '@/dev/scenario';
import type { Torch, TorchLightProps } from '@/src/services/Torch';

const TORCH_STATES = ['works', 'denied', 'absent'] as const;

function FakeTorchLight({ isOn }: TorchLightProps): ReactElement | null {
  return isOn ? <View testID="torch-light" style={styles.light} /> : null;
}

export function createFakeTorch(): Torch & {
  scenarios: [Scenario<(typeof TORCH_STATES)[number]>];
} {
  const torchState = createScenario('torch', TORCH_STATES);
  return {
    scenarios: [torchState],
    isAvailable: () => torchState.getState() !== 'absent',
    requestPermission: async () => torchState.getState() !== 'denied',
    Light: FakeTorchLight,
  };
}

const styles = StyleSheet.create({
  light: { position: 'absolute', top: 0, left: 0, right: 0, height: 6, backgroundColor: 'gold' },
});
