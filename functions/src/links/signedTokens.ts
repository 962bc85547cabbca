import { timingSafeEqual } from 'node:crypto';

import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

/** 128 bits in hex. */
const SIGNATURE_LENGTH = 32;

type TokenPurpose = 'readerLink' | 'issueLink' | 'reportLink';

/** Returns `fields` and their signature, joined by dots. No field may contain a dot. */
export function createToken(
  services: FunctionServices,
  purpose: TokenPurpose,
  fields: string[],
): string {
  const payload = fields.join('.');
  return `${payload}.${getKeyedHash(services, purpose, payload).slice(0, SIGNATURE_LENGTH)}`;
}

/** Returns the fields of `token`, or none if its signature is wrong. */
export function parseToken(
  services: FunctionServices,
  purpose: TokenPurpose,
  token: string,
): string[] {
  const fields = token.split('.').slice(0, -1);
  const expected = Buffer.from(createToken(services, purpose, fields));
  const actual = Buffer.from(token);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? fields : [];
}
