import { getButton } from '../../test/e2e/support/actions';
import { getField, openComposer } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { createTestCircle } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

const NOTES =
  'we left at eight to beat the traffic\nabout two hundred sheep were on the lane\nTheo counted until he fell asleep';

test('draft with AI', async ({ openApp, backend }) => {
  const page = await openApp((await createTestCircle(backend)).editorId);
  await openComposer(page);
  await getField(page, 'Headline').fill('Traffic Jam, Mostly Sheep');
  await getField(page, 'Text').fill(NOTES);
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Use this draft').waitFor();
  await captureScreen(page, 'drafting-review');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'drafting-edit');
  await getButton(page, 'Use this draft').click();
  await getButton(page, 'Undo AI draft').waitFor();
  await captureScreen(page, 'drafting-accepted');
});
