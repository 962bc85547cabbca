import { getAndroidChannelId } from '@inkfold/core/getAndroidChannelId';
import { chunk } from 'es-toolkit';
import type { Messaging, MulticastMessage } from 'firebase-admin/messaging';

import type { PushFailure, PushMessage, PushSender } from './PushSender';

/** Each token is a stream of one HTTP/2 connection, and FCM allows 100 at a time. */
const MAX_MULTICAST_TOKEN_COUNT = 100;
const INVALID_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/**
 * A data-only message with the keys that expo-notifications reads. It then shows the notification
 * and runs the app's background task; with a `notification` block, Android would skip the task.
 * `tag` replaces an earlier notification. `collapseKey` is unused, because FCM keeps only four
 * keys for an offline phone and would drop the pushes of a fifth circle.
 */
function createMulticastMessage(tokens: string[], message: PushMessage): MulticastMessage {
  return {
    tokens,
    data: {
      title: message.title,
      message: message.body,
      body: JSON.stringify(message.data),
      channelId: getAndroidChannelId(message.data.kind, message.isSilent),
      tag: message.collapseId,
    },
    android: { priority: 'high', ttl: message.timeToLiveMs },
  };
}

export function createFcmSender(messaging: Pick<Messaging, 'sendEachForMulticast'>): PushSender {
  return async (allTokens, message) => {
    const failures: PushFailure[] = [];
    for (const tokens of chunk(allTokens, MAX_MULTICAST_TOKEN_COUNT)) {
      const result = await messaging.sendEachForMulticast(createMulticastMessage(tokens, message));
      tokens.forEach((token, index) => {
        const reason = result.responses[index]?.error?.code;
        if (!reason) return;
        failures.push({ token, reason, isTokenInvalid: INVALID_TOKEN_CODES.includes(reason) });
      });
    }
    return failures;
  };
}
