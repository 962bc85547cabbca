import type { Language } from '@inkfold/core/primitives';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { findFailedRecording } from '@/state/drafts/failedRecordingStore';
import { showToast } from '@/state/ui/toastStore';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { DictationPanel } from './DictationPanel';

interface DictationButtonProps {
  /** Identifies the field. A failed recording is kept under it, also after an unmount. */
  fieldKey: string;
  language: Language;
  variant?: 'chip' | 'icon';
  /** Names the field in the sheet, where a form has several. */
  title?: string;
  /** Receives the recognised text, to put into a field where the user can check it. */
  onText(text: string): void;
}

export function DictationButton({
  fieldKey,
  language,
  variant = 'chip',
  title,
  onText,
}: DictationButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [recordingCount, setRecordingCount] = useState(0);
  const { failedRecordings } = useSession();
  const canRetry = useStore(
    failedRecordings,
    () => findFailedRecording(failedRecordings, fieldKey) !== null,
  );
  const label = t(canRetry ? 'composer.dictation.retry' : 'composer.dictation.start');
  const icon = canRetry ? 'refresh' : 'microphone';
  const closeSheet = () => setIsOpen(false);

  function startRecording() {
    setRecordingCount(recordingCount + 1);
    setIsOpen(true);
  }

  function acceptText(text: string) {
    closeSheet();
    onText(text);
    showToast(t('composer.dictation.check'));
  }

  return (
    <>
      {variant === 'chip' ? (
        <Chip icon={icon} label={label} onPress={startRecording} />
      ) : (
        <IconButton icon={icon} color="primary" label={label} onPress={startRecording} />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title ?? t('composer.dictation.start')}>
        {recordingCount > 0 && (
          <DictationPanel
            key={`${recordingCount}:${language}`}
            fieldKey={fieldKey}
            language={language}
            onText={acceptText}
            onRestart={startRecording}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
