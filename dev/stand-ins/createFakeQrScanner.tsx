// QrScanner stand-in: its viewfinder offers sample codes, and a field for the text of any other.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow, ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';
import { createScenario, type Scenario } from '@/dev/scenario';
import type { SheetPlan } from '@/src/plans/actionPlan';
import type { CameraPermission, QrScanner, ViewfinderProps } from '@/src/services/QrScanner';
import { spacing } from '@/src/ui/tokens';

import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';

const CAMERA_STATES = ['not-asked', 'granted', 'denied'] as const;

type CameraState = (typeof CAMERA_STATES)[number];

const PERMISSIONS_BY_STATE: Record<CameraState, CameraPermission> = {
  'not-asked': 'askable',
  granted: 'granted',
  denied: 'denied',
};

function encodeSamplePlan(overrides: Partial<SheetPlan> = {}): string {
  const {
    encodePlanPayload,
  }: typeof import('@/src/plans/planPayload') = require('@/src/plans/planPayload');
  return encodePlanPayload({ ...SAMPLE_PLAN, updatedAt: '2026-11-02T12:00:00.000Z', ...overrides });
}

function FakeViewfinder({ onScan, onUnavailable }: ViewfinderProps): ReactElement {
  const actionsByLabel = {
    Sheet: () => onScan(encodeSamplePlan()),
    Revised: () =>
      onScan(
        encodeSamplePlan({ oxygenLocation: 'Stern locker', updatedAt: '2026-12-20T12:00:00.000Z' }),
      ),
    // 07700 900123 is in the range that Ofcom reserves for fiction.
    'Own hotline': () => onScan(encodeSamplePlan({ hotlineNumber: '+447700900123' })),
    'Old hotline': () => onScan(encodeSamplePlan({ hotlineNumber: '+390642118685' })),
    Menu: () => onScan('https://example.com/menu'),
    Newer: () => onScan('TOPSIDE:2:FUTURE'),
    Damaged: () => onScan(encodeSamplePlan().slice(0, -8)),
    'Camera fails': onUnavailable,
  };
  return (
    <View testID="dev-control" style={styles.controls}>
      <ChipRow>
        {Object.entries(actionsByLabel).map(([label, action]) => (
          <ChoiceChip key={label} role="radio" label={label} isSelected={false} onPress={action} />
        ))}
      </ChipRow>
      <TextField
        isLabelHidden
        label="QR text"
        placeholder="Or paste a code's text"
        value=""
        onChangeText={onScan}
      />
    </View>
  );
}

export function createFakeQrScanner(): QrScanner & { scenarios: [Scenario<CameraState>] } {
  const cameraState = createScenario('camera', CAMERA_STATES);
  const getPermission = async (): Promise<CameraPermission> =>
    PERMISSIONS_BY_STATE[cameraState.getState()];
  return {
    scenarios: [cameraState],
    getPermission,
    requestPermission() {
      if (cameraState.getState() === 'not-asked') cameraState.setState('granted');
      return getPermission();
    },
    Viewfinder: FakeViewfinder,
  };
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.sm, zIndex: 1 },
});
