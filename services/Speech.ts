import type { Language } from '@inkfold/core/primitives';

export interface Speech {
  /** Resolves when `text` has been spoken or was stopped. A `rate` of 1 is the normal speed. */
  speakText(text: string, language: Language, rate: number): Promise<'done' | 'stopped'>;
  stopSpeaking(): Promise<void>;
}
