import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Photo } from '../primitives';
import type { IssueContent } from './IssueContent';
import { listIssueItems } from './walkIssueContent';

/** Returns each photo and portrait that `content` prints once, the front page's first. */
export function listIssuePhotos(content: IssueContent): Photo[] {
  const photos = listIssueItems(content).flatMap((item) => item.photos ?? []);
  return uniqBy(photos, ({ key }) => key);
}
