import {
  getGiftInviteContract,
  updateSpecialEditionContract,
} from '@inkfold/core/contracts/specialEditions';
import { paperStyleIdSchema } from '@inkfold/core/primitives';

import { createRenditions } from '../../functions/src/media/createRenditions';
import { storeRenditions } from '../../functions/src/media/storeRenditions';
import { getButton, openTab, publishIssue } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { createWeeklyCircle } from '../../test/e2e/support/schedule';
import { getPageUrl, sendGuestForm } from '../../test/support/browserGuests';
import { createCirclePhoto, getInviteCode } from '../../test/support/circles';
import { createTestEdition } from '../../test/support/specialEditions';
import { renderScene } from '../seed/scenes/renderScene';
import { captureLinkPage, PAGE_VARIANTS } from './captureLinkPage';
import { captureScreen } from './captureScreen';

async function sendMemory(backend, code) {
  return sendGuestForm(backend, `/join/${code}`, {
    kind: 'memory',
    body: 'You taught me to swim in the lake, in April.\nI have nearly forgiven you.',
    photos: [await renderScene('lighthouse'), await renderScene('garden')],
  });
}

test('guest and gift pages', async ({ openApp, backend }) => {
  const dedication = 'For the one who remembers all our birthdays.\nThis time we remembered yours.';
  const edition = await createTestEdition(backend, { dedication });
  const { circleId, editorId } = edition;
  const key = await createCirclePhoto(backend, edition);
  const renditions = await createRenditions(await renderScene('birthday'));
  await storeRenditions(backend.services.mediaStore, circleId, key, renditions);
  await backend.call(updateSpecialEditionContract, editorId, { circleId, coverPhotoKey: key });
  const code = await getInviteCode(backend, edition);
  const { link } = await backend.call(getGiftInviteContract, editorId, { circleId });
  const { privatePath } = await sendMemory(backend, code);

  await captureLinkPage(openApp, getPageUrl(backend, `/join/${code}`), 'page-guest');
  await captureLinkPage(openApp, getPageUrl(backend, privatePath), 'page-private');
  await captureLinkPage(openApp, link, 'page-gift-wrapped');
  await publishIssue(backend, circleId);
  await captureLinkPage(openApp, link, 'page-gift');
});

test('invitation pages', async ({ openApp, backend }) => {
  for (const style of paperStyleIdSchema.options) {
    const circle = await createWeeklyCircle(backend, { name: 'The Lindqvist Weekly', style });
    const url = getPageUrl(backend, `/join/${await getInviteCode(backend, circle)}`);
    const variants = style === 'classic' ? PAGE_VARIANTS : { light: {} };
    await captureLinkPage(openApp, url, `page-invitation-${style}`, variants);
  }
});

test('posts from the browser', async ({ openApp, backend }) => {
  const edition = await createTestEdition(backend);
  const code = await getInviteCode(backend, edition);
  const page = await openApp(edition.editorId);
  await openTab(page, 'Newsroom');
  await getButton(page, /^Written in the browser/).click();
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'edition-browser-posts-empty');
  await getButton(page, 'Back').click();
  await sendMemory(backend, code);
  await sendGuestForm(backend, `/join/${code}`, { displayName: 'Shop 24', body: 'Cheap watches!' });
  await getButton(page, /^Written in the browser/).click();
  await getButton(page, 'Leave out').first().click();
  await getButton(page, 'Put back in').waitFor();
  await captureScreen(page, 'edition-browser-posts');
});
