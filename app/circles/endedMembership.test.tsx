import { AppError } from '@inkfold/core/errors';
import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putMembership, putUser } from '@/test/support/appData';
import { pressControl, renderApp } from '@/test/support/renderApp';

const NOTICE = 'You are no longer in Home Times';

let services, app;

beforeEach(async () => {
  services = createTestServices();
  putUser(services);
  putCircle(services, { role: 'member' });
  app = await renderApp(services);
  await screen.findByRole('button', { name: /^Home Times/ });
});

function deleteMembership() {
  services.database.putDocument('memberships/home_anna', null);
}

async function restartApp(changeData = () => {}) {
  app.unmount();
  await changeData();
  app = await renderApp(services);
}

async function leaveCircle() {
  await pressControl(/^Home Times/);
  await pressControl(/settings$/i);
  await pressControl('Leave this paper');
  await pressControl('Leave');
}

it('tells the user at the next start that a membership has ended', async () => {
  await restartApp(deleteMembership);

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

it('shows no notice before the server has confirmed the end', async () => {
  services.connectivity.setOnline(false);

  await restartApp(deleteMembership);

  await screen.findByRole('button', { name: /^Home Times/ });
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('deletes the stored circle while the notice is shown', async () => {
  await restartApp(deleteMembership);
  await screen.findByText(NOTICE);

  expect([...services.storage.entries.keys()].join()).not.toContain('/circles/home/');
});

it('keeps the notice across a restart', async () => {
  await act(async () => deleteMembership());

  await restartApp();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

it('does not repeat a dismissed notice', async () => {
  await act(async () => deleteMembership());
  await pressControl('Dismiss');

  await restartApp();

  await screen.findByText('Start the presses');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('removes the notice when the user rejoins', async () => {
  await act(async () => deleteMembership());
  await screen.findByText(NOTICE);

  await act(async () => putMembership(services));

  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('shows no notice after leaving on this phone', async () => {
  services.backend.handlers.leaveCircle = () => ({});
  await leaveCircle();

  await act(async () => deleteMembership());

  await screen.findByText('Start the presses');
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('shows the notice if the request to leave has failed', async () => {
  services.backend.handlers.leaveCircle = () => Promise.reject(new AppError('timeout', ''));
  await leaveCircle();

  await act(async () => deleteMembership());
  await restartApp();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

it('mentions no kept text if there is none', async () => {
  await act(async () => deleteMembership());

  await screen.findByText(NOTICE);
  expect(screen.queryByText(/Newsroom keeps/)).toBeNull();
});

it('leads to the text of an unsent correction', async () => {
  const changes = [{ postId: 'post', fields: { body: 'Sheep on the lane' }, captions: {} }];
  const correction = { circleId: 'home', issueId: 'twelve', postId: 'post', changes };
  const state = { 'home/correction/post': JSON.stringify(correction) };
  await restartApp(async () => {
    await services.storage.setItem('users/anna/unsentTexts', JSON.stringify({ version: 1, state }));
    deleteMembership();
  });

  await pressControl('Show my text');

  expect(await screen.findByText('Sheep on the lane')).toBeOnTheScreen();
});

it('names the ended membership as the reason for a letter that was denied', async () => {
  const entry = {
    path: 'reactions/letter',
    circleId: 'home',
    kind: 'letter',
    text: 'Lovely!',
    operation: { type: 'set', fields: { text: 'Lovely!' }, serverTimeFields: [] },
  };
  services.database.setDocument = () => Promise.reject(new AppError('permissionDenied', 'test'));
  await restartApp(async () => {
    await services.storage.setItem(
      'users/anna/outbox',
      JSON.stringify({ version: 1, state: [entry] }),
    );
    deleteMembership();
  });

  await pressControl('Show my text');

  expect(await screen.findByText('You are no longer a member of this paper.')).toBeOnTheScreen();
});
