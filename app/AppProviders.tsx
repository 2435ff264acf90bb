// The state that outlives a screen. Each provider may read those above it, and none waits for
// anything before rendering its children.
import type { PropsWithChildren, ReactElement } from 'react';

import { CallNumbersProvider } from '@/src/context/CallNumbersContext';
import { CountdownProvider } from '@/src/context/CountdownContext';
import { CprSessionProvider } from '@/src/context/CprSessionContext';
import { IncidentProvider } from '@/src/context/IncidentContext';
import { LocationProvider } from '@/src/context/LocationContext';
import { PlansProvider } from '@/src/context/PlansContext';
import { ResearchProvider } from '@/src/context/ResearchContext';
import { ServicesContext } from '@/src/context/ServicesContext';
import { SettingsProvider } from '@/src/context/SettingsContext';
import { StorageProvider } from '@/src/context/StorageContext';
import type { AppServices } from '@/src/services/AppServices';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <StorageProvider>
        <SettingsProvider>
          <PlansProvider>
            <IncidentProvider>
              <LocationProvider>
                <CallNumbersProvider>
                  <CprSessionProvider>
                    <CountdownProvider>
                      <ResearchProvider>{children}</ResearchProvider>
                    </CountdownProvider>
                  </CprSessionProvider>
                </CallNumbersProvider>
              </LocationProvider>
            </IncidentProvider>
          </PlansProvider>
        </SettingsProvider>
      </StorageProvider>
    </ServicesContext>
  );
}
