import { renderCrest } from '../../dev/seed/scenes/renderCrest';
import { readCompactText } from '../support/pdf';
import { getButton, getDeviceCalls, getText, openTab, publishIssue } from './support/actions';
import { getField, openComposer, selectKind } from './support/composer';
import { expect, test } from './support/fixtures';
import { CLUB_NAME, createClub, createMatchPost, createPastFixture } from './support/matches';
import { listCircleDocuments, turnToElement } from './support/participation';
import { openIssue, readSharedFile } from './support/reading';

const LADIES_ROW = 'Ladies, Oadby (A), 0–2';

async function openMatchComposer(openApp, userId) {
  const page = await openApp(userId);
  await openComposer(page, CLUB_NAME);
  await selectKind(page, 'Match');
  return page;
}

async function submitPost(page) {
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Hold the front page!')).toBeVisible();
}

/** Publishes a report and two bare results, and opens the issue as the editor. */
async function openResults({ backend, openApp }) {
  const club = await createClub(backend);
  await createMatchPost(backend, club, { headline: 'Hat-trick for Ollie' });
  await createMatchPost(backend, club, { opponent: 'Shepshed', ownScore: '1', opponentScore: '1' });
  await createMatchPost(backend, club, {
    teamId: club.ladiesId,
    opponent: 'Oadby',
    venue: 'away',
    ownScore: '0',
    opponentScore: '2',
  });
  await publishIssue(backend, club.circleId);
  const page = await openApp(club.editorId);
  await openIssue(page);
  return page;
}

async function openClubSettings(openApp, editorId) {
  const page = await openApp(editorId);
  await getText(page, CLUB_NAME).waitFor();
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  return page;
}

test('a fixture leaves only the two scores to type', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  await createPastFixture(backend, club, {
    title: 'Oadby',
    teamId: club.ladiesId,
    homeOrAway: 'away',
  });
  const page = await openMatchComposer(openApp, club.memberId);

  await page.getByRole('radio', { name: /^Oadby, Ladies · Away/ }).click();
  await page.keyboard.type('3\n1');
  await submitPost(page);

  expect(await listCircleDocuments(backend, 'posts', club.circleId)).toMatchObject([
    {
      kind: 'match',
      teamId: club.ladiesId,
      opponent: 'Oadby',
      venue: 'away',
      ownScore: '3',
      opponentScore: '1',
    },
  ]);
});

test('a typed result prints with a scoreboard for another member', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const authorPage = await openMatchComposer(openApp, club.memberId);
  await getField(authorPage, 'Opponent').fill('Coalville');
  await getField(authorPage, 'Our score').fill('187/6');
  await getField(authorPage, 'Their score').fill('150');
  await submitPost(authorPage);

  await publishIssue(backend, club.circleId);
  const page = await openApp(club.editorId);
  await openIssue(page);

  await expect(page.getByTestId('paper-canvas-1')).toContainText(
    /UNDER 12S.*187\/6.*COALVILLE.*150/,
  );
});

test('read-aloud speaks a match as a sentence', async ({ backend, openApp }) => {
  const page = await openResults({ backend, openApp });

  await getButton(page, 'Listen').click();

  await expect
    .poll(async () => (await getDeviceCalls(page, 'speakText')).map(({ text }) => text))
    .toContain('Under 12s played Barrow Town at home, and the score was 5 to 4.');
});

test('the PDF has the results by team', async ({ backend, openApp }) => {
  const page = await openResults({ backend, openApp });

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  expect(await readCompactText((await readSharedFile(page)).bytes)).toMatch(
    /RESULTSLadiesOadby\(A\)0–2Under12sBarrowTown\(H\)5–4Shepshed\(H\)1–1/i,
  );
});

test('a result that an editor removes leaves the results box', async ({ backend, openApp }) => {
  const page = await openResults({ backend, openApp });
  await turnToElement(page, getButton(page, LADIES_ROW));

  await getButton(page, LADIES_ROW).click();
  await getButton(page, /^Remove from the paper/).click();
  await page
    .getByRole('dialog', { name: 'Remove this post?' })
    .getByRole('button', { name: /^Remove/ })
    .click();

  await expect(getButton(page, LADIES_ROW)).toHaveCount(0);
  await turnToElement(page, getButton(page, 'Shepshed (H), 1–1'));
});

test('the club colour fills the next masthead', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openClubSettings(openApp, club.editorId);
  await getButton(page, /^Club colour/).click();
  await page.getByRole('radio', { name: 'Royal blue' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Club colour.*Royal blue/).waitFor();

  await publishIssue(backend, club.circleId);
  const readerPage = await openApp(club.memberId);
  await openIssue(readerPage);

  expect(await readerPage.getByTestId('paper-canvas-1').innerHTML()).toMatch(
    /#0057B8|rgb\(0, 87, 184\)/i,
  );
});

test('the crest is in the next masthead', async ({ backend, openApp }) => {
  const club = await createClub(backend);
  const page = await openClubSettings(openApp, club.editorId);
  await getButton(page, /^Club crest/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').click();
  const buffer = await renderCrest('#0057B8');
  await (await fileChooser).setFiles({ name: 'crest.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Remove crest').waitFor();

  await publishIssue(backend, club.circleId);
  const readerPage = await openApp(club.memberId);
  await openIssue(readerPage);

  await expect(readerPage.getByTestId('paper-canvas-1').getByTestId('paper-photo')).toBeVisible();
});
