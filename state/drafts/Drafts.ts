import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import { getPostValidationError, isPostBlank } from '@inkfold/core/posts/getPostValidationError';
import { partition } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { PhotoPickResult } from '@/services/PhotoPicker';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { EvictCacheEntry } from '../storage/writeWithEviction';
import {
  createDraft,
  getDraftContent,
  isDraftSubmitted,
  isDraftSynced,
  type Draft,
  type DraftFields,
  type DraftPhoto,
} from './Draft';
import type { DraftContext, DraftServices } from './DraftContext';
import { loadDraftPhoto } from './draftPhotos';
import { DraftStore } from './DraftStore';
import { DraftSync, SYNC_DELAY_MS } from './DraftSync';

/** The actions on the user's unpublished posts. Each action works without a connection. */
export class Drafts {
  readonly store: DraftStore;
  private readonly sync: DraftSync;

  private constructor(private readonly context: DraftContext) {
    this.store = context.store;
    this.sync = new DraftSync(context);
  }

  static async load(
    services: DraftServices,
    userId: string,
    evictCacheEntry: EvictCacheEntry,
  ): Promise<Drafts> {
    const store = await DraftStore.load(services, userId, evictCacheEntry);
    return new Drafts({ services, userId, store });
  }

  start(isMember: (circleId: string) => boolean): Unsubscribe {
    return this.sync.start(isMember);
  }

  /** Returns the drafts to show, newest first. */
  listDrafts(): Draft[] {
    return this.store
      .listDrafts()
      .filter((draft) => draft.intent !== 'delete')
      .filter((draft) => isDraftSubmitted(draft) || !isPostBlank(getDraftContent(draft)))
      .sort((first, second) => second.createdAt - first.createdAt);
  }

  countUnsentDrafts(): number {
    const unsentDeletions = this.store
      .listDrafts()
      .filter(({ intent, base, refusal }) => intent === 'delete' && base.isSubmitted && !refusal);
    const unsentEdits = this.listDrafts().filter((draft) => !isDraftSynced(draft));
    return unsentDeletions.length + unsentEdits.length;
  }

  /** Creates the draft if `id` is new. A new draft is stored from its first change. */
  openDraft(id: string, circleId: string, initialFields: Partial<DraftFields> = {}): void {
    this.sync.openDraftIds.add(id);
    this.ensureDraft(id, circleId, initialFields);
  }

  /** Creates the draft if `id` is new, without opening it. */
  ensureDraft(id: string, circleId: string, initialFields: Partial<DraftFields>): void {
    if (!this.store.findDraft(id))
      this.store.addUnsavedDraft(createDraft(id, circleId, initialFields));
  }

  /** Discards a blank draft, and sends the finished edit of a submitted post. */
  async closeDraft(id: string): Promise<void> {
    this.sync.openDraftIds.delete(id);
    const draft = this.store.findDraft(id);
    if (!draft) return;
    const content = getDraftContent(draft);
    const isBlank = isPostBlank(content) && !this.store.isAddingPhotos(id);
    if (draft.intent === 'draft' && isBlank) return this.deleteDraft(id);
    if (draft.intent === 'hold' && !getPostValidationError(content))
      return this.setIntent(id, 'submit');
    this.sync.mergeLatestPosts();
    this.sync.loop.requestRun();
  }

  editFields(id: string, changes: Partial<DraftFields>): Promise<void> {
    return this.editDraft(id, ({ fields }) => ({ fields: { ...fields, ...changes } }));
  }

  /** Adds the photos that `openPicker` yields, and returns its result. Rejects with `storageFull`. */
  async pickPhotos(
    id: string,
    openPicker: () => Promise<PhotoPickResult>,
  ): Promise<PhotoPickResult> {
    this.store.setActivity(id, 'isAddingPhotos', true);
    try {
      const result = await openPicker();
      if (result.status !== 'picked') return result;
      for (const { uri } of result.photos) await this.addPhoto(id, uri);
      this.sync.loop.requestRun();
      return result;
    } finally {
      this.store.setActivity(id, 'isAddingPhotos', false);
    }
  }

  /** The file stays until the draft is removed. */
  removePhoto(id: string, photoId: string): Promise<void> {
    return this.editDraft(id, ({ photos }) => ({
      photos: photos.filter((photo) => photo.id !== photoId),
    }));
  }

  movePhoto(id: string, photoId: string, index: number): Promise<void> {
    return this.editDraft(id, ({ photos }) => {
      const [moved, others] = partition(photos, (photo) => photo.id === photoId);
      return { photos: [...others.slice(0, index), ...moved, ...others.slice(index)] };
    });
  }

  loadPhoto(id: string, photoId: string): Promise<string> {
    return loadDraftPhoto(this.context, id, photoId);
  }

  /** Rejects with `postLimit`. */
  async submitDraft(id: string): Promise<void> {
    const draft = this.store.findDraft(id);
    if (!draft || (draft.intent === 'submit' && isDraftSynced(draft))) return;
    const limit = LIMITS.postsPerMemberAndIssue;
    const postCount = this.listDrafts().filter(
      (other) => other.id !== id && other.circleId === draft.circleId && isDraftSubmitted(other),
    ).length;
    if (postCount >= limit && !isDraftSubmitted(draft)) {
      throw new AppError('postLimit', `circleId ${draft.circleId} has ${postCount} posts`, {
        limit,
      });
    }
    await this.setIntent(id, 'submit');
  }

  /** Changes a submitted post back to a draft. */
  withdrawDraft(id: string): Promise<void> {
    return this.setIntent(id, 'draft');
  }

  async deleteDraft(id: string): Promise<void> {
    const draft = this.store.findDraft(id);
    const isUnwritten = draft?.base.revision === 0 && draft.pendingWrite === null;
    await (isUnwritten ? this.store.removeDraft(id) : this.setIntent(id, 'delete'));
  }

  /** Retries the save and the sync. Uploaded photos are not sent again. */
  async retryDraft(id: string): Promise<void> {
    this.store.setActivity(id, 'syncError', undefined);
    await this.store.updateDraft(id, () => ({ refusal: null }));
    this.sync.loop.requestRun();
  }

  dismissForkReason(id: string): Promise<void> {
    return this.store.updateDraft(id, () => ({ forkReason: null }));
  }

  /** Copies the file at once, because the system can purge the picker's cache. */
  private async addPhoto(id: string, uri: string): Promise<void> {
    const photoId = randomUUID();
    await this.store.copyPhoto(id, photoId, uri);
    const photo: DraftPhoto = { id: photoId, key: photoId, status: 'waiting' };
    await this.editDraft(id, ({ photos }) => ({ photos: [...photos, photo] }));
  }

  private async setIntent(id: string, intent: Draft['intent']): Promise<void> {
    const changes = { intent, isDirty: true, refusal: null, forkReason: null };
    await this.store.updateDraft(id, () => changes);
    this.sync.loop.requestRun();
  }

  private async editDraft(id: string, getChanges: (draft: Draft) => Partial<Draft>): Promise<void> {
    await this.store.updateDraft(id, (draft) => ({
      ...getChanges(draft),
      intent: draft.intent === 'submit' ? 'hold' : draft.intent,
      isDirty: true,
      refusal: null,
    }));
    this.sync.loop.requestRun(SYNC_DELAY_MS);
  }
}
