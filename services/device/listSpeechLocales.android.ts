import type { Language } from '@inkfold/core/primitives';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

/** Both lists are empty before Android 13 and without an on-device recogniser. */
export async function listSpeechLocales(language: Language) {
  const { installedLocales, locales } = await recognizer.getSupportedLocales({});
  const isInLanguage = (locale: string) => locale.startsWith(`${language}-`);
  return {
    installed: installedLocales.filter(isInLanguage),
    downloadable: locales.filter(isInLanguage),
  };
}
