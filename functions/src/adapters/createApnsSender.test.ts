import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import { createLoopbackCertificate } from '../../../test/support/createLoopbackCertificate';
import { PUSH_MESSAGE } from '../../../test/support/pushMessage';
import { createApnsSender } from './createApnsSender';

const ERRORS_BY_TOKEN = {
  unregistered: { status: 410, reason: 'Unregistered' },
  malformed: { status: 400, reason: 'BadDeviceToken' },
  forbidden: { status: 403, reason: 'InvalidProviderToken' },
};

const { privateKey, certificate } = createLoopbackCertificate();

let server, sessions, deadSessions, requests, send;

beforeEach(async () => {
  sessions = [];
  deadSessions = [];
  requests = [];
  // APNs allows one stream until it has accepted a provider token.
  const options = { key: privateKey, cert: certificate, settings: { maxConcurrentStreams: 1 } };
  server = createSecureServer(options, async (request, response) => {
    if (deadSessions.includes(request.stream.session)) return;
    requests.push({ headers: request.headers, body: await json(request) });
    request.stream.session.settings({ maxConcurrentStreams: 1000 });
    const error = ERRORS_BY_TOKEN[request.url.split('/').pop()];
    response.writeHead(error?.status ?? 200).end(error && JSON.stringify({ reason: error.reason }));
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  send = createApnsSender(() => ({
    address: '127.0.0.1',
    port: server.address().port,
    ca: [certificate],
    requestTimeout: 2000,
    token: { key: privateKey, keyId: 'KEYID00000', teamId: 'TEAMID0000' },
  }));
});

afterEach(async () => {
  for (const session of sessions) session.destroy();
  await new Promise((resolve) => server.close(resolve));
});

it('sends an alert that wakes the app, with the data under the key body', async () => {
  await send(['valid'], PUSH_MESSAGE);

  expect(requests[0].body).toEqual({
    aps: {
      alert: { title: 'Home Times', body: 'No. 1 is out.' },
      sound: 'default',
      'content-available': 1,
      'thread-id': 'circle-1',
    },
    body: { kind: 'issuePublished', circleId: 'circle-1', issueId: 'issue-1' },
  });
});

it('reaches every phone on a new connection', async () => {
  const tokens = Array.from({ length: 8 }, (_, index) => `token-${index}`);

  const failures = await send(tokens, PUSH_MESSAGE);

  expect([failures, requests.length, sessions.length]).toEqual([[], 8, 1]);
});

it('sends again on a new connection when the old one no longer answers', async () => {
  await send(['first'], PUSH_MESSAGE);
  deadSessions = [...sessions];

  const failures = await send(['second'], PUSH_MESSAGE);

  expect([failures, requests.at(-1).headers[':path']]).toEqual([[], '/3/device/second']);
}, 20_000);

it('addresses the device and the app with a provider token', async () => {
  await send(['valid'], PUSH_MESSAGE);

  expect(requests[0].headers).toMatchObject({
    ':path': '/3/device/valid',
    'apns-topic': 'app.inkfold',
    'apns-push-type': 'alert',
    authorization: expect.stringMatching(/^bearer ey/),
  });
});

it('keeps apns-collapse-id within 64 bytes', async () => {
  await send(['valid'], { ...PUSH_MESSAGE, collapseId: 'x'.repeat(200) });

  expect(requests[0].headers['apns-collapse-id']).toHaveLength(64);
});

it('omits the sound when isSilent is set', async () => {
  await send(['valid'], { ...PUSH_MESSAGE, isSilent: true });

  const { sound, 'interruption-level': interruptionLevel } = requests[0].body.aps;
  expect([sound, interruptionLevel]).toEqual([undefined, 'passive']);
});

it('does not wake the app for a reminder', async () => {
  await send(['valid'], { ...PUSH_MESSAGE, data: { kind: 'reminder', circleId: 'circle-1' } });

  expect(requests[0].body.aps).not.toHaveProperty('content-available');
});

it.each([
  ['unregistered', 'Unregistered'],
  ['malformed', 'BadDeviceToken'],
])('reports the %s token of a batch as invalid', async (token, reason) => {
  const failures = await send(['valid', token], PUSH_MESSAGE);

  expect(failures).toEqual([{ token, reason, isTokenInvalid: true }]);
});

it('does not report a token as invalid when the provider key is rejected', async () => {
  const failures = await send(['forbidden'], PUSH_MESSAGE);

  expect(failures).toEqual([
    { token: 'forbidden', reason: 'InvalidProviderToken', isTokenInvalid: false },
  ]);
});
