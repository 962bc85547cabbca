import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording } from '@/services/Dictation';

/** The recordings whose transcription failed, with the field that each is for. Held in memory only. */
interface FailedRecordingState {
  entries: { fieldKey: string; recording: Recording }[];
}
export type FailedRecordingStore = StoreApi<FailedRecordingState>;

export function createFailedRecordingStore(): FailedRecordingStore {
  return createStore<FailedRecordingState>(() => ({ entries: [] }));
}

export function findFailedRecording(
  store: FailedRecordingStore,
  fieldKey: string,
): Recording | null {
  return store.getState().entries.find((entry) => entry.fieldKey === fieldKey)?.recording ?? null;
}

export function addFailedRecording(
  store: FailedRecordingStore,
  fieldKey: string,
  recording: Recording,
): void {
  store.setState(({ entries }) => ({ entries: [...entries, { fieldKey, recording }] }));
}

export function removeFailedRecording(
  store: FailedRecordingStore,
  recording: Recording | null,
): void {
  store.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.recording !== recording),
  }));
}
