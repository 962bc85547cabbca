import { sortByTime } from '@inkfold/core/composition/sortByTime';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { listReportsContract } from '@inkfold/core/contracts/removal';
import type { Report } from '@inkfold/core/documents/report';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { findPrintedItem, type ItemReference } from '@inkfold/core/participation/findPrintedItem';
import { groupReports, limitReportedItems } from '@inkfold/core/removal/groupReports';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { truncateText } from '@inkfold/core/text/truncateText';
import pMap from 'p-map';

import { listEditorIds } from '../circles/memberships';
import type { Database } from '../database/Database';
import { getDocumentsById, listDocuments } from '../database/documents';
import { readByAuthor } from '../database/readByAuthor';
import { readLatestContent } from '../issues/issueParts';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { selectReviewerIds } from './reviewers';

const MAX_DECIDED_REPORT_COUNT = 500;
const MAX_ITEM_COUNT = 100;
const MAX_TITLE_LENGTH = 80;
const READ_CONCURRENCY = 8;

/** Returns the newest reports first. Open ones are read for each reporter, so that nobody's displace another's. */
async function readReports(
  db: Database,
  circleId: string,
  status: Report['status'],
): Promise<Report[]> {
  const query = db.reports.where('circleId', '==', circleId).where('status', '==', status);
  if (status !== 'open') {
    return listDocuments(query.orderBy('createdAt', 'desc').limit(MAX_DECIDED_REPORT_COUNT));
  }
  const snapshotsByReporterId = await readByAuthor(query, {
    authorField: 'reporterId',
    order: ['createdAt', 'desc'],
    authorLimit: MAX_ITEM_COUNT,
  });
  const reports = [...snapshotsByReporterId.values()].flat().map((report) => report.data());
  return sortByTime(reports, ({ createdAt }) => -createdAt);
}

async function readContents(db: Database, issueIds: string[]): Promise<Map<string, IssueContent>> {
  const issues = await getDocumentsById(db.issues, issueIds);
  const entries = await pMap(
    issues.values(),
    async (issue) => [issue.id, await readLatestContent(db, issue)] as const,
    { concurrency: READ_CONCURRENCY },
  );
  return new Map(entries);
}

function describeItem(content: IssueContent | undefined, reference: ItemReference) {
  const item = content && findPrintedItem(content, reference);
  if (!content || !item) return { title: '', authorName: '' };
  const text = item.type === 'post' ? getPostTitle(item, content.language) || item.body : item.text;
  const title = truncateText(text.replace(/\s+/g, ' '), MAX_TITLE_LENGTH);
  return { title, authorName: item.authorName };
}

export async function listReports(
  { db }: FunctionServices,
  { userId, request: { circleId, status } }: Call<typeof listReportsContract>,
): Promise<ResponseOf<typeof listReportsContract>> {
  await requireEditor(db, circleId, userId);
  const [reports, editorIds] = await Promise.all([
    readReports(db, circleId, status),
    listEditorIds(db, circleId),
  ]);
  const visibleReports = reports.filter((report) =>
    selectReviewerIds(editorIds, report.targetAuthorId).includes(userId),
  );
  const groups = groupReports(limitReportedItems(visibleReports, MAX_ITEM_COUNT));

  const issueIds = status === 'removed' ? [] : groups.map(({ issueId }) => issueId);
  const contents = await readContents(db, issueIds);
  return {
    items: groups.map((group) => ({
      ...group,
      ...describeItem(contents.get(group.issueId), { type: group.targetType, id: group.targetId }),
    })),
  };
}
