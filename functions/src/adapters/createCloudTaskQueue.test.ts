import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { deleteAccountTask } from '../removal/accountDeletions';
import { createCloudTaskQueue } from './createCloudTaskQueue';

const DENIED_ERROR = { code: 403, status: 'PERMISSION_DENIED', message: 'cloudtasks.tasks.create' };

let server, app, requests, isDenied, queue;

/** `tasks.create` of the Cloud Tasks API. */
async function handleRequest(request, response) {
  const { task } = await json(request);
  requests.push({ path: request.url, task });
  const [status, body] = isDenied ? [403, { error: DENIED_ERROR }] : [200, task];
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

beforeEach(async () => {
  requests = [];
  isDenied = false;
  server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  jest.replaceProperty(process, 'env', { ...process.env, CLOUD_TASKS_EMULATOR_HOST: host });
  const credential = { getAccessToken: async () => ({ access_token: 'dummy', expires_in: 3600 }) };
  const serviceAccountId = 'functions@inkfold.example';
  app = initializeApp({ projectId: 'demo-inkfold', credential, serviceAccountId }, 'tasks-test');
  queue = createCloudTaskQueue(getFunctions(app));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteApp(app);
  await once(server.close(), 'close');
});

function enqueueTask() {
  return queue.enqueue(deleteAccountTask, { userId: 'anna' });
}

it('creates the task in the queue of its function in europe-west3', async () => {
  await enqueueTask();

  expect(requests.map(({ path }) => path)).toEqual([
    '/projects/demo-inkfold/locations/europe-west3/queues/deleteAccountData/tasks',
  ]);
});

it('sends the payload with a dispatch deadline of 1,800 seconds', async () => {
  await enqueueTask();

  const { httpRequest, dispatchDeadline } = requests[0].task;
  expect(JSON.parse(atob(httpRequest.body))).toEqual({ data: { userId: 'anna' } });
  expect(dispatchDeadline).toBe('1800s');
});

it('rejects if the service account may not create tasks', async () => {
  isDenied = true;

  await expect(enqueueTask()).rejects.toMatchObject({ code: 'functions/permission-denied' });
});
