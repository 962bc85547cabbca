import type { Speech } from '@/services/Services';

import { recordDeviceCall } from '../recordDeviceCall';

const CHARACTER_DURATION_MS = 60;

let stopUtterance: (() => void) | undefined;

/** Records each sentence and takes about as long as a voice would. */
export const silentSpeech: Speech = {
  speakText: (text, language, rate) =>
    new Promise((resolve) => {
      recordDeviceCall('speakText', { text, language, rate });
      const timer = setTimeout(() => resolve('done'), (text.length * CHARACTER_DURATION_MS) / rate);
      stopUtterance = () => {
        clearTimeout(timer);
        resolve('stopped');
      };
    }),
  stopSpeaking: async () => stopUtterance?.(),
};
