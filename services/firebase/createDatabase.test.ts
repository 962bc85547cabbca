import { enableNetwork, onSnapshot, setDoc } from 'firebase/firestore';
import { z } from 'zod/v4';

import {
  createServerConnectivity,
  hangRequest,
  refuseRequest,
} from '@/test/support/serverConnectivity';

import { createDatabase } from './createDatabase';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  disableNetwork: jest.fn(),
  doc: jest.fn(),
  enableNetwork: jest.fn(),
  query: jest.fn(),
  onSnapshot: jest.fn(),
  setDoc: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

/** Watches a query, for which the SDK delivers one empty snapshot for each of `metadataList`. */
function watchQuery(connectivity, metadataList) {
  onSnapshot.mockImplementation((_query, _options, onNext) =>
    metadataList.forEach((metadata) => onNext({ docs: [], metadata })),
  );
  const observer = { onValue: jest.fn(), onError: jest.fn() };
  createDatabase({}, connectivity).watchQuery(
    { collection: 'posts', schema: z.unknown(), where: {} },
    observer,
  );
  return observer;
}

it.each([
  [{ fromCache: true, hasPendingWrites: false }, 0],
  [{ fromCache: false, hasPendingWrites: true }, 0],
  [{ fromCache: false, hasPendingWrites: false }, 1],
])('delivers an empty query snapshot with metadata %j %i times', (metadata, expectedCount) => {
  const { onValue } = watchQuery(createServerConnectivity().connectivity, [metadata]);

  expect(onValue).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [[], false],
  [[{ fromCache: false }], true],
  [[{ fromCache: false }, { fromCache: true }], false],
])('after the snapshots %j without a server, isOnline is %s', async (metadataList, expected) => {
  const { connectivity } = createServerConnectivity(refuseRequest);

  watchQuery(connectivity, metadataList);
  await jest.advanceTimersByTimeAsync(1500);

  expect(connectivity.isOnline()).toBe(expected);
});

describe('a stream that hangs while the probes are answered', () => {
  it('reports a timeout to a listener without a snapshot', async () => {
    const { onError } = watchQuery(createServerConnectivity().connectivity, []);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('is restarted at most once a minute for a listener', async () => {
    watchQuery(createServerConnectivity().connectivity, []);

    await jest.advanceTimersByTimeAsync(100_000);

    expect(enableNetwork).toHaveBeenCalledTimes(2);
  });

  it('is restarted after a write has timed out', async () => {
    setDoc.mockImplementation(hangRequest);
    const database = createDatabase({}, createServerConnectivity().connectivity);
    const result = database.setDocument('users/anna', {}).catch(({ code }) => code);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe('timeout');
    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });
});

it('reports no timeout to a listener after a confirmed snapshot', async () => {
  const { onError } = watchQuery(createServerConnectivity().connectivity, [{ fromCache: false }]);

  await jest.advanceTimersByTimeAsync(100_000);

  expect(onError).not.toHaveBeenCalled();
});

it('reports no timeout to a listener while the server is unreachable', async () => {
  const { onError } = watchQuery(createServerConnectivity(refuseRequest).connectivity, []);

  await jest.advanceTimersByTimeAsync(100_000);

  expect(onError).not.toHaveBeenCalled();
});
