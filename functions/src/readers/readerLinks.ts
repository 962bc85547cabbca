import { createToken, parseToken } from '../links/signedTokens';
import type { FunctionServices } from '../services/FunctionServices';

export interface IssueLinkFields {
  readerId: string;
  issueId: string;
  expiresAt: number;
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
