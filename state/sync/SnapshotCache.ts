import type { AppError } from '@inkfold/core/errors';
import { parseJson } from '@inkfold/core/parseJson';
import { omitBy } from 'es-toolkit/object/omitBy';
import { createStore } from 'zustand/vanilla';

import { listKeys } from '@/services/KeyValueStorage';
import type { LiveSource } from '@/services/queries/LiveSource';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { getCirclePath, getUserPath } from '../storage/storagePaths';

export const SNAPSHOT_SEGMENT = '/snapshots/v1/';

export interface Snapshot {
  /** The latest value, serialized, so that an unchanged one re-renders nothing. */
  json?: string;
  /** True once the server has delivered a value since the app started. */
  isConfirmed?: boolean;
  error?: AppError;
}

type CacheServices = Pick<Services, 'database' | 'storage'>;

export function parseSnapshotJson<Value>(
  source: LiveSource<Value>,
  json: string | undefined,
): Value | undefined {
  return json === undefined ? undefined : source.schema.safeParse(parseJson(json)).data;
}

/** The latest known value of each `LiveSource`, in memory and in storage. */
export class SnapshotCache {
  readonly store = createStore<Partial<Record<string, Snapshot>>>(() => ({}));

  private constructor(
    private readonly services: CacheServices,
    private readonly userId: string,
  ) {}

  static async load(services: CacheServices, userId: string): Promise<SnapshotCache> {
    const cache = new SnapshotCache(services, userId);
    const userKeys = await listKeys(services.storage, `${getUserPath(userId)}/`);
    const entries = await services.storage.multiGet(
      userKeys.filter((key) => key.includes(SNAPSHOT_SEGMENT)),
    );
    cache.store.setState(
      Object.fromEntries(entries.map(([key, json]) => [key, { json: json ?? undefined }])),
    );
    return cache;
  }

  getKey({ circleId, key }: LiveSource<unknown>): string {
    const scopePath = circleId ? getCirclePath(this.userId, circleId) : getUserPath(this.userId);
    return `${scopePath}${SNAPSHOT_SEGMENT}${key}`;
  }

  getValue<Value>(source: LiveSource<Value>): Value | undefined {
    return parseSnapshotJson(source, this.store.getState()[this.getKey(source)]?.json);
  }

  /** Replaces the stored copy with a `value` that was just read from the server. */
  setValue<Value>(source: LiveSource<Value>, value: Value): void {
    this.setJson(this.getKey(source), JSON.stringify(value));
  }

  /** The SDK shares one server listener among identical sources, so any number of views may watch. */
  watch(source: LiveSource<unknown>): Unsubscribe {
    const key = this.getKey(source);
    if (this.store.getState()[key]?.error) this.setError(key, undefined);
    return source.watch(this.services.database, {
      onValue: (value) => this.setJson(key, JSON.stringify(value)),
      onError: (error) => this.setError(key, error),
    });
  }

  /** Removes a circle's values from memory; `clearStoredData` deletes the stored ones. */
  evictCircle(circleId: string): void {
    const prefix = `${getCirclePath(this.userId, circleId)}/`;
    this.store.setState((snapshots) => omitBy(snapshots, (_, key) => key.startsWith(prefix)), true);
  }

  private setError(key: string, error: AppError | undefined): void {
    this.store.setState((snapshots) => ({ [key]: { ...snapshots[key], error } }));
  }

  private setJson(key: string, json: string): void {
    const previous = this.store.getState()[key];
    if (previous?.json === json && previous.isConfirmed && !previous.error) return;
    this.store.setState({ [key]: { json, isConfirmed: true } });
    if (previous?.json === json) return;
    this.services.storage
      .setItem(key, json)
      .catch((error: unknown) => console.warn(`Saving ${key} failed`, error));
  }
}
