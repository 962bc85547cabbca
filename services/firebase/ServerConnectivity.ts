import { clamp } from 'es-toolkit/math/clamp';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../Connectivity';

/** A request or listener that has had no response for this long starts the probes. */
const STALL_DELAY_MS = 1500;
const PROBE_INTERVAL_MS = 3000;

/** The server is unreachable if no probe is answered within twice the last latency, in this range. */
const MIN_DEADLINE_MS = 3000;
const MAX_DEADLINE_MS = 10_000;

type Timer = ReturnType<typeof setTimeout>;

export interface PendingResponse {
  /** An upload fills a slow uplink and delays the probes, so they get `MAX_DEADLINE_MS`. */
  isUpload: boolean;
}

/**
 * Online while the device has a network and the server answers. A slow request proves nothing, and
 * the Firestore SDK never reports a stream that hangs, so a stall or a failure only triggers
 * `sendProbe`, whose result decides. Nothing is probed while responses arrive in time.
 */
export class ServerConnectivity implements Connectivity {
  private readonly store = createStore(() => true);
  private readonly pendingResponses = new Set<PendingResponse>();
  private probeTimer: Timer | undefined;
  private deadlineTimer: Timer | undefined;
  private lastProbeTime = 0;
  private latencyMs = 0;
  /** Counts the `reset` calls. The failure of a probe that was sent before one is out of date. */
  private resetCount = 0;

  readonly isOnline = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly device: Connectivity,
    private readonly sendProbe: () => Promise<void>,
  ) {
    this.reset();
    device.subscribe(() => this.reset());
  }

  /** Call it when a request or listener starts to wait for the server, and its result when the wait ends. */
  trackResponse(pending: PendingResponse = { isUpload: false }): () => void {
    this.pendingResponses.add(pending);
    this.scheduleProbe(STALL_DELAY_MS);
    return () => {
      this.pendingResponses.delete(pending);
      this.scheduleProbe(STALL_DELAY_MS);
    };
  }

  /** Probes the server, unless a probe is already waiting for its deadline. */
  reportFailure(): void {
    if (this.isOnline() && this.deadlineTimer === undefined) void this.probeServer();
  }

  /** Timers stop in the background, so an offline state can be hours old when a push wakes the app. */
  async refreshStaleState(): Promise<void> {
    const isStale = Date.now() - this.lastProbeTime > 2 * PROBE_INTERVAL_MS;
    if (isStale && this.device.isOnline()) await this.probeServer();
  }

  /** Assumes that the server is reachable, after it has answered or the network has changed. */
  private reset(): void {
    this.resetCount += 1;
    this.setOnline(this.device.isOnline());
  }

  private setOnline(isOnline: boolean): void {
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
    this.store.setState(isOnline);
    this.scheduleProbe(PROBE_INTERVAL_MS);
  }

  private scheduleProbe(delayMs: number): void {
    const isInDoubt = !this.isOnline() || this.pendingResponses.size > 0;
    if (!isInDoubt || !this.device.isOnline()) {
      clearTimeout(this.probeTimer);
      this.probeTimer = undefined;
      return;
    }
    this.probeTimer ??= setTimeout(() => {
      this.probeTimer = undefined;
      this.scheduleProbe(PROBE_INTERVAL_MS);
      void this.probeServer();
    }, delayMs);
  }

  private getDeadlineMs(): number {
    if ([...this.pendingResponses].some(({ isUpload }) => isUpload)) return MAX_DEADLINE_MS;
    return clamp(2 * this.latencyMs, MIN_DEADLINE_MS, MAX_DEADLINE_MS);
  }

  private async probeServer(): Promise<void> {
    const { resetCount } = this;
    const startTime = Date.now();
    this.lastProbeTime = startTime;
    this.deadlineTimer ??= setTimeout(() => this.setOnline(false), this.getDeadlineMs());
    try {
      await this.sendProbe();
      this.latencyMs = Date.now() - startTime;
      this.reset();
    } catch {
      if (resetCount === this.resetCount) this.setOnline(false);
    }
  }
}
