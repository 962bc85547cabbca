import { getGiftInviteContract } from '@inkfold/core/contracts/specialEditions';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { renderScene } from '../../dev/seed/scenes/renderScene';
import { getInviteCode, joinAsNewUser, readFields, readRole } from '../support/circles';
import { createTestMember, createTestPost, createTestUser } from '../support/documents';
import { createTestEdition } from '../support/specialEditions';
import {
  getButton,
  getDeviceCalls,
  getText,
  openTab,
  publishIssue,
  signUp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseCoverPhoto, chooseEditionDate, openEditionSetup } from './support/plans';
import { getEarlyMorningZone } from './support/schedule';

function getWishInput(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

async function readOwnCircle(backend, userId) {
  const circles = backend.services.firestore.collection('circles');
  const [snapshot] = (await circles.where('createdBy', '==', userId).get()).docs;
  return { id: snapshot.id, ...snapshot.data() };
}

/** Joins a new edition as a guest who has one submitted wish, and opens the composer. */
async function openGuestComposer({ openApp, backend }) {
  const edition = await createTestEdition(backend);
  const guestId = await joinAsNewUser(backend, await getInviteCode(backend, edition));
  await createTestPost(backend, edition.circleId, guestId, {
    kind: 'wish',
    headline: '',
    body: 'Many happy returns.',
  });
  const page = await openApp(guestId);
  await getButton(page, /^Ruth at Eighty/).waitFor();
  await getButton(page, 'Write').click();
  return { circleId: edition.circleId, page };
}

async function submitWishAfterPublication({ openApp, backend }) {
  const { circleId, page } = await openGuestComposer({ openApp, backend });
  await getWishInput(page).fill('One more thing, a minute late.');
  await publishIssue(backend, circleId);
  await getButton(page, 'Submit').click();
  return page;
}

test('an edition dated today is scheduled for 08:00 local time', async ({ openApp, backend }) => {
  const timeZone = getEarlyMorningZone(backend);
  const today = getLocalTime(backend.services.getNow(), timeZone).date;
  const editorId = await createTestUser(backend);
  const page = await openApp(editorId, { timezoneId: timeZone });
  await openEditionSetup(page);

  await page.getByRole('textbox', { name: 'Whose birthday is it?' }).fill('Ruth');
  await chooseEditionDate(page, today);
  await getButton(page, 'Create and invite guests').click();
  await page.getByTestId('invite-code').waitFor();

  const { openIssue } = await readOwnCircle(backend, editorId);
  expect(getLocalTime(openIssue.publishAt.toMillis(), timeZone)).toMatchObject({
    date: today,
    hour: 8,
    minute: 0,
  });
});

test('a guest starts a second wish after sending the first', async ({ openApp, backend }) => {
  const edition = await createTestEdition(backend);
  const page = await openApp(await joinAsNewUser(backend, await getInviteCode(backend, edition)));
  await getButton(page, /^Ruth at Eighty/).click();
  await getButton(page, 'Write something').click();
  await getWishInput(page).fill('Many happy returns.');
  await getButton(page, 'Submit').click();
  await getText(page, 'Thank you!').waitFor();

  await getButton(page, 'Write another').click();

  await expect(getWishInput(page)).toHaveValue('');
});

test('a wish that is rejected after publication stays in the composer', async ({
  openApp,
  backend,
}) => {
  const page = await submitWishAfterPublication({ openApp, backend });

  await expect(getText(page, 'This issue has already gone to press.')).toBeVisible();
  await expect(getWishInput(page)).toHaveValue('One more thing, a minute late.');
});

test('the Newsroom of a published edition lists only the unsent wish', async ({
  openApp,
  backend,
}) => {
  const page = await submitWishAfterPublication({ openApp, backend });
  await getText(page, 'This issue has already gone to press.').waitFor();

  await getButton(page, 'Close').click();
  await openTab(page, 'Newsroom');

  await expect(getText(page, 'The edition is out')).toBeVisible();
  await expect(getText(page, 'One more thing, a minute late')).toBeVisible();
  await expect(getButton(page, /Many happy returns/)).toHaveCount(0);
});

test('a guest without an account sends a wish from the invitation link', async ({
  openApp,
  backend,
}) => {
  const edition = await createTestEdition(backend);
  const page = await openApp(null, { path: `/join/${await getInviteCode(backend, edition)}` });

  await signUp(page, 'Walter');
  await getButton(page, 'Join').click();
  await getWishInput(page).fill('Still first into the sea.');
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Thank you!')).toBeVisible();
});

test('the organiser sees the names of contributors without their text', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createTestEdition(backend);
  const guestId = await createTestMember(backend, circleId, {
    displayName: 'Walter',
    role: 'guest',
  });
  await createTestPost(backend, circleId, guestId, {
    kind: 'wish',
    body: 'Still first into the sea.',
  });
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');

  await getButton(page, 'Who has written, 1 of 2 so far').click();

  await expect(getText(page, 'Walter')).toBeVisible();
  await expect(page.getByText('Still first into the sea.')).toHaveCount(0);
});

test('the honoree opens the gift although the guest list is full', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestEdition(backend);
  await createTestPost(backend, circleId, editorId, {
    kind: 'memory',
    headline: 'The Poppy Field',
  });
  await backend.services.firestore.doc(`circles/${circleId}`).update({ memberCount: 20 });
  await publishIssue(backend, circleId);
  const { code } = await backend.call(getGiftInviteContract, editorId, { circleId });
  const honoreeId = await createTestUser(backend, { displayName: 'Ruth' });
  const page = await openApp(honoreeId, { path: `/join/${code}` });

  await getButton(page, 'Open your gift').click();

  await expect(getButton(page, 'Listen')).toBeVisible();
  expect(await readRole(backend, circleId, honoreeId)).toBe('honoree');
});

test('the organiser prints the gift card from Circles after publication', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId } = await createTestEdition(backend);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);

  await getButton(page, /^Give it to Ruth/).click();
  await getButton(page, 'Print the card').click();

  await expect
    .poll(() => getDeviceCalls(page, 'printFile'))
    .toMatchObject([{ fileName: expect.stringMatching(/^Ruth.*\.pdf$/) }]);
});

test('the organiser adds a cover photo', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestEdition(backend);
  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Edit the edition/).click();

  await chooseCoverPhoto(page, await renderScene('garden', 600));
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Edit the edition/)).toBeVisible();
  expect((await readFields(backend, `circles/${circleId}`)).coverPhoto).toMatchObject({
    width: 600,
  });
});
