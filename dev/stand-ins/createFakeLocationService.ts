// Location stand-in: reports a chosen position, and refuses or withholds it on request.
import { createScenario, type Scenario } from '@/dev/scenario';
import { standInNotice } from '@/dev/standInNotice';
import type { LocationAccess, LocationService } from '@/src/services/LocationService';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

interface SamplePosition {
  lat: number;
  lon: number;
  accuracyM?: number;
  ageMinutes?: number;
}

const RED_SEA = { lat: 26.31, lon: 34.85 };
const POSITIONS: Record<string, SamplePosition | null> = {
  egypt: RED_SEA,
  'near-town': { lat: 27.26, lon: 33.9 },
  'near-border': { lat: 28.572, lon: 34.537 },
  australia: { lat: -29.463, lon: 113.826 },
  maldives: { lat: 3.6, lon: 72.85 },
  micronesia: { lat: 9.6, lon: 138.13 },
  scotland: { lat: 58.9, lon: -3.1 },
  antarctica: { lat: -64.8, lon: -63.5 },
  'high-seas': { lat: 30, lon: -45 },
  approximate: { ...RED_SEA, accuracyM: 3000 },
  'old-fix': { ...RED_SEA, ageMinutes: 25 },
  'no-fix': null,
};
const ACCESS_BY_OPTION: Record<string, LocationAccess> = {
  'not-asked': 'undetermined',
  granted: 'granted',
  denied: 'blocked',
  'denied-once': 'denied',
  'switched-off': 'servicesOff',
};
const FIX_INTERVAL_MS = 60_000;

export function createFakeLocationService(): LocationService & { scenarios: Scenario[] } {
  const access = createScenario('location', Object.keys(ACCESS_BY_OPTION));
  const position = createScenario('position', Object.keys(POSITIONS));

  async function getAccess(): Promise<LocationAccess> {
    return ACCESS_BY_OPTION[access.getState()];
  }

  return {
    scenarios: [access, position],
    getAccess,
    requestAccess() {
      if (['not-asked', 'denied-once'].includes(access.getState())) access.setState('granted');
      return getAccess();
    },
    openServiceSettings: async () =>
      standInNotice.setState('A phone would open its location settings now.'),
    async watchPosition(onFix) {
      function reportFix(): void {
        const sample = POSITIONS[position.getState()];
        if (!sample || access.getState() !== 'granted') return;
        const { lat, lon, accuracyM = 8, ageMinutes = 0 } = sample;
        onFix({ lat, lon, accuracyM, atMs: Date.now() - ageMinutes * MS_PER_MINUTE });
      }
      reportFix();
      const timer = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = position.subscribe(reportFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
