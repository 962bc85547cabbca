import { AppError, getErrorCode } from '@inkfold/core/errors';

import type { PageRequest, PageResponse, PageRoute } from '../links/PageRoute';
import { renderExpiredPage } from '../links/renderLandingPage';
import { getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import { getBrowserGuestId } from '../shared/browserGuestId';
import { TOKEN_PATTERN } from './contributionForm';
import { findContribution, type Contribution } from './contributionRecords';
import { redirectToEditionPdf } from './editionPdf';
import { getPrivatePath } from './renderForm';
import { getContributionState, renderPrivatePage, renderWithdrawnPage } from './renderPrivatePage';
import { submitForm } from './submitForm';
import { withdrawContribution } from './withdrawContribution';

function createPathPattern(suffix: string): RegExp {
  return new RegExp(`^/guest/(?<token>${TOKEN_PATTERN})${suffix}$`);
}

function getToken({ params }: PageRequest): string {
  return params.token ?? '';
}

/** Answers with the page for an expired link if the guest is gone, or `serve` resolves with null. */
function createReadRoute(
  services: FunctionServices,
  suffix: string,
  serve: (contribution: Contribution, request: PageRequest) => Promise<PageResponse | null>,
): PageRoute {
  return {
    method: 'GET',
    path: createPathPattern(suffix),
    async handle(request) {
      const guestId = getBrowserGuestId(services, getToken(request));
      const contribution = await findContribution(services.db, guestId);
      const response = contribution && (await serve(contribution, request));
      return response ?? { kind: 'page', status: 404, page: renderExpiredPage(request.language) };
    },
  };
}

function serveEdit(services: FunctionServices, request: PageRequest): Promise<PageResponse> {
  return submitForm(services, request, async () => {
    const guestId = getBrowserGuestId(services, getToken(request));
    const contribution = await findContribution(services.db, guestId);
    if (!contribution) throw new AppError('notFound', `guestId ${guestId} does not exist`);
    return { circleId: contribution.circle.id, guestId, code: null };
  });
}

async function serveWithdrawal(
  services: FunctionServices,
  request: PageRequest,
): Promise<PageResponse> {
  const token = getToken(request);
  try {
    await withdrawContribution(services, getBrowserGuestId(services, token));
    return { kind: 'page', page: renderWithdrawnPage(request.language) };
  } catch (error) {
    if (getErrorCode(error) !== 'issueClosed') throw error;
    // The private page says that the edition is going to press.
    return { kind: 'redirect', url: getPrivatePath(token) };
  }
}

/** The routes of a browser guest's private link. */
export function createGuestRoutes(services: FunctionServices): PageRoute[] {
  return [
    createReadRoute(services, '', async (contribution, request) => ({
      kind: 'page',
      page: await renderPrivatePage(services, contribution, getToken(request), request.language),
    })),
    createReadRoute(services, '/photos/(?<key>\\w+)', async ({ post }, { params }) => {
      const key = post.photoKeys.find((photoKey) => photoKey === params.key);
      if (!key) return null;
      const bytes = await services.mediaStore.getBytes(getRenditionKey(post.circleId, key, 520));
      return bytes && { kind: 'file', contentType: 'image/jpeg', bytes };
    }),
    createReadRoute(services, '/pdf', async (contribution, request) =>
      getContributionState(contribution, services.getNow()) === 'published'
        ? redirectToEditionPdf(services, contribution.circle, request)
        : null,
    ),
    {
      method: 'POST',
      path: createPathPattern(''),
      handle: (request) => serveEdit(services, request),
    },
    {
      method: 'POST',
      path: createPathPattern('/withdraw'),
      handle: (request) => serveWithdrawal(services, request),
    },
  ];
}
