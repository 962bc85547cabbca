import { getErrorCode, type ErrorCode } from '@inkfold/core/errors';

import { isTransientError } from '../sync/SyncLoop';
import { serializeWriteError } from '../sync/WriteError';
import { getBase, type Draft, type DraftPhoto, type PostWrite } from './Draft';
import type { DraftContext } from './DraftContext';
import { setPhotoStatus, uploadDraftPhoto } from './draftPhotos';
import { createPostWrite, getPostFields } from './postWrites';
import { resolveDenial } from './resolveDenial';

/** The codes that result from the state of the post or membership, which `resolveDenial` handles. */
const DENIAL_CODES: ErrorCode[] = ['permissionDenied', 'notMember', 'issueClosed'];

function hasChangeToSend(draft: Draft): boolean {
  return (
    draft.isDirty &&
    draft.intent !== 'hold' &&
    draft.refusal === null &&
    createPostWrite(draft) !== null
  );
}

export function needsSync(draft: Draft): boolean {
  return draft.pendingWrite !== null || hasChangeToSend(draft);
}

function completeWrite(
  { store }: DraftContext,
  id: string,
  write: PostWrite,
  base: Draft['base'],
): Promise<void> {
  if (write.status === 'deleted') return store.removeDraft(id);
  return store.updateDraft(id, () => ({ base, pendingWrite: null }));
}

async function sendWrite(context: DraftContext, draft: Draft, write: PostWrite): Promise<void> {
  const fields = getPostFields(draft, write, context.userId);
  try {
    await context.services.database.setDocument(`posts/${draft.postId}`, fields);
  } catch (error) {
    if (isTransientError(error)) throw error;
    const writtenPost = await resolveDenial(context, { ...draft, pendingWrite: write });
    if (writtenPost) await completeWrite(context, draft.id, write, getBase(writtenPost));
    return;
  }
  const isSubmitted = write.status === 'submitted';
  await completeWrite(context, draft.id, write, {
    revision: draft.base.revision + 1,
    isSubmitted,
    // An estimate, until the listener delivers the server's time.
    submittedAt: isSubmitted ? (draft.base.submittedAt ?? Date.now()) : null,
  });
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
    await context.store.updateDraft(draft.id, ({ intent }) => ({
      refusal: intent === 'delete' ? null : serializeWriteError(error),
    }));
    return false;
  }
}

/** Uploads the missing photos and then writes the post. It re-reads the draft after each request. */
async function sendChange(context: DraftContext, id: string): Promise<void> {
  const { store } = context;
  const draft = store.findDraft(id);
  if (!draft || !hasChangeToSend(draft)) return;
  if (draft.intent === 'delete' && draft.base.revision === 0) return store.removeDraft(id);

  const photo = draft.photos.find(({ status }) => status !== 'uploaded');
  if (photo && draft.intent !== 'delete') {
    if (await sendPhoto(context, draft, photo)) await sendChange(context, id);
    return;
  }
  const write = createPostWrite(draft);
  if (!write) return;
  await store.updateDraft(id, () => ({ isDirty: false, pendingWrite: write }));
  await sendWrite(context, draft, write);
}

/** Rejects if the attempt should be repeated. */
export async function syncDraft(context: DraftContext, id: string): Promise<void> {
  const draft = context.store.findDraft(id);
  if (draft?.pendingWrite) await sendWrite(context, draft, draft.pendingWrite);
  await sendChange(context, id);
}
