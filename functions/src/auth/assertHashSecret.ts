import { AppError } from '@inkfold/core/errors';
import { logger } from 'firebase-functions/logger';

import { findDocument } from '../database/documents';
import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';
import { retryOnConflict } from '../shared/retryOnConflict';

/**
 * Under another key no address would match the email index, and each sign-in would create an empty
 * account. The first call stores the key's fingerprint, and each later one compares with it.
 */
export async function assertHashSecret(services: FunctionServices): Promise<void> {
  const reference = services.db.secretFingerprints.doc('HASH_SECRET');
  const fingerprint = getKeyedHash(services, 'fingerprint', 'HASH_SECRET');
  const storedFingerprint = await retryOnConflict(async () => {
    const stored = await findDocument(reference);
    if (!stored) await reference.create({ fingerprint });
    return stored?.fingerprint ?? fingerprint;
  });
  if (storedFingerprint === fingerprint) return;

  const message = `HASH_SECRET does not match ${reference.path}; restore its previous value`;
  logger.error(message);
  throw new AppError('signInUnavailable', message);
}
