// Shown in place of a screen whose incident has been deleted.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';

export function MissingIncidentScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout title="Incident report">
      <StateMessage
        icon="trash-outline"
        tone="neutral"
        title="Incident deleted"
        message="It is no longer on this phone."
      >
        <ActionButton label="Go back" appearance="outline" onPress={navigation.goBack} />
      </StateMessage>
    </ScreenLayout>
  );
}
