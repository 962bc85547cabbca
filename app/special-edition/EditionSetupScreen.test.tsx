import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

const CREATE_LABEL = 'Create and invite guests';

let services, handlers;
beforeEach(async () => {
  services = createTestServices();
  putUser(services);
  handlers = Object.assign(services.backend.handlers, {
    createSpecialEdition: jest.fn(({ circleId, name }) => {
      putCircle(services, { id: circleId, name, isSpecialEdition: true });
      return { circleId, publishAt: 0 };
    }),
    updateSpecialEdition: jest.fn(() => ({ publishAt: 0 })),
    uploadPhoto: jest.fn(({ key }) => ({ key, width: 800, height: 600 })),
  });
  await renderApp(services);
  await pressControl('Add a paper');
  await pressControl(/^Make a special edition, /);
  await typeText('Whose birthday is it?', ' Ruth ');
});

async function chooseDate(dayOffset) {
  await pressControl(/^Publication day/);
  const [picker] = screen.UNSAFE_getAllByProps({ mode: 'date', colorScheme: 'light' });
  await act(async () => picker.props.onChange(new Date(Date.now() + dayOffset * DAY_MS)));
}

it('creates the edition with the proposed title', async () => {
  await chooseDate(10);

  await pressControl(CREATE_LABEL);

  expect(handlers.createSpecialEdition.mock.lastCall[0]).toMatchObject({
    name: 'Happy Birthday, Ruth',
    honoree: 'Ruth',
    occasion: 'birthday',
    style: 'celebration',
  });
});

it('requires a title when the proposed one exceeds the limit', async () => {
  await typeText('Whose birthday is it?', 'Wilhelmina Augusta von Hohenberg');
  await chooseDate(10);

  await pressControl(CREATE_LABEL);

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(handlers.createSpecialEdition).not.toHaveBeenCalled();
});

it('requires a date', async () => {
  await pressControl(CREATE_LABEL);

  expect(screen.getByRole('alert', { name: /Choose the day/ })).toBeOnTheScreen();
  expect(handlers.createSpecialEdition).not.toHaveBeenCalled();
});

it('explains a date that has passed', async () => {
  await chooseDate(-2);

  expect(screen.getByText(/too late for that day/)).toBeOnTheScreen();
});

it('keeps the input while offline', async () => {
  await chooseDate(10);
  await act(async () => services.connectivity.setOnline(false));

  await pressControl(CREATE_LABEL);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Whose birthday is it?')).toHaveDisplayValue(' Ruth ');
});

it('sets the cover of the same edition when a failed upload is repeated', async () => {
  services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    photos: [{ uri: 'file:///cover.jpg', width: 800, height: 600 }],
    unreadableCount: 0,
  });
  handlers.uploadPhoto.mockRejectedValueOnce(new AppError('timeout', 'Injected failure'));
  await chooseDate(10);
  await pressControl('Add cover photo');
  await pressControl(CREATE_LABEL);
  await screen.findByText(/not everything is saved yet/);

  await pressControl(CREATE_LABEL);

  expect(handlers.createSpecialEdition).toHaveBeenCalledTimes(1);
  expect(handlers.updateSpecialEdition.mock.lastCall[0]).toMatchObject({
    circleId: handlers.createSpecialEdition.mock.lastCall[0].circleId,
    coverPhotoKey: handlers.uploadPhoto.mock.lastCall[0].key,
  });
});
