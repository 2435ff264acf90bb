// The essentials for a doctor: page one of the PDF, the report screen and the large-text handover.
import { listCasualtyFacts } from '@/src/callScript/listCasualtyFacts';
import type { DepthUnit } from '@/src/dives/depthUnit';
import { filterEvents, type Incident } from '@/src/incident/incident';

import type { FactGroup } from './facts';
import { formatReportTime, listCareFacts } from './listCareFacts';

interface Summary {
  casualty: FactGroup;
  care: FactGroup;
}

function listDivingLines({ diverInvolved }: Incident): string[] {
  if (diverInvolved === null) return [];
  return [diverInvolved ? 'Has been diving' : 'Has not been diving'];
}

function listPositionLines(incident: Incident): string[] {
  const latestFix = filterEvents(incident, 'location').at(-1);
  const fixLine = latestFix && `${latestFix.text} (at ${formatReportTime(latestFix.at, incident)})`;
  return [fixLine ?? '', incident.locationText ?? ''].filter(Boolean);
}

export function buildSummary(incident: Incident, depthUnit: DepthUnit): Summary {
  const scriptFacts = listCasualtyFacts(incident, depthUnit).map(({ label, value }) => ({
    label,
    lines: value === null ? [] : [value],
  }));
  return {
    casualty: {
      title: 'Casualty',
      facts: [
        { label: 'Diving', lines: listDivingLines(incident) },
        ...scriptFacts,
        { label: 'Position', lines: listPositionLines(incident) },
      ],
    },
    care: { title: 'First aid and findings', facts: listCareFacts(incident) },
  };
}
