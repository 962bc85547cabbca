import { AppError, type ErrorCode } from '@inkfold/core/errors';
import { SECOND_MS } from '@inkfold/core/time/durations';
import { FieldValue } from 'firebase-admin/firestore';

import { requireDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from './getKeyedHash';

/** At most `limit` uses for each subject in each fixed window. */
export interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
  /** Defaults to `rateLimited`. */
  errorCode?: ErrorCode;
}

function getWindowEnd(now: number, windowMs: number): number {
  return (Math.floor(now / windowMs) + 1) * windowMs;
}

export function getCounterReference(
  services: FunctionServices,
  { name, windowMs }: RateLimit,
  subject: string,
  now: number,
) {
  const counterId = getKeyedHash(services, name, `${getWindowEnd(now, windowMs)}:${subject}`);
  return services.db.rateLimits.doc(counterId);
}

/**
 * Counts one use by `subject` and returns a function that undoes it. The increment precedes the
 * check, so concurrent calls cannot exceed the limit. Throws `errorCode` past the limit.
 */
export async function consumeRateLimit(
  services: FunctionServices,
  rateLimit: RateLimit,
  subject: string,
): Promise<() => Promise<void>> {
  const { name, limit, windowMs, errorCode = 'rateLimited' } = rateLimit;
  const now = services.getNow();
  const windowEnd = getWindowEnd(now, windowMs);
  const reference = getCounterReference(services, rateLimit, subject, now);
  async function addToCount(delta: number): Promise<void> {
    const fields = { count: FieldValue.increment(delta), deleteAt: windowEnd };
    await reference.set(fields, { merge: true });
  }

  await addToCount(1);
  const { count } = await requireDocument(reference);
  if (count <= limit) return () => addToCount(-1);

  await addToCount(-1);
  throw new AppError(errorCode, `${name} exceeded its limit of ${limit} in ${windowMs} ms`, {
    retryAfterSeconds: Math.ceil((windowEnd - now) / SECOND_MS),
  });
}
