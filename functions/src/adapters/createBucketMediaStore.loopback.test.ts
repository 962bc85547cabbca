import { once } from 'node:events';
import { createServer } from 'node:http';

import { Storage } from '@google-cloud/storage';

import { createBucketMediaStore } from './createBucketMediaStore';

const KEYS = ['circles/a/1.jpg', 'circles/a/2.jpg', 'circles/a/3.jpg', 'circles/b/1.jpg'];

let server, storedKeys, mediaStore;

/** The JSON API's `objects.list` and `objects.delete`, which answers 404 for a missing object. */
function handleRequest(request, response) {
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  response.setHeader('content-type', 'application/json');
  if (request.method === 'GET') {
    const names = [...storedKeys].filter((key) => key.startsWith(searchParams.get('prefix')));
    return response.end(JSON.stringify({ items: names.map((name) => ({ name })) }));
  }
  const wasStored = storedKeys.delete(decodeURIComponent(pathname.split('/o/')[1]));
  return response.writeHead(wasStored ? 204 : 404).end();
}

beforeEach(async () => {
  storedKeys = new Set(KEYS);
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiEndpoint = `http://127.0.0.1:${server.address().port}`;
  const bucket = new Storage({ apiEndpoint, projectId: 'demo-inkfold' }).bucket('media');
  mediaStore = createBucketMediaStore(() => bucket);
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('deletes only the objects under the prefix', async () => {
  await mediaStore.deleteByPrefix('circles/a/');

  expect([...storedKeys]).toEqual(['circles/b/1.jpg']);
});

it('lets two callers delete one prefix at once', async () => {
  const results = await Promise.allSettled([
    mediaStore.deleteByPrefix('circles/a/'),
    mediaStore.deleteByPrefix('circles/a/'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
