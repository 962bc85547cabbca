import { updateCircleContract } from '@inkfold/core/contracts/circles';

import { getButton, getText, openTab, publishIssue } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  createCircleWithMembers,
  getDateFromToday,
  getPauseSwitch,
  openNewsroom,
  openSchedule,
  publishQuietIssues,
  selectInterval,
} from '../../test/e2e/support/rhythm';
import { createTestPost } from '../../test/support/documents';
import { writeEvent } from '../../test/support/publication';
import { captureScreen } from './captureScreen';

test('suggestion, interval and pause', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithMembers(backend, 1);
  const date = `1938${getDateFromToday(33).slice(4)}`;
  await writeEvent(backend, {
    circleId,
    createdBy: editorId,
    kind: 'birthday',
    title: 'Aunt Edith',
    date,
  });
  await publishQuietIssues(backend, circleId, 3);
  const page = await openNewsroom(openApp, editorId);
  await getText(page, 'Would a slower rhythm suit you?').waitFor();
  await captureScreen(page, 'rhythm-suggestion');

  await getButton(page, 'Choose a rhythm').click();
  await getButton(page, /^How often/).waitFor();
  await captureScreen(page, 'rhythm-schedule');
  await selectInterval(page, 'Every four weeks');
  await getPauseSwitch(page).click();
  await getText(page, /only after its day/).waitFor();
  await captureScreen(page, 'rhythm-schedule-pause');

  await getButton(page, 'Save').click();
  await getText(page, /^The paper is on a break/).waitFor();
  await captureScreen(page, 'rhythm-paused');
  await openSchedule(page);
  await getButton(page, /^How often/).click();
  await captureScreen(page, 'rhythm-intervals');
});

test('fullness and nudge', async ({ openApp, backend }) => {
  const { circleId, editorId, memberIds } = await createCircleWithMembers(backend, 5);
  await publishIssue(backend, circleId);
  const page = await openNewsroom(openApp, editorId);
  await getText(page, 'No stories yet').waitFor();
  await captureScreen(page, 'progress-empty');

  await openTab(page, 'Circles');
  for (const authorId of [editorId, memberIds[0], memberIds[0], memberIds[1]]) {
    await createTestPost(backend, circleId, authorId);
  }
  await openTab(page, 'Newsroom');
  await getText(page, '4 stories from 3 people so far').waitFor();
  await captureScreen(page, 'progress');
  await getButton(page, 'Nudge the others').click();
  await getButton(page, 'Send nudge').waitFor();
  await captureScreen(page, 'nudge-confirmation');
  await getButton(page, 'Send nudge').click();
  await getText(page, 'This issue’s nudge has been used.').waitFor();
  await captureScreen(page, 'nudge-used');
});

test('a quiet fortnightly issue', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithMembers(backend, 1);
  await backend.call(updateCircleContract, editorId, { circleId, intervalWeekCount: 2 });
  await publishIssue(backend, circleId);
  const page = await openNewsroom(openApp, editorId);
  await getText(page, 'Hoping for more stories?').waitFor();
  await captureScreen(page, 'nudge-without-progress');
  await getButton(page, /^No\. 1 is out/).click();
  await page.getByTestId('paper-page-1').first().waitFor();
  await captureScreen(page, 'rhythm-quiet-issue');
});

test('a pause as a member sees it', async ({ openApp, backend }) => {
  const { circleId, editorId, memberIds } = await createCircleWithMembers(backend, 2);
  await createTestPost(backend, circleId, memberIds[0]);
  await backend.call(updateCircleContract, editorId, {
    circleId,
    pausedUntil: getDateFromToday(30),
  });
  const page = await openApp(memberIds[0]);
  await getText(page, 'On a break').waitFor();
  await captureScreen(page, 'rhythm-paused-circles');
  await openTab(page, 'Newsroom');
  await getText(page, '1 story so far').waitFor();
  await captureScreen(page, 'rhythm-paused-member');
});
