import type { Circle } from '@inkfold/core/documents/circle';
import { instantSchema } from '@inkfold/core/primitives';
import { DAY_MS } from '@inkfold/core/time/durations';
import { z } from 'zod';

import { parseSnapshot } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';
import { retryOnConflict } from '../shared/retryOnConflict';
import { listEditorIds } from './memberships';

const notificationStateSchema = z.object({ joinRefusalNotifiedAt: instantSchema.default(0) });

/** Records the notification, or returns false if one was sent in the last 24 hours. */
async function claimNotification(services: FunctionServices, circleId: string): Promise<boolean> {
  const now = services.getNow();
  const snapshot = await services.firestore.doc(`circles/${circleId}`).get();
  const { joinRefusalNotifiedAt } = parseSnapshot(notificationStateSchema, snapshot);
  if (!snapshot.exists || now - joinRefusalNotifiedAt < DAY_MS) return false;
  await snapshot.ref.update(
    { joinRefusalNotifiedAt: new Date(now) },
    { lastUpdateTime: snapshot.updateTime },
  );
  return true;
}

/** Tells the editors, at most once a day, that someone was refused because the circle is full. */
export async function notifyJoinRefused(services: FunctionServices, circle: Circle): Promise<void> {
  if (!(await retryOnConflict(() => claimNotification(services, circle.id)))) return;
  await notifyUsers(services, await listEditorIds(services.firestore, circle.id), {
    title: circle.name,
    body: {
      en: `Someone would like to join, but all ${circle.memberLimit} places are taken.`,
      de: `Jemand möchte mitmachen, aber alle ${circle.memberLimit} Plätze sind belegt.`,
    },
    data: { kind: 'joinRefused', circleId: circle.id },
    collapseId: `full-${circle.id}`,
  });
}
