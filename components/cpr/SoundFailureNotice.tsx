// Says that the count continues while the sound is failing.
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useCprPrompter } from '@/src/context/CprSessionContext';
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
