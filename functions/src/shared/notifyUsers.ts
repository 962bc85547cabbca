import { userSchema } from '@inkfold/core/documents/user';
import type { Language } from '@inkfold/core/primitives';
import type { PushData } from '@inkfold/core/pushData';
import { isDaytime } from '@inkfold/core/time/zonedTime';
import { logger } from 'firebase-functions/logger';

import { parseSnapshot } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';

export interface Notification {
  title: string;
  /** Must hold no post text, because a push passes through Apple and Google. */
  body: Record<Language, string>;
  data: PushData;
  collapseId: string;
}

async function sendNotification(
  services: FunctionServices,
  userIds: string[],
  { title, body, data, collapseId }: Notification,
): Promise<void> {
  const { firestore, pushService } = services;
  const snapshots = await firestore.getAll(...userIds.map((id) => firestore.doc(`users/${id}`)));
  const groups = new Map<string, { language: Language; isSilent: boolean; userIds: string[] }>();
  for (const snapshot of snapshots.filter(({ exists }) => exists)) {
    const { id, language, timeZone, mutedNotifications } = parseSnapshot(userSchema, snapshot);
    if (mutedNotifications.includes(data.kind)) continue;
    const isSilent = !isDaytime(services.getNow(), timeZone);
    const groupKey = `${language}:${isSilent}`;
    const group = groups.get(groupKey) ?? { language, isSilent, userIds: [] };
    group.userIds.push(id);
    groups.set(groupKey, group);
  }
  await Promise.all(
    [...groups.values()].map((group) =>
      pushService.send(group.userIds, title, body[group.language], data, {
        collapseId,
        isSilent: group.isSilent,
      }),
    ),
  );
}

/**
 * Pushes to each user who has not muted `data.kind`, in their language, and silently at night.
 * A failure is logged and not thrown, so that it never blocks the caller's work.
 */
export async function notifyUsers(
  services: FunctionServices,
  userIds: string[],
  notification: Notification,
): Promise<void> {
  if (userIds.length === 0) return;
  try {
    await sendNotification(services, userIds, notification);
  } catch (error) {
    logger.error('Push delivery failed', notification.data, error);
  }
}
