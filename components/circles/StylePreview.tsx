import type { PaperStyleId } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';

import { LandscapeIllustration } from './LandscapeIllustration';
import { MiniaturePaper } from './MiniaturePaper';

interface StylePreviewProps {
  title: string;
  styleId: PaperStyleId;
  accentColor?: string | null;
  width: number;
  isSpecialEdition?: boolean;
}

/** The miniature of a paper that has no issue to show. */
export function StylePreview({
  title,
  styleId,
  accentColor,
  width,
  isSpecialEdition,
}: StylePreviewProps) {
  const { t } = useTranslation();
  return (
    <MiniaturePaper
      title={title.trim() || t('circles.placeholderTitle')}
      styleId={styleId}
      accentColor={accentColor}
      headline={t(isSpecialEdition ? 'specialEdition.previewHeadline' : 'circles.sampleHeadline')}
      picture={<LandscapeIllustration styleId={styleId} accentColor={accentColor} />}
      width={width}
    />
  );
}
