// Surrounds App with the scenario panel and the stand-ins' notices. A wide window frames the app
// at phone size with the panel beside it; a narrow one hides the panel behind a handle.
import { type ReactElement, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { App } from '@/app/App';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/src/hooks/usePalette';
import type { AppServices } from '@/src/services/AppServices';
import { radius, spacing } from '@/src/ui/tokens';

import { listScenarios } from './scenario';
import { ScenarioPanel } from './ScenarioPanel';
import { StandInToast } from './StandInToast';

const WIDE_WINDOW_WIDTH = 800;

export function DevShell({ services }: { services: AppServices }): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <View style={styles.window}>
      <View style={isWide ? styles.phoneFrame : styles.fullWindow}>
        <App key={launchCount} services={services} />
        <StandInToast />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>
          <ScenarioPanel
            scenarios={listScenarios(services)}
            onRestart={() => setLaunchCount(launchCount + 1)}
          />
        </View>
      )}
      {!isWide && (
        <Pressable
          testID="dev-control"
          role="button"
          accessibilityLabel="Scenarios"
          hitSlop={spacing.sm}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <Icon name={isPanelOpen ? 'close' : 'flask'} size="small" color="onFill" />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: palette.track,
  },
  fullWindow: { flex: 1, alignSelf: 'stretch' },
  phoneFrame: {
    width: 390,
    height: 844,
    maxHeight: '96%',
    overflow: 'hidden',
    borderRadius: radius.hero,
    boxShadow: `0 12px 40px ${palette.scrim}`,
  },
  sidePanel: { width: 380, height: 844, maxHeight: '96%' },
  overlayPanel: {
    position: 'absolute',
    inset: 0,
    paddingVertical: spacing.xxl,
    backgroundColor: palette.track,
  },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: palette.neutral.fill,
  },
}));
