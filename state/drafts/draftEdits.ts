import { isPostBlank } from '@inkfold/core/posts/getPostValidationError';
import { countSeriesPosts, getSeriesIndex } from '@inkfold/core/posts/postSeries';
import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';

import {
  getDraftContent,
  isDraftSynced,
  type Draft,
  type DraftPhoto,
  type DraftVersion,
  type PostBase,
} from './Draft';

type DraftPhotos = Pick<DraftVersion, 'photos' | 'continuationIds'>;

export function renewPhotoKey(photo: DraftPhoto): DraftPhoto {
  return { ...photo, key: randomUUID(), status: 'waiting' };
}

/** Assigns `photos` to posts of six. A photo that moves to another post is uploaded again. */
export function arrangePhotos(previous: DraftPhotos, photos: DraftPhoto[]): DraftPhotos {
  const seriesIndexes = new Map(
    previous.photos.map(({ id }, index) => [id, getSeriesIndex(index)]),
  );
  return {
    photos: photos.map((photo, index) => {
      const isMoved =
        seriesIndexes.has(photo.id) && seriesIndexes.get(photo.id) !== getSeriesIndex(index);
      return isMoved ? renewPhotoKey(photo) : photo;
    }),
    continuationIds: range(countSeriesPosts(photos.length) - 1).map(
      (index) => previous.continuationIds[index] ?? randomUUID(),
    ),
  };
}

/** Replaces each continuation that `base` lacks, because its id may belong to a tombstone. */
export function renewContinuations(version: DraftPhotos, base: PostBase): DraftPhotos {
  const isUnknown = (id?: string) =>
    id !== undefined && !base.continuations.some((continuation) => continuation.id === id);
  return {
    photos: version.photos.map((photo, index) =>
      isUnknown(version.continuationIds[getSeriesIndex(index) - 1]) ? renewPhotoKey(photo) : photo,
    ),
    continuationIds: version.continuationIds.map((id) => (isUnknown(id) ? randomUUID() : id)),
  };
}

/** Undoes a held edit. */
export function restoreSubmittedVersion(draft: Draft): Draft {
  if (!draft.submittedVersion) return draft;
  const { syncedRevision, ...version } = draft.submittedVersion;
  const isDirty = syncedRevision !== draft.base.revision;
  return {
    ...draft,
    ...version,
    ...(isDirty && renewContinuations(version, draft.base)),
    intent: 'submit',
    isDirty,
    submittedVersion: null,
    aiUndo: null,
  };
}

function holdDraft(draft: Draft): Draft {
  const { fields, photos, continuationIds, base } = draft;
  const syncedRevision = isDraftSynced(draft) ? base.revision : null;
  const submittedVersion = { fields, photos, continuationIds, syncedRevision };
  return { ...draft, intent: 'hold', submittedVersion };
}

/** The edit of a submitted post is held for as long as it differs from what was submitted. */
export function applyEdit(draft: Draft, changes: Partial<DraftVersion>): Draft {
  // Closing the composer discards a blank draft, and a transcription can finish afterwards.
  const isDiscarded = draft.intent === 'delete' && isPostBlank(getDraftContent(draft));
  const editedDraft: Draft = {
    ...(draft.intent === 'submit' ? holdDraft(draft) : draft),
    ...(isDiscarded && { intent: 'draft' }),
    ...changes,
    isDirty: true,
    refusal: null,
  };
  const { submittedVersion } = editedDraft;
  const isUnchanged =
    submittedVersion && isEqual(getDraftContent(submittedVersion), getDraftContent(editedDraft));
  return isUnchanged ? restoreSubmittedVersion(editedDraft) : editedDraft;
}
