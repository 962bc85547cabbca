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
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getCirclePath } from '../storage/storagePaths';
import { addDefaults } from '../storage/StoredFormat';
import { PanelImageCache } from './PanelImageCache';

const panelSchema = panelSettingsSchema.extend({ id: z.string() });
export type Panel = z.infer<typeof panelSchema>;

const stateSchema = z.object({
  /** Replaced on each change, because the server keeps the first content that it gets for an id. */
  postId: z.string(),
  /** Each `postId` that was sent without a response, and so may exist on the server. */
  unconfirmedPostIds: z.array(z.string()),
  headline: z.string(),
  caption: z.string(),
  panels: z.array(addDefaults(panelSchema, DEFAULT_PANEL_SETTINGS)),
});
type CartoonState = z.infer<typeof stateSchema>;

const FORMAT = { schema: stateSchema };

export type CartoonServices = Pick<Services, 'backend' | 'cartoonRenderer' | 'files' | 'storage'>;

function createEmptyState(): CartoonState {
  return { postId: randomUUID(), unconfirmedPostIds: [], headline: '', caption: '', panels: [] };
}

export function isCartoonUnfinished({ panels }: CartoonState): boolean {
  return panels.length > 0;
}

export function getCartoonKind(panels: Panel[]): 'cartoon' | 'comic' {
  return panels.length > 1 ? 'comic' : 'cartoon';
}

/** A member's unsubmitted cartoon or comic in one circle. Each change is saved on the phone. */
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
  async addPanel(photoUri: string): Promise<string> {
    const id = randomUUID();
    await this.services.files.copyFrom(photoUri, this.getPhotoPath(id));
    const panel = { ...DEFAULT_PANEL_SETTINGS, id };
    this.setPanels((panels) => [...panels, panel]);
    return id;
  }

  updatePanel(id: string, settings: Partial<PanelSettings>): void {
    this.setPanels((panels) =>
      panels.map((panel) => (panel.id === id ? { ...panel, ...settings } : panel)),
    );
  }

  setText(fieldName: 'headline' | 'caption', text: string): void {
    this.store.setState({ [fieldName]: text, postId: randomUUID() });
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
    return this.images.getImage(await this.getPhotoUri(panel.id), panel);
  }

  /** Safe to repeat after a failure: both callables are idempotent, and the draft is kept. */
  async submit(): Promise<void> {
    const { backend } = this.services;
    const { postId, unconfirmedPostIds, headline, caption, panels } = this.store.getState();
    const target = { circleId: this.circleId, postId };
    const getPhotoKey = (panel: Panel) => `${postId}-${panel.id}`;
    for (const panel of panels) {
      const base64 = await this.renderPanel(panel);
      await backend.call(uploadPhotoContract, { ...target, key: getPhotoKey(panel), base64 });
    }
    const replacedPostIds = unconfirmedPostIds
      .filter((id) => id !== postId)
      .slice(-MAX_REPLACED_POST_COUNT);
    this.store.setState({ unconfirmedPostIds: [...replacedPostIds, postId] });
    await backend.call(submitCartoonContract, {
      ...target,
      kind: getCartoonKind(panels),
      headline: normalizeLine(headline),
      body: normalizeLine(caption),
      photoKeys: panels.map(getPhotoKey),
      replacedPostIds,
    });
    this.store.setState(createEmptyState());
    await this.services.files.deleteDirectory(this.path);
  }

  private getPhotoPath(id: string): string {
    return `${this.path}/${id}.jpg`;
  }

  private setPanels(update: (panels: Panel[]) => Panel[]): void {
    this.store.setState(({ panels }) => ({ panels: update(panels), postId: randomUUID() }));
  }
}
