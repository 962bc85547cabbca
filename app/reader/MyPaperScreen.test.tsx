import { createStory } from '@inkfold/core/issue/createIssueContent';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { putIssue } from '@/test/support/issueData';
import { putReport } from '@/test/support/putReport';
import { pressControl } from '@/test/support/renderApp';
import { renderScreen } from '@/test/support/renderScreen';

import { MyPaperScreen } from './MyPaperScreen';

const HIDDEN = { includeHiddenElements: true };

function putCircleWithIssue(services, circleId, headline, planTier) {
  const lead = createStory({ id: `${circleId}-lead`, headline, body: 'It was a fine day.' });
  const latestIssue = putIssue(
    services,
    { id: `${circleId}-issue`, circleId },
    { title: circleId, lead },
  );
  putCircle(services, { id: circleId, planTier, latestIssue });
}

function createServices(planTier = 'plus') {
  const services = createTestServices();
  putUser(services);
  putCircleWithIssue(services, 'home', 'Cat Found', planTier);
  putCircleWithIssue(services, 'club', 'Cup Won', 'free');
  return services;
}

async function openMyPaper(services) {
  await renderScreen(services, MyPaperScreen);
  const layout = { width: 390, height: 680 };
  fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });
  await screen.findByText(/^Page \d+ of \d+$/);
}

it('combines the latest issues of a paid and a free circle', async () => {
  await openMyPaper(createServices());

  expect(screen.getByRole('heading', { name: 'Cat Found', ...HIDDEN })).toBeTruthy();
  expect(screen.getByRole('heading', { name: 'Cup Won', ...HIDDEN })).toBeTruthy();
});

it('omits a story when the user reports it', async () => {
  const services = createServices();
  await openMyPaper(services);

  await act(async () => putReport(services, 'home-lead'));

  expect(await screen.findByRole('heading', { name: 'Cup Won', ...HIDDEN })).toBeTruthy();
  expect(screen.queryByLabelText('Cat Found', HIDDEN)).toBeNull();
});

it('shares the PDF of getMyPaperPdf', async () => {
  const services = createServices();
  services.backend.handlers.getMyPaperPdf = () => ({
    url: 'https://media.test/my-paper.pdf',
    fileName: 'My-Paper.pdf',
  });
  await openMyPaper(services);

  await pressControl('PDF');
  await pressControl(/^Share the paper/);

  expect(services.fileSharing.shareFile.mock.lastCall[0]).toBe('file:///exports/My-Paper.pdf');
});

it('offers the plans to a user with only free circles', async () => {
  await renderScreen(createServices('free'), MyPaperScreen);

  expect(await screen.findByRole('button', { name: 'See the plans' })).toBeOnTheScreen();
});

it('shows the empty state before the first issue', async () => {
  const services = createTestServices();
  putUser(services);
  putCircle(services, { planTier: 'plus' });

  await renderScreen(services, MyPaperScreen);

  expect(await screen.findByText('Nothing to read yet')).toBeOnTheScreen();
});
