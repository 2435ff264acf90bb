// Reads from the timeline how far the call and the first aid have got.
import { formatClockTime } from '@/src/time/timestamp';

import { filterEvents, type Incident } from './incident';

/** A hotline gives advice and sends no ambulance, so it alone does not complete the call. */
export function describeCalls(incident: Incident): {
  isEmergencyNumberDialled: boolean;
  summary: string;
} {
  const calls = filterEvents(incident, 'call');
  const isEmergencyNumberDialled = calls.some((call) => call.refId === 'emergency');

  const latestTimeByNumber = new Map(calls.map((call) => [call.text, call.at]));
  const lines = [...latestTimeByNumber].map(
    ([number, at]) => `Dialled ${formatClockTime(at)}: ${number}`,
  );
  if (!isEmergencyNumberDialled) lines.push('Emergency number not dialled yet');
  return { isEmergencyNumberDialled, summary: lines.join('\n') };
}

export function findLatestCardStep(
  incident: Incident,
): { cardKey: string; stepKey: string; summary: string } | null {
  const event = filterEvents(incident, 'card_step').at(-1);
  if (!event?.refId) return null;
  const [cardKey, stepKey] = event.refId.split('/');
  // The event's text is "<card title>, step <n> of <count>: <instruction>".
  return {
    cardKey,
    stepKey,
    summary: event.text.replace(/(step \d+ of \d+):.*/s, '$1'),
  };
}
