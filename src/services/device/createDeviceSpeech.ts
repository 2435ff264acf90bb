// Speech adapter for expo-speech.
import { speak, stop } from 'expo-speech';

import type { Speech } from '@/src/services/Speech';

export function createDeviceSpeech(): Speech {
  function stopSpeaking(): void {
    void stop();
  }

  function speakText(text: string): Promise<void> {
    // expo-speech queues utterances, so a new step would otherwise wait for the previous one.
    stopSpeaking();
    return new Promise((resolve, reject) => {
      speak(text, {
        // Android passes this to Locale(language), which does not parse a region such as en-GB.
        language: 'en',
        // iOS then gives speech its own audio session, which mixes with the CPR beat.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  }

  return { speakText, stopSpeaking };
}
