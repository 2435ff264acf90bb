// The words that name an incident in titles, lists and the report.
import type { Incident } from './incident';

export function getCasualtyName({ casualtyLabel }: Incident): string {
  return casualtyLabel ?? 'Unnamed casualty';
}

export function formatIncidentKind({ diverInvolved }: Incident): string {
  if (diverInvolved === null) return 'Incident';
  return diverInvolved ? 'Incident · Diver' : 'Incident · Non-diver';
}
