// The root component. An entry point supplies the services.
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@/src/services/AppServices';

import { AppProviders } from './AppProviders';
import { RootLayout } from './RootLayout';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      {/* Without initialMetrics the provider renders nothing in the first frame. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders services={services}>
          <RootLayout />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
