import { AppError } from '@inkfold/core/errors';
import { difference } from 'es-toolkit/array/difference';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { parseValue, serializeState, splitEntries, type StoredFormat } from './StoredFormat';

/** Names the backup of a key: one stored value a line, oldest first. */
export const BACKUP_SUFFIX = '.unreadable';

function writeBackup(storage: KeyValueStorage, key: string, values: string[]): Promise<void> {
  const backupKey = key + BACKUP_SUFFIX;
  return values.length > 0
    ? storage.setItem(backupKey, values.join('\n'))
    : storage.removeItem(backupKey);
}

/**
 * Reads the state under `key`. What `format` cannot read is added to the backup, so that no save
 * overwrites it. What it can read in the backup is restored: entries always, and a state without
 * entries if `key` holds no value.
 */
export async function readStoredState<State>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<State>,
): Promise<State | undefined> {
  const [json, backup] = await Promise.all([
    storage.getItem(key),
    storage.getItem(key + BACKUP_SUFFIX),
  ]);
  const splitValue = (value: string) => (format.mergeEntries ? splitEntries(value) : [value]);
  const isReadable = (value: string) => parseValue(format, value) !== undefined;
  const values = json === null ? [] : splitValue(json);
  const backupValues = backup?.split('\n').flatMap(splitValue) ?? [];

  const unreadableValues = difference(values, backupValues).filter((value) => !isReadable(value));
  if (unreadableValues.length > 0) {
    backupValues.push(...unreadableValues);
    await writeBackup(storage, key, backupValues);
  }

  const canRestore = format.mergeEntries !== undefined || json === null;
  const restoredValues = canRestore ? backupValues.filter(isReadable) : [];
  const states = [...restoredValues, ...values]
    .map((value) => parseValue(format, value))
    .filter((state) => state !== undefined);
  const state = format.mergeEntries ? format.mergeEntries(states) : states.at(-1);
  if (state !== undefined && restoredValues.length > 0) {
    // A full phone must still start. The backup then stays, and the next start restores it again.
    await writeStoredState(storage, key, format, state)
      .then(() => writeBackup(storage, key, difference(backupValues, restoredValues)))
      .catch((error: unknown) => console.warn(`Restoring ${key} failed`, error));
  }
  return state;
}

/** Rejects with `storageFull`. */
export async function writeStoredState<State>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<State>,
  state: State,
): Promise<void> {
  try {
    await storage.setItem(key, serializeState(format, state));
  } catch (error) {
    throw new AppError('storageFull', `Saving ${key} failed: ${String(error)}`);
  }
}

/** Also deletes the backup, which the next read would restore. */
export function deleteStoredState(storage: KeyValueStorage, key: string): Promise<void> {
  return storage.multiRemove([key + BACKUP_SUFFIX, key]);
}
