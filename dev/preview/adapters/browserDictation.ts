import type { Dictation } from '@/services/Dictation';

import { recordDeviceCall } from '../recordDeviceCall';

const LEVEL_INTERVAL_MS = 100;
const TRANSCRIPTS = {
  en: 'The first snowdrops are out under the apple tree, three weeks earlier than last year.',
  de: 'Unter dem Apfelbaum blühen die ersten Schneeglöckchen, drei Wochen früher als letztes Jahr.',
};

/** Yields a fixed sentence. `localStorage.dictation` can be `permissionDenied`, `modelMissing`, `unavailable` or `failure`. */
export const browserDictation: Dictation = {
  async startRecording(language, onLevel) {
    recordDeviceCall('startRecording', { language });
    const status = localStorage.getItem('dictation');
    if (status === 'permissionDenied' || status === 'modelMissing' || status === 'unavailable')
      return { status };
    const timer = setInterval(() => onLevel(Math.random()), LEVEL_INTERVAL_MS);
    const stopLevelTimer = () => clearInterval(timer);
    async function transcribeAudio() {
      stopLevelTimer();
      if (localStorage.getItem('dictation') === 'failure') throw new Error('Simulated failure');
      return TRANSCRIPTS[language];
    }
    return {
      status: 'recording',
      recording: { transcribe: transcribeAudio, discard: stopLevelTimer },
    };
  },
  downloadModel: async () => 'pending',
};
