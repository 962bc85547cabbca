import { AppError } from '@inkfold/core/errors';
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
}

/**
 * Counts one use by `subject` and returns a function that undoes it. The increment precedes the
 * check, so concurrent calls cannot exceed the limit. Throws `rateLimited` past the limit.
 */
export async function consumeRateLimit(
  services: FunctionServices,
  { name, limit, windowMs }: RateLimit,
  subject: string,
): Promise<() => Promise<void>> {
  const now = services.getNow();
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const counterId = getKeyedHash(services, name, `${windowEnd}:${subject}`);
  const reference = services.db.rateLimits.doc(counterId);
  async function addToCount(delta: number): Promise<void> {
    const fields = { count: FieldValue.increment(delta), deleteAt: windowEnd };
    await reference.set(fields, { merge: true });
  }

  await addToCount(1);
  const { count } = await requireDocument(reference);
  if (count <= limit) return () => addToCount(-1);

  await addToCount(-1);
  throw new AppError('rateLimited', `${name} exceeded its limit of ${limit} in ${windowMs} ms`, {
    retryAfterSeconds: Math.ceil((windowEnd - now) / SECOND_MS),
  });
}
