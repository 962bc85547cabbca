import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from './getKeyedHash';

const ID_PREFIX = 'browserGuest-';
const HASH_LENGTH = 32;

/** Returns the id for the token of a private link. The token itself is stored nowhere. */
export function getBrowserGuestId(services: FunctionServices, token: string): string {
  return ID_PREFIX + getKeyedHash(services, 'browserGuest', token).slice(0, HASH_LENGTH);
}

/** Returns whether `authorId` belongs to a guest without an account. */
export function isBrowserGuestId(authorId: string): boolean {
  return authorId.startsWith(ID_PREFIX);
}
