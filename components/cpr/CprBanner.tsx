// The parts of a running CPR session that sit above the navigator: the banner that leads back to
// the prompter, the torch and the screen reader's announcements.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useCprPrompter, useCprSession } from '@/src/context/CprSessionContext';
import { useServices } from '@/src/context/ServicesContext';
import { formatPhaseCue, SWAP_CUE } from '@/src/cpr/cues';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/hooks/usePalette';
import { useStore } from '@/src/hooks/useStore';
import { radius, spacing } from '@/src/ui/tokens';

export function CprBanner({ isOnCprScreen }: { isOnCprScreen: boolean }): ReactElement | null {
  const session = useCprSession();
  if (!session) return null;
  return (
    <>
      {!isOnCprScreen && <BannerCounter />}
      {session.options.isTorchOn && <TorchFlash />}
      <CueAnnouncer />
    </>
  );
}

function BannerCounter(): ReactElement | null {
  const navigation = useNavigation();
  const palette = usePalette();
  const prompter = useCprPrompter();
  const beat = useStore(prompter.beat);
  const isSwapDue = useStore(prompter.isSwapDue);
  if (!beat) return null;

  const tone = beat.phase === 'compressions' ? 'emergency' : 'primary';
  return (
    <PressTarget
      testID="cpr-banner"
      accessibilityLabel="CPR is running. Open the prompter"
      onPress={() => navigation.navigate('Cpr', undefined, { pop: true })}
      style={[
        styles.banner,
        { backgroundColor: palette[tone].tint, borderColor: palette[tone].text },
      ]}
    >
      <AppText
        variant="title"
        color={tone}
        isTabular
        isCentered
        allowFontScaling={false}
        style={styles.count}
      >
        {beat.count}
      </AppText>
      <View style={styles.labels}>
        <AppText variant="eyebrow" maxFontSizeMultiplier={1.2}>
          {isSwapDue ? 'Swap rescuer' : 'CPR running'}
        </AppText>
        <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.2}>
          {formatPhaseCue(beat)}
        </AppText>
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        Open
      </AppText>
      <Icon name="chevron-forward" size="small" />
    </PressTarget>
  );
}

function TorchFlash(): ReactElement {
  const { torch } = useServices();
  return <torch.Light isOn={useStore(useCprPrompter().isTorchLit)} />;
}

function CueAnnouncer(): null {
  const prompter = useCprPrompter();
  useAnnouncement(useStore(prompter.beat, (beat) => beat && formatPhaseCue(beat)));
  useAnnouncement(useStore(prompter.isSwapDue) ? SWAP_CUE : null);
  return null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.icon,
    borderWidth: 1.5,
  },
  count: { width: 40, flexShrink: 0 },
  labels: { flex: 1 },
});
