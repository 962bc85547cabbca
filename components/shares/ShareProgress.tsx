import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { EncodingProgress } from '@/state/shares/ShareInbox';

import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

/** A bar while several photos are encoded, and otherwise a spinner. */
export function ShareProgress({ progress }: { progress: EncodingProgress | null }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!progress || progress.photoCount === 1) return <ActivityIndicator color={colors.primary} />;

  const { photoIndex, photoCount } = progress;
  const label = t('share.progress', { number: photoIndex + 1, total: photoCount });
  return (
    <>
      <ProgressBar progress={photoIndex / photoCount} label={label} />
      <AppText variant="small" color="muted" isCentered aria-hidden>
        {label}
      </AppText>
    </>
  );
}
