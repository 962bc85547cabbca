import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp } from '@/test/support/renderApp';

function createInvite(code, expiresAt = Date.now() + DAY_MS) {
  return { code, link: `https://inkfold.example/join/${code}`, expiresAt };
}

async function openInvite(circleFields = {}, getInvite = () => createInvite('K7QM4XTD')) {
  const services = createTestServices();
  putUser(services);
  putCircle(services, circleFields);
  services.backend.handlers.getInvite = getInvite;
  await renderApp(services);
  await pressControl('Newsroom', 'tab');
  await pressControl('Invite');
  await screen.findByTestId('invite-code');
  return services;
}

async function requestNewCode() {
  await pressControl('Get a new code');
  const confirmButton = screen.getAllByRole('button', { name: 'Get a new code' }).at(-1);
  await act(async () => void fireEvent.press(confirmButton));
}

it('shows the code that another editor has replaced it with', async () => {
  const services = await openInvite();

  services.backend.handlers.getInvite = () => createInvite('22223333');
  await act(async () => putCircle(services, { inviteRevision: 1 }));

  expect(await screen.findByText('2222-3333')).toBeOnTheScreen();
});

it('replaces a code that has expired', async () => {
  const getInvite = jest.fn(() => createInvite('22223333'));
  getInvite.mockReturnValueOnce(createInvite('K7QM4XTD', Date.now()));

  await openInvite({}, getInvite);

  expect(await screen.findByText('2222-3333')).toBeOnTheScreen();
});

it('shows progress and offers nothing to share while the code changes', async () => {
  const { backend } = await openInvite();
  backend.handlers.regenerateInvite = () => new Promise(() => {});

  await requestNewCode();

  expect(screen.getByText('Getting a new code…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share invitation' })).toBeNull();
});

it('shows the new code and no error when only the response was lost', async () => {
  const { backend } = await openInvite();
  backend.handlers.regenerateInvite = () => {
    backend.handlers.getInvite = () => createInvite('22223333');
    throw new AppError('timeout', '');
  };

  await requestNewCode();

  expect(await screen.findByText('2222-3333')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the old code with the error when the request was lost', async () => {
  const { backend } = await openInvite();
  backend.handlers.regenerateInvite = () => Promise.reject(new AppError('timeout', ''));

  await requestNewCode();

  expect(await screen.findByText('K7QM-4XTD')).toBeOnTheScreen();
  expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
});

it('warns that a full paper admits nobody', async () => {
  await openInvite({ memberCount: 15, memberLimit: 15 });

  expect(screen.getByText(/^All 15 places are taken/)).toBeOnTheScreen();
});
