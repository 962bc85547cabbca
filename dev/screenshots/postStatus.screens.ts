import {
  getButton,
  getText,
  openTab,
  publishIssue,
  setOffline,
} from '../../test/e2e/support/actions';
import {
  addScenes,
  confirmAction,
  getField,
  openComposer,
  selectKind,
} from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { createTestCircle, createTestPost } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

const SCENE_NAMES = ['lake', 'harbour', 'sheep', 'cake', 'cat', 'lake', 'harbour', 'sheep'];

async function openNewsroom({ openApp, backend }, headlines) {
  const { circleId, editorId } = await createTestCircle(backend);
  for (const headline of headlines) await createTestPost(backend, circleId, editorId, { headline });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  return { circleId, page };
}

async function captureScrolledTo(page, locator, name) {
  await locator.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('a change across a publication', async ({ openApp, backend }) => {
  const { circleId, page } = await openNewsroom({ openApp, backend }, ['Sheep on the Lane']);
  await getButton(page, /^Sheep on the Lane/).click();
  await captureScreen(page, 'status-reopened');
  await getField(page, 'Headline').fill('Goats on the Lane');
  await captureScreen(page, 'status-changed');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'status-close-question');
  await getButton(page, 'Keep editing').click();
  await publishIssue(backend, circleId);
  await getText(page, /^The earlier version is in/).waitFor();
  await captureScreen(page, 'status-forked');
  await getButton(page, 'Continue').click();
  await getButton(page, /^Submit as a new post/).waitFor();
  await captureScreen(page, 'status-fork-choices');
  await getButton(page, /^Submit as a new post/).click();
  await getText(page, 'Hold the front page!').waitFor();
  await publishIssue(backend, circleId);
  await getButton(page, 'Read the issue').waitFor();
  await captureScreen(page, 'status-printed');
});

test('a deletion that comes too late', async ({ openApp, backend }) => {
  const { circleId, page } = await openNewsroom({ openApp, backend }, ['Sheep on the Lane']);
  await getButton(page, /^Options for Sheep/).click();
  await setOffline(page, true);
  await getButton(page, 'Delete').click();
  await confirmAction(page, 'Delete this post?', 'Delete');
  await captureScrolledTo(page, getButton(page, /Deletion not sent/), 'status-deletion-pending');
  await publishIssue(backend, circleId);
  await setOffline(page, false);
  await getButton(page, 'Choose what to do').waitFor();
  await captureScreen(page, 'status-deletion-late');
  await getButton(page, /needs your attention/).click();
  await captureScreen(page, 'status-deletion-choices');
});

test('serious news', async ({ openApp, backend }) => {
  const { page } = await openNewsroom({ openApp, backend }, []);
  await openComposer(page);
  await selectKind(page, 'Recipe');
  await getField(page, 'Ingredients').fill('4 eggs');
  await selectKind(page, 'Story');
  await captureScreen(page, 'write-unprinted-field');
  await getButton(page, 'Move into the text').click();
  await getField(page, 'Text').fill(
    'Dear all,\nGrandpa Walter died peacefully on Tuesday. The funeral is on Friday at 11.',
  );
  await captureScreen(page, 'write-serious-suggestion');
  await getButton(page, /Give it a quiet frame$/).click();
  await captureScrolledTo(page, getButton(page, /^Kind of post/), 'write-serious');
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'write-serious-preview');
  await getButton(page, 'Back to the post').click();
  await getButton(page, 'Submit').click();
  await getText(page, 'Thank you for your words').waitFor();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'write-serious-submitted');
});

test('a picture story', async ({ openApp, backend }) => {
  const { page } = await openNewsroom({ openApp, backend }, []);
  await openComposer(page);
  await getField(page, 'Headline').fill('A Week at the Coast');
  await getField(page, 'Text').fill('It rained only twice.');
  await addScenes(page, SCENE_NAMES);
  await getButton(page, /^Photo 1,/).click();
  await getField(page, 'Caption').fill('The lake on the first morning, before anyone was up');
  await getButton(page, 'Next photo').click();
  await getField(page, 'Caption').fill('Our boat');
  await captureScreen(page, 'write-caption');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScrolledTo(page, getText(page, /^Photos · 8/), 'write-picture-story');
  await getButton(page, 'Preview').click();
  await page.getByTestId('paper-photo').first().waitFor();
  await captureScreen(page, 'write-picture-story-preview');
  await getButton(page, 'Back to the post').click();
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
  await captureScrolledTo(
    page,
    getButton(page, /^A Week at the Coast.*In /),
    'newsroom-picture-story',
  );
});
