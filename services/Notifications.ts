import type { deviceTokenSchema } from '@inkfold/core/contracts/devices';
import type { PushData } from '@inkfold/core/pushData';
import type { z } from 'zod/v4';

import type { Unsubscribe } from './Unsubscribe';

export type DeviceToken = z.infer<typeof deviceTokenSchema>;

/** `blocked`: the system shows no further dialog, so only the phone's settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationChannel {
  id: string;
  name: string;
  isSilent: boolean;
}

export interface LocalNotification {
  showAt: number;
  title: string;
  body: string;
  /** Decides what a tap opens. */
  data: PushData;
  /** Android takes the sound from the channel, and iOS from `isSilent`. */
  channelId: string;
  isSilent: boolean;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Creates or renames Android's channels. iOS has none. */
  setChannels(channels: NotificationChannel[]): Promise<void>;
  /** Replaces all notifications that the phone has scheduled and not yet shown. */
  setScheduled(localNotifications: LocalNotification[]): Promise<void>;
  /** Calls `listener` with the APNs or FCM token, and again when the platform replaces it. */
  watchToken(listener: (token: DeviceToken) => void): Unsubscribe;
  /** Removes delivered notifications and invalidates the token. On Android, it rejects offline. */
  revokeToken(): Promise<void>;
  /** Calls `listener` once for each tap, including the tap that started the app. */
  watchTaps(listener: (data: PushData) => void): Unsubscribe;
  /** Sets the handler of incoming pushes. Call it at module scope: it also runs without any UI. */
  setPushHandler(handlePush: (data: PushData) => Promise<void>): void;
}
