// The CPR prompter's screen. The session itself lives in CprSessionProvider.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { BeatCounter } from '@/components/cpr/BeatCounter';
import { ShockReminder, SwapReminder } from '@/components/cpr/CprReminders';
import { CueSources } from '@/components/cpr/CueSources';
import { HelpLinks } from '@/components/cpr/HelpLinks';
import { AgeButtons, AgeControl, ModeControl, RateControl } from '@/components/cpr/OptionControls';
import { OutputToggles } from '@/components/cpr/OutputToggles';
import { SessionActions } from '@/components/cpr/SessionActions';
import { CycleMetric, ElapsedMetric } from '@/components/cpr/SessionMetrics';
import { SoundFailureNotice } from '@/components/cpr/SoundFailureNotice';
import { StoppedSession } from '@/components/cpr/StoppedSession';
import { TechniqueCue } from '@/components/cpr/TechniqueCue';
import { ActionButton } from '@/components/ui/ActionButton';
import { CardContainer } from '@/components/ui/CardContainer';
import { PressTarget } from '@/components/ui/PressTarget';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { getCprFigures } from '@/src/cards/cprFigures';
import { useCprControls } from '@/src/hooks/useCprControls';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { spacing } from '@/src/ui/tokens';

const MIN_WIDTH_FOR_AGE_IN_TITLE_BAR = 320;

export function CprScreen({ route }: ScreenProps<'Cpr'>): ReactElement {
  const { status, options, withOpeningBreaths, changeOptions, startSession, stopSession } =
    useCprControls(route.params);
  const { width, fontScale } = useWindowDimensions();
  const isAgeInTitleBar = width / fontScale >= MIN_WIDTH_FOR_AGE_IN_TITLE_BAR;
  const isModeAboveCounter = !useIsShortScreen() && !options.isAgeUnknown;
  if (status === 'stopped') return <StoppedSession onRestart={startSession} />;

  const modeControl = <ModeControl options={options} onChange={changeOptions} />;
  const ageControl = !options.isAgeUnknown && (
    <AgeControl options={options} onChange={changeOptions} />
  );
  const startLabel = withOpeningBreaths
    ? `Start with ${getCprFigures(options.age).openingBreathCount} breaths`
    : 'Start CPR';

  return (
    <ScreenLayout
      title={options.isAgeUnknown ? 'Adult, child or baby?' : 'CPR'}
      header={options.isAgeUnknown && <AgeButtons onChange={changeOptions} />}
      titleAccessory={
        isAgeInTitleBar && ageControl && <View style={styles.ageControl}>{ageControl}</View>
      }
      scrollKey={status}
      footer={
        status === 'running' ? (
          <SessionActions onStop={stopSession} />
        ) : (
          <ActionButton label={startLabel} icon="play" tone="emergency" onPress={startSession} />
        )
      }
    >
      {isModeAboveCounter && modeControl}
      {status === 'running' ? (
        <BeatCounter />
      ) : (
        <PressTarget accessibilityLabel="Start" onPress={startSession} style={styles.startTarget}>
          <BeatCounter />
        </PressTarget>
      )}
      <SwapReminder />
      <SoundFailureNotice />
      {!isAgeInTitleBar && ageControl}
      <TechniqueCue age={options.age} />
      <ShockReminder />
      <HelpLinks />
      {!isModeAboveCounter && modeControl}
      <CardContainer style={styles.metrics}>
        <ElapsedMetric />
        <CycleMetric />
        <View style={styles.rateControl}>
          <RateControl options={options} onChange={changeOptions} />
        </View>
      </CardContainer>
      <OutputToggles options={options} onChange={changeOptions} />
      <CueSources age={options.age} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  ageControl: { flex: 3.6 },
  startTarget: { alignSelf: 'center' },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rateControl: { flexGrow: 1 },
});
