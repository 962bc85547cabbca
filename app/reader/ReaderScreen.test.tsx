import { AppError } from '@inkfold/core/errors';
import { DAY_MS } from '@inkfold/core/time/durations';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createTypicalIssue } from '@/test/support/createFullIssue';
import { putIssue, servePhotos } from '@/test/support/issueData';
import { mockListLayout } from '@/test/support/mockListLayout';
import { pressControl, renderApp } from '@/test/support/renderApp';

beforeEach(() => mockListLayout({ width: 195, height: 320 }));

const PDF_FILE = { url: 'https://media.test/issue.pdf', fileName: 'Home-Times.pdf' };
const HIDDEN = { includeHiddenElements: true };

function createServices({ publishAt = Date.now(), ...circleFields } = {}) {
  const services = createTestServices();
  servePhotos(services);
  putUser(services);
  putCircle(services, {
    latestIssue: putIssue(services, { publishAt }, createTypicalIssue()),
    ...circleFields,
  });
  return services;
}

async function waitForLayout() {
  const layout = { width: 390, height: 680 };
  fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });
  await screen.findByText(/^Page \d+ of \d+$/);
}

async function openReader(services = createServices()) {
  await renderApp(services);
  await pressControl('Read now');
  await waitForLayout();
  return services;
}

async function openArchive(services) {
  await renderApp(services);
  await pressControl('Archive', 'tab');
}

function putIssues(services, issueCount) {
  for (let number = 2; number <= issueCount; number++)
    putIssue(services, { id: `issue-${number}`, number });
}

