import { once } from 'node:events';

import express from 'express';

/** Sets `rawBody` within the request limit, as Cloud Functions does. */
const readRawBody = express.raw({
  type: '*/*',
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

/** Serves the pages of `backend` on a free port, points its links there, and returns the server. */
export async function servePages(backend) {
  const server = express().use(readRawBody, backend.functions.serveLinks).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const settings = backend.services.getLinkSettings();
  const origin = `http://127.0.0.1:${server.address().port}`;
  backend.services.getLinkSettings = () => ({ ...settings, origin });
  return server;
}
