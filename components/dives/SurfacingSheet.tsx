// Asks when the casualty really surfaced, then puts their last dive into the call script.
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { useIncidentStore } from '@/src/context/IncidentContext';
import { createLastDiveDetails, findStatedDetails } from '@/src/dives/casualtyDives';
import { formatDiveDateTime, formatDiveSummary, formatDiveTime } from '@/src/dives/diveFormat';
import type { DiveSummary } from '@/src/dives/diveLog';
import { convertTimestampToWallClock, convertWallClockToEpochMs } from '@/src/dives/wallClock';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';
import { useNow } from '@/src/hooks/useNow';
import type { CasualtyDetails } from '@/src/incident/casualtyDetails';
import { formatDuration } from '@/src/time/formatDuration';

import { DateTimeField } from './DateTimeField';

interface SurfacingSheetProps {
  dive: DiveSummary;
  /** Of the open incident. */
  details: CasualtyDetails;
  onAddDive: () => void;
  onClose: () => void;
}

export function SurfacingSheet({
  dive,
  details,
  onAddDive,
  onClose,
}: SurfacingSheetProps): ReactElement {
  const incidentStore = useIncidentStore();
  const now = useNow();
  const unit = useDepthUnit();
  const statedDetails = findStatedDetails(dive, details.lastDive);
  const [surfacedAt, setSurfacedAt] = useState(() => {
    const epochMs = statedDetails.surfacedAtMs;
    return epochMs ? convertTimestampToWallClock({ ...now, epochMs }) : dive.surfacedAt;
  });
  const surfacedAtMs = convertWallClockToEpochMs(surfacedAt, now.utcOffsetMinutes);
  const isInFuture = surfacedAtMs > now.epochMs;

  function fillScript(confirmedAtMs: number | undefined): void {
    const lastDive = createLastDiveDetails(dive, { ...statedDetails, surfacedAtMs: confirmedAtMs });
    incidentStore.updateIncident({ diverInvolved: true, details: { ...details, lastDive } });
    onClose();
  }

  return (
    <Sheet
      title="When did they surface?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <ActionButton
            label="Not sure"
            appearance="outline"
            onPress={() => fillScript(undefined)}
          />
          <ActionButton
            label="Confirm time"
            isDisabled={isInFuture}
            onPress={() => fillScript(surfacedAtMs)}
          />
        </ButtonRow>
      }
    >
      <Notice
        tone="primary"
        icon="analytics-outline"
        message={`Last dive: ${formatDiveDateTime(dive.startAt)}\n${formatDiveSummary(dive, unit)}`}
      >
        <TextLink label="Add a later dive first" onPress={onAddDive} />
      </Notice>
      <DateTimeField
        label="Surfaced from the last dive"
        value={surfacedAt}
        error={isInFuture ? 'That time has not come yet. Set the real time.' : undefined}
        onChange={setSurfacedAt}
      />
      {!isInFuture && (
        <AppText variant="bodyStrong">
          That is {formatDuration(now.epochMs - surfacedAtMs)} ago.
        </AppText>
      )}
      {dive.source !== 'manual' && (
        <AppText variant="caption" color="secondaryText">
          The log says {formatDiveTime(dive.surfacedAt)}, but dive computer clocks are often wrong.
        </AppText>
      )}
    </Sheet>
  );
}
