import type { Circle } from '@inkfold/core/documents/circle';
import { AppError, getErrorCode } from '@inkfold/core/errors';

import { redirectToEditionPdf } from '../guests/editionPdf';
import { renderGuestPage } from '../guests/renderGuestPage';
import { submitForm } from '../guests/submitForm';
import type { PageRequest, PageResponse, PageRoute } from '../links/PageRoute';
import { FONT_ROUTE } from '../links/paperLook';
import { renderExpiredPage, renderLandingPage } from '../links/renderLandingPage';
import { getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { getBrowserGuestId } from '../shared/browserGuestId';
import { lookUpLink, type InviteLink } from './lookUpLink';
import { renderGiftPage } from './renderGiftPage';

const JOIN_PATH = /^\/join\/(?<code>[^/]+)\/?$/;

function getExpiredResponse({ language }: PageRequest): PageResponse {
  return { kind: 'page', status: 410, page: renderExpiredPage(language) };
}

/** Past the rate limit every code counts as unknown, so that the answer reveals nothing. */
async function readLink(services: FunctionServices, request: PageRequest): Promise<InviteLink> {
  try {
    return await lookUpLink(services, request);
  } catch (error) {
    if (getErrorCode(error) !== 'rateLimited') throw error;
    return { kind: 'unknown' };
  }
}

/** An unknown code falls through to the landing page that names no paper. */
async function serveInvitation(
  services: FunctionServices,
  request: PageRequest,
): Promise<PageResponse | null> {
  const { language } = request;
  const settings = services.getLinkSettings();
  const link = await readLink(services, request);
  switch (link.kind) {
    case 'unknown':
      return null;
    case 'expired':
      return getExpiredResponse(request);
    case 'member':
      return { kind: 'page', page: renderLandingPage(link.code, language, settings, link.circle) };
    case 'guest':
      return { kind: 'page', page: await renderGuestPage(services, link, language) };
    case 'gift':
      return { kind: 'page', page: renderGiftPage(link, language, settings) };
  }
}

function serveContribution(services: FunctionServices, request: PageRequest) {
  return submitForm(services, request, async ({ token }) => {
    const link = await lookUpLink(services, request);
    if (link.kind !== 'guest') {
      throw new AppError('inviteExpired', `link.kind must be guest, got ${link.kind}`);
    }
    const guestId = getBrowserGuestId(services, token);
    return { circleId: link.circle.id, guestId, code: link.code };
  });
}

/** Calls `serve` only for the current gift code of a published edition. */
function createGiftRoute(
  services: FunctionServices,
  name: string,
  serve: (circle: Circle, request: PageRequest) => Promise<PageResponse | null>,
): PageRoute {
  return {
    method: 'GET',
    path: new RegExp(`^/gift/(?<code>\\w+)/${name}$`),
    async handle(request) {
      const link = await readLink(services, request);
      if (link.kind !== 'gift' || !link.circle.latestIssue) return getExpiredResponse(request);
      return serve(link.circle, request);
    },
  };
}

/** The pages of invite, guest and gift codes. */
export function createInvitationRoutes(services: FunctionServices): PageRoute[] {
  return [
    FONT_ROUTE,
    { method: 'GET', path: JOIN_PATH, handle: (request) => serveInvitation(services, request) },
    { method: 'POST', path: JOIN_PATH, handle: (request) => serveContribution(services, request) },
    createGiftRoute(services, 'pdf', (circle, request) =>
      redirectToEditionPdf(services, circle, request),
    ),
    createGiftRoute(services, 'cover', async ({ id, coverPhoto }) => {
      if (!coverPhoto) return null;
      const bytes = await services.mediaStore.getBytes(getRenditionKey(id, coverPhoto.key, 1040));
      return bytes && { kind: 'file', contentType: 'image/jpeg', bytes };
    }),
  ];
}
