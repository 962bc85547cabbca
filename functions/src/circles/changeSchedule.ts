import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { AppError } from '@inkfold/core/errors';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { getMaxPauseDate, resetQuietState } from '@inkfold/core/time/rhythm';
import {
  getFollowingPublishTime,
  getIssueDate,
  getMovedPublishTime,
  isSameRhythm,
  isSameSchedule,
  type Schedule,
} from '@inkfold/core/time/schedule';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from '../database/Database';
import { moveOpenIssue, requireOpenWeeklyIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { notifyUsers } from '../shared/notifyUsers';
import { listOtherMemberIds } from './memberships';

interface ScheduleUpdate {
  /** As it was before the update. */
  circle: Circle;
  /** Null if the open issue is due. */
  editableIssue: Issue | null;
  request: Partial<Schedule>;
  now: number;
}

export interface ScheduleChange {
  circle: Circle;
  /** The open issue's time after the change. */
  publishAt: number;
  /** The new date of the next issue that takes posts, if a change of rhythm has moved it. */
  announcedDate: string | null;
}

function getRequestedSchedule({ circle, request, now }: ScheduleUpdate): Schedule {
  const {
    publishWeekday = circle.publishWeekday,
    publishHour = circle.publishHour,
    timeZone = circle.timeZone,
    intervalWeekCount = circle.intervalWeekCount,
    pausedUntil = circle.pausedUntil,
  } = request;
  const maxDate = getMaxPauseDate(now, timeZone);
  if (pausedUntil && pausedUntil !== circle.pausedUntil && pausedUntil > maxDate) {
    throw new AppError(
      'invalidInput',
      `pausedUntil must be at most ${maxDate}, got ${pausedUntil}`,
    );
  }
  return { publishWeekday, publishHour, timeZone, intervalWeekCount, pausedUntil };
}

/** Moves the open issue to the requested schedule. A due issue stays, and the one after it moves. */
export function applySchedule(
  db: Database,
  update: ScheduleUpdate,
  transaction: Transaction,
): ScheduleChange {
  const { circle, editableIssue, now } = update;
  const schedule = getRequestedSchedule(update);
  const openIssue = requireOpenWeeklyIssue(circle);
  if (isSameSchedule(schedule, circle)) {
    return { circle, publishAt: openIssue.publishAt, announcedDate: null };
  }
  const reference = db.circles.doc(circle.id);
  const isRhythmChanged = !isSameRhythm(schedule, circle);
  if (isRhythmChanged) transaction.update(reference, resetQuietState(circle));
  const getAnnouncedDate = (previousTime: number, time: number) =>
    isRhythmChanged && time !== previousTime ? getLocalTime(time, schedule.timeZone).date : null;

  if (editableIssue === null) {
    transaction.update(reference, { 'openIssue.date': getIssueDate(openIssue, circle.timeZone) });
    const announcedDate = getAnnouncedDate(
      getFollowingPublishTime(circle, openIssue.publishAt, now),
      getFollowingPublishTime(schedule, openIssue.publishAt, now),
    );
    return { circle, publishAt: openIssue.publishAt, announcedDate };
  }
  const publishAt = getMovedPublishTime(schedule, circle, editableIssue.publishAt, now);
  moveOpenIssue(db, editableIssue, publishAt, transaction);
  return { circle, publishAt, announcedDate: getAnnouncedDate(openIssue.publishAt, publishAt) };
}

/** Tells everyone but `editorId` the date that a new interval or a pause has given the next issue. */
export async function announceScheduleChange(
  services: FunctionServices,
  { circle, announcedDate }: ScheduleChange,
  editorId: string,
): Promise<void> {
  if (announcedDate === null) return;
  await notifyUsers(services, await listOtherMemberIds(services.db, circle.id, editorId), {
    title: circle.name,
    body: {
      en: `New date: the next issue comes out on ${getPaperText('en').formatDay(announcedDate)}.`,
      de: `Neuer Termin: Die nächste Ausgabe erscheint am ${getPaperText('de').formatDay(announcedDate)}.`,
    },
    data: { kind: 'reminder', circleId: circle.id },
    collapseId: `date-${circle.id}`,
  });
}
