import {
  createServerConnectivity,
  hangRequest,
  refuseRequest,
  respondAfter,
} from '@/test/support/serverConnectivity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createUnreachableServer() {
  const scenario = createServerConnectivity(refuseRequest);
  scenario.connectivity.reportFailure();
  await jest.advanceTimersByTimeAsync(0);
  return scenario;
}

it('sends no probe while responses arrive in time', async () => {
  const { connectivity, sendProbe } = createServerConnectivity();
  const stopTracking = connectivity.trackResponse();
  await jest.advanceTimersByTimeAsync(1000);

  stopTracking();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

it.each([
  ['is refused', refuseRequest, 1500],
  ['hangs', hangRequest, 4500],
])('goes offline when a response is pending and the probe %s', async (_, respond, delayMs) => {
  const { connectivity } = createServerConnectivity(respond);

  connectivity.trackResponse();
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(connectivity.isOnline()).toBe(false);
});

it('stays online during a long request while the probes are answered', async () => {
  const { connectivity, reportedStates } = createServerConnectivity();

  connectivity.trackResponse();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(reportedStates).toEqual([]);
});

it('stays online during an upload that delays each probe by 8 s', async () => {
  const { connectivity, reportedStates } = createServerConnectivity(respondAfter(8000));

  connectivity.trackResponse({ isUpload: true });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(reportedStates).toEqual([]);
});

it('stays online once it has measured a latency of 5 s', async () => {
  const { connectivity, reportedStates } = createServerConnectivity(respondAfter(5000));

  connectivity.trackResponse();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(reportedStates).toEqual([false, true]);
});

it('goes online by itself when the server returns', async () => {
  const { reportedStates, sendProbe } = await createUnreachableServer();
  await jest.advanceTimersByTimeAsync(600_000);

  sendProbe.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(3000);

  expect(reportedStates).toEqual([false, true]);
});

it('ignores the failure of a probe that was sent before the server returned', async () => {
  const { reportedStates, sendProbe } = await createUnreachableServer();
  sendProbe.mockImplementationOnce(() => respondAfter(15_000)().then(refuseRequest));
  sendProbe.mockResolvedValue();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(reportedStates).toEqual([false, true]);
});

it('sends no probe while the device has no network', async () => {
  const { connectivity, sendProbe, setHasNetwork } = createServerConnectivity();
  connectivity.trackResponse();

  setHasNetwork(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectivity.isOnline()).toBe(false);
  expect(sendProbe).not.toHaveBeenCalled();
});

it('assumes that the server is reachable on a new network', async () => {
  const { connectivity, setHasNetwork } = await createUnreachableServer();

  setHasNetwork(false);
  setHasNetwork(true);

  expect(connectivity.isOnline()).toBe(true);
});

it('probes at once after the timers were suspended', async () => {
  const { connectivity, sendProbe } = await createUnreachableServer();
  jest.setSystemTime(Date.now() + 3_600_000);
  sendProbe.mockResolvedValue();

  await connectivity.refreshStaleState();

  expect(connectivity.isOnline()).toBe(true);
});
