// While switched on, speaks `text` each time it changes and the screen is in front.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';

type ReadAloudStatus = 'off' | 'on' | 'failed';

export function useReadAloud(text: string): [ReadAloudStatus, () => void] {
  const { speech } = useServices();
  const [status, setStatus] = useState<ReadAloudStatus>('off');

  useFocusEffect(
    useCallback(() => {
      if (status !== 'on') return;
      let isCurrent = true;
      speech.speakText(text).catch(() => {
        if (isCurrent) setStatus('failed');
      });
      return () => {
        isCurrent = false;
        speech.stopSpeaking();
      };
    }, [speech, status, text]),
  );

  return [status, () => setStatus(status === 'on' ? 'off' : 'on')];
}
