import { languageSchema } from '@inkfold/core/primitives';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';

const pendingCodeSchema = z.object({
  email: z.string(),
  /** When the server last sent a code to `email`. */
  requestedAt: z.number(),
  /** The last request was refused as too soon, so that code is an earlier one and may be used up. */
  isEarlierCode: z.boolean().default(false),
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;

const deviceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** The signed-in user's choice. Null follows the phone. */
  language: languageSchema.nullable(),
  /** True from a sign-in until `language` is set from the account. */
  isAccountLanguagePending: z.boolean(),
  /** Who was signed in when the auth service last reported. */
  lastUserId: z.string().nullable(),
  /** From an invitation link; kept until Join opens, which may be after a sign-in and a restart. */
  pendingInviteCode: z.string().nullable(),
  /** The address that was last sent a code, so that leaving for the mail app loses nothing. */
  pendingSignIn: pendingCodeSchema.nullable(),
  /** Likewise, the address to which the signed-in user is changing. */
  pendingEmailChange: pendingCodeSchema.nullable(),
  /** The signed-in user's address, which the server does not store. */
  signedInEmail: z.string().nullable(),
  /** The user's `emailRevision` when the server confirmed `signedInEmail`. */
  signedInEmailRevision: z.number(),
  /** The reader's text size, which multiplies the system font scale. */
  textScale: z.number().positive(),
  /** Shows every paper in the Large Print style. */
  isLargePrint: z.boolean(),
  /** The speed of read-aloud; 1 is normal. */
  speechRate: z.number().positive(),
});

/** State that belongs to the device and persists across a sign-out. */
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_STATE: DeviceState = {
  appearance: 'system',
  language: null,
  isAccountLanguagePending: false,
  lastUserId: null,
  pendingInviteCode: null,
  pendingSignIn: null,
  pendingEmailChange: null,
  signedInEmail: null,
  signedInEmailRevision: 0,
  textScale: 1,
  isLargePrint: false,
  speechRate: 1,
};

export function loadDeviceStore(storage: KeyValueStorage): Promise<DeviceStore> {
  return loadPersistedStore(storage, 'device', { schema: deviceStateSchema }, INITIAL_STATE);
}

/** Records who is signed in. A change drops the previous user's language and addresses. */
export function recordUserId(deviceStore: DeviceStore, userId: string | null): void {
  if (userId === deviceStore.getState().lastUserId) return;
  deviceStore.setState({
    lastUserId: userId,
    language: null,
    isAccountLanguagePending: userId !== null,
    pendingEmailChange: null,
    ...(userId === null && { signedInEmail: null }),
  });
}
