import { getErrorCode, type ErrorCode } from '@inkfold/core/errors';
import type { Random } from '@inkfold/core/random';

import type { Connectivity } from '@/services/Connectivity';
import type { Unsubscribe } from '@/services/Unsubscribe';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'internal',
  'unauthenticated',
  'rateLimited',
  'publicationInProgress',
];

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}

/** Returns a delay between half and all of an exponentially growing limit. */
export function getBackoffMs(failureCount: number, getRandom: Random = Math.random): number {
  const limitMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return (limitMs * (1 + getRandom())) / 2;
}

/** Runs one `sendPending` at a time: on request, on reconnect, and with backoff after a rejection. */
export class SyncLoop {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;
  private isRunning = false;
  private isRerunRequested = false;

  constructor(
    private readonly connectivity: Connectivity,
    private readonly sendPending: () => Promise<void>,
  ) {}

  start(): Unsubscribe {
    const unsubscribe = this.connectivity.subscribe(() => {
      this.failureCount = 0;
      this.requestRun();
    });
    this.isStarted = true;
    this.requestRun();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      unsubscribe();
    };
  }

  /** Replaces the scheduled run, so repeated calls with `delayMs` debounce. */
  requestRun(delayMs = 0): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.runPass(), delayMs);
  }

  private async runPass(): Promise<void> {
    if (!this.connectivity.isOnline()) return;
    if (this.isRunning) {
      this.isRerunRequested = true;
      return;
    }
    this.isRunning = true;
    this.isRerunRequested = false;
    try {
      await this.sendPending();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
      this.requestRun(getBackoffMs(this.failureCount));
    }
    this.isRunning = false;
    if (this.isRerunRequested) this.requestRun();
  }
}
