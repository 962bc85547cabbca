import { AppError, isConnectionError } from '@inkfold/core/errors';

import type { Connectivity } from '../Connectivity';
import type { ServerConnectivity } from './ServerConnectivity';
import { toAppError } from './toAppError';

export const REQUEST_TIMEOUT_MS = 20_000;

/** A request in flight survives an outage that is shorter than this. */
const OFFLINE_GRACE_MS = 3000;

interface RequestOptions {
  timeoutMs?: number;
  isUpload?: boolean;
}

/** Calls `onError` after `timeoutMs`, or once the app has been offline for `OFFLINE_GRACE_MS`. Returns a function that cancels both. */
function startTimeouts(
  connectivity: Connectivity,
  timeoutMs: number,
  onError: (error: AppError) => void,
): () => void {
  const rejectAfter = (delayMs: number, code: 'offline' | 'timeout') =>
    setTimeout(() => onError(new AppError(code, `No response within ${delayMs} ms`)), delayMs);
  const requestTimer = rejectAfter(timeoutMs, 'timeout');
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = connectivity.subscribe(() => {
    clearTimeout(offlineTimer);
    if (!connectivity.isOnline()) offlineTimer = rejectAfter(OFFLINE_GRACE_MS, 'offline');
  });
  return () => {
    clearTimeout(requestTimer);
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}

/** Runs a network request that always settles: the SDK's own writes never do while offline. */
export async function runRequest<Result>(
  connectivity: ServerConnectivity,
  sendRequest: () => Promise<Result>,
  { timeoutMs = REQUEST_TIMEOUT_MS, isUpload = false }: RequestOptions = {},
): Promise<Result> {
  if (!connectivity.isOnline()) await connectivity.refreshStaleState();
  if (!connectivity.isOnline()) throw new AppError('offline', 'The server is unreachable');

  const stopTracking = connectivity.trackResponse({ isUpload });
  let cancelTimeouts = () => {};
  try {
    return await new Promise<Result>((resolve, reject) => {
      cancelTimeouts = startTimeouts(connectivity, timeoutMs, reject);
      sendRequest().then(resolve, reject);
    });
  } catch (error) {
    const appError = toAppError(error);
    if (isConnectionError(appError)) connectivity.reportFailure();
    throw appError;
  } finally {
    cancelTimeouts();
    stopTracking();
  }
}
