// Provides the latest position, stores it for the next launch, and logs it to the open incident.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
} from 'react';

import { type LocationState, useLiveFix } from '@/src/hooks/useLiveFix';
import { createLocationEvent, shouldLogFix, shouldStoreFix } from '@/src/location/fixUpdates';
import type { PositionFix } from '@/src/location/positionFix';

import { useIncidentStore, useOpenIncident } from './IncidentContext';
import { useServices } from './ServicesContext';
import { type Setting, useSetting } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const LAST_FIX_SETTING: Setting<PositionFix | null> = { key: 'lastFix', defaultValue: null };

const LocationContext = createContext<LocationState | null>(null);

export function LocationProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const incidentStore = useIncidentStore();
  const incident = useOpenIncident();
  const [storedFix, storeFix] = useSetting(LAST_FIX_SETTING);
  const { access, fix: liveFix, hasTimedOut, requestLocation } = useLiveFix();
  const fix = liveFix ?? storedFix;

  useEffect(() => {
    if (liveFix && shouldStoreFix(storedFix, liveFix)) storeFix(liveFix);
  }, [liveFix, storedFix, storeFix]);

  useEffect(() => {
    if (!incident || !fix || !shouldLogFix(incident, fix, clock.getTimestamp().epochMs)) return;
    // Naming the place loads the gazetteer, which must not delay the tap that opened the incident.
    const timer = setTimeout(() => incidentStore.logEvent(createLocationEvent(fix)));
    return () => clearTimeout(timer);
  }, [incident, fix, clock, incidentStore]);

  const value = useMemo(
    () => ({ access, fix, hasTimedOut, requestLocation }),
    [access, fix, hasTimedOut, requestLocation],
  );
  return <LocationContext value={value}>{children}</LocationContext>;
}

export function useLocation(): LocationState {
  return useRequiredContext(LocationContext);
}
