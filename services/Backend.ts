import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';

export interface Backend {
  /** Invokes a callable function. Rejects with an `AppError`. */
  call<C extends Contract>(contract: C, request: RequestInput<C>): Promise<ResponseOf<C>>;
}
