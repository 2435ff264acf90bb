// Watches the phone's position whenever access is granted. It never asks for access by itself.
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import { shouldShowFix } from '@/src/location/fixUpdates';
import type { PositionFix } from '@/src/location/positionFix';
import type { LocationAccess } from '@/src/services/LocationService';

export interface LocationState {
  /** `null` until the system has answered. */
  access: LocationAccess | null;
  fix: PositionFix | null;
  /** The search has run long enough to have produced a fix. It continues regardless. */
  hasTimedOut: boolean;
  /** Shows the system's permission dialog if it has one to show, then searches afresh. */
  requestLocation: () => Promise<void>;
}

const SEARCH_TIMEOUT_MS = 20_000;
const SERVICES_POLL_INTERVAL_MS = 5000;

export function useLiveFix(): LocationState {
  const { location } = useServices();
  // Each check makes a new object, which restarts a watch that the system may have ended.
  const [search, setSearch] = useState<{ access: LocationAccess } | null>(null);
  const [timedOutSearch, setTimedOutSearch] = useState<typeof search>(null);
  const [fix, setFix] = useState<PositionFix | null>(null);

  const startSearch = useCallback(
    (accessCheck: Promise<LocationAccess>) =>
      accessCheck.then(
        (access) => setSearch({ access }),
        () => setSearch({ access: 'servicesOff' }),
      ),
    [],
  );
  const requestLocation = useCallback(
    () => startSearch(location.requestAccess()),
    [location, startSearch],
  );

  useEffect(() => {
    void startSearch(location.getAccess());
    // The user may come back from changing the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void startSearch(location.getAccess());
    });
    return () => subscription.remove();
  }, [location, startSearch]);

  useEffect(() => {
    if (search?.access !== 'servicesOff') return;
    // Android's quick settings switch location on without a change of app state.
    const timer = setTimeout(() => startSearch(location.getAccess()), SERVICES_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [location, search, startSearch]);

  useEffect(() => {
    if (search?.access !== 'granted') return;
    const markTimedOut = (): void => setTimedOutSearch(search);
    const timer = setTimeout(markTimedOut, SEARCH_TIMEOUT_MS);
    const watch = location
      .watchPosition((newFix) =>
        setFix((shownFix) => (shouldShowFix(shownFix, newFix) ? newFix : shownFix)),
      )
      .catch(markTimedOut);
    return () => {
      clearTimeout(timer);
      void watch.then((stopWatching) => stopWatching?.());
    };
  }, [location, search]);

  return {
    access: search?.access ?? null,
    fix,
    hasTimedOut: search !== null && search === timedOutSearch,
    requestLocation,
  };
}
