import { AppError } from '@inkfold/core/errors';
import { act, screen } from '@testing-library/react-native';

import { putCircle } from '@/test/support/appData';
import {
  createServices,
  openNewsroom,
  openSuggestion,
  putPost,
  submitWithTitle,
} from '@/test/support/cartoon';
import { createPickResult } from '@/test/support/composer';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

async function addPickedPhotos(services, result) {
  services.photoPicker.pickPhotos.mockResolvedValueOnce(result);
  await pressControl('Add a panel');
  await pressControl('Choose photos');
}

function listUploads(services, fieldName) {
  return services.backend.handlers.uploadPhoto.mock.calls.map(([request]) => request[fieldName]);
}

it('submits the suggested photo with the chosen lines and speech', async () => {
  const services = createServices();
  await openSuggestion(services);
  await pressControl('Bold', 'radio');
  await typeText('Speech bubble', ' Baa! ');
  await submitWithTitle('Rush Hour');
  expect(listUploads(services, 'base64')).toEqual(['bold drawing saying Baa!']);
  expect(services.backend.handlers.submitCartoon).toHaveBeenCalledWith(
    expect.objectContaining({
      kind: 'cartoon',
      headline: 'Rush Hour',
      photoKeys: listUploads(services, 'key'),
    }),
  );
});

it('submits several panels as a comic, in the edited order', async () => {
  const services = createServices();
  await openSuggestion(services);
  await addPickedPhotos(services, createPickResult(1));
  await pressControl('Fine', 'radio');
  await pressControl('Move earlier');
  await submitWithTitle('Rush Hour');
  expect(listUploads(services, 'base64')).toEqual(['fine drawing', 'medium drawing']);
  expect(services.backend.handlers.submitCartoon.mock.lastCall[0].kind).toBe('comic');
});

it('takes at most four panels', async () => {
  const services = createServices();
  await openSuggestion(services);
  await addPickedPhotos(services, createPickResult(5));
  expect(screen.getAllByRole('radio', { name: /^Panel/ })).toHaveLength(4);
  expect(screen.queryByRole('button', { name: 'Add a panel' })).toBeNull();
});

it('reopens the cartoon with the photo if the app was killed while the picker was open', async () => {
  const services = createServices();
  services.photoPicker.recoverPhotos.mockResolvedValue(createPickResult(1));
  const app = await openSuggestion(services);
  await addPickedPhotos(services, new Promise(() => {}));
  app.unmount();

  await renderApp(services);

  expect(await screen.findByRole('radio', { name: 'Panel 2' })).toBeTruthy();
});

it('explains a denied photo permission', async () => {
  const services = createServices();
  await openSuggestion(services);
  await addPickedPhotos(services, { status: 'permissionDenied' });
  expect(screen.getByText(/no access to your camera or photos/)).toBeTruthy();
});

it('keeps the panels when the picker is cancelled', async () => {
  const services = createServices();
  await openSuggestion(services);
  await addPickedPhotos(services, { status: 'canceled' });
  expect(screen.getAllByRole('radio', { name: /^Panel/ })).toHaveLength(1);
});

it('refuses speech over the limit without cutting it', async () => {
  await openSuggestion(createServices());
  await typeText('Speech bubble', 'a'.repeat(81));
  await pressControl('Continue');
  expect(screen.getByText('Too long: at most 80 characters.')).toBeTruthy();
  expect(screen.getByDisplayValue('a'.repeat(81))).toBeTruthy();
});

it('requires a title', async () => {
  const services = createServices();
  await openSuggestion(services);
  await submitWithTitle(' ');
  expect(screen.getByText('Please fill this in.')).toBeTruthy();
  expect(services.backend.handlers.uploadPhoto).not.toHaveBeenCalled();
});

it('offers a retry when drawing fails', async () => {
  const services = createServices();
  await openSuggestion(services);
  services.cartoonRenderer.drawCartoon.mockRejectedValue(new Error('No GPU surface'));
  await pressControl('Bold', 'radio');
  expect(await screen.findByText(/could not be drawn/)).toBeTruthy();
});

