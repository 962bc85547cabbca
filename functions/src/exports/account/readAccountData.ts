import type { Circle } from '@inkfold/core/documents/circle';
import type { Post } from '@inkfold/core/documents/post';
import type { Question } from '@inkfold/core/documents/question';
import { idSchema } from '@inkfold/core/primitives';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { omit, pick, sortBy, uniq } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { getDocumentsById, listDocuments } from '../../database/documents';

/** Returns the queries for the user's documents that belong to a circle. */
function createOwnQueries(db: Database, userId: string) {
  return {
    memberships: db.memberships.where('userId', '==', userId),
    posts: db.posts.where('authorId', '==', userId),
    photos: db.photos.where('ownerId', '==', userId),
    reactions: db.reactions.where('userId', '==', userId),
    answers: db.answers.where('userId', '==', userId),
    questions: db.questions.where('authorId', '==', userId),
    votes: db.votes.where('userId', '==', userId),
    events: db.events.where('createdBy', '==', userId),
    reports: db.reports.where('reporterId', '==', userId),
    emailCopies: db.emailReaders.where('addedBy', '==', userId).where('isOwnCopy', '==', true),
  };
}

type OwnQueries = ReturnType<typeof createOwnQueries>;

/** Includes the circles that the user has left. */
export async function listSourceCircleIds(db: Database, userId: string): Promise<string[]> {
  const queries = Object.values(createOwnQueries(db, userId));
  const results = await Promise.all(queries.map((query) => query.select('circleId').get()));
  return uniq(
    results.flatMap(({ docs }) => docs.map((doc) => idSchema.parse(doc.get('circleId')))),
  );
}

/** A removed item keeps its document, with empty text. */
function hasText({ text }: { text: string }): boolean {
  return text !== '';
}

async function readPosts(db: Database, queries: OwnQueries, circleId: string) {
  const storedPosts = await listDocuments(queries.posts.where('circleId', '==', circleId));
  const posts = storedPosts.filter(({ status }) => status !== 'hidden' && status !== 'deleted');
  const issues = await getDocumentsById(
    db.issues,
    posts.flatMap(({ issueId }) => issueId ?? []),
  );
  const teams = await getDocumentsById(
    db.teams,
    posts.flatMap(({ teamId }) => teamId ?? []),
  );
  const datedPosts = posts.map((post) => {
    const issue = post.status === 'published' ? issues.get(post.issueId ?? '') : undefined;
    return {
      ...omit(post, ['revision', 'lastWriteId']),
      teamName: teams.get(post.teamId ?? '')?.name ?? '',
      issueNumber: issue?.number ?? null,
      publishedAt: issue?.publishAt ?? null,
    };
  });
  return sortBy(datedPosts, [
    (post) => post.publishedAt ?? post.updatedAt,
    (post) => post.writtenAt ?? post.createdAt,
  ]);
}

interface CircleScope {
  circle: Circle;
  isMember: boolean;
  hiddenItems: readonly RedactionTarget[];
}

async function readLetters(db: Database, queries: OwnQueries, scope: CircleScope) {
  const { circle, isMember, hiddenItems } = scope;
  const reactions = await listDocuments(queries.reactions.where('circleId', '==', circle.id));
  const letters = sortBy(reactions.filter(hasText), ['createdAt']);
  // A former member may no longer read the paper.
  const posts = await getDocumentsById(
    db.posts,
    isMember ? letters.map(({ postId }) => postId) : [],
  );

  function getVisibleTitle(post: Post | undefined): string {
    if (post?.status !== 'published' || isItemHidden(hiddenItems, { ...post, type: 'post' })) {
      return '';
    }
    return getPostTitle(post, circle.language);
  }

  return {
    letters: letters.map((letter) => ({
      ...letter,
      postTitle: getVisibleTitle(posts.get(letter.postId)),
    })),
    hearts: reactions.filter(({ kind }) => kind === 'heart'),
  };
}

async function readAnswers(
  db: Database,
  queries: OwnQueries,
  { circle, hiddenItems }: CircleScope,
) {
  const answers = await listDocuments(queries.answers.where('circleId', '==', circle.id));
  const questions = await getDocumentsById(
    db.questions,
    answers.map(({ questionId }) => questionId),
  );

  function getVisibleText(question: Question | undefined): string {
    if (!question) return '';
    const item = { type: 'question', id: question.id, authorId: question.authorId ?? '' } as const;
    return isItemHidden(hiddenItems, item) ? '' : question.text;
  }

  return sortBy(answers.filter(hasText), ['createdAt']).map((answer) => ({
    ...answer,
    question: getVisibleText(questions.get(answer.questionId)),
  }));
}

async function readVotes(db: Database, queries: OwnQueries, circleId: string) {
  const votes = await listDocuments(queries.votes.where('circleId', '==', circleId));
  const polls = await getDocumentsById(
    db.polls,
    votes.map(({ pollId }) => pollId),
  );
  return sortBy(votes, ['updatedAt']).map((vote) => {
    const poll = polls.get(vote.pollId);
    return {
      ...vote,
      question: poll?.question ?? '',
      option: poll?.options[vote.optionIndex] ?? '',
    };
  });
}

/** Reads what the user has stored in `circle`. Of other members' text, it has only what they replied to. */
export async function readCircleData(
  db: Database,
  userId: string,
  circle: Circle,
  hiddenItems: readonly RedactionTarget[],
) {
  const { id: circleId } = circle;
  const queries = createOwnQueries(db, userId);
  const [membership = null] = await listDocuments(
    queries.memberships.where('circleId', '==', circleId),
  );
  const scope = { circle, hiddenItems, isMember: membership !== null };
  const [posts, photos, reactions, answers, questions, votes, events, reports, emailCopies] =
    await Promise.all([
      readPosts(db, queries, circleId),
      listDocuments(queries.photos.where('circleId', '==', circleId)),
      readLetters(db, queries, scope),
      readAnswers(db, queries, scope),
      listDocuments(queries.questions.where('circleId', '==', circleId)),
      readVotes(db, queries, circleId),
      listDocuments(queries.events.where('circleId', '==', circleId)),
      listDocuments(queries.reports.where('circleId', '==', circleId)),
      listDocuments(queries.emailCopies.where('circleId', '==', circleId)),
    ]);
  return {
    ...pick(circle, ['id', 'name', 'language', 'timeZone', 'isSpecialEdition']),
    membership,
    posts,
    photos,
    ...reactions,
    answers,
    questions: sortBy(questions.filter(hasText), ['createdAt']),
    votes,
    events: sortBy(events, ['date']),
    reports: reports.map((report) => omit(report, ['targetAuthorId'])),
    emailCopies: emailCopies.map((copy) => pick(copy, ['email', 'createdAt', 'confirmedAt'])),
  };
}

export type CircleData = Awaited<ReturnType<typeof readCircleData>>;

/** Reads the user's documents that belong to no circle. */
export async function readPersonalData(db: Database, userId: string) {
  const [purchases, devices, blocks] = await Promise.all([
    listDocuments(db.purchases.where('userId', '==', userId)),
    listDocuments(db.devices.where('userId', '==', userId)),
    listDocuments(db.blocks.where('userId', '==', userId)),
  ]);
  return {
    purchases,
    blocks: blocks.map((block) => pick(block, ['displayName', 'updatedAt'])),
    devices: devices.map(({ token, registeredAt }) => ({ platform: token.platform, registeredAt })),
  };
}
