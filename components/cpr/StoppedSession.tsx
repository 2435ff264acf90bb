// The CPR screen after Stop: care for someone who has revived, and the ways back into CPR.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CitationChips } from '@/components/first-aid/CitationChips';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CardContainer } from '@/components/ui/CardContainer';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useCprPrompter } from '@/src/context/CprSessionContext';
import { CPR_GUIDANCE } from '@/src/cpr/guidance';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsSettled } from '@/src/hooks/useIsSettled';
import { useKeepAwakeOnFocus } from '@/src/hooks/useKeepAwakeOnFocus';

const TITLE = 'Prompter stopped';

export function StoppedSession({ onRestart }: { onRestart: () => void }): ReactElement {
  const navigation = useNavigation();
  const prompter = useCprPrompter();
  // The buttons appear where Stop has just been pressed twice.
  const isSettled = useIsSettled();
  const { carryOn, keepWatching } = CPR_GUIDANCE;
  useAnnouncement(TITLE);
  useKeepAwakeOnFocus();

  function restartAfterShock(): void {
    prompter.recordShock();
    onRestart();
  }

  return (
    <ScreenLayout
      eyebrow="CPR"
      title={TITLE}
      footer={
        <ButtonRow>
          <ActionButton
            label="Shock given"
            appearance="outline"
            isDisabled={!isSettled}
            onPress={restartAfterShock}
          />
          <ActionButton
            label="Restart CPR"
            tone="emergency"
            isDisabled={!isSettled}
            onPress={onRestart}
          />
        </ButtonRow>
      }
    >
      <CardContainer>
        <AppText variant="heading">{keepWatching.text}</AppText>
        <AppText>{carryOn.text}</AppText>
        <CitationChips
          sourceIds={[...new Set([...keepWatching.sourceIds, ...carryOn.sourceIds])]}
        />
      </CardContainer>
      <NavigationRow
        icon="body-outline"
        title="Recovery position"
        subtitle="If they breathe normally"
        onPress={() => navigation.navigate('Card', { cardKey: 'recovery-position' })}
      />
      <NavigationRow
        icon="medkit-outline"
        title="Oxygen"
        subtitle="When and how to give it"
        onPress={() => navigation.navigate('Card', { cardKey: 'emergency-oxygen' })}
      />
      <NavigationRow
        icon="chatbubbles-outline"
        title="Call script"
        subtitle="By phone or radio"
        onPress={() => navigation.navigate('CallScript')}
      />
      <NavigationRow
        icon="document-text-outline"
        title="Open incident"
        subtitle="Times and the handover"
        onPress={() => navigation.navigate('Incident', undefined, { pop: true })}
      />
    </ScreenLayout>
  );
}
