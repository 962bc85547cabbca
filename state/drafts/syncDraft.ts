import { getErrorCode, type ErrorCode } from '@inkfold/core/errors';

import { isTransientError } from '../sync/SyncLoop';
import { serializeWriteError } from '../sync/WriteError';
import {
  getBase,
  hasStoredPost,
  isRemovalDue,
  type Draft,
  type DraftPhoto,
  type PostBase,
  type PostWrite,
} from './Draft';
import type { DraftContext } from './DraftContext';
import { setPhotoStatus, uploadDraftPhoto } from './draftPhotos';
import { createPostWrite, getFieldsByPath, getWrittenBase, hasSameRevisions } from './postWrites';
import { readPost, reconcileDraft } from './reconcileDraft';
import { resolveDenial } from './resolveDenial';

/** The codes that result from the state of the post or membership, which `resolveDenial` handles. */
const DENIAL_CODES: ErrorCode[] = ['permissionDenied', 'notMember', 'issueClosed'];

function hasChangeToSend(draft: Draft): boolean {
  return (
    draft.isDirty &&
    draft.intent !== 'hold' &&
    draft.refusal === null &&
    !isBaseStale(draft) &&
    createPostWrite(draft) !== null
  );
}

/** A change to a printed post needs the post too, to tell whether it is a new version. */
function isBaseStale({ base, isDirty }: Draft): boolean {
  return base.isStale || (base.issueId !== null && isDirty);
}

export function needsRefresh(draft: Draft): boolean {
  return isBaseStale(draft) || draft.origin?.base.isStale === true;
}

export function needsSync(draft: Draft): boolean {
  return draft.pendingWrite !== null || needsRefresh(draft) || hasChangeToSend(draft);
}

async function refreshBase(context: DraftContext, { id, postId }: Draft): Promise<void> {
  const post = await readPost(context, postId);
  // The author may have typed during the request.
  const draft = context.store.findDraft(id);
  if (!draft || !isBaseStale(draft)) return;
  const isUnchanged = post?.issueId === null && hasSameRevisions(draft.base, post);
  const drafts = isUnchanged ? [{ ...draft, base: getBase(post) }] : reconcileDraft(draft, post);
  await context.store.saveDrafts(drafts);
}

async function refreshOrigin(context: DraftContext, id: string, postId: string): Promise<void> {
  const base = getBase(await readPost(context, postId));
  await context.store.updateDraft(id, ({ origin }) => ({ origin: origin && { postId, base } }));
}

function completeWrite(
  { store }: DraftContext,
  id: string,
  write: PostWrite,
  base: PostBase,
): Promise<void> {
  if (write.status === 'deleted') return store.removeDraft(id);
  return store.updateDraft(id, () => ({ base, pendingWrite: null }));
}

async function sendWrite(context: DraftContext, draft: Draft, write: PostWrite): Promise<void> {
  try {
    await context.services.database.setDocuments(getFieldsByPath(draft, write, context.userId));
  } catch (error) {
    if (isTransientError(error)) throw error;
    const writtenPost = await resolveDenial(context, { ...draft, pendingWrite: write });
    if (writtenPost) await completeWrite(context, draft.id, write, getBase(writtenPost));
    return;
  }
  await completeWrite(context, draft.id, write, getWrittenBase(draft.base, write));
}

/** Resolves to whether the upload succeeded. */
async function sendPhoto(context: DraftContext, draft: Draft, photo: DraftPhoto): Promise<boolean> {
  try {
    await uploadDraftPhoto(context, draft, photo);
    return true;
  } catch (error) {
    if (isTransientError(error)) throw error;
    if (DENIAL_CODES.includes(getErrorCode(error))) {
      await resolveDenial(context, draft);
      return false;
    }
    await setPhotoStatus(context, draft.id, photo.key, 'refused');
    await context.store.updateDraft(draft.id, (latestDraft) => ({
      refusal: isRemovalDue(latestDraft) ? null : serializeWriteError(error),
    }));
    return false;
  }
}

/** Uploads the missing photos and then writes the post. It re-reads the draft after each request. */
async function sendChange(context: DraftContext, id: string): Promise<void> {
  const { store } = context;
  const draft = store.findDraft(id);
  if (!draft || !hasChangeToSend(draft)) return;
  if (draft.intent === 'delete' && !hasStoredPost(draft)) return store.removeDraft(id);

  const photo = draft.photos.find(({ status }) => status !== 'uploaded');
  if (photo && !isRemovalDue(draft)) {
    if (await sendPhoto(context, draft, photo)) await sendChange(context, id);
    return;
  }
  const write = createPostWrite(draft);
  if (!write) return;
  await store.updateDraft(id, () => ({ isDirty: write.content === null, pendingWrite: write }));
  await sendWrite(context, draft, write);
}

/** Rejects if the attempt should be repeated. */
export async function syncDraft(context: DraftContext, id: string): Promise<void> {
  const draft = context.store.findDraft(id);
  if (!draft) return;
  if (draft.pendingWrite) await sendWrite(context, draft, draft.pendingWrite);
  else if (isBaseStale(draft)) await refreshBase(context, draft);
  if (draft.origin?.base.isStale) await refreshOrigin(context, id, draft.origin.postId);
  await sendChange(context, id);
}
