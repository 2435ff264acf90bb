// The words for a dispatcher or a dive doctor. Position and callback number come first, in case
// the call drops.
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import type { CasualtyDetails } from '@/src/incident/casualtyDetails';

import {
  buildDiveLines,
  buildHistoryLines,
  buildOnsetLine,
  buildSymptomLines,
} from './casualtyLines';
import {
  buildCprLines,
  buildNeuroLines,
  buildOxygenLines,
  buildTreatmentLines,
} from './firstAidLines';
import { buildPositionLines } from './positionLines';
import type { ScriptInput, ScriptLine } from './scriptLine';

function buildCallerLine({ callerName, callbackNumber }: CasualtyDetails): ScriptLine {
  return {
    before: callerName ? `My name is ${callerName}. Call me back on` : 'Call me back on',
    value: callbackNumber ? formatPhoneNumber(callbackNumber) : null,
    field: 'caller',
  };
}

/** Paragraphs of sentences. An unknown diver flag gives the non-diver version. */
export function buildPhoneScript(input: ScriptInput): ScriptLine[][] {
  const { incident, now, depthUnit } = input;
  const paragraphs = [
    [
      { before: `This is a ${incident.diverInvolved ? 'diving' : 'medical'} emergency.` },
      ...buildPositionLines(input, 'kmText'),
      buildCallerLine(incident.details),
    ],
    [
      ...buildSymptomLines(incident),
      buildOnsetLine(incident, now),
      ...buildCprLines(incident, now),
    ],
    buildDiveLines(incident, now, depthUnit),
    [
      ...buildOxygenLines(incident, now),
      ...buildTreatmentLines(incident, now),
      ...buildNeuroLines(incident, now),
    ],
    buildHistoryLines(incident),
  ];
  return paragraphs.filter((lines) => lines.length > 0);
}
