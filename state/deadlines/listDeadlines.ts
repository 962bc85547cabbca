import { getCorrectionDeadline } from '@inkfold/core/corrections/correctionRules';
import type { Circle } from '@inkfold/core/documents/circle';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getUserSource } from '@/services/queries/circleSources';

import type { CartoonState } from '../cartoon/CartoonDraft';
import { parseCorrection, type Correction } from '../corrections/Correction';
import type { Draft } from '../drafts/Draft';
import { getPostStatusName, type PostStatus } from '../drafts/getPostStatus';
import type { OutboxEntry } from '../outbox/OutboxEntry';
import { listTypedEntries, type UnsentTextEntry } from '../participation/unsentTextStore';
import type { Session } from '../session/Session';
import { isTransientError } from '../sync/SyncLoop';
import { deserializeWriteError } from '../sync/WriteError';

export interface Deadline {
  /** `unsent` is work that its author has asked to send. Each other kind names unfinished work. */
  kind:
    | 'unsent'
    | 'draft'
    | 'cartoon'
    | 'letter'
    | 'answer'
    | 'question'
    | 'event'
    | 'setup'
    | 'correction';
  dueAt: number;
}

interface UnfinishedWork extends Partial<Deadline> {
  editedAt: number;
}

/** In each of these, the issue would print something other than what the author last asked for. */
const UNSENT_STATUS_NAMES: PostStatus['name'][] = [
  'notSent',
  'changesNotSent',
  'withdrawalNotSent',
  'deletionNotSent',
  'forked',
];

/** A report is not printed, so it has no deadline. */
const KIND_BY_FORM: Partial<Record<string, Deadline['kind']>> = {
  letter: 'letter',
  weeklyAnswer: 'answer',
  reply: 'answer',
  question: 'question',
  event: 'event',
  setup: 'setup',
  correction: 'correction',
};

/** A correction has a deadline of its own, which a longer interval or a pause does not move. */
function findCorrectionDeadline({ latestIssue }: Circle, correction?: Correction) {
  const isLatest = latestIssue && correction?.issueId === latestIssue.id;
  return isLatest ? getCorrectionDeadline(latestIssue) : undefined;
}

function canEntryArrive({ status, refusal }: OutboxEntry): boolean {
  return refusal ? isTransientError(deserializeWriteError(refusal)) : status === 'waiting';
}

function listCircleDrafts({ drafts }: Session, circle: Circle): Draft[] {
  return drafts.listDrafts().filter(({ circleId }) => circleId === circle.id);
}

/** A cartoon cannot be submitted without the plan. */
function findSubmittableCartoon({ cartoons }: Session, circle: Circle): CartoonState | undefined {
  return getEntitlements(circle).hasExtras ? cartoons.findUnfinishedCartoon(circle.id) : undefined;
}

function listUnsentDeadlines(session: Session, circle: Circle, now: number): Deadline[] {
  const cutoff = getTargetIssue(circle, now)?.publishAt;
  const dueTimes = session.outbox.store
    .getState()
    .entries.filter((entry) => entry.circleId === circle.id && canEntryArrive(entry))
    .map(({ operation }) =>
      operation.type === 'correct'
        ? (findCorrectionDeadline(circle, operation.correction) ?? cutoff)
        : cutoff,
    );
  const hasUnsentPost = listCircleDrafts(session, circle).some((draft) =>
    UNSENT_STATUS_NAMES.includes(getPostStatusName(draft)),
  );
  if (hasUnsentPost || findSubmittableCartoon(session, circle)?.isSubmitRequested) {
    dueTimes.push(cutoff);
  }
  return compact(dueTimes).map((dueAt) => ({ kind: 'unsent', dueAt }));
}

function listUnfinishedWork(session: Session, circle: Circle): UnfinishedWork[] {
  // The stored `openIssue` can be out of date. Unfinished work is mentioned only for that issue.
  const cutoff = circle.openIssue?.publishAt;
  const getFormWork = ({ key, form, text }: UnsentTextEntry): UnfinishedWork => ({
    kind: KIND_BY_FORM[form],
    dueAt: form === 'correction' ? findCorrectionDeadline(circle, parseCorrection(text)) : cutoff,
    editedAt: session.editTimes.getState()[key] ?? 0,
  });
  const drafts = listCircleDrafts(session, circle)
    .filter((draft) => getPostStatusName(draft) === 'draft')
    .map(({ createdAt }): UnfinishedWork => ({
      kind: 'draft',
      dueAt: cutoff,
      editedAt: createdAt,
    }));
  const cartoon = findSubmittableCartoon(session, circle);
  const forms = listTypedEntries(session.unsentTexts.getState())
    .filter(({ circleId }) => circleId === circle.id)
    .map(getFormWork);
  return compact([
    ...drafts,
    cartoon && { kind: 'cartoon', dueAt: cutoff, editedAt: cartoon.editedAt },
    ...forms,
  ]);
}

function listUnfinishedDeadlines(session: Session, circle: Circle): Deadline[] {
  const user = session.snapshots.getValue(getUserSource(session.userId));
  if (user?.mutedNotifications.includes('reminder')) return [];
  // Older work has had its warning, and its author has chosen to keep it.
  const openedAt = circle.latestIssue?.publishAt ?? 0;
  return listUnfinishedWork(session, circle).flatMap(({ kind, dueAt, editedAt }) =>
    kind && dueAt && editedAt >= openedAt ? [{ kind, dueAt }] : [],
  );
}

/** Returns each deadline that the user's work would miss once. Unsent work takes precedence over unfinished work. */
export function listDeadlines(session: Session, circle: Circle, now: number): Deadline[] {
  return uniqBy(
    [...listUnsentDeadlines(session, circle, now), ...listUnfinishedDeadlines(session, circle)],
    ({ dueAt }) => dueAt,
  );
}
