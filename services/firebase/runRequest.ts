import { AppError } from '@inkfold/core/errors';

import type { Connectivity } from '../Connectivity';
import { toAppError } from './toAppError';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Runs a network request that always settles: the SDK's own writes never do while offline. */
export async function runRequest<Result>(
  connectivity: Connectivity,
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!connectivity.isOnline()) throw new AppError('offline', 'The device has no connection');
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw toAppError(error);
  } finally {
    clearTimeout(timer);
  }
}
