import { AppError } from '@inkfold/core/errors';
import { parseJson } from '@inkfold/core/parseJson';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

const STORAGE_VERSION = 1;

/** A stored value that `schema` rejects is copied to `<key>.unreadable`, so that no save overwrites it. */
export async function readStoredState<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<State | undefined> {
  const json = await storage.getItem(key);
  const stored = z
    .object({ version: z.literal(STORAGE_VERSION), state: schema })
    .safeParse(parseJson(json)).data;
  if (json !== null && !stored) await storage.setItem(`${key}.unreadable`, json);
  return stored?.state;
}

/** Rejects with `storageFull`. */
export async function writeStoredState(
  storage: KeyValueStorage,
  key: string,
  state: unknown,
): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, state }));
  } catch (error) {
    throw new AppError('storageFull', `Saving ${key} failed: ${String(error)}`);
  }
}
