import { LIMITS } from '@inkfold/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useWritableCircles } from '@/hooks/shares/useWritableCircles';
import { splitSharedPhotos } from '@/state/shares/createSharedDrafts';
import type { SharedContent } from '@/state/shares/ShareInbox';

import { Banner, ErrorBanner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { SharePreview } from './SharePreview';
import { ShareTargets } from './ShareTargets';

interface ShareFormProps {
  content: SharedContent;
  /** Why the previous `onChoose` failed. */
  error: unknown;
  onChoose(ownCircle: OwnCircle): void;
}

/** Asks for the paper. With one paper and nothing to explain, it chooses that paper by itself. */
export function ShareForm({ content, error, onChoose }: ShareFormProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const circles = useWritableCircles();
  const draftCount = splitSharedPhotos(content).length;
  const hasNotice = draftCount > 1 || content.skippedCount > 0 || Boolean(error);
  const soleCircle = circles.isComplete && circles.data?.length === 1 ? circles.data[0] : undefined;
  const isChoiceImplied = isFocused && !hasNotice && soleCircle !== undefined;

  const chooseSoleCircle = useEffectEvent(() => soleCircle && onChoose(soleCircle));
  useEffect(() => {
    if (isChoiceImplied) chooseSoleCircle();
  }, [isChoiceImplied]);

  return (
    <>
      <SharePreview content={content} />
      <ErrorBanner error={error} />
      {content.skippedCount > 0 && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t('share.skipped', { count: content.skippedCount })}
        />
      )}
      {draftCount > 1 && (
        <Banner message={t('share.split', { limit: LIMITS.photosPerSeries, draftCount })} />
      )}
      {circles.data ? (
        <ShareTargets ownCircles={circles.data} onChoose={onChoose} />
      ) : (
        <LoadingState state={circles} />
      )}
    </>
  );
}
