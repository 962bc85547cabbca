import { onSnapshot } from 'firebase/firestore';
import { z } from 'zod';

import { createDatabase } from './createDatabase';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  query: jest.fn(),
  onSnapshot: jest.fn(),
}));

it.each([
  [{ fromCache: true, hasPendingWrites: false }, 0],
  [{ fromCache: false, hasPendingWrites: true }, 0],
  [{ fromCache: false, hasPendingWrites: false }, 1],
])('delivers an empty query snapshot with metadata %j %i times', (metadata, expectedCount) => {
  onSnapshot.mockImplementation((_query, _options, { next }) => next({ docs: [], metadata }));
  const onValue = jest.fn();

  createDatabase({}, { subscribe: jest.fn(), isOnline: () => true }).watchQuery(
    { collection: 'posts', schema: z.unknown(), where: {} },
    { onValue, onError: jest.fn() },
  );

  expect(onValue).toHaveBeenCalledTimes(expectedCount);
});
