import { AppError } from '@inkfold/core/errors';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putUser } from '@/test/support/appData';
import { pressControl, renderApp } from '@/test/support/renderApp';

const ACCEPT_LABEL = 'Accept the terms';

let services;
beforeEach(() => {
  services = createTestServices();
  putUser(services, { acceptedTerms: undefined });
  services.backend.handlers.acceptTerms = jest.fn(() => ({}));
});

it('records the acceptance of a user who has stayed signed in', async () => {
  await renderApp(services);

  await pressControl(ACCEPT_LABEL);

  expect(services.backend.handlers.acceptTerms).toHaveBeenCalledWith({ termsVersion: 1 });
  await waitFor(() => expect(screen.queryByText(ACCEPT_LABEL)).toBeNull());
});

it('stays open with the error when acceptTerms fails', async () => {
  services.backend.handlers.acceptTerms.mockRejectedValue(new AppError('offline', 'Injected'));
  await renderApp(services);

  await pressControl(ACCEPT_LABEL);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText(ACCEPT_LABEL)).toBeOnTheScreen();
});

it('does not reopen after the user goes back', async () => {
  await renderApp(services);
  await screen.findByText(ACCEPT_LABEL);

  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText(ACCEPT_LABEL)).toBeNull();
});

it('does not open offline', async () => {
  const app = await renderApp(services);
  await screen.findByText(ACCEPT_LABEL);
  app.unmount();
  services.connectivity.setOnline(false);

  await renderApp(services);

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText(ACCEPT_LABEL)).toBeNull();
});
