import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const BACKOFF = { retries: 29, minTimeout: 15, maxTimeout: 500, randomize: true };
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** A precondition that the caller checked itself has failed. `runTransaction` does not retry it. */
export class ConflictError extends Error {
  readonly code = GrpcStatus.FAILED_PRECONDITION;
}

/**
 * Repeats a read followed by a write with a precondition until no other writer intervenes. It takes
 * no locks, so it outperforms a transaction when many callers write one document.
 */
export function retryOnConflict<Result>(
  readAndWrite: (attemptNumber: number) => Promise<Result>,
): Promise<Result> {
  return pRetry(readAndWrite, {
    ...BACKOFF,
    shouldRetry: ({ error }) => 'code' in error && CONFLICT_CODES.includes(error.code),
  });
}
