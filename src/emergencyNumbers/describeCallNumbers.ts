// The short texts that say where the call bar's numbers come from and how far to trust them.
import type { CallNumbers } from './resolveCallNumbers';

/** `fixAge` is `null` for a current fix. */
export function describeOrigin(
  { source, region, planName }: CallNumbers,
  fixAge: string | null,
): string {
  const origins = {
    override: 'chosen by you',
    plan: `plan: ${planName}`,
    location: fixAge ? `location ${fixAge}` : 'from your location',
    fallback: 'Region unknown',
  };
  return [region?.name, origins[source]].filter(Boolean).join(' · ');
}

export function describeLocalNumber({ source, localNumberCaveat }: CallNumbers): string | null {
  if (source === 'fallback') return 'Does not work everywhere';
  if (localNumberCaveat === 'missing') return 'No local number. May not work';
  return localNumberCaveat === 'unconfirmed' ? 'Unconfirmed number' : null;
}

export function describeHotline({ hotline }: CallNumbers): string {
  return hotline.label ? `${hotline.label} · 24 hours` : 'From your plan';
}