/** Returns the accessibility labels on the visible page, its paragraphs first. */
function listParagraphTexts() {
  return within(screen.getByTestId(/^paper-page-/))
    .getAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function listArchiveNumbers() {
  return screen
    .UNSAFE_getAllByProps({ testID: 'archive-list' })[0]
    .props.data.map(({ number }) => number);
}

describe('Reader', () => {
  it('mounts only the current page and its neighbours', async () => {
    await openReader();

    await pressControl('Next page');
    await pressControl('Next page');

    const testIds = screen.getAllByTestId(/^paper-page-/, HIDDEN).map((page) => page.props.testID);
    expect(testIds).toEqual(['paper-page-2', 'paper-page-3', 'paper-page-4']);
  });

  it('reopens a read issue from the card of its circle', async () => {
    await openReader();
    await pressControl('Back');

    await pressControl('Read No. 1');

    expect(await screen.findByTestId('page-area')).toBeOnTheScreen();
  });

  it('opens an unread issue from the Newsroom', async () => {
    await renderApp(createServices());
    await pressControl('Newsroom', 'tab');

    await pressControl(/^No\. 1 is out/);

    expect(await screen.findByTestId('page-area')).toBeOnTheScreen();
  });

  it('keeps the first words of the page visible when the text grows', async () => {
    await openReader();
    await pressControl('Next page');
    await pressControl('Next page');
    const firstWords = listParagraphTexts()[0].slice(0, 12);
    const counter = screen.getByText(/^Page 3 of/).props.children;

    await pressControl('Text size');
    for (let step = 0; step < 5; step++) await pressControl('Larger text');
    await waitFor(() => expect(screen.getByText(/^Page \d+ of/).props.children).not.toBe(counter));

    expect(listParagraphTexts().join(' ')).toContain(firstWords);
  });

  it('turns the page when read-aloud reaches the next one', async () => {
    await openReader();
    await pressControl('Listen');

    for (let step = 0; step < 3; step++) await pressControl('Next story');

    expect(await screen.findByText(/^Page [2-9] of/)).toBeTruthy();
  });

  it('repeats the sentence at the next speed', async () => {
    const { speech } = await openReader();
    await pressControl('Listen');

    await pressControl('Speed: 1×');

    expect(speech.utterances).toEqual([
      { text: speech.utterances[0].text, language: 'en', rate: 1 },
      { text: speech.utterances[0].text, language: 'en', rate: 1.25 },
    ]);
  });

  it('prints a Large Print copy in the paper size of the phone', async () => {
    const services = await openReader();
    services.backend.handlers.getIssuePdf = jest.fn(() => PDF_FILE);

    await pressControl('Print');
    await pressControl(/^Print a Large Print copy/);

    expect(services.backend.handlers.getIssuePdf).toHaveBeenCalledWith({
      issueId: 'first',
      paperSize: 'a4',
      isLargePrint: true,
      hiddenItems: [],
    });
    expect(services.fileSharing.printFile).toHaveBeenCalledWith('file:///exports/Home-Times.pdf');
  });

  it('asks before it prints without the photos that it cannot load', async () => {
    const services = createServices();
    const rejectOffline = () => Promise.reject(new AppError('offline', 'No response'));
    services.backend.handlers.getMediaUrls = rejectOffline;
    services.backend.handlers.getIssuePdf = rejectOffline;
    await openReader(services);

    await pressControl('Print');
    await pressControl(/^Print the paper/);

    expect(await screen.findByText(/^\d+ photos aren’t on this phone/)).toBeTruthy();
    expect(services.fileSharing.printFile).not.toHaveBeenCalled();
  });

  it('retries a failed photo without a reconnect', async () => {
    const services = createServices();
    services.backend.handlers.getMediaUrls = () =>
      Promise.reject(new AppError('offline', 'No response'));
    await openReader(services);

    servePhotos(services);

    expect(await screen.findAllByTestId('paper-photo', HIDDEN)).not.toEqual([]);
  });

  it('shows why the server refused the PDF', async () => {
    const services = await openReader();
    services.backend.handlers.getIssuePdf = () =>
      Promise.reject(new AppError('rateLimited', 'Too many builds'));

    await pressControl('PDF');
    await pressControl(/^Share the paper/);

    expect(await screen.findByText(/^Too many attempts/)).toBeTruthy();
  });

  it('shares nothing after the export is canceled', async () => {
    const services = await openReader();
    let resolvePdf;
    services.backend.handlers.getIssuePdf = () => new Promise((resolve) => (resolvePdf = resolve));
    await pressControl('PDF');
    await pressControl(/^Share the paper/);

    await pressControl('Cancel');
    await act(async () => resolvePdf(PDF_FILE));

    expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
  });

  it('announces the expiry of photos in advance on a free circle', async () => {
    await openReader(createServices({ publishAt: Date.now() - 80 * DAY_MS }));

    expect(screen.getAllByText(/^Photos stay in this issue until/).length).toBeGreaterThan(0);
  });

  it('draws no photo after 90 days on a free circle', async () => {
    await openReader(createServices({ publishAt: Date.now() - 91 * DAY_MS }));

    expect(screen.queryAllByTestId('paper-photo', HIDDEN)).toEqual([]);
  });

  it('opens an issue that was unavailable offline when the connection returns', async () => {
    const services = createServices();
    await renderApp(services);
    await screen.findByRole('button', { name: 'Read now' });
    await act(async () => services.connectivity.setOnline(false));
    await pressControl('Read now');
    await screen.findByText('No connection');

    await act(async () => services.connectivity.setOnline(true));

    expect(await screen.findByTestId('page-area')).toBeTruthy();
  });
});

describe('Archive', () => {
  it('loads the 12 newest of 500 issues', async () => {
    const services = createServices();
    putIssues(services, 500);

    await openArchive(services);

    expect(listArchiveNumbers()).toEqual([
      500, 499, 498, 497, 496, 495, 494, 493, 492, 491, 490, 489,
    ]);
  });

  it('leaves no gap when an issue is published after the next page has loaded', async () => {
    const services = createServices();
    putIssues(services, 14);
    await openArchive(services);
    await act(async () => fireEvent(screen.getByTestId('archive-list'), 'endReached'));

    await act(async () => putIssue(services, { id: 'issue-15', number: 15 }));

    await waitFor(() =>
      expect(listArchiveNumbers()).toEqual([15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]),
    );
  });

  it('names the date of the first issue when there is none', async () => {
    const services = createTestServices();
    putUser(services);
    putCircle(services, { openIssue: { id: 'open', publishAt: Date.UTC(2040, 0, 8, 8) } });

    await openArchive(services);

    expect(await screen.findByText(/^The first one comes out on 8 January 2040/)).toBeTruthy();
  });
});
