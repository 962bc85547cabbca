import { getGiftInviteContract } from '@inkfold/core/contracts/specialEditions';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { renderScene } from '../../dev/seed/scenes/renderScene';
import { getInviteCode, joinAsNewUser, readFields, readRole } from '../support/circles';
import { createTestPost, createTestUser } from '../support/documents';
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

const EARLY_HOUR = 5;

/** Returns a zone whose clock shows 05:xx now. The sign of an `Etc/GMT` zone is inverted. */
function getEarlyMorningZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - EARLY_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function getWishInput(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

async function readOwnCircle(backend, userId) {
  const circles = backend.services.firestore.collection('circles');
  const [snapshot] = (await circles.where('createdBy', '==', userId).get()).docs;
  return { id: snapshot.id, ...snapshot.data() };
}

test('acceptance 12: an edition dated today publishes at 08:00 and becomes read-only', async ({
  openApp,
  backend,
}) => {
  test.slow();
  const timeZone = getEarlyMorningZone();
  const today = getLocalTime(Date.now(), timeZone).date;
  const editorId = await createTestUser(backend);
  const editorPage = await openApp(editorId, { timezoneId: timeZone });
  await openEditionSetup(editorPage);
  await editorPage.getByRole('textbox', { name: 'Whose birthday is it?' }).fill('Ruth');
  await chooseEditionDate(editorPage, today);
  await getButton(editorPage, 'Create and invite guests').click();
  const code = await editorPage.getByTestId('invite-code').innerText();
  const circle = await readOwnCircle(backend, editorId);
  expect(getLocalTime(circle.openIssue.publishAt.toMillis(), timeZone)).toMatchObject({
    date: today,
    hour: 8,
    minute: 0,
  });
  const guestPage = await openApp(await joinAsNewUser(backend, code));
  await getButton(guestPage, /^Happy Birthday, Ruth/).click();
  await getButton(guestPage, 'Write something').click();
  await getWishInput(guestPage).fill('Many happy returns.');
  await getButton(guestPage, 'Submit').click();
  await getText(guestPage, 'Thank you!').waitFor();
  await getButton(guestPage, 'Write another').click();
  await getWishInput(guestPage).fill('One more thing, a minute late.');

  await publishIssue(backend, circle.id);
  await getButton(guestPage, 'Submit').click();

  await expect(getText(guestPage, 'This issue has already gone to press.')).toBeVisible();
  await expect(getWishInput(guestPage)).toHaveValue('One more thing, a minute late.');
  await getButton(guestPage, 'Close').click();
  await openTab(guestPage, 'Newsroom');
  await expect(getText(guestPage, 'The edition is out')).toBeVisible();
  await expect(getText(guestPage, 'One more thing, a minute late')).toBeVisible();
  await expect(getButton(guestPage, /Many happy returns/)).toHaveCount(0);
});

test('a guest without an account goes from the link to a sent wish', async ({
  openApp,
  backend,
}) => {
  const edition = await createTestEdition(backend);
  const guestPage = await openApp(null, { path: `/join/${await getInviteCode(backend, edition)}` });

  await signUp(guestPage, 'Walter');
  await getButton(guestPage, 'Join').click();
  await getWishInput(guestPage).fill('Still first into the sea.');
  await getButton(guestPage, 'Submit').click();
  await getText(guestPage, 'Thank you!').waitFor();

  const editorPage = await openApp(edition.editorId);
  await openTab(editorPage, 'Newsroom');
  await getButton(editorPage, 'Who has written, 1 of 2 so far').click();
  await expect(getText(editorPage, 'Walter')).toBeVisible();
  await expect(editorPage.getByText('Still first into the sea.')).toHaveCount(0);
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
