import { getButton, getText, publishIssue, setOffline } from '../../test/e2e/support/actions';
import {
  chooseCalendarFile,
  createClubWithTeams,
  createMatchLines,
  getDateInDays,
  openImport,
  pickDateTime,
  previewRows,
} from '../../test/e2e/support/fixtureImport';
import { test } from '../../test/e2e/support/fixtures';
import { getRegion, openDates, turnToElement } from '../../test/e2e/support/participation';
import { createCalendarFile } from '../../test/support/fixtureImport';
import { writeEvent } from '../../test/support/publication';
import { captureScreen } from './captureScreen';

async function createClubWithFixtures(backend) {
  const club = await createClubWithTeams(backend);
  const [firstTeamId, ladiesTeamId] = club.teamIds;
  for (const [title, dayCount, fields] of [
    [
      'Coalville',
      1,
      { time: '14:00', teamId: firstTeamId, homeOrAway: 'home', location: 'Mill Lane' },
    ],
    ['Training', 2, { time: '18:30', teamId: ladiesTeamId, repeatsUntil: getDateInDays(90) }],
    ['Loughborough Dynamo', 8, { teamId: firstTeamId, homeOrAway: 'away', importUid: '1' }],
    ['Oadby', 9, { time: '10:30', teamId: ladiesTeamId, homeOrAway: 'away', importUid: '2' }],
    ['Quiz night', 12, { time: '19:30', location: 'The clubhouse' }],
  ]) {
    const event = { kind: 'event', title, date: getDateInDays(dayCount), ...fields };
    await writeEvent(backend, { ...event, circleId: club.circleId, createdBy: club.memberId });
  }
  return club;
}

test('no fixtures', async ({ openApp, backend }) => {
  const page = await openApp((await createClubWithTeams(backend)).memberId);
  await openDates(page);
  await getText(page, 'No fixtures yet').waitFor();
  await captureScreen(page, 'fixtures-empty');
});

test('fixtures', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createClubWithFixtures(backend);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await openDates(page);
  await getText(page, 'Printed in No. 1').first().waitFor();
  await captureScreen(page, 'fixtures');

  await getButton(page, 'Edit Training').click();
  await captureScreen(page, 'fixtures-weekly-form');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });

  await getButton(page, 'Add a date').click();
  await page.getByRole('radio', { name: 'Match' }).click();
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Barrow Town');
  await pickDateTime(page, /^Date,/, getDateInDays(30));
  await captureScreen(page, 'fixtures-match-form');
  await getButton(page, 'Save').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fixtures-match-form-end');
});

test('fixtures box', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createClubWithFixtures(backend);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await getButton(page, 'Read now').click();
  await turnToElement(page, getRegion(page, 'event'));
  await getRegion(page, 'event').click();
  await getButton(page, 'Remove from the paper').waitFor();
  await captureScreen(page, 'fixtures-box-actions');
});

test('fixture import from a sheet', async ({ openApp, backend }) => {
  const year = new Date().getFullYear() + 1;
  const page = await openApp((await createClubWithTeams(backend)).memberId);
  await openImport(page);
  await getButton(page, 'Show preview').waitFor();
  await captureScreen(page, 'fixture-import');

  await previewRows(page, [`06/02/${year}\tCoalville\tMill Lane`]);
  await getText(page, /which column is which/).waitFor();
  await captureScreen(page, 'fixture-import-refused');

  await previewRows(page, [
    'Date\tKO\tTeam\tOpponent\tH/A\tGround',
    `06/02/${year}\t3pm\tFirst XI\tCoalville\tH\tMill Lane`,
    `07/02/${year}\tTBC\tVets\tShepshed\tA`,
    `31/02/${year}\t3pm\tFirst XI\tBarrow Town\tA`,
  ]);
  await getText(page, /Which day is/).waitFor();
  await captureScreen(page, 'fixture-import-question');
  await page.getByRole('radio', { name: /The day comes first/ }).click();
  await getText(page, 'Shepshed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fixture-import-preview');
});

test('fixture import from a calendar', async ({ openApp, backend }) => {
  const page = await openApp((await createClubWithFixtures(backend)).memberId);
  await openImport(page);
  await chooseCalendarFile(
    page,
    createCalendarFile(
      createMatchLines('1', 'Loughborough Dynamo v Ashby Rovers', getDateInDays(15)),
      [...createMatchLines('2', 'Oadby v Ashby Rovers', getDateInDays(9)), 'STATUS:CANCELLED'],
      createMatchLines('3', 'Ashby Rovers v Melton Town', getDateInDays(22)),
    ),
  );
  await getButton(page, 'Save 3 fixtures').waitFor();
  await captureScreen(page, 'fixture-import-changes');
  await setOffline(page, true);
  await getButton(page, 'Save 3 fixtures').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'fixture-import-offline');
});
