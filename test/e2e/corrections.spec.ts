import { reportItemContract, resolveReportContract } from '@inkfold/core/contracts/removal';

import { readCompactText } from '../support/pdf';
import { createTestImage } from '../support/photos';
import { readData } from '../support/publication';
import { getButton, getText, openTab, publishIssue, setOffline } from './support/actions';
import { choosePortrait, getField, openCorrection, openPortrait } from './support/corrections';
import { expect, test } from './support/fixtures';
import { loseNextResponse } from './support/network';
import { createCircleWithStories } from './support/participation';
import { getPageCounter, readSharedFile } from './support/reading';

const STORY = { headline: 'Service at Eleven', body: 'We meet at the chapel on Friday.' };
const NEW_HEADLINE = 'Service at Two';

async function publishStory(backend) {
  const circle = await createCircleWithStories(backend, [STORY]);
  await publishIssue(backend, circle.circleId);
  return { ...circle, postId: circle.postIds[0] };
}

async function sendHeadline(page) {
  await getField(page, 'Headline').fill(NEW_HEADLINE);
  await getButton(page, 'Publish correction').click();
}

async function openReader(page) {
  await getButton(page, 'Read now').click();
  await expect(getPageCounter(page)).toBeVisible();
}

function getParagraph(page, text) {
  return page.getByTestId('paper-page-1').getByLabel(text, { exact: true });
}

function pollHeadline(backend, postId) {
  return expect.poll(async () => (await readData(backend, `posts/${postId}`)).headline);
}

function reportStory(backend, { circleId, editorId, postId }) {
  return backend.call(reportItemContract, editorId, {
    circleId,
    targetType: 'post',
    targetId: postId,
    reason: '',
  });
}

test('a correction reaches the open reader of another member, with its note', async ({
  openApp,
  backend,
}) => {
  const { editorId, memberId } = await publishStory(backend);
  const readerPage = await openApp(editorId);
  await openReader(readerPage);
  const authorPage = await openApp(memberId);
  await openCorrection(authorPage);

  await sendHeadline(authorPage);

  await expect(getParagraph(readerPage, NEW_HEADLINE).first()).toBeAttached();
  await expect(getParagraph(readerPage, 'Corrected').first()).toBeAttached();
  await expect(readerPage.getByLabel(STORY.headline)).toHaveCount(0);
});

test('the PDF that the author shares has only the new text', async ({ openApp, backend }) => {
  const page = await openApp((await publishStory(backend)).memberId);
  await openCorrection(page);
  await sendHeadline(page);
  await expect(getText(page, 'Your post is corrected')).toBeVisible();

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  const text = readCompactText((await readSharedFile(page)).bytes);
  expect(text).toContain('serviceattwo');
  expect(text).not.toContain('eleven');
});

test('a correction that is made offline is sent after a restart', async ({ openApp, backend }) => {
  const { memberId, postId } = await publishStory(backend);
  const page = await openApp(memberId);
  await openCorrection(page);
  await setOffline(page, true);
  await sendHeadline(page);
  await expect(getText(page, /^Saved on this phone/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Newsroom');
  await expect(getText(page, 'Correction not sent yet')).toBeVisible();

  await setOffline(page, false);

  await pollHeadline(backend, postId).toBe(NEW_HEADLINE);
});

test('a correction whose response is lost makes one revision', async ({ openApp, backend }) => {
  const { memberId, issueId } = await publishStory(backend);
  const page = await openApp(memberId);
  await openCorrection(page);
  await loseNextResponse(page, 'correctPost');

  await sendHeadline(page);

  await expect(getText(page, 'Your post is corrected')).toBeVisible();
  expect((await readData(backend, `issues/${issueId}`)).revision).toBe(2);
});

test('a reported post is corrected only once the report is decided', async ({
  openApp,
  backend,
}) => {
  const circle = await publishStory(backend);
  const { circleId, editorId, memberId, postId } = circle;
  const { reportId } = await reportStory(backend, circle);
  const page = await openApp(memberId);
  await openCorrection(page);
  await sendHeadline(page);
  await expect(getText(page, /^This post was reported/)).toBeVisible();

  await backend.call(resolveReportContract, editorId, { circleId, reportId, status: 'kept' });
  await getButton(page, 'Publish correction').click();

  await pollHeadline(backend, postId).toBe(NEW_HEADLINE);
});

test('a corrected post stays hidden for its reporter', async ({ openApp, backend }) => {
  const circle = await publishStory(backend);
  const { circleId, editorId, memberId } = circle;
  const { reportId } = await reportStory(backend, circle);
  await backend.call(resolveReportContract, editorId, { circleId, reportId, status: 'kept' });
  const authorPage = await openApp(memberId);
  await openCorrection(authorPage);
  await sendHeadline(authorPage);
  await expect(getText(authorPage, 'Your post is corrected')).toBeVisible();
  const page = await openApp(editorId);

  await openReader(page);

  await expect(page.getByLabel('This post is hidden for you.').first()).toBeAttached();
  await expect(page.getByLabel(NEW_HEADLINE)).toHaveCount(0);
});

test('a portrait prints in the next issue, and leaves it when it is removed', async ({
  openApp,
  backend,
}) => {
  const { circleId, editorId, memberId } = await createCircleWithStories(backend, [STORY]);
  const authorPage = await openApp(memberId);
  await openPortrait(authorPage);
  await choosePortrait(authorPage, await createTestImage().jpeg().toBuffer());
  await expect(getText(authorPage, 'Portrait saved')).toBeVisible();
  await publishIssue(backend, circleId);
  const readerPage = await openApp(editorId);
  await expect(readerPage.getByTestId('portrait')).toBeVisible();
  await openReader(readerPage);
  await expect(readerPage.getByTestId('paper-photo')).toHaveCount(1);

  await getButton(authorPage, 'Remove portrait').click();
  await getButton(authorPage, 'Remove').click();

  await expect(readerPage.getByTestId('paper-photo')).toHaveCount(0);
});
