import type { Language } from '@inkfold/core/primitives';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface SpeechModelOfferProps {
  language: Language;
  onRestart(): void;
}

/** Offers Android's offline model. The microphone starts only on a tap, because a download can take minutes. */
export function SpeechModelOffer({ language, onRestart }: SpeechModelOfferProps) {
  const { t } = useTranslation();
  const { dictation } = useServices();
  const [result, setResult] = useState<'installed' | 'pending'>();
  const download = useAction(async () => setResult(await dictation.downloadModel(language)));

  if (result) {
    const isInstalled = result === 'installed';
    return (
      <>
        <Banner
          tone={isInstalled ? 'success' : 'neutral'}
          icon={isInstalled ? 'check' : 'download-outline'}
          message={t(`composer.dictation.model.${result}`)}
        />
        <Button
          label={t(isInstalled ? 'composer.dictation.model.start' : 'common.retry')}
          icon="microphone"
          onPress={onRestart}
        />
      </>
    );
  }
  return (
    <>
      <Banner
        tone={download.error ? 'danger' : 'neutral'}
        icon={download.error ? 'alert-circle-outline' : 'download-outline'}
        message={t(`composer.dictation.model.${download.error ? 'failed' : 'missing'}`)}
      />
      <Button
        label={t('composer.dictation.model.download')}
        isLoading={download.isPending}
        onPress={download.run}
      />
    </>
  );
}
