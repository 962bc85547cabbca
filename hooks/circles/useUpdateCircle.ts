import { updateCircleContract } from '@inkfold/core/contracts/circles';
import type { RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';

import { useServices } from '@/context/ServicesContext';

type CircleChanges = Omit<RequestInput<typeof updateCircleContract>, 'circleId'>;

export function useUpdateCircle(
  circleId: string,
): (changes: CircleChanges) => Promise<ResponseOf<typeof updateCircleContract>> {
  const { backend } = useServices();
  return (changes) => backend.call(updateCircleContract, { circleId, ...changes });
}
