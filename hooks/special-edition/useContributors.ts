import {
  listContributorsContract,
  type Contributor,
} from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { useIsFocused } from '@react-navigation/native';

import { useServices } from '@/context/ServicesContext';

import type { Loadable } from '../data/Loadable';
import { useAsyncData } from '../data/useAsyncData';

/** Others' posts cannot be watched, so this reloads when the screen regains focus or a guest joins. */
export function useContributors({ id: circleId, memberCount }: Circle): Loadable<Contributor[]> {
  const { backend } = useServices();
  const isFocused = useIsFocused();
  return useAsyncData(
    isFocused ? ['contributors', circleId, memberCount] : null,
    async () => (await backend.call(listContributorsContract, { circleId })).contributors,
  );
}
