import { REGION } from '@inkfold/core/appIdentity';
import type { Contract, RequestOf, ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError, type ErrorCode } from '@inkfold/core/errors';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { z } from 'zod';

/** A call by a signed-in user. */
export interface Call<C extends Contract> {
  userId: string;
  request: RequestOf<C>;
}

/** A call that needs no sign-in. */
export interface PublicCall<C extends Contract> {
  request: RequestOf<C>;
  rawRequest: CallableRequest['rawRequest'];
}

export type RuntimeOptions = Pick<
  CallableOptions,
  'memory' | 'concurrency' | 'timeoutSeconds' | 'cpu'
>;

const HTTPS_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
};

function parseRequest<Request extends z.ZodType>(
  schema: Request,
  data: unknown,
): z.output<Request> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const paths = result.error.issues.slice(0, 5).map((issue) => issue.path.join('.') || 'request');
  throw new AppError('invalidInput', `Invalid request fields: ${paths.join(', ')}`);
}

function createEndpoint(
  handle: (call: CallableRequest<unknown>) => Promise<unknown>,
  options: RuntimeOptions,
) {
  return onCall({ region: REGION, ...options }, async (call: CallableRequest<unknown>) => {
    try {
      return await handle(call);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { code, message, params } = error;
      throw new HttpsError(HTTPS_CODES[code] ?? 'failed-precondition', message, { code, params });
    }
  });
}

/** Returns a callable that requires sign-in and parses its input. Export it as `contract.name`. */
export function createCallable<C extends Contract>(
  contract: C,
  handle: (call: Call<C>, rawRequest: CallableRequest['rawRequest']) => Promise<ResponseOf<C>>,
  options: RuntimeOptions = {},
) {
  return createEndpoint(async ({ auth, data, rawRequest }) => {
    if (!auth) throw new AppError('unauthenticated', `${contract.name} requires request.auth`);
    const request = parseRequest<C['request']>(contract.request, data);
    return handle({ userId: auth.uid, request }, rawRequest);
  }, options);
}

export function createPublicCallable<C extends Contract>(
  contract: C,
  handle: (call: PublicCall<C>) => Promise<ResponseOf<C>>,
) {
  return createEndpoint(
    async ({ data, rawRequest }) =>
      handle({ request: parseRequest<C['request']>(contract.request, data), rawRequest }),
    {},
  );
}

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
