import { once } from 'node:events';
import http2 from 'node:http2';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { PUSH_MESSAGE } from '../../../test/support/pushMessage';
import { createFcmSender } from './createFcmSender';

const UNREGISTERED_ERROR = {
  code: 404,
  status: 'NOT_FOUND',
  details: [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: 'UNREGISTERED' },
  ],
};

const { connect } = http2;

let server, app, receivedTokens, send;

/** `messages:send` of the HTTP v1 API. */
async function handleRequest(request, response) {
  const { token } = (await json(request)).message;
  receivedTokens.push(token);
  const [status, body] =
    token === 'unregistered' ? [404, { error: UNREGISTERED_ERROR }] : [200, { name: 'message' }];
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** The Admin SDK has no option for FCM's address, and Node's server refuses its scheme `https:`. */
function connectToMock(_url, options) {
  const session = connect(`http://127.0.0.1:${server.address().port}`, options);
  const request = session.request.bind(session);
  session.request = (headers) => request({ ...headers, ':scheme': 'http' });
  return session;
}

beforeEach(async () => {
  receivedTokens = [];
  server = http2.createServer({ settings: { maxConcurrentStreams: 100 } }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  jest.spyOn(http2, 'connect').mockImplementation(connectToMock);
  const credential = { getAccessToken: async () => ({ access_token: 'dummy', expires_in: 3600 }) };
  app = initializeApp({ projectId: 'demo-inkfold', credential }, 'fcm-test');
  send = createFcmSender(getMessaging(app));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteApp(app);
  await once(server.close(), 'close');
});

it('reaches each phone of a circle with more members than a connection has streams', async () => {
  const tokens = Array.from({ length: 300 }, (_, index) => `token-${index}`);

  const failures = await send(tokens, PUSH_MESSAGE);

  expect([failures, receivedTokens.length]).toEqual([[], 300]);
});

it('reports an unregistered token as invalid', async () => {
  const failures = await send(['valid', 'unregistered'], PUSH_MESSAGE);

  expect(failures).toMatchObject([{ token: 'unregistered', isTokenInvalid: true }]);
});
