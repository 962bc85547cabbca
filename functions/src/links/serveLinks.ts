import { parseInviteCode } from '@inkfold/core/invites/inviteCode';
import { languageSchema } from '@inkfold/core/primitives';
import type { HttpsFunction } from 'firebase-functions/https';

import type { LinkSettings } from '../services/FunctionServices';
import { createAppleAppSiteAssociation, createAssetLinks } from './associationFiles';
import { CONTENT_SECURITY_POLICY } from './landingPageAssets';
import { renderLandingPage } from './renderLandingPage';

const ASSOCIATION_FILES = new Map([
  ['/.well-known/apple-app-site-association', createAppleAppSiteAssociation],
  ['/.well-known/assetlinks.json', createAssetLinks],
]);

/** The URL holds the invite code, so it stays out of shared caches and referrers. */
const PAGE_HEADERS = {
  'Cache-Control': 'private, no-cache',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export function serveLinks(
  settings: LinkSettings,
  ...[request, response]: Parameters<HttpsFunction>
): void {
  const createAssociationFile = ASSOCIATION_FILES.get(request.path);
  if (createAssociationFile) {
    response.set('Cache-Control', 'public, max-age=3600').json(createAssociationFile(settings));
    return;
  }

  const code = request.path.startsWith('/join/') ? parseInviteCode(request.path) : null;
  const language = languageSchema
    .catch('en')
    .parse(request.acceptsLanguages(languageSchema.options));
  response
    .status(code ? 200 : 404)
    .set(PAGE_HEADERS)
    .send(renderLandingPage(code, language, settings));
}
