import { LIMITS } from '@inkfold/core/limits';
import { chunk } from 'es-toolkit/array/chunk';

import type { DraftFields } from '../drafts/Draft';
import type { Drafts } from '../drafts/Drafts';
import type { SharedContent, ShareInbox } from './ShareInbox';

/** Returns the photo ids of each draft that `content` becomes: one draft for each full picture story. */
export function splitSharedPhotos({ text, photoIds }: SharedContent): string[][] {
  if (photoIds.length > 0) return chunk(photoIds, LIMITS.photosPerSeries);
  return text === '' ? [] : [[]];
}

/**
 * Moves the inbox's content into drafts, and resolves to the id of the first, which has the text.
 * Rejects with `storageFull`. A repeated call continues the same drafts.
 */
export function createSharedDrafts(
  inbox: ShareInbox,
  drafts: Drafts,
  circleId: string,
  initialFields: Partial<DraftFields>,
): Promise<string> {
  return inbox.takeContent(async (content) => {
    const getDraftId = (index: number) => `${content.id}-${circleId}-${index}`;
    for (const [index, photoIds] of splitSharedPhotos(content).entries()) {
      const id = getDraftId(index);
      drafts.ensureDraft(id, circleId, initialFields);
      const draft = drafts.store.findDraft(id);
      if (index === 0 && !draft?.fields.body) await drafts.editFields(id, { body: content.text });
      for (const photoId of photoIds.slice(draft?.photos.length)) {
        await drafts.addPhoto(id, await inbox.getPhotoUri(photoId));
      }
    }
    return getDraftId(0);
  });
}
