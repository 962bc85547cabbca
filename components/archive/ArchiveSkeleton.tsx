import { useTranslation } from 'react-i18next';

import { PAPER_ASPECT_RATIO } from '../circles/MiniaturePaper';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

export function ArchiveSkeleton({
  coverWidth,
  coverCount,
}: {
  coverWidth: number;
  coverCount: number;
}) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" isWrapping accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: coverCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width={coverWidth} height={coverWidth * PAPER_ASPECT_RATIO} />
          <Skeleton width={coverWidth / 3} height={18} />
          <Skeleton width={coverWidth / 2} height={14} />
        </Column>
      ))}
    </Row>
  );
}
