import { createHash } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { logger } from 'firebase-functions/logger';

import { serveLinks } from './serveLinks';

const SETTINGS = {
  origin: 'https://inkfold.example',
  appleTeamId: 'TEAMID0000',
  appStoreId: '1234567890',
  androidCertificateFingerprints: ['AA:BB'],
};

const ROUTES = [
  { method: 'GET', path: /^\/items\/(?<id>\w+)$/, handle: async () => null },
  {
    method: 'GET',
    path: /^\/items\/(?<id>\w+)$/,
    handle: async ({ params }) => ({ kind: 'json', body: { id: params.id } }),
  },
  { method: 'POST', path: /^\/form$/, handle: async () => ({ kind: 'redirect', url: '/items/a' }) },
  { method: 'GET', path: /^\/failing$/, handle: () => Promise.reject(new Error('marker')) },
];

let server;
beforeAll(async () => {
  const app = express().use((request, response) => serveLinks(SETTINGS, ROUTES, request, response));
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => new Promise((resolve) => server.close(resolve)));

function fetchPath(path, headers = {}) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers });
}

it('associates /join/* with the iOS app', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(await response.json()).toEqual({
    applinks: {
      details: [{ appIDs: ['TEAMID0000.app.inkfold'], components: [{ '/': '/join/*' }] }],
    },
  });
});

it('associates the host with the Android package', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'app.inkfold', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});

it('shows the formatted code', async () => {
  const response = await fetchPath('/join/k7qm4xtd');

  expect(await response.text()).toContain('>K7QM-4XTD<');
});

it('links only to the app and the stores', async () => {
  const html = await (await fetchPath('/join/K7QM4XTD')).text();

  expect([...html.matchAll(/(?:href|src)="([^"]*)"/g)].map((match) => match[1])).toEqual([
    'data:,',
    'inkfold://join/K7QM4XTD',
    'https://apps.apple.com/app/id1234567890',
    'https://play.google.com/store/apps/details?id=app.inkfold',
  ]);
});

it.each([
  ['de-AT,de;q=0.9,en;q=0.8', 'de'],
  ['en-GB,de;q=0.5', 'en'],
  ['fr', 'en'],
])('answers Accept-Language %j in %s', async (header, expectedLanguage) => {
  const response = await fetchPath('/join/K7QM4XTD', { 'Accept-Language': header });

  expect(await response.text()).toContain(`<html lang="${expectedLanguage}">`);
});

it.each(['style', 'script'])('allows only the inline %s, by its hash', async (tagName) => {
  const response = await fetchPath('/join/K7QM4XTD');

  const [, source] = new RegExp(`<${tagName}>(.*)</${tagName}>`, 's').exec(await response.text());
  const hash = createHash('sha256').update(source).digest('base64');
  expect(response.headers.get('Content-Security-Policy').split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", `${tagName}-src 'sha256-${hash}'`]),
  );
});

it.each(['/', '/join/K7QM', '/join/%3Cb%3Emarker', '/join/%E0%A4marker'])(
  'answers %s with status 404 and without echoing the path',
  async (path) => {
    const response = await fetchPath(path);

    expect([response.status, await response.text()]).toEqual([
      404,
      expect.not.stringContaining('marker'),
    ]);
  },
);

it('passes the request on when a route resolves with null', async () => {
  expect(await (await fetchPath('/items/a1')).json()).toEqual({ id: 'a1' });
});

it('does not run a POST route for a GET request', async () => {
  expect((await fetchPath('/form')).status).toBe(404);
});

it('redirects a POST request to a GET request', async () => {
  const response = await fetch(`http://127.0.0.1:${server.address().port}/form`, {
    method: 'POST',
  });

  expect(await response.json()).toEqual({ id: 'a' });
});

it('answers a route that throws with status 500 and without the error', async () => {
  jest.spyOn(logger, 'error').mockImplementation();

  const response = await fetchPath('/failing');

  expect([response.status, await response.text()]).toEqual([
    500,
    expect.not.stringContaining('marker'),
  ]);
});

it('keeps responses out of caches and URLs out of referrers', async () => {
  const { headers } = await fetchPath('/items/a1');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'private, no-store',
    'referrer-policy': 'no-referrer',
  });
});
