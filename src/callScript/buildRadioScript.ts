// The VHF distress and urgency calls, in the format of docs/evidence/calls.md.
import type { Vessel } from '@/src/incident/casualtyDetails';
import type { Incident } from '@/src/incident/incident';
import { formatCount } from '@/src/text/formatCount';

import { buildSymptomLines } from './casualtyLines';
import { buildCprLines } from './firstAidLines';
import { buildPositionLines } from './positionLines';
import type { ScriptInput, ScriptLine } from './scriptLine';

export type RadioCall = 'mayday' | 'panPan';

export function getVessel({ details, plan }: Incident): Vessel {
  return details.vessel ?? { name: plan?.siteOrVessel, callSign: plan?.callSign, mmsi: plan?.mmsi };
}

function buildOpeningLines(call: RadioCall, { name, callSign, mmsi }: Vessel): ScriptLine[] {
  const identifiers = [callSign && `call sign ${callSign}`, mmsi && `MMSI ${mmsi}`];

  function buildVesselLine(before: string, parts: (string | undefined)[]): ScriptLine {
    return { before, value: parts.filter(Boolean).join(', ') || null, field: 'vessel' };
  }

  if (call === 'mayday') {
    return [
      { before: 'MAYDAY, MAYDAY, MAYDAY.' },
      buildVesselLine('This is', [name, name, name]),
      buildVesselLine('MAYDAY', [name, ...identifiers]),
    ];
  }
  return [
    { before: 'PAN-PAN, PAN-PAN, PAN-PAN.' },
    { before: 'All stations, all stations, all stations.' },
    buildVesselLine('This is', [name, name, name, ...identifiers]),
  ];
}

function buildPeopleLine(count: number | undefined): ScriptLine {
  const field = 'peopleOnBoard';
  if (count === undefined) return { before: 'People on board:', value: null, field };
  return { before: '', value: formatCount(count, 'person', 'people'), after: ' on board.', field };
}

/** Paragraphs of sentences. */
export function buildRadioScript(input: ScriptInput, call: RadioCall): ScriptLine[][] {
  const { incident, now } = input;
  const problem = `${incident.diverInvolved ? 'diving' : 'medical'} ${call === 'mayday' ? 'emergency' : 'problem'}`;
  return [
    buildOpeningLines(call, getVessel(incident)),
    buildPositionLines(input, 'nauticalText'),
    [
      { before: `We have a ${problem}.` },
      ...buildSymptomLines(incident),
      ...buildCprLines(incident, now),
      { before: call === 'mayday' ? 'I need immediate medical help.' : 'I need medical advice.' },
      buildPeopleLine(incident.details.peopleOnBoardCount),
      { before: 'Over.' },
    ],
  ];
}
