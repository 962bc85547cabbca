import { listReportsContract, type ReportedItem } from '@inkfold/core/contracts/removal';
import type { Report } from '@inkfold/core/documents/report';

import { useServices } from '@/context/ServicesContext';

import { useUser } from '../account/useUser';
import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

/** For editors. Follows the items whose reports have `status`. A null `circleId` loads nothing. */
export function useReportedItems(
  circleId: string | null,
  status: Report['status'],
): Loadable<ReportedItem[]> {
  const { backend } = useServices();
  const reportRevision = useUser().data?.reportRevision;
  const queryKey = [listReportsContract.name, circleId, status, reportRevision];
  return useAsyncData(circleId === null ? null : queryKey, async () =>
    circleId === null ? [] : (await backend.call(listReportsContract, { circleId, status })).items,
  );
}
