// The top of a step: picture, instruction, urgent links (`children`) and sources.
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { CardStep } from '@/src/cards/types';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { formatCount } from '@/src/text/formatCount';
import { spacing } from '@/src/ui/tokens';

import { CitationChips } from './CitationChips';

/** The picture's maximum width as a fraction of the window's height. */
const PICTURE_WIDTH_RATIO = 0.39;

export function StepHeading({
  step,
  children,
}: PropsWithChildren<{ step: CardStep }>): ReactElement {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  // Under the picture, a long instruction would be cut off before its action.
  const isInstructionFirst = isLargeText || isShortScreen;
  const warningCount = step.notes.filter(({ kind }) => kind === 'warning').length;
  const picture = (
    <View style={[styles.picture, { maxWidth: height * PICTURE_WIDTH_RATIO }]}>
      <Illustration imageRef={step.imageRef} />
    </View>
  );
  return (
    <View style={styles.heading}>
      {!isInstructionFirst && picture}
      <View style={styles.instruction}>
        {warningCount > 0 && (
          <View style={styles.warningCue}>
            <Icon name="warning" size="small" color="warning" />
            <AppText variant="eyebrow" color="warning">
              {formatCount(warningCount, 'warning')} below
            </AppText>
          </View>
        )}
        <AppText role="heading" variant="instruction">
          {step.text}
        </AppText>
      </View>
      {children}
      {isInstructionFirst && picture}
      <CitationChips sourceIds={step.sourceIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  picture: { width: '100%', alignSelf: 'center' },
  instruction: { gap: spacing.xs },
  warningCue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
