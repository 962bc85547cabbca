import { AppError } from '@inkfold/core/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPickResult, listPosts, openComposer, selectKind } from '@/test/support/composer';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

it('submits a photo with one line in three taps', async () => {
  const services = await openComposer();
  services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(1));

  await typeText('Text', 'Sheep on the lane');
  await pressControl('Add photo');
  await pressControl('Submit');

  expect(await screen.findByText('Hold the front page!')).toBeOnTheScreen();
  expect(listPosts(services)).toMatchObject([
    { status: 'submitted', body: 'Sheep on the lane', photoKeys: [expect.any(String)] },
  ]);
});

it('re-renders only the field and its counter while typing', async () => {
  await openComposer();
  await typeText('Text', 'We left. Shee');
  const listHostElements = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput');
  const propsBefore = new Set(listHostElements().map(({ props }) => props));

  await typeText('Text', 'We left. Sheep');

  const rerendered = listHostElements().filter(({ props }) => !propsBefore.has(props));
  expect(rerendered.map(({ props }) => props.value ?? props.children)).toEqual([
    'We left. Sheep',
    '14 / 3000',
  ]);
});

it('names the problem instead of submitting a headline over the limit', async () => {
  await openComposer();

  await typeText('Headline', 'a'.repeat(82));
  await pressControl('Submit');

  expect(screen.getByText('2 characters too many. The limit is 80.')).toBeOnTheScreen();
  expect(screen.getByText('Your text is too long. Shorten the marked field.')).toBeOnTheScreen();
});

it('restores the text and the photo after the user goes back', async () => {
  const services = await openComposer();
  services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(1));
  await typeText('Text', 'Sheep on the lane');
  await pressControl('Add photo');

  await pressControl('Close');
  await pressControl('Newsroom', 'tab');
  await pressControl(/^Sheep on the lane/);

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Sheep on the lane');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  const services = await openComposer();
  await act(async () => services.connectivity.setOnline(false));
  services.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

  await typeText('Text', 'Sheep');

  expect(await screen.findByText(/couldn’t be saved on this phone/)).toBeOnTheScreen();
});

it('submits after a failed upload is retried', async () => {
  const services = await openComposer();
  const { handlers } = services.backend;
  const { uploadPhoto } = handlers;
  handlers.uploadPhoto = () => Promise.reject(new AppError('photoUnreadable', 'Refused'));
  services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(1));
  await pressControl('Add photo');
  await pressControl('Submit');
  await screen.findByText('Not sent');

  handlers.uploadPhoto = uploadPhoto;
  await pressControl('Try again');

  expect(await screen.findByText('Hold the front page!')).toBeOnTheScreen();
});

it('reopens a blank draft with the photo if the app was killed while the camera was open', async () => {
  const services = await openComposer();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  services.photoPicker.recoverPhotos.mockResolvedValue(createPickResult(1));
  await pressControl('Take photo');
  screen.unmount();

  await renderApp(services);

  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  const services = await openComposer();
  services.photoPicker.pickPhotos.mockResolvedValue({ status: 'permissionDenied' });

  await pressControl('Take photo');

  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
});

it('refuses a wish after the cutoff and keeps its text', async () => {
  await openComposer({ isSpecialEdition: true, openIssue: { id: 'open', publishAt: 1 } });
  await typeText('Text', 'Happy birthday');

  await pressControl('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('This issue has already gone to press.');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Happy birthday');
});

it('names the next issue for a post submitted after the cutoff', async () => {
  await openComposer({ openIssue: { id: 'open', publishAt: Date.now() - 1000 } });
  await typeText('Text', 'Sheep');

  await pressControl('Submit');
  await pressControl('Done');

  expect(await screen.findByText('In the next issue, No. 2')).toBeOnTheScreen();
});

it('keeps the draft of a circle from which the user is removed', async () => {
  const services = await openComposer();
  await typeText('Text', 'Sheep');

  await act(async () => services.database.putDocument('memberships/home_anna', null));
  await pressControl('Close');
  await pressControl('Newsroom', 'tab');

  await waitFor(() => expect(screen.getByText('Post not printed')).toBeOnTheScreen());
  expect(screen.getByText('Sheep')).toBeOnTheScreen();
});

it('ignores the second tap of a double tap on Submit', async () => {
  await openComposer();
  await typeText('Text', 'Sheep');

  await pressControl('Submit');
  fireEvent.press(screen.getByText('Write another', { includeHiddenElements: true }));

  expect(await screen.findByText('Hold the front page!')).toBeOnTheScreen();
});

it('lists every kind of a company paper and the cartoon in one sheet', async () => {
  await openComposer({ kind: 'company' });

  await pressControl('Kind of post: Story');

  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.getByRole('button', { name: /^Cartoon/ })).toBeOnTheScreen();
});

it('shows the kind of a reopened post', async () => {
  await openComposer();
  await selectKind('Event');
  await typeText('Headline', 'Picnic');
  await pressControl('Close');
  await pressControl('Newsroom', 'tab');

  await pressControl(/^Picnic/);

  expect(await screen.findByRole('button', { name: 'Kind of post: Event' })).toBeOnTheScreen();
});

it('offers to move the ingredients into the text when a recipe becomes a story', async () => {
  await openComposer();
  await selectKind('Recipe');
  await typeText('Ingredients', '4 eggs\n1 coffee');
  await typeText('Steps', 'Bake.');
  await selectKind('Story');

  await pressControl('Move into the text');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('4 eggs\n1 coffee\n\nBake.');
});

it('restores the notes of an accepted AI draft after a restart', async () => {
  const services = await openComposer();
  const aiDraft = { headline: 'Sheep Ahead', body: 'We met sheep on the lane.' };
  services.drafting.isAvailable.mockReturnValue(true);
  services.drafting.generateDraft.mockResolvedValue(JSON.stringify(aiDraft));
  await typeText('Text', 'sheep on the lane');
  await pressControl('Draft with AI');
  await pressControl('Use this draft');
  screen.unmount();
  await renderApp(services);
  await pressControl('Newsroom', 'tab');
  await pressControl(/^Sheep Ahead/);

  await pressControl('Undo AI draft');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('sheep on the lane');
});

describe('photos', () => {
  it('opens the picker for 30 photos', async () => {
    const services = await openComposer();

    await pressControl('Add photo');

    expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith('library', 30);
  });

  it('says how many posts a picture story counts as', async () => {
    const services = await openComposer();
    services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(8));

    await pressControl('Add photo');

    expect(
      await screen.findByText(/These 8 photos print in order.* counts as 2 of your posts/),
    ).toBeOnTheScreen();
  });

  it('submits the caption of each photo', async () => {
    const services = await openComposer();
    services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(2));
    await pressControl('Add photo');
    await pressControl(/^Photo 1/);
    await typeText('Caption', 'The lane');
    await pressControl('Next photo');
    await typeText('Caption', 'The lake');

    await pressControl('Submit');

    await screen.findByText('Hold the front page!');
    expect(listPosts(services)).toMatchObject([{ photoCaptions: ['The lane', 'The lake'] }]);
  });

  it('marks the photo whose caption is too long', async () => {
    const services = await openComposer();
    services.photoPicker.pickPhotos.mockResolvedValue(createPickResult(1));
    await pressControl('Add photo');
    await pressControl(/^Photo 1/);

    await typeText('Caption', 'a'.repeat(201));

    expect(screen.getByRole('button', { name: /^Photo 1, .*Caption too long/ })).toBeOnTheScreen();
  });
});
