import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';

import { useServices } from '@/context/ServicesContext';

import { useAsyncData } from './useAsyncData';
import type { Loadable } from './useLiveData';

/** Loads the response of a callable that only reads. With a null `request` it calls nothing. */
export function useCallable<C extends Contract>(
  contract: C,
  request: RequestInput<C> | null,
): Loadable<ResponseOf<C> | undefined> {
  const { backend } = useServices();
  const key = request === null ? null : JSON.stringify([contract.name, request]);
  return useAsyncData(key, async () =>
    request === null ? undefined : backend.call(contract, request),
  );
}
