import { once } from 'node:events';
import { createServer } from 'node:http';

import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';

import { LOOPBACK_HOST } from '../../dev/environment';
import { createStoreReceiptVerifier } from '../../functions/src/adapters/createStoreReceiptVerifier';
import { createCertificateChain, generateKeys } from './createCertificateChain';

export const APP_ID = 'com.example.inkfold';
export const APP_APPLE_ID = 1234;

/**
 * Starts a loopback mock of both stores' APIs, and returns the production verifier pointed at it.
 * `responses` maps a request path to a JSON body, an HTTP status or an array of both. Any other
 * path is a 404.
 */
export async function startStoreServer() {
  const responses = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    const result = responses.get(request.url) ?? 404;
    const values = [result].flat();
    const status = values.find((value) => typeof value === 'number') ?? 200;
    const body = values.find((value) => typeof value === 'object') ?? {};
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;

  // Apple's client has no base URL option; this protected method performs all of its requests.
  AppStoreServerAPIClient.prototype.makeFetchRequest = function (
    path,
    _query,
    method,
    body,
    headers,
  ) {
    const environment = this.urlBase.includes('sandbox') ? 'Sandbox' : 'Production';
    return fetch(`${origin}/${environment}${path}`, { method, body, headers });
  };
  // Google's default transport imports an ES module at run time, which Jest cannot do.
  const googleAuth = new auth.OAuth2({ transporterOptions: { fetchImplementation: fetch } });
  googleAuth.setCredentials({ access_token: 'dummy-access-token' });

  const { rootCertificate, signPayload } = createCertificateChain();
  const receiptVerifier = createStoreReceiptVerifier({
    getAppleSettings: () => ({
      bundleId: APP_ID,
      appAppleId: APP_APPLE_ID,
      issuerId: 'dummy-issuer',
      keyId: 'dummy-key',
      privateKey: generateKeys().privateKey,
      rootCertificates: [rootCertificate],
    }),
    getGoogleSettings: () => ({
      packageName: APP_ID,
      clientOptions: { rootUrl: origin, auth: googleAuth },
    }),
  });
  return {
    receiptVerifier,
    responses,
    requests,
    signPayload,
    reset() {
      responses.clear();
      requests.length = 0;
    },
    close: () => once(server.close(), 'close'),
  };
}
