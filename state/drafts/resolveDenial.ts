import { circleSchema } from '@inkfold/core/documents/circle';
import { getMembershipId, membershipSchema } from '@inkfold/core/documents/membership';
import { teamSchema } from '@inkfold/core/documents/team';
import { AppError } from '@inkfold/core/errors';
import type { JoinedPost } from '@inkfold/core/posts/postSeries';

import type { Draft } from './Draft';
import type { DraftContext } from './DraftContext';
import { hasSameRevisions } from './postWrites';
import { readPost, reconcileDraft } from './reconcileDraft';

type DenialCause = 'notMember' | 'issueClosed' | 'teamDeleted' | 'permissionDenied';

const UNSENT_FIELDS = { isDirty: true, pendingWrite: null };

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

async function resolveRuleDenial(context: DraftContext, denied: Draft): Promise<void> {
  const cause = await findDenialCause(context, denied);
  if (cause === 'issueClosed' && denied.base.isSubmitted) {
    throw new AppError('publicationInProgress', `postId ${denied.postId} is not claimed yet`);
  }
  await context.store.updateDraft(denied.id, ({ fields, intent, pendingWrite }) => {
    if (cause === 'teamDeleted') return { ...UNSENT_FIELDS, fields: { ...fields, teamId: null } };
    const isDeletionUnsent = intent === 'delete' && pendingWrite?.status !== 'deleted';
    return { ...UNSENT_FIELDS, refusal: isDeletionUnsent ? null : { code: cause, params: {} } };
  });
}

/**
 * Reads the post after a denied write or upload. Resolves to it if the pending write had succeeded,
 * and rejects if the outcome depends on a publication that is under way.
 */
export async function resolveDenial(
  context: DraftContext,
  denied: Draft,
): Promise<JoinedPost | null> {
  const post = await readPost(context, denied.postId);
  if (post && post.lastWriteId === denied.pendingWrite?.id) return post;

  // The author may have typed during the request.
  const draft = context.store.findDraft(denied.id);
  if (!draft) return null;
  const hasPostChanged = post
    ? post.issueId !== null || !hasSameRevisions(draft.base, post)
    : draft.base.revision > 0;
  if (hasPostChanged) await context.store.saveDrafts(reconcileDraft(draft, post));
  else await resolveRuleDenial(context, draft);
  return null;
}
