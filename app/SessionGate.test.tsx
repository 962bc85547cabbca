import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp } from '@/test/support/renderApp';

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

it('deletes the exported files at sign-out', async () => {
  const services = await renderCircles();

  await act(() => services.auth.signOut());

  expect(services.fileSharing.deleteFiles).toHaveBeenCalledTimes(1);
});

describe('after a user has chosen German and signed out', () => {
  let services;
  beforeEach(async () => {
    services = await renderCircles();
    putUser(services, { id: 'ben' });
    await pressControl('Settings', 'tab');
    await pressControl(/^App language/);
    await pressControl('Deutsch', 'radio');
    await act(() => services.auth.signOut());
  });

  it('keeps the language of the next account', async () => {
    await act(() => services.auth.signInWithToken('ben'));
    await screen.findByText('Your circles');

    expect(services.database.documents.get('users/ben').language).toBe('en');
  });

  it('restores German when that user returns', async () => {
    await act(() => services.auth.signInWithToken('anna'));

    expect(await screen.findByText('Deine Kreise')).toBeOnTheScreen();
    expect(services.database.documents.get('users/anna').language).toBe('de');
  });
});
