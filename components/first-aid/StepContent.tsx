// One step in full: picture, instruction and sources, then its tools, notes and links.
import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustration/Illustration';
import { CardContainer } from '@/components/ui/CardContainer';
import type { CardLink, CardStep } from '@/src/cards/types';
import { useCountdowns } from '@/src/context/CountdownContext';

import { CardLinkButton } from './CardLinkButton';
import { CountdownPanel } from './CountdownPanel';
import { EquipmentLocation } from './EquipmentLocation';
import { StatementItem } from './StatementItem';
import { StepHeading } from './StepHeading';
import { TreatmentPanel } from './TreatmentPanel';

interface StepContentProps {
  cardKey: string;
  step: CardStep;
}

/** These links are urgent, so they come before the notes. */
function isLeadingLink({ kind }: CardLink): boolean {
  return kind === 'cpr' || kind === 'step';
}

export function StepContent({ cardKey, step }: StepContentProps): ReactElement {
  const { startCountdown, removeCountdown } = useCountdowns();
  const { links = [], equipment = [], treatment, notes } = step;
  const countdown = step.countdown && { cardKey, stepKey: step.key, ...step.countdown };
  const countdownPanel = countdown && <CountdownPanel countdown={countdown} />;
  const leadingLinks = links.filter(isLeadingLink);
  const trailingLinks = links.filter((link) => !isLeadingLink(link));

  return (
    <CardContainer>
      <StepHeading step={step}>
        {leadingLinks.map((link, index) => (
          <CardLinkButton key={index} link={link} />
        ))}
      </StepHeading>
      {equipment.map((item) => (
        <EquipmentLocation key={item} equipment={item} />
      ))}
      {treatment ? (
        <TreatmentPanel
          treatment={treatment}
          onRecord={countdown && (() => startCountdown(countdown))}
          onUndo={countdown && (() => removeCountdown(countdown.label))}
        />
      ) : (
        countdownPanel
      )}
      {notes.map((note) => (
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
      {/* A treatment starts its own countdown, which can therefore follow the notes. */}
      {treatment && countdownPanel}
      {trailingLinks.map((link, index) => (
        <CardLinkButton key={index} link={link} />
      ))}
    </CardContainer>
  );
}
