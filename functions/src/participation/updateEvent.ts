import { isYearlyKind } from '@inkfold/core/calendar/yearlyDates';
import type { updateEventContract } from '@inkfold/core/contracts/calendar';
import { listEventKinds } from '@inkfold/core/documents/event';
import { AppError } from '@inkfold/core/errors';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';

/** UTC+14. No caller's local date is later than the date there. */
const LATEST_TIME_ZONE = 'Pacific/Kiritimati';

export async function updateEvent(
  { db, getNow }: FunctionServices,
  { userId, request: { circleId, eventId, ...fields } }: Call<typeof updateEventContract>,
): Promise<void> {
  const { kind, date, teamId } = fields;
  const now = getNow();
  await db.runTransaction(async (transaction) => {
    const { circle } = await requireEditor(db, circleId, userId, transaction);
    const event = await transaction.get(db.events.doc(eventId));
    if (event.data()?.circleId !== circleId) {
      throw new AppError('notFound', `eventId ${eventId} is not in circleId ${circleId}`);
    }
    if (!listEventKinds(circle.kind).includes(kind)) {
      throw new AppError('invalidInput', `kind ${kind} is not allowed in a ${circle.kind} circle`);
    }
    if (isYearlyKind(kind) && date > getLocalTime(now, LATEST_TIME_ZONE).date) {
      throw new AppError('invalidInput', `date must not be in the future for kind ${kind}`);
    }
    // An unchanged `teamId` is not checked, so deleting a team does not lock its events.
    if (teamId && teamId !== event.data()?.teamId) {
      const team = await findDocument(db.teams.doc(teamId), transaction);
      if (team?.circleId !== circleId) {
        throw new AppError('notFound', `teamId ${teamId} is not in circleId ${circleId}`);
      }
    }
    transaction.update(event.ref, { ...fields, updatedAt: new Date(now) });
  });
}
