import { createHash } from 'node:crypto';

import type { PushKind } from '@inkfold/core/pushData';
import { HOUR_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { chunk, partition } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import type { Device } from '../database/serverDocuments';
import type { DeviceToken, PushRecipient, PushService } from '../services/PushService';
import type { PushMessage, PushSender } from './PushSender';

type Platform = DeviceToken['platform'];

const MAX_DEVICES_PER_USER = 10;
const MAX_IN_FILTER_SIZE = 30;

const TIME_TO_LIVE_MS: Record<PushKind, number> = {
  issuePublished: WEEK_MS,
  reminder: 12 * HOUR_MS,
  report: WEEK_MS,
  joinRefused: WEEK_MS,
  plan: WEEK_MS,
  newEditor: WEEK_MS,
  membershipEnded: WEEK_MS,
};

export function createDevicePushService(
  db: Database,
  senders: Record<Platform, PushSender>,
): PushService {
  function getReference(tokenValue: string) {
    return db.devices.doc(createHash('sha256').update(tokenValue).digest('hex'));
  }

  async function listDevices(userIds: string[]): Promise<Device[]> {
    const chunks = await Promise.all(
      chunk(userIds, MAX_IN_FILTER_SIZE).map((ids) =>
        listDocuments(db.devices.where('userId', 'in', ids)),
      ),
    );
    return chunks.flat();
  }

  async function deleteTokens(tokenValues: string[]): Promise<void> {
    await Promise.all(tokenValues.map((value) => getReference(value).delete()));
  }

  async function sendToPlatform(
    platform: Platform,
    allDevices: Device[],
    message: PushMessage,
  ): Promise<PushRecipient[]> {
    const devices = allDevices.filter(({ token }) => token.platform === platform);
    const tokens = devices.map(({ token }) => token.value);
    if (tokens.length === 0) return [];
    const failures = await senders[platform](tokens, message).catch((error: unknown) => {
      logger.error('Push sender failed', { platform }, error);
      return tokens.map((token) => ({ token, reason: 'SenderFailed', isTokenInvalid: false }));
    });
    if (failures.length === 0) return [];
    const reasons = [...new Set(failures.map(({ reason }) => reason))];
    logger.warn('Push rejected', { platform, failureCount: failures.length, reasons });
    const [permanentFailures, transientFailures] = partition(
      failures,
      (failure) => failure.isTokenInvalid,
    );
    await deleteTokens(permanentFailures.map(({ token }) => token));
    const failedTokens = new Set(transientFailures.map(({ token }) => token));
    return devices
      .filter(({ token }) => failedTokens.has(token.value))
      .map(({ userId, token }) => ({ userId, deviceId: getReference(token.value).id }));
  }

  return {
    async registerDevice(userId, token) {
      const registeredAt = FieldValue.serverTimestamp();
      await getReference(token.value).set({ userId, token, registeredAt });
      const surplusDevices = (await listDevices([userId]))
        .sort((first, second) => second.registeredAt - first.registeredAt)
        .slice(MAX_DEVICES_PER_USER);
      await deleteTokens(surplusDevices.map((device) => device.token.value));
    },

    async unregisterDevice(userId, token) {
      await db.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getReference(token.value));
        if (snapshot.get('userId') === userId) transaction.delete(snapshot.ref);
      });
    },

    async unregisterAllDevices(userId) {
      await deleteTokens((await listDevices([userId])).map(({ token }) => token.value));
    },

    async send(userIds, title, body, data, { deviceId, ...options }) {
      const devices = (await listDevices(userIds)).filter(
        ({ token }) => deviceId === undefined || getReference(token.value).id === deviceId,
      );
      const message = { ...options, title, body, data, timeToLiveMs: TIME_TO_LIVE_MS[data.kind] };
      const failedRecipients = await Promise.all([
        sendToPlatform('ios', devices, message),
        sendToPlatform('android', devices, message),
      ]);
      return failedRecipients.flat();
    },
  };
}
