import { APP_ID, REGION } from '@inkfold/core/appIdentity';
import { parseInviteCode } from '@inkfold/core/invites/inviteCode';
import { languageSchema } from '@inkfold/core/primitives';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';

import type { FunctionServices, LinkSettings } from '../services/FunctionServices';
import type { PageResponse, PageRoute } from './PageRoute';
import { renderErrorPage } from './renderErrorPage';
import { renderLandingPage } from './renderLandingPage';
import { getContentSecurityPolicy, renderPage } from './renderPage';

const ASSOCIATION_FILES = new Map([
  ['/.well-known/apple-app-site-association', createAppleAppSiteAssociation],
  ['/.well-known/assetlinks.json', createAssetLinks],
]);

/** A URL holds an invite code or a token, so it stays out of caches, referrers and indexes. */
const PAGE_HEADERS = {
  'Cache-Control': 'private, no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/**
 * A route may render a PDF or decode photos, so each request gets the 256 MiB of the callables that
 * do. Hosting stops waiting after 60 seconds; a longer build still stores its PDF for the next request.
 */
const FUNCTION_OPTIONS = {
  region: REGION,
  memory: '2GiB',
  concurrency: 8,
  timeoutSeconds: 300,
} as const;

/** Makes iOS open `/join/*` links in the app. */
function createAppleAppSiteAssociation({ appleTeamId }: LinkSettings): object {
  return {
    applinks: {
      details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] }],
    },
  };
}

/** Lets Android verify the app's intent filter for this host. */
function createAssetLinks({ androidCertificateFingerprints }: LinkSettings): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

async function routeRequest(
  settings: LinkSettings,
  routes: readonly PageRoute[],
  rawRequest: Request,
): Promise<PageResponse> {
  const { path } = rawRequest;
  const method = rawRequest.method === 'HEAD' ? 'GET' : rawRequest.method;
  const language = languageSchema
    .catch('en')
    .parse(rawRequest.acceptsLanguages(languageSchema.options));
  for (const route of routes) {
    const match = route.method === method && route.path.exec(path);
    if (!match) continue;
    try {
      const response = await route.handle({ params: match.groups ?? {}, language, rawRequest });
      if (response) return response;
    } catch (error) {
      // The path holds a secret, so only its pattern is logged.
      logger.error('A page route failed', { method, pattern: route.path.source }, error);
      return { kind: 'page', status: 500, page: renderErrorPage(language) };
    }
  }
  const code = path.startsWith('/join/') ? parseInviteCode(path) : null;
  const page = renderLandingPage(code, language, settings);
  return { kind: 'page', status: code ? 200 : 404, page };
}

function sendResponse(response: Parameters<HttpsFunction>[1], result: PageResponse): void {
  response.set(PAGE_HEADERS);
  switch (result.kind) {
    case 'page':
      response
        .status(result.status ?? 200)
        .set('Content-Security-Policy', getContentSecurityPolicy(result.page))
        .send(renderPage(result.page));
      return;
    case 'redirect':
      response.redirect(303, result.url);
      return;
    case 'json':
      response.status(result.status ?? 200).json(result.body);
      return;
    case 'file':
      if (result.isPublic) response.set('Cache-Control', 'public, max-age=2592000');
      response.type(result.contentType).send(result.bytes);
  }
}

/** Answers with the first of `routes` that handles the request, and else with the landing page. */
export async function serveLinks(
  settings: LinkSettings,
  routes: readonly PageRoute[],
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  const createAssociationFile = ASSOCIATION_FILES.get(request.path);
  if (createAssociationFile) {
    response.set('Cache-Control', 'public, max-age=3600').json(createAssociationFile(settings));
    return;
  }
  sendResponse(response, await routeRequest(settings, routes, request));
}

export function createLinkFunctions(services: FunctionServices, routes: readonly PageRoute[]) {
  return {
    // Firebase Hosting rewrites every path to this function; see firebase.json.
    serveLinks: onRequest(FUNCTION_OPTIONS, (request, response) =>
      serveLinks(services.getLinkSettings(), routes, request, response),
    ),
  };
}
