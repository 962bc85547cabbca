import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, loadSession } from '@/state/session/Session';
import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { putIssue } from '@/test/support/issueData';
import { createLatestIssue } from '@/test/support/latestIssue';
import { putReport } from '@/test/support/putReport';
import { pressControl, renderApp } from '@/test/support/renderApp';

function createServices(permission = 'requestable') {
  const services = createTestServices();
  putUser(services);
  putCircle(services, { latestIssue: createLatestIssue() });
  services.notifications.permission = permission;
  services.backend.handlers.registerDevice = jest.fn(() => ({}));
  services.backend.handlers.unregisterDevice = jest.fn(() => ({}));
  return services;
}

function listTokens(handler) {
  return handler.mock.calls.map(([{ token }]) => token.value);
}

function findRoute(name) {
  return waitFor(() => {
    const [element] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name);
    expect(element).toBeDefined();
    return element.props.route;
  });
}

function waitForWidget(services, expectedContent) {
  return waitFor(() =>
    expect(services.homeWidget.setContent.mock.lastCall[0]).toMatchObject(expectedContent),
  );
}

async function signOut(services) {
  const session = await loadSession(services, 'anna');
  await act(() => endSession(services, session));
}

describe('push registration', () => {
  it('neither asks nor registers at launch without the permission', async () => {
    const services = createServices();
    await renderApp(services);
    await waitForWidget(services, { headline: 'Cat Found' });
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    expect(services.backend.handlers.registerDevice).not.toHaveBeenCalled();
  });

  it("registers the device after a grant in the Newsroom's prompt", async () => {
    const services = createServices();
    await renderApp(services);
    await pressControl('Newsroom', 'tab');
    await pressControl('Notify me');
    expect(listTokens(services.backend.handlers.registerDevice)).toEqual(['token-1']);
  });

  it('hides the prompt after a denial', async () => {
    const services = createServices();
    services.notifications.permissionAnswer = 'requestable';
    await renderApp(services);
    await pressControl('Newsroom', 'tab');
    await pressControl('Notify me');
    expect(screen.queryByText('Know when it’s out')).toBeNull();
  });

  it('registers a replaced token', async () => {
    const services = createServices('granted');
    await renderApp(services);
    await act(async () => services.notifications.replaceToken('token-2'));
    expect(listTokens(services.backend.handlers.registerDevice)).toEqual(['token-1', 'token-2']);
  });

  it('creates a day and a night channel for each kind', async () => {
    const services = createServices();
    await renderApp(services);
    expect(services.notifications.channels).toHaveLength(16);
    expect(services.notifications.channels).toContainEqual({
      id: 'issuePublished-silent',
      name: 'New issues (at night)',
      isSilent: true,
    });
  });
});

describe('taps', () => {
  it.each([
    ['issuePublished', 'Reader', { circleId: 'home', issueId: 'twelve' }],
    ['report', 'Reports', { circleId: 'home' }],
    ['joinRefused', 'Plans', { circleId: 'home' }],
    ['plan', 'Plans', { circleId: 'home' }],
    ['newEditor', 'CircleSettings', { circleId: 'home' }],
  ])('opens %s in %s from a cold start', async (kind, routeName, expectedParams) => {
    const services = createServices();
    services.notifications.launchTap = { kind, ...expectedParams };
    await renderApp(services);
    expect((await findRoute(routeName)).params).toEqual(expectedParams);
  });

  it("opens the download of the user's own data for membershipEnded", async () => {
    const services = createServices();
    services.notifications.launchTap = { kind: 'membershipEnded', circleId: 'former' };
    await renderApp(services);
    expect((await findRoute('DataExport')).params).toEqual({});
  });

  it("opens the Newsroom of a reminder's circle", async () => {
    const services = createServices();
    putCircle(services, { id: 'club', name: 'The Chalk Bag' });
    await renderApp(services);
    await act(async () =>
      services.notifications.tapNotification({ kind: 'reminder', circleId: 'club' }),
    );
    expect(await screen.findByText(/the chalk bag is published/i)).toBeTruthy();
  });

  it('opens the issue of a widget link', async () => {
    const services = createServices();
    await renderApp(services);
    await act(async () => services.links.openUrl('inkfold://issue/home/twelve'));
    expect((await findRoute('Reader')).params).toEqual({ circleId: 'home', issueId: 'twelve' });
  });
});

