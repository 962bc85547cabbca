/** A revision holds two copies of an issue's content in memory. */
export const REVISION_CALLABLE_OPTIONS = {
  memory: '1GiB',
  concurrency: 8,
  timeoutSeconds: 120,
} as const;

/** Retries for about two days. */
export const REVISION_QUEUE_OPTIONS = {
  ...REVISION_CALLABLE_OPTIONS,
  timeoutSeconds: 1800,
  retryConfig: { maxAttempts: 60, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
  rateLimits: { maxConcurrentDispatches: 50 },
} as const;
