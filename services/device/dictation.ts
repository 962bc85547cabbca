import type { Language } from '@inkfold/core/primitives';
import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { Dictation, Recording } from '../Dictation';
import { listSpeechLocales } from './listSpeechLocales';
import { encodeWav, getAudioLevel } from './pcmAudio';

const SAMPLE_RATE = 16_000;
const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-US', de: 'de-DE' };

/** Prefers one of the phone's locales. A phone in `en-DE` has none that a recogniser knows. */
function selectLocale(locales: string[], language: Language): string | undefined {
  const phoneLocales = getLocales().map(({ languageTag }) => languageTag);
  return (
    [...phoneLocales, DEFAULT_LOCALES[language]].find((locale) => locales.includes(locale)) ??
    locales[0]
  );
}

/** Call it before each recognition: `requiresOnDeviceRecognition` is silently ignored for a locale without a model. */
async function requireInstalledLocale(language: Language): Promise<string> {
  const locale = selectLocale((await listSpeechLocales(language)).installed, language);
  if (!locale) throw new Error(`The phone has no speech model for language ${language}`);
  return locale;
}

function recognizeFile(uri: string, sampleRate: number, locale: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const segments: string[] = [];
    let failure: Error | undefined;
    const subscriptions = [
      recognizer.addListener('result', ({ isFinal, results: [result] }) => {
        if (isFinal && result) segments.push(result.transcript.trim());
      }),
      recognizer.addListener('error', ({ error, message }) => {
        if (error !== 'no-speech') failure = new Error(`Recognition failed: ${error}, ${message}`);
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        if (failure) reject(failure);
        else resolve(segments.join(' ').trim());
      }),
    ];
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      addsPunctuation: true,
      audioSource: { uri, sampleRate, audioChannels: 1 },
    });
  });
}

/** Uses the PCM stream, because Android's recorder cannot write the WAV format that the recogniser reads. */
async function recordAudio(
  language: Language,
  onLevel: (level: number) => void,
): Promise<Recording> {
  const chunks: ArrayBuffer[] = [];
  let sampleRate = SAMPLE_RATE;
  let isRecording = true;
  let isRecognizing = false;
  const stream = new AudioModule.AudioStream({ sampleRate, channels: 1, encoding: 'int16' });
  stream.addListener('audioStreamBuffer', (buffer) => {
    chunks.push(buffer.data);
    sampleRate = buffer.sampleRate;
    onLevel(getAudioLevel(buffer.data));
  });
  await stream.start();

  function stopRecording() {
    if (!isRecording) return;
    isRecording = false;
    stream.stop();
    stream.release();
    // The stream leaves iOS in a record-only category, which would silence read-aloud.
    setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(console.warn);
  }

  return {
    async transcribe() {
      stopRecording();
      const locale = await requireInstalledLocale(language);
      const file = new File(Paths.cache, `${randomUUID()}.wav`);
      file.write(encodeWav(chunks, sampleRate));
      isRecognizing = true;
      try {
        return await recognizeFile(file.uri, sampleRate, locale);
      } finally {
        isRecognizing = false;
        file.delete();
      }
    },
    discard() {
      stopRecording();
      if (isRecognizing) recognizer.abort();
    },
  };
}

export const dictation: Dictation = {
  async startRecording(language, onLevel) {
    const { installed, downloadable } = await listSpeechLocales(language);
    if (installed.length === 0) {
      return { status: downloadable.length > 0 ? 'modelMissing' : 'unavailable' };
    }
    if (!(await requestRecordingPermissionsAsync()).granted) return { status: 'permissionDenied' };
    return { status: 'recording', recording: await recordAudio(language, onLevel) };
  },

  async downloadModel(language) {
    const locale = selectLocale((await listSpeechLocales(language)).downloadable, language);
    if (!locale) throw new Error(`The phone offers no speech model for language ${language}`);
    const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale });
    return status === 'download_success' ? 'installed' : 'pending';
  },
};
