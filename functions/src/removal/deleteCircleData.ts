import type { Query } from 'firebase-admin/firestore';

import { releaseCirclePurchases } from '../billing/releasePurchases';
import type { Database } from '../database/Database';
import { deleteCircleExports } from '../exports/deleteExports';
import { getCirclePrefix } from '../media/mediaKeys';
import { deleteDerivedPdfs } from '../pdf/deleteDerivedPdfs';
import type { FunctionServices } from '../services/FunctionServices';
import { logDeletion } from '../shared/logDeletion';
import { deleteDocuments } from './deleteDocuments';

/** Returns the queries for the documents that are deleted with the circle. */
function listCircleQueries(db: Database, circleId: string): Query[] {
  return [
    db.memberships.where('circleId', '==', circleId),
    db.blockedMembers.where('circleId', '==', circleId),
    db.browserGuests.where('circleId', '==', circleId),
    db.invites.where('circleId', '==', circleId),
    db.emailReaders.where('circleId', '==', circleId),
    db.readerRefusals.where('circleId', '==', circleId),
    db.issues.where('circleId', '==', circleId),
    db.crosswords.where('circleId', '==', circleId),
    db.publicationHistories.where('circleId', '==', circleId),
    db.posts.where('circleId', '==', circleId),
    db.photos.where('circleId', '==', circleId),
    db.reactions.where('circleId', '==', circleId),
    db.questions.where('circleId', '==', circleId),
    db.answers.where('circleId', '==', circleId),
    db.polls.where('circleId', '==', circleId),
    db.votes.where('circleId', '==', circleId),
    db.events.where('circleId', '==', circleId),
    db.reports.where('circleId', '==', circleId),
    db.teams.where('circleId', '==', circleId),
    db.getCircleIssueParts(circleId),
  ];
}

export async function deleteCircleData(
  services: FunctionServices,
  circleId: string,
): Promise<void> {
  const { db, mediaStore } = services;
  // The task is enqueued before the transaction that deletes the circle, which can still fail.
  const tombstone = await db.deletedCircles.doc(circleId).get();
  if (!tombstone.exists) throw new Error(`${tombstone.ref.path} does not exist yet`);
  logDeletion('circle', { circleId });

  await deleteCircleExports(services, circleId);
  await releaseCirclePurchases(services, circleId);
  for (const query of listCircleQueries(db, circleId)) await deleteDocuments(query);
  // Stored objects go last: a PDF build that finishes later finds no issue and deletes its output.
  await deleteDerivedPdfs(services, circleId, []);
  await mediaStore.deleteByPrefix(getCirclePrefix(circleId));
}
