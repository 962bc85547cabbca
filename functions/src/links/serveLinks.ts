import { APP_ID, REGION } from '@inkfold/core/appIdentity';
import { parseInviteCode } from '@inkfold/core/invites/inviteCode';
import { languageSchema } from '@inkfold/core/primitives';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import type { FunctionServices, LinkSettings } from '../services/FunctionServices';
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

export function createLinkFunctions(services: FunctionServices) {
  return {
    // Firebase Hosting rewrites every path to this function; see firebase.json.
    serveLinks: onRequest({ region: REGION }, (request, response) =>
      serveLinks(services.getLinkSettings(), request, response),
    ),
  };
}
