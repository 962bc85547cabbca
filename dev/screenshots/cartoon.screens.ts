import { randomUUID } from 'node:crypto';

import { uploadPhotoContract } from '@inkfold/core/contracts/media';

import { getButton, getText, openTab, setOffline } from '../../test/e2e/support/actions';
import { expect, test } from '../../test/e2e/support/fixtures';
import { createTestCircle, createTestPost } from '../../test/support/documents';
import { renderScene } from '../seed/scenes/renderScene';
import { captureScreen } from './captureScreen';

// Without a GPU, a browser takes several seconds for each drawing.
const DRAWING_TIMEOUT_MS = 120_000;

async function openNewsroom({ openApp, backend }, planTier, sceneNames) {
  const { circleId, editorId } = await createTestCircle(backend, { planTier });
  const postId = randomUUID();
  const photoKeys = [];
  for (const sceneName of sceneNames) {
    const base64 = (await renderScene(sceneName)).toString('base64');
    const request = { circleId, postId, key: randomUUID(), base64 };
    photoKeys.push((await backend.call(uploadPhotoContract, editorId, request)).key);
  }
  await createTestPost(backend, circleId, editorId, { id: postId, photoKeys });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  return page;
}

async function captureDrawings(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Drawing' })).toHaveCount(0, {
    timeout: DRAWING_TIMEOUT_MS,
  });
  await captureScreen(page, name);
}

async function typeSpeech(page, speech) {
  const drawing = page.getByRole('img', { name: /^Drawing of panel/ });
  await drawing.waitFor({ timeout: DRAWING_TIMEOUT_MS });
  const previousSource = await drawing.getAttribute('src');
  await page.getByRole('textbox', { name: 'Speech bubble' }).fill(speech);
  await expect(drawing).not.toHaveAttribute('src', previousSource, { timeout: DRAWING_TIMEOUT_MS });
}

test('cartoon and comic', async ({ openApp, backend }) => {
  test.slow();
  const page = await openNewsroom({ openApp, backend }, 'plus', ['cat', 'cake', 'sheep']);
  await getButton(page, 'Notify me').scrollIntoViewIfNeeded();
  await captureDrawings(page, 'notification-prompt');
  await getButton(page, 'Make a cartoon').scrollIntoViewIfNeeded();
  await captureDrawings(page, 'cartoon-suggestion');
  await getButton(page, 'Make a cartoon').click();
  await typeSpeech(page, 'Cake? I have not seen any cake.');
  await captureDrawings(page, 'cartoon-editor');
  await getButton(page, 'Crop').click();
  await captureScreen(page, 'cartoon-crop');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Add a panel').click();
  await captureScreen(page, 'cartoon-add-panel');
  await getButton(page, 'Photo 2 from your posts').click();
  await page.getByRole('radio', { name: 'Panel 2' }).waitFor();
  await typeSpeech(page, 'Help!');
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('The Usual Suspect');
  await page.getByRole('textbox', { name: 'Caption (optional)' }).fill('Inquiries continue.');
  await captureDrawings(page, 'cartoon-review');
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'cartoon-offline');
  await setOffline(page, false);
  await getButton(page, 'Submit').click();
  await getText(page, 'Your comic is in the next issue.').waitFor();
});

test('cartoon without photos', async ({ openApp, backend }) => {
  const page = await openNewsroom({ openApp, backend }, 'plus', []);
  await getButton(page, 'Make a cartoon').click();
  await getButton(page, 'Choose photos').waitFor();
  await captureScreen(page, 'cartoon-empty');
});

test('cartoon in a free circle', async ({ openApp, backend }) => {
  test.slow();
  const page = await openNewsroom({ openApp, backend }, 'free', ['sheep']);
  await getButton(page, 'Take a look').click();
  await getButton(page, 'See the plans').waitFor();
  await captureDrawings(page, 'cartoon-plan-offer');
});
