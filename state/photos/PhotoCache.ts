import {
  getMediaUrlsContract,
  MAX_MEDIA_KEY_COUNT,
  RENDITION_SIZES,
  type MediaUrl,
  type RenditionSize,
} from '@inkfold/core/contracts/media';
import { AppError } from '@inkfold/core/errors';
import { sumBy } from 'es-toolkit/math/sumBy';
import { delay } from 'es-toolkit/promise/delay';

import type { Services } from '@/services/Services';

import { getCirclePath, getUserPath } from '../storage/storagePaths';

/** The rendition that pages show, and that an opened issue keeps for offline use. */
export const PAGE_RENDITION_SIZE = 1040;
export const LARGEST_RENDITION_SIZE = 1600;

const PHOTO_PATH_PATTERN = /\/circles\/([^/]+)\/photos\/([^/.]+)\.\d+\.jpg$/;

interface CachedPhoto {
  circleId: string;
  key: string;
  byteCount: number;
}

export type PhotoResult =
  { status: 'available'; uri: string } | { status: 'expired' | 'unavailable' };

interface UrlBatch {
  keys: string[];
  urls: Promise<MediaUrl[]>;
}

/** Returns the smallest rendition whose long edge has at least `pixelCount` pixels. */
export function getRenditionSize(pixelCount: number): RenditionSize {
  return RENDITION_SIZES.find((size) => size >= pixelCount) ?? LARGEST_RENDITION_SIZE;
}

/** Downloads each rendition once and keeps it as a file, because URLs expire and need a connection. */
export class PhotoCache {
  private readonly downloads = new Map<string, Promise<PhotoResult>>();
  private readonly openBatches = new Map<RenditionSize, UrlBatch>();
  private isClosed = false;

  constructor(
    private readonly services: Pick<Services, 'backend' | 'files'>,
    private readonly userId: string,
  ) {}

  /** Discards the result of each pending download, before the user's stored data is deleted. */
  close(): void {
    this.isClosed = true;
  }

  /** If the download fails, it resolves to a stored rendition of another size, or rejects. */
  async getPhoto(circleId: string, key: string, size: RenditionSize): Promise<PhotoResult> {
    try {
      return await this.getRendition(circleId, key, size);
    } catch (error) {
      const storedUri = await this.findLargestStoredUri(circleId, key);
      if (!storedUri) throw error;
      return { status: 'available', uri: storedUri };
    }
  }

  /** Never resolves to a smaller rendition. Rejects with `notFound` if the photo has expired or is unavailable. */
  async getLargestUri(circleId: string, key: string): Promise<string> {
    const photo = await this.getRendition(circleId, key, LARGEST_RENDITION_SIZE);
    if (photo.status === 'available') return photo.uri;
    throw new AppError('notFound', `Photo ${key} is ${photo.status}`);
  }

  /** Resolves to null if the photo has expired or is unavailable. */
  async getUri(circleId: string, key: string, size: RenditionSize): Promise<string | null> {
    const photo = await this.getPhoto(circleId, key, size);
    return photo.status === 'available' ? photo.uri : null;
  }

  /** Returns one entry for each stored rendition. */
  async listPhotos(): Promise<CachedPhoto[]> {
    const files = await this.services.files.listFiles(getUserPath(this.userId));
    return files.flatMap(({ path, byteCount }) => {
      const [, circleId, key] = PHOTO_PATH_PATTERN.exec(path) ?? [];
      return circleId && key ? { circleId, key, byteCount } : [];
    });
  }

  async countBytes(): Promise<number> {
    return sumBy(await this.listPhotos(), (photo) => photo.byteCount);
  }

  async deletePhoto(circleId: string, key: string): Promise<void> {
    await Promise.all(
      RENDITION_SIZES.map((size) =>
        this.services.files.deleteFile(this.getPath(circleId, key, size)),
      ),
    );
  }

  getPath(circleId: string, key: string, size: RenditionSize): string {
    return `${getCirclePath(this.userId, circleId)}/photos/${key}.${size}.jpg`;
  }

  private async getRendition(
    circleId: string,
    key: string,
    size: RenditionSize,
  ): Promise<PhotoResult> {
    const path = this.getPath(circleId, key, size);
    const uri = await this.services.files.getUri(path);
    if (uri) return { status: 'available', uri };

    const download =
      this.downloads.get(path) ??
      this.downloadPhoto(path, key, size).finally(() => this.downloads.delete(path));
    this.downloads.set(path, download);
    return download;
  }

  private async findLargestStoredUri(circleId: string, key: string): Promise<string | undefined> {
    const uris = await Promise.all(
      RENDITION_SIZES.map((size) => this.services.files.getUri(this.getPath(circleId, key, size))),
    );
    return uris.filter((uri) => uri !== null).pop();
  }

  private async downloadPhoto(
    path: string,
    key: string,
    size: RenditionSize,
  ): Promise<PhotoResult> {
    const mediaUrl = (await this.requestUrls(key, size)).find((entry) => entry.key === key);
    if (mediaUrl?.status !== 'available') return { status: mediaUrl?.status ?? 'unavailable' };
    await this.services.files.download(mediaUrl.url, path);
    if (this.isClosed) await this.services.files.deleteFile(path);
    const uri = await this.services.files.getUri(path);
    return uri ? { status: 'available', uri } : { status: 'unavailable' };
  }

  /** Keys that are requested in the same tick share one call. */
  private requestUrls(key: string, size: RenditionSize): Promise<MediaUrl[]> {
    let batch = this.openBatches.get(size);
    if (!batch || batch.keys.length === MAX_MEDIA_KEY_COUNT) {
      const keys: string[] = [];
      batch = { keys, urls: this.sendBatch(keys, size) };
      this.openBatches.set(size, batch);
    }
    batch.keys.push(key);
    return batch.urls;
  }

  private async sendBatch(keys: string[], size: RenditionSize): Promise<MediaUrl[]> {
    await delay(0);
    if (this.openBatches.get(size)?.keys === keys) this.openBatches.delete(size);
    return (await this.services.backend.call(getMediaUrlsContract, { keys, size })).photos;
  }
}
