import { createHash } from 'node:crypto';

import { APP_ID } from '@inkfold/core/appIdentity';
import { SECOND_MS } from '@inkfold/core/time/durations';
import type { Provider, ProviderOptions } from '@parse/node-apn';

import type { PushMessage, PushSender } from './PushSender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

function createNotificationFields(message: PushMessage) {
  const { title, body, data, collapseId, isSilent, timeToLiveMs } = message;
  return {
    topic: APP_ID,
    pushType: 'alert',
    // APNs accepts at most 64 bytes, the length of this digest.
    collapseId: createHash('sha256').update(collapseId).digest('hex'),
    expiry: Math.floor((Date.now() + timeToLiveMs) / SECOND_MS),
    alert: { title, body },
    threadId: data.circleId,
    ...(isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    // Wakes the app in the background, so that it can refresh the widget.
    contentAvailable: data.kind === 'issuePublished',
    // expo-notifications exposes the payload's `body` key as the notification's `data`.
    payload: { body: data },
  };
}

/** `getOptions` is deferred because secrets are readable only at run time. */
export function createApnsSender(getOptions: () => ProviderOptions): PushSender {
  let provider: Provider | undefined;
  return async (tokens, message) => {
    const apn = await import('@parse/node-apn');
    provider ??= new apn.Provider(getOptions());
    const notification = new apn.Notification(createNotificationFields(message));
    const { failed } = await provider.send(notification, tokens);
    return failed.map(({ device, response }) => {
      const reason = response?.reason ?? 'ConnectionFailed';
      return { token: device, reason, isTokenInvalid: INVALID_TOKEN_REASONS.includes(reason) };
    });
  };
}
