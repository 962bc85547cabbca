import type { createCircleContract } from '@inkfold/core/contracts/circles';
import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import { getNextPublishTime } from '@inkfold/core/time/schedule';

import type { FunctionServices } from '../services/FunctionServices';
import type { Call } from '../shared/createCallable';
import { addCircle } from './addCircle';

export function createCircle(
  services: FunctionServices,
  { userId, request: { circleId, ...fields } }: Call<typeof createCircleContract>,
): Promise<ResponseOf<typeof createCircleContract>> {
  return addCircle(services, {
    circleId,
    userId,
    publishAt: getNextPublishTime(fields, services.getNow()),
    fields: {
      ...fields,
      isSpecialEdition: false,
      canMembersInvite: fields.kind === 'family' || fields.kind === 'friends',
    },
  });
}
