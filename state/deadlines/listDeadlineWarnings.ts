import type { Circle } from '@inkfold/core/documents/circle';
import { getAndroidChannelId } from '@inkfold/core/getAndroidChannelId';
import { getFirstWarningTime, listWarningTimes } from '@inkfold/core/time/listWarningTimes';
import { isDaytime } from '@inkfold/core/time/zonedTime';

import { createFormatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { LocalNotification } from '@/services/Notifications';
import { getCircleSource } from '@/services/queries/circleSources';
import type { DeviceLocale } from '@/services/Services';

import { listTypedEntries } from '../participation/unsentTextStore';
import type { Session } from '../session/Session';
import { listDeadlines, type Deadline } from './listDeadlines';

function listWarnings(
  circle: Circle,
  { kind, dueAt }: Deadline,
  device: DeviceLocale,
  now: number,
): LocalNotification[] {
  const t = i18n.getFixedT(device.language);
  const time = createFormatter(t, device).formatPublishDateTime(dueAt, device.timeZone);
  const times =
    kind === 'unsent'
      ? listWarningTimes(dueAt, device.timeZone, now)
      : [getFirstWarningTime(dueAt, device.timeZone)];
  return times
    .filter((showAt) => showAt > now)
    .map((showAt) => {
      const isSilent = !isDaytime(showAt, device.timeZone);
      return {
        showAt,
        title: circle.name,
        body: t(`device.deadline.${kind}`, { time }),
        data: { kind: 'reminder', circleId: circle.id },
        channelId: getAndroidChannelId(kind === 'unsent' ? 'unsentWork' : 'reminder', isSilent),
        isSilent,
      };
    });
}

function listCircleIds({ cartoons, drafts, outbox, unsentTexts }: Session): string[] {
  const items = [
    ...drafts.listDrafts(),
    ...outbox.store.getState().entries,
    ...listTypedEntries(unsentTexts.getState()),
  ];
  return [
    ...new Set([...items.map(({ circleId }) => circleId), ...cartoons.listUnfinishedCircleIds()]),
  ];
}

/** Returns the notifications for each deadline that something of the user's would miss. */
export function listDeadlineWarnings(session: Session, device: DeviceLocale): LocalNotification[] {
  const now = Date.now();
  return listCircleIds(session).flatMap((circleId) => {
    const circle = session.snapshots.getValue(getCircleSource(circleId));
    if (!circle) return [];
    return listDeadlines(session, circle, now).flatMap((deadline) =>
      listWarnings(circle, deadline, device, now),
    );
  });
}
