import { getOpenIssueNumber, type Circle } from '@inkfold/core/documents/circle';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';

import { isDraftSynced, isRemovalLate, type Draft, type PostBase } from './Draft';
import type { DraftActivity } from './DraftStore';
import { needsRefresh } from './syncDraft';

/** The issue that holds the server's version of a post. */
export type PostIssue =
  /** `isDeferred` means that the post was in time for the latest issue, which was full. */
  | { isPrinted: false; number: number; publishAt: number; isDeferred: boolean }
  /** `number` is null for an issue before the circle's latest. */
  | { isPrinted: true; number: number | null };

/** How far the phone's version has got on its way to the server. */
export type Delivery = 'synced' | 'held' | 'waiting' | 'sending' | 'retrying' | 'refused';

export interface PostStatus {
  name:
    | 'draft'
    | 'notSent'
    | 'inIssue'
    | 'printed'
    | 'changesNotSent'
    | 'withdrawalNotSent'
    | 'deletionNotSent'
    | 'removalTooLate'
    /** The phone's version has become a separate draft, and `issue` holds the other version. */
    | 'forked'
    /** The post has changed on the server, and the phone does not know yet how. */
    | 'checking';
  issue: PostIssue | null;
  forkReason: Draft['forkReason'];
  delivery: Delivery;
  /** The phone's version is neither stored on the phone nor on the server. */
  isUnsaved: boolean;
}

function getPrintedNumber(circle: Circle, issueId: string): number | null {
  if (issueId === circle.openIssue?.id) return getOpenIssueNumber(circle);
  return issueId === circle.latestIssue?.id ? circle.latestIssue.number : null;
}

function getPostIssue({ issueId, submittedAt }: PostBase, circle: Circle): PostIssue | null {
  if (issueId !== null) return { isPrinted: true, number: getPrintedNumber(circle, issueId) };
  if (submittedAt === null) return null;
  const issue = getTargetIssue(circle, submittedAt);
  const { latestIssue } = circle;
  const isDeferred = latestIssue?.isFull === true && submittedAt <= latestIssue.publishAt;
  return issue && { ...issue, isPrinted: false, isDeferred };
}

export function getPostStatusName(draft: Draft): PostStatus['name'] {
  const { intent, base, pendingWrite, forkReason } = draft;
  if (isRemovalLate(draft)) return 'removalTooLate';
  if (intent === 'delete') return 'deletionNotSent';
  if (needsRefresh(draft)) return 'checking';
  if (base.issueId !== null) return 'printed';
  if (forkReason !== null) return 'forked';
  // A submission without a response may have arrived.
  const canPrint = base.isSubmitted || pendingWrite?.status === 'submitted';
  if (intent === 'draft') return canPrint ? 'withdrawalNotSent' : 'draft';
  if (isDraftSynced(draft)) return 'inIssue';
  return base.isSubmitted ? 'changesNotSent' : 'notSent';
}

function getDelivery(draft: Draft, { syncError }: DraftActivity, isOnline: boolean): Delivery {
  if (isDraftSynced(draft)) return 'synced';
  if (draft.refusal) return 'refused';
  if (draft.intent === 'hold') return 'held';
  if (!isOnline) return 'waiting';
  return syncError ? 'retrying' : 'sending';
}

/**
 * Returns where a post stands, from the server's version (`draft.base`) and the phone's. It is the
 * only source of what the composer, the result screen and the Newsroom say about a post.
 */
export function getPostStatus(
  draft: Draft,
  activity: DraftActivity,
  circle: Circle,
  isOnline: boolean,
): PostStatus {
  const name = getPostStatusName(draft);
  return {
    name,
    issue: name === 'checking' ? null : getPostIssue((draft.origin ?? draft).base, circle),
    forkReason: draft.forkReason,
    delivery: getDelivery(draft, activity, isOnline),
    isUnsaved: Boolean(activity.saveError) && !isDraftSynced(draft),
  };
}

/** Returns whether the post stays as it is until its author acts. */
export function needsAttention({ name, delivery, isUnsaved }: PostStatus): boolean {
  const isBlocked = delivery === 'held' || delivery === 'refused';
  return isUnsaved || isBlocked || name === 'forked' || name === 'removalTooLate';
}
