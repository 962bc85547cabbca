import type { Report } from '../documents/report';

/** All reports on one item. One decision resolves them all. */
export interface ReportedItem {
  latestReport: Report;
  reportCount: number;
  /** The distinct reasons that are not empty. */
  reasons: string[];
}

/** `reports` must be ordered from newest to oldest; so is the result. */
export function groupReports(reports: Report[]): ReportedItem[] {
  const items = new Map<string, ReportedItem>();
  for (const report of reports) {
    const key = `${report.targetType}/${report.targetId}`;
    const item = items.get(key) ?? { latestReport: report, reportCount: 0, reasons: [] };
    item.reportCount++;
    if (report.reason !== '' && !item.reasons.includes(report.reason))
      item.reasons.push(report.reason);
    items.set(key, item);
  }
  return [...items.values()];
}
