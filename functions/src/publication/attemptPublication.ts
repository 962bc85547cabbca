import { planIssues } from '@inkfold/core/calendar/IssuePlan';
import { composeIssue } from '@inkfold/core/composition/composeIssue';
import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import { getNextHistory } from '@inkfold/core/composition/getNextHistory';
import { getQueuedQuestionId } from '@inkfold/core/contracts/weekly';
import type { Circle, circleSchema } from '@inkfold/core/documents/circle';
import type { Post } from '@inkfold/core/documents/post';
import { getCover } from '@inkfold/core/issue/getCover';
import { getSourceAuthorIds } from '@inkfold/core/issue/getSourceAuthorIds';
import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import { getNextQuietState } from '@inkfold/core/time/rhythm';
import { getFollowingPublishTime } from '@inkfold/core/time/schedule';
import { chunk, isEqual, omit } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { StoredFields } from '../database/Collection';
import { findDocument } from '../database/documents';
import { writeIssueParts } from '../issues/issueParts';
import { addOpenIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { ConflictError } from '../shared/retryOnConflict';
import { claimContributions } from './claimContributions';
import {
  addUpdates,
  IssueWriter,
  MAX_UPDATES_PER_COMMIT,
  type DocumentUpdate,
  type IssueFields,
} from './IssueWriter';
import { loadSpellChecker } from './loadSpellChecker';
import { readCircleContext } from './readCircleContext';
import { readContributions, type Contributions } from './readContributions';

const FIRST_REVISION = 1;

/** Anyone with an invite code can change these at any rate, and a publication uses none of them. */
const ADMISSION_FIELDS = [
  'memberCount',
  'lastJoinedAt',
  'joinRefusalNotifiedAt',
  'inviteRevision',
] as const;

const PUBLISHED_POST_FIELDS = { status: 'published' } as const;

/** The new `revision` tells the author's phones that the post is no longer the one they submitted. */
function getDraftPostFields({ revision }: Post) {
  return { status: 'draft', issueId: null, submittedAt: null, revision: revision + 1 } as const;
}

/** Marks what `content` prints. A claimed post that is blank, or by a former member, becomes a draft. */
function listPrintUpdates(
  { postSnapshots, questionSnapshots }: Contributions,
  content: IssueContent,
): DocumentUpdate[] {
  const printedPostIds = new Set(listStories(content).map(({ id }) => id));
  const printedQuestionIds = new Set(content.leadershipQuestions.map(({ id }) => id));
  const postUpdates = postSnapshots
    .map((snapshot) => ({
      snapshot,
      fields: printedPostIds.has(snapshot.id)
        ? PUBLISHED_POST_FIELDS
        : getDraftPostFields(snapshot.data()),
    }))
    .filter(({ snapshot, fields }) => snapshot.get('status') !== fields.status);
  const questionUpdates = questionSnapshots
    .filter((snapshot) => snapshot.get('audience') === 'all' || printedQuestionIds.has(snapshot.id))
    .map((snapshot) => ({ snapshot, fields: { isPrinted: true } }));
  return [...postUpdates, ...questionUpdates];
}

async function assertCircleUnchanged(
  { db }: FunctionServices,
  circle: Circle,
  transaction: Transaction,
): Promise<void> {
  const storedCircle = await findDocument(db.circles.doc(circle.id), transaction);
  if (
    !storedCircle ||
    !isEqual(omit(storedCircle, ADMISSION_FIELDS), omit(circle, ADMISSION_FIELDS))
  ) {
    throw new ConflictError(`circleId ${circle.id} changed during the publication`);
  }
}

/** Adds the issue after `input.number` to `transaction`, with the queued question unless its author's account is being deleted. */
async function addNextIssue(
  services: FunctionServices,
  transaction: Transaction,
  { circle, number }: CompositionInput,
  publishAt: number,
) {
  const reference = services.db.questions.doc(getQueuedQuestionId(circle.id));
  const queuedQuestion = await findDocument(reference);
  if (queuedQuestion) transaction.delete(reference);
  const authorId = queuedQuestion?.authorId;
  const author = authorId && (await findDocument(services.db.users.doc(authorId)));
  const question = author ? queuedQuestion : null;
  const id = addOpenIssue(services, transaction, {
    circle,
    publishAt,
    issueNumber: number + 1,
    question,
  });
  return { id, publishAt: new Date(publishAt) };
}

/**
 * Claims, composes and commits the issue if it is open and due, and returns whether it did. The
 * commit requires the circle to be unchanged since it was read, so a removal in between rejects
 * with a `ConflictError`.
 */
export async function attemptPublication(
  services: FunctionServices,
  issueId: string,
): Promise<boolean> {
  const { db } = services;
  const now = services.getNow();
  const issueSnapshot = await db.issues.doc(issueId).get();
  const issue = issueSnapshot.data();
  if (!issue || !issueSnapshot.updateTime) return false;
  if (issue.status !== 'open' || issue.publishAt > now) return false;

  const { circleId } = issue;
  const circle = await findDocument(db.circles.doc(circleId));
  if (!circle) return false;
  const issuePlan = planIssues(circle, { ...circle.openIssue, publishAt: issue.publishAt }, now);
  const nextPublishAt = getFollowingPublishTime(circle, issue.publishAt, now);

  const writer = new IssueWriter(issueSnapshot.ref, issueSnapshot.updateTime, issue.batchCount);
  const { isFull } = await claimContributions(services, circle, issue, writer);
  const [contributions, context, isSpelledCorrectly] = await Promise.all([
    readContributions(db, issue),
    readCircleContext(services, circle, issuePlan),
    loadSpellChecker(),
  ]);
  const input = { ...contributions.documents, ...context, isSpelledCorrectly };
  const content = composeIssue(input);
  const partIds = await writeIssueParts(db, { ...issue, revision: FIRST_REVISION }, content);

  const [lastUpdates = [], ...earlierSteps] = chunk(
    listPrintUpdates(contributions, content),
    MAX_UPDATES_PER_COMMIT,
  );
  for (const updates of earlierSteps) {
    await writer.commitStep({}, (transaction) => addUpdates(transaction, updates));
  }

  const summary = { number: input.number, revision: FIRST_REVISION, cover: getCover(content) };
  const history = { circleId, ...getNextHistory(input, content) };
  const issueFields: Partial<IssueFields> = {
    ...summary,
    status: 'published',
    partIds,
    sourceAuthorIds: getSourceAuthorIds(content),
    isAnnouncementPending: true,
  };
  await writer.commitLastStep(issueFields, async (transaction) => {
    await assertCircleUnchanged(services, circle, transaction);
    const circleFields: Partial<StoredFields<typeof circleSchema>> = {
      openIssue: circle.isSpecialEdition
        ? null
        : await addNextIssue(services, transaction, input, nextPublishAt),
      latestIssue: {
        id: issueId,
        publishAt: new Date(issue.publishAt),
        ...summary,
        ...(isFull && { isFull }),
      },
      contentRevision: circle.contentRevision + 1,
      ...getNextQuietState(circle, listStories(content).length),
    };
    transaction.update(db.circles.doc(circleId), circleFields);
    transaction.set(db.publicationHistories.doc(circleId), history);
    if (content.crossword) {
      transaction.set(db.crosswords.doc(issueId), { circleId, issueId, ...content.crossword });
    }
    addUpdates(transaction, lastUpdates);
  });
  return true;
}
