import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Page, PhotoElement } from '@inkfold/core/typesetting/Page';

import { selectRenditionSize } from './selectRenditionSize';

/** Resolves with JPEG bytes, or with null for a photo that prints as a placeholder. */
export type LoadPhoto = (key: string, size: RenditionSize) => Promise<Buffer | null>;

/** JPEG bytes or a data URI. PDFKit embeds a data URI once, but a `Buffer` at each use. */
export type PhotoSource = Buffer | string;

/** A photo without a source prints as a placeholder. */
export type PagePhotos = ReadonlyMap<PhotoElement, PhotoSource | null>;

function createDataUri(bytes: Buffer | null): string | null {
  return bytes && `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** Loads the photos of one document. A portrait recurs, so it is loaded and encoded only once. */
export class PhotoLoader {
  private readonly portraits = new Map<string, Promise<string | null>>();

  constructor(private readonly loadPhoto: LoadPhoto) {}

  async loadPhotos(page: Page): Promise<PagePhotos> {
    const elements = page.elements.filter((element) => element.kind === 'photo');
    const sources = await Promise.all(elements.map((element) => this.loadSource(element)));
    return new Map(elements.map((element, index) => [element, sources[index] ?? null]));
  }

  private loadSource(element: PhotoElement): Promise<PhotoSource | null> {
    const { key } = element.photo;
    const size = selectRenditionSize(element);
    if (!element.isRound) return this.loadPhoto(key, size);
    const portraitId = `${key}/${size}`;
    const portrait =
      this.portraits.get(portraitId) ?? this.loadPhoto(key, size).then(createDataUri);
    this.portraits.set(portraitId, portrait);
    return portrait;
  }
}
