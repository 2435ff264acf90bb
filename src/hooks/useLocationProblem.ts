// Says why there is no reliable position, and what the user can do about it.
import { useLocation } from '@/src/context/LocationContext';
import { useServices } from '@/src/context/ServicesContext';
import { isCurrent, isReliable } from '@/src/location/positionFix';

import { useNow } from './useNow';

export interface LocationProblem {
  title: string;
  message: string;
  isAccessMissing: boolean;
  /** Absent while the phone is searching. */
  action?: { label: string; onPress: () => Promise<void> };
}

export function useLocationProblem(): LocationProblem | null {
  const { location, openSystemSettings } = useServices();
  const { access, fix, hasTimedOut, requestLocation } = useLocation();
  const nowMs = useNow().epochMs;
  if (isReliable(fix, nowMs)) return null;

  switch (access) {
    case 'undetermined':
    case 'denied':
      return {
        title: 'Find your position',
        message: 'GPS works with no signal. Your position stays on this phone.',
        isAccessMissing: true,
        action: { label: 'Use my location', onPress: requestLocation },
      };
    case 'blocked':
      return {
        title: 'Location is not allowed',
        message: 'Allow it for Topside in the phone’s settings, or type where you are.',
        isAccessMissing: true,
        action: { label: 'Allow location', onPress: openSystemSettings },
      };
    case 'servicesOff':
      return {
        title: 'Location is switched off',
        message: 'Switch it on in the phone’s settings, or type where you are.',
        isAccessMissing: true,
        action: { label: 'Turn on location', onPress: () => location.openServiceSettings() },
      };
  }

  if (fix && isCurrent(fix, nowMs)) {
    return {
      title: 'This position is rough',
      message: 'Move under open sky, and check that Topside may use your precise location.',
      isAccessMissing: false,
      action: { label: 'Open settings', onPress: openSystemSettings },
    };
  }
  if (hasTimedOut) {
    return {
      title: fix ? 'No new GPS position' : 'No GPS position yet',
      message: 'Still searching. Move under open sky, or type where you are.',
      isAccessMissing: false,
      action: { label: 'Try again', onPress: requestLocation },
    };
  }
  return {
    title: 'Finding your position…',
    message: 'Hold the phone under open sky. With no signal this can take a few minutes.',
    isAccessMissing: false,
  };
}
