import { speak, stop } from 'expo-speech';

import type { Speech } from '../Services';

export const speech: Speech = {
  speakText: (text, language, rate) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language,
        rate,
        // The synthesizer's own audio session is audible in the iPhone's silent mode.
        useApplicationAudioSession: false,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
