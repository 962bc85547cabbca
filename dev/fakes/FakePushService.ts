import type { PushData } from '@inkfold/core/pushData';

import type {
  DeviceToken,
  PushOptions,
  PushRecipient,
  PushService,
} from '../../functions/src/services/PushService';

export interface SentPush extends PushOptions {
  userIds: string[];
  title: string;
  body: string;
  data: PushData;
}

/** Records devices and sent messages in memory. */
export class FakePushService implements PushService {
  readonly sentPushes: SentPush[] = [];
  readonly userIdsByToken = new Map<string, string>();

  async registerDevice(userId: string, token: DeviceToken): Promise<void> {
    this.userIdsByToken.set(token.value, userId);
  }

  async unregisterDevice(userId: string, token: DeviceToken): Promise<void> {
    if (this.userIdsByToken.get(token.value) === userId) this.userIdsByToken.delete(token.value);
  }

  async unregisterAllDevices(userId: string): Promise<void> {
    for (const [token, ownerId] of this.userIdsByToken) {
      if (ownerId === userId) this.userIdsByToken.delete(token);
    }
  }

  async send(
    userIds: string[],
    title: string,
    body: string,
    data: PushData,
    options: PushOptions,
  ): Promise<PushRecipient[]> {
    this.sentPushes.push({ userIds, title, body, data, ...options });
    return [];
  }
}
