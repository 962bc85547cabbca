import type { Circle } from '@inkfold/core/documents/circle';
import { getPaperSize } from '@inkfold/core/getPaperSize';
import type { Language } from '@inkfold/core/primitives';

import { requireDocument } from '../database/documents';
import { html, type Html } from '../links/html';
import type { PageRequest, PageResponse } from '../links/PageRoute';
import { storeIssuePdf } from '../pdf/issuePdf';
import { retryWhileStale } from '../pdf/storePdf';
import type { FunctionServices } from '../services/FunctionServices';

const TEXTS = {
  en: { read: 'Read the edition', largePrint: 'Read in Large Print' },
  de: { read: 'Ausgabe lesen', largePrint: 'In Großdruck lesen' },
} satisfies Record<Language, unknown>;

/** `path` is a route that calls `redirectToEditionPdf`. */
export function renderPdfLinks(path: string, language: Language): Html {
  const texts = TEXTS[language];
  return html`<a class="button" href="${path}">${texts.read}</a>
    <a class="button secondary" href="${path}?largePrint">${texts.largePrint}</a>`;
}

/** Redirects to the PDF of the current revision. Resolves with null before publication. */
export async function redirectToEditionPdf(
  services: FunctionServices,
  circle: Circle,
  { rawRequest }: PageRequest,
): Promise<PageResponse | null> {
  const issueId = circle.latestIssue?.id;
  if (!issueId) return null;
  const region = rawRequest.acceptsLanguages()[0]?.split('-')[1]?.toUpperCase();
  const options = {
    paperSize: getPaperSize(region),
    isLargePrint: 'largePrint' in rawRequest.query,
  };
  const key = await retryWhileStale(async () => {
    const issue = await requireDocument(services.db.issues.doc(issueId));
    return storeIssuePdf(services, { circle, issue, copy: null }, options);
  });
  return { kind: 'redirect', url: await services.mediaStore.getUrl(key) };
}
