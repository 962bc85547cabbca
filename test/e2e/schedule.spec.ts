import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { createTestPost } from '../support/documents';
import { readCircle } from '../support/publication';
import { getButton, getText, listPushes, openTab, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCircleWithMembers,
  getDateFromToday,
  getPauseSwitch,
  openNewsroom,
  openSchedule,
  pickPauseDate,
  publishQuietIssues,
  selectInterval,
} from './support/rhythm';

async function readOpenIssueDate(backend, circleId) {
  const { openIssue, timeZone } = await readCircle(backend, circleId);
  return getLocalTime(openIssue.publishAt, timeZone).date;
}

test("a four-week interval changes a member's countdown and wording", async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId, memberIds } = await createCircleWithMembers(backend, 1);
  await publishIssue(backend, circleId);
  const memberPage = await openNewsroom(openApp, memberIds[0]);
  await getText(memberPage, 'Question of the week').waitFor();
  const editorPage = await openNewsroom(openApp, editorId);
  await openSchedule(editorPage);

  await selectInterval(editorPage, 'Every four weeks');
  await getButton(editorPage, 'Save').click();

  await expect(getButton(editorPage, /^Schedule and breaks.*Every four weeks/s)).toBeVisible();
  await expect(getText(memberPage, /^2[78] days/)).toBeVisible();
  await expect(getText(memberPage, 'This issue’s question')).toBeVisible();
});

test('a pause shows members the new date, and their post waits', async ({ openApp, backend }) => {
  const { circleId, editorId, memberIds } = await createCircleWithMembers(backend, 1);
  await createTestPost(backend, circleId, memberIds[0], { headline: 'Sheep' });
  const memberPage = await openNewsroom(openApp, memberIds[0]);
  const editorPage = await openNewsroom(openApp, editorId);
  await openSchedule(editorPage);

  await getPauseSwitch(editorPage).click();
  await pickPauseDate(editorPage, getDateFromToday(30));
  await getButton(editorPage, 'Save').click();

  await expect(getText(memberPage, /^The paper is on a break/)).toBeVisible();
  await expect(getButton(memberPage, /^Sheep, .*No\.\s1/)).toBeVisible();
  expect(await readOpenIssueDate(backend, circleId)).toBe(getDateFromToday(35));
});

test('an editor ends a pause early from the Newsroom', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithMembers(backend, 1);
  await publishIssue(backend, circleId);
  await backend.call(updateCircleContract, editorId, {
    circleId,
    pausedUntil: getDateFromToday(60),
  });
  const page = await openNewsroom(openApp, editorId);

  await getButton(page, 'End or change the break').click();
  await getPauseSwitch(page).click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'No. 2 goes to press in')).toBeVisible();
  await expect(getText(page, /^The paper is on a break/)).toBeHidden();
  expect(await readOpenIssueDate(backend, circleId)).toBe(getDateFromToday(7));
});

test('the editor dismisses the suggestion that follows three quiet issues', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createCircleWithMembers(backend, 1);
  await publishQuietIssues(backend, circleId, 3);
  const page = await openNewsroom(openApp, editorId);
  await getText(page, 'Would a slower rhythm suit you?').waitFor();

  await getButton(page, 'No, thanks').click();

  await expect(getText(page, 'Would a slower rhythm suit you?')).toBeHidden();
  await expect
    .poll(() => readCircle(backend, circleId))
    .toMatchObject({ rhythmSuggestion: 'closed' });
});

test('the Newsroom shows how full the issue is on each visit', async ({ openApp, backend }) => {
  const { circleId, memberIds } = await createCircleWithMembers(backend, 5);
  const page = await openNewsroom(openApp, memberIds[0]);
  await getText(page, 'No stories yet').waitFor();
  await openTab(page, 'Circles');

  for (const index of [1, 1, 2, 3]) await createTestPost(backend, circleId, memberIds[index]);
  await openTab(page, 'Newsroom');

  await expect(getText(page, '4 stories from 3 people so far')).toBeVisible();
});

test('a nudge reaches only the member who has not written', async ({ openApp, backend }) => {
  const { circleId, editorId, memberIds } = await createCircleWithMembers(backend, 2);
  const [authorId, silentMemberId] = memberIds;
  await createTestPost(backend, circleId, authorId);
  const page = await openNewsroom(openApp, editorId);

  await getButton(page, 'Nudge the others').click();
  await getButton(page, 'Send nudge').click();

  await expect(getText(page, 'This issue’s nudge has been used.')).toBeVisible();
  await expect
    .poll(() => listPushes(silentMemberId))
    .toMatchObject([{ userIds: [silentMemberId] }]);
  expect(await listPushes(authorId)).toEqual([]);
});
