import { removeMemberContract } from '@inkfold/core/contracts/members';
import { reportItemContract } from '@inkfold/core/contracts/removal';

import { getButton, getText, openTab, setOffline } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { arrangeIssues, openIssue } from '../../test/e2e/support/reading';
import { createTestCircle, createTestMember } from '../../test/support/documents';
import { renderScene } from '../seed/scenes/renderScene';
import { captureScreen } from './captureScreen';

const FIRST_NAMES = ['Amira', 'Ben', 'Carla', 'Dmitri', 'Élodie', 'Finn', 'Greta', 'Győző', 'Hana'];
const LAST_NAMES = ['Brandt', 'Okafor', 'Lindqvist', 'Moreau', 'von Hohenberg-Schwarzenfels'];
const TEAM_NAMES = ['Bouldering', 'Juniors', 'Sea Cliffs'];
const REPORTED_POSTS = [
  {
    author: 'Theo',
    headline: 'Missing Cat Was Next Door All Along',
    body: 'Mrs Lane at number 14 has been feeding her since May. The key is under the blue pot.',
    scenes: ['cat'],
  },
  { author: 'Maya' },
];

async function createClub(backend) {
  const { firestore } = backend.services;
  const plan = { planTier: 'club', memberLimit: 500 };
  const club = await createTestCircle(backend, {
    ...plan,
    name: 'The Chalk Bag',
    kind: 'club',
    style: 'sport',
  });
  const { circleId } = club;
  for (const [index, name] of TEAM_NAMES.entries()) {
    await firestore.doc(`teams/${circleId}-${index}`).set({ circleId, name });
  }
  const names = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`));
  const memberIds = [];
  for (const [index, displayName] of names.entries()) {
    const teamId = index % 4 < 3 ? `${circleId}-${index % 4}` : null;
    const role = index === 6 ? 'coEditor' : 'member';
    memberIds.push(await createTestMember(backend, circleId, { displayName, teamId, role }));
  }
  return { ...club, memberIds };
}

async function openCircleSettings(openApp, userId) {
  const page = await openApp(userId);
  await openTab(page, 'Newsroom');
  await getButton(page, 'Paper settings').click();
  await getButton(page, /^Members/).waitFor();
  return page;
}

/** Opens a row's screen or sheet, captures it once `text` shows, and leaves it with `exitLabel`. */
async function captureRow(page, rowName, { name, text, exitLabel }) {
  await getButton(page, rowName).click();
  await getText(page, text).waitFor();
  await captureScreen(page, name);
  await getButton(page, exitLabel).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('circle settings', async ({ openApp, backend }) => {
  const fields = { name: 'Northwind Notes', kind: 'company', style: 'business' };
  const { editorId } = await createTestCircle(backend, fields);
  const page = await openCircleSettings(openApp, editorId);
  await captureScreen(page, 'circle-settings');
  await captureRow(page, /^Name of the paper/, {
    name: 'circle-name',
    text: 'Save',
    exitLabel: 'Close',
  });
  await captureRow(page, /^Style/, { name: 'circle-style', text: 'Magazine', exitLabel: 'Back' });
  await captureRow(page, /^Teams/, {
    name: 'teams-empty',
    text: 'No teams yet',
    exitLabel: 'Back',
  });
  await captureRow(page, /^Reports/, {
    name: 'reports-empty',
    text: 'All clear',
    exitLabel: 'Back',
  });

  await getButton(page, /^Company logo/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').click();
  const buffer = await renderScene('cat', 520);
  await (await fileChooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'circle-logo');
  await getButton(page, 'Close').click();

  await getButton(page, /^Public holidays/).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('united');
  await captureScreen(page, 'circle-countries');
  await getButton(page, 'United Kingdom').click();
  await getButton(page, 'Save').click();

  await page.evaluate(() => localStorage.setItem('denyLocationPermission', '1'));
  await getButton(page, /^Sunrise/).click();
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'circle-location-denied');
  await page.evaluate(() => localStorage.removeItem('denyLocationPermission'));
  await getButton(page, 'Use my location').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Delete this paper').scrollIntoViewIfNeeded();
  await captureScreen(page, 'circle-settings-end');
  await captureRow(page, 'Delete this paper', {
    name: 'circle-delete',
    text: 'Delete for everyone',
    exitLabel: 'Cancel',
  });

  await getButton(page, /^Schedule and breaks/).click();
  await getButton(page, /^Day/).click();
  await page.getByRole('radio', { name: 'Friday' }).click();
  await setOffline(page, true);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'circle-schedule-offline');
});

test('members and teams', async ({ openApp, backend }) => {
  const { circleId, editorId, memberIds } = await createClub(backend);
  await backend.call(removeMemberContract, editorId, { circleId, memberId: memberIds[12] });
  const page = await openCircleSettings(openApp, editorId);
  await captureRow(page, 'Leave this paper', {
    name: 'circle-successor',
    text: 'Amira Brandt',
    exitLabel: 'Close',
  });
  await getButton(page, /^Teams/).click();
  await captureScreen(page, 'teams');
  await captureRow(page, 'Juniors', { name: 'team', text: 'Ben Brandt', exitLabel: 'Back' });
  await getButton(page, 'Back').click();
  await getButton(page, /^Members/).click();
  await getText(page, 'Amira Brandt').waitFor();
  await captureScreen(page, 'members');
  await captureRow(page, /^Amira Brandt/, {
    name: 'member',
    text: 'Make editor',
    exitLabel: 'Close',
  });
  await captureRow(page, 'Removed members', {
    name: 'members-removed',
    text: 'Removed on',
    exitLabel: 'Back',
  });
  await page.getByRole('textbox', { name: 'Search' }).fill('gyozo');
  await getText(page, 'Győző Moreau').waitFor();
  await captureScreen(page, 'members-search');

  const memberPage = await openCircleSettings(openApp, memberIds[0]);
  await captureScreen(memberPage, 'circle-settings-member');
  await backend.call(removeMemberContract, editorId, { circleId, memberId: memberIds[0] });
  await getText(memberPage, 'No access').waitFor();
  await captureScreen(memberPage, 'circle-settings-no-access');
});

test('special edition settings', async ({ openApp, backend }) => {
  const { editorId } = await createTestCircle(backend, {
    name: 'Ruth at Eighty',
    isSpecialEdition: true,
    style: 'celebration',
    occasion: 'birthday',
    honoree: 'Ruth',
    memberLimit: 20,
  });
  await captureScreen(await openCircleSettings(openApp, editorId), 'circle-settings-edition');
});

test('reports', async ({ openApp, backend }) => {
  const { circleId, editorId } = await arrangeIssues(backend, [REPORTED_POSTS]);
  const reporterId = await createTestMember(backend, circleId);
  const posts = await backend.services.firestore
    .collection('posts')
    .where('circleId', '==', circleId)
    .get();
  const reason = 'It says where our neighbour keeps her key.';
  for (const post of posts.docs) {
    const item = { circleId, targetType: 'post', targetId: post.id };
    const hasPhoto = post.get('photoKeys').length > 0;
    await backend.call(reportItemContract, reporterId, { ...item, reason: hasPhoto ? reason : '' });
  }

  const page = await openApp(editorId);
  await getButton(page, /reports need your decision/).waitFor();
  await captureScreen(page, 'reports-badge');
  await getButton(page, /reports need your decision/).click();
  await getText(page, reason).waitFor();
  await captureScreen(page, 'reports');
  await getButton(page, /^Post, .*It says/).click();
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'report');
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'report-confirmation');

  const reporterPage = await openApp(reporterId);
  await openIssue(reporterPage);
  await captureScreen(reporterPage, 'reader-hidden');
});

test('settings tab', async ({ openApp, backend }) => {
  const { editorId } = await createTestCircle(backend);
  await backend.services.firestore
    .doc(`users/${editorId}`)
    .update({ birthday: '1938-07-04', plan: 'plus' });
  const page = await openApp(editorId);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await getText(page, /^Inkfold \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await captureRow(page, 'Sign out', { name: 'sign-out', text: 'Sign out?', exitLabel: 'Cancel' });
  await captureRow(page, 'Privacy', { name: 'privacy', text: 'Who sees what', exitLabel: 'Back' });
  await captureRow(page, 'Delete account', {
    name: 'delete-account',
    text: 'What stays',
    exitLabel: 'Back',
  });
  await getButton(page, 'Licences').click();
  await captureScreen(page, 'licences');
  await captureRow(page, /^Fraunces/, { name: 'licence', text: 'PREAMBLE', exitLabel: 'Close' });
});
