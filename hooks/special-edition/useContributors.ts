import {
  listContributorsContract,
  type Contributor,
} from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { useIsFocused } from '@react-navigation/native';

import { useServices } from '@/context/ServicesContext';

import { useAsyncData } from '../data/useAsyncData';
import type { Loadable } from '../data/useLiveData';
import { useRetryOnReconnect } from '../data/useRetryOnReconnect';

/** Others' posts cannot be watched, so this reloads when the screen regains focus or a guest joins. */
export function useContributors({ id: circleId, memberCount }: Circle): Loadable<Contributor[]> {
  const { backend } = useServices();
  const key = useIsFocused() ? `${circleId}:${memberCount}` : null;
  const contributors = useAsyncData(
    key,
    async () => (await backend.call(listContributorsContract, { circleId })).contributors,
  );
  useRetryOnReconnect(contributors);
  return contributors;
}
