import { AppError } from '@inkfold/core/errors';
import { uniq } from 'es-toolkit/array/uniq';
import { createStore } from 'zustand/vanilla';

import { listKeys } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { getUserPath } from '../storage/storagePaths';
import {
  BACKUP_SUFFIX,
  deleteStoredState,
  readStoredState,
  writeStoredState,
} from '../storage/storedState';
import { writeWithEviction, type EvictCacheEntry } from '../storage/writeWithEviction';
import { DRAFT_FORMAT, type Draft } from './Draft';

const KEY_SUFFIX = '/draft';

type StoreServices = Pick<Services, 'files' | 'storage'>;

/** The transient state of a draft, which is not persisted. */
export interface DraftActivity {
  /** The latest save to the phone failed. */
  saveError?: unknown;
  /** The latest attempt to sync failed, and will be repeated. */
  syncError?: unknown;
  /** Picked photos are being encoded and copied. */
  isAddingPhotos?: boolean;
  uploadingPhotoId?: string;
}

export interface DraftState {
  drafts: Record<string, Draft>;
  activities: Record<string, DraftActivity>;
}

/** Holds drafts in memory and saves each change. They are under the user's path, so they persist after a membership ends. */
export class DraftStore {
  readonly state = createStore<DraftState>(() => ({ drafts: {}, activities: {} }));
  private isClosed = false;

  private constructor(
    private readonly services: StoreServices,
    private readonly directory: string,
    private readonly evictCacheEntry: EvictCacheEntry,
  ) {}

  static async load(
    services: StoreServices,
    userId: string,
    evictCacheEntry: EvictCacheEntry,
  ): Promise<DraftStore> {
    const store = new DraftStore(services, `${getUserPath(userId)}/drafts`, evictCacheEntry);
    const keys = await listKeys(services.storage, `${store.directory}/`);
    const draftKeys = uniq(keys.map((key) => key.replace(BACKUP_SUFFIX, '')));
    const drafts = await Promise.all(
      draftKeys
        .filter((key) => key.endsWith(KEY_SUFFIX))
        .map((key) => readStoredState(services.storage, key, DRAFT_FORMAT)),
    );
    drafts.forEach((draft) => draft && store.addUnsavedDraft(draft));
    return store;
  }

  /** Clears all drafts from memory and disables saving, before the user's stored data is deleted. */
  close(): void {
    this.isClosed = true;
    this.state.setState({ drafts: {} });
  }

  findDraft(id: string): Draft | undefined {
    return this.state.getState().drafts[id];
  }

  listDrafts(): Draft[] {
    return Object.values(this.state.getState().drafts);
  }

  isAddingPhotos(id: string): boolean {
    return this.state.getState().activities[id]?.isAddingPhotos === true;
  }

  /** The path is relative, because an update can move the app's container. */
  getPhotoPath(id: string, photoId: string): string {
    return `${this.directory}/${id}/${photoId}.jpg`;
  }

  addUnsavedDraft(draft: Draft): void {
    this.state.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
  }

  /** Updates `state` synchronously. It never rejects: a failed save becomes the draft's `saveError`. */
  async saveDraft(draft: Draft): Promise<void> {
    if (this.isClosed) return;
    this.addUnsavedDraft(draft);
    try {
      await writeWithEviction(() => this.writeLatestDraft(draft.id), this.evictCacheEntry);
      this.setActivity(draft.id, 'saveError', undefined);
    } catch (error) {
      this.setActivity(draft.id, 'saveError', error);
    }
  }

  /** Updates `state` for all of `drafts` before any other change can intervene. */
  async saveDrafts(drafts: Draft[]): Promise<void> {
    await Promise.all(drafts.map((draft) => this.saveDraft(draft)));
  }

  /** Does nothing if the draft has been removed. */
  async updateDraft(id: string, getChanges: (draft: Draft) => Partial<Draft>): Promise<void> {
    const draft = this.findDraft(id);
    if (draft) await this.saveDraft({ ...draft, ...getChanges(draft) });
  }

  /** Rejects with `storageFull`. */
  async copyPhoto(id: string, photoId: string, sourceUri: string): Promise<void> {
    const copyFile = () => this.services.files.copyFrom(sourceUri, this.getPhotoPath(id, photoId));
    try {
      await writeWithEviction(copyFile, this.evictCacheEntry);
    } catch (error) {
      throw new AppError('storageFull', `Copying photoId ${photoId} failed: ${String(error)}`);
    }
  }

  async removeDraft(id: string): Promise<void> {
    this.state.setState(({ drafts: { [id]: _removed, ...drafts } }) => ({ drafts }));
    try {
      await deleteStoredState(this.services.storage, this.getKey(id));
      await this.services.files.deleteDirectory(`${this.directory}/${id}`);
    } catch (error) {
      console.warn(`Deleting draft ${id} from the phone failed`, error);
    }
  }

  setActivity<Name extends keyof DraftActivity>(
    id: string,
    name: Name,
    value: DraftActivity[Name],
  ): void {
    const { activities } = this.state.getState();
    if (activities[id]?.[name] === value) return;
    this.state.setState({
      activities: { ...activities, [id]: { ...activities[id], [name]: value } },
    });
  }

  /** Re-reads the draft, so that a retry cannot overwrite a later change. */
  private async writeLatestDraft(id: string): Promise<void> {
    const draft = this.findDraft(id);
    if (draft) await writeStoredState(this.services.storage, this.getKey(id), DRAFT_FORMAT, draft);
  }

  private getKey(id: string): string {
    return `${this.directory}/${id}${KEY_SUFFIX}`;
  }
}
