import type { Language } from '@inkfold/core/primitives';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDictation } from '@/hooks/drafts/useDictation';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { LevelMeter } from './LevelMeter';
import { SpeechModelOffer } from './SpeechModelOffer';

interface DictationPanelProps {
  fieldKey: string;
  language: Language;
  onText(text: string): void;
  onRestart(): void;
  onCancel(): void;
}

/** One recording, from the permission to the text. */
export function DictationPanel({
  fieldKey,
  language,
  onText,
  onRestart,
  onCancel,
}: DictationPanelProps) {
  const { t } = useTranslation();
  const { status, levels, transcribeRecording, discardRecording } = useDictation(
    fieldKey,
    language,
    onText,
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function cancelDictation() {
    discardRecording();
    onCancel();
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('composer.dictation.discardTitle'),
      message: t('composer.dictation.discardMessage'),
      confirmLabel: t('composer.dictation.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) cancelDictation();
  }

  if (status === 'starting' || status === 'recording' || status === 'transcribing') {
    return (
      <>
        <LevelMeter levels={levels} />
        <AppText variant="large" isCentered aria-live="polite">
          {t(`composer.dictation.${status}`)}
        </AppText>
        <Button
          label={t('composer.dictation.finish')}
          icon="check"
          isLoading={status !== 'recording'}
          onPress={transcribeRecording}
        />
        <Button label={t('common.cancel')} variant="plain" isCompact onPress={cancelDictation} />
        <Hint icon="lock-outline" text={t('composer.dictation.privacy')} isCentered />
      </>
    );
  }
  return (
    <>
      {status === 'modelMissing' ? (
        <SpeechModelOffer language={language} onRestart={onRestart} />
      ) : (
        <Banner tone="warning" icon="microphone-off" message={t(`composer.dictation.${status}`)} />
      )}
      {status === 'transcriptionFailed' && (
        <Button label={t('common.retry')} icon="refresh" onPress={transcribeRecording} />
      )}
      {(status === 'noSpeech' || status === 'recordingFailed') && (
        <Button label={t('composer.dictation.restart')} icon="microphone" onPress={onRestart} />
      )}
      {status === 'permissionDenied' && (
        <Button label={t('composer.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      <Button label={t('composer.dictation.typeInstead')} variant="outline" onPress={onCancel} />
      {status === 'transcriptionFailed' && (
        <Button
          label={t('composer.dictation.discard')}
          variant="plainDanger"
          isCompact
          onPress={confirmDiscard}
        />
      )}
    </>
  );
}
