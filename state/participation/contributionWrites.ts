import type { CircleEvent } from '@inkfold/core/documents/event';
import type { Poll } from '@inkfold/core/documents/poll';
import type { Answer, Question } from '@inkfold/core/documents/question';
import type { Reaction } from '@inkfold/core/documents/reaction';

import { SERVER_TIME } from '@/services/Database';
import { getOwnDocumentId } from '@/services/queries/participationSources';

import type { Session } from '../session/Session';

type Sender = Pick<Session, 'outbox' | 'userId'>;

const COLLECTIONS = {
  heart: 'reactions',
  letter: 'reactions',
  answer: 'answers',
  question: 'questions',
  vote: 'votes',
  event: 'events',
};

/** An edit sends these too, because it may replace a create that is still in the outbox. */
const MESSAGE_FIELDS = { issueId: null, createdAt: SERVER_TIME, updatedAt: SERVER_TIME } as const;

function getTarget(kind: keyof typeof COLLECTIONS, circleId: string, id: string) {
  return { kind, circleId, path: `${COLLECTIONS[kind]}/${id}` };
}

export function sendHeart({ outbox, userId }: Sender, circleId: string, postId: string) {
  return outbox.setDocument({
    ...getTarget('heart', circleId, getOwnDocumentId(postId, userId)),
    fields: { ...MESSAGE_FIELDS, circleId, postId, userId, kind: 'heart', text: '' },
  });
}

export function sendLetter(
  { outbox, userId }: Sender,
  { id, circleId, postId, text }: Pick<Reaction, 'id' | 'circleId' | 'postId' | 'text'>,
) {
  return outbox.setDocument({
    ...getTarget('letter', circleId, id),
    text,
    fields: { ...MESSAGE_FIELDS, circleId, postId, userId, kind: 'letter', text },
  });
}

export function sendAnswer(
  { outbox, userId }: Sender,
  { id, circleId, questionId, text }: Pick<Answer, 'id' | 'circleId' | 'questionId' | 'text'>,
) {
  return outbox.setDocument({
    ...getTarget('answer', circleId, id),
    text,
    fields: { ...MESSAGE_FIELDS, circleId, questionId, userId, text },
  });
}

export function sendQuestion(
  { outbox, userId }: Sender,
  { id, circleId, audience, text }: Pick<Question, 'id' | 'circleId' | 'audience' | 'text'>,
) {
  return outbox.setDocument({
    ...getTarget('question', circleId, id),
    text,
    fields: { ...MESSAGE_FIELDS, circleId, audience, text, authorId: userId, isPrinted: false },
  });
}

export function sendVote({ outbox, userId }: Sender, { id, circleId }: Poll, optionIndex: number) {
  return outbox.setDocument({
    ...getTarget('vote', circleId, getOwnDocumentId(id, userId)),
    fields: { circleId, pollId: id, userId, optionIndex, updatedAt: SERVER_TIME },
  });
}

export function sendEvent(
  { outbox, userId }: Sender,
  { id, circleId, ...fields }: Omit<CircleEvent, 'createdBy' | 'importUid' | 'updatedAt'>,
) {
  return outbox.setDocument({
    ...getTarget('event', circleId, id),
    text: fields.title,
    fields: { ...fields, circleId, createdBy: userId, updatedAt: SERVER_TIME },
  });
}

export function withdrawContribution(
  { outbox }: Sender,
  kind: keyof typeof COLLECTIONS,
  { circleId, id }: { circleId: string; id: string },
) {
  return outbox.deleteDocument(getTarget(kind, circleId, id));
}
