import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getCirclePath } from '@/state/storage/storagePaths';

import { useAsyncData } from '../data/useAsyncData';

/** Remembers that the user has dismissed a circle's card. It returns when `version` changes. */
export function useDismissal(circleId: string, cardId: string, version: string) {
  const { storage } = useServices();
  const key = `${getCirclePath(useSession().userId, circleId)}/dismissals/${cardId}`;
  const storedVersion = useAsyncData(['storedItem', key], () => storage.getItem(key)).data;
  const [dismissedVersions, setDismissedVersions] = useState<Record<string, string>>({});
  return {
    /** Also true while loading, so that a dismissed card does not flash. */
    isDismissed:
      storedVersion === undefined || (dismissedVersions[key] ?? storedVersion) === version,
    dismiss() {
      setDismissedVersions({ ...dismissedVersions, [key]: version });
      storage
        .setItem(key, version)
        .catch((error: unknown) => console.warn(`Saving ${key} failed`, error));
    },
  };
}
