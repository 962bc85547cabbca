import type { Language } from '@inkfold/core/primitives';
import { MINUTE_MS } from '@inkfold/core/time/durations';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import {
  addFailedRecording,
  findFailedRecording,
  removeFailedRecording,
} from '@/state/drafts/failedRecordingStore';
import { showToast } from '@/state/ui/toastStore';

export const LEVEL_COUNT = 32;
/** About the time it takes to speak a body of the maximum length. */
const MAX_RECORDING_MS = 4 * MINUTE_MS;

export type DictationStatus =
  | 'starting'
  | 'recording'
  | 'transcribing'
  | 'recordingFailed'
  | 'transcriptionFailed'
  | 'noSpeech'
  | 'permissionDenied'
  | 'modelMissing'
  | 'unavailable';

/**
 * Records from mount, unless `fieldKey` has a failed recording to retry. An unmount during the
 * recording still transcribes it, so that a stray tap loses nothing.
 */
export function useDictation(fieldKey: string, language: Language, onText: (text: string) => void) {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const { failedRecordings } = useSession();
  const [failedRecording] = useState(() => findFailedRecording(failedRecordings, fieldKey));
  const [status, setStatus] = useState<DictationStatus>(
    failedRecording ? 'transcriptionFailed' : 'starting',
  );
  const [levels, setLevels] = useState<number[]>([]);
  const recording = useRef(failedRecording);
  const isMounted = useRef(false);

  function reportFailure(failure: 'noSpeech' | 'transcriptionFailed') {
    if (isMounted.current) setStatus(failure);
    else showToast(t(`composer.dictation.${failure}`));
  }

  /** Reports nothing if the user cancels during the transcription. */
  async function transcribeRecording() {
    setStatus('transcribing');
    removeFailedRecording(failedRecordings, recording.current);
    try {
      const text = await recording.current?.transcribe();
      if (!recording.current) return;
      if (text) onText(text);
      else reportFailure('noSpeech');
    } catch {
      if (!recording.current) return;
      addFailedRecording(failedRecordings, fieldKey, recording.current);
      reportFailure('transcriptionFailed');
    }
  }

  function discardRecording() {
    removeFailedRecording(failedRecordings, recording.current);
    recording.current?.discard();
    recording.current = null;
  }

  const finishRecording = useEffectEvent(() => {
    if (status === 'recording') void transcribeRecording();
    if (status === 'starting') discardRecording();
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      finishRecording();
    };
  }, []);

  useEffect(() => {
    if (failedRecording) return;
    const addLevel = (level: number) =>
      setLevels((previous) => [...previous, level].slice(-LEVEL_COUNT));
    dictation.startRecording(language, addLevel).then(
      (result) => {
        if (result.status === 'recording' && !isMounted.current) return result.recording.discard();
        if (result.status === 'recording') recording.current = result.recording;
        setStatus(result.status);
      },
      () => setStatus('recordingFailed'),
    );
  }, [dictation, language, failedRecording]);

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(finishRecording, MAX_RECORDING_MS);
    // The microphone stops in the background, for example during a call.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') finishRecording();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [status]);

  return { status, levels, transcribeRecording, discardRecording };
}
