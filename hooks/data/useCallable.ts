import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';

import { useServices } from '@/context/ServicesContext';

import type { Loadable } from './Loadable';
import { useAsyncData } from './useAsyncData';

/** Loads the response of a callable that only reads. With a null `request` it calls nothing. */
export function useCallable<C extends Contract>(
  contract: C,
  request: RequestInput<C> | null,
): Loadable<ResponseOf<C> | undefined> {
  const { backend } = useServices();
  return useAsyncData(request === null ? null : [contract.name, request], async () =>
    request === null ? undefined : backend.call(contract, request),
  );
}
