import type { ReportedItem } from '../contracts/removal';
import type { Report } from '../documents/report';

type ReportGroup = Omit<ReportedItem, 'title' | 'authorName'>;

function createGroup({ id, createdAt, ...report }: Report): ReportGroup {
  const { circleId, issueId, targetType, targetId, status } = report;
  const item = { circleId, issueId, targetType, targetId, status };
  return { ...item, reportId: id, reportedAt: createdAt, reportCount: 0, reasons: [] };
}

/** Returns one group an item. `reports` must be ordered from newest to oldest; so is the result. */
export function groupReports(reports: Report[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of reports) {
    const key = `${report.targetType}/${report.targetId}`;
    const group = groups.get(key) ?? createGroup(report);
    group.reportCount++;
    if (report.reason !== '' && !group.reasons.includes(report.reason)) {
      group.reasons.push(report.reason);
    }
    groups.set(key, group);
  }
  return [...groups.values()];
}
