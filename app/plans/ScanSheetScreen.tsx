// Scans a boat sheet and opens its plan for review.
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { SheetScanner } from '@/components/plans/SheetScanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingMessage } from '@/components/ui/LoadingMessage';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useServices } from '@/src/context/ServicesContext';
import { useCameraPermission } from '@/src/hooks/useCameraPermission';

const HEADING = { eyebrow: 'Action plans', title: 'Scan sheet' };

const PERMISSION_MESSAGE = {
  icon: 'camera-outline',
  title: 'Allow the camera to scan',
  message: 'Topside only reads the code on the sheet. It takes no pictures.',
} as const;

const UNAVAILABLE_MESSAGE = {
  icon: 'videocam-off-outline',
  tone: 'warning',
  title: 'The camera did not start',
  message: 'Close any app that is using it, or type the plan in from the sheet.',
} as const;

export function ScanSheetScreen({ navigation }: ScreenProps<'ScanSheet'>): ReactElement {
  const { torch, openSystemSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const typeInButton = (
    <ActionButton
      label="Type it in"
      appearance="outline"
      onPress={() => navigation.replace('PlanEditor')}
    />
  );

  if (permission === null) {
    return (
      <ScreenLayout {...HEADING} footer={typeInButton}>
        <LoadingMessage message="Opening the camera" />
      </ScreenLayout>
    );
  }

  if (permission !== 'granted' || isCameraUnavailable) {
    const remediesByPermission = {
      askable: { label: 'Allow camera', onPress: requestPermission },
      denied: { label: 'Open settings', onPress: openSystemSettings },
      granted: { label: 'Try again', onPress: () => setIsCameraUnavailable(false) },
    };
    const footer = (
      <ButtonRow>
        {typeInButton}
        <ActionButton {...remediesByPermission[permission]} />
      </ButtonRow>
    );
    return (
      <ScreenLayout {...HEADING} footer={footer}>
        <StateMessage {...(permission === 'granted' ? UNAVAILABLE_MESSAGE : PERMISSION_MESSAGE)} />
      </ScreenLayout>
    );
  }

  const torchButton = torch.isAvailable() && (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      accessibilityLabel={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <ScreenLayout {...HEADING} titleAccessory={torchButton} footer={typeInButton}>
      <SheetScanner
        isTorchOn={isTorchOn}
        onPlan={(plan) => navigation.replace('PlanEditor', { source: { mode: 'review', plan } })}
        onUnavailable={() => setIsCameraUnavailable(true)}
      />
    </ScreenLayout>
  );
}
