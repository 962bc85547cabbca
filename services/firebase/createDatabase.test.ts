import { onSnapshot } from 'firebase/firestore';
import { z } from 'zod';

import { createServerConnectivity, refuseRequest } from '@/test/support/serverConnectivity';

import { createDatabase } from './createDatabase';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  disableNetwork: jest.fn(),
  query: jest.fn(),
  onSnapshot: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Watches a query, for which the SDK delivers one empty snapshot for each of `metadataList`. */
function watchQuery(connectivity, metadataList) {
  onSnapshot.mockImplementation((_query, _options, onNext) =>
    metadataList.forEach((metadata) => onNext({ docs: [], metadata })),
  );
  const onValue = jest.fn();
  createDatabase({}, connectivity).watchQuery(
    { collection: 'posts', schema: z.unknown(), where: {} },
    { onValue, onError: jest.fn() },
  );
  return onValue;
}

it.each([
  [{ fromCache: true, hasPendingWrites: false }, 0],
  [{ fromCache: false, hasPendingWrites: true }, 0],
  [{ fromCache: false, hasPendingWrites: false }, 1],
])('delivers an empty query snapshot with metadata %j %i times', (metadata, expectedCount) => {
  const onValue = watchQuery(createServerConnectivity().connectivity, [metadata]);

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
