import { runRequest } from './runRequest';

const ONLINE = { isOnline: () => true };

it('rejects with offline without sending when there is no connection', async () => {
  const sendRequest = jest.fn();

  await expect(runRequest({ isOnline: () => false }, sendRequest)).rejects.toMatchObject({
    code: 'offline',
  });

  expect(sendRequest).not.toHaveBeenCalled();
});

it('rejects with timeout when the request never settles', async () => {
  await expect(runRequest(ONLINE, () => new Promise(() => {}), 1)).rejects.toMatchObject({
    code: 'timeout',
  });
});

it.each([
  [{ code: 'permission-denied' }, 'permissionDenied'],
  [{ code: 'auth/network-request-failed' }, 'offline'],
  [{ code: 'functions/internal' }, 'internal'],
  [
    { code: 'functions/failed-precondition', details: { code: 'circleFull', params: {} } },
    'circleFull',
  ],
])('maps the Firebase error %j to %s', async (fields, expectedCode) => {
  const error = Object.assign(new Error('Request failed'), fields);

  await expect(runRequest(ONLINE, () => Promise.reject(error))).rejects.toMatchObject({
    code: expectedCode,
  });
});
