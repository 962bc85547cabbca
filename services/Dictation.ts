import type { Language } from '@inkfold/core/primitives';

export interface Recording {
  /** Stops the microphone and resolves to the text, which is empty if nothing was understood. Can be repeated. */
  transcribe(): Promise<string>;
  /** Stops the microphone and the recognition, and deletes the audio. */
  discard(): void;
}

export type RecordingStart =
  | { status: 'recording'; recording: Recording }
  /** `modelMissing`: the phone can recognise the language after `downloadModel`. */
  | { status: 'permissionDenied' | 'modelMissing' | 'unavailable' };

/** Speech to text on the phone. Where that is not possible it is `unavailable`: audio never leaves the phone. */
export interface Dictation {
  /** Calls `onLevel` about ten times a second with the loudness, from 0 to 1. */
  startRecording(language: Language, onLevel: (level: number) => void): Promise<RecordingStart>;
  /** Asks Android for the offline model. With `pending`, the system continues without reporting the end. */
  downloadModel(language: Language): Promise<'installed' | 'pending'>;
}
