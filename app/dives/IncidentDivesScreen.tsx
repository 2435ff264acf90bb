// The casualty's dives. They are stored with the incident, fill the call script and go in the PDF.
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { AddDiveOptions, AddDiveSheet } from '@/components/dives/AddDiveOptions';
import { DiveRow } from '@/components/dives/DiveRow';
import { PendingDivesScreen } from '@/components/dives/PendingDivesScreen';
import { ScriptStatusNotice } from '@/components/dives/ScriptStatusNotice';
import { SurfaceIntervalRow } from '@/components/dives/SurfaceIntervalRow';
import { SurfacingSheet } from '@/components/dives/SurfacingSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout, screenListProps } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useStorage } from '@/src/context/StorageContext';
import { findLastDive, isConfirmedLastDive } from '@/src/dives/casualtyDives';
import { formatDiveSource } from '@/src/dives/diveFormat';
import { useLoadOnFocus } from '@/src/hooks/useLoadOnFocus';
import { selectIncidentDays } from '@/src/storage/diveDayRepository';

const HEADING = { eyebrow: 'For the doctor', title: 'Casualty’s dives' };

export function IncidentDivesScreen({
  navigation,
  route,
}: ScreenProps<'IncidentDives'>): ReactElement {
  const { incidentId } = route.params;
  const { database } = useStorage();
  const openIncident = useOpenIncident();
  const [openSheet, setOpenSheet] = useState<'add' | 'surfacing' | null>(null);
  const [dismissedDiveKey, setDismissedDiveKey] = useState<string | null>(null);
  const load = useLoadOnFocus(
    useCallback(
      () => database.read((connection) => selectIncidentDays(connection, incidentId)),
      [database, incidentId],
    ),
  );
  if (load.status !== 'ready') return <PendingDivesScreen {...HEADING} load={load} />;

  const dives = load.data.flatMap((day) => day.dives);
  const isOpen = openIncident?.id === incidentId;
  if (dives.length === 0) {
    return (
      <ScreenLayout {...HEADING}>
        <NoDivesMessage incidentId={incidentId} isOpen={isOpen} />
      </ScreenLayout>
    );
  }

  const details = openIncident?.details ?? {};
  // A closed incident is read-only, so it has no last dive to confirm.
  const lastDive = isOpen ? findLastDive(dives) : undefined;
  const isConfirmed = lastDive !== undefined && isConfirmedLastDive(lastDive, details.lastDive);

  function renderSheet(): ReactElement | null {
    if (openSheet === 'add')
      return <AddDiveSheet incidentId={incidentId} onClose={() => setOpenSheet(null)} />;
    // The question opens by itself once for each new or edited last dive.
    const lastDiveKey = `${lastDive?.id}/${lastDive?.revision}`;
    const needsConfirmation = !isConfirmed && dismissedDiveKey !== lastDiveKey;
    if (!lastDive || !(needsConfirmation || openSheet === 'surfacing')) return null;
    return (
      <SurfacingSheet
        key={lastDiveKey}
        dive={lastDive}
        details={details}
        onAddDive={() => setOpenSheet('add')}
        onClose={() => {
          setDismissedDiveKey(lastDiveKey);
          setOpenSheet(null);
        }}
      />
    );
  }

  return (
    <ScreenLayout
      {...HEADING}
      isScrollable={false}
      sheet={renderSheet()}
      footer={
        lastDive && (
          <ButtonRow>
            <ActionButton
              label="Add dives"
              icon="add"
              appearance="outline"
              onPress={() => setOpenSheet('add')}
            />
            <ActionButton
              label="Call script"
              onPress={() => navigation.navigate('CallScript', undefined, { pop: true })}
            />
          </ButtonRow>
        )
      }
    >
      <FlatList
        {...screenListProps}
        data={dives}
        renderItem={({ item: dive, index }) => (
          <>
            <SurfaceIntervalRow previousDive={dives[index - 1]} nextDive={dive} />
            <DiveRow
              dive={dive}
              footnote={formatDiveSource(dive)}
              accessory={<Icon name="chevron-forward" color="secondaryText" />}
              onPress={() => navigation.navigate('DiveDetail', { diveId: dive.id })}
            />
          </>
        )}
        ListHeaderComponent={
          lastDive && (
            <ScriptStatusNotice
              isConfirmed={isConfirmed}
              surfacedAtMs={details.lastDive?.surfacedAtMs}
              onEditTime={() => setOpenSheet('surfacing')}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

function NoDivesMessage({
  incidentId,
  isOpen,
}: {
  incidentId: string;
  isOpen: boolean;
}): ReactElement {
  if (!isOpen) {
    return (
      <StateMessage
        icon="analytics-outline"
        tone="neutral"
        title="No dives attached"
        message="This incident is closed, so dives can no longer be added to it."
      />
    );
  }
  return (
    <>
      <Notice
        tone="primary"
        title="Call for help first"
        message="Once first aid is under way, add their dives from the last 48 hours. They fill the call script and go in the report."
      />
      <AddDiveOptions incidentId={incidentId} />
      <AppText variant="caption" color="secondaryText" isCentered>
        These dives stay with this incident. They are never added to your own log.
      </AppText>
    </>
  );
}
