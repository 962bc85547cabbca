import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { dictation } from './dictation';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
  },
}));
// Jest resolves the iOS implementation by default.
jest.mock('./listSpeechLocales', () => jest.requireActual('./listSpeechLocales.android'));

beforeEach(() => {
  recognizer.getSupportedLocales.mockResolvedValue({
    installedLocales: ['en-US'],
    locales: ['de-AT', 'de-DE', 'en-US'],
  });
});

it('reports a model that can be downloaded', async () => {
  expect(await dictation.startRecording('de', () => {})).toEqual({ status: 'modelMissing' });
});

it('is unavailable without an on-device recogniser', async () => {
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales: [], locales: [] });
  expect(await dictation.startRecording('de', () => {})).toEqual({ status: 'unavailable' });
});

it.each([
  ['download_success', 'installed'],
  ['download_scheduled', 'pending'],
  ['opened_dialog', 'pending'],
])('maps the download status %s to %s', async (status, expectedResult) => {
  recognizer.androidTriggerOfflineModelDownload.mockResolvedValue({ status });
  expect(await dictation.downloadModel('de')).toBe(expectedResult);
  expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenLastCalledWith({
    locale: 'de-DE',
  });
});
