import { createHash } from 'node:crypto';

import { APP_ID } from '@inkfold/core/appIdentity';
import { SECOND_MS } from '@inkfold/core/time/durations';
import type { Provider, ProviderOptions } from '@parse/node-apn';
import { partition } from 'es-toolkit';

import type { PushFailure, PushMessage, PushSender } from './PushSender';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
const CONNECTION_FAILED = 'ConnectionFailed';
/** APNs allows one stream until it has accepted a provider token, and refuses the others. */
const HTTP2_OPTIONS = { peerMaxConcurrentStreams: 1 };

function isConnectionFailure({ reason }: PushFailure): boolean {
  return reason === CONNECTION_FAILED;
}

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
  let currentProvider: Provider | null = null;

  /** Discards the connection if a request got no response, as after an instance was idle. */
  async function sendOnce(tokens: string[], message: PushMessage): Promise<PushFailure[]> {
    const apn = await import('@parse/node-apn');
    const provider = (currentProvider ??= new apn.Provider({ ...getOptions(), ...HTTP2_OPTIONS }));
    const notification = new apn.Notification(createNotificationFields(message));
    const { failed } = await provider.send(notification, tokens);
    const failures = failed.map(({ device, response }) => {
      const reason = response?.reason ?? CONNECTION_FAILED;
      return { token: device, reason, isTokenInvalid: INVALID_TOKEN_REASONS.includes(reason) };
    });
    if (failures.some(isConnectionFailure) && currentProvider === provider) {
      currentProvider = null;
      void provider.shutdown();
    }
    return failures;
  }

  return async (tokens, message) => {
    const [unanswered, rejected] = partition(await sendOnce(tokens, message), isConnectionFailure);
    if (unanswered.length === 0) return rejected;
    const unansweredTokens = unanswered.map(({ token }) => token);
    return [...rejected, ...(await sendOnce(unansweredTokens, message))];
  };
}
