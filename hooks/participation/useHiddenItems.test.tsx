import { act, renderHook } from '@testing-library/react-native';

import { ServicesProvider } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { loadSession } from '@/state/session/Session';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putBlock } from '@/test/support/blocks';
import { putReport } from '@/test/support/putReport';

import { useHiddenItems } from './useHiddenItems';

/** Returns the hook's result of each render. */
async function listResults(services) {
  const session = await loadSession(services, 'anna');
  const results = [];
  renderHook(() => results.push(useHiddenItems('home')), {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <SessionContext value={session}>{children}</SessionContext>
      </ServicesProvider>
    ),
  });
  await act(async () => {});
  return results;
}

it('returns no list before both the reports and the blocks have loaded', async () => {
  const services = createTestServices();
  putReport(services, 'roof');
  putBlock(services, 'ben');

  const results = await listResults(services);

  expect([...new Set(results)]).toEqual([
    undefined,
    [
      { type: 'author', id: 'ben' },
      { type: 'post', id: 'roof' },
    ],
  ]);
});

it('returns an empty list offline without a stored copy', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);

  expect((await listResults(services)).at(-1)).toEqual([]);
});
