import { AppError } from '@inkfold/core/errors';
import { TextInput, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { DEV_OPERATOR } from '@/dev/devOperator';

import { FakeBilling } from './FakeBilling';
import { FakeNotifications } from './FakeNotifications';
import { FakeShareSource } from './FakeShareSource';
import { FakeSpeech } from './FakeSpeech';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryStorage } from './MemoryStorage';

function createConnectivity() {
  const store = createStore(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}

/** A custom token is the user's id. */
function createAuth(userId) {
  const store = createStore(() => ({ userId }));
  return {
    watchUserId(listener) {
      listener(store.getState().userId);
      return store.subscribe((state) => listener(state.userId));
    },
    signInWithToken: async (customToken) => store.setState({ userId: customToken }),
    signOut: async () => store.setState({ userId: null }),
  };
}

/** A test sets `handlers.<callable name>`. Requests and responses are parsed with the contract. */
function createBackend(connectivity) {
  const handlers = { findDeletedAccounts: () => ({ userIds: [] }) };
  return {
    handlers,
    async call(contract, request) {
      if (!connectivity.isOnline()) throw new AppError('offline', 'The test backend is offline');
      if (!handlers[contract.name])
        throw new AppError('internal', `No test handler for ${contract.name}`);
      return contract.response.parse(
        await handlers[contract.name](contract.request.parse(request)),
      );
    },
  };
}

function createLinks() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}

/** Returns in-memory `Services` for screen and state tests, signed in as `userId` or signed out with null. */
export function createTestServices(userId = 'anna') {
  const connectivity = createConnectivity();
  return {
    auth: createAuth(userId),
    backend: createBackend(connectivity),
    backgroundTask: { setHandler: jest.fn(), setEnabled: jest.fn(async () => {}) },
    billing: new FakeBilling(),
    cartoonRenderer: {
      drawCartoon: jest.fn(async (_uri, _crop, lineStrength) => `${lineStrength} drawing`),
      addSpeechBubble: jest.fn(async (drawing, speech) => `${drawing} saying ${speech}`),
    },
    connectivity,
    drafting: {
      isAvailable: jest.fn(() => false),
      labelPhoto: jest.fn(async () => []),
      generateDraft: jest.fn(),
    },
    database: new MemoryDatabase(connectivity),
    dictation: {
      startRecording: jest.fn(async () => ({ status: 'unavailable' })),
      downloadModel: jest.fn(),
    },
    files: new MemoryFileStore(),
    fileSharing: {
      downloadFile: jest.fn(async (_url, fileName) => `file:///exports/${fileName}`),
      writeFile: jest.fn(async (_bytes, fileName) => `file:///exports/${fileName}`),
      copyFile: jest.fn(async (_uri, fileName) => `file:///exports/${fileName}`),
      deleteFiles: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      printFile: jest.fn(async () => {}),
    },
    getDeviceLocale: () => ({
      language: 'en',
      regionCode: 'GB',
      timeZone: 'Europe/Berlin',
      uses24HourClock: true,
      paperSize: 'a4',
    }),
    homeWidget: { initialize: jest.fn(), setContent: jest.fn(async () => {}) },
    links: createLinks(),
    notifications: new FakeNotifications(),
    location: { getCoarseLocation: jest.fn(async () => ({ status: 'permissionDenied' })) },
    operator: DEV_OPERATOR,
    photoLibrary: { savePhoto: jest.fn(async () => 'saved') },
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'canceled' })),
      pickPortrait: jest.fn(async () => ({ status: 'canceled' })),
      recoverPhotos: jest.fn(async () => ({ status: 'canceled' })),
    },
    shares: new FakeShareSource(),
    speech: new FakeSpeech(),
    storage: new MemoryStorage(),
    appStore: { openListing: jest.fn(async () => {}), requestReview: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => ({ status: 'canceled' })) },
    textSharing: { shareText: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => btoa('JPEG')) },
    views: { pickerPresentation: 'dialog', DateTimePicker: View, SheetTextInput: TextInput },
  };
}
