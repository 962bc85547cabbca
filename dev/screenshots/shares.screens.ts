import { range } from 'es-toolkit';

import { getButton, getText, setOffline } from '../../test/e2e/support/actions';
import { getField, openComposer } from '../../test/e2e/support/composer';
import { test } from '../../test/e2e/support/fixtures';
import { sendShare } from '../../test/e2e/support/shares';
import { createTestCircle, createTestMember, createTestUser } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

const TEXT =
  'We left at eight to beat the traffic, and met about two hundred sheep on the lane. Theo counted them until he fell asleep.';
const SCENE_NAMES = ['sheep', 'lake', 'harbour'];

test('share with several papers', async ({ openApp, backend }) => {
  const { editorId } = await createTestCircle(backend);
  const club = await createTestCircle(backend, {
    name: 'Rovers Post',
    kind: 'club',
    style: 'sport',
  });
  await createTestMember(backend, club.circleId, { userId: editorId });
  const page = await openApp(editorId);
  await getText(page, 'Rovers Post').first().waitFor();
  await sendShare(page, { text: TEXT, sceneNames: SCENE_NAMES });
  await getText(page, 'For which paper?').waitFor();
  await captureScreen(page, 'share-choose');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'share-waiting');

  const sceneNames = range(10).flatMap(() => SCENE_NAMES);
  await sendShare(page, { sceneNames, unsupportedCount: 1 });
  await page.getByText('One picture story holds').waitFor();
  await captureScreen(page, 'share-over-limit');
  await getButton(page, /^Home Times, /).click();
  await getField(page, 'Text').waitFor();
  await captureScreen(page, 'share-composer');
});

test('share without a paper', async ({ openApp, backend }) => {
  const page = await openApp();
  await getField(page, 'Email').waitFor();
  await sendShare(page, { sceneNames: ['cat'] });
  await captureScreen(page, 'share-signed-out');
  await page.evaluate((userId) => window.signInAs(userId), await createTestUser(backend));
  await getText(page, 'You need a paper for this').waitFor();
  await captureScreen(page, 'share-no-paper');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard the copy').click();
  await getText(page, 'Share to Inkfold').waitFor({ state: 'detached' });

  await sendShare(page, { unsupportedCount: 1 });
  await getText(page, 'That couldn’t be opened').waitFor();
  await captureScreen(page, 'share-unusable');
  await page.route('**/pending.jpg', () => {});
  const uris = ['data:,', 'data:,', '/pending.jpg', '/pending.jpg', '/pending.jpg'];
  await page.evaluate(
    (images) => window.sendShare({ images }),
    uris.map((uri) => ({ uri })),
  );
  await getText(page, 'Photo 3 of 5').waitFor();
  await captureScreen(page, 'share-receiving');
});

test('speech model and deadline warning', async ({ openApp, backend }) => {
  const page = await openApp((await createTestCircle(backend)).editorId);
  await openComposer(page);
  await page.evaluate(() => localStorage.setItem('dictation', 'modelMissing'));
  await getButton(page, 'Dictate').click();
  await getButton(page, 'Download language pack').waitFor();
  await captureScreen(page, 'dictation-model-missing');
  await getButton(page, 'Download language pack').click();
  await captureScreen(page, 'dictation-model-pending');
  await getButton(page, 'Type instead').click();

  await getField(page, 'Text').fill(TEXT);
  await setOffline(page, true);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click({ trial: true });
  await captureScreen(page, 'deadline-warning-offer');
});
