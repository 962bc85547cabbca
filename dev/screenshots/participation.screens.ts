import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import {
  createCircleWithStories,
  getRegion,
  setWeeklyTopics,
} from '../../test/e2e/support/participation';
import { writeLetter, writeMessage } from '../../test/support/publication';
import { ORDINARY_WEEKS } from '../../test/support/puzzleStories';
import { captureScreen } from './captureScreen';

const LETTER = 'Please tell the sheep that we were late for lunch, and that we forgive them.';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('Newsroom cards', async ({ openApp, backend }) => {
  const circle = await createCircleWithStories(backend, ORDINARY_WEEKS.en, { kind: 'club' });
  const { circleId, editorId, memberId, postIds } = circle;
  await writeMessage(backend, 'questions', {
    circleId,
    audience: 'board',
    text: 'When will the floodlights on pitch two be repaired?',
    authorId: memberId,
    isPrinted: false,
    createdAt: new Date(),
  });
  await publishIssue(backend, circleId);
  await setWeeklyTopics(backend, circle);
  await writeLetter(backend, { circleId, postId: postIds[0], userId: editorId, text: LETTER });
  const page = await openApp(editorId);
  const answerField = page.getByRole('textbox', { name: 'Your answer' }).first();
  await openTab(page, 'Newsroom');
  await page.getByRole('radio', { name: 'At the coast' }).click();
  await scrollToTop(getText(page, 'Question of the week'));
  await captureScreen(page, 'cards');
  await answerField.fill('A lighthouse keeper, mainly for the stairs.');
  await scrollToTop(getText(page, 'Question of the week'));
  await captureScreen(page, 'cards-typing');
  await scrollToTop(getText(page, 'Questions for the board'));
  await captureScreen(page, 'cards-letters');
  await setOffline(page, true);
  await getButton(page, 'Send answer').click();
  await scrollToTop(getText(page, 'Question of the week'));
  await captureScreen(page, 'cards-offline');
  await setOffline(page, false);
  await getText(page, 'Waiting for a connection').waitFor({ state: 'hidden' });
  await getButton(page, 'Edit answer').click();
  await answerField.fill('A lighthouse keeper, or else a vet.');
  await publishIssue(backend, circleId);
  await scrollToTop(getText(page, 'Your unsent answer'));
  await captureScreen(page, 'cards-missed-answer');
});

test('item actions', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createCircleWithStories(backend, ORDINARY_WEEKS.en);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);
  await getButton(page, 'Read now').click();
  await getRegion(page, 'post').click();
  await captureScreen(page, 'item-actions');
  await getButton(page, /^Write a letter/).click();
  await page.getByRole('textbox', { name: 'Your letter' }).fill(LETTER);
  await captureScreen(page, 'item-letter');
  await getButton(page, 'Send letter').click();
  await getText(page, 'Appears in No. 2').waitFor();
  await captureScreen(page, 'item-letter-sent');
  await getButton(page, 'All actions').click();
  await getButton(page, 'Report').click();
  await getButton(page, 'Too private').click();
  await captureScreen(page, 'item-report');
  await getButton(page, 'All actions').click();
  await getButton(page, /^Send a heart/).click();
  await getButton(page, 'Remove from the paper').click();
  await captureScreen(page, 'item-remove');
});

test('weekly setup', async ({ openApp, backend }) => {
  const circle = await createCircleWithStories(backend, []);
  await setWeeklyTopics(backend, circle);
  const page = await openApp(circle.editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Question and poll/).click();
  await page.getByRole('textbox', { name: 'Option 3' }).waitFor();
  await captureScreen(page, 'weekly-setup');
  await page.getByRole('textbox', { name: 'Option 3' }).fill('at the coast');
  await getButton(page, 'Change the poll').click();
  await captureScreen(page, 'weekly-setup-poll');
});
