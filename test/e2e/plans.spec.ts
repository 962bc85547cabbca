import { createTestMember, createTestPost } from '../support/documents';
import { getButton, getDeviceCalls, getText, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';
import { openPlans, openYearbook } from './support/plans';
import { createWeeklyCircle } from './support/schedule';

async function createCircleWithIssue(backend, circleFields = {}) {
  const { circleId, editorId } = await createWeeklyCircle(backend, circleFields);
  await createTestPost(backend, circleId, editorId);
  await publishIssue(backend, circleId);
  return { editorId, memberId: await createTestMember(backend, circleId) };
}

test('a purchase unlocks the yearbook for a second member', async ({ openApp, backend }) => {
  const { editorId, memberId } = await createCircleWithIssue(backend);
  const memberPage = await openApp(memberId);
  await openYearbook(memberPage);
  await getButton(memberPage, 'See the plans').waitFor();
  const buyerPage = await openApp(editorId);
  await openPlans(buyerPage);

  await getButton(buyerPage, 'Subscribe for €3.99 a month').click();

  await expect(getText(buyerPage, 'Thank you!')).toBeVisible();
  await expect(getButton(memberPage, 'Make the yearbook')).toBeVisible();
});

test('a member of a paid circle shares the yearbook as a PDF', async ({ openApp, backend }) => {
  const { memberId } = await createCircleWithIssue(backend, { planTier: 'plus' });
  const page = await openApp(memberId);
  await openYearbook(page);

  await getButton(page, 'Make the yearbook').click();
  await getButton(page, 'Share PDF').click({ timeout: 90_000 });

  await expect
    .poll(() => getDeviceCalls(page, 'shareFile'))
    .toMatchObject([{ fileName: expect.stringMatching(/^Home.Times.*\.pdf$/) }]);
});

test('the buyer changes from Plus to Club', async ({ openApp, backend }) => {
  const { editorId } = await createWeeklyCircle(backend);
  const page = await openApp(editorId);
  await openPlans(page);
  await getButton(page, /^Subscribe/).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Plans/).click();

  await page.getByRole('radio', { name: /^Club/ }).click();
  await getButton(page, 'Switch for €14.99 a month').click();

  await expect(getText(page, 'Home Times has Club')).toBeVisible();
});
