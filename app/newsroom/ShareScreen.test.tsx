import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { listPosts } from '@/test/support/composer';
import { pressControl, renderApp } from '@/test/support/renderApp';

const SHARE = { text: 'Sheep on the lane', uris: ['content://photos/1'] };

function createServices(circleNames, userId = 'anna') {
  const services = createTestServices(userId);
  services.backend.handlers.uploadPhoto = ({ key }) => ({ key, width: 4, height: 3 });
  putUser(services);
  circleNames.forEach((name) => putCircle(services, { id: name.toLowerCase(), name }));
  return services;
}

async function startWithShare(services, share = SHARE) {
  services.shares.sendShare(share);
  return renderApp(services);
}

it('opens the composer of the only paper at a cold start', async () => {
  await startWithShare(createServices(['Home']));
  expect(await screen.findByDisplayValue(SHARE.text)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Photo 1,/)).toBeOnTheScreen();
});

it('opens the composer while the app is running', async () => {
  const services = createServices(['Home']);
  await renderApp(services);
  await screen.findAllByText('Home');
  await act(async () => services.shares.sendShare(SHARE));
  expect(await screen.findByDisplayValue(SHARE.text)).toBeOnTheScreen();
});

it('opens the composer after a restart and a sign-in', async () => {
  const services = createServices(['Home'], null);
  const { unmount } = await startWithShare(services);
  await screen.findByText('Sign in to put what you shared into your paper.');
  unmount();
  await renderApp(services);
  await act(() => services.auth.signInWithToken('anna'));
  expect(await screen.findByDisplayValue(SHARE.text)).toBeOnTheScreen();
});

it('submits to the chosen one of several papers', async () => {
  const services = createServices(['Home', 'Club']);
  await startWithShare(services);
  await screen.findByText('For which paper?');
  await pressControl(/^Club, /);
  await pressControl('Submit');
  await waitFor(() =>
    expect(listPosts(services)).toMatchObject([{ circleId: 'club', body: SHARE.text }]),
  );
});

it('shows which of several photos is being encoded', async () => {
  const services = createServices(['Home']);
  services.shares.encodeImage
    .mockResolvedValueOnce({ uri: 'first', width: 4, height: 3 })
    .mockReturnValueOnce(new Promise(() => {}));
  await startWithShare(services, { uris: ['first', 'second', 'third', 'fourth'] });
  expect(await screen.findByRole('progressbar', { name: 'Photo 2 of 4' })).toHaveAccessibilityValue(
    { now: 25 },
  );
});

it('waits on the screen to say that an item was left out', async () => {
  await startWithShare(createServices(['Home']), { ...SHARE, unsupportedCount: 1 });
  expect(await screen.findByText(/^One item was left out/)).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(SHARE.text)).toBeNull();
});

it('lists a closed share under Circles', async () => {
  await startWithShare(createServices([]));
  await screen.findByText('You need a paper for this');
  await pressControl('Close');
  await pressControl('Shared, but not in a paper yet, 1 photo and a text');
  expect(await screen.findByText('You need a paper for this')).toBeOnTheScreen();
});

it('lists a closed share in the Newsroom', async () => {
  await startWithShare(createServices(['Home', 'Club']));
  await screen.findByText('For which paper?');
  await pressControl('Close');
  await pressControl('Newsroom', 'tab');
  await screen.findByText('Getting started');
  expect(screen.getByRole('button', { name: /^Shared, but not in a paper yet/ })).toBeOnTheScreen();
});

it('deletes a discarded share and closes', async () => {
  const services = createServices([]);
  await startWithShare(services);
  await pressControl('Discard');
  await pressControl('Discard the copy');
  await waitFor(() => expect(screen.queryByText('Share to Inkfold')).toBeNull());
  expect(await services.files.listFiles('shareInbox')).toEqual([]);
});
