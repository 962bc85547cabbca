import { createHmac } from 'node:crypto';

import type { FunctionServices } from '../services/FunctionServices';

/** Returns the HMAC-SHA256 of `value` in hex. `purpose` keeps hashes of different uses unrelated. */
export function getKeyedHash(
  services: Pick<FunctionServices, 'getHashSecret'>,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', services.getHashSecret()).update(`${purpose}:${value}`).digest('hex');
}
