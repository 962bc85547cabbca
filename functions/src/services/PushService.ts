import type { PushData } from '@inkfold/core/pushData';

export interface DeviceToken {
  platform: 'ios' | 'android';
  value: string;
}

export interface PushOptions {
  /** A later push with the same id replaces the earlier one. */
  collapseId: string;
  /** Deliver without sound. */
  isSilent: boolean;
}

export interface PushService {
  /** Moves the token to `userId` if another user had registered it. */
  registerDevice(userId: string, token: DeviceToken): Promise<void>;
  unregisterDevice(userId: string, token: DeviceToken): Promise<void>;
  unregisterAllDevices(userId: string): Promise<void>;
  send(
    userIds: string[],
    title: string,
    body: string,
    data: PushData,
    options: PushOptions,
  ): Promise<void>;
}
