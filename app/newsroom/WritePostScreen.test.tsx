import { AppError } from '@inkfold/core/errors';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

const PICKED_PHOTO = {
  status: 'picked',
  photos: [{ uri: 'file:///cache/a.jpg', width: 4, height: 3 }],
  unreadableCount: 0,
};

async function openComposer(circleFields = {}) {
  const services = createTestServices();
  services.backend.handlers.uploadPhoto = ({ key }) => ({ key, width: 4, height: 3 });
  putUser(services);
  putCircle(services, circleFields);
  await renderApp(services);
  await screen.findAllByText('Home Times');
  await pressControl('Write');
  await screen.findByLabelText('Headline');
  return services;
}

function listPosts({ database }) {
  return [...database.documents]
    .filter(([path]) => path.startsWith('posts/'))
    .map(([, fields]) => fields);
}

function dismissSheet() {
  const { props } = screen.UNSAFE_root.find((element) => element.props.isOpen === true);
  return act(async () => props.onClose());
}

function mockRecording(services, transcribe) {
  const recording = { transcribe, discard: jest.fn() };
  services.dictation.startRecording.mockResolvedValue({ status: 'recording', recording });
  return recording;
}

it('submits a photo with one line in three taps', async () => {
  const services = await openComposer();
  services.photoPicker.pickPhotos.mockResolvedValue(PICKED_PHOTO);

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

it('proposes the first sentence as the headline', async () => {
  await openComposer();

  await typeText('Text', 'The cat is back. She was in the cupboard.');

  expect(screen.getByLabelText('Headline')).toHaveProp('placeholder', 'The cat is back');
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
  services.photoPicker.pickPhotos.mockResolvedValue(PICKED_PHOTO);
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
  services.photoPicker.pickPhotos.mockResolvedValue(PICKED_PHOTO);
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
  services.photoPicker.recoverPhotos.mockResolvedValue(PICKED_PHOTO);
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

it('appends dictated text after a failed transcription is retried', async () => {
  const services = await openComposer();
  mockRecording(
    services,
    jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue('Then it rained.'),
  );
  await typeText('Text', 'We left.');

  await pressControl('Dictate');
  await pressControl('Finish');
  await pressControl('Try again');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('We left. Then it rained.');
});

it('retries a transcription that failed after the sheet was dismissed', async () => {
  const services = await openComposer();
  mockRecording(
    services,
    jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue('It rained.'),
  );
  await pressControl('Dictate');
  await dismissSheet();

  await pressControl('Retry dictation');
  await pressControl('Try again');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('It rained.');
  expect(services.dictation.startRecording).toHaveBeenCalledTimes(1);
});

it('announces a transcription that failed after the sheet was dismissed', async () => {
  const services = await openComposer();
  mockRecording(services, jest.fn().mockRejectedValue(new Error('busy')));
  await pressControl('Dictate');

  await dismissSheet();

  expect(screen.getByText(/Your recording is still here/)).toBeOnTheScreen();
});

it('keeps a transcription that finishes after the blank composer was closed', async () => {
  const services = await openComposer();
  let resolveText;
  mockRecording(services, () => new Promise((resolve) => (resolveText = resolve)));
  await pressControl('Dictate');
  await dismissSheet();
  await pressControl('Close');

  await act(async () => resolveText('It rained.'));

  await pressControl('Newsroom', 'tab');
  expect(await screen.findByRole('button', { name: /^It rained/ })).toBeOnTheScreen();
});

it('discards the recording when dictation is canceled', async () => {
  const services = await openComposer();
  const recording = mockRecording(services, jest.fn());

  await pressControl('Dictate');
  await pressControl('Cancel');

  expect(recording.discard).toHaveBeenCalledTimes(1);
});

it.each([
  ['permissionDenied', /isn’t allowed to use the microphone/],
  ['unavailable', /never sends your voice anywhere/],
])('explains dictation that is %s', async (status, expectedNote) => {
  const services = await openComposer();
  services.dictation.startRecording.mockResolvedValue({ status });

  await pressControl('Dictate');

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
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
