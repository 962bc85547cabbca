import type { Contract } from '@inkfold/core/contracts/Contract';
import type { z } from 'zod';

import { createCallable, type Call, type RuntimeOptions } from './createCallable';

/** Returns a callable for a contract with an empty response, whose handler returns nothing. */
export function createCommand<Request extends z.ZodType>(
  contract: Contract<Request, z.ZodType<Record<string, never>>>,
  handle: (call: Call<Contract<Request>>) => Promise<void>,
  options: RuntimeOptions = {},
) {
  return createCallable(
    contract,
    async (call) => {
      await handle(call);
      return {};
    },
    options,
  );
}
