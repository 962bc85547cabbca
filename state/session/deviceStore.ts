import { languageSchema } from '@inkfold/core/primitives';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';

const deviceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Null follows the phone. */
  language: languageSchema.nullable(),
  /** Who was signed in when the auth service last reported. */
  lastUserId: z.string().nullable(),
  /** From an invitation link; kept until Join opens, which may be after a sign-in and a restart. */
  pendingInviteCode: z.string().nullable(),
  /** The address that was last sent a code, so that leaving for the mail app loses nothing. */
  pendingSignIn: z.object({ email: z.string(), requestedAt: z.number() }).nullable(),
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
  lastUserId: null,
  pendingInviteCode: null,
  pendingSignIn: null,
  textScale: 1,
  isLargePrint: false,
  speechRate: 1,
};

export function loadDeviceStore(storage: KeyValueStorage): Promise<DeviceStore> {
  return loadPersistedStore(storage, 'device', { schema: deviceStateSchema }, INITIAL_STATE);
}
