import { createCalendarFile } from '../support/fixtureImport';
import { readContent, writeEvent } from '../support/publication';
import { getButton, getText, publishIssue } from './support/actions';
import {
  chooseCalendarFile,
  chooseFile,
  createClubWithTeams,
  createMatchLines,
  getDateInDays,
  openImport,
  pickDateTime,
  previewRows,
} from './support/fixtureImport';
import { expect, test } from './support/fixtures';
import { getRegion, listCircleDocuments, openDates, turnToElement } from './support/participation';

test("a member adds a team's weekly training, and the paper prints it as a fixture", async ({
  openApp,
  backend,
}) => {
  const { circleId, memberId } = await createClubWithTeams(backend);
  const page = await openApp(memberId);
  await openDates(page);

  await getButton(page, 'Add a date').click();
  await page.getByRole('textbox', { name: 'What is happening?' }).fill('Training');
  await pickDateTime(page, /^Date,/, getDateInDays(1));
  await pickDateTime(page, /^Time/, '18:30');
  await page.getByRole('switch', { name: 'Every week' }).click();
  await getButton(page, /^Team/).click();
  await page.getByRole('radio', { name: 'Ladies' }).click();
  await page.getByRole('textbox', { name: 'Place (optional)' }).fill('Mill Lane');
  await getButton(page, 'Save').click();
  await expect.poll(() => listCircleDocuments(backend, 'events', circleId)).toHaveLength(1);
  const { fixtures } = await readContent(backend, await publishIssue(backend, circleId));

  const training = { title: 'Training', time: '18:30', teamName: 'Ladies', location: 'Mill Lane' };
  expect(fixtures.slice(0, 2)).toMatchObject([
    { ...training, date: getDateInDays(1) },
    { ...training, date: getDateInDays(8) },
  ]);
});

test('a pasted sheet is saved once, without its unreadable row', async ({ openApp, backend }) => {
  const { circleId, memberId, teamIds } = await createClubWithTeams(backend);
  const rows = [
    'Date\tKO\tTeam\tOpponent\tH/A',
    `${getDateInDays(9)}\t3pm\tladies\tOadby\tA`,
    'soon\t3pm\tLadies\tBarrow\tH',
  ];
  const page = await openApp(memberId);
  await openImport(page);

  await previewRows(page, rows);
  await getText(page, /Row 3: Check the date in “soon”/).waitFor();
  await getButton(page, 'Save 1 fixture').click();
  await getButton(page, /^Import fixtures/).click();
  await previewRows(page, rows);

  await expect(getText(page, 'There is nothing new to save.')).toBeVisible();
  expect(await listCircleDocuments(backend, 'events', circleId)).toMatchObject([
    {
      title: 'Oadby',
      date: getDateInDays(9),
      time: '15:00',
      teamId: teamIds[1],
      homeOrAway: 'away',
    },
  ]);
});

test('an ambiguous date is saved in the order that the member chooses', async ({
  openApp,
  backend,
}) => {
  const { circleId, memberId } = await createClubWithTeams(backend);
  const year = new Date().getFullYear() + 1;
  const page = await openApp(memberId);
  await openImport(page);

  await previewRows(page, ['Date,Opponent', `06/02/${year},Oadby`]);
  await page.getByRole('radio', { name: /The month comes first/ }).click();
  await getButton(page, 'Save 1 fixture').click();

  await expect
    .poll(() => listCircleDocuments(backend, 'events', circleId))
    .toMatchObject([{ date: `${year}-06-02` }]);
});

test("a league's later calendar file moves a match", async ({ openApp, backend }) => {
  const { circleId, memberId } = await createClubWithTeams(backend);
  const createFile = (dayCount) =>
    createCalendarFile(
      createMatchLines('1', 'Ashby v Coalville', getDateInDays(9)),
      createMatchLines('2', 'Oadby v Ashby', getDateInDays(dayCount)),
    );
  const page = await openApp(memberId);
  await openImport(page);
  await chooseCalendarFile(page, createFile(16));
  await getButton(page, 'Save 2 fixtures').click();

  await getButton(page, /^Import fixtures/).click();
  await chooseCalendarFile(page, createFile(30));
  await getButton(page, 'Save 1 fixture').click();

  await expect
    .poll(async () =>
      (await listCircleDocuments(backend, 'events', circleId)).map(({ date }) => date).sort(),
    )
    .toEqual([getDateInDays(9), getDateInDays(30)]);
});

test('a CSV file in Windows-1252 keeps its umlauts', async ({ openApp, backend }) => {
  const { circleId, memberId } = await createClubWithTeams(backend);
  const buffer = Buffer.from(`Datum;Anstoß;Gegner\r\n${getDateInDays(9)};15:00;Köln`, 'latin1');
  const page = await openApp(memberId);
  await openImport(page);

  await chooseFile(page, { name: 'Spielplan.csv', mimeType: 'text/csv', buffer });
  await getButton(page, 'Save 1 fixture').click();

  await expect
    .poll(() => listCircleDocuments(backend, 'events', circleId))
    .toMatchObject([{ title: 'Köln', time: '15:00' }]);
});

test('301 fixtures are refused with the limit', async ({ openApp, backend }) => {
  const page = await openApp((await createClubWithTeams(backend)).memberId);
  await openImport(page);

  await previewRows(page, ['Date,Opponent', ...Array(301).fill(`${getDateInDays(9)},Oadby`)]);

  await expect(getText(page, /That is more than 300 fixtures/)).toBeVisible();
});

test('an editor deletes a fixture from the printed box', async ({ openApp, backend }) => {
  const { circleId, editorId, memberId } = await createClubWithTeams(backend);
  const match = { kind: 'event', title: 'Coalville', date: getDateInDays(1), homeOrAway: 'home' };
  await writeEvent(backend, { ...match, circleId, createdBy: memberId });
  const issueId = await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await getButton(page, 'Read now').click();
  await turnToElement(page, getRegion(page, 'event'));

  await getRegion(page, 'event').click();
  await getButton(page, 'Remove from the paper').click();
  await getButton(page, 'Remove').click();

  await expect.poll(async () => (await readContent(backend, issueId)).fixtures).toEqual([]);
});
