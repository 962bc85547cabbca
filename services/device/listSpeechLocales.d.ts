import type { Language } from '@inkfold/core/primitives';

export interface SpeechLocales {
  /** The recogniser handles these on the phone. */
  installed: string[];
  /** The app can ask the system to download the model of one of these. */
  downloadable: string[];
}

export declare function listSpeechLocales(language: Language): Promise<SpeechLocales>;
