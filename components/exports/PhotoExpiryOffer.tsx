import type { Circle } from '@inkfold/core/documents/circle';
import { getExpectedPhotoExpiryTime } from '@inkfold/core/plans/entitlements';

import { useExportOffer } from '@/hooks/exports/useExportOffer';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

/** Offers a download if the circle's photos expire, on its current plan or after that has ended. */
export function PhotoExpiryOffer({ circle }: { circle: Circle }) {
  const offer = useExportOffer(circle);
  const { latestIssue } = circle;
  if (!latestIssue || getExpectedPhotoExpiryTime(circle, latestIssue.publishAt) === null)
    return null;
  return (
    <RowGroup>
      <ListRow {...offer} />
    </RowGroup>
  );
}
