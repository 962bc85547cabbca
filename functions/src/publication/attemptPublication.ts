import { composeIssue } from '@inkfold/core/composition/composeIssue';
import { getNextHistory } from '@inkfold/core/composition/getNextHistory';
import { circleSchema } from '@inkfold/core/documents/circle';
import { issueSchema } from '@inkfold/core/documents/issue';
import { getCover } from '@inkfold/core/issue/getCover';
import { getSourceAuthorIds } from '@inkfold/core/issue/getSourceAuthorIds';
import { getNextPublishTime } from '@inkfold/core/time/schedule';

import { parseSnapshot } from '../database/documents';
import { writeIssueParts } from '../issues/issueParts';
import { getHistoryReference } from '../issues/readHistory';
import type { FunctionServices } from '../services/FunctionServices';
import { addNextIssue } from './addNextIssue';
import { claimContributions } from './claimContributions';
import { IssueWriter } from './IssueWriter';
import { listPrintUpdates } from './listPrintUpdates';
import { readCircleContext } from './readCircleContext';
import { readContributions } from './readContributions';

const FIRST_REVISION = 1;

/**
 * Claims, composes and commits the issue if it is open and due, and returns whether it did. The
 * commit requires the circle to be unchanged since it was read, so a removal in between rejects
 * with a precondition failure.
 */
export async function attemptPublication(
  services: FunctionServices,
  issueId: string,
): Promise<boolean> {
  const { firestore } = services;
  const now = services.getNow();
  const issueSnapshot = await firestore.doc(`issues/${issueId}`).get();
  if (!issueSnapshot.updateTime) return false;
  const issue = parseSnapshot(issueSchema, issueSnapshot);
  if (issue.status !== 'open' || issue.publishAt > now) return false;

  const { circleId } = issue;
  const circleSnapshot = await firestore.doc(`circles/${circleId}`).get();
  if (!circleSnapshot.exists) return false;
  const circle = parseSnapshot(circleSchema, circleSnapshot);
  // Counting from `now` yields one issue after an outage, not one for each missed week.
  const nextPublishAt = getNextPublishTime(circle, now);

  const writer = new IssueWriter(issueSnapshot.ref, issueSnapshot.updateTime);
  await claimContributions(services, issue, writer);
  const [contributions, context] = await Promise.all([
    readContributions(firestore, issue),
    readCircleContext(services, circle, issue, nextPublishAt),
  ]);
  const input = { ...contributions.documents, ...context };
  const content = composeIssue(input);
  const partIds = await writeIssueParts(firestore, { ...issue, revision: FIRST_REVISION }, content);

  const batch = firestore.batch();
  const summary = { number: input.number, revision: FIRST_REVISION, cover: getCover(content) };
  const circleFields = {
    openIssue: circle.isSpecialEdition
      ? null
      : await addNextIssue(services, batch, input, nextPublishAt),
    latestIssue: { id: issueId, publishAt: new Date(issue.publishAt), ...summary },
    contentRevision: circle.contentRevision + 1,
  };
  batch.update(circleSnapshot.ref, circleFields, { lastUpdateTime: circleSnapshot.updateTime });
  batch.set(getHistoryReference(firestore, circleId), {
    circleId,
    ...getNextHistory(input, content),
  });
  if (content.crossword) {
    batch.set(firestore.doc(`crosswords/${issueId}`), { circleId, issueId, ...content.crossword });
  }
  const issueFields = {
    ...summary,
    status: 'published',
    partIds,
    sourceAuthorIds: getSourceAuthorIds(content),
    isAnnouncementPending: true,
  };
  await writer.commitUpdates(listPrintUpdates(contributions, content), issueFields, batch);
  return true;
}
