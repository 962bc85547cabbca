import {
  DEFAULT_PANEL_SETTINGS,
  panelSettingsSchema,
  type PanelSettings,
} from '@inkfold/core/cartoon/panel';
import { normalizeLine } from '@inkfold/core/composition/normalizeText';
import {
  MAX_REPLACED_POST_COUNT,
  submitCartoonContract,
  uploadPhotoContract,
} from '@inkfold/core/contracts/media';
import { AppError } from '@inkfold/core/errors';
import type { PostText } from '@inkfold/core/text/splitPost';
import { compact } from 'es-toolkit/array/compact';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getCirclePath } from '../storage/storagePaths';
import { addDefaults } from '../storage/StoredFormat';
import { PanelImageCache } from './PanelImageCache';

const panelSchema = panelSettingsSchema.extend({
  id: z.string(),
  /** The file is a finished drawing from a submitted post, so the settings do not apply. */
  isDrawn: z.boolean().default(false),
});
export type Panel = z.infer<typeof panelSchema>;

const stateSchema = z.object({
  /** Replaced on each change, because the server keeps the first content that it gets for an id. */
  postId: z.string(),
  /** Each `postId` that was sent without a response, and so may exist on the server. */
  unconfirmedPostIds: z.array(z.string()),
  /** The post that this draft was last submitted as. The next submission replaces it. */
  submittedPostId: z.string().nullable(),
  /** True from an attempt to submit until the next change. */
  isSubmitRequested: z.boolean(),
  editedAt: z.number(),
  headline: z.string(),
  caption: z.string(),
  panels: z.array(addDefaults(panelSchema, DEFAULT_PANEL_SETTINGS)),
});
export type CartoonState = z.infer<typeof stateSchema>;

const FORMAT = { schema: stateSchema };

export type CartoonServices = Pick<Services, 'backend' | 'cartoonRenderer' | 'files' | 'storage'>;

function createEmptyState(): CartoonState {
  return {
    postId: randomUUID(),
    unconfirmedPostIds: [],
    submittedPostId: null,
    isSubmitRequested: false,
    editedAt: 0,
    headline: '',
    caption: '',
    panels: [],
  };
}

export function isCartoonUnfinished({ panels, postId, submittedPostId }: CartoonState): boolean {
  return panels.length > 0 && postId !== submittedPostId;
}

/** Returns everything that the author typed, in reading order. */
export function getCartoonText({ headline, panels, caption }: CartoonState): string {
  const texts = [headline, ...panels.map(({ speech }) => speech), caption];
  return compact(texts.map((text) => text.trim())).join('\n\n');
}

export function getCartoonKind(panels: Panel[]): 'cartoon' | 'comic' {
  return panels.length > 1 ? 'comic' : 'cartoon';
}

/** A member's latest cartoon or comic in one circle. It stays on the phone after its submission, for corrections. */
export class CartoonDraft {
  private readonly images: PanelImageCache;

  private constructor(
    private readonly services: CartoonServices,
    private readonly circleId: string,
    private readonly path: string,
    readonly store: StoreApi<CartoonState>,
  ) {
    this.images = new PanelImageCache(services.cartoonRenderer);
  }

  static async load(
    services: CartoonServices,
    userId: string,
    circleId: string,
  ): Promise<CartoonDraft> {
    const path = `${getCirclePath(userId, circleId)}/cartoon`;
    const store = await loadPersistedStore(services.storage, path, FORMAT, createEmptyState());
    return new CartoonDraft(services, circleId, path, store);
  }

  /** Copies the photo, because its source may be temporary, and resolves to the panel's id. */
  async addPanel(photoUri: string, isDrawn = false): Promise<string> {
    const id = randomUUID();
    await this.services.files.copyFrom(photoUri, this.getPhotoPath(id));
    const panel = { ...DEFAULT_PANEL_SETTINGS, id, isDrawn };
    this.setPanels((panels) => [...panels, panel]);
    return id;
  }

