import { blockSchema } from '@inkfold/core/documents/block';
import { dataExportSchema } from '@inkfold/core/documents/dataExport';
import { circleSchema } from '@inkfold/core/documents/circle';
import { eventSchema } from '@inkfold/core/documents/event';
import { issuePartSchema, issueSchema } from '@inkfold/core/documents/issue';
import { membershipSchema } from '@inkfold/core/documents/membership';
import { photoRecordSchema } from '@inkfold/core/documents/photoRecord';
import { pollSchema, voteSchema } from '@inkfold/core/documents/poll';
import { postSchema } from '@inkfold/core/documents/post';
import { purchaseSchema } from '@inkfold/core/documents/purchase';
import { answerSchema, questionSchema } from '@inkfold/core/documents/question';
import { reactionSchema } from '@inkfold/core/documents/reaction';
import { reportSchema } from '@inkfold/core/documents/report';
import { teamSchema } from '@inkfold/core/documents/team';
import { userSchema } from '@inkfold/core/documents/user';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { createConverter, type Collection, type StoredFields } from './Collection';
import {
  accountDeletionSchema,
  blockedMemberSchema,
  browserGuestSchema,
  crosswordRecordSchema,
  deletedCircleSchema,
  deviceSchema,
  emailIndexSchema,
  historyRecordSchema,
  inviteRecordSchema,
  personalPdfSchema,
  rateLimitCounterSchema,
  readerRecordSchema,
  readerRefusalSchema,
  secretFingerprintSchema,
  signInStateSchema,
  yearbookBuildSchema,
} from './serverDocuments';

/** Declares every collection with its schema. Handlers reach Firestore only through the result. */
export function createDatabase(firestore: Firestore) {
  function getCollection<Schema extends z.ZodObject>(
    path: string,
    schema: Schema,
  ): Collection<z.output<Schema>, StoredFields<Schema>> {
    return firestore.collection(path).withConverter(createConverter(schema));
  }

  return {
    accountDeletions: getCollection('accountDeletions', accountDeletionSchema),
    answers: getCollection('answers', answerSchema),
    blockedMembers: getCollection('blockedMembers', blockedMemberSchema),
    blocks: getCollection('blocks', blockSchema),
    browserGuests: getCollection('browserGuests', browserGuestSchema),
    circles: getCollection('circles', circleSchema),
    crosswords: getCollection('crosswords', crosswordRecordSchema),
    dataExports: getCollection('dataExports', dataExportSchema),
    deletedCircles: getCollection('deletedCircles', deletedCircleSchema),
    devices: getCollection('devices', deviceSchema),
    emailReaders: getCollection('emailReaders', readerRecordSchema),
    emails: getCollection('emails', emailIndexSchema),
    events: getCollection('events', eventSchema),
    invites: getCollection('invites', inviteRecordSchema),
    issues: getCollection('issues', issueSchema),
    memberships: getCollection('memberships', membershipSchema),
    personalPdfs: getCollection('personalPdfs', personalPdfSchema),
    photos: getCollection('photos', photoRecordSchema),
    polls: getCollection('polls', pollSchema),
    posts: getCollection('posts', postSchema),
    publicationHistories: getCollection('publicationHistories', historyRecordSchema),
    purchases: getCollection('purchases', purchaseSchema),
    questions: getCollection('questions', questionSchema),
    rateLimits: getCollection('rateLimits', rateLimitCounterSchema),
    reactions: getCollection('reactions', reactionSchema),
    readerRefusals: getCollection('readerRefusals', readerRefusalSchema),
    reports: getCollection('reports', reportSchema),
    secretFingerprints: getCollection('secretFingerprints', secretFingerprintSchema),
    signInCodes: getCollection('signInCodes', signInStateSchema),
    teams: getCollection('teams', teamSchema),
    users: getCollection('users', userSchema),
    votes: getCollection('votes', voteSchema),
    yearbooks: getCollection('yearbooks', yearbookBuildSchema),
    getIssueParts: (issueId: string) => getCollection(`issues/${issueId}/parts`, issuePartSchema),
    getCircleIssueParts: (circleId: string) =>
      firestore.collectionGroup('parts').where('circleId', '==', circleId),

    batch: () => firestore.batch(),
    runTransaction: <Result>(run: (transaction: Transaction) => Promise<Result>) =>
      firestore.runTransaction(run),
  };
}

export type Database = ReturnType<typeof createDatabase>;
