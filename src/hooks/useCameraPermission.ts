// The camera permission, read again when the app returns from the system settings.
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import type { CameraPermission } from '@/src/services/QrScanner';

interface CameraPermissionState {
  /** `null` until the system has answered. */
  permission: CameraPermission | null;
  requestPermission: () => Promise<void>;
}

/** Shows the system's dialog on mount, if it has not been answered yet. */
export function useCameraPermission(): CameraPermissionState {
  const { qrScanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const applyAnswer = useCallback(
    (answer: Promise<CameraPermission>) =>
      answer.then(setPermission, () => setPermission('askable')),
    [],
  );

  useEffect(() => {
    void applyAnswer(qrScanner.requestPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void applyAnswer(qrScanner.getPermission());
    });
    return () => subscription.remove();
  }, [qrScanner, applyAnswer]);

  return { permission, requestPermission: () => applyAnswer(qrScanner.requestPermission()) };
}
