import { AppError } from '@inkfold/core/errors';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { loadDeviceStore, recordUserId } from '@/state/session/deviceStore';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putUser } from '@/test/support/appData';
import { pressControl, typeText } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { ChangeEmailScreen } from './ChangeEmailScreen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

async function openScreen(userFields = {}) {
  const services = createTestServices();
  putUser(services, userFields);
  (await loadDeviceStore(services.storage)).setState({ signedInEmail: 'anna@old.example' });
  services.backend.handlers.requestEmailChange = jest.fn(() => ({ emailRevision: null }));
  services.backend.handlers.confirmEmailChange = jest.fn(() => ({ emailRevision: 1 }));
  await renderScreen(services, ChangeEmailScreen);
  return services;
}

async function requestCode() {
  await typeText('New address', ' Anna@New.example ');
  await pressControl('Send me a code');
}

async function readDeviceState({ storage }) {
  return (await loadDeviceStore(storage)).getState();
}

it('shows the stored address', async () => {
  await openScreen();

  expect(screen.getByText('anna@old.example')).toBeOnTheScreen();
});

it('does not show an address that another phone has replaced', async () => {
  await openScreen({ emailRevision: 1 });

  expect(screen.queryByText('anna@old.example')).toBeNull();
});

it('stores the new address once the server has confirmed it', async () => {
  const services = await openScreen();
  await requestCode();

  await typeText('Confirmation code', '123456');

  expect(await readDeviceState(services)).toMatchObject({
    signedInEmail: 'anna@new.example',
    signedInEmailRevision: 1,
    pendingEmailChange: null,
  });
});

it('stores the user’s current address without a code', async () => {
  const services = await openScreen();
  services.backend.handlers.requestEmailChange.mockReturnValue({ emailRevision: 0 });

  await requestCode();

  expect(await readDeviceState(services)).toMatchObject({ signedInEmail: 'anna@new.example' });
});

it('returns to the form with the error for a taken address', async () => {
  const services = await openScreen();
  services.backend.handlers.confirmEmailChange.mockRejectedValue(new AppError('emailTaken', ''));
  await requestCode();

  await typeText('Confirmation code', '123456');

  expect(screen.getByLabelText('New address')).toHaveDisplayValue('anna@new.example');
  expect(screen.getByText(/already has an Inkfold account/)).toBeOnTheScreen();
});

it('offers to delete the account of a taken address in the browser', async () => {
  const { backend } = await openScreen();
  const params = { deletionUrl: 'https://links.example/delete-account' };
  backend.handlers.confirmEmailChange.mockRejectedValue(new AppError('emailTaken', '', params));
  await requestCode();
  await typeText('Confirmation code', '123456');

  await pressControl('Delete the other account');

  expect(openURL).toHaveBeenCalledWith('https://links.example/delete-account?lang=en');
});

it('restores the code step after a restart', async () => {
  const services = await openScreen();
  await requestCode();

  screen.unmount();
  await renderScreen(services, ChangeEmailScreen);

  expect(screen.getByLabelText('Confirmation code')).toBeOnTheScreen();
});

it('keeps neither address after a sign-out', async () => {
  const { storage } = await openScreen();
  await requestCode();
  const deviceStore = await loadDeviceStore(storage);
  deviceStore.setState({ lastUserId: 'anna' });

  recordUserId(deviceStore, null);

  expect(JSON.stringify(deviceStore.getState())).not.toContain('@');
});
