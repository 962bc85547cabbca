import {
  createServerConnectivity,
  hangRequest,
  refuseRequest,
  respondAfter,
} from '@/test/support/serverConnectivity';

import { runRequest } from './runRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves to the error code of `request`, to `resolved`, or to `pending` after `delayMs`. */
async function getOutcome(request, delayMs) {
  let outcome = 'pending';
  request.then(
    () => (outcome = 'resolved'),
    (error) => (outcome = error.code),
  );
  await jest.advanceTimersByTimeAsync(delayMs);
  return outcome;
}

it('rejects with offline without sending when there is no connection', async () => {
  const { connectivity, setHasNetwork } = createServerConnectivity();
  setHasNetwork(false);
  const sendRequest = jest.fn();

  await expect(runRequest(connectivity, sendRequest)).rejects.toMatchObject({ code: 'offline' });

  expect(sendRequest).not.toHaveBeenCalled();
});

it('rejects with timeout when the request never settles', async () => {
  const { connectivity } = createServerConnectivity();

  expect(await getOutcome(runRequest(connectivity, hangRequest), 20_000)).toBe('timeout');
});

it('rejects with offline long before timeoutMs when the connection hangs', async () => {
  const { connectivity } = createServerConnectivity(hangRequest);

  const request = runRequest(connectivity, hangRequest, { timeoutMs: 120_000 });

  expect(await getOutcome(request, 7500)).toBe('offline');
});

it('resolves a request that outlasts a short outage', async () => {
  const { connectivity, setHasNetwork } = createServerConnectivity();
  const request = runRequest(connectivity, respondAfter(10_000));

  setHasNetwork(false);
  setTimeout(() => setHasNetwork(true), 2000);

  expect(await getOutcome(request, 10_000)).toBe('resolved');
});

it('goes offline as soon as a request and the probe are refused', async () => {
  const { connectivity } = createServerConnectivity(refuseRequest);
  const error = { code: 'functions/internal', message: 'internal [0]' };

  await getOutcome(
    runRequest(connectivity, () => Promise.reject(error)),
    0,
  );

  expect(connectivity.isOnline()).toBe(false);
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
  const { connectivity } = createServerConnectivity();
  const error = Object.assign(new Error('Request failed'), fields);

  await expect(runRequest(connectivity, () => Promise.reject(error))).rejects.toMatchObject({
    code: expectedCode,
  });
});
