import type { PageRequest, PageResponse, PageRoute } from '../links/PageRoute';
import { getRenditionKey } from '../media/mediaKeys';
import type { FunctionServices } from '../services/FunctionServices';
import {
  applyDecision,
  DECISIONS,
  findReview,
  getReviewPath,
  type Review,
} from './operatorReports';
import {
  renderClosedPage,
  renderDecisionPage,
  renderReviewPage,
  renderUnconfirmedPage,
  requiresConfirmation,
} from './renderReviewPage';

type ReviewHandler = (review: Review, request: PageRequest) => Promise<PageResponse | null>;

export function createModerationRoutes(services: FunctionServices): PageRoute[] {
  function createRoute(
    method: PageRoute['method'],
    suffix: string,
    handle: ReviewHandler,
  ): PageRoute {
    return {
      method,
      path: new RegExp(`^/report/(?<token>[^/]+)${suffix}$`),
      async handle(request) {
        const review = await findReview(services, request.params.token ?? '');
        if (!review) return { kind: 'page', status: 404, page: renderClosedPage() };
        return handle(review, request);
      },
    };
  }

  return [
    createRoute('GET', '', async (review) => ({
      kind: 'page',
      page: renderReviewPage(review, getReviewPath(services, review.report.id)),
    })),
    createRoute('GET', '/photo/(?<index>\\d+)', async ({ circle, preview }, { params }) => {
      const photo = preview?.photos[Number(params.index)];
      const key = photo && getRenditionKey(circle.id, photo.key, 1040);
      const bytes = key && (await services.mediaStore.getBytes(key));
      return bytes ? { kind: 'file', contentType: 'image/jpeg', bytes } : null;
    }),
    ...DECISIONS.map((decision) =>
      createRoute('POST', `/${decision}`, async ({ report }, { rawRequest }) => {
        const isConfirmed = new URLSearchParams(rawRequest.rawBody?.toString()).has('isConfirmed');
        if (requiresConfirmation(decision) && !isConfirmed) {
          return { kind: 'page', status: 400, page: renderUnconfirmedPage() };
        }
        await applyDecision(services, report, decision);
        return { kind: 'page', page: renderDecisionPage(decision) };
      }),
    ),
  ];
}
