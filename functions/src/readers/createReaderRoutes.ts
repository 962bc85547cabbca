import type { Language } from '@inkfold/core/primitives';

import { findDocument } from '../database/documents';
import type { PageRequest, PageResponse, PageRoute } from '../links/PageRoute';
import { storeIssuePdf } from '../pdf/issuePdf';
import { retryWhileStale } from '../pdf/storePdf';
import type { FunctionServices } from '../services/FunctionServices';
import { readIssueSource } from './createIssueMail';
import { confirmReader, deleteRefusal, getRefusalsQuery, unsubscribeReader } from './readerConsent';
import { getReaderPath, parseIssueToken, parseReaderToken } from './readerLinks';
import type { ReaderPageName } from './readerPageTexts';
import { findReader, listReaders, selectActiveReaders } from './readerRecords';
import { renderReaderPage } from './renderReaderPage';

const ACTIONS = { confirm: confirmReader, unsubscribe: unsubscribeReader, allow: deleteRefusal };

/** Returns null if the reader or their circle is gone. A circle's readers are deleted after it. */
async function findSubscription(services: FunctionServices, readerId: string) {
  const reader = await findReader(services, readerId);
  const circle = reader && (await findDocument(services.db.circles.doc(reader.circleId)));
  return reader && circle && { reader, circle };
}

/** Renders the page for the reader's current state. */
async function getReaderPage(
  services: FunctionServices,
  readerId: string,
  language: Language,
  isUnsubscribing: boolean,
) {
  const path = getReaderPath(services, readerId);
  const subscription = await findSubscription(services, readerId);
  if (!subscription) {
    const refusals = await getRefusalsQuery(services, readerId).get();
    return renderReaderPage(refusals.empty ? 'unlisted' : 'refused', language, { path });
  }
  const { reader, circle } = subscription;
  const renderState = (name: ReaderPageName) =>
    renderReaderPage(name, language, { path, paper: circle });
  if (isUnsubscribing) return renderState('unsubscribing');
  if (reader.confirmedAt === null) return renderState('unconfirmed');
  const activeReaders = selectActiveReaders(circle, await listReaders(services, circle.id));
  return renderState(activeReaders.some(({ id }) => id === readerId) ? 'confirmed' : 'paused');
}

/** Runs `performAction`, if any, and answers with a page: RFC 8058 forbids a redirect. */
async function serveReaderPage(
  services: FunctionServices,
  { params, language }: PageRequest,
  performAction?: (services: FunctionServices, readerId: string) => Promise<void>,
): Promise<PageResponse> {
  const readerId = parseReaderToken(services, params.token ?? '');
  if (!readerId) return { kind: 'page', status: 404, page: renderReaderPage('unlisted', language) };
  await performAction?.(services, readerId);
  const isUnsubscribing = params.action === 'unsubscribe';
  return { kind: 'page', page: await getReaderPage(services, readerId, language, isUnsubscribing) };
}

/** Redirects to the PDF of the issue's current revision, which lacks what has been removed. */
async function serveIssue(
  services: FunctionServices,
  { params, language }: PageRequest,
): Promise<PageResponse> {
  const link = parseIssueToken(services, params.token ?? '');
  const isValid = link !== null && services.getNow() < link.expiresAt;
  const subscription = isValid && (await findSubscription(services, link.readerId));
  if (!subscription) {
    return { kind: 'page', status: 404, page: renderReaderPage('expiredIssue', language) };
  }
  const { reader } = subscription;
  const key = await retryWhileStale(async () =>
    storeIssuePdf(services, await readIssueSource(services.db, reader, link.issueId), reader),
  );
  return { kind: 'redirect', url: await services.mediaStore.getUrl(key) };
}

export function createReaderRoutes(services: FunctionServices): PageRoute[] {
  return [
    {
      method: 'GET',
      path: /^\/reader\/(?<token>[^/]+)(\/(?<action>\w*))?$/,
      handle: (request) => serveReaderPage(services, request),
    },
    ...Object.entries(ACTIONS).map(([name, performAction]): PageRoute => ({
      method: 'POST',
      path: new RegExp(`^/reader/(?<token>[^/]+)/${name}$`),
      handle: (request) => serveReaderPage(services, request, performAction),
    })),
    {
      method: 'GET',
      path: /^\/issue\/(?<token>[^/]+)$/,
      handle: (request) => serveIssue(services, request),
    },
  ];
}
