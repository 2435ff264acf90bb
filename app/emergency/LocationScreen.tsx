// Where the phone is, in words and numbers that can be read to a rescuer.
import { type ReactElement, useState } from 'react';

import { DetailSheet } from '@/components/call-script/DetailSheet';
import { PositionReadout, TypedLocationCard } from '@/components/location/PositionReadout';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextLink } from '@/components/ui/TextLink';
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useLocation } from '@/src/context/LocationContext';
import { useLocationProblem } from '@/src/hooks/useLocationProblem';

export function LocationScreen(): ReactElement {
  const { fix } = useLocation();
  const problem = useLocationProblem();
  const locationText = useOpenIncident()?.locationText;
  const [isLarge, setIsLarge] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const hasReadout = Boolean(fix ?? locationText);

  const footer = (
    <ButtonRow>
      <ActionButton
        label="Type it"
        accessibilityLabel="Type where you are"
        appearance={hasReadout || problem?.action ? 'outline' : 'solid'}
        onPress={() => setIsTyping(true)}
      />
      {hasReadout && (
        <ActionButton
          label={isLarge ? 'Normal text' : 'Large text'}
          icon="text"
          onPress={() => setIsLarge(!isLarge)}
        />
      )}
      {!hasReadout && problem?.action && <ActionButton {...problem.action} />}
    </ButtonRow>
  );

  return (
    <ScreenLayout
      eyebrow={hasReadout ? 'Read this aloud' : 'For the rescuers'}
      title="Your location"
      footer={footer}
      sheet={isTyping && <DetailSheet field="locationText" onClose={() => setIsTyping(false)} />}
    >
      {problem && !hasReadout && (
        <StateMessage icon="navigate" title={problem.title} message={problem.message} />
      )}
      {problem && hasReadout && (
        <Notice title={problem.title} message={problem.message}>
          {problem.action && <TextLink {...problem.action} />}
        </Notice>
      )}
      {locationText && <TypedLocationCard text={locationText} isLarge={isLarge} />}
      {fix && <PositionReadout fix={fix} isLarge={isLarge} />}
    </ScreenLayout>
  );
}
