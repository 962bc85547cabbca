import { act, screen, waitFor } from '@testing-library/react-native';

import { SessionCache } from '@/state/session/SessionCache';
import { openComposer } from '@/test/support/composer';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { beginCartoon, createStoredSession } from '@/test/support/unsentWork';

async function submitOffline() {
  const services = await openComposer();
  await act(async () => services.connectivity.setOnline(false));
  await typeText('Text', 'Sheep on the lane');
  await pressControl('Submit');
  await waitFor(() => expect(services.notifications.scheduled).toHaveLength(2));
  return services;
}

it('enables the background task for a post submitted offline', async () => {
  const services = await submitOffline();
  expect(services.backgroundTask.setEnabled).toHaveBeenLastCalledWith(true);
});

it('cancels the warnings once the post has arrived', async () => {
  const services = await submitOffline();
  await act(async () => services.connectivity.setOnline(true));
  await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
});

it('cancels the warnings at sign-out', async () => {
  const services = await submitOffline();
  await act(() => services.auth.signOut());
  expect(services.notifications.scheduled).toEqual([]);
});

it('offers the notification permission until it is granted', async () => {
  await submitOffline();
  await pressControl('Allow notifications');
  expect(screen.queryByText(/^Inkfold can warn you/)).toBeNull();
});

it.each([
  ['a cartoon', beginCartoon],
  ['a letter', ({ unsentTexts }) => unsentTexts.setState({ 'home/letter/post': 'Bravo' })],
])('schedules a reminder when the user begins %s', async (_name, beginWork) => {
  const { services } = await createStoredSession({ planTier: 'plus' });
  const sessions = new SessionCache(services);
  await renderApp(services, sessions);
  await waitFor(() => expect(services.backgroundTask.setEnabled).toHaveBeenCalled());

  await act(async () => beginWork(await sessions.getSession('anna')));

  await waitFor(() => expect(services.notifications.scheduled).toHaveLength(1));
});
