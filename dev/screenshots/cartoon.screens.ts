import { getButton, getText, openTab, setOffline } from '../../test/e2e/support/actions';
import { addScenes, getField, openComposer } from '../../test/e2e/support/composer';
import { expect, test } from '../../test/e2e/support/fixtures';
import { createTestCircle } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

// Without a GPU, a browser takes several seconds for each drawing.
const DRAWING_TIMEOUT_MS = 120_000;

async function submitPost(page, sceneNames) {
  await openComposer(page);
  await getField(page, 'Headline').fill('A Week in Pictures');
  await getField(page, 'Text').fill('The cat, the cake and two hundred sheep.');
  await addScenes(page, sceneNames);
  await getButton(page, 'Submit').click();
  await getButton(page, /Newsroom|^Done/).click();
}

async function openNewsroom({ openApp, backend }, planTier, sceneNames) {
  const page = await openApp((await createTestCircle(backend, { planTier })).editorId);
  if (sceneNames.length > 0) await submitPost(page, sceneNames);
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
  // The previous image stays mounted until the next one has loaded.
  const drawing = page.getByRole('img', { name: /^Drawing of panel/ }).last();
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
  await getButton(page, /^The Usual Suspect, In /).click();
  await page.getByTestId('paper-photo').first().waitFor();
  await captureScreen(page, 'cartoon-submitted');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('The Unusual Suspect');
  await captureDrawings(page, 'cartoon-correction');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^The Unusual Suspect, Draft/).scrollIntoViewIfNeeded();
  await captureDrawings(page, 'newsroom-cartoon-correction');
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
