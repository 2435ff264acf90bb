// The way from the research library to the first-aid cards.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';

export function FirstAidRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="All first-aid cards"
      subtitle="If someone needs help now"
      icon="medkit"
      onPress={() => navigation.navigate('Tabs', { screen: 'FirstAid' }, { pop: true })}
    />
  );
}
