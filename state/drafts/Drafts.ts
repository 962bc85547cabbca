import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import { isPostBlank } from '@inkfold/core/posts/getPostValidationError';
import { countSeriesPosts } from '@inkfold/core/posts/postSeries';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import { Semaphore } from 'es-toolkit/promise/semaphore';
import { randomUUID } from 'expo-crypto';

import type { PhotoPickResult } from '@/services/PhotoPicker';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { EvictCacheEntry } from '../storage/writeWithEviction';
import {
  createDraft,
  getDraftContent,
  hasStoredPost,
  isDraftSubmitted,
  isDraftSynced,
  isRemovalLate,
  type Draft,
  type DraftFields,
  type DraftPhoto,
  type DraftVersion,
} from './Draft';
import type { DraftContext, DraftServices } from './DraftContext';
import { applyEdit, arrangePhotos, restoreSubmittedVersion } from './draftEdits';
import { loadDraftPhoto } from './draftPhotos';
import { DraftStore } from './DraftStore';
import { DraftSync, SYNC_DELAY_MS } from './DraftSync';

/** More would share a weak uplink until each of them times out. */
const MAX_CONCURRENT_UPLOAD_COUNT = 2;

function isListed(draft: Draft): boolean {
  if (draft.base.issueId !== null) return isRemovalLate(draft) || draft.isDirty;
  return draft.base.isSubmitted || isDraftSubmitted(draft) || !isPostBlank(getDraftContent(draft));
}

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
    const uploadSemaphore = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);
    return new Drafts({ services, userId, store, uploadSemaphore });
  }

  start(isMember: (circleId: string) => boolean): Unsubscribe {
    return this.sync.start(isMember);
  }

  /** Returns the drafts to show, newest first. */
  listDrafts(): Draft[] {
    return this.store
      .listDrafts()
      .filter(isListed)
      .sort((first, second) => second.createdAt - first.createdAt);
  }

  countUnsentDrafts(): number {
    const isDeletionMoot = ({ intent, base, refusal }: Draft) =>
      intent === 'delete' && (!base.isSubmitted || refusal !== null);
    return this.listDrafts().filter((draft) => !isDraftSynced(draft) && !isDeletionMoot(draft))
      .length;
  }

  /** Returns the draft of the post from which `id` was forked, while that is unpublished. */
  findOriginDraft(id: string): Draft | undefined {
    const originId = this.store.findDraft(id)?.origin?.postId;
    return this.listDrafts().find(
      ({ postId, intent }) => postId === originId && intent !== 'delete',
    );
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

  /** Discards a blank draft. The edit of a submitted post stays held. */
  async closeDraft(id: string): Promise<void> {
    this.sync.openDraftIds.delete(id);
    const draft = this.store.findDraft(id);
    if (!draft) return;
    const isBlank = isPostBlank(getDraftContent(draft)) && !this.store.isAddingPhotos(id);
    if (draft.intent === 'draft' && isBlank) return this.deleteDraft(id);
    this.sync.requestSync(id);
    await this.sync.removeFinishedDraft(id);
  }

  editFields(id: string, changes: Partial<DraftFields>): Promise<void> {
    return this.editDraft(id, ({ fields }) => ({ fields: { ...fields, ...changes } }));
  }

  setAiUndo(id: string, aiUndo: Draft['aiUndo']): Promise<void> {
    return this.store.updateDraft(id, () => ({ aiUndo }));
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
      this.sync.requestSync(id);
      return result;
    } finally {
      this.store.setActivity(id, 'isAddingPhotos', false);
    }
  }

  /** Rejects with `storageFull`. */
  async addPhoto(id: string, uri: string): Promise<void> {
    const photo = await this.copyPhoto(id, uri);
    await this.editPhotos(id, (photos) => [...photos, photo]);
  }

  /** The file stays until the draft is removed. */
  removePhoto(id: string, photoId: string): Promise<void> {
    return this.editPhotos(id, (photos) => photos.filter((photo) => photo.id !== photoId));
  }

  movePhoto(id: string, photoId: string, index: number): Promise<void> {
    return this.editPhotos(id, (photos) => {
      const [moved, others] = partition(photos, (photo) => photo.id === photoId);
      return [...others.slice(0, index), ...moved, ...others.slice(index)];
    });
  }

  setCaption(id: string, photoId: string, caption: string): Promise<void> {
    return this.editPhotos(id, (photos) =>
      photos.map((photo) => (photo.id === photoId ? { ...photo, caption } : photo)),
    );
  }

  loadPhoto(id: string, photoId: string): Promise<string> {
    return loadDraftPhoto(this.context, id, photoId);
  }

  /** Rejects with `postLimit`, and then changes nothing. */
  async submitDraft(id: string): Promise<void> {
    const draft = this.store.findDraft(id);
    if (!draft || (draft.intent === 'submit' && isDraftSynced(draft))) return;
    this.assertBelowPostLimit(draft);
    await this.setIntent(id, 'submit', { aiUndo: null });
  }

  /** Returns a held edit to the version that was submitted. */
  async discardChanges(id: string): Promise<void> {
    await this.store.updateDraft(id, restoreSubmittedVersion);
    this.sync.requestSync(id);
  }

  /** Changes a submitted post back to a draft. */
  withdrawDraft(id: string): Promise<void> {
    return this.setIntent(id, 'draft');
  }

  async deleteDraft(id: string): Promise<void> {
    const draft = this.store.findDraft(id);
    if (!draft) return;
    const isOnlyLocal = !hasStoredPost(draft) && draft.pendingWrite === null;
    await (isOnlyLocal ? this.store.removeDraft(id) : this.setIntent(id, 'delete'));
  }

  /** Writes a fork's version into the post that it conflicted with, and deletes the fork. */
  async replaceOrigin(id: string): Promise<void> {
    const [fork, origin] = [this.store.findDraft(id), this.findOriginDraft(id)];
    if (!fork || !origin) return;
    const isSubmitted = isDraftSubmitted(origin);
    if (isSubmitted) this.assertBelowPostLimit({ ...origin, photos: fork.photos });
    const photos: DraftPhoto[] = [];
    for (const { id: photoId, caption } of fork.photos) {
      const photo = await this.copyPhoto(origin.id, await this.loadPhoto(id, photoId));
      photos.push({ ...photo, caption });
    }
    // A snapshot can remove or change the origin while the files are copied.
    if (!this.findOriginDraft(id)) return;
    await this.editDraft(origin.id, (draft) => ({
      ...arrangePhotos(draft, photos),
      fields: fork.fields,
    }));
    if (isSubmitted) await this.setIntent(origin.id, 'submit');
    await this.deleteDraft(id);
  }

  /** Retries the save and the sync. Uploaded photos are not sent again. */
  async retryDraft(id: string): Promise<void> {
    this.store.setActivity(id, 'syncError', undefined);
    await this.store.updateDraft(id, () => ({ refusal: null }));
    this.sync.requestSync(id);
  }

  /** Makes a fork an ordinary draft. */
  keepFork(id: string): Promise<void> {
    return this.setIntent(id, 'draft');
  }

  /** Ends the notice that a post was printed before its removal arrived. */
  async dismissLateRemoval(id: string): Promise<void> {
    await this.store.updateDraft(id, () => ({ intent: 'submit' }));
    await this.sync.removeFinishedDraft(id);
  }

  /** Each post of a picture story counts. */
  private assertBelowPostLimit(draft: Draft): void {
    const countPosts = ({ photos }: Draft) => countSeriesPosts(photos.length);
    const otherDrafts = this.listDrafts().filter(
      (other) =>
        other.id !== draft.id && other.circleId === draft.circleId && isDraftSubmitted(other),
    );
    const postCount = sumBy([draft, ...otherDrafts], countPosts);
    const storedCount = draft.base.isSubmitted ? draft.base.continuations.length + 1 : 0;
    const limit = LIMITS.postsPerMemberAndIssue;
    if (postCount > limit && countPosts(draft) > storedCount) {
      throw new AppError('postLimit', `circleId ${draft.circleId} would have ${postCount} posts`, {
        limit,
      });
    }
  }

  /** Copies the file at once, because the system can purge the picker's cache. */
  private async copyPhoto(id: string, uri: string): Promise<DraftPhoto> {
    const photoId = randomUUID();
    await this.store.copyPhoto(id, photoId, uri);
    return { id: photoId, key: photoId, status: 'waiting' };
  }

  private async setIntent(
    id: string,
    intent: Draft['intent'],
    changes: Partial<Draft> = {},
  ): Promise<void> {
    await this.store.updateDraft(id, () => ({
      ...changes,
      intent,
      isDirty: true,
      refusal: null,
      submittedVersion: null,
      forkReason: null,
      origin: null,
    }));
    this.sync.requestSync(id);
  }

  private editPhotos(id: string, getPhotos: (photos: DraftPhoto[]) => DraftPhoto[]): Promise<void> {
    return this.editDraft(id, (draft) => arrangePhotos(draft, getPhotos(draft.photos)));
  }

  private async editDraft(
    id: string,
    getChanges: (draft: Draft) => Partial<DraftVersion>,
  ): Promise<void> {
    await this.store.updateDraft(id, (draft) => applyEdit(draft, getChanges(draft)));
    this.sync.requestSync(id, SYNC_DELAY_MS);
  }
}