it('shows an error after a timeout', async () => {
  const services = createServices();
  services.backend.handlers.submitCartoon.mockRejectedValueOnce(
    new AppError('timeout', 'No response'),
  );
  await openSuggestion(services);
  await submitWithTitle('Rush Hour');
  expect(screen.getByRole('alert')).toBeTruthy();
});

it('repeats the same request after a timeout and a restart', async () => {
  const services = createServices();
  const { submitCartoon } = services.backend.handlers;
  submitCartoon.mockRejectedValueOnce(new AppError('timeout', 'No response'));
  const app = await openSuggestion(services);
  await submitWithTitle('Rush Hour');
  app.unmount();

  await openNewsroom(services);
  await pressControl(/^Rush Hour, Draft/);
  await pressControl('Continue');
  await pressControl('Submit');
  expect(submitCartoon.mock.calls[1]).toEqual(submitCartoon.mock.calls[0]);
});

it('uses a new postId when the cartoon changes after a timeout', async () => {
  const services = createServices();
  const { submitCartoon } = services.backend.handlers;
  submitCartoon.mockRejectedValueOnce(new AppError('timeout', 'No response'));
  await openSuggestion(services);
  await submitWithTitle('Rush Hour');
  await typeText('Title', 'Slow Hour');
  await pressControl('Submit');
  expect(new Set(submitCartoon.mock.calls.map(([{ postId }]) => postId)).size).toBe(2);
});

it('replaces the unconfirmed post when the cartoon changes after a timeout', async () => {
  const services = createServices();
  const { submitCartoon } = services.backend.handlers;
  submitCartoon.mockRejectedValueOnce(new AppError('timeout', 'No response'));
  await openSuggestion(services);
  await submitWithTitle('Rush Hour');
  await typeText('Title', 'Slow Hour');
  await pressControl('Submit');
  const [[firstRequest], [secondRequest]] = submitCartoon.mock.calls;
  expect(secondRequest.replacedPostIds).toEqual([firstRequest.postId]);
});

it('shows a free circle the plans instead of the editor', async () => {
  await openNewsroom(createServices('free'));
  await pressControl('Take a look');
  expect(await screen.findByRole('button', { name: 'See the plans' })).toBeTruthy();
});

it('hides a dismissed suggestion', async () => {
  await openNewsroom(createServices());
  await pressControl('Not now');
  expect(screen.queryByRole('button', { name: 'Make a cartoon' })).toBeNull();
});

it('shows a dismissed suggestion again for the next issue', async () => {
  const services = createServices();
  await openNewsroom(services);
  await pressControl('Not now');
  await act(async () =>
    putCircle(services, { planTier: 'plus', openIssue: { id: 'next', publishAt: Date.now() } }),
  );
  expect(await screen.findByRole('button', { name: 'Make a cartoon' })).toBeTruthy();
});

it('hides the suggestion once a cartoon is submitted', async () => {
  const services = createServices();
  await openNewsroom(services);
  await screen.findByRole('button', { name: 'Make a cartoon' });
  await act(async () => putPost(services, 'cartoon', { kind: 'cartoon' }));
  expect(screen.queryByRole('button', { name: 'Make a cartoon' })).toBeNull();
});

it.each([
  ['the kind serious', { kind: 'serious' }],
  ['a match of the word check', { headline: 'Grandpa died on Tuesday' }],
])('does not suggest the photo of a post with %s', async (_description, fields) => {
  const services = createServices('free');
  putPost(services, 'story', {
    photoKeys: ['grandpa'],
    status: 'published',
    issueId: 'first',
    ...fields,
  });
  await openNewsroom(services);
  await screen.findByText('On the way to No. 1');
  expect(screen.queryByRole('button', { name: 'Take a look' })).toBeNull();
});

it('lists an unfinished cartoon in the Newsroom', async () => {
  await openSuggestion(createServices());
  await pressControl('Close');
  expect(
    await screen.findByRole('button', { name: 'Cartoon, Draft · saved on this phone' }),
  ).toBeTruthy();
});
