import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { getButton, getDeviceCalls, getText, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';
import { openPlans, openYearbook } from './support/plans';

test('a purchase unlocks the yearbook for a second member', async ({ openApp, backend }) => {
  const { circleId, editorId } = await createTestCircle(backend);
  await createTestPost(backend, circleId, editorId);
  await publishIssue(backend, circleId);
  const memberPage = await openApp(await createTestMember(backend, circleId));
  await openYearbook(memberPage);
  await getButton(memberPage, 'See the plans').waitFor();

  const buyerPage = await openApp(editorId);
  await openPlans(buyerPage);
  await getButton(buyerPage, 'Subscribe for €3.99 a month').click();

  await expect(getText(buyerPage, 'Thank you!')).toBeVisible();
  await getButton(memberPage, 'Make the yearbook').click();
  await getButton(memberPage, 'Share PDF').click({ timeout: 90_000 });
  await expect
    .poll(() => getDeviceCalls(memberPage, 'shareFile'))
    .toMatchObject([{ fileName: expect.stringMatching(/^Home.Times.*\.pdf$/) }]);
});

test('the buyer changes from Plus to Club', async ({ openApp, backend }) => {
  const { editorId } = await createTestCircle(backend);
  const page = await openApp(editorId);
  await openPlans(page);
  await getButton(page, /^Subscribe/).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Plans/).click();

  await page.getByRole('radio', { name: /^Club/ }).click();
  await getButton(page, 'Switch for €14.99 a month').click();

  await expect(getText(page, 'Home Times has Club')).toBeVisible();
});
