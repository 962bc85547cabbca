import type { PaperStyleId } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';

import { LandscapeIllustration } from './LandscapeIllustration';
import { MiniaturePaper } from './MiniaturePaper';

interface StylePreviewProps {
  title: string;
  styleId: PaperStyleId;
  width: number;
}

/** The miniature of a paper that has no issue to show. */
export function StylePreview({ title, styleId, width }: StylePreviewProps) {
  const { t } = useTranslation();
  return (
    <MiniaturePaper
      title={title.trim() || t('circles.placeholderTitle')}
      styleId={styleId}
      headline={t('circles.sampleHeadline')}
      picture={<LandscapeIllustration styleId={styleId} />}
      width={width}
    />
  );
}
