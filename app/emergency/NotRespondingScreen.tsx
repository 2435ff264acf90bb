// Leads from an unresponsive person to CPR or the recovery position with one question.
import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routeTypes';
import { BreathingAnswer } from '@/components/cpr/BreathingAnswer';
import { CitationChips } from '@/components/first-aid/CitationChips';
import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TextLink } from '@/components/ui/TextLink';
import { getCprFigures } from '@/src/cards/cprFigures';
import { useCprPrompter } from '@/src/context/CprSessionContext';
import type { CprOptions } from '@/src/cpr/CprPrompter';
import { CPR_GUIDANCE } from '@/src/cpr/guidance';
import { useCprDefaults } from '@/src/hooks/useCprDefaults';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useKeepAwakeOnFocus } from '@/src/hooks/useKeepAwakeOnFocus';
import { createThemedStyles } from '@/src/hooks/usePalette';
import { spacing } from '@/src/ui/tokens';

export function NotRespondingScreen({ navigation }: ScreenProps<'NotResponding'>): ReactElement {
  const styles = useStyles();
  const prompter = useCprPrompter();
  const [defaults] = useCprDefaults();
  const isLargeText = useIsLargeText();
  const { call, fetchAed, abnormalBreathing, checkBreathing } = CPR_GUIDANCE;
  const options = useMemo((): CprOptions => ({ ...defaults, mode: 'with_breaths' }), [defaults]);
  useEffect(() => prompter.preloadSounds(options), [prompter, options]);
  // Opening the airway takes both hands.
  useKeepAwakeOnFocus();

  function startCpr({ withOpeningBreaths }: { withOpeningBreaths: boolean }): void {
    prompter.startSession({ ...options, isAgeUnknown: withOpeningBreaths }, withOpeningBreaths);
    // popTo replaces this screen, or returns to a prompter that is already in the stack.
    navigation.popTo('Cpr');
  }

  const answers = (
    <>
      <BreathingAnswer
        answer="No: from the water, or a child"
        outcome={`CPR on their back: ${getCprFigures('child').openingBreathCount} breaths first`}
        icon="water"
        tone="emergency"
        onPress={() => startCpr({ withOpeningBreaths: true })}
      />
      <BreathingAnswer
        answer="No: an adult collapsed"
        outcome="CPR on their back: compressions"
        icon="heart"
        tone="emergency"
        onPress={() => startCpr({ withOpeningBreaths: false })}
      />
      <BreathingAnswer
        answer="Yes"
        outcome="Normal breathing: recovery position"
        icon="checkmark-circle"
        tone="primary"
        onPress={() => navigation.navigate('Card', { cardKey: 'recovery-position' })}
      />
    </>
  );

  // With large text the answers would fill the screen, so they scroll with the question.
  return (
    <ScreenLayout
      title="Not responding?"
      titleAccessory={
        <TextLink
          label="Radio"
          accessibilityLabel="What to say on the radio"
          icon="radio-outline"
          onPress={() => navigation.navigate('CallScript', { channel: 'radio' })}
        />
      }
      footer={!isLargeText && answers}
    >
      <CardContainer style={styles.callCard}>
        <AppText role="heading" variant="heading" color="emergency">
          {call.text}
        </AppText>
        <AppText variant="label">{fetchAed.text}</AppText>
      </CardContainer>
      <CardContainer style={styles.card}>
        <View>
          <AppText role="heading" variant="instruction">
            Breathing normally?
          </AppText>
          <AppText variant="bodyStrong" color="emergency">
            {abnormalBreathing.text}
          </AppText>
        </View>
        {isLargeText && answers}
        <AppText>{checkBreathing.text}</AppText>
        <Illustration imageRef="check-breathing" />
        <CitationChips sourceIds={checkBreathing.sourceIds} />
      </CardContainer>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((palette) => ({
  callCard: {
    gap: 0,
    paddingVertical: spacing.sm,
    borderColor: palette.emergency.border,
    backgroundColor: palette.emergency.tint,
  },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
}));
