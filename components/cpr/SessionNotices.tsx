// What the CPR screen says when the sound fails, and after Stop.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useCprPrompter } from '@/src/context/CprSessionContext';
import { CPR_GUIDANCE } from '@/src/cpr/guidance';
import { useStore } from '@/src/hooks/useStore';

export function SoundFailureNotice(): ReactElement | null {
  const isSoundFailing = useStore(useCprPrompter().isSoundFailing);
  if (!isSoundFailing) return null;
  return (
    <Notice
      icon="volume-mute"
      title="No sound: follow the count"
      message="A call can silence the beat. Topside keeps trying."
      isAnnounced
    />
  );
}

export function StoppedNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="primary"
      title="Prompter stopped"
      message={CPR_GUIDANCE.keepWatching.text}
      isAnnounced
    >
      <TextLink
        label="Recovery position"
        onPress={() => navigation.navigate('Card', { cardKey: 'recovery-position' })}
      />
      <TextLink
        label="Open incident"
        onPress={() => navigation.navigate('Incident', undefined, { pop: true })}
      />
    </Notice>
  );
}
