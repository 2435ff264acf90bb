// Region, CPR defaults, units, and the user's data.
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CprDefaults } from '@/components/cpr/CprDefaults';
import { DeleteAllDataSheet } from '@/components/settings/DeleteAllDataSheet';
import { DepthUnitSetting } from '@/components/settings/DepthUnitSetting';
import { RegionSetting } from '@/components/settings/RegionSetting';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <ScreenLayout
      eyebrow="Topside"
      title="Settings"
      sheet={
        isConfirmingDeletion && (
          <DeleteAllDataSheet onCancel={() => setIsConfirmingDeletion(false)} />
        )
      }
    >
      <NavigationRow
        icon="checkmark-done"
        tone="success"
        title="Before you leave"
        subtitle="Numbers, GPS, sound and torch"
        onPress={() => navigation.navigate('BeforeYouLeave')}
      />
      <RegionSetting />
      <SectionLabel>CPR defaults</SectionLabel>
      <CprDefaults />
      <SectionLabel>Depth unit</SectionLabel>
      <DepthUnitSetting />
      <SectionLabel>Your data</SectionLabel>
      <NavigationRow
        icon="albums-outline"
        title="Past incidents"
        subtitle="Read, share or delete a record"
        onPress={() => navigation.navigate('IncidentHistory')}
      />
      <NavigationRow
        icon="trash-outline"
        tone="emergency"
        title="Delete all data"
        subtitle="Everything you have entered"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <SectionLabel>This app</SectionLabel>
      <NavigationRow
        icon="information-circle-outline"
        title="About"
        subtitle="Limits, privacy, sources and credits"
        onPress={() => navigation.navigate('About')}
      />
    </ScreenLayout>
  );
}
