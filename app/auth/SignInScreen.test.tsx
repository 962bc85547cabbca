import { AppError } from '@inkfold/core/errors';
import { MINUTE_MS } from '@inkfold/core/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadDeviceStore } from '@/state/session/deviceStore';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putUser } from '@/test/support/appData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

function createSignedOutServices() {
  const services = createTestServices(null);
  services.backend.handlers.requestSignInCode = jest.fn(() => ({ resendAfterSeconds: 60 }));
  services.backend.handlers.verifySignInCode = jest.fn(() => ({ customToken: 'anna' }));
  putUser(services);
  return services;
}

async function requestCode(email = 'anna@example.com') {
  await typeText('Email', email);
  await pressControl('Send me a code');
}

it('shows a field error for a malformed email address', async () => {
  await renderApp(createSignedOutServices());

  await requestCode('anna@example');

  expect(screen.getByText('Enter your email address, like name@example.com.')).toBeOnTheScreen();
});

it('keeps the typed email and offers a retry when offline', async () => {
  const services = createSignedOutServices();
  services.connectivity.setOnline(false);
  await renderApp(services);

  await requestCode();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('anna@example.com');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('accepts a code that is pasted with a space', async () => {
  const services = createSignedOutServices();
  await renderApp(services);
  await requestCode(' Anna@Example.COM ');

  await typeText('Sign-in code', '123 456');

  expect(services.backend.handlers.verifySignInCode).toHaveBeenCalledWith(
    expect.objectContaining({ email: 'anna@example.com', code: '123456' }),
  );
  expect(await screen.findByText('Your circles')).toBeOnTheScreen();
});

it('shows the error for a wrong code', async () => {
  const services = createSignedOutServices();
  services.backend.handlers.verifySignInCode.mockRejectedValue(new AppError('signInCodeWrong', ''));
  await renderApp(services);
  await requestCode();

  await typeText('Sign-in code', '000000');

  expect(screen.getByText('That code isn’t right. Check the latest email.')).toBeOnTheScreen();
});

it('disables the resend button during the first minute', async () => {
  await renderApp(createSignedOutServices());

  await requestCode();

  expect(screen.getByRole('button', { name: /^New code in/ })).toBeDisabled();
});

it('restores the code screen after a restart', async () => {
  const services = createSignedOutServices();
  const app = await renderApp(services);
  await requestCode();

  app.unmount();
  await renderApp(services);

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

it('says that no code was sent, and the seconds left, when the request is too soon', async () => {
  const services = createSignedOutServices();
  services.backend.handlers.requestSignInCode.mockRejectedValue(
    new AppError('signInResendTooSoon', '', { retryAfterSeconds: 42 }),
  );
  await renderApp(services);

  await requestCode();

  expect(screen.getByText('No new code yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New code in 42 s' })).toBeDisabled();
});

it('offers only a new code once the last one has expired', async () => {
  const services = createSignedOutServices();
  const pendingSignIn = { email: 'anna@example.com', requestedAt: Date.now() - 10 * MINUTE_MS };
  (await loadDeviceStore(services.storage)).setState({ pendingSignIn });

  await renderApp(services);

  expect(await screen.findByText('Your code has expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign-in code')).toBeNull();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('clears the error of a request when the address is corrected', async () => {
  const services = createSignedOutServices();
  services.backend.handlers.requestSignInCode.mockRejectedValue(
    new AppError('mailDeliveryFailed', ''),
  );
  await renderApp(services);
  await requestCode('anna@example.con');

  await typeText('Email', 'anna@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the address on the phone after a sign-in', async () => {
  const services = createSignedOutServices();
  await renderApp(services);
  await requestCode();

  await typeText('Sign-in code', '123456');
  await screen.findByText('Your circles');

  const deviceStore = await loadDeviceStore(services.storage);
  expect(deviceStore.getState().signedInEmail).toBe('anna@example.com');
});

it('sends the version of the terms with the code', async () => {
  const services = createSignedOutServices();
  await renderApp(services);
  await requestCode();

  await typeText('Sign-in code', '123456');

  expect(services.backend.handlers.verifySignInCode).toHaveBeenCalledWith(
    expect.objectContaining({ termsVersion: 1 }),
  );
});

it('opens the terms before a sign-in', async () => {
  await renderApp(createSignedOutServices());

  await act(async () =>
    fireEvent.press(
      screen.getByRole('link', { name: 'By continuing, you accept our terms of use.' }),
    ),
  );

  expect(await screen.findByText('What is not allowed')).toBeOnTheScreen();
});

describe('an address without an account', () => {
  beforeEach(async () => {
    const services = createSignedOutServices();
    putUser(services, { displayName: '' });
    await renderApp(services);
    await requestCode('ana@example.com');
    await typeText('Sign-in code', '123456');
  });

  it('is named on the name screen', async () => {
    expect(
      await screen.findByText(/^This is a new account for ana@example\.com\./),
    ).toBeOnTheScreen();
  });

  it('can be exchanged for another', async () => {
    await pressControl('Use another address');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

it('asks a new user for a name', async () => {
  const services = createTestServices();
  putUser(services, { displayName: '' });
  services.backend.handlers.updateDisplayName = jest.fn(() => ({}));
  await renderApp(services);

  await typeText('Your name', '  Grandma  Ruth ');
  await pressControl('Continue');

  expect(services.backend.handlers.updateDisplayName).toHaveBeenCalledWith({
    displayName: 'Grandma Ruth',
  });
});

it('opens Join after sign-in for a link that was opened before a restart', async () => {
  const services = createSignedOutServices();
  const app = await renderApp(services);
  await screen.findByLabelText('Email');
  await act(async () => services.links.openUrl('https://inkfold.example/join/K7QM4XTD'));
  app.unmount();

  await renderApp(services);
  await requestCode();
  await typeText('Sign-in code', '123456');

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('K7QM-4XTD');
});
