import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putMembership, putUser } from '@/test/support/appData';
import { mockListLayout } from '@/test/support/mockListLayout';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { CircleSettingsScreen } from './CircleSettingsScreen';
import { MembersScreen } from './MembersScreen';
import { RemovedMembersScreen } from './RemovedMembersScreen';
import { ReportsScreen } from './ReportsScreen';
import { TeamsScreen } from './TeamsScreen';

beforeEach(() => mockListLayout({ width: 390, height: 62 }));

function createServices(circleFields = {}) {
  const services = createTestServices();
  putUser(services);
  putCircle(services, circleFields);
  putMembership(services, { userId: 'ben', displayName: 'Ben' });
  for (const name of ['leaveCircle', 'createTeam', 'resolveReport', 'unblockMember']) {
    services.backend.handlers[name] = jest.fn(() => ({}));
  }
  services.backend.handlers.updateCircle = jest.fn(() => ({ publishAt: null }));
  return services;
}

async function openScreen(Screen, services = createServices()) {
  await renderScreen(services, Screen, { circleId: 'home' });
  return services.backend.handlers;
}

function hasRow(title) {
  return screen.queryByText(title) !== null;
}

it.each([
  { fields: { role: 'editor' }, expected: ['Schedule and breaks', 'Reports', 'Delete this paper'] },
  { fields: { role: 'coEditor' }, expected: ['Schedule and breaks', 'Reports'] },
  { fields: { role: 'member' }, expected: [] },
  {
    fields: { isSpecialEdition: true },
    expected: ['Special edition', 'Reports', 'Delete this paper'],
  },
  {
    fields: { isSpecialEdition: true, openIssue: null },
    expected: ['Reports', 'Delete this paper'],
  },
])('with $fields, the editorial rows are $expected', async ({ fields, expected }) => {
  await openScreen(CircleSettingsScreen, createServices(fields));

  const rows = ['Special edition', 'Schedule and breaks', 'Reports', 'Delete this paper'];
  expect(rows.filter(hasRow)).toEqual(expected);
});

it('keeps the typed name and asks for a connection when offline', async () => {
  const services = createServices();
  await openScreen(CircleSettingsScreen, services);
  await act(async () => services.connectivity.setOnline(false));

  await pressControl(/^Name of the paper/);
  fireEvent.changeText(screen.getByDisplayValue('Home Times'), 'Home Herald');
  await pressControl('Save');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Home Herald')).toBeOnTheScreen();
});

it('adds a country that was searched by its German name', async () => {
  const { updateCircle } = await openScreen(CircleSettingsScreen);

  await pressControl(/^Public holidays/);
  await typeText('Search', 'österreich');
  await pressControl('Austria');
  await pressControl('Save');

  expect(updateCircle).toHaveBeenCalledWith({ circleId: 'home', countries: ['DE', 'AT'] });
});

it('switches one puzzle off', async () => {
  const { updateCircle } = await openScreen(CircleSettingsScreen);
  await pressControl(/^Puzzles/);

  await act(async () =>
    fireEvent(screen.getByRole('switch', { name: 'Quiz' }), 'valueChange', false),
  );

  expect(updateCircle).toHaveBeenCalledWith({ circleId: 'home', isQuizDisabled: true });
});

it('rounds the location before it leaves the phone', async () => {
  const services = createServices();
  const location = { lat: 53.5611, lon: 9.9937 };
  services.location.getCoarseLocation.mockResolvedValue({ status: 'found', location });
  const { updateCircle } = await openScreen(CircleSettingsScreen, services);

  await pressControl(/^Sunrise and sunset/);
  await pressControl('Use my location');

  expect(updateCircle).toHaveBeenCalledWith({ circleId: 'home', location: { lat: 53.6, lon: 10 } });
});

it('shows a note when the location permission is denied', async () => {
  await openScreen(CircleSettingsScreen);

  await pressControl(/^Sunrise and sunset/);
  await pressControl('Use my location');

  expect(screen.getByText(/isn’t allowed to see your location/)).toBeOnTheScreen();
});

