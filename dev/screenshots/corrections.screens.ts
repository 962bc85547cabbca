import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';

import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import {
  choosePortrait,
  getField,
  openCorrection,
  openPortrait,
  openPostActions,
} from '../../test/e2e/support/corrections';
import { test } from '../../test/e2e/support/fixtures';
import { createCircleWithStories } from '../../test/e2e/support/participation';
import { arrangeIssues, getPageCounter } from '../../test/e2e/support/reading';
import { createWeeklyCircle } from '../../test/e2e/support/schedule';
import { createTestMember } from '../../test/support/documents';
import { readContent, readCircle } from '../../test/support/publication';
import { ORDINARY_WEEKS } from '../../test/support/puzzleStories';
import { renderPortrait } from '../seed/scenes/renderPortrait';
import { captureScreen } from './captureScreen';

const EVENT_POST = {
  author: 'Maya',
  kind: 'event',
  headline: 'Ruth’s Eightieth at the Lighthouse',
  body: 'We meet at the foot of the steps at eleven. Bring a coat, and no speeches over two minutes.',
  eventTime: '2099-06-12T11:00',
  scenes: ['lighthouse'],
  photoCaptions: ['The lighthouse from the north'],
};

async function publishEventPost(backend) {
  const circle = await arrangeIssues(backend, [[EVENT_POST]]);
  const { latestIssue } = await readCircle(backend, circle.circleId);
  const { authorId, id: targetId } = (await readContent(backend, latestIssue.id)).lead;
  return { ...circle, authorId, item: { circleId: circle.circleId, targetType: 'post', targetId } };
}

test('Correction', async ({ openApp, backend }) => {
  const { authorId } = await publishEventPost(backend);
  const page = await openApp(authorId);
  await openPostActions(page);
  await captureScreen(page, 'correction-actions');
  await getButton(page, /^Correct the text/).click();
  await captureScreen(page, 'correction');
  await getField(page, 'Headline').fill(EVENT_POST.headline.repeat(3));
  await captureScreen(page, 'correction-too-long');
  await getField(page, 'Headline').fill(EVENT_POST.headline);
  await getField(page, 'Text').fill(EVENT_POST.body.replace('eleven', 'two'));
  await getButton(page, 'Publish correction').click();
  await getText(page, 'Your post is corrected').waitFor();
  await getText(page, 'Your post is corrected').waitFor({ state: 'hidden' });
  await captureScreen(page, 'correction-printed');
});

test('Unsent correction', async ({ openApp, backend }) => {
  const { authorId, editorId, item } = await publishEventPost(backend);
  await backend.call(reportItemContract, editorId, { ...item, reason: '' });
  const page = await openApp(authorId);
  await openCorrection(page);
  await getField(page, 'Text').fill(EVENT_POST.body.replace('eleven', 'two'));
  await page.reload();
  await openTab(page, 'Newsroom');
  await captureScreen(page, 'correction-unfinished');
  await getButton(page, 'Open').click();
  await setOffline(page, true);
  await getButton(page, 'Publish correction').click();
  await getText(page, /^Saved on this phone/).waitFor();
  await captureScreen(page, 'correction-offline');
  await setOffline(page, false);
  await getText(page, /^This post was reported/).waitFor();
  await captureScreen(page, 'correction-reported');
  await backend.call(removeItemContract, editorId, item);
  await getText(page, 'This post was removed').waitFor();
  await captureScreen(page, 'correction-removed');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'correction-refused');
});

test('Portrait', async ({ openApp, backend }) => {
  const { circleId, editorId, memberId } = await createCircleWithStories(
    backend,
    ORDINARY_WEEKS.en,
  );
  const club = await createWeeklyCircle(backend, { name: 'Riverside Rovers', kind: 'club' });
  await createTestMember(backend, club.circleId, { userId: memberId });
  const page = await openApp(memberId);
  await openPortrait(page);
  await captureScreen(page, 'portrait-none');
  await choosePortrait(page, await renderPortrait('beard'));
  await getText(page, 'Portrait saved').waitFor();
  await captureScreen(page, 'portrait');
  await getButton(page, /^Riverside Rovers/).click();
  await setOffline(page, true);
  await captureScreen(page, 'portrait-one-paper-offline');
  await setOffline(page, false);
  await page.reload();
  await openTab(page, 'Settings');
  await captureScreen(page, 'portrait-settings');

  await publishIssue(backend, circleId);
  const editorPage = await openApp(editorId);
  await editorPage.getByTestId('portrait').waitFor();
  await captureScreen(editorPage, 'portrait-circles');
  await getButton(editorPage, 'Read now').click();
  await getPageCounter(editorPage).waitFor();
  await captureScreen(editorPage, 'portrait-reader');
  await editorPage.reload();
  await openTab(editorPage, 'Newsroom');
  await getButton(editorPage, 'Paper settings').click();
  await getButton(editorPage, /^Members/).click();
  await getButton(editorPage, /^Ben/).click();
  await captureScreen(editorPage, 'portrait-member');
});
