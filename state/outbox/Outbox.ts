import type { RequestInput } from '@inkfold/core/contracts/Contract';
import { getErrorCode } from '@inkfold/core/errors';
import { createStore } from 'zustand/vanilla';

import { SERVER_TIME } from '@/services/Database';
import type { Services } from '@/services/Services';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { getCorrectionPath, getCorrectionText, type Correction } from '../corrections/Correction';
import { getUserPath } from '../storage/storagePaths';
import { readStoredState, writeStoredState } from '../storage/storedState';
import { isTransientError, SyncLoop } from '../sync/SyncLoop';
import { serializeWriteError } from '../sync/WriteError';
import {
  OUTBOX_FORMAT,
  type FieldValue,
  type OUTBOX_CONTRACTS,
  type OutboxEntry,
} from './OutboxEntry';
import { sendOutboxEntry } from './sendOutboxEntry';

const SENT_RETENTION_MS = 5000;
/** After this many `internal` errors an entry counts as refused, so that it blocks no other. */
const MAX_INTERNAL_ERROR_COUNT = 8;

type OutboxServices = Pick<Services, 'backend' | 'connectivity' | 'database' | 'storage'>;
type NewEntry = Pick<OutboxEntry, 'path' | 'circleId' | 'kind' | 'text' | 'operation'>;

interface DocumentWrite extends Pick<OutboxEntry, 'path' | 'circleId' | 'kind'> {
  text?: string;
}

/**
 * The persisted queue of small writes, sent in order. A write resolves once it is stored on the
 * phone, or rejects with `storageFull`. It replaces an earlier entry with the same path.
 */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly loop: SyncLoop;
  private readonly retentionTimers = new Set<ReturnType<typeof setTimeout>>();
  private internalErrorCount = 0;
  private lastSave: Promise<unknown> = Promise.resolve();
  private isStarted = false;
  private isClosed = false;

  private constructor(
    private readonly services: OutboxServices,
    private readonly storageKey: string,
  ) {
    this.loop = new SyncLoop(services.connectivity, () => this.sendWaitingEntries());
  }

  static async load(services: OutboxServices, userId: string): Promise<Outbox> {
    // Not under a circle's path: unsent text must persist after the membership ends.
    const key = `${getUserPath(userId)}/outbox`;
    const outbox = new Outbox(services, key);
    const entries = await readStoredState(services.storage, key, OUTBOX_FORMAT);
    outbox.store.setState({ entries: entries ?? [] });
    return outbox;
  }

  start(): Unsubscribe {
    const stopLoop = this.loop.start();
    this.isStarted = true;
    return () => {
      this.isStarted = false;
      stopLoop();
      this.retentionTimers.forEach(clearTimeout);
    };
  }

  /** Stops sending and saving, before the user's stored data is deleted. */
  close(): void {
    this.isClosed = true;
  }

  setDocument({
    fields,
    text = '',
    ...write
  }: DocumentWrite & { fields: Record<string, FieldValue | typeof SERVER_TIME> }): Promise<void> {
    const values: Record<string, FieldValue> = {};
    const serverTimeFields: string[] = [];
    for (const [name, value] of Object.entries(fields)) {
      if (value === SERVER_TIME) serverTimeFields.push(name);
      else values[name] = value;
    }
    return this.addEntry({
      ...write,
      text,
      operation: { type: 'set', fields: values, serverTimeFields },
    });
  }

  deleteDocument({ text = '', ...write }: DocumentWrite): Promise<void> {
    return this.addEntry({ ...write, text, operation: { type: 'delete' } });
  }

  callFunction<Name extends 'reportItem' | 'removeItem'>(
    name: Name,
    request: RequestInput<(typeof OUTBOX_CONTRACTS)[Name]> & Record<string, FieldValue>,
  ): Promise<void> {
    return this.addEntry({
      path: `${name}/${request.targetType}/${request.targetId}`,
      circleId: request.circleId,
      kind: name === 'reportItem' ? 'report' : 'removal',
      text: typeof request.reason === 'string' ? request.reason : '',
      operation: { type: 'call', name, request },
    });
  }

  /** The entry has the event's own path, so it replaces an unsent write and counts as its deletion. */
  removeEvent(circleId: string, eventId: string): Promise<void> {
    return this.addEntry({
      path: `events/${eventId}`,
      circleId,
      kind: 'removal',
      text: '',
      operation: { type: 'call', name: 'removeEvent', request: { circleId, eventId } },
    });
  }

  /** It replaces an unsent correction of the same post, so `correction` must include those changes. */
  correctPost(correction: Correction): Promise<void> {
    return this.addEntry({
      path: getCorrectionPath(correction.postId),
      circleId: correction.circleId,
      kind: 'correction',
      text: getCorrectionText(correction),
      operation: { type: 'correct', correction },
    });
  }

  async retryEntry(path: string): Promise<void> {
    const entry = this.store.getState().entries.find((candidate) => candidate.path === path);
    if (entry) await this.addEntry(entry);
  }

  dismissEntry(path: string): Promise<void> {
    return this.changeEntries((entries) => entries.filter((entry) => entry.path !== path));
  }

  private async addEntry(newEntry: NewEntry): Promise<void> {
    const entry: OutboxEntry = {
      ...newEntry,
      createdAt: Date.now(),
      status: 'waiting',
      refusal: null,
    };
    await this.changeEntries((entries) => [
      ...entries.filter(({ path }) => path !== entry.path),
      entry,
    ]);
    this.loop.requestRun();
  }

  /** Applies changes one after another, each to storage first and then to `store`. */
  private changeEntries(getNext: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    const save = this.lastSave.then(async () => {
      if (this.isClosed) return;
      const entries = getNext(this.store.getState().entries);
      const unsentEntries = entries.filter(({ status }) => status !== 'sent');
      await writeStoredState(this.services.storage, this.storageKey, OUTBOX_FORMAT, unsentEntries);
      this.store.setState({ entries });
    });
    this.lastSave = Promise.allSettled([save]);
    return save;
  }

  private findWaitingEntry(): OutboxEntry | undefined {
    if (this.isClosed || !this.isStarted) return undefined;
    return this.store.getState().entries.find(({ status }) => status === 'waiting');
  }

  private async sendWaitingEntries(): Promise<void> {
    for (let entry = this.findWaitingEntry(); entry; entry = this.findWaitingEntry()) {
      const result = await this.sendEntry(entry);
      // The server denies every write once the sign-in has ended, so the entry waits for the next.
      if (result.status === 'refused' && !this.isStarted) return;
      this.internalErrorCount = 0;
      // Matched by identity: a newer write to the same path may have replaced the entry.
      await this.changeEntries((entries) =>
        entries.map((candidate) => (candidate === entry ? result : candidate)),
      );
      if (result.status === 'sent') this.removeAfterRetention(result);
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<OutboxEntry> {
    try {
      await sendOutboxEntry(this.services, entry);
      return { ...entry, status: 'sent' };
    } catch (error) {
      if (getErrorCode(error) === 'internal') this.internalErrorCount += 1;
      if (isTransientError(error) && this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT) {
        throw error;
      }
      return { ...entry, status: 'refused', refusal: serializeWriteError(error) };
    }
  }

  private removeAfterRetention(sentEntry: OutboxEntry): void {
    const timer = setTimeout(() => {
      this.retentionTimers.delete(timer);
      this.store.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry !== sentEntry),
      }));
    }, SENT_RETENTION_MS);
    this.retentionTimers.add(timer);
  }
}
