// Plays a few CPR clicks, so that the user can set the volume before an emergency.
import { useEffect, useState } from 'react';

import { useCprPrompter } from '@/src/context/CprSessionContext';
import { useServices } from '@/src/context/ServicesContext';
import { createRhythm } from '@/src/cpr/rhythm';
import { getLoopTrack } from '@/src/cpr/tracks';

type SoundTestStatus = 'idle' | 'playing' | 'played' | 'failed';

const TEST_DURATION_MS = 2500;

export function useSoundTest(): { status: SoundTestStatus; startTest: () => void } {
  const { metronome } = useServices();
  const prompter = useCprPrompter();
  const [status, setStatus] = useState<SoundTestStatus>('idle');

  useEffect(() => {
    if (status !== 'playing') return;
    // A running session owns the metronome, and the test must not move or stop its sound.
    const isMetronomeFree = (): boolean => prompter.session.getState() === null;
    const track = getLoopTrack(createRhythm('adult', 'with_breaths', null));
    if (isMetronomeFree()) metronome.play(track, 0).catch(() => setStatus('failed'));
    const timer = setTimeout(
      () => setStatus(metronome.getPositionMs() === null ? 'failed' : 'played'),
      TEST_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      if (isMetronomeFree()) metronome.stop();
    };
  }, [status, metronome, prompter]);

  return { status, startTest: () => setStatus('playing') };
}
