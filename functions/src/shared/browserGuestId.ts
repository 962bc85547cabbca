import { BROWSER_GUEST_ID_PREFIX } from '@inkfold/core/documents/user';

import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from './getKeyedHash';

const HASH_LENGTH = 32;

/** Returns the id for the token of a private link. The token itself is stored nowhere. */
export function getBrowserGuestId(services: FunctionServices, token: string): string {
  return (
    BROWSER_GUEST_ID_PREFIX + getKeyedHash(services, 'browserGuest', token).slice(0, HASH_LENGTH)
  );
}
