import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerConfirmation } from '@/state/ui/confirmationStore';
import { openComposer, selectKind } from '@/test/support/composer';
import { pressControl, typeText } from '@/test/support/renderApp';

function dismissSheet() {
  const { props } = screen.UNSAFE_root.find((element) => element.props.isOpen === true);
  return act(async () => props.onClose());
}

function mockRecording(services, transcribe) {
  const recording = { transcribe, discard: jest.fn() };
  services.dictation.startRecording.mockResolvedValue({ status: 'recording', recording });
  return recording;
}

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

it('keeps a failed recording on Type instead', async () => {
  const services = await openComposer();
  const recording = mockRecording(services, jest.fn().mockRejectedValue(new Error('busy')));
  await pressControl('Dictate');
  await pressControl('Finish');

  await pressControl('Type instead');

  expect(recording.discard).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Retry dictation' })).toBeOnTheScreen();
});

it('discards a failed recording after a confirmation', async () => {
  const services = await openComposer();
  const recording = mockRecording(services, jest.fn().mockRejectedValue(new Error('busy')));
  await pressControl('Dictate');
  await pressControl('Finish');

  await pressControl('Discard recording');
  await act(async () => answerConfirmation(true));

  expect(recording.discard).toHaveBeenCalledTimes(1);
});

it.each([
  ['Headline', 'Coffee', 'Coffee cake'],
  ['Ingredients', '4 eggs', '4 eggs\ncake'],
  ['Steps', 'Bake the', 'Bake the cake'],
])('dictates into the focused field %s', async (label, typedText, expectedText) => {
  const services = await openComposer();
  mockRecording(services, async () => 'cake');
  await selectKind('Recipe');
  await typeText(label, typedText);
  fireEvent(screen.getByLabelText(label), 'focus');

  await pressControl('Dictate');
  await pressControl('Finish');

  expect(screen.getByLabelText(label).props.value).toBe(expectedText);
});

describe('without the offline model', () => {
  async function openDictation() {
    const services = await openComposer();
    services.dictation.startRecording.mockResolvedValue({ status: 'modelMissing' });
    await pressControl('Dictate');
    return services;
  }

  it('dictates after the download', async () => {
    const services = await openDictation();
    services.dictation.downloadModel.mockResolvedValue('installed');
    mockRecording(services, async () => 'It rained.');

    await pressControl('Download language pack');
    await pressControl('Start dictating');
    await pressControl('Finish');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('It rained.');
  });

  it('shows a failed download', async () => {
    const services = await openDictation();
    services.dictation.downloadModel.mockRejectedValue(new Error('error_2'));

    await pressControl('Download language pack');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be downloaded/);
  });
});
