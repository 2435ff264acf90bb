// Checks the phone on the quay and asks for its permissions there, not during an emergency.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { ReadinessCard, type ReadinessCardProps } from '@/components/plans/ReadinessCard';
import {
  usePlanCheck,
  usePositionCheck,
  useRegionCheck,
  useSoundCheck,
  useTorchCheck,
} from '@/components/plans/useReadinessChecks';
import { ActionButton } from '@/components/ui/ActionButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useServices } from '@/src/context/ServicesContext';

export function BeforeYouLeaveScreen({ navigation }: ScreenProps<'BeforeYouLeave'>): ReactElement {
  const { torch } = useServices();
  const isFocused = useIsFocused();
  const torchCheck = useTorchCheck();
  // The position comes first, because finding it usually settles the region too.
  const cards: ReadinessCardProps[] = [
    { title: 'GPS position', icon: 'navigate', check: usePositionCheck() },
    { title: 'Region', icon: 'earth', check: useRegionCheck() },
    { title: 'Action plan', icon: 'boat', check: usePlanCheck() },
    { title: 'Sound', icon: 'volume-high', check: useSoundCheck() },
  ];
  if (torch.isAvailable()) cards.push({ title: 'Torch', icon: 'flashlight', check: torchCheck });
  const readyCount = cards.filter(({ check }) => check.isReady).length;

  return (
    <ScreenLayout
      eyebrow={`${readyCount} of ${cards.length} ready`}
      title="Before you leave"
      header={
        <>
          <ProgressBar accessibilityLabel="Checks passed" fraction={readyCount / cards.length} />
          {torchCheck.isLit && isFocused && <torch.Light isOn />}
        </>
      }
      footer={
        readyCount === cards.length && (
          <ActionButton
            label="Ready to go"
            icon="checkmark"
            tone="success"
            onPress={navigation.goBack}
          />
        )
      }
    >
      {cards.map((card) => (
        <ReadinessCard key={card.title} {...card} />
      ))}
    </ScreenLayout>
  );
}