it('passes the chosen successor when the editor leaves', async () => {
  const { leaveCircle } = await openScreen(CircleSettingsScreen);

  await pressControl('Leave this paper');
  await pressControl('Ben, Member');
  await pressControl('Leave');

  expect(leaveCircle).toHaveBeenCalledWith({ circleId: 'home', successorId: 'ben' });
});

it('warns the last member that leaving deletes the paper', async () => {
  const services = createServices();
  services.database.putDocument('memberships/home_ben', null);
  await openScreen(CircleSettingsScreen, services);

  await pressControl('Leave this paper');

  expect(screen.getByText(/the paper is deleted with all its issues/)).toBeOnTheScreen();
});

it('retries a failed team creation with the same teamId', async () => {
  const { createTeam } = await openScreen(TeamsScreen, createServices({ kind: 'club' }));
  createTeam.mockRejectedValueOnce(new Error('Connection lost'));

  await pressControl('Add a team');
  fireEvent.changeText(screen.getByDisplayValue(''), 'U12');
  await pressControl('Save');
  await pressControl('Save');

  const [[firstRequest], [secondRequest]] = createTeam.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});

it('allows a removed member back after a confirmation', async () => {
  const services = createServices();
  const { handlers } = services.backend;
  handlers.listRemovedMembers = () => ({
    members: [{ userId: 'cleo', displayName: 'Cleo', removedAt: 0 }],
  });
  await openScreen(RemovedMembersScreen, services);

  await pressControl(/^Cleo/);
  await pressControl('Allow back');

  expect(handlers.unblockMember).toHaveBeenCalledWith({ circleId: 'home', memberId: 'cleo' });
});

describe('with 500 members', () => {
  function createLargeClub() {
    const services = createServices({ kind: 'club', memberCount: 500, memberLimit: 500 });
    for (let index = 0; index < 497; index++) {
      putMembership(services, { userId: `user${index}`, displayName: `Carl ${index}` });
    }
    putMembership(services, { userId: 'zoe', displayName: 'Zoë' });
    return services;
  }

  it('queries at most 30 memberships at a time for the first screen', async () => {
    const services = createLargeClub();
    const runQuery = jest.spyOn(services.database, 'runQuery');

    await openScreen(MembersScreen, services);

    expect(Math.max(...runQuery.mock.results.map(({ value }) => value.length))).toBe(30);
  });

  it('finds a member beyond the first page, ignoring accents', async () => {
    await openScreen(MembersScreen, createLargeClub());

    await typeText('Search', 'zoe');

    expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  });
});

describe('with two open reports on one answer', () => {
  function createReportedServices() {
    const services = createServices();
    const item = { circleId: 'home', issueId: 'issue1', targetType: 'answer', targetId: 'answer1' };
    const reports = { reportId: 'cleo', status: 'open', reportedAt: 1, reportCount: 2 };
    const description = { reasons: ['Rude'], title: 'Nobody likes it', authorName: 'Dora' };
    services.backend.handlers.listReports = () => ({
      items: [{ ...item, ...reports, ...description }],
    });
    return services;
  }

  it.each(['Circles', 'Newsroom'])('shows a badge in %s', async (tabName) => {
    await renderApp(createReportedServices());

    await pressControl(new RegExp(tabName), 'tab');

    expect(await screen.findByText('A report needs your decision')).toBeOnTheScreen();
  });

  it('counts one pending decision', async () => {
    await openScreen(CircleSettingsScreen, createReportedServices());

    expect(await screen.findByText('1 waiting for a decision')).toBeOnTheScreen();
  });

  it.each([
    ['Keep', 'Keep in the paper', 'kept'],
    ['Remove', 'Remove for everyone', 'removed'],
  ])('%s resolves the report after a confirmation', async (action, confirmation, status) => {
    const { resolveReport } = await openScreen(ReportsScreen, createReportedServices());

    await pressControl('Answer, Nobody likes it, By Dora, Rude');
    await pressControl(action);
    await pressControl(confirmation);

    expect(resolveReport).toHaveBeenCalledWith({ circleId: 'home', reportId: 'cleo', status });
  });
});
