import type { Circle } from '@inkfold/core/documents/circle';
import { DAY_MS } from '@inkfold/core/time/durations';

import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';
import { retryOnConflict } from '../shared/retryOnConflict';
import { listEditorIds } from './memberships';

/** Records the notification, or returns false if one was sent in the last 24 hours. */
async function claimNotification(services: FunctionServices, circleId: string): Promise<boolean> {
  const now = services.getNow();
  const snapshot = await services.db.circles.doc(circleId).get();
  const notifiedAt = snapshot.data()?.joinRefusalNotifiedAt ?? 0;
  if (!snapshot.exists || now - notifiedAt < DAY_MS) return false;
  await snapshot.ref.update(
    { joinRefusalNotifiedAt: new Date(now) },
    { lastUpdateTime: snapshot.updateTime },
  );
  return true;
}

/** Notifies the editors, at most once in 24 hours, that a join failed at `memberLimit`. */
export async function notifyJoinRefused(services: FunctionServices, circle: Circle): Promise<void> {
  if (!(await retryOnConflict(() => claimNotification(services, circle.id)))) return;
  await notifyUsers(services, await listEditorIds(services.db, circle.id), {
    title: circle.name,
    body: {
      en: `Someone would like to join, but all ${circle.memberLimit} places are taken.`,
      de: `Jemand möchte mitmachen, aber alle ${circle.memberLimit} Plätze sind belegt.`,
    },
    data: { kind: 'joinRefused', circleId: circle.id },
    collapseId: `full-${circle.id}`,
  });
}
