// The card list's links to the open incident and to the call script.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function IncidentShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <ActionButton
        label="Incident"
        accessibilityLabel="Open incident"
        icon="stopwatch-outline"
        appearance="outline"
        onPress={() => navigation.navigate('Incident')}
      />
      <ActionButton
        label="Call script"
        icon="chatbubbles-outline"
        onPress={() => navigation.navigate('CallScript')}
      />
    </ButtonRow>
  );
}
