// Sets or clears the manual region override.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegionRow, RegionSearchList } from '@/components/regions/RegionSearchList';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { REGION_OVERRIDE_SETTING, useCallNumbers } from '@/src/context/CallNumbersContext';
import { useLocation } from '@/src/context/LocationContext';
import { useActivePlan } from '@/src/context/PlansContext';
import { useSetting } from '@/src/context/SettingsContext';
import { listRegions } from '@/src/emergencyNumbers/regions';
import { spacing } from '@/src/ui/tokens';

export function RegionPickerScreen(): ReactElement {
  const navigation = useNavigation();
  const [overrideRegionCode, setOverrideRegionCode] = useSetting(REGION_OVERRIDE_SETTING);
  const { fixArea } = useCallNumbers();
  const { requestLocation } = useLocation();
  const plan = useActivePlan();

  function selectRegionCode(regionCode: string | null): void {
    // The second tap of a double tap arrives while the screen slides away.
    if (!navigation.isFocused()) return;
    setOverrideRegionCode(regionCode);
    if (regionCode === null && !plan) void requestLocation();
    navigation.goBack();
  }

  const suggestedCodes = [overrideRegionCode, fixArea?.regionCode, fixArea?.neighbourRegionCode];
  const suggestedRegions = listRegions().filter(({ regionCode }) =>
    suggestedCodes.includes(regionCode),
  );
  const header = (
    <View style={styles.header}>
      <NavigationRow
        title="Automatic"
        subtitle={plan ? `Use the plan ${plan.name}` : 'Follow my location'}
        icon={plan ? 'boat' : 'navigate'}
        accessory={
          overrideRegionCode === null ? (
            <Icon name="checkmark-circle" size="large" color="primary" />
          ) : undefined
        }
        onPress={() => selectRegionCode(null)}
      />
      {suggestedRegions.map((region) => (
        <RegionRow
          key={region.regionCode}
          region={region}
          isSelected={region.regionCode === overrideRegionCode}
          onPress={() => selectRegionCode(region.regionCode)}
        />
      ))}
      <SectionLabel>All regions</SectionLabel>
    </View>
  );

  return (
    <ScreenLayout eyebrow="Emergency numbers" title="Choose region" isScrollable={false}>
      <RegionSearchList
        selectedRegionCode={overrideRegionCode}
        onSelect={({ regionCode }) => selectRegionCode(regionCode)}
        header={header}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
