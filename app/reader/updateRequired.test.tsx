import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { putIssue } from '@/test/support/issueData';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { PuzzlesScreen } from '../puzzles/PuzzlesScreen';
import { MyPaperScreen } from './MyPaperScreen';
import { ReaderScreen } from './ReaderScreen';

const LATER_VERSION = 99;
const PARAMS = { circleId: 'home', issueId: 'first' };

function createServices(schemaVersion) {
  const services = createTestServices();
  putUser(services);
  putCircle(services, { planTier: 'plus', latestIssue: putIssue(services, { schemaVersion }) });
  return services;
}

it.each([
  ['the reader', ReaderScreen],
  ['the puzzles', PuzzlesScreen],
  ['My Paper', MyPaperScreen],
])('asks for an update in %s if the issue has a later version', async (_name, Screen) => {
  await renderScreen(createServices(LATER_VERSION), Screen, PARAMS);

  expect(await screen.findByRole('heading', { name: 'Update Inkfold' })).toBeOnTheScreen();
});

it('opens the store page from the update state', async () => {
  const services = createServices(LATER_VERSION);
  await renderScreen(services, ReaderScreen, PARAMS);

  await pressControl('Get the update');

  expect(services.appStore.openListing).toHaveBeenCalledTimes(1);
});

it('replaces an open issue when its next revision has a later version', async () => {
  const services = createServices(1);
  await renderScreen(services, ReaderScreen, PARAMS);
  await screen.findByTestId('page-area');

  await act(async () => putIssue(services, { revision: 2, schemaVersion: LATER_VERSION }));

  expect(await screen.findByRole('heading', { name: 'Update Inkfold' })).toBeOnTheScreen();
});

describe('My Paper with one readable issue and one of a later version', () => {
  async function openMyPaper() {
    const services = createServices(LATER_VERSION);
    const lead = createStory({ id: 'lead', headline: 'Cup Won', body: 'It was a fine day.' });
    const latestIssue = putIssue(services, { id: 'club-issue', circleId: 'club' }, { lead });
    putCircle(services, { id: 'club', latestIssue });
    await renderScreen(services, MyPaperScreen);
    const layout = { width: 390, height: 680 };
    fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });
    await screen.findByText(/^Page \d+ of \d+$/);
    return services;
  }

  it('shows the readable issue', async () => {
    await openMyPaper();

    expect(
      screen.getByRole('heading', { name: 'Cup Won', includeHiddenElements: true }),
    ).toBeTruthy();
  });

  it('opens the store page from its notice', async () => {
    const services = await openMyPaper();

    await pressControl('Update Inkfold to read all your papers here.');

    expect(services.appStore.openListing).toHaveBeenCalledTimes(1);
  });
});
