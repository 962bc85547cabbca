import { circleSchema } from '@inkfold/core/documents/circle';
import { getMembershipId, membershipSchema } from '@inkfold/core/documents/membership';
import { postContentSchema, postSchema, type Post } from '@inkfold/core/documents/post';
import { teamSchema } from '@inkfold/core/documents/team';
import type { ErrorCode } from '@inkfold/core/errors';
import { isServerWrittenKind } from '@inkfold/core/posts/postKinds';
import { randomUUID } from 'expo-crypto';

import {
  createDraftFromPost,
  getBase,
  isDraftSubmitted,
  UNWRITTEN_BASE,
  type Draft,
} from './Draft';
import type { DraftContext } from './DraftContext';
import { createPostWrite, isLastWrittenBy } from './postWrites';

const UNSENT_FIELDS = { isDirty: true, pendingWrite: null };

type DenialCause = 'notMember' | 'issueClosed' | 'teamDeleted' | 'permissionDenied';

/** Determines why the rules denied a write with a valid `revision`. `permissionDenied` carries no cause. */
async function findDenialCause(
  { services: { database }, userId }: DraftContext,
  { circleId, fields, pendingWrite }: Draft,
): Promise<DenialCause> {
  const membership = await database.getDocument({
    path: `memberships/${getMembershipId(circleId, userId)}`,
    schema: membershipSchema,
  });
  if (!membership) return 'notMember';

  const circle = await database.getDocument({ path: `circles/${circleId}`, schema: circleSchema });
  if (circle?.isSpecialEdition) return 'issueClosed';

  const { teamId } = pendingWrite?.content ?? fields;
  if (teamId === null) return 'permissionDenied';
  const teams = await database.listDocuments({
    collection: 'teams',
    schema: teamSchema,
    where: { circleId },
  });
  return teams.some(({ id }) => id === teamId) ? 'permissionDenied' : 'teamDeleted';
}

function hasSameContent(draft: Draft, post: Post): boolean {
  const content = createPostWrite(draft)?.content;
  return JSON.stringify(content) === JSON.stringify(postContentSchema.parse(post));
}

/** Makes the draft a new post. It is never submitted automatically, so nothing can be printed twice. */
function forkDraft(draft: Draft, forkReason: Draft['forkReason']): Partial<Draft> {
  const { kind } = draft.fields;
  return {
    ...UNSENT_FIELDS,
    postId: randomUUID(),
    fields: { ...draft.fields, kind: isServerWrittenKind(kind) ? 'photo' : kind },
    photos: draft.photos.map(({ id }) => ({ id, key: randomUUID(), status: 'waiting' })),
    intent: 'draft',
    base: UNWRITTEN_BASE,
    forkReason,
  };
}

/** A publication has locked `post`, so the draft's change cannot reach it. */
function resolveLockedPost({ store }: DraftContext, draft: Draft, post: Post): Promise<void> {
  if (isDraftSubmitted(draft) && hasSameContent(draft, post)) {
    return store.saveDraft(createDraftFromPost(post, draft));
  }
  return store.updateDraft(draft.id, () => forkDraft(draft, 'published'));
}

/** `post` has been written since the draft's base. */
async function resolveConflict({ store }: DraftContext, draft: Draft, post: Post): Promise<void> {
  if (post.status === 'deleted' || isLastWrittenBy(post, draft) || hasSameContent(draft, post)) {
    // An edit does not resubmit a post that another device has withdrawn.
    const isWithdrawn =
      isDraftSubmitted(draft) && draft.base.isSubmitted && post.status !== 'submitted';
    return store.updateDraft(draft.id, () => ({
      ...UNSENT_FIELDS,
      base: getBase(post),
      ...(isWithdrawn && { intent: 'draft', forkReason: 'conflict' }),
    }));
  }
  if (draft.intent === 'delete') return store.saveDraft(createDraftFromPost(post, draft));
  await Promise.all([
    store.updateDraft(draft.id, () => forkDraft(draft, 'conflict')),
    store.saveDraft(createDraftFromPost(post)),
  ]);
}

function setWriteError({ store }: DraftContext, id: string, code: ErrorCode): Promise<void> {
  return store.updateDraft(id, () => ({ ...UNSENT_FIELDS, refusal: { code, params: {} } }));
}

async function resolveRuleDenial(
  context: DraftContext,
  deniedDraft: Draft,
  post: Post | null,
): Promise<void> {
  const cause = await findDenialCause(context, deniedDraft);
  const draft = context.store.findDraft(deniedDraft.id);
  if (!draft) return;
  if (cause === 'teamDeleted') {
    const fields = { ...draft.fields, teamId: null };
    return context.store.updateDraft(draft.id, () => ({ ...UNSENT_FIELDS, fields }));
  }
  if (cause === 'issueClosed' && post?.status === 'submitted') {
    return resolveLockedPost(context, draft, post);
  }
  const isDeletionUnsent = draft.intent === 'delete' && draft.pendingWrite?.status !== 'deleted';
  if (isDeletionUnsent) return context.store.updateDraft(draft.id, () => UNSENT_FIELDS);
  return setWriteError(context, draft.id, cause);
}

/** Reads the post after a denied write or upload. Resolves to it if the pending write had succeeded. */
export async function resolveDenial(context: DraftContext, denied: Draft): Promise<Post | null> {
  const post = await context.services.database.getDocument({
    path: `posts/${denied.postId}`,
    schema: postSchema,
  });
  if (post && post.lastWriteId === denied.pendingWrite?.id) return post;

  // The author may have typed during the request.
  const draft = context.store.findDraft(denied.id);
  if (!draft) return null;
  if (post && post.issueId !== null) await resolveLockedPost(context, draft, post);
  else if (post && post.revision !== draft.base.revision) {
    await resolveConflict(context, draft, post);
  } else await resolveRuleDenial(context, draft, post);
  return null;
}
