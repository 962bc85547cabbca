import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { renderApp } from '@/test/support/renderApp';

const CIRCLE_CARD = { name: /^Home Times/ };

async function renderCircles() {
  const services = createTestServices();
  putUser(services);
  putCircle(services);
  await renderApp(services);
  await screen.findByRole('button', CIRCLE_CARD);
  return services;
}

it('does not reuse the previous session while the same user signs in again', async () => {
  const services = await renderCircles();
  await act(() => services.auth.signOut());
  services.storage.getAllKeys = () => new Promise(() => {});

  await act(() => services.auth.signInWithToken('anna'));

  expect(screen.queryByRole('button', CIRCLE_CARD)).toBeNull();
});

it('shows the stored circles before the auth service has restored the sign-in', async () => {
  const services = await renderCircles();
  screen.unmount();
  services.auth.watchUserId = () => () => {};

  await renderApp(services);

  expect(await screen.findByRole('button', CIRCLE_CARD)).toBeOnTheScreen();
});

it('shows no circle after a restart when the sign-in has ended', async () => {
  const services = await renderCircles();
  screen.unmount();
  await services.auth.signOut();

  await renderApp(services);

  expect(screen.queryByRole('button', CIRCLE_CARD)).toBeNull();
});
