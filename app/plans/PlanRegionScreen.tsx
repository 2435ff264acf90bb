// Chooses the region of the plan that is open in the editor.
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { RegionSearchList } from '@/components/regions/RegionSearchList';
import { ScreenLayout } from '@/components/ui/ScreenLayout';

export function PlanRegionScreen({ navigation, route }: ScreenProps<'PlanRegion'>): ReactElement {
  return (
    <ScreenLayout eyebrow="Action plan" title="Where do you dive?" isScrollable={false}>
      <RegionSearchList
        selectedRegionCode={route.params.regionCode}
        onSelect={({ regionCode }) =>
          navigation.popTo('PlanEditor', { chosenRegionCode: regionCode }, { merge: true })
        }
      />
    </ScreenLayout>
  );
}
