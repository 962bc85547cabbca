import { AppError } from '@inkfold/core/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putMembership, putUser } from '@/test/support/appData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

const COVER = {
  title: 'Home Times',
  date: '2027-01-10',
  language: 'en',
  style: 'classic',
  headline: 'Cat Found',
  photo: null,
};

function createSignedInServices() {
  const services = createTestServices();
  putUser(services);
  return services;
}

describe('Circles', () => {
  it('shows a circle with its countdown', async () => {
    const services = createSignedInServices();
    putCircle(services);

    await renderApp(services);

    expect(await screen.findByText('Out in 2 days 14 h')).toBeOnTheScreen();
  });

  it('marks an unopened latest issue as new', async () => {
    const services = createSignedInServices();
    putCircle(services, {
      latestIssue: { id: 'issue', number: 12, publishAt: 0, revision: 1, cover: COVER },
    });

    await renderApp(services);

    expect(await screen.findByText('New · No. 12')).toBeOnTheScreen();
  });

  it('shows the stored circles after an offline restart', async () => {
    const services = createSignedInServices();
    putCircle(services);
    const app = await renderApp(services);
    await screen.findByRole('button', { name: /^Home Times/ });
    app.unmount();

    services.connectivity.setOnline(false);
    await renderApp(services);

    expect(await screen.findByRole('button', { name: /^Home Times/ })).toBeOnTheScreen();
  });

  it('deletes the stored circle when the membership has ended and its notice is dismissed', async () => {
    const services = createSignedInServices();
    putCircle(services);
    await renderApp(services);
    await screen.findByRole('button', { name: /^Home Times/ });

    await act(async () => services.database.putDocument('memberships/home_anna', null));
    await pressControl('Dismiss');

    expect([...services.storage.entries.values()].join()).not.toContain('Home Times');
  });

  it('tells a member who has become the editor, until that is dismissed', async () => {
    const services = createSignedInServices();
    putCircle(services);
    putMembership(services, { role: 'editor', becameEditorAt: 1 });
    await renderApp(services);
    await screen.findByText('You are now the editor of Home Times');

    await pressControl('Not now');

    expect(screen.queryByText(/^You are now the editor/)).toBeNull();
  });

  it('shows a second user none of the circles of the first', async () => {
    const services = createSignedInServices();
    putCircle(services);
    putUser(services, { id: 'ben' });
    await renderApp(services);
    await screen.findByRole('button', { name: /^Home Times/ });

    await act(() => services.auth.signInWithToken('ben'));

    expect(await screen.findByText('Start the presses')).toBeOnTheScreen();
  });
});

describe('Create circle', () => {
  async function openForm() {
    const services = createSignedInServices();
    const createCircle = jest.fn().mockRejectedValue(new AppError('timeout', ''));
    services.backend.handlers.createCircle = createCircle;
    await renderApp(services);
    await pressControl('Create a paper');
    return createCircle;
  }

  it('names the limit for a name of 41 characters', async () => {
    await openForm();

    await typeText('Name of the paper', 'x'.repeat(41));

    expect(screen.getByText('Too long: at most 40 characters.')).toBeOnTheScreen();
  });

  it('sends the same circleId when retrying after a timeout', async () => {
    const createCircle = await openForm();
    await typeText('Name of the paper', 'Home Times');

    await pressControl('Create paper');
    await pressControl('Create paper');

    const [[firstRequest], [secondRequest]] = createCircle.mock.calls;
    expect(secondRequest.circleId).toBe(firstRequest.circleId);
  });

  it('sends the values on screen with a higher attemptNumber when retrying', async () => {
    const createCircle = await openForm();
    await typeText('Name of the paper', 'Home Times');
    await pressControl('Create paper');

    await typeText('Name of the paper', 'Club News');
    await pressControl('Create paper');

    expect(createCircle.mock.calls.flat()).toMatchObject([
      { name: 'Home Times', attemptNumber: 0 },
      { name: 'Club News', attemptNumber: 1 },
    ]);
  });

  it('names the first issue in the time of the paper and in that of the user', async () => {
    await openForm();
    await pressControl(/^Time zone/);
    fireEvent.changeText(screen.getByPlaceholderText('City, country or abbreviation'), 'Auckland');

    await pressControl(/^Auckland/, 'radio');

    expect(
      screen.getByText(/January 2027, Auckland time\. For you that is Saturday at 21:00\.$/),
    ).toBeOnTheScreen();
  });

  it('selects the Sport style for a club', async () => {
    await openForm();

    await pressControl('Club', 'radio');

    expect(screen.getByRole('radio', { name: 'Sport' })).toBeChecked();
  });
});

describe('Join', () => {
  it.each([
    ['inviteUnknown', /We don’t know this code/],
    ['inviteExpired', /This invitation has expired/],
  ])('explains the error %s', async (code, expectedText) => {
    const services = createSignedInServices();
    services.backend.handlers.previewInvite = jest.fn().mockRejectedValue(new AppError(code, ''));
    await renderApp(services);
    await pressControl('Join with code');

    await typeText('Invitation code', 'k7qm-4xtd');
    await pressControl('Find the paper');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('clears the error when the code is corrected', async () => {
    const services = createSignedInServices();
    services.backend.handlers.previewInvite = () =>
      Promise.reject(new AppError('inviteUnknown', ''));
    await renderApp(services);
    await pressControl('Join with code');
    await typeText('Invitation code', 'k7qm-4xtd');
    await pressControl('Find the paper');

    await typeText('Invitation code', 'k7qm-4xtc');

    expect(screen.queryByText(/We don’t know this code/)).toBeNull();
  });
});
