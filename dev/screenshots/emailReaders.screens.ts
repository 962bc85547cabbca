import { createEmailAddress, getButton, getText } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { openEmailReaders, waitForMail } from '../../test/e2e/support/mails';
import { arrangeIssues, WEEKLY_POSTS } from '../../test/e2e/support/reading';
import { createWeeklyCircle } from '../../test/e2e/support/schedule';
import { addReader, getFirstLink, writeReader } from '../../test/support/emailReaders';
import { readCircle } from '../../test/support/publication';
import { callDevFunction } from '../callDevFunction';
import { captureScreen } from './captureScreen';

const DOCUMENT_VARIANTS = {
  light: { language: 'en', viewport: { width: 640, height: 700 } },
  'german-small-dark': {
    language: 'de',
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  },
};

function getDelivery(status) {
  return { issueId: 'issue', issueNumber: 12, status, attemptCount: 1 };
}

test('readers by email', async ({ openApp, backend }) => {
  const circle = await createWeeklyCircle(backend);
  const page = await openApp(circle.editorId);
  await openEmailReaders(page);
  await getText(page, 'No app? No problem').waitFor();
  await captureScreen(page, 'email-readers-empty');

  await getButton(page, 'Add a reader').click();
  await captureScreen(page, 'email-readers-form');
  await getButton(page, 'Back').last().click();

  const careHome = { name: 'Linden Court Care Home', email: 'reception@linden-court.example' };
  await writeReader(backend, circle, { name: 'Grandma Ruth', delivery: getDelivery('sent') });
  await writeReader(backend, circle, { ...careHome, delivery: getDelivery('failed') });
  await writeReader(backend, circle, {
    email: 'anna@example.com',
    isOwnCopy: true,
    confirmedAt: null,
  });
  await getButton(page, /^Anna.*Waiting/).waitFor();
  await captureScreen(page, 'email-readers-list');

  await getButton(page, /^Linden Court/).click();
  await getButton(page, 'Try again now').waitFor();
  await captureScreen(page, 'email-readers-sheet');
});

for (const [variant, { language, ...options }] of Object.entries(DOCUMENT_VARIANTS)) {
  test(`mails and pages for readers, ${variant}`, async ({ openApp, backend }) => {
    const circle = await arrangeIssues(backend, WEEKLY_POSTS.slice(-1), { language });
    backend.now = null;
    await addReader(backend, circle, { email: createEmailAddress() });
    const [confirmationMail] = backend.services.mailer.sentMails;
    const path = getFirstLink(confirmationMail);
    const page = await openApp(null, { ...options, path, locale: language });
    const captureDocument = (name) =>
      page.screenshot({ path: `screenshots/${name}.${variant}.png`, fullPage: true });

    await captureDocument('reader-page-confirm');
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    await captureDocument('reader-page-large-text');
    await page.getByRole('button').first().click();
    await page.getByRole('link').waitFor();
    await captureDocument('reader-page-confirmed');
    await page.getByRole('link').click();
    await page.getByRole('button').click();
    await page.locator('form[action$=allow]').waitFor();
    await captureDocument('reader-page-unsubscribed');

    const { latestIssue } = await readCircle(backend, circle.circleId);
    const email = createEmailAddress();
    await writeReader(backend, circle, {
      email,
      delivery: { ...getDelivery('sending'), issueId: latestIssue.id },
      deliveryDueAt: new Date(),
    });
    await callDevFunction('runScheduler');
    const issueMail = await waitForMail(email, 0);
    await page.goto('about:blank');
    await page.setContent(confirmationMail.html);
    await captureDocument('mail-confirmation');
    await page.setContent(issueMail.html);
    await captureDocument('mail-issue');
  });
}
