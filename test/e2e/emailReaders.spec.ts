import { createTestMember, createTestPost } from '../support/documents';
import { getFirstLink, writeReader } from '../support/emailReaders';
import { readCompactText } from '../support/pdf';
import { createEmailAddress, getButton, getText, publishIssue } from './support/actions';
import { expect, test } from './support/fixtures';
import { listMails, openEmailReaders, waitForMail } from './support/mails';
import { createWeeklyCircle } from './support/schedule';

/** Above the interval at which the screen reloads the list. */
const POLL_OPTIONS = { timeout: 30_000 };

test('mails each issue to a reader from confirmation until unsubscribing', async ({
  openApp,
  backend,
}) => {
  test.slow();
  const circle = await createWeeklyCircle(backend);
  const { circleId, editorId } = circle;
  const [email, controlEmail] = [createEmailAddress(), createEmailAddress()];
  const story = { headline: 'Sheep in the Garden', body: 'They ate the tulips.' };
  await createTestPost(backend, circleId, editorId, story);
  const page = await openApp(editorId);
  await openEmailReaders(page);

  await test.step('the editor adds the reader', async () => {
    await getButton(page, 'Add a reader').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Ruth');
    await page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await getButton(page, 'Send confirmation').click();
    await expect(getButton(page, /^Ruth.*Waiting for confirmation$/)).toBeVisible();
  });

  await test.step('the reader confirms', async () => {
    const browserPage = await openApp(null, { path: getFirstLink(await waitForMail(email, 0)) });
    await getButton(browserPage, 'Yes, send me the paper').click();
    await expect(getText(browserPage, 'You’re on the list')).toBeVisible();
  });

  await test.step('the issue arrives as a PDF', async () => {
    await publishIssue(backend, circleId);
    const { subject, attachments } = await waitForMail(email, 1);
    expect(subject).toBe('Home Times, No. 1');
    expect(readCompactText(attachments[0].content)).toContain('theyatethetulips');
    await expect(getButton(page, /^Ruth.*No\. 1 sent$/)).toBeVisible(POLL_OPTIONS);
  });

  await test.step('the mail client unsubscribes with one request', async () => {
    const list = (await waitForMail(email, 1)).headers.get('list');
    expect(list['unsubscribe-post'].name).toBe('List-Unsubscribe=One-Click');
    const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    await fetch(list.unsubscribe.url, { method: 'POST', body });
    await expect(getText(page, 'No app? No problem')).toBeVisible(POLL_OPTIONS);
  });

  await test.step('the next issue reaches only another reader', async () => {
    // Readers are served in the order of confirmation, so this mail would follow a wrong one.
    await writeReader(backend, circle, { email: controlEmail });
    await publishIssue(backend, circleId);
    await waitForMail(controlEmail, 0);
    expect(await listMails(email)).toHaveLength(2);
  });
});

test('lets a member order and remove their own copy', async ({ openApp, backend }) => {
  const circle = await createWeeklyCircle(backend);
  const page = await openApp(await createTestMember(backend, circle.circleId));
  await openEmailReaders(page);

  await getButton(page, 'Email me the paper').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(createEmailAddress());
  await getButton(page, 'Send confirmation').click();
  await getButton(page, /^Ben.*own copy/).click();
  await getButton(page, 'Remove from the list').click();
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'No app? No problem')).toBeVisible();
});

test('keeps the form and names the cause when the address is on the list', async ({
  openApp,
  backend,
}) => {
  const circle = await createWeeklyCircle(backend);
  await writeReader(backend, circle);
  const page = await openApp(circle.editorId);
  await openEmailReaders(page);

  await getButton(page, 'Add a reader').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Granny');
  await page.getByRole('textbox', { name: 'Email address' }).fill('Ruth@example.com');
  await getButton(page, 'Send confirmation').click();

  await expect(getText(page, 'This reader is already on the list.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Granny');
});
