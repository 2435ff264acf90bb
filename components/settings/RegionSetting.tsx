// The Settings row that opens the region override.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { REGION_OVERRIDE_SETTING } from '@/src/context/CallNumbersContext';
import { useSetting } from '@/src/context/SettingsContext';
import { findRegion } from '@/src/emergencyNumbers/regions';

export function RegionSetting(): ReactElement {
  const navigation = useNavigation();
  const [regionCode] = useSetting(REGION_OVERRIDE_SETTING);
  const region = regionCode ? findRegion(regionCode) : undefined;
  return (
    <NavigationRow
      title="Region"
      subtitle={region?.name ?? 'Automatic'}
      icon="earth"
      onPress={() => navigation.navigate('RegionPicker')}
    />
  );
}
