import type { PushData } from '@inkfold/core/pushData';

import type { Services } from '@/services/Services';

import { logCacheFailure } from '../issues/IssueCache';
import { getUserId } from '../session/headlessState';
import type { SessionCache } from '../session/SessionCache';

/** Downloads the issue that a push announces. After a failure, the reader downloads it as usual. */
export async function prefetchPushedIssue(
  { auth }: Services,
  sessions: SessionCache,
  { kind, issueId }: PushData,
): Promise<void> {
  if (kind !== 'issuePublished' || !issueId) return;
  const userId = await getUserId(auth);
  if (userId === null) return;
  const { issues } = await sessions.getSession(userId);
  await issues.prefetchIssue(issueId).catch(logCacheFailure);
}
