import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import type { Issue } from '@inkfold/core/documents/issue';
import type { Post } from '@inkfold/core/documents/post';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { findDocument, getDocumentsById, listDocuments } from '../database/documents';

export interface Contributions {
  documents: Pick<
    CompositionInput,
    | 'posts'
    | 'photoRecords'
    | 'reactions'
    | 'quotedPosts'
    | 'questions'
    | 'answers'
    | 'poll'
    | 'votes'
  >;
  /** The claimed posts and questions, which the commit updates under a precondition. */
  postSnapshots: QueryDocumentSnapshot<Post>[];
  questionSnapshots: QueryDocumentSnapshot[];
}

async function readPoll(db: Database, { pollId }: Issue) {
  if (pollId === null) return { poll: null, votes: [] };
  const [poll, votes] = await Promise.all([
    findDocument(db.polls.doc(pollId)),
    listDocuments(db.votes.where('pollId', '==', pollId)),
  ]);
  return { poll, votes };
}

/** Reads the documents that `issue` has claimed, and those they refer to. */
export async function readContributions(db: Database, issue: Issue): Promise<Contributions> {
  const [postResult, questionResult, reactions, answers, pollDocuments] = await Promise.all([
    // An attempt that failed during its commit may have set some posts to `published`.
    db.posts
      .where('issueId', '==', issue.id)
      .where('status', 'in', ['submitted', 'published'])
      .get(),
    db.questions.where('issueId', '==', issue.id).get(),
    listDocuments(db.reactions.where('issueId', '==', issue.id)),
    listDocuments(db.answers.where('issueId', '==', issue.id)),
    readPoll(db, issue),
  ]);
  const posts = postResult.docs.map((post) => post.data());
  const newQuestions = questionResult.docs.map((question) => ({
    ...question.data(),
    isPrinted: false,
  }));
  const newQuestionIds = new Set(newQuestions.map(({ id }) => id));

  const [photoRecords, quotedPosts, answeredQuestions] = await Promise.all([
    getDocumentsById(
      db.photos,
      posts.flatMap(({ photoKeys }) => photoKeys),
    ),
    getDocumentsById(
      db.posts,
      reactions.map(({ postId }) => postId),
    ),
    getDocumentsById(
      db.questions,
      answers.map(({ questionId }) => questionId).filter((id) => !newQuestionIds.has(id)),
    ),
  ]);
  const earlierQuestions = [...answeredQuestions.values()].filter(
    ({ audience, isPrinted }) => audience !== 'all' && isPrinted,
  );
  const questions = [...newQuestions, ...earlierQuestions];
  return {
    documents: {
      posts,
      photoRecords,
      reactions,
      quotedPosts,
      questions,
      answers,
      ...pollDocuments,
    },
    postSnapshots: postResult.docs,
    questionSnapshots: questionResult.docs,
  };
}
