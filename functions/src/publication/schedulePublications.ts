import { enqueueIssueTasks } from '../issues/enqueueIssueTasks';
import type { FunctionServices } from '../services/FunctionServices';
import { publishIssueTask } from './publishIssue';

/** Enqueues each due issue, and each published one whose task failed before its announcement. */
export async function schedulePublications(services: FunctionServices): Promise<void> {
  const { issues } = services.db;
  const unannouncedIssues = issues.where('isAnnouncementPending', '==', true).select('publishAt');
  const dueIssues = issues
    .where('status', '==', 'open')
    .where('publishAt', '<=', new Date(services.getNow()))
    .orderBy('publishAt')
    .select('publishAt');
  await enqueueIssueTasks(services, publishIssueTask, unannouncedIssues);
  await enqueueIssueTasks(services, publishIssueTask, dueIssues);
}
