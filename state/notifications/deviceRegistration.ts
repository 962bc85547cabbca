import {
  deviceTokenSchema,
  registerDeviceContract,
  unregisterDeviceContract,
} from '@inkfold/core/contracts/devices';
import { parseJson } from '@inkfold/core/parseJson';
import { createStore } from 'zustand/vanilla';

import type { DeviceToken, NotificationPermission } from '@/services/Notifications';
import type { Services } from '@/services/Services';

import { getUserPath } from '../storage/storagePaths';

/** Limits how long a slow connection delays the sign-out. */
const UNREGISTER_TIMEOUT_MS = 4000;

type RegistrationServices = Pick<Services, 'backend' | 'storage'>;

function getTokenKey(userId: string): string {
  return `${getUserPath(userId)}/deviceToken`;
}

export async function registerDevice(
  { backend, storage }: RegistrationServices,
  userId: string,
  token: DeviceToken,
): Promise<void> {
  await storage.setItem(getTokenKey(userId), JSON.stringify(token));
  await backend.call(registerDeviceContract, { token });
}

/** A failure is only logged: `resetDevice` revokes the token, and the server then deletes it. */
export async function unregisterDevice(
  { backend, storage }: RegistrationServices,
  userId: string,
): Promise<void> {
  const json = await storage.getItem(getTokenKey(userId));
  const token = deviceTokenSchema.safeParse(parseJson(json)).data;
  if (!token) return;
  await backend
    .call({ ...unregisterDeviceContract, timeoutMs: UNREGISTER_TIMEOUT_MS }, { token })
    .catch((error: unknown) => console.warn('Unregistering the device failed', error));
}

/** Shared, so that a grant on any screen also registers the device. Null until it has been read. */
export const notificationPermissionStore = createStore<NotificationPermission | null>(() => null);
