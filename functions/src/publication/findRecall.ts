import { getDateInYear, getYear } from '@inkfold/core/calendar/yearlyDates';
import { composeRecall } from '@inkfold/core/composition/composeRecall';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Recall } from '@inkfold/core/issue/IssueContent';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import { WEEK_MS } from '@inkfold/core/time/durations';
import { getInstant } from '@inkfold/core/time/zonedTime';

import { listDocuments } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';
import type { FunctionServices } from '../services/FunctionServices';

/** Returns "one year ago today" from the issue nearest to one year before `date`. */
export async function findRecall(
  { db, getNow }: FunctionServices,
  circle: Circle,
  date: string,
): Promise<Recall | null> {
  const targetDate = getDateInYear(date, getYear(date) - 1);
  const targetTime = getInstant(targetDate, circle.publishHour, circle.timeZone);
  // Half the interval, so that consecutive issues do not recall the same one.
  const maxDistanceMs = (circle.intervalWeekCount * WEEK_MS) / 2;
  const issues = await listDocuments(
    db.issues
      .where('circleId', '==', circle.id)
      .where('status', '==', 'published')
      .where('publishAt', '>=', new Date(targetTime - maxDistanceMs))
      .where('publishAt', '<', new Date(targetTime + maxDistanceMs)),
  );
  const [issue] = issues.sort(
    (first, second) =>
      Math.abs(first.publishAt - targetTime) - Math.abs(second.publishAt - targetTime),
  );
  if (!issue) return null;
  const content = await readIssueContent(db, issue);
  return composeRecall(content, arePhotosExpired(circle, issue.publishAt, getNow()));
}
