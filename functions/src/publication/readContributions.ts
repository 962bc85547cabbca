import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import type { Issue } from '@inkfold/core/documents/issue';
import { photoRecordSchema } from '@inkfold/core/documents/photoRecord';
import { pollSchema, voteSchema } from '@inkfold/core/documents/poll';
import { postSchema } from '@inkfold/core/documents/post';
import { answerSchema, questionSchema } from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import {
  findDocument,
  getDocumentsById,
  listDocuments,
  parseSnapshot,
} from '../database/documents';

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
  postSnapshots: QueryDocumentSnapshot[];
  questionSnapshots: QueryDocumentSnapshot[];
}

async function readPoll(firestore: Firestore, { pollId }: Issue) {
  if (pollId === null) return { poll: null, votes: [] };
  const [poll, votes] = await Promise.all([
    findDocument(pollSchema, firestore.doc(`polls/${pollId}`)),
    listDocuments(voteSchema, firestore.collection('votes').where('pollId', '==', pollId)),
  ]);
  return { poll, votes };
}

/** Reads the documents that `issue` has claimed, and those they refer to. */
export async function readContributions(
  firestore: Firestore,
  issue: Issue,
): Promise<Contributions> {
  const queryClaimed = (name: string) =>
    firestore.collection(name).where('issueId', '==', issue.id);
  const [postResult, questionResult, reactions, answers, pollDocuments] = await Promise.all([
    // An attempt that died during its commit may have set some posts to `published`.
    queryClaimed('posts').where('status', 'in', ['submitted', 'published']).get(),
    queryClaimed('questions').get(),
    listDocuments(reactionSchema, queryClaimed('reactions')),
    listDocuments(answerSchema, queryClaimed('answers')),
    readPoll(firestore, issue),
  ]);
  const posts = postResult.docs.map((post) => parseSnapshot(postSchema, post));
  const newQuestions = questionResult.docs.map((question) => ({
    ...parseSnapshot(questionSchema, question),
    isPrinted: false,
  }));
  const newQuestionIds = new Set(newQuestions.map(({ id }) => id));

  const [photoRecords, quotedPosts, answeredQuestions] = await Promise.all([
    getDocumentsById(
      photoRecordSchema,
      firestore.collection('photos'),
      posts.flatMap(({ photoKeys }) => photoKeys),
    ),
    getDocumentsById(
      postSchema,
      firestore.collection('posts'),
      reactions.map(({ postId }) => postId),
    ),
    getDocumentsById(
      questionSchema,
      firestore.collection('questions'),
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
