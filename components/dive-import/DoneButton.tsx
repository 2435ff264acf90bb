// Ends an import by returning to the list of dives from which it started.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';

export function DoneButton({ appearance }: { appearance?: 'solid' | 'outline' }): ReactElement {
  const navigation = useNavigation();
  const guardPress = useRepeatPressGuard();
  return (
    <ActionButton
      label="Done"
      appearance={appearance}
      onPress={() => guardPress(navigation.goBack)}
    />
  );
}
