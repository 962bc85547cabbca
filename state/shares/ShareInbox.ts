import { AppError } from '@inkfold/core/errors';
import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v4';
import { createStore } from 'zustand/vanilla';

import { encodePhotos } from '@/services/photoEncoding';
import type { Services } from '@/services/Services';
import type { IncomingShare } from '@/services/ShareSource';

import { readStoredState, writeStoredState } from '../storage/storedState';

/** The storage key, and the directory of the photos. */
const INBOX_PATH = 'shareInbox';

const sharedContentSchema = z.object({
  /** Changes with the content, so that drafts from a failed attempt continue only the same content. */
  id: z.string(),
  text: z.string(),
  photoIds: z.array(z.string()),
  /** The number of items that were neither text nor a readable image. */
  skippedCount: z.number(),
});
export type SharedContent = z.infer<typeof sharedContentSchema>;

const storedStateSchema = z.object({
  /** Null while nobody is signed in. The next user to sign in then becomes the owner. */
  ownerId: z.string().nullable(),
  content: sharedContentSchema.nullable(),
  /** True from the arrival of a share until its screen has opened. */
  isNew: z.boolean(),
});
type StoredState = z.infer<typeof storedStateSchema>;

const FORMAT = { schema: storedStateSchema };

export interface EncodingProgress {
  /** The photo that is being encoded. */
  photoIndex: number;
  photoCount: number;
}

export interface ShareInboxState extends StoredState {
  isReceiving: boolean;
  /** Null unless a share with photos is being received. */
  progress: EncodingProgress | null;
  /** Why the latest share could not be stored. The system still holds that share. */
  error: unknown;
}

type InboxServices = Pick<Services, 'files' | 'shares' | 'storage'>;

/**
 * Holds what other apps have shared until it becomes a draft. It belongs to the device, so that a
 * share outlasts a sign-in and a restart. A further share is appended to the waiting one.
 */
export class ShareInbox {
  readonly store = createStore<ShareInboxState>(() => ({
    ownerId: null,
    content: null,
    isNew: false,
    isReceiving: false,
    progress: null,
    error: undefined,
  }));
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: InboxServices) {}

  /** Loads the stored content for `userId`. It deletes content that belongs to another user. */
  loadContent(userId: string | null): Promise<void> {
    return this.enqueueTask(async () => {
      const stored = await readStoredState(this.services.storage, INBOX_PATH, FORMAT);
      if (!stored) return this.store.setState({ ownerId: userId });
      if (stored.ownerId === userId) return this.store.setState(stored);
      if (stored.ownerId === null) return this.saveState({ ...stored, ownerId: userId });
      this.store.setState({ ownerId: userId });
      await this.deleteContent();
    });
  }

  /** Stores the system's share, if it holds one. A failure becomes the store's `error`. */
  receiveShare(): Promise<void> {
    const { shares } = this.services;
    return this.enqueueTask(async () => {
      const share = shares.readShare();
      if (!share) return;
      this.store.setState({ isNew: true, isReceiving: true, error: undefined });
      try {
        await this.appendShare(share);
        // Another share can replace this one while its photos are encoded.
        if (isEqual(shares.readShare(), share)) shares.clearShare();
      } catch (error) {
        this.store.setState({ error });
      }
      this.store.setState({ isReceiving: false, progress: null });
    });
  }

  markSeen(): Promise<void> {
    this.store.setState({ isNew: false });
    return this.enqueueTask(() => this.saveState({}));
  }

  async getPhotoUri(photoId: string): Promise<string> {
    const uri = await this.services.files.getUri(this.getPhotoPath(photoId));
    if (!uri) throw new AppError('photoUnreadable', `The file of photoId ${photoId} is missing`);
    return uri;
  }

  /** Passes the content to `consume`, and deletes it if that succeeds. No share is appended meanwhile. */
  takeContent<Result>(consume: (content: SharedContent) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const { content } = this.store.getState();
      if (!content) throw new Error('The share inbox has no content');
      const result = await consume(content);
      await this.deleteContent();
      return result;
    });
  }

  /** Also discards a share that could not be stored. */
  discardContent(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.store.getState().error) this.services.shares.clearShare();
      await this.deleteContent();
    });
  }

  private async appendShare({ text, images, unsupportedCount }: IncomingShare): Promise<void> {
    const { photos, unreadableCount } = await encodePhotos(
      images,
      this.services.shares.encodeImage,
      (photoIndex) => this.store.setState({ progress: { photoIndex, photoCount: images.length } }),
    );
    const photoIds: string[] = [];
    for (const { uri } of photos) photoIds.push(await this.copyPhoto(uri));
    const previous = this.store.getState().content;
    await this.saveState({
      content: {
        id: randomUUID(),
        text: compact([previous?.text, text]).join('\n\n'),
        photoIds: [...(previous?.photoIds ?? []), ...photoIds],
        skippedCount: unsupportedCount + unreadableCount,
      },
    });
  }

  private async copyPhoto(uri: string): Promise<string> {
    const photoId = randomUUID();
    try {
      await this.services.files.copyFrom(uri, this.getPhotoPath(photoId));
    } catch (error) {
      throw new AppError('storageFull', `Copying photoId ${photoId} failed: ${String(error)}`);
    }
    return photoId;
  }

  private async deleteContent(): Promise<void> {
    this.store.setState({ content: null, isNew: false, error: undefined });
    await this.services.storage.removeItem(INBOX_PATH);
    await this.services.files.deleteDirectory(INBOX_PATH);
  }

  /** Applies `changes` to storage first and then to `store`. */
  private async saveState(changes: Partial<StoredState>): Promise<void> {
    const state = { ...pick(this.store.getState(), ['ownerId', 'content', 'isNew']), ...changes };
    if (state.content) await writeStoredState(this.services.storage, INBOX_PATH, FORMAT, state);
    this.store.setState(changes);
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask);
    this.lastTask = Promise.allSettled([task]);
    return task;
  }

  private getPhotoPath(photoId: string): string {
    return `${INBOX_PATH}/${photoId}.jpg`;
  }
}
