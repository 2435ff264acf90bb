// The user can dial or start CPR before the database has opened. This reconciles those early
// incidents with one that the database still holds open.
import { getNextSequence, type Incident } from './incident';

/** Returns the incidents to save, oldest first. At most the last one is open. */
export function reconcileEarlyIncidents(
  storedOpenIncident: Incident | null,
  earlyIncidents: Incident[],
): Incident[] {
  if (!storedOpenIncident || earlyIncidents.length === 0) return earlyIncidents;

  const [earlyIncident] = earlyIncidents;
  const { closedAt, diverInvolved, casualtyLabel } = earlyIncident;
  const wasOpenedByEvent = closedAt === null && diverInvolved === null && casualtyLabel === null;
  if (!wasOpenedByEvent) {
    return [{ ...storedOpenIncident, closedAt: earlyIncident.startedAt }, ...earlyIncidents];
  }

  const firstSequence = getNextSequence(storedOpenIncident);
  const earlyEvents = earlyIncident.events.map((event, index) => ({
    ...event,
    sequence: firstSequence + index,
  }));
  return [
    {
      ...storedOpenIncident,
      locationText: earlyIncident.locationText ?? storedOpenIncident.locationText,
      details: { ...storedOpenIncident.details, ...earlyIncident.details },
      events: [...storedOpenIncident.events, ...earlyEvents],
    },
  ];
}
