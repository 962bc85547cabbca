import type { Language } from '@inkfold/core/primitives';
import type { Request } from 'firebase-functions/https';

import type { Html } from './html';

export interface PageRequest {
  /** The named groups of the route's `path`, still percent-encoded. */
  params: Partial<Record<string, string>>;
  /** The browser's preferred language, or English. */
  language: Language;
  /** Has the parsed `body` of a form or JSON, and `rawBody` for anything else. */
  rawRequest: Request;
}

export interface Page {
  language: Language;
  /** The document's title, and that of a link preview. */
  title: string;
  /** The text of a link preview. */
  description?: string;
  body: Html;
  /** Constant CSS that follows the shared stylesheet. `style` attributes are blocked. */
  stylesheet?: string;
  /** A constant script that runs after `body`. Pass it values in `data-` attributes. */
  script?: string;
}

/**
 * `status` defaults to 200. A redirect has status 303, so that a reload does not repeat a POST.
 * Only a file with `isPublic` may be cached.
 */
export type PageResponse =
  | { kind: 'page'; status?: number; page: Page }
  | { kind: 'redirect'; url: string }
  | { kind: 'json'; status?: number; body: object }
  | { kind: 'file'; contentType: string; bytes: Buffer; isPublic?: boolean };

export interface PageRoute {
  /** A GET route also answers HEAD. It must change nothing, because mail scanners open links. */
  method: 'GET' | 'POST';
  /** Matches the whole path. */
  path: RegExp;
  /** Resolves with null to pass the request to the next route. */
  handle(request: PageRequest): Promise<PageResponse | null>;
}
