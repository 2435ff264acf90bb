// Every source that the app cites.
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { formatSourceLabel, listSources } from '@/src/cards/sources';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>): ReactElement {
  const sources = listSources();
  return (
    <ScreenLayout eyebrow={`${sources.length} references`} title="Sources" isScrollable={false}>
      <FlatList
        {...screenListProps}
        data={sources}
        renderItem={({ item: source }) => (
          <NavigationRow
            title={formatSourceLabel(source)}
            subtitle={source.citation}
            onPress={() => navigation.navigate('References', { sourceIds: [source.id] })}
          />
        )}
      />
    </ScreenLayout>
  );
}
