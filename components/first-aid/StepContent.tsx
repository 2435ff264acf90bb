// One step in full: picture, instruction and sources, then its tools, notes and links.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/illustration/Illustration';
import { AppText } from '@/components/ui/AppText';
import { CardContainer } from '@/components/ui/CardContainer';
import { Icon } from '@/components/ui/Icon';
import type { CardLink, CardStep } from '@/src/cards/types';
import { useCountdowns } from '@/src/context/CountdownContext';
import { formatCount } from '@/src/text/formatCount';
import { spacing } from '@/src/ui/tokens';

import { CardLinkButton } from './CardLinkButton';
import { CitationChips } from './CitationChips';
import { CountdownPanel } from './CountdownPanel';
import { EquipmentLocation } from './EquipmentLocation';
import { StatementItem } from './StatementItem';
import { TreatmentPanel } from './TreatmentPanel';

interface StepContentProps {
  cardKey: string;
  step: CardStep;
}

// Limits the picture's width by the window's height, so that the instruction shows unscrolled.
const PICTURE_WIDTH_RATIO = 0.39;

/** These links are urgent, so they come before the notes. */
function isLeadingLink({ kind }: CardLink): boolean {
  return kind === 'cpr' || kind === 'step';
}

export function StepContent({ cardKey, step }: StepContentProps): ReactElement {
  const { height } = useWindowDimensions();
  const { links = [] } = step;
  const warningCount = step.notes.filter(({ kind }) => kind === 'warning').length;
  return (
    <CardContainer>
      <View style={[styles.picture, { maxWidth: height * PICTURE_WIDTH_RATIO }]}>
        <Illustration imageRef={step.imageRef} />
      </View>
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
        <CitationChips sourceIds={step.sourceIds} />
      </View>
      {links.filter(isLeadingLink).map((link, index) => (
        <CardLinkButton key={index} link={link} />
      ))}
      <StepTools cardKey={cardKey} step={step} />
      {step.notes.map((note) => (
        <StatementItem
          key={note.text}
          statement={note}
          variant="bodyLarge"
          isWarning={note.kind === 'warning'}
        >
          {note.imageRef && <Illustration imageRef={note.imageRef} />}
          {note.link && <CardLinkButton link={note.link} />}
        </StatementItem>
      ))}
      {links
        .filter((link) => !isLeadingLink(link))
        .map((link, index) => (
          <CardLinkButton key={index} link={link} />
        ))}
    </CardContainer>
  );
}

function StepTools({ cardKey, step }: StepContentProps): ReactElement {
  const { startCountdown, removeCountdown } = useCountdowns();
  const countdown = step.countdown && { cardKey, stepKey: step.key, ...step.countdown };
  return (
    <>
      {step.equipment?.map((equipment) => (
        <EquipmentLocation key={equipment} equipment={equipment} />
      ))}
      {step.treatment && (
        <TreatmentPanel
          treatment={step.treatment}
          onRecord={countdown && (() => startCountdown(countdown))}
          onUndo={countdown && (() => removeCountdown(countdown.label))}
        />
      )}
      {countdown && <CountdownPanel countdown={countdown} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center' },
  warningCue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  instruction: { gap: spacing.xs },
});
