import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 30;
const BASE_DELAY_MS = 20;
const MAX_DELAY_MS = 1000;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

function isConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_CODES.includes(error.code)
  );
}

/**
 * Repeats a read followed by a write with a precondition until no other writer intervenes. It takes
 * no locks, so it outperforms a transaction when many callers write one document.
 */
export async function retryOnConflict<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * Math.min(BASE_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS));
    }
  }
}
