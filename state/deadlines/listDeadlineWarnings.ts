import { getCorrectionDeadline } from '@inkfold/core/corrections/correctionRules';
import type { Circle } from '@inkfold/core/documents/circle';
import { getAndroidChannelId } from '@inkfold/core/getAndroidChannelId';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { getFirstWarningTime, listWarningTimes } from '@inkfold/core/time/listWarningTimes';
import { isDaytime } from '@inkfold/core/time/zonedTime';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { createFormatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { LocalNotification } from '@/services/Notifications';
import { getCircleSource, getUserSource } from '@/services/queries/circleSources';
import type { DeviceLocale } from '@/services/Services';

import type { Draft } from '../drafts/Draft';
import { getPostStatusName, type PostStatus } from '../drafts/getPostStatus';
import type { OutboxEntry } from '../outbox/OutboxEntry';
import type { Session } from '../session/Session';

/** In each of these, the issue would print something other than what the author last asked for. */
const UNSENT_STATUS_NAMES: PostStatus['name'][] = [
  'notSent',
  'changesNotSent',
  'withdrawalNotSent',
  'deletionNotSent',
  'forked',
];

interface Deadline {
  kind: 'unsent' | 'draft';
  dueAt: number;
}

/** A correction has a deadline of its own, which a longer interval or a pause does not move. */
function getEntryDueTime({ operation }: OutboxEntry, circle: Circle, cutoff: number | undefined) {
  const { latestIssue } = circle;
  return operation.type === 'correct' && operation.correction.issueId === latestIssue?.id
    ? getCorrectionDeadline(latestIssue)
    : cutoff;
}

function needsDraftWarning(session: Session, circle: Circle, drafts: Draft[]): boolean {
  // An older draft has had its warning, and its author has chosen to keep it.
  const openedAt = circle.latestIssue?.publishAt ?? 0;
  const hasNewDraft = drafts.some(
    (draft) => getPostStatusName(draft) === 'draft' && draft.createdAt >= openedAt,
  );
  const user = session.snapshots.getValue(getUserSource(session.userId));
  return hasNewDraft && !user?.mutedNotifications.includes('reminder');
}

/** Returns each deadline once. Unsent work takes precedence over a draft. */
function listDeadlines(session: Session, circle: Circle, now: number): Deadline[] {
  const drafts = session.drafts.listDrafts().filter(({ circleId }) => circleId === circle.id);
  const cutoff = getTargetIssue(circle, now)?.publishAt;
  const dueTimes = session.outbox.store
    .getState()
    .entries.filter(({ circleId, status }) => circleId === circle.id && status === 'waiting')
    .map((entry) => getEntryDueTime(entry, circle, cutoff));
  if (drafts.some((draft) => UNSENT_STATUS_NAMES.includes(getPostStatusName(draft)))) {
    dueTimes.push(cutoff);
  }
  const deadlines = compact(dueTimes).map((dueAt): Deadline => ({ kind: 'unsent', dueAt }));
  // The stored `openIssue` can be out of date. A draft is mentioned only for that issue.
  if (circle.openIssue && needsDraftWarning(session, circle, drafts)) {
    deadlines.push({ kind: 'draft', dueAt: circle.openIssue.publishAt });
  }
  return uniqBy(deadlines, ({ dueAt }) => dueAt);
}

function listWarnings(
  circle: Circle,
  { kind, dueAt }: Deadline,
  device: DeviceLocale,
  now: number,
): LocalNotification[] {
  const t = i18n.getFixedT(device.language);
  const time = createFormatter(t, device).formatPublishDateTime(dueAt, device.timeZone);
  const times =
    kind === 'draft'
      ? [getFirstWarningTime(dueAt, device.timeZone)]
      : listWarningTimes(dueAt, device.timeZone, now);
  return times
    .filter((showAt) => showAt > now)
    .map((showAt) => {
      const isSilent = !isDaytime(showAt, device.timeZone);
      return {
        showAt,
        title: circle.name,
        body: t(`device.deadline.${kind}`, { time }),
        data: { kind: 'reminder', circleId: circle.id },
        channelId: getAndroidChannelId(kind === 'draft' ? 'reminder' : 'unsentWork', isSilent),
        isSilent,
      };
    });
}

/** Returns the notifications for each deadline that something of the user's would miss. */
export function listDeadlineWarnings(session: Session, device: DeviceLocale): LocalNotification[] {
  const now = Date.now();
  const items = [...session.drafts.listDrafts(), ...session.outbox.store.getState().entries];
  return [...new Set(items.map(({ circleId }) => circleId))].flatMap((circleId) => {
    const circle = session.snapshots.getValue(getCircleSource(circleId));
    if (!circle) return [];
    return listDeadlines(session, circle, now).flatMap((deadline) =>
      listWarnings(circle, deadline, device, now),
    );
  });
}
