import { createTeamContract } from '@inkfold/core/contracts/circles';
import { setPollContract } from '@inkfold/core/contracts/weekly';
import { addDays, getLocalTime } from '@inkfold/core/time/zonedTime';

import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { createCircleWithStories, openDates, POLL } from '../../test/e2e/support/participation';
import { createTestPost } from '../../test/support/documents';
import { writeEvent } from '../../test/support/publication';
import { captureScreen } from './captureScreen';

function getDate(dayCount, year?) {
  const date = addDays(getLocalTime(Date.now(), 'Europe/Berlin').date, dayCount);
  return year ? `${year}${date.slice(4)}` : date;
}

/** Publishes No. 1 today. No. 2 follows in a week. */
async function createCircleWithDates(backend) {
  const publishWeekday = getLocalTime(Date.now(), 'Europe/Berlin').weekday;
  const circle = await createCircleWithStories(backend, [], { kind: 'club', publishWeekday });
  const { circleId, editorId, memberId } = circle;
  for (const [kind, title, date, createdBy] of [
    ['birthday', 'Theo', getDate(0, 2020), editorId],
    ['event', 'Ilse’s school concert', getDate(8), memberId],
    ['birthday', 'Uncle Ben', getDate(12, 1604), editorId],
    ['anniversary', 'Ruth and Walter’s wedding day', getDate(33, 1976), editorId],
    ['holiday', 'Half-term', getDate(40), editorId],
    ['event', 'Sea swim', getDate(-9), memberId],
  ]) {
    await writeEvent(backend, { circleId, createdBy, kind, title, date });
  }
  await backend.services.firestore.doc(`users/${memberId}`).update({ birthday: getDate(12, 1980) });
  await createTestPost(backend, circleId, memberId, {
    kind: 'event',
    headline: 'Boat Fair',
    eventTime: getDate(10),
  });
  await publishIssue(backend, circleId);
  return circle;
}

async function pickDate(page, date) {
  await getButton(page, /^Date( of birth)?,/).click();
  if (date) await page.getByTestId('date-time-picker').fill(date);
  await getButton(page, 'Done').click();
  await getButton(page, 'Done').waitFor({ state: 'hidden' });
}

test('no dates', async ({ openApp, backend }) => {
  const page = await openApp((await createCircleWithStories(backend, [])).editorId);
  await openDates(page);
  await getText(page, 'Never miss a birthday').waitFor();
  await captureScreen(page, 'events-empty');
});

test('dates', async ({ openApp, backend }) => {
  const page = await openApp((await createCircleWithDates(backend)).editorId);
  await openDates(page);
  await getText(page, 'Printed in No. 1').waitFor();
  await captureScreen(page, 'events');

  await getButton(page, 'Edit Theo').click();
  await page.getByRole('textbox', { name: 'Whose birthday?' }).fill('Theodor');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
  await getButton(page, 'Edit Theo').click();
  await getText(page, 'Changes not saved yet').waitFor();
  await captureScreen(page, 'events-unsaved');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });

  await getButton(page, 'Edit Uncle Ben').click();
  await captureScreen(page, 'events-yearless');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });

  await getButton(page, 'Add a date').click();
  await pickDate(page, null);
  await captureScreen(page, 'events-untouched');
  await page.getByRole('radio', { name: 'Event' }).click();
  await page.getByRole('textbox', { name: 'What is happening?' }).fill('Quiz night');
  await pickDate(page, getDate(2));
  await captureScreen(page, 'events-late');
  await getButton(page, 'Save anyway').click();
  await getText(page, 'Afterwards, in No. 2').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'events-offline');
});

test('schedule change', async ({ openApp, backend }) => {
  const page = await openApp((await createCircleWithDates(backend)).editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Schedule and breaks/).click();
  await getButton(page, /^Day/).click();
  const weekday = new Date(getDate(2)).toLocaleDateString('en', {
    weekday: 'long',
    timeZone: 'UTC',
  });
  await page.getByRole('radio', { name: weekday }).click();
  await getButton(page, /^Time,/).click();
  await page.getByRole('radio', { name: '00:00' }).click();
  await getText(page, /only after its day/).waitFor();
  await captureScreen(page, 'circle-schedule-delayed');
});

test('profile birthday', async ({ openApp, backend }) => {
  const page = await openApp((await createCircleWithDates(backend)).memberId);
  await openTab(page, 'Settings');
  await getButton(page, /^Birthday/).click();
  await captureScreen(page, 'settings-birthday');
});

test('unsaved poll', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, []);
  await backend.call(setPollContract, editorId, { circleId, poll: POLL });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Question and poll/).click();
  await page.getByRole('textbox', { name: 'Poll question' }).fill('Where do we meet in May?');
  await getText(page, 'Changes not saved yet').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'weekly-setup-unsaved');
});

test('duplicate team name', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, [], { kind: 'club' });
  await backend.call(createTeamContract, editorId, { circleId, teamId: circleId, name: 'U12' });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Teams/).click();
  await getButton(page, 'Add a team').click();
  await page.getByRole('textbox', { name: 'Add a team' }).fill('u 12');
  await getButton(page, 'Save').click();
  await getText(page, 'Another team already has this name.').waitFor();
  await captureScreen(page, 'team-name-taken');
});
