import { createTestMember } from '../support/documents';
import { readContent } from '../support/publication';
import { ORDINARY_WEEKS } from '../support/puzzleStories';
import {
  getButton,
  getText,
  listPushes,
  openTab,
  publishIssue,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCircleWithStories,
  getRegion,
  listCircleDocuments,
  setWeeklyTopics,
  turnToElement,
  writeAnswer,
} from './support/participation';

const STORIES = ORDINARY_WEEKS.en.slice(0, 1);

test('acceptance 5: issue 2 prints a letter on a post of issue 1', async ({ openApp, backend }) => {
  const letter = 'The sheep have right of way.';
  const { circleId, editorId } = await createCircleWithStories(backend, STORIES);
  await publishIssue(backend, circleId);
  const page = await openApp(editorId);

  await getButton(page, 'Read now').click();
  await getRegion(page, 'post').click();
  await getButton(page, 'Write a letter to the editor, Appears in No. 2').click();
  await page.getByRole('textbox', { name: 'Your letter' }).fill(letter);
  await getButton(page, 'Send letter').click();
  await getText(page, 'Appears in No. 2').waitFor();
  await publishIssue(backend, circleId);
  await page.reload();
  await getButton(page, 'Read now').click();
  await turnToElement(page, getRegion(page, 'letter'));

  await expect(page.getByRole('heading', { name: /letters to the editor/i })).toBeVisible();
  await expect(page.getByLabel(letter).first()).toBeInViewport();
});

test('acceptance 6: a reported answer is hidden for the reporter and reaches the editor', async ({
  openApp,
  backend,
}) => {
  const text = 'Anything but my brother.';
  const circle = await createCircleWithStories(backend, STORIES);
  const { circleId, editorId, memberId } = circle;
  const reporterId = await createTestMember(backend, circleId, { displayName: 'Ilse' });
  const { questionId } = await setWeeklyTopics(backend, circle);
  await writeAnswer(backend, { circleId, questionId, userId: memberId, text });
  await publishIssue(backend, circleId);
  const page = await openApp(reporterId);
  const getRemovedNote = (phone) => phone.getByLabel('This contribution was removed.').first();

  await getButton(page, 'Read now').click();
  await turnToElement(page, getRegion(page, 'answer'));
  await getRegion(page, 'answer').click();
  await getButton(page, 'Report').click();
  await getButton(page, 'Hurtful').click();
  await getButton(page, 'Report and hide').click();

  await expect(page.getByLabel(text)).toHaveCount(0);
  await expect
    .poll(async () => (await listPushes(editorId)).map(({ data }) => data.kind))
    .toContain('report');

  const secondPhone = await openApp(reporterId);
  await getButton(secondPhone, 'Read now').click();
  await turnToElement(secondPhone, getRemovedNote(secondPhone));
  await expect(secondPhone.getByLabel(text)).toHaveCount(0);

  const editorPage = await openApp(editorId);
  await openTab(editorPage, 'Newsroom');
  await getButton(editorPage, /settings/i).click();
  await getButton(editorPage, /^Reports/).click();
  await getButton(editorPage, /^Answer, Hurtful/).click();
  await expect(getText(editorPage, text)).toBeVisible();
});

test('an answer and a changed vote made offline are printed after a restart', async ({
  openApp,
  backend,
}) => {
  const circle = await createCircleWithStories(backend, []);
  const { circleId, memberId } = circle;
  await setWeeklyTopics(backend, circle);
  const page = await openApp(memberId);
  await openTab(page, 'Newsroom');
  await page.getByRole('radio', { name: 'At the coast' }).click();

  await setOffline(page, true);
  await page.getByRole('radio', { name: 'In the mountains' }).click();
  await page.getByRole('textbox', { name: 'Your answer' }).fill('A lighthouse keeper.');
  await getButton(page, 'Send answer').click();
  await getButton(page, 'Edit answer').waitFor();
  await page.reload();
  await setOffline(page, false);
  await expect.poll(() => listCircleDocuments(backend, 'answers', circleId)).toHaveLength(1);
  const content = await readContent(backend, await publishIssue(backend, circleId));

  expect(content.weeklyQuestion.answers).toMatchObject([{ text: 'A lighthouse keeper.' }]);
  expect(content.poll.options.map(({ voteCount }) => voteCount)).toEqual([0, 0, 1]);
});

test('an editor answers a printed question for the board', async ({ openApp, backend }) => {
  const { circleId, editorId, memberId } = await createCircleWithStories(backend, [], {
    kind: 'club',
  });
  const memberPage = await openApp(memberId);
  await openTab(memberPage, 'Newsroom');
  await memberPage.getByRole('textbox', { name: 'Your question' }).fill('When do we get lights?');
  await getButton(memberPage, 'Send question').click();
  await getText(memberPage, 'Appears in No. 1').waitFor();
  await publishIssue(backend, circleId);

  const page = await openApp(editorId);
  await openTab(page, 'Newsroom');
  await getText(page, 'When do we get lights?').waitFor();
  await page.getByRole('textbox', { name: 'Your answer' }).last().fill('In March.');
  await getButton(page, 'Send answer').click();
  await getText(page, 'Appears in No. 2').waitFor();
  const content = await readContent(backend, await publishIssue(backend, circleId));

  expect(content.leadershipQuestions).toMatchObject([
    { text: 'When do we get lights?', answers: [{ text: 'In March.' }] },
  ]);
});

test('an editor removes a birthday that a member added', async ({ openApp, backend }) => {
  const { circleId, editorId, memberId } = await createCircleWithStories(backend, []);
  const [memberPage, editorPage] = [await openApp(memberId), await openApp(editorId)];
  for (const page of [memberPage, editorPage]) {
    await openTab(page, 'Newsroom');
    await getButton(page, /^Birthdays and dates/).click();
  }

  await getButton(memberPage, 'Add a date').click();
  await memberPage.getByRole('textbox', { name: 'Whose birthday?' }).fill('Aunt Edith');
  await getButton(memberPage, /^Date of birth/).click();
  await memberPage.getByTestId('date-time-picker').fill('1938-07-04');
  await getButton(memberPage, 'Done').click();
  await getButton(memberPage, 'Save').click();
  await expect
    .poll(() => listCircleDocuments(backend, 'events', circleId))
    .toMatchObject([{ kind: 'birthday', title: 'Aunt Edith', date: '1938-07-04' }]);
  await getButton(editorPage, 'Delete Aunt Edith').click();
  await getButton(editorPage, 'Delete').click();

  await expect(getText(memberPage, 'Never miss a birthday')).toBeVisible();
});
