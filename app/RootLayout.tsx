// The call bar and the banners sit above the navigator and outside its error boundary, so they
// stay on screen whatever a screen does.
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallBar } from '@/components/call-bar/CallBar';
import { CprBanner } from '@/components/cpr/CprBanner';
import { CountdownBanner } from '@/components/first-aid/CountdownBanner';
import { ScreenErrorBoundary } from '@/components/root/ScreenErrorBoundary';
import { StorageBanner } from '@/components/root/StorageBanner';
import { BackdropOffsetContext, PageBackdrop } from '@/components/ui/PageBackdrop';

import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { useNavigationTheme } from './navigation/useNavigationTheme';

export function RootLayout(): ReactElement {
  const navigationTheme = useNavigationTheme();
  const insets = useSafeAreaInsets();
  const [routeName, setRouteName] = useState<string | undefined>('Home');
  const [navigatorTop, setNavigatorTop] = useState(0);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}
    >
      <StatusBar style="auto" />
      {/* Android draws edge to edge and does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <PageBackdrop />
        <CallBar isFullSize={routeName === 'Home'} />
        <CprBanner isOnCprScreen={routeName === 'Cpr'} />
        <CountdownBanner />
        <StorageBanner />
        <View style={styles.fill} onLayout={(event) => setNavigatorTop(event.nativeEvent.layout.y)}>
          <BackdropOffsetContext value={navigatorTop}>
            <ScreenErrorBoundary onReset={() => setRouteName('Home')}>
              <RootNavigator />
            </ScreenErrorBoundary>
          </BackdropOffsetContext>
        </View>
      </KeyboardAvoidingView>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
