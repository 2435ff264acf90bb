// Says why there is no reliable position, and what the user can do about it.
import { useLocation } from '@/src/context/LocationContext';
import { useServices } from '@/src/context/ServicesContext';
import { isApproximate, isCurrent } from '@/src/location/positionFix';

import { useNow } from './useNow';

interface LocationProblem {
  title: string;
  message: string;
  /** Absent while the phone is searching. */
  action?: { label: string; onPress: () => Promise<void> };
}

/** Reported even with a current fix: a stored one outlives a permission given "only this time". */
export function useLocationAccessProblem(): Required<LocationProblem> | null {
  const { location, openSystemSettings } = useServices();
  const { access, requestLocation } = useLocation();
  switch (access) {
    case 'undetermined':
    case 'denied':
      return {
        title: 'Find your position',
        message: 'GPS works with no signal. Your position stays on this phone.',
        action: { label: 'Use my location', onPress: requestLocation },
      };
    case 'blocked':
      return {
        title: 'Location is not allowed',
        message: 'Allow it for Topside in the phone’s settings, or type where you are.',
        action: { label: 'Allow location', onPress: openSystemSettings },
      };
    case 'servicesOff':
      return {
        title: 'Location is switched off',
        message: 'Switch it on in the phone’s settings, or type where you are.',
        action: { label: 'Turn on location', onPress: () => location.openServiceSettings() },
      };
    default:
      return null;
  }
}

export function useLocationProblem(): LocationProblem | null {
  const { openSystemSettings } = useServices();
  const { fix, hasTimedOut, requestLocation } = useLocation();
  const accessProblem = useLocationAccessProblem();
  const nowMs = useNow().epochMs;

  if (accessProblem) return accessProblem;
  if (fix && isCurrent(fix, nowMs)) {
    if (!isApproximate(fix)) return null;
    return {
      title: 'This position is rough',
      message: 'Move under open sky, and check that Topside may use your precise location.',
      action: { label: 'Open settings', onPress: openSystemSettings },
    };
  }
  if (hasTimedOut) {
    return {
      title: fix ? 'No new GPS position' : 'No GPS position yet',
      message: 'Still searching. Move under open sky, or type where you are.',
      action: { label: 'Try again', onPress: requestLocation },
    };
  }
  return {
    title: 'Finding your position…',
    message: 'Hold the phone under open sky. With no signal this can take a few minutes.',
  };
}
