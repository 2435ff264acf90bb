// Says and shows how to give the current compressions or breaths, for the casualty's age.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprAge } from '@/src/cards/types';
import { useCprPhase, useCprPrompter } from '@/src/context/CprSessionContext';
import { BREATH_CUES, CPR_GUIDANCE } from '@/src/cpr/guidance';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { useStore } from '@/src/hooks/useStore';
import { spacing } from '@/src/ui/tokens';

interface Cue {
  imageRef: string;
  position: string;
  action: string;
}

function getCompressionCue(age: CprAge): Cue {
  const { handCue, depthCue } = getCprFigures(age);
  return { imageRef: `compressions-${age}`, position: handCue, action: depthCue };
}

function getBreathCue(age: CprAge): Cue {
  return {
    imageRef: age === 'baby' ? 'rescue-breaths-baby' : 'rescue-breaths',
    position: BREATH_CUES[age].text,
    action: CPR_GUIDANCE.blow.text,
  };
}

export function TechniqueCue({ age }: { age: CprAge }): ReactElement {
  const phase = useCprPhase() ?? 'compressions';
  const isFirstCycle = useStore(useCprPrompter().beat, (beat) => !beat || beat.cycleNumber === 1);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const hasPicture = !isShortScreen && !isLargeText;
  const cue = phase === 'compressions' ? getCompressionCue(age) : getBreathCue(age);
  return (
    <CardContainer style={[styles.card, hasPicture && styles.cardWithPicture]}>
      {hasPicture && <Illustration imageRef={cue.imageRef} size="thumbnail" />}
      <View style={styles.labels}>
        <AppText variant={hasPicture ? 'bodyStrong' : 'label'} isCentered={!hasPicture}>
          {isFirstCycle ? `${CPR_GUIDANCE.onBack.text} ${cue.position}` : cue.position}
        </AppText>
        <AppText variant={hasPicture ? 'body' : 'caption'} isCentered={!hasPicture}>
          {cue.action}
        </AppText>
      </View>
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  // Fits the longest cue, so that the controls below stay still when the phase changes.
  cardWithPicture: { minHeight: 108 },
  labels: { flex: 1 },
});
