import type { Language } from '@inkfold/core/primitives';

import { SpeechLocalesModule } from '@/modules/speech-locales/SpeechLocalesModule';

/** expo-speech-recognition lists every locale as installed, and checks only the phone's own for on-device support. */
export async function listSpeechLocales(language: Language) {
  return { installed: await SpeechLocalesModule.listOnDeviceLocales(language), downloadable: [] };
}
