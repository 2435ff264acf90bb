// Leads to the two things that come before the exam: oxygen and the call.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function FirstAidLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <ActionButton
        label="Give oxygen"
        appearance="tint"
        onPress={() => navigation.navigate('Card', { cardKey: 'emergency-oxygen' })}
      />
      <ActionButton
        label="Call script"
        appearance="tint"
        onPress={() => navigation.navigate('CallScript')}
      />
    </ButtonRow>
  );
}
