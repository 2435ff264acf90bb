// One dive: its profile and ceiling, the compartments at surfacing and the DCS figure.
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { CarryOverNotice } from '@/components/dives/CarryOverNotice';
import { DcsCard } from '@/components/dives/DcsCard';
import { DeleteDivesSheet } from '@/components/dives/DeleteDivesSheet';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { ProfileCard } from '@/components/dives/ProfileCard';
import { SafetyStopNote } from '@/components/dives/SafetyStopNote';
import { TissueCard } from '@/components/dives/TissueCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useStorage } from '@/src/context/StorageContext';
import { INCOMPLETE_LOADING_DESCRIPTION } from '@/src/decompression/describeResult';
import { formatGradientFactors } from '@/src/decompression/gradientFactors';
import { formatDiveDateTime, formatSequencePosition } from '@/src/dives/diveFormat';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { selectDayOfDive } from '@/src/storage/diveDayRepository';
import { deleteDives } from '@/src/storage/diveRepository';
import { loadDayAnalysis } from '@/src/storage/loadDayAnalysis';

// On a narrower screen the GF badge would wrap the title; the ceiling notice also gives the GF.
const MIN_WIDTH_FOR_BADGE = 385;

export function DiveDetailScreen({ navigation, route }: ScreenProps<'DiveDetail'>): ReactElement {
  const { diveId } = route.params;
  const { database } = useStorage();
  const incidentStore = useIncidentStore();
  const openIncident = useOpenIncident();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const [isDeleting, setIsDeleting] = useState(false);
  const load = useLoadOnFocus(
    useCallback(async () => {
      const day = await database.read((connection) => selectDayOfDive(connection, diveId));
      return day && loadDayAnalysis(database, day);
    }, [database, diveId]),
  );
  // From iOS 26 a back swipe can start anywhere, which would take drags away from the charts.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const analysis = load.status === 'ready' ? load.data : null;
  const analyzedDive = analysis?.analyzedDives.find(({ dive }) => dive.id === diveId);
  if (!analysis || !analyzedDive) return <PendingDivesScreen title="Dive" load={load} />;

  const { day } = analysis;
  const { dive, result } = analyzedDive;
  const isEditable = day.incidentId === null || day.incidentId === openIncident?.id;

  function removeFromCallScript(): void {
    if (openIncident?.details.lastDive?.attachedDive?.id !== diveId) return;
    incidentStore.updateIncident({ details: { ...openIncident.details, lastDive: undefined } });
  }

  return (
    <ScreenLayout
      eyebrow={formatSequencePosition(day.dives, analysis.analyzedDives.indexOf(analyzedDive))}
      title={formatDiveDateTime(dive.startAt)}
      titleAccessory={
        hasRoomForBadge && !result.noAnalysisReason && <Badge label={formatGradientFactors(day)} />
      }
      sheet={
        isDeleting && (
          <DeleteDivesSheet
            title="Delete this dive?"
            message="Later dives will be analysed without it. This cannot be undone."
            deleteRows={(connection) => deleteDives(connection, [diveId])}
            onDeleted={removeFromCallScript}
            onCancel={() => setIsDeleting(false)}
          />
        )
      }
    >
      {result.isLoadingIncomplete && !result.noAnalysisReason && (
        <Notice title="Loading is incomplete" message={INCOMPLETE_LOADING_DESCRIPTION} />
      )}
      {result.overlapsPreviousDive && (
        <Notice
          title="Overlaps the previous dive"
          message="It starts before that dive surfaced, so the surface interval is taken as zero."
        />
      )}
      <ProfileCard dive={dive} result={result} gradientFactors={day} />
      {!result.noAnalysisReason && (
        <>
          <TissueCard result={result} gfHigh={day.gfHigh} />
          <CarryOverNotice analysis={analysis} />
          <DcsCard estimate={result} />
        </>
      )}
      <SafetyStopNote dive={dive} />
      {isEditable && (
        <ButtonRow>
          <ActionButton
            label="Edit"
            accessibilityLabel="Edit dive"
            icon="create-outline"
            appearance="outline"
            onPress={() => navigation.navigate('EditDive', { diveId })}
          />
          <ActionButton
            label="Delete"
            accessibilityLabel="Delete dive"
            icon="trash-outline"
            appearance="outline"
            tone="emergency"
            onPress={() => setIsDeleting(true)}
          />
        </ButtonRow>
      )}
      <AppText variant="caption" color="secondaryText" isCentered>
        Bühlmann ZH-L16C. For looking back at a dive, not for planning one.
      </AppText>
    </ScreenLayout>
  );
}
