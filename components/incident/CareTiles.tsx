// The oxygen timer and the age of the last neuro exam. Each tile is one large button.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/CardContainer';
import { PressTarget } from '@/components/ui/PressTarget';
import { TileGrid } from '@/components/ui/TileGrid';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { useNow } from '@/src/hooks/useNow';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { useRepeatPressGuard } from '@/src/hooks/useRepeatPressGuard';
import { filterEvents, type Incident } from '@/src/incident/incident';
import { calculateOxygenDurationMs, findRunningOxygenPeriod } from '@/src/incident/oxygenPeriods';
import { formatResultAge } from '@/src/neuroExam/neuroResults';
import { formatStopwatch } from '@/src/time/formatDuration';
import { spacing } from '@/src/ui/tokens';

export function CareTiles({ incident }: { incident: Incident }): ReactElement {
  return (
    <TileGrid columnCount={2}>
      <OxygenTile incident={incident} />
      <NeuroExamTile incident={incident} />
    </TileGrid>
  );
}

function OxygenTile({ incident }: { incident: Incident }): ReactElement {
  const runOncePerPress = useRepeatPressGuard();
  const incidentStore = useIncidentStore();
  const now = useNow(1000);
  const isRunning = findRunningOxygenPeriod(incident) !== null;
  const latestEvent = filterEvents(incident, 'oxygen_start', 'oxygen_stop').at(-1);

  function toggleOxygen(): void {
    incidentStore.logEvent({ kind: isRunning ? 'oxygen_stop' : 'oxygen_start' });
  }

  const stoppedLabel = latestEvent ? 'Oxygen stopped' : 'Oxygen';
  return (
    <CareTile
      label={isRunning ? 'On oxygen' : stoppedLabel}
      value={
        latestEvent
          ? formatStopwatch(calculateOxygenDurationMs(incident, now.epochMs))
          : 'Not started'
      }
      actionLabel={isRunning ? 'Log oxygen stop' : 'Log oxygen start'}
      isHighlighted={isRunning}
      onPress={() => runOncePerPress(toggleOxygen)}
    />
  );
}

function NeuroExamTile({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const latestResult = filterEvents(incident, 'neuro_step').at(-1);
  return (
    <CareTile
      label="Neuro exam"
      value={latestResult ? formatResultAge(now.epochMs - latestResult.at.epochMs) : 'Not done'}
      actionLabel={latestResult ? 'Repeat exam' : 'Start exam'}
      onPress={() => navigation.navigate('NeuroExam')}
    />
  );
}

interface CareTileProps {
  label: string;
  value: string;
  actionLabel: string;
  onPress: () => void;
  isHighlighted?: boolean;
}

function CareTile({
  label,
  value,
  actionLabel,
  onPress,
  isHighlighted,
}: CareTileProps): ReactElement {
  const { card } = useCardStyles();
  const styles = useStyles();
  return (
    <PressTarget
      accessibilityLabel={actionLabel}
      accessibilityHint={`${label}: ${value}`}
      onPress={onPress}
      style={[card, styles.tile, isHighlighted && styles.highlightedTile]}
    >
      <AppText variant="eyebrow" color={isHighlighted ? 'success' : 'secondaryText'}>
        {label}
      </AppText>
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
      <AppText variant="label" color="primary">
        {actionLabel}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md, paddingRight: spacing.xs },
  highlightedTile: { borderColor: palette.success.border, backgroundColor: palette.success.tint },
}));
