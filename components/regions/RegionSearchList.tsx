// A search box over the list of regions. It fills a ScreenLayout with isScrollable={false}.
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { screenListProps } from '@/components/ui/ScreenLayout';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import type { Region } from '@/src/emergencyNumbers/regions';
import { searchRegions } from '@/src/emergencyNumbers/searchRegions';
import { spacing, touchTarget } from '@/src/ui/tokens';

interface RegionSearchListProps {
  selectedRegionCode: string | null;
  onSelect: (region: Region) => void;
  /** Shown above the regions while the search box is empty. */
  header?: ReactElement;
}

export function RegionSearchList({
  selectedRegionCode,
  onSelect,
  header,
}: RegionSearchListProps): ReactElement {
  const [query, setQuery] = useState('');
  const regions = useMemo(() => searchRegions(query), [query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search regions"
          placeholder="Country or island"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        {...screenListProps}
        data={regions}
        keyExtractor={({ regionCode }) => regionCode}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={query ? null : header}
        ListEmptyComponent={
          <StateMessage
            icon="search"
            title="No region found"
            message="Try the name of the country, in English."
          />
        }
        renderItem={({ item: region }) => (
          <RegionRow
            region={region}
            isSelected={region.regionCode === selectedRegionCode}
            onPress={() => onSelect(region)}
          />
        )}
      />
    </>
  );
}

interface RegionRowProps {
  region: Region;
  isSelected: boolean;
  onPress: () => void;
}

export function RegionRow({ region, isSelected, onPress }: RegionRowProps): ReactElement {
  return (
    <NavigationRow
      title={region.name}
      accessibilityLabel={isSelected ? `${region.name}, selected` : region.name}
      onPress={onPress}
      style={styles.row}
      accessory={
        <>
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {region.localNumber ? formatPhoneNumber(region.localNumber) : 'No number'}
          </AppText>
          {isSelected && <Icon name="checkmark-circle" size="large" color="primary" />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { minHeight: touchTarget.emergency, paddingHorizontal: spacing.lg },
});
