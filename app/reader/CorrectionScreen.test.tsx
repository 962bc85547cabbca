import { AppError } from '@inkfold/core/errors';
import { createStory } from '@inkfold/core/issue/createIssueContent';
import { DAY_MS } from '@inkfold/core/time/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/test/fakes/createTestServices';
import { putCircle, putUser } from '@/test/support/appData';
import { createPhoto, createSection, LEAD_STORY } from '@/test/support/createFullIssue';
import { putIssue, servePhotos } from '@/test/support/issueData';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

const OWN_STORY = { ...LEAD_STORY, authorId: 'anna', headline: 'Sheep' };

function createServices({ publishAt = Date.now(), ...contentFields } = {}) {
  const services = createTestServices();
  servePhotos(services);
  putUser(services);
  putCircle(services, {
    latestIssue: putIssue(services, { publishAt }, { lead: OWN_STORY, ...contentFields }),
  });
  services.backend.handlers.correctPost = jest.fn(() => ({}));
  return services;
}

async function openPostActions(services) {
  const app = await renderApp(services);
  await pressControl('Read now');
  const layout = { width: 390, height: 680 };
  fireEvent(await screen.findByTestId('page-area'), 'layout', { nativeEvent: { layout } });
  await screen.findByText(/^Page \d+ of \d+$/);
  fireEvent.press((await screen.findAllByTestId('region-post'))[0]);
  await screen.findByRole('button', { name: /^Copy text/ });
  return app;
}

async function openCorrection(services) {
  const app = await openPostActions(services);
  await pressControl(/^Correct the text/);
  return app;
}

async function reopenInNewsroom(app, services) {
  app.unmount();
  await renderApp(services);
  await pressControl('Newsroom', 'tab');
}

function listSentChanges(services) {
  return services.backend.handlers.correctPost.mock.calls.map(([{ changes }]) => changes);
}

function refuseCorrections(services, code) {
  services.backend.handlers.correctPost.mockImplementation(() => {
    throw new AppError(code, 'The test refuses the correction');
  });
}

it.each([
  ['the post of another author', { lead: { ...OWN_STORY, authorId: 'ben' } }],
  ['a post that is seven days old', { publishAt: Date.now() - 7 * DAY_MS }],
])('offers no correction for %s', async (_name, fields) => {
  await openPostActions(createServices(fields));

  expect(screen.queryByText('Correct the text')).toBeNull();
});

it('sends only the changed texts, and confirms once the server has them', async () => {
  const services = createServices();
  await openCorrection(services);

  await typeText('Headline', 'Goats');
  await pressControl('Publish correction');

  await screen.findByText('Your post is corrected');
  expect(listSentChanges(services)).toEqual([
    [{ postId: 'cat', fields: { headline: 'Goats' }, captions: {} }],
  ]);
});

it('confirms a correction that is sent after its form has closed', async () => {
  const services = createServices();
  await openCorrection(services);
  await typeText('Headline', 'Goats');
  await act(async () => services.connectivity.setOnline(false));
  await pressControl('Publish correction');
  await pressControl('Done');

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText('Your post is corrected')).toBeOnTheScreen();
});

it('sends a caption under the post of the picture story that has its photo', async () => {
  const second = createStory({
    id: 'second',
    authorId: 'anna',
    seriesId: 'cat',
    photos: [createPhoto('fawn')],
  });
  const services = createServices({
    lead: { ...OWN_STORY, seriesId: 'cat' },
    sections: [createSection('stories', [second])],
  });
  await openCorrection(services);

  await typeText('Caption of photo 2', 'A fawn');
  await pressControl('Publish correction');

  await waitFor(() =>
    expect(listSentChanges(services)).toEqual([
      [{ postId: 'second', fields: {}, captions: { fawn: 'A fawn' } }],
    ]),
  );
});

it('has the fields of the kind, such as the score of a match', async () => {
  const lead = {
    ...OWN_STORY,
    kind: 'match',
    opponent: 'Barrow',
    ownScore: '5',
    opponentScore: '4',
  };

  await openCorrection(createServices({ lead }));

  for (const value of ['Barrow', '5', '4'])
    expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
});

it('blocks a text that is too long, and keeps it', async () => {
  await openCorrection(createServices());

  await typeText('Headline', 'x'.repeat(81));

  expect(screen.getByText('1 character too many. The limit is 80.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish correction' })).toBeDisabled();
});

it('has nothing to send after a change is undone', async () => {
  await openCorrection(createServices());

  await typeText('Headline', 'Goats');
  await typeText('Headline', 'Sheep');

  expect(screen.getByRole('button', { name: 'Publish correction' })).toBeDisabled();
});

it('restores typed text after a restart', async () => {
  const services = createServices();
  const app = await openCorrection(services);
  await typeText('Headline', 'Goats');

  await reopenInNewsroom(app, services);
  await screen.findByText('Unfinished correction');
  await pressControl('Open');

  expect(await screen.findByDisplayValue('Goats')).toBeOnTheScreen();
});

it('includes an unsent correction in the next one', async () => {
  const services = createServices();
  refuseCorrections(services, 'postReported');
  await openCorrection(services);
  await typeText('Headline', 'Goats');
  await pressControl('Publish correction');
  await screen.findByText(/^This post was reported/);

  await typeText('Text', 'Twelve of them.');
  await pressControl('Publish correction');

  await waitFor(() =>
    expect(listSentChanges(services)[1]).toMatchObject([
      { fields: { headline: 'Goats', body: 'Twelve of them.' } },
    ]),
  );
});

it('keeps a refused correction in the Newsroom', async () => {
  const services = createServices();
  refuseCorrections(services, 'postReported');
  const app = await openCorrection(services);
  await typeText('Headline', 'Goats');
  await pressControl('Publish correction');
  await screen.findByText(/^This post was reported/);

  await reopenInNewsroom(app, services);

  await screen.findByText('Post not corrected');
  expect(screen.getByText('Goats')).toBeOnTheScreen();
});
