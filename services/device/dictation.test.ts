import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { SpeechLocalesModule } from '@/modules/speech-locales/SpeechLocalesModule';

import { dictation } from './dictation';
import { encodeWav, getAudioLevel } from './pcmAudio';

const mockFiles = new Set();

jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: async () => {},
  AudioModule: {
    AudioStream: class {
      addListener() {}
      async start() {}
      stop() {}
      release() {}
    },
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    write = () => mockFiles.add(this);
    delete = () => mockFiles.delete(this);
  },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: jest.fn(),
    start: jest.fn(),
  },
}));
jest.mock('@/modules/speech-locales/SpeechLocalesModule', () => ({
  SpeechLocalesModule: { listOnDeviceLocales: jest.fn() },
}));

const createResult = (transcript, isFinal) => ['result', { isFinal, results: [{ transcript }] }];

/** The next recognition emits `events` and ends. */
function mockRecognition(events) {
  const listeners = {};
  recognizer.addListener.mockImplementation((name, listener) => {
    listeners[name] = listener;
    return { remove() {} };
  });
  recognizer.start.mockImplementation(() =>
    [...events, ['end']].forEach(([name, event]) => listeners[name](event)),
  );
}

const startRecording = (language = 'en') => dictation.startRecording(language, () => {});

beforeEach(() => {
  getLocales()[0].languageTag = 'en-GB';
  recognizer.start.mockClear();
  SpeechLocalesModule.listOnDeviceLocales.mockResolvedValue(['en-AU', 'en-GB', 'en-US']);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

it('is unavailable without on-device recognition', async () => {
  SpeechLocalesModule.listOnDeviceLocales.mockResolvedValue([]);

  expect(await startRecording()).toEqual({ status: 'unavailable' });
});

it('recognises English on a phone in en-DE', async () => {
  getLocales()[0].languageTag = 'en-DE';
  mockRecognition([]);

  await (await startRecording()).recording.transcribe();

  expect(recognizer.start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'en-US' }));
});

it('starts no recognition if the model was removed during the recording', async () => {
  const { recording } = await startRecording();
  SpeechLocalesModule.listOnDeviceLocales.mockResolvedValue([]);

  await expect(recording.transcribe()).rejects.toThrow('no speech model');

  expect(recognizer.start).not.toHaveBeenCalled();
});

it('reports a denied microphone permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await startRecording()).toEqual({ status: 'permissionDenied' });
});

it('requires on-device recognition in the phone’s locale', async () => {
  mockRecognition([]);

  await (await startRecording()).recording.transcribe();

  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

it('joins the final segments', async () => {
  mockRecognition([
    createResult('We', false),
    createResult('We left.', true),
    createResult(' Sheep came.', true),
  ]);

  expect(await (await startRecording()).recording.transcribe()).toBe('We left. Sheep came.');
});

it('can repeat a failed transcription', async () => {
  const { recording } = await startRecording();
  mockRecognition([['error', { error: 'busy', message: '' }]]);
  await expect(recording.transcribe()).rejects.toThrow('busy');

  mockRecognition([createResult('Sheep', true)]);

  expect(await recording.transcribe()).toBe('Sheep');
});

it('leaves no audio file behind', async () => {
  mockRecognition([createResult('Sheep', true)]);

  await (await startRecording()).recording.transcribe();

  expect(mockFiles.size).toBe(0);
});

it('encodes samples as 16 kHz mono WAV', () => {
  const wav = encodeWav([Int16Array.of(1).buffer, Int16Array.of(-1).buffer], 16_000);

  expect(Buffer.from(wav).toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100803e0000007d00000200100064617461040000000100ffff',
  );
});

it.each([
  [0, 0],
  [1036, 0.5],
  [-32_768, 1],
])('maps the amplitude %i to the level %d', (amplitude, expectedLevel) => {
  expect(getAudioLevel(Int16Array.of(amplitude).buffer)).toBeCloseTo(expectedLevel);
});
