import { listReportsContract, type ReportedItem } from '@inkfold/core/contracts/removal';
import type { Report } from '@inkfold/core/documents/report';

import { useServices } from '@/context/ServicesContext';

import { useUser } from '../account/useUser';
import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

/** For editors. Returns the items whose reports have `status`, and follows each report and decision. */
export function useReportedItems(
  circleId: string,
  status: Report['status'],
): Loadable<ReportedItem[]> {
  const { backend } = useServices();
  const reportRevision = useUser().data?.reportRevision;
  return useAsyncData([listReportsContract.name, circleId, status, reportRevision], async () => {
    const { items } = await backend.call(listReportsContract, { circleId, status });
    return items;
  });
}
