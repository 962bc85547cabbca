import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Reader } from '@/components/reader/Reader';
import { ReaderNotice } from '@/components/reader/ReaderNotice';
import { SAMPLE_PHOTOS } from '@/constants/samplePhotos';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { getSampleIssue } from '@/locales/getSampleIssue';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';
import { showToast } from '@/state/ui/toastStore';

const loadSamplePhoto: PhotoLoader = async ({ key }) => SAMPLE_PHOTOS[key] ?? null;

export function SampleIssueScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useMemo(() => getSampleIssue(language), [language]);
  const showItemHint = useCallback(() => showToast(t('reader.sample.itemHint')), [t]);
  const showPuzzleHint = useCallback(() => showToast(t('reader.sample.puzzleHint')), [t]);
  return (
    <Reader
      paper={{ content, loadPhoto: loadSamplePhoto }}
      notice={<ReaderNotice icon="drama-masks" message={t('reader.sample.notice')} />}
      onPressItem={showItemHint}
      onPressPuzzle={showPuzzleHint}
    />
  );
}
