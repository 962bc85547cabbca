import { timingSafeEqual } from 'node:crypto';

import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

/** 128 bits in hex. */
const SIGNATURE_LENGTH = 32;

type TokenPurpose = 'readerLink' | 'issueLink';

export interface IssueLinkFields {
  readerId: string;
  issueId: string;
  expiresAt: number;
}

/** Returns `fields` and their signature, joined by dots. No field may contain a dot. */
function createToken(services: FunctionServices, purpose: TokenPurpose, fields: string[]): string {
  const payload = fields.join('.');
  return `${payload}.${getKeyedHash(services, purpose, payload).slice(0, SIGNATURE_LENGTH)}`;
}

/** Returns the fields of `token`, or none if its signature is wrong. */
function parseToken(services: FunctionServices, purpose: TokenPurpose, token: string): string[] {
  const fields = token.split('.').slice(0, -1);
  const expected = Buffer.from(createToken(services, purpose, fields));
  const actual = Buffer.from(token);
  return expected.length === actual.length && timingSafeEqual(expected, actual) ? fields : [];
}

/** Returns the path of the reader's own page. Its actions lie below it. */
export function getReaderPath(services: FunctionServices, readerId: string): string {
  return `/reader/${createToken(services, 'readerLink', [readerId])}`;
}

export function getReaderUrls(services: FunctionServices, readerId: string) {
  const pageUrl = `${services.getLinkSettings().origin}${getReaderPath(services, readerId)}`;
  return { pageUrl, unsubscribeUrl: `${pageUrl}/unsubscribe` };
}

export function parseReaderToken(services: FunctionServices, token: string): string | null {
  return parseToken(services, 'readerLink', token)[0] ?? null;
}

export function getIssueUrl(
  services: FunctionServices,
  { readerId, issueId, expiresAt }: IssueLinkFields,
): string {
  const token = createToken(services, 'issueLink', [readerId, issueId, String(expiresAt)]);
  return `${services.getLinkSettings().origin}/issue/${token}`;
}

export function parseIssueToken(services: FunctionServices, token: string): IssueLinkFields | null {
  const [readerId, issueId, expiresAt] = parseToken(services, 'issueLink', token);
  return readerId && issueId ? { readerId, issueId, expiresAt: Number(expiresAt) } : null;
}
