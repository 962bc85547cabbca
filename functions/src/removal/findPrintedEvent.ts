import type { Issue } from '@inkfold/core/documents/issue';
import { listIssueItems } from '@inkfold/core/issue/walkIssueContent';

import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { readIssueContent } from '../issues/issueParts';

/** An event names no issue, so this reads the circle's issues, latest first, until one prints it. */
export async function findPrintedEvent(
  db: Database,
  circleId: string,
  eventId: string,
): Promise<{ authorId: string; issue: Issue } | null> {
  const issues = await listDocuments(
    db.issues
      .where('circleId', '==', circleId)
      .where('status', '==', 'published')
      .orderBy('number', 'desc'),
  );
  for (const issue of issues) {
    const items = listIssueItems(await readIssueContent(db, issue));
    const item = items.find(({ type, id }) => type === 'event' && id === eventId);
    if (item) return { authorId: item.authorId, issue };
  }
  return null;
}
