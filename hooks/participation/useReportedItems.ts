import type { Report } from '@inkfold/core/documents/report';
import { groupReports, type ReportedItem } from '@inkfold/core/removal/groupReports';
import { useMemo } from 'react';

import { getReportsSource } from '@/services/queries/moderationSources';

import type { Loadable } from '../data/Loadable';
import { useLiveData } from '../data/useLiveData';

/** For editors. Returns the items whose reports have `status`, the latest reported first. */
export function useReportedItems(
  circleId: string,
  status: Report['status'],
): Loadable<ReportedItem[]> {
  const reports = useLiveData(getReportsSource(circleId, status));
  const data = useMemo(() => reports.data && groupReports(reports.data), [reports.data]);
  return { ...reports, data };
}