  /** Replaces the draft with a submitted post whose photos and settings this phone lacks. */
  async importPost(
    postId: string,
    { headline, body }: PostText,
    drawingUris: string[],
  ): Promise<void> {
    await this.clear();
    for (const uri of drawingUris) await this.addPanel(uri, true);
    this.store.setState({ headline, caption: body, postId, submittedPostId: postId });
  }

  /** Makes the draft an unsubmitted cartoon again. */
  detachFromPost(): void {
    this.applyEdit({ submittedPostId: null });
  }

  async clear(): Promise<void> {
    this.store.setState(createEmptyState());
    await this.services.files.deleteDirectory(this.path);
  }

  updatePanel(id: string, settings: Partial<PanelSettings>): void {
    this.setPanels((panels) =>
      panels.map((panel) => (panel.id === id ? { ...panel, ...settings } : panel)),
    );
  }

  setText(fieldName: 'headline' | 'caption', text: string): void {
    this.applyEdit({ [fieldName]: text });
  }

  movePanel(panel: Panel, index: number): void {
    this.setPanels((panels) => {
      const others = panels.filter(({ id }) => id !== panel.id);
      return [...others.slice(0, index), panel, ...others.slice(index)];
    });
  }

  async removePanel(id: string): Promise<void> {
    this.setPanels((panels) => panels.filter((panel) => panel.id !== id));
    await this.services.files.deleteFile(this.getPhotoPath(id));
  }

  async getPhotoUri(id: string): Promise<string> {
    const uri = await this.services.files.getUri(this.getPhotoPath(id));
    if (!uri) throw new AppError('photoUnreadable', `The photo of panel ${id} is missing`);
    return uri;
  }

  /** Resolves to the panel as it will print, a JPEG in base64. */
  async renderPanel(panel: Panel): Promise<string> {
    if (panel.isDrawn) return this.services.files.readBase64(this.getPhotoPath(panel.id));
    return this.images.getImage(await this.getPhotoUri(panel.id), panel);
  }

  /** Safe to repeat after a failure: both callables are idempotent, and the draft is kept. */
  async submit(): Promise<void> {
    const { backend } = this.services;
    const { postId, unconfirmedPostIds, submittedPostId, headline, caption, panels } =
      this.store.getState();
    if (postId === submittedPostId) return;
    this.store.setState({ isSubmitRequested: true });
    const target = { circleId: this.circleId, postId };
    const getPhotoKey = (panel: Panel) => `${postId}-${panel.id}`;
    for (const panel of panels) {
      const base64 = await this.renderPanel(panel);
      await backend.call(uploadPhotoContract, { ...target, key: getPhotoKey(panel), base64 });
    }
    const earlierPostIds = unconfirmedPostIds.filter((id) => id !== postId);
    const replacedPostIds = compact([...earlierPostIds, submittedPostId]).slice(
      -MAX_REPLACED_POST_COUNT,
    );
    this.store.setState({ unconfirmedPostIds: [...earlierPostIds, postId] });
    await backend.call(submitCartoonContract, {
      ...target,
      kind: getCartoonKind(panels),
      headline: normalizeLine(headline),
      body: normalizeLine(caption),
      photoKeys: panels.map(getPhotoKey),
      replacedPostIds,
    });
    this.store.setState({ unconfirmedPostIds: [], submittedPostId: postId });
  }

  private getPhotoPath(id: string): string {
    return `${this.path}/${id}.jpg`;
  }

  private setPanels(update: (panels: Panel[]) => Panel[]): void {
    this.applyEdit({ panels: update(this.store.getState().panels) });
  }

  private applyEdit(changes: Partial<CartoonState>): void {
    this.store.setState({
      ...changes,
      postId: randomUUID(),
      isSubmitRequested: false,
      editedAt: Date.now(),
    });
  }
}
