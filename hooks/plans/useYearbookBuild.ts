import {
  getYearbookPdfContract,
  type YearbookRequest,
  type YearbookStatus,
} from '@inkfold/core/contracts/pdf';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useAction } from '../data/useAction';
import { usePdfDelivery, type Delivery } from '../issues/usePdfDelivery';
import { useUnsentHiddenItems } from '../participation/useHiddenItems';

const POLL_INTERVAL_MS = 1500;

/** Starts the server's build of `request` and follows it. Remount the caller for another request. */
export function useYearbookBuild(request: YearbookRequest) {
  const { backend } = useServices();
  const { deliverPdf } = usePdfDelivery();
  const listUnsentItems = useUnsentHiddenItems();
  const [build, setBuild] = useState<YearbookStatus | null>(null);

  async function refreshBuild(): Promise<YearbookStatus> {
    const hiddenItems = listUnsentItems();
    const latestBuild = await backend.call(getYearbookPdfContract, { ...request, hiddenItems });
    setBuild(latestBuild);
    return latestBuild;
  }

  const refresh = useAction(refreshBuild, () => setBuild(null));

  async function deliverYearbook(delivery: Delivery) {
    // The stored URL may have expired.
    const latestBuild = await refreshBuild();
    if (latestBuild.status === 'ready') await deliverPdf(latestBuild, delivery);
  }

  const pollBuild = useEffectEvent(() => void refresh.run());
  useEffect(() => {
    if (build?.status !== 'building') return;
    const timer = setTimeout(() => pollBuild(), POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [build]);

  return {
    build,
    refresh,
    sharing: useAction(() => deliverYearbook('share')),
    printing: useAction(() => deliverYearbook('print')),
  };
}
