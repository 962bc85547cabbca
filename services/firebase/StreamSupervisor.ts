import { MINUTE_MS } from '@inkfold/core/time/durations';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { Connectivity } from '../Connectivity';
import { REQUEST_TIMEOUT_MS } from './runRequest';

/** A restart discards a partial download, so a slow stream gets this long to complete one. */
const MIN_RESTART_INTERVAL_MS = MINUTE_MS;

/**
 * Opens and closes Firestore's streams. On its own, the SDK reconnects after a backoff of up to
 * 60 s, and waits minutes for a stream that hangs. A stream can hang while the probes succeed,
 * because they use a different connection.
 */
export class StreamSupervisor {
  private lastRestartTime = -Infinity;

  constructor(
    private readonly firestore: Firestore,
    private readonly connectivity: Connectivity,
  ) {
    connectivity.subscribe(() => {
      void (connectivity.isOnline() ? enableNetwork(firestore) : disableNetwork(firestore));
    });
    if (!connectivity.isOnline()) void disableNetwork(firestore);
  }

  /** Listeners and queued writes continue on the new streams. */
  restartStreams(): void {
    const isTooSoon = Date.now() - this.lastRestartTime < MIN_RESTART_INTERVAL_MS;
    if (isTooSoon || !this.connectivity.isOnline()) return;
    this.lastRestartTime = Date.now();
    // The SDK runs both calls in order, on one queue.
    void disableNetwork(this.firestore);
    void enableNetwork(this.firestore);
  }

  /** After each `REQUEST_TIMEOUT_MS` online, calls `onTimeout` and restarts the streams. Returns a function that cancels this. */
  startTimeout(onTimeout: () => void): () => void {
    let timer: ReturnType<typeof setInterval> | undefined;
    const resetTimer = () => {
      clearInterval(timer);
      if (!this.connectivity.isOnline()) return;
      timer = setInterval(() => {
        this.restartStreams();
        onTimeout();
      }, REQUEST_TIMEOUT_MS);
    };
    resetTimer();
    const unsubscribe = this.connectivity.subscribe(resetTimer);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }
}
