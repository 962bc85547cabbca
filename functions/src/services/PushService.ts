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
  /** Limits the push to one of the users' devices. */
  deviceId?: string;
}

/** Without `deviceId`, all devices of the user. */
export interface PushRecipient {
  userId: string;
  deviceId?: string;
}

export interface PushService {
  /** Moves the token to `userId` if another user had registered it. */
  registerDevice(userId: string, token: DeviceToken): Promise<void>;
  unregisterDevice(userId: string, token: DeviceToken): Promise<void>;
  unregisterAllDevices(userId: string): Promise<void>;
  /** Returns the devices that the push did not reach, other than those that no longer exist. */
  send(
    userIds: string[],
    title: string,
    body: string,
    data: PushData,
    options: PushOptions,
  ): Promise<PushRecipient[]>;
}
