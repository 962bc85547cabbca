import { getRenewalTier } from '@inkfold/core/plans/subscriptions';
import { isEqual } from 'es-toolkit';

import { listEditorIds } from '../circles/memberships';
import type { Database } from '../database/Database';
import { findDocument, listDocuments } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';
import { listPlanNotices } from './listPlanNotices';

/** Records the notices that apply, and returns those that had not been recorded. */
function claimNotices({ db, getNow }: FunctionServices, circleId: string) {
  const reference = db.circles.doc(circleId);
  return db.runTransaction(async (transaction) => {
    const circle = await findDocument(reference, transaction);
    if (circle === null) return [];
    const sentIds = circle.sentPlanNoticeIds ?? [];
    const notices = listPlanNotices(circle, getNow());
    const sentPlanNoticeIds = notices.map(({ id }) => id);
    if (!isEqual(sentPlanNoticeIds, sentIds)) transaction.update(reference, { sentPlanNoticeIds });
    return notices
      .filter(({ id }) => !sentIds.includes(id))
      .map((notice) => ({ ...notice, title: circle.name }));
  });
}

async function listPayerIds(db: Database, circleId: string): Promise<string[]> {
  const purchases = await listDocuments(db.purchases.where('circleId', '==', circleId));
  return purchases
    .filter((purchase) => getRenewalTier(purchase) !== 'free')
    .flatMap(({ userId }) => userId ?? []);
}

/** Sends each push about the circle's plan once. Call it after saving a purchase of `circleId`. */
export async function sendPlanNotices(
  services: FunctionServices,
  circleId: string | null,
): Promise<void> {
  if (circleId === null) return;
  for (const { audience, title, body } of await claimNotices(services, circleId)) {
    const listRecipientIds = audience === 'editors' ? listEditorIds : listPayerIds;
    await notifyUsers(services, await listRecipientIds(services.db, circleId), {
      title,
      body,
      data: { kind: 'plan', circleId },
      collapseId: `${audience}-${circleId}`,
    });
  }
}
