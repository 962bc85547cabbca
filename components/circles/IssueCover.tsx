import type { Cover } from '@inkfold/core/documents/issue';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { redactCover } from '@/state/participation/redactCover';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { StoredPhoto } from '../ui/StoredPhoto';
import { LandscapeIllustration } from './LandscapeIllustration';
import { MiniaturePaper } from './MiniaturePaper';

interface IssueCoverProps {
  circleId: string;
  cover: Cover;
  width: number;
}

export function IssueCover({ circleId, cover, width }: IssueCoverProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { headline, photo, tone } = redactCover(cover, useHiddenItems(circleId));
  const illustration =
    tone === 'regular' ? (
      <LandscapeIllustration styleId={cover.style} accentColor={cover.accentColor} />
    ) : null;
  return (
    <MiniaturePaper
      title={cover.title}
      styleId={cover.style}
      accentColor={cover.accentColor}
      headline={
        headline ??
        t('circles.quietHeadline', { lng: cover.language, context: getIntervalContext(cover) })
      }
      dateline={formatDate(cover.date)}
      isSerious={tone === 'serious'}
      width={width}
      picture={
        photo ? (
          <StoredPhoto circleId={circleId} photoKey={photo.key} style={StyleSheet.absoluteFill} />
        ) : (
          illustration
        )
      }
    />
  );
}
