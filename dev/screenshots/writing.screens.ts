import { DAY_MS } from '@inkfold/core/time/durations';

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
import { createTestCircle, createTestMember, createTestPost } from '../../test/support/documents';
import { captureScreen } from './captureScreen';

const STORY =
  'We left at eight to beat the traffic and met all of it on the lane behind the farm. About two hundred of them, in no hurry at all. Theo counted until he fell asleep, which proves that it works.';

const setPreviewOption = (page, name, value) =>
  page.evaluate((entry) => localStorage.setItem(...entry), [name, value]);

async function closeSheet(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('first week and a story', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getText(page, 'On the way to No. 1').waitFor();
  await captureScreen(page, 'newsroom-first-week');

  await openComposer(page);
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'write-empty');
  await getField(page, 'Text').fill(STORY);
  await captureScreen(page, 'write-no-headline');
  await getField(page, 'Headline').fill('Traffic Jam, Mostly Sheep');
  await addScenes(page, ['sheep', 'lake']);
  await getButton(page, 'Photo 2, uploaded').click();
  await captureScreen(page, 'write-photo-actions');
  await closeSheet(page);
  await captureScreen(page, 'write-story');
  await getButton(page, 'Preview').click();
  await page.getByTestId('paper-photo').first().waitFor();
  await captureScreen(page, 'write-preview');
  await getButton(page, 'Back to the post').click();
  await createTestMember(backend, circleId);
  await getButton(page, 'Submit').click();
  await getText(page, 'Hold the front page!').waitFor();
  await captureScreen(page, 'write-submitted');

  await getButton(page, 'Write another').click();
  await setOffline(page, true);
  await selectKind(page, 'Recipe');
  await getField(page, 'Headline').fill('Grandpa’s Coffee Cake');
  await getField(page, 'Ingredients').fill('225 g butter\n225 g sugar\n4 eggs\n1 strong coffee');
  await getField(page, 'Steps').fill('Beat everything together. Bake for half an hour.');
  await captureScreen(page, 'write-recipe');
  await addScenes(page, ['cake']);
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'write-waiting');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'newsroom-offline');
  await setOffline(page, false);
  await getButton(page, /^Grandpa’s Coffee Cake, In /).waitFor();
  await captureScreen(page, 'newsroom');
  await getButton(page, /^Options for Traffic/).click();
  await captureScreen(page, 'newsroom-post-actions');
  await closeSheet(page);

  await setOffline(page, true);
  await getButton(page, /^Traffic Jam/).click();
  await getField(page, 'Text').fill(`${STORY} We arrived at noon.`);
  await getButton(page, 'Close').click();
  await getButton(page, 'Update post').click();
  await publishIssue(backend, circleId);
  await setOffline(page, false);
  await getText(page, /went to press before/).waitFor();
  await captureScreen(page, 'newsroom-attention');
});

test('kinds, dictation and failures', async ({ openApp, backend }) => {
  const { firestore } = backend.services;
  const { circleId, editorId } = await createTestCircle(backend, {
    name: 'Northwind Weekly',
    kind: 'company',
    style: 'business',
  });
  await firestore.collection('teams').add({ circleId, name: 'Warehouse' });
  await createTestPost(backend, circleId, editorId, { status: 'draft', submittedAt: null });
  const page = await openApp(editorId);
  await openComposer(page, 'Northwind Weekly');
  await getButton(page, /^Kind of post/).click();
  await captureScreen(page, 'write-kinds');
  await closeSheet(page);
  await selectKind(page, 'Event');
  await getField(page, 'Headline').fill(
    'Summer party on the loading dock, with a band, a barbecue and a forklift slalom for all',
  );
  await captureScreen(page, 'write-event');
  await getField(page, 'Headline').fill('Four Hundred Parcels Before Lunch');
  await selectKind(page, 'Applause');
  await getField(page, 'For whom?').fill('The early shift');
  await captureScreen(page, 'write-applause');

  await setPreviewOption(page, 'dictation', 'failure');
  await getButton(page, 'Dictate').click();
  await getText(page, /^Listening/).waitFor();
  await captureScreen(page, 'dictation');
  await getButton(page, 'Finish').click();
  await captureScreen(page, 'dictation-failed');
  await getButton(page, 'Discard recording').click();
  await confirmAction(page, 'Discard this recording?', 'Discard');
  await setPreviewOption(page, 'dictation', 'permissionDenied');
  await getButton(page, 'Dictate').click();
  await captureScreen(page, 'dictation-denied');
  await closeSheet(page);

  await page.route('**/uploadPhoto', (route) => route.abort());
  await addScenes(page, ['harbour']);
  await getText(page, /couldn’t be uploaded/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'write-upload-failed');
  await setPreviewOption(page, 'denyPhotoPermission', 'true');
  await getButton(page, 'Take photo').click();
  await getButton(page, /^Writing for someone else/).click();
  await getText(page, 'Make it the lead story').scrollIntoViewIfNeeded();
  await captureScreen(page, 'write-options');

  await getButton(page, 'Close').click();
  await openTab(page, 'Newsroom');
  await firestore.doc(`memberships/${circleId}_${editorId}`).delete();
  await getText(page, 'From papers you are no longer in').waitFor();
  await captureScreen(page, 'newsroom-former-circle');
});

test('special edition', async ({ openApp, backend }) => {
  const { circleId } = await createTestCircle(backend, {
    name: 'Ruth at Eighty',
    style: 'celebration',
    isSpecialEdition: true,
    canMembersInvite: false,
    occasion: 'birthday',
    honoree: 'Ruth',
    dedication: '',
    editionDate: new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10),
  });
  const page = await openApp(await createTestMember(backend, circleId, { role: 'guest' }));
  await openTab(page, 'Newsroom');
  await getText(page, 'A few words for Ruth').waitFor();
  await captureScreen(page, 'newsroom-edition');
  await getButton(page, 'Write something').click();
  await captureScreen(page, 'write-wish');

  await setOffline(page, true);
  await getField(page, 'Text').fill('Thank you for every Sunday lunch.');
  await getButton(page, 'Submit').click();
  await publishIssue(backend, circleId);
  await setOffline(page, false);
  await getText(page, /already gone to press/).waitFor();
  await captureScreen(page, 'write-wish-late');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'newsroom-edition-published');
});
