// The first screen. The root layout draws its title and the two large call buttons above it.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IncidentActions } from '@/components/home/IncidentActions';
import { NotRespondingButton } from '@/components/home/NotRespondingButton';
import { RegionPanel } from '@/components/home/RegionPanel';
import { IdleIncidentNotice } from '@/components/incident/IdleIncidentNotice';
import { ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TileGrid } from '@/components/ui/TileGrid';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useStore } from '@/src/hooks/useStore';
import { DISCLAIMER } from '@/src/text/disclaimer';

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const hasClosedIncident = useStore(useIncidentStore().incidents, (incidents) =>
    incidents.some(({ closedAt }) => closedAt !== null),
  );
  // With large text the region panel would push "Not responding?" off the screen.
  const isTextLarge = useIsLargeText();

  return (
    <ScreenLayout>
      {!isTextLarge && <RegionPanel />}
      <NotRespondingButton />
      {isTextLarge && <RegionPanel />}
      <IdleIncidentNotice />
      <IncidentActions />
      <TileGrid columnCount={3}>
        <ActionTile title="CPR" icon="heart" tone="emergency" onPress={() => navigate('Cpr')} />
        <ActionTile
          title="First-aid cards"
          icon="medkit"
          onPress={() => navigate('Tabs', { screen: 'FirstAid' })}
        />
        <ActionTile title="Call script" icon="chatbubbles" onPress={() => navigate('CallScript')} />
        <ActionTile title="Neuro exam" icon="body" onPress={() => navigate('NeuroExam')} />
        <ActionTile title="Location" icon="navigate" onPress={() => navigate('Location')} />
        <ActionTile
          title="Dive analysis"
          icon="analytics"
          onPress={() => navigate('Tabs', { screen: 'Dives' })}
        />
      </TileGrid>
      <AppText variant="small" color="secondaryText" isCentered>
        {DISCLAIMER}
      </AppText>
      {hasClosedIncident && (
        <NavigationRow
          title="Past incidents"
          icon="time-outline"
          tone="neutral"
          onPress={() => navigate('IncidentHistory')}
        />
      )}
    </ScreenLayout>
  );
}
