import type { Circle } from '@inkfold/core/documents/circle';

import { IssueCover } from './IssueCover';
import { StylePreview } from './StylePreview';

/** The circle's latest front page, or its style before the first issue. */
export function CircleCover({ circle, width }: { circle: Circle; width: number }) {
  if (!circle.latestIssue)
    return (
      <StylePreview
        title={circle.name}
        styleId={circle.style}
        accentColor={circle.accentColor}
        width={width}
        isSpecialEdition={circle.isSpecialEdition}
      />
    );
  return <IssueCover circleId={circle.id} cover={circle.latestIssue.cover} width={width} />;
}
