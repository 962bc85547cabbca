import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import { getRenditionKey } from '../media/mediaKeys';
import type { MediaStore } from '../services/MediaStore';
import type { ExportRequest } from './exportRecords';

export interface PlanRequest extends ExportRequest {
  /** The user's stored reports and blocks, and the unsent ones of the request. */
  hiddenItems: RedactionTarget[];
}

export interface ExportEntry {
  /** Within the ZIP. */
  path: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
  /** Resolves with null for a photo that is no longer stored. */
  loadBytes(): Promise<Buffer | null>;
}

/** What an export consists of. It holds no photo or PDF bytes. */
export interface ExportPlan {
  /** The start of the ZIP's file name. */
  title: string;
  entries: ExportEntry[];
}

export function createTextEntry(path: string, text: string, modifiedAt: number): ExportEntry {
  return { path, modifiedAt, loadBytes: async () => Buffer.from(text) };
}

/** The entry holds the photo's largest rendition. */
export function createPhotoEntry(
  mediaStore: MediaStore,
  circleId: string,
  { key, path, modifiedAt }: { key: string; path: string; modifiedAt: number },
): ExportEntry {
  const renditionKey = getRenditionKey(circleId, key, 1600);
  return { path, modifiedAt, loadBytes: () => mediaStore.getBytes(renditionKey) };
}
