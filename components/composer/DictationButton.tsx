import type { Language } from '@inkfold/core/primitives';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/toastStore';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { DictationPanel } from './DictationPanel';

interface DictationButtonProps {
  language: Language;
  variant?: 'chip' | 'icon';
  /** Receives the recognised text, to put into a field where the user can check it. */
  onText(text: string): void;
}

export function DictationButton({ language, variant = 'chip', onText }: DictationButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [recordingCount, setRecordingCount] = useState(0);
  const label = t('composer.dictation.start');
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
        <Chip icon="microphone" label={label} onPress={startRecording} />
      ) : (
        <IconButton icon="microphone" color="primary" label={label} onPress={startRecording} />
      )}
      <Sheet isOpen={isOpen} onClose={closeSheet} title={label}>
        {recordingCount > 0 && (
          <DictationPanel
            key={recordingCount}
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
