import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createPhoto, LEAD_STORY } from '@/test/support/createFullIssue';
import { putIssue, servePhotos } from '@/test/support/issueData';
import { pressControl, renderApp } from '@/test/support/renderApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 680 } } };

/** The viewer gets no layout, so it does not download the largest rendition itself. */
async function openViewer() {
  const services = createTestServices();
  servePhotos(services);
  putUser(services);
  const lead = { ...LEAD_STORY, photos: [createPhoto('cat'), createPhoto('dog')] };
  putCircle(services, { latestIssue: putIssue(services, {}, { lead }) });
  await renderApp(services);
  await pressControl('Read now');
  fireEvent(await screen.findByTestId('page-area'), 'layout', LAYOUT_EVENT);
  fireEvent.press((await screen.findAllByTestId('region-photo'))[0]);
  await waitFor(() => expect([...services.files.contents.keys()].join()).toContain('cat.1040'));
  return services;
}

describe('photo viewer', () => {
  it('saves the largest rendition under the name of the issue', async () => {
    const { fileSharing, photoLibrary } = await openViewer();

    await pressControl('Save');

    await screen.findByText('Saved to your photos');
    expect(fileSharing.copyFile.mock.calls[0][0]).toMatch(/cat\.1600\.jpg$/);
    expect(photoLibrary.savePhoto).toHaveBeenCalledWith(
      'file:///exports/Home-Times-2027-01-10-1.jpg',
    );
  });

  it('shares the photo that is visible after paging', async () => {
    const { fileSharing } = await openViewer();
    await pressControl('Next');

    await pressControl('Share');

    await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalledTimes(1));
    expect(fileSharing.copyFile.mock.calls[0][0]).toMatch(/dog\.1600\.jpg$/);
  });

  it('does not save a smaller stored rendition while offline', async () => {
    const { connectivity, photoLibrary } = await openViewer();
    await act(async () => connectivity.setOnline(false));

    await pressControl('Save');

    await screen.findByText(/^The full-size photo needs a connection/);
    expect(photoLibrary.savePhoto).not.toHaveBeenCalled();
  });

  it('offers the system settings after a permission denial', async () => {
    const { photoLibrary } = await openViewer();
    photoLibrary.savePhoto.mockResolvedValue('permissionDenied');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await pressControl('Save');
    await pressControl('Open phone settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
