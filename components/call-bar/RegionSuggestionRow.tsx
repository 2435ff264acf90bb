// Offers another region's number when the phone is in that region or close to its border.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { REGION_OVERRIDE_SETTING, useCallNumbers } from '@/src/context/CallNumbersContext';
import { useActivePlan } from '@/src/context/PlansContext';
import { useSetting } from '@/src/context/SettingsContext';
import { getRegionTarget } from '@/src/emergencyNumbers/callTargets';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { type RegionSuggestion, suggestRegion } from '@/src/emergencyNumbers/suggestRegion';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNow } from '@/src/hooks/useNow';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { radius, spacing } from '@/src/ui/tokens';

import { CallPressTarget } from './CallPressTarget';
import { useBarMetrics } from './useBarMetrics';

export function RegionSuggestionRow({ isFullSize }: { isFullSize: boolean }): ReactElement | null {
  const { callNumbers, fixArea } = useCallNumbers();
  const suggestion = suggestRegion(callNumbers, fixArea, useNow().epochMs);
  // Many dive sites are near a border, so away from Home a link in OriginLine offers the neighbour.
  if (!suggestion || (!isFullSize && suggestion.reason === 'nearBorder')) return null;
  return <SuggestionControls {...suggestion} />;
}

function SuggestionControls({ reason, region }: RegionSuggestion): ReactElement {
  const styles = useStyles();
  const { maxFontScale } = useBarMetrics();
  const [, setOverrideRegionCode] = useSetting(REGION_OVERRIDE_SETTING);
  const { fixArea } = useCallNumbers();
  const automaticRegionCode = (useActivePlan() ?? fixArea)?.regionCode;
  const target = getRegionTarget(region);
  const message = reason === 'inside' ? `You seem to be in ${region.name}` : `Near ${region.name}`;
  useAnnouncement(message);

  function switchRegion(): void {
    // An override would outlast this trip, so it is set only where the plan or fix does not suffice.
    setOverrideRegionCode(region.regionCode === automaticRegionCode ? null : region.regionCode);
  }

  return (
    <View style={styles.row}>
      <CallPressTarget target={target} accessibilityHint={message} style={styles.callTarget}>
        <Icon name="call" color="warning" />
        <View style={styles.labels}>
          <AppText variant="small" maxFontSizeMultiplier={maxFontScale}>
            {message}
          </AppText>
          <AppText variant="label" color="warning" maxFontSizeMultiplier={maxFontScale}>
            Call {formatPhoneNumber(target.number)}
          </AppText>
        </View>
      </CallPressTarget>
      <PressTarget
        accessibilityLabel={`Switch to ${region.name}`}
        onPress={switchRegion}
        style={styles.switchButton}
      >
        <AppText variant="label" color="warning" maxFontSizeMultiplier={maxFontScale}>
          Switch
        </AppText>
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles(({ warning }) => ({
  row: {
    marginBottom: spacing.xs,
    flexDirection: 'row',
    borderRadius: radius.icon,
    borderWidth: 1,
    borderColor: warning.border,
    backgroundColor: warning.tint,
  },
  callTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
  switchButton: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderColor: warning.border,
  },
}));
