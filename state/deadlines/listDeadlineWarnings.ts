import type { Circle } from '@inkfold/core/documents/circle';
import { getAndroidChannelId } from '@inkfold/core/getAndroidChannelId';
import { getTargetIssue } from '@inkfold/core/posts/getTargetIssue';
import { getFirstWarningTime, listWarningTimes } from '@inkfold/core/time/listWarningTimes';
import { isDaytime } from '@inkfold/core/time/zonedTime';

import { createFormatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { LocalNotification } from '@/services/Notifications';
import { getCircleSource, getUserSource } from '@/services/queries/circleSources';
import type { DeviceLocale } from '@/services/Services';

import { getPostStatusName, type PostStatus } from '../drafts/getPostStatus';
import type { Session } from '../session/Session';

/** In each of these, the issue would print something other than what the author last asked for. */
const UNSENT_STATUS_NAMES: PostStatus['name'][] = [
  'notSent',
  'changesNotSent',
  'withdrawalNotSent',
  'deletionNotSent',
  'forked',
];

type WarningKind = 'unsent' | 'draft';

function getWarningKind(session: Session, circle: Circle): WarningKind | null {
  const drafts = session.drafts.listDrafts().filter(({ circleId }) => circleId === circle.id);
  const hasUnsentPost = drafts.some((draft) =>
    UNSENT_STATUS_NAMES.includes(getPostStatusName(draft)),
  );
  const hasWaitingEntry = session.outbox.store
    .getState()
    .entries.some(({ circleId, status }) => circleId === circle.id && status === 'waiting');
  if (hasUnsentPost || hasWaitingEntry) return 'unsent';

  // An older draft has had its warning, and its author has chosen to keep it.
  const openedAt = circle.latestIssue?.publishAt ?? 0;
  const hasNewDraft = drafts.some(
    (draft) => getPostStatusName(draft) === 'draft' && draft.createdAt >= openedAt,
  );
  const user = session.snapshots.getValue(getUserSource(session.userId));
  return hasNewDraft && !user?.mutedNotifications.includes('reminder') ? 'draft' : null;
}

function listCircleWarnings(
  circle: Circle,
  kind: WarningKind,
  device: DeviceLocale,
): LocalNotification[] {
  const now = Date.now();
  // The stored `openIssue` can be out of date. A draft is mentioned only for that issue.
  const issue = kind === 'draft' ? circle.openIssue : getTargetIssue(circle, now);
  if (!issue) return [];
  const t = i18n.getFixedT(device.language);
  const time = createFormatter(t, device).formatPublishDateTime(issue.publishAt, device.timeZone);
  const times =
    kind === 'draft'
      ? [getFirstWarningTime(issue.publishAt, device.timeZone)]
      : listWarningTimes(issue.publishAt, device.timeZone, now);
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

/** Returns the notifications for each circle in which something of the user's would miss the cutoff. */
export function listDeadlineWarnings(session: Session, device: DeviceLocale): LocalNotification[] {
  const items = [...session.drafts.listDrafts(), ...session.outbox.store.getState().entries];
  return [...new Set(items.map(({ circleId }) => circleId))].flatMap((circleId) => {
    const circle = session.snapshots.getValue(getCircleSource(circleId));
    const kind = circle && getWarningKind(session, circle);
    return circle && kind ? listCircleWarnings(circle, kind, device) : [];
  });
}
