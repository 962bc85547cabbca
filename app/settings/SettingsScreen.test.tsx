import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadDeviceStore } from '@/state/session/deviceStore';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

async function openSettings(userFields = {}, services = createTestServices()) {
  putUser(services, userFields);
  putCircle(services);
  return { ...services, session: await renderScreen(services, SettingsScreen) };
}

async function openAccountDeletion(userFields = {}) {
  const services = createTestServices();
  putUser(services, userFields);
  await renderScreen(services, DeleteAccountScreen);
  return services;
}

function getStoredUser(services) {
  return services.database.documents.get('users/anna');
}

function setSwitch(name, value) {
  return act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', value));
}

it('saves the name without surrounding spaces', async () => {
  const { backend } = await openSettings();
  backend.handlers.updateDisplayName = jest.fn(() => ({}));

  await pressControl('Name, Anna');
  fireEvent.changeText(screen.getByDisplayValue('Anna'), ' Anna Lee ');
  await pressControl('Save');

  expect(backend.handlers.updateDisplayName).toHaveBeenCalledWith({ displayName: 'Anna Lee' });
});

async function openBirthdayPicker() {
  await pressControl('Birthday, Choose');
  await pressControl('Date of birth, Choose');
  return screen.UNSAFE_getAllByProps({ mode: 'date' }).at(-1).props;
}

it('lets the picker select a birthday in 1938', async () => {
  await openSettings();

  const picker = await openBirthdayPicker();

  expect(picker.minimumDate < new Date(1938, 6, 4, 12)).toBe(true);
});

it('stores the calendar date of the selected birthday', async () => {
  const services = await openSettings();
  const picker = await openBirthdayPicker();

  await act(async () => picker.onChange(new Date(1938, 6, 4, 12)));
  await pressControl('Save');

  expect(getStoredUser(services).birthday).toBe('1938-07-04');
});

it('stores no birthday from an untouched picker', async () => {
  const services = await openSettings();
  const picker = await openBirthdayPicker();

  await act(async () => picker.onChange(picker.value));
  await pressControl('Save');

  expect(getStoredUser(services).birthday).toBeNull();
});

it('drops the year of a birthday', async () => {
  await openSettings({ birthday: '1938-07-04' });
  await pressControl(/^Birthday/);

  await setSwitch('Leave out the year', true);
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Birthday, 4 July' })).toBeOnTheScreen();
});

it('removes the birthday', async () => {
  const services = await openSettings({ birthday: '1938-07-04' });
  await pressControl(/^Birthday/);

  await pressControl('Remove birthday');

  expect(getStoredUser(services).birthday).toBeNull();
});

it('mutes one notification kind and keeps the others as they are', async () => {
  const services = await openSettings({ mutedNotifications: ['report'] });

  await setSwitch('Reminders', false);

  expect(getStoredUser(services).mutedNotifications).toEqual(['report', 'reminder']);
});

it('reverts a switch and says why when offline', async () => {
  const { connectivity } = await openSettings();
  await act(async () => connectivity.setOnline(false));

  await setSwitch('Reminders', false);

  expect(screen.getByLabelText('Reminders').props.value).toBe(true);
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('offers the phone settings when notifications are blocked', async () => {
  const services = createTestServices();
  services.notifications.permission = 'blocked';

  await openSettings({}, services);

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

it('stores the appearance on the phone', async () => {
  const { storage } = await openSettings();

  await pressControl('Dark', 'radio');

  expect(await storage.getItem('device')).toContain('"appearance":"dark"');
});

it('shows the app in the chosen language', async () => {
  await openSettings();

  await pressControl(/^App language/);
  await pressControl('Deutsch', 'radio');

  expect(await screen.findByText('Konto löschen')).toBeOnTheScreen();
});

it('names the mailbox that a sign-in needs before a sign-out', async () => {
  const services = createTestServices();
  (await loadDeviceStore(services.storage)).setState({ signedInEmail: 'anna@old.example' });
  await openSettings({}, services);

  await pressControl('Sign out');

  expect(screen.getByText(/you need a code sent to anna@old.example/)).toBeOnTheScreen();
  await pressControl('Cancel');
});

it('warns before a sign-out that would lose an unsent write', async () => {
  const { connectivity, session } = await openSettings();
  await act(async () => connectivity.setOnline(false));
  const letter = { circleId: 'home', kind: 'letter', path: 'reactions/letter1', fields: {} };
  await act(() => session.outbox.setDocument(letter));

  await pressControl('Sign out');

  expect(screen.getByText(/One thing you wrote exists only on this phone/)).toBeOnTheScreen();
});

it.each([
  ['plus', 1],
  ['none', 0],
])('with plan %s, account deletion shows %i note about cancelling', async (plan, expectedCount) => {
  await openAccountDeletion({ plan });

  expect(screen.queryAllByText(/Cancel it in the App Store/)).toHaveLength(expectedCount);
});

it('does not delete the account when the confirmation is cancelled', async () => {
  const { backend } = await openAccountDeletion();
  backend.handlers.deleteAccount = jest.fn(() => ({}));

  await pressControl('Delete my account');
  await pressControl('Cancel');

  expect(backend.handlers.deleteAccount).not.toHaveBeenCalled();
});

it.each([true, false])('deletes the account with keepsEvents %s', async (keepsEvents) => {
  const { backend } = await openAccountDeletion();
  backend.handlers.deleteAccount = jest.fn(() => ({}));
  await setSwitch('Leave my dates to the paper', keepsEvents);

  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(backend.handlers.deleteAccount).toHaveBeenCalledWith({ keepsEvents });
});

it('names the configured operator on the privacy page', async () => {
  const operator = { name: 'Lee Ltd', postalAddress: '1 High Street', email: 'data@lee.test' };

  await renderScreen({ ...createTestServices(), operator }, PrivacyScreen);

  expect(screen.getByText('Lee Ltd 1 High Street data@lee.test')).toBeOnTheScreen();
});
