import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../Services';

/** Android reports nothing at all if its engine has shut down. */
export const START_TIMEOUT_MS = 10_000;

/** On iOS, the library's rates from 1 to 2 span about one to four times the normal speed. */
const IOS_SPEED_PER_RATE = 3;

function getNativeRate(speed: number): number {
  return Platform.OS === 'ios' && speed > 1 ? 1 + (speed - 1) / IOS_SPEED_PER_RATE : speed;
}

export const speech: Speech = {
  async speakText(text, language, rate) {
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<'done' | 'stopped'>((resolve, reject) => {
        startTimer = setTimeout(
          () => reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
          START_TIMEOUT_MS,
        );
        speak(text, {
          language,
          rate: getNativeRate(rate),
          // The synthesizer's own audio session is audible in the iPhone's silent mode.
          useApplicationAudioSession: false,
          onStart: () => clearTimeout(startTimer),
          onDone: () => resolve('done'),
          onStopped: () => resolve('stopped'),
          onError: reject,
        });
      });
    } finally {
      clearTimeout(startTimer);
    }
  },
  stopSpeaking: stop,
};
