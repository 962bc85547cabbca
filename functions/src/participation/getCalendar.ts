import { listPostDates, listProfileDates } from '@inkfold/core/calendar/CircleDate';
import { planIssues } from '@inkfold/core/calendar/IssuePlan';
import type { getCalendarContract } from '@inkfold/core/contracts/calendar';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';

import { readMembers } from '../circles/readMembers';
import { requireOpenWeeklyIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireMember } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { listEventPosts, readMigratedHistory } from './readCalendar';

type Contract = typeof getCalendarContract;

export async function getCalendar(
  { db, getNow }: FunctionServices,
  { userId, request: { circleId } }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  const { circle } = await requireMember(db, circleId, userId);
  const { startDate } = planIssues(circle, requireOpenWeeklyIssue(circle), getNow());
  const [members, eventPosts, { printedDates }] = await Promise.all([
    readMembers(db, circleId),
    listEventPosts(db, circle, startDate),
    readMigratedHistory(db, circle),
  ]);
  return {
    dates: [...listProfileDates(members), ...listPostDates(eventPosts, circle.language)],
    printedDates,
  };
}
