import { groupItems } from '@inkfold/core/composition/groupItems';
import { languageSchema, type Language } from '@inkfold/core/primitives';
import type { PushData } from '@inkfold/core/pushData';
import { isDaytime } from '@inkfold/core/time/zonedTime';
import { logger } from 'firebase-functions/logger';

import { getDocumentsById } from '../database/documents';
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
  const { db, pushService } = services;
  const users = await getDocumentsById(db.users, userIds);
  const recipients = [...users.values()].filter(({ mutedNotifications }) =>
    mutedNotifications.every((kind) => kind !== data.kind),
  );
  const pushes = languageSchema.options.flatMap((language) => {
    const groups = groupItems(
      recipients.filter((user) => user.language === language),
      ({ timeZone }) => !isDaytime(services.getNow(), timeZone),
    );
    return [...groups].map(([isSilent, group]) =>
      pushService.send(
        group.map(({ id }) => id),
        title,
        body[language],
        data,
        { collapseId, isSilent },
      ),
    );
  });
  await Promise.all(pushes);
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