describe('widget', () => {
  it('shows the most recent issue among the circles', async () => {
    const services = createServices();
    putCircle(services, {
      id: 'club',
      latestIssue: createLatestIssue({ publishAt: 1, cover: { headline: 'Old' } }),
    });
    await renderApp(services);
    await waitForWidget(services, { headline: 'Cat Found' });
  });

  it('follows a revision of the issue', async () => {
    const services = createServices();
    await renderApp(services);
    await act(async () =>
      putCircle(services, {
        latestIssue: createLatestIssue({ revision: 2, cover: { headline: 'Next Story' } }),
      }),
    );
    await waitForWidget(services, { headline: 'Next Story' });
  });

  it('announces the first issue of a new circle', async () => {
    const services = createServices();
    putCircle(services);
    await renderApp(services);
    await waitForWidget(services, {
      masthead: 'Home Times',
      headline: 'The first issue is in the making.',
    });
  });

  it('is cleared when the membership ends', async () => {
    const services = createServices();
    await renderApp(services);
    await act(() => services.database.deleteDocument('memberships/home_anna'));
    await waitForWidget(services, {
      masthead: 'Inkfold',
      headline: 'Create or join a paper to see it here.',
    });
  });
});

describe('a reported lead', () => {
  async function reportLead() {
    const services = createServices();
    const lead = createStory({ id: 'lead', headline: 'Cat Found' });
    putCircle(services, { latestIssue: putIssue(services, {}, { lead }) });
    await renderApp(services);
    await screen.findByText('Cat Found', { includeHiddenElements: true });
    await act(async () => putReport(services, 'lead'));
    return services;
  }

  it('is hidden in the widget', async () => {
    await waitForWidget(await reportLead(), { headline: 'News from the Week' });
  });

  it('is hidden in Circles', async () => {
    await reportLead();
    expect(screen.queryByText('Cat Found', { includeHiddenElements: true })).toBeNull();
  });

  it('is hidden in the Archive', async () => {
    await reportLead();
    await pressControl('Archive', 'tab');
    expect(
      await screen.findByRole('button', { name: /^No\. 1,.*News from the Week/ }),
    ).toBeTruthy();
  });
});

describe('sign-out', () => {
  it('unregisters the device', async () => {
    const services = createServices('granted');
    await renderApp(services);
    await signOut(services);
    expect(listTokens(services.backend.handlers.unregisterDevice)).toEqual(['token-1']);
  });

  async function signOutOffline() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const services = createServices('granted');
    await renderApp(services);
    await act(async () => services.connectivity.setOnline(false));
    await signOut(services);
    return services;
  }

  it('clears the widget after an offline sign-out', async () => {
    const services = await signOutOffline();
    await waitForWidget(services, {
      masthead: 'Inkfold',
      headline: 'Sign in to see your latest issue here.',
    });
  });

  it('revokes the token again on reconnect after an offline sign-out', async () => {
    const services = await signOutOffline();
    await act(async () => services.connectivity.setOnline(true));
    expect(services.notifications.revokeToken).toHaveBeenCalledTimes(2);
  });

  it('registers the token again for a second user, which moves it on the server', async () => {
    const services = createServices('granted');
    putUser(services, { id: 'ben' });
    await renderApp(services);
    await signOut(services);
    await act(() => services.auth.signInWithToken('ben'));
    await waitFor(() =>
      expect(listTokens(services.backend.handlers.registerDevice)).toEqual(['token-1', 'token-1']),
    );
  });
});
