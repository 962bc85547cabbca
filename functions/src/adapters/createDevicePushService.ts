import { createHash } from 'node:crypto';

import type { PushKind } from '@inkfold/core/pushData';
import { HOUR_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import type { Device } from '../database/serverDocuments';
import type { DeviceToken, PushService } from '../services/PushService';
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
    devices: Device[],
    message: PushMessage,
  ): Promise<void> {
    const tokens = devices.flatMap(({ token }) => (token.platform === platform ? token.value : []));
    if (tokens.length === 0) return;
    const failures = await senders[platform](tokens, message);
    await deleteTokens(
      failures.filter((failure) => failure.isTokenInvalid).map(({ token }) => token),
    );
    if (failures.length > 0) {
      const reasons = [...new Set(failures.map(({ reason }) => reason))];
      logger.warn('Push rejected', { platform, failureCount: failures.length, reasons });
    }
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

    async send(userIds, title, body, data, options) {
      const devices = await listDevices(userIds);
      const message = { ...options, title, body, data, timeToLiveMs: TIME_TO_LIVE_MS[data.kind] };
      // One platform's outage must not end the function before the other has finished.
      const results = await Promise.allSettled([
        sendToPlatform('ios', devices, message),
        sendToPlatform('android', devices, message),
      ]);
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection) throw rejection.reason;
    },
  };
}
