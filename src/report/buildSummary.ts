// The essentials for a doctor: page one of the PDF, the report screen and the large-text handover.
import { listCasualtyFacts } from '@/src/callScript/listCasualtyFacts';
import { type DepthUnit, formatSpokenDepth } from '@/src/dives/depthUnit';
import type { Dive } from '@/src/dives/dive';
import { getWallClockDate } from '@/src/dives/wallClock';
import { filterEvents, type Incident } from '@/src/incident/incident';
import { formatCount } from '@/src/text/formatCount';

import type { Fact, FactGroup } from './facts';
import { formatReportTime, listCareFacts } from './listCareFacts';

export type AttachedDive = Pick<Dive, 'startAt' | 'maxDepthM'>;

export interface Summary {
  casualty: FactGroup;
  care: FactGroup;
}

function listDivingLines({ diverInvolved }: Incident): string[] {
  if (diverInvolved === null) return [];
  return [diverInvolved ? 'Has been diving' : 'Has not been diving'];
}

// Without this fact, "Last dive" reads as the only dive of a casualty who has dived for days.
function listAttachedDiveFacts(dives: AttachedDive[], depthUnit: DepthUnit): Fact[] {
  if (dives.length === 0) return [];
  const dayCount = new Set(dives.map(({ startAt }) => getWallClockDate(startAt))).size;
  const maxDepthM = Math.max(...dives.map((dive) => dive.maxDepthM));
  const counts = `${formatCount(dives.length, 'dive')} on ${formatCount(dayCount, 'day')}`;
  return [
    {
      label: 'Dives attached',
      lines: [`${counts}, deepest ${formatSpokenDepth(maxDepthM, depthUnit)}`],
    },
  ];
}

function listPositionLines(incident: Incident): string[] {
  const latestFix = filterEvents(incident, 'location').at(-1);
  const fixLine = latestFix && `${latestFix.text} (at ${formatReportTime(latestFix.at, incident)})`;
  // Each coordinate gets its own line, so that it never wraps in the middle.
  const fixLines = fixLine?.split(/(?<=′ [NSEW]), /) ?? [];
  return incident.locationText ? [...fixLines, incident.locationText] : fixLines;
}

export function buildSummary(
  incident: Incident,
  depthUnit: DepthUnit,
  attachedDives: AttachedDive[],
): Summary {
  const scriptFacts = listCasualtyFacts(incident, depthUnit).map(({ label, value }) => ({
    label,
    lines: value === null ? [] : [value],
  }));
  return {
    casualty: {
      title: 'Casualty',
      facts: [
        { label: 'Diving', lines: listDivingLines(incident) },
        ...listAttachedDiveFacts(attachedDives, depthUnit),
        ...scriptFacts,
        { label: 'Position', lines: listPositionLines(incident) },
      ],
    },
    care: { title: 'First aid and findings', facts: listCareFacts(incident) },
  };
}
