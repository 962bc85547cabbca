import { uniq } from 'es-toolkit/array/uniq';

import { applyQuota } from '../composition/applyQuota';
import type { ReportedItem } from '../contracts/removal';
import type { Report } from '../documents/report';
import { getItemKey } from './hideItems';

type ReportGroup = Omit<ReportedItem, 'title' | 'authorName'>;

function createGroup({ id, createdAt, ...report }: Report): ReportGroup {
  const { circleId, issueId, targetType, targetId, status } = report;
  const item = { circleId, issueId, targetType, targetId, status };
  return { ...item, reportId: id, reportedAt: createdAt, reportCount: 0, reasons: [] };
}

function getTargetKey({ targetType, targetId }: Report): string {
  return getItemKey({ type: targetType, id: targetId });
}

/** Returns the reports about at most `itemLimit` items: each reporter's first, then each one's second, and so on. */
export function limitReportedItems(reports: Report[], itemLimit: number): Report[] {
  const { acceptedItems } = applyQuota(
    reports.map((report) => ({ authorId: report.reporterId, key: getTargetKey(report) })),
    { authorLimit: itemLimit, totalLimit: Infinity },
  );
  const itemKeys = new Set(uniq(acceptedItems.map(({ key }) => key)).slice(0, itemLimit));
  return reports.filter((report) => itemKeys.has(getTargetKey(report)));
}

/** Returns one group an item. `reports` must be ordered from newest to oldest; so is the result. */
export function groupReports(reports: Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const key = getTargetKey(report);
    const group = groups.get(key) ?? createGroup(report);
    group.reportCount++;
    if (report.reason !== '' && !group.reasons.includes(report.reason)) {
      group.reasons.push(report.reason);
    }
    groups.set(key, group);
  }
  return [...groups.values()];
}
