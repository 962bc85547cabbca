import { YEARLY_EVENT_KINDS } from '@inkfold/core/calendar/yearlyDates';
import { MAX_OPEN_QUESTION_COUNT } from '@inkfold/core/contracts/weekly';
import { blockSchema } from '@inkfold/core/documents/block';
import { eventSchema } from '@inkfold/core/documents/event';
import { pollSchema, voteSchema } from '@inkfold/core/documents/poll';
import { answerSchema, questionSchema } from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';
import { reportSchema } from '@inkfold/core/documents/report';
import { LIMITS } from '@inkfold/core/limits';

import { getIssueSpec } from './issueSources';
import { createDocumentSource, createQuerySource } from './LiveSource';

/** Only the fields that a heart button reads, because a member's hearts accumulate for years. */
export const heartSchema = reactionSchema.pick({ id: true, issueId: true, createdAt: true });

/** Returns the id of a user's one heart or vote for the post or poll `parentId`. */
export function getOwnDocumentId(parentId: string, userId: string): string {
  return `${parentId}_${userId}`;
}

export function getOpenIssueSource(circleId: string, issueId: string) {
  return createDocumentSource(circleId, getIssueSpec(issueId));
}

export function getQuestionSource(circleId: string, questionId: string) {
  return createDocumentSource(circleId, {
    path: `questions/${questionId}`,
    schema: questionSchema,
  });
}

export function getPollSource(circleId: string, pollId: string) {
  return createDocumentSource(circleId, { path: `polls/${pollId}`, schema: pollSchema });
}

export function getAnswerSource(circleId: string, answerId: string) {
  return createDocumentSource(circleId, { path: `answers/${answerId}`, schema: answerSchema });
}

export function getOwnAnswersSource(circleId: string, userId: string, questionId: string) {
  return createQuerySource(circleId, {
    collection: 'answers',
    schema: answerSchema,
    where: { circleId, userId, questionId },
  });
}

export function getVoteSource(circleId: string, voteId: string) {
  return createDocumentSource(circleId, { path: `votes/${voteId}`, schema: voteSchema });
}

export function getOwnHeartsSource(circleId: string, userId: string) {
  return createQuerySource(circleId, {
    collection: 'reactions',
    schema: heartSchema,
    where: { circleId, userId, kind: 'heart' },
  });
}

export function getUnprintedLettersSource(circleId: string, userId: string) {
  return createQuerySource(circleId, {
    collection: 'reactions',
    schema: reactionSchema,
    where: { circleId, userId, kind: 'letter', issueId: null },
  });
}

export function getUnprintedQuestionsSource(circleId: string, authorId: string, audience: string) {
  return createQuerySource(circleId, {
    collection: 'questions',
    schema: questionSchema,
    where: { circleId, authorId, audience, issueId: null },
  });
}

export function getPrintedQuestionsSource(circleId: string, audience: string) {
  return createQuerySource(circleId, {
    collection: 'questions',
    schema: questionSchema,
    where: { circleId, audience, isPrinted: true },
    orderBy: { field: 'createdAt', direction: 'desc' },
    limit: MAX_OPEN_QUESTION_COUNT,
  });
}

export function getOwnReportsSpec(circleId: string, reporterId: string) {
  return { collection: 'reports', schema: reportSchema, where: { circleId, reporterId } };
}

export function getOwnReportsSource(circleId: string, reporterId: string) {
  return createQuerySource(circleId, getOwnReportsSpec(circleId, reporterId));
}

export function getBlocksSpec(userId: string) {
  return { collection: 'blocks', schema: blockSchema, where: { userId } };
}

export function getBlocksSource(userId: string) {
  return createQuerySource(null, getBlocksSpec(userId));
}

const EVENTS = { collection: 'events', schema: eventSchema, limit: LIMITS.datesPerMemberAndQuery };

/** Returns one page of the circle's events, ordered by creator. Most circles have only one. */
export function getEventsSource(circleId: string, afterCreatorId?: string) {
  const source = createQuerySource(circleId, {
    ...EVENTS,
    where: { circleId },
    orderBy: { field: 'createdBy', direction: 'asc', startAfter: afterCreatorId },
  });
  // Release 1.0 stored all events under the key of a query without an order or a limit.
  const firstPageKey = JSON.stringify(['events', { circleId }, null, null]);
  return afterCreatorId === undefined ? { ...source, key: firstPageKey } : source;
}

/** Returns a creator's latest events, and the yearly ones, which are stored with a past date. */
export function listCreatorEventSources(circleId: string, createdBy: string) {
  const where = { circleId, createdBy };
  return [
    createQuerySource(circleId, {
      ...EVENTS,
      where,
      orderBy: { field: 'date', direction: 'desc' },
    }),
    createQuerySource(circleId, { ...EVENTS, where: { ...where, kind: YEARLY_EVENT_KINDS } }),
  ];
}
