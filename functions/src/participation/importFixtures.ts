import type { ImportedFixture, importFixturesContract } from '@inkfold/core/contracts/fixtures';
import { AppError } from '@inkfold/core/errors';
import {
  canChangeEvent,
  MAX_RESCHEDULE_DAY_COUNT,
  planFixtureImport,
} from '@inkfold/core/fixtures/planFixtureImport';
import { addDays } from '@inkfold/core/time/zonedTime';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { queryEvents } from './queryEvents';

/** Returns the events that `planFixtureImport` could pair with one of `fixtures`. */
function listCandidates(
  db: Database,
  circleId: string,
  fixtures: ImportedFixture[],
  transaction: Transaction,
) {
  const dates = fixtures.map(({ date }) => date).sort();
  const startDate = addDays(dates[0] ?? '', -MAX_RESCHEDULE_DAY_COUNT);
  const endDate = addDays(dates.at(-1) ?? '', MAX_RESCHEDULE_DAY_COUNT);
  return queryEvents(
    db,
    circleId,
    (events) => events.where('date', '>=', startDate).where('date', '<=', endDate),
    transaction,
  );
}

export async function importFixtures(
  { db, getNow }: FunctionServices,
  { userId, request: { circleId, fixtures } }: Call<typeof importFixturesContract>,
): Promise<void> {
  const now = getNow();
  await db.runTransaction(async (transaction) => {
    const { circle, membership } = await requireMember(db, circleId, userId, transaction);
    if (circle.kind !== 'club' || circle.isSpecialEdition) {
      throw new AppError('permissionDenied', `circleId ${circleId} must be a club`);
    }
    const teams = await listDocuments(db.teams.where('circleId', '==', circleId), transaction);
    const foreignFixture = fixtures.find(
      ({ teamId }) => teamId && !teams.some(({ id }) => id === teamId),
    );
    if (foreignFixture) {
      throw new AppError(
        'notFound',
        `teamId ${foreignFixture.teamId} is not in circleId ${circleId}`,
      );
    }
    const events = await listCandidates(db, circleId, fixtures, transaction);

    for (const { action, fields, event } of planFixtureImport(fixtures, events, membership)) {
      if (action === 'create') {
        const reference = db.events.doc();
        transaction.create(reference, {
          ...fields,
          id: reference.id,
          circleId,
          createdBy: userId,
          kind: 'event',
          repeatsUntil: null,
          updatedAt: now,
        });
      }
      if (!event || !canChangeEvent(event, membership)) continue;
      if (action === 'delete') {
        transaction.delete(db.events.doc(event.id));
      } else if (action === 'update' || fields.importUid !== event.importUid) {
        transaction.update(db.events.doc(event.id), { ...fields, updatedAt: new Date(now) });
      }
    }
  });
}
