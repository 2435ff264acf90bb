// The row that opens the sting chooser.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';

export function StingChooserRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="Stung or bitten?"
      subtitle="Find the right treatment"
      icon="fish"
      onPress={() => navigation.navigate('StingChooser')}
    />
  );
}
