import type { Issue } from '@inkfold/core/documents/issue';
import { EMPTY_POST_CONTENT, type Post } from '@inkfold/core/documents/post';
import type { Answer, Question } from '@inkfold/core/documents/question';
import type { Reaction } from '@inkfold/core/documents/reaction';
import type { Report } from '@inkfold/core/documents/report';
import { AppError } from '@inkfold/core/errors';
import { listSeriesPostIds } from '@inkfold/core/removal/hideItems';
import { listIssueItems } from '@inkfold/core/issue/walkIssueContent';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, listDocuments } from '../database/documents';
import { readLatestContent } from '../issues/issueParts';

export type ItemKey = Pick<Report, 'circleId' | 'targetType' | 'targetId'>;

export interface PrintedItem {
  authorId: string;
  /** The issue that first printed the item. For an event, any issue that printed it. */
  issue: Issue;
  isErased: boolean;
}

/** The document that holds a post, letter, answer, question or event. */
interface ItemSource extends Pick<Post, 'circleId' | 'issueId'> {
  authorId: string | null;
  isErased: boolean;
  /** Erases the content. Except for an event, the document stays, so a late write cannot recreate it. */
  erase(transaction: Transaction): void;
}

/** Returns null also for a heart and for a question of the week, which cannot be reported or removed. */
export async function findItemSource(
  db: Database,
  { targetType, targetId }: ItemKey,
  transaction?: Transaction,
): Promise<ItemSource | null> {
  function createTextSource(
    reference: DocumentReference<unknown, { text: string }>,
    { circleId, issueId, text }: Reaction | Answer | Question,
    authorId: string | null,
  ): ItemSource {
    return {
      circleId,
      issueId,
      authorId,
      isErased: text === '',
      erase: (writer) => writer.update(reference, { text: '' }),
    };
  }

  switch (targetType) {
    case 'post': {
      const reference = db.posts.doc(targetId);
      const post = await findDocument(reference, transaction);
      return (
        post && {
          ...post,
          isErased: post.status === 'hidden',
          erase: (writer) => writer.update(reference, { ...EMPTY_POST_CONTENT, status: 'hidden' }),
        }
      );
    }
    case 'letter': {
      const reference = db.reactions.doc(targetId);
      const letter = await findDocument(reference, transaction);
      return letter?.kind === 'letter' ? createTextSource(reference, letter, letter.userId) : null;
    }
    case 'answer': {
      const reference = db.answers.doc(targetId);
      const answer = await findDocument(reference, transaction);
      return answer && createTextSource(reference, answer, answer.userId);
    }
    case 'question': {
      const reference = db.questions.doc(targetId);
      const question = await findDocument(reference, transaction);
      return question && question.audience !== 'all'
        ? createTextSource(reference, question, question.authorId)
        : null;
    }
    case 'event': {
      const reference = db.events.doc(targetId);
      const event = await findDocument(reference, transaction);
      return (
        event && {
          circleId: event.circleId,
          issueId: null,
          authorId: event.createdBy,
          isErased: false,
          erase: (writer) => writer.delete(reference),
        }
      );
    }
  }
}

/**
 * Reads at most one issue: that of `issueId`, or else that of an earlier report. An erased event
 * leaves no document, so its report also names its author.
 */
async function findEventItem(
  db: Database,
  key: ItemKey,
  issueId?: string,
): Promise<PrintedItem | null> {
  const reports = await listDocuments(getReportsQuery(db, key));
  const removedReport = reports.find(({ status }) => status === 'removed');
  const printedIssueId = removedReport?.issueId ?? issueId ?? reports[0]?.issueId;
  const issue = printedIssueId ? await findDocument(db.issues.doc(printedIssueId)) : null;
  if (issue?.circleId !== key.circleId || issue.status !== 'published') return null;
  if (removedReport?.targetAuthorId) {
    return { authorId: removedReport.targetAuthorId, issue, isErased: true };
  }
  const items = listIssueItems(await readLatestContent(db, issue));
  const item = items.find(({ type, id }) => type === 'event' && id === key.targetId);
  return item ? { authorId: item.authorId, issue, isErased: false } : null;
}

/** Rejects an unpublished item exactly like a missing one, because it is secret until publication. */
export async function requirePrintedItem(
  db: Database,
  { circleId, targetType, targetId, issueId }: ItemKey & { issueId?: string },
  transaction?: Transaction,
): Promise<PrintedItem> {
  const key = { circleId, targetType, targetId };
  const eventItem = targetType === 'event' && (await findEventItem(db, key, issueId));
  if (eventItem) return eventItem;
  const source = await findItemSource(db, key, transaction);
  if (source?.circleId === circleId && source.issueId && source.authorId) {
    const issue = await findDocument(db.issues.doc(source.issueId));
    if (issue?.status === 'published')
      return { authorId: source.authorId, issue, isErased: source.isErased };
  }
  throw new AppError('notFound', `circleId ${circleId} has no printed ${targetType} ${targetId}`);
}

/** Returns the other posts of the item's picture story. */
export async function listCompanionIds(
  db: Database,
  issue: Issue,
  key: ItemKey,
): Promise<string[]> {
  if (key.targetType !== 'post') return [];
  const postIds = listSeriesPostIds(await readLatestContent(db, issue), key.targetId);
  return postIds.filter((postId) => postId !== key.targetId);
}

/** Returns the query for all members' reports on one item. */
export function getReportsQuery(db: Database, { circleId, targetType, targetId }: ItemKey) {
  return db.reports
    .where('circleId', '==', circleId)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}
