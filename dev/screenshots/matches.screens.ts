import { getButton, getText, openTab, publishIssue } from '../../test/e2e/support/actions';
import { getField, openComposer, selectKind } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import {
  CLUB_NAME,
  createClub,
  createMatchPost,
  createPastFixture,
} from '../../test/e2e/support/matches';
import { openIssue } from '../../test/e2e/support/reading';
import { CLUB_PAPER } from '../seed/clubPaper';
import { DemoWriter } from '../seed/DemoWriter';
import { captureScreen } from './captureScreen';

const MAX_PAGE_COUNT = 5;

test.use({ deviceScaleFactor: 2 });

async function capturePages(page, name) {
  const nextButton = getButton(page, 'Next page');
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    await captureScreen(page, `${name}-${pageNumber}`);
    if (!(await nextButton.isVisible())) return;
    await nextButton.click();
  }
}

test('writing a match', async ({ openApp, backend }) => {
  const club = await createClub(backend);
  await createPastFixture(backend, club, {
    title: 'Barrow Town',
    teamId: club.juniorsId,
    homeOrAway: 'home',
  });
  await createPastFixture(backend, club, {
    title: 'Loughborough Dynamo',
    teamId: club.ladiesId,
    homeOrAway: 'away',
  });
  const page = await openApp(club.memberId);
  await openComposer(page, CLUB_NAME);
  await selectKind(page, 'Match');
  await captureScreen(page, 'match-empty');

  await page.getByRole('radio', { name: /^Barrow Town/ }).click();
  await getField(page, 'Our score').fill('5');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'match-score-missing');
  await getField(page, 'Their score').fill('4');
  await captureScreen(page, 'match-filled');
  await getButton(page, 'Preview').click();
  await page.getByTestId('story-preview').waitFor();
  await captureScreen(page, 'match-preview');
  await getButton(page, 'Back to the post').click();
  await selectKind(page, 'Story');
  await captureScreen(page, 'match-unprinted');
  await selectKind(page, 'Match');
  await getButton(page, 'Submit').click();
  await getText(page, 'Hold the front page!').waitFor();
  await captureScreen(page, 'match-submitted');
});

test('the demo club', async ({ openApp, backend }) => {
  const page = await openApp(await new DemoWriter(backend).getUserId(CLUB_PAPER.editor));
  await getText(page, CLUB_PAPER.name).waitFor();
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Club colour/).waitFor();
  await captureScreen(page, 'club-settings');
  for (const name of ['colour', 'crest']) {
    await getButton(page, new RegExp(`^Club ${name}`)).click();
    await captureScreen(page, `club-${name}`);
    await getButton(page, 'Close').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await getButton(page, 'Back').click();
  await openIssue(page);
  await capturePages(page, 'club-sport');
});

for (const style of ['classic', 'largePrint']) {
  test(`results in ${style}`, async ({ openApp, backend }) => {
    const club = await createClub(backend, { style, accentColor: '#14285A' });
    await createMatchPost(backend, club, {
      headline: 'Hat-trick for Ollie',
      body: 'Two down at half-time, and the winner came off a knee.',
    });
    await createMatchPost(backend, club, {
      teamId: club.ladiesId,
      opponent: 'Loughborough',
      venue: 'away',
      ownScore: '0',
    });
    await createMatchPost(backend, club, {
      teamId: club.ladiesId,
      opponent: 'Coalville',
      ownScore: '6-4 3-6 7-5',
      opponentScore: '',
      body: 'Finished in the dark.',
    });
    await publishIssue(backend, club.circleId);
    const page = await openApp(club.editorId);
    await openIssue(page);
    await capturePages(page, `club-${style}`);
  });
}
