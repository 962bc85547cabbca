import { createHash } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';

import { serveLinks } from './serveLinks';

const SETTINGS = {
  origin: 'https://inkfold.example',
  appleTeamId: 'TEAMID0000',
  appStoreId: '1234567890',
  androidCertificateFingerprints: ['AA:BB'],
};

let server;
beforeAll(async () => {
  const app = express().use((request, response) => serveLinks(SETTINGS, request, response));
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
