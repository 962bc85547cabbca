import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { pressControl, renderApp } from '@/test/support/renderApp';

const PICKED = { status: 'picked', photos: [{ uri: 'file:///face.jpg', width: 900, height: 900 }] };

async function openPortrait(pickResult) {
  const services = createTestServices();
  putUser(services);
  putCircle(services);
  putCircle(services, { id: 'club', name: 'Club News' });
  services.photoPicker.pickPortrait.mockResolvedValue(pickResult);
  services.backend.handlers.setPortrait = jest.fn(() => ({}));
  await renderApp(services);
  await pressControl('Settings', 'tab');
  await pressControl(/^Portrait/);
  return services.backend.handlers.setPortrait;
}

function listCircleIds(setPortrait) {
  return setPortrait.mock.calls.flatMap(([{ circleIds }]) => circleIds).sort();
}

it('sets one portrait for all circles from Settings', async () => {
  const setPortrait = await openPortrait(PICKED);

  await pressControl('Choose a photo');

  await waitFor(() => expect(listCircleIds(setPortrait)).toEqual(['club', 'home']));
});

it('sets the portrait of one circle alone', async () => {
  const setPortrait = await openPortrait(PICKED);
  await pressControl(/^Club News/);

  await pressControl('Choose a photo');

  await waitFor(() => expect(listCircleIds(setPortrait)).toEqual(['club']));
});

it('explains a denied camera permission', async () => {
  await openPortrait({ status: 'permissionDenied' });

  await pressControl('Take a photo');

  expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
});
