import { reportItemContract } from '@inkfold/core/contracts/removal';

import { createTestMember } from '../support/documents';
import { readCompactText } from '../support/pdf';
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
import { readSharedFile } from './support/reading';

const STORIES = ORDINARY_WEEKS.en.slice(0, 1);
const ANSWER_TEXT = 'Anything but my brother.';

/** Publishes an issue that prints `ANSWER_TEXT`, and adds the member `reporterId`. */
async function publishAnswer(backend) {
  const circle = await createCircleWithStories(backend, STORIES);
  const { circleId, memberId } = circle;
  const reporterId = await createTestMember(backend, circleId, { displayName: 'Ilse' });
  const { questionId } = await setWeeklyTopics(backend, circle);
  const answerId = await writeAnswer(backend, {
    circleId,
    questionId,
    userId: memberId,
    text: ANSWER_TEXT,
  });
  await publishIssue(backend, circleId);
  return { ...circle, answerId, reporterId };
}

async function createReportedAnswer(backend) {
  const circle = await publishAnswer(backend);
  await backend.call(reportItemContract, circle.reporterId, {
    circleId: circle.circleId,
    targetType: 'answer',
    targetId: circle.answerId,
    reason: 'Hurtful',
  });
  return circle;
}

async function reportFirstAnswer(page) {
  await getButton(page, 'Read now').click();
  await turnToElement(page, getRegion(page, 'answer'));
  await getRegion(page, 'answer').click();
  await getButton(page, 'Report').click();
  await getButton(page, 'Hurtful').click();
  await getButton(page, 'Report and hide').click();
}

async function openNewsroomWithTopics({ openApp, backend }) {
  const circle = await createCircleWithStories(backend, []);
  await setWeeklyTopics(backend, circle);
  const page = await openApp(circle.memberId);
  await openTab(page, 'Newsroom');
  await page.getByRole('radio', { name: 'At the coast' }).waitFor();
  return { circleId: circle.circleId, page };
}

test('issue 2 prints a letter on a post of issue 1', async ({ openApp, backend }) => {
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

test('a reported answer is hidden at once for the reporter', async ({ openApp, backend }) => {
  const { reporterId } = await publishAnswer(backend);
  const page = await openApp(reporterId);

  await reportFirstAnswer(page);

  await expect(page.getByLabel(ANSWER_TEXT)).toHaveCount(0);
});

test('the PDF that a reporter shares omits the answer', async ({ openApp, backend }) => {
  const { reporterId } = await publishAnswer(backend);
  const page = await openApp(reporterId);
  await reportFirstAnswer(page);

  await getButton(page, 'PDF').click();
  await getButton(page, /^Share the paper/).click();

  const text = readCompactText((await readSharedFile(page)).bytes);
  expect(text).toContain('sudoku');
  expect(text).not.toContain('mybrother');
});

test('a report appears in the open app of the editor', async ({ openApp, backend }) => {
  const { editorId, reporterId } = await publishAnswer(backend);
  const editorPage = await openApp(editorId);
  await getButton(editorPage, 'Read now').waitFor();

  await reportFirstAnswer(await openApp(reporterId));

  await expect(getButton(editorPage, 'A report needs your decision')).toBeVisible();
});

test('a report sends a push to the editor', async ({ openApp, backend }) => {
  const { editorId, reporterId } = await publishAnswer(backend);

  await reportFirstAnswer(await openApp(reporterId));

  await expect
    .poll(async () => (await listPushes(editorId)).map(({ data }) => data.kind))
    .toContain('report');
});

test('a reported answer is hidden on a second phone of the reporter', async ({
  openApp,
  backend,
}) => {
  const { reporterId } = await createReportedAnswer(backend);
  const page = await openApp(reporterId);

  await getButton(page, 'Read now').click();
  await turnToElement(page, page.getByLabel('This contribution is hidden for you.').first());

  await expect(page.getByLabel(ANSWER_TEXT)).toHaveCount(0);
});

test('the reports queue shows the editor the text of a reported answer', async ({
  openApp,
  backend,
}) => {
  const { editorId } = await createReportedAnswer(backend);
  const page = await openApp(editorId);

  await openTab(page, 'Newsroom');
  await getButton(page, /settings/i).click();
  await getButton(page, /^Reports/).click();
  await getButton(page, /^Answer, Anything but my brother.*Hurtful/).click();

  await expect(getText(page, ANSWER_TEXT)).toBeVisible();
});

test('an answer that was sent offline before a restart is printed', async ({
  openApp,
  backend,
}) => {
  const { circleId, page } = await openNewsroomWithTopics({ openApp, backend });
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Your answer' }).fill('A lighthouse keeper.');
  await getButton(page, 'Send answer').click();
  await getButton(page, 'Edit answer').waitFor();

  await page.reload();
  await openTab(page, 'Newsroom');
  await setOffline(page, false);
  await expect.poll(() => listCircleDocuments(backend, 'answers', circleId)).toHaveLength(1);
  const content = await readContent(backend, await publishIssue(backend, circleId));

  expect(content.weeklyQuestion.answers).toMatchObject([{ text: 'A lighthouse keeper.' }]);
});

test('a vote that was changed offline before a restart is printed', async ({
  openApp,
  backend,
}) => {
  const { circleId, page } = await openNewsroomWithTopics({ openApp, backend });
  await page.getByRole('radio', { name: 'At the coast' }).click();
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'In the mountains' }).click();
  await page.getByRole('radio', { name: 'In the mountains', checked: true }).waitFor();

  await page.reload();
  await openTab(page, 'Newsroom');
  await setOffline(page, false);
  await expect
    .poll(() => listCircleDocuments(backend, 'votes', circleId))
    .toMatchObject([{ optionIndex: 2 }]);
  const content = await readContent(backend, await publishIssue(backend, circleId));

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
