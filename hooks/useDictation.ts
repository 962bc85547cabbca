import type { Language } from '@inkfold/core/primitives';
import { MINUTE_MS } from '@inkfold/core/time/durations';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { Recording } from '@/services/Dictation';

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
  | 'unavailable';

/** Records from mount. An unmount during the recording still transcribes it, so that a stray tap loses nothing. */
export function useDictation(language: Language, onText: (text: string) => void) {
  const { dictation } = useServices();
  const [status, setStatus] = useState<DictationStatus>('starting');
  const [levels, setLevels] = useState<number[]>([]);
  const recording = useRef<Recording | null>(null);

  async function transcribeRecording() {
    setStatus('transcribing');
    try {
      const text = await recording.current?.transcribe();
      if (text && recording.current) onText(text);
      else setStatus('noSpeech');
    } catch {
      setStatus('transcriptionFailed');
    }
  }

  function discardRecording() {
    recording.current?.discard();
    recording.current = null;
  }

  const finishRecording = useEffectEvent(() => {
    if (status === 'recording') void transcribeRecording();
    if (status === 'starting') discardRecording();
  });

  useEffect(() => {
    let isMounted = true;
    const addLevel = (level: number) =>
      setLevels((previous) => [...previous, level].slice(-LEVEL_COUNT));
    dictation.startRecording(language, addLevel).then(
      (result) => {
        if (result.status === 'recording' && !isMounted) return result.recording.discard();
        if (result.status === 'recording') recording.current = result.recording;
        setStatus(result.status);
      },
      () => setStatus('recordingFailed'),
    );
    return () => {
      isMounted = false;
      finishRecording();
    };
  }, [dictation, language]);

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
