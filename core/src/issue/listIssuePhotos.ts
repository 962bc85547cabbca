import type { Photo } from '../primitives';
import { listStories, type IssueContent } from './IssueContent';

/** Returns every photo that `content` prints, the front page's first. */
export function listIssuePhotos(content: IssueContent): Photo[] {
  return [
    content.logo,
    content.keepsake?.coverPhoto ?? null,
    ...listStories(content).flatMap((story) => story.photos),
    content.recall?.photo ?? null,
  ].filter((photo) => photo !== null);
}
