import { listStories, type Story } from '@inkfold/core/issue/IssueContent';
import { joinIssueParts } from '@inkfold/core/issue/issueParts';

import type { IssueStorage } from './IssueStorage';

/** Searches the circle's stored issues, the most recently opened first. It reads nothing from the server. */
export async function findStoredStory(
  storage: IssueStorage,
  circleId: string,
  postId: string,
): Promise<Story | null> {
  const records = storage.listRecords().filter(({ issue }) => issue.circleId === circleId);
  for (const { issue } of records.reverse()) {
    const parts = await storage.readParts(issue);
    const story = parts && listStories(joinIssueParts(parts)).find(({ id }) => id === postId);
    if (story) return story;
  }
  return null;
}
