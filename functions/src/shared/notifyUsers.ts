import { groupItems } from '@inkfold/core/composition/groupItems';
import { idSchema, languageSchema } from '@inkfold/core/primitives';
import { pushDataSchema } from '@inkfold/core/pushData';
import { isDaytime } from '@inkfold/core/time/zonedTime';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { z } from 'zod';

import { getDocumentsById } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import type { PushRecipient } from '../services/PushService';
import type { TaskContract } from '../services/TaskQueue';

const notificationSchema = z.object({
  title: z.string(),
  /** Must hold no post text, because a push passes through Apple and Google. */
  body: z.record(languageSchema, z.string()),
  data: pushDataSchema,
  collapseId: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const resendPushTask = {
  name: 'resendPush',
  payload: z.object({
    userId: idSchema,
    deviceId: idSchema.optional(),
    notification: notificationSchema,
  }),
} satisfies TaskContract;

const ENQUEUE_CONCURRENCY = 20;

/** Returns the devices that the push did not reach. With `deviceId`, it goes to no other device. */
async function sendNotification(
  services: FunctionServices,
  userIds: string[],
  { title, body, data, collapseId }: Notification,
  deviceId?: string,
): Promise<PushRecipient[]> {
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
        { collapseId, isSilent, deviceId },
      ),
    );
  });
  return (await Promise.all(pushes)).flat();
}

/** Throws while the push fails, so that the queue retries it. */
export async function resendPush(
  services: FunctionServices,
  { userId, deviceId, notification }: z.output<typeof resendPushTask.payload>,
): Promise<void> {
  const failedRecipients = await sendNotification(services, [userId], notification, deviceId);
  if (failedRecipients.length > 0) throw new Error(`The push to userId ${userId} failed again`);
}

/**
 * Pushes to each user who has not muted `data.kind`, in their language, and silently at night. A
 * task repeats each push that failed. Nothing is thrown, so that a push never blocks the caller's work.
 */
export async function notifyUsers(
  services: FunctionServices,
  userIds: string[],
  notification: Notification,
): Promise<void> {
  if (userIds.length === 0) return;
  const failedRecipients = await sendNotification(services, userIds, notification).catch(
    (error: unknown): PushRecipient[] => {
      logger.error('Push delivery failed', notification.data, error);
      return userIds.map((userId) => ({ userId }));
    },
  );
  await pMap(
    failedRecipients,
    (recipient) => services.taskQueue.enqueue(resendPushTask, { ...recipient, notification }),
    { concurrency: ENQUEUE_CONCURRENCY },
  ).catch((error: unknown) =>
    logger.error(`Enqueueing ${resendPushTask.name} failed`, notification.data, error),
  );
}
