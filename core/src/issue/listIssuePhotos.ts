import type { Photo } from '../primitives';
import type { IssueContent } from './IssueContent';
import { listIssueItems } from './walkIssueContent';

/** Returns every photo that `content` prints, the front page's first. */
export function listIssuePhotos(content: IssueContent): Photo[] {
  return listIssueItems(content).flatMap((item) => item.photos ?? []);
}
