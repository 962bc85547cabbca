import { reportItemContract, resolveReportContract } from '@inkfold/core/contracts/removal';
import { DAY_MS } from '@inkfold/core/time/durations';

import { readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestMember } from '../support/documents';
import { createRemovalScenario, POST_MARKER, readIssue } from '../support/removalScenario';
import { servePages } from '../support/servePages';

const EDITOR_POST_ID = 'post0';
const CONFIRMED_POST = { method: 'POST', body: new URLSearchParams({ isConfirmed: 'on' }) };

let backend, scenario, server;
beforeEach(async () => {
  backend = await createTestBackend();
  server = await servePages(backend);
  scenario = await createRemovalScenario(backend);
});
afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

function reportPost(fields) {
  const item = { circleId: scenario.circleId, targetType: 'post', targetId: 'markedPost' };
  return backend.call(reportItemContract, scenario.readerId, {
    ...item,
    reason: '<b>Rude',
    ...fields,
  });
}

async function listMails() {
  await backend.runTasks();
  return backend.services.mailer.sentMails;
}

async function getReviewUrl(fields = { isForOperator: true }) {
  await reportPost(fields);
  return /http\S+/.exec((await listMails())[0].text)[0];
}

async function readIssueJson() {
  return JSON.stringify((await readIssue(backend, scenario.issueId)).content);
}

describe('the mail', () => {
  it('is not sent for an ordinary report', async () => {
    await reportPost();

    expect(await listMails()).toEqual([]);
  });

  it('goes to the reports address once for a repeated call with isForOperator', async () => {
    await reportPost({ isForOperator: true });
    await reportPost({ isForOperator: true });

    expect((await listMails()).map(({ to }) => to)).toEqual(['reports@inkfold.example']);
  });

  it('is sent for an item of the sole editor', async () => {
    await reportPost({ targetId: EDITOR_POST_ID });

    expect(await listMails()).toHaveLength(1);
  });

  it('is not sent for an item of an editor who has a co-editor', async () => {
    await createTestMember(backend, scenario.circleId, { role: 'coEditor' });

    await reportPost({ targetId: EDITOR_POST_ID });

    expect(await listMails()).toEqual([]);
  });

  it('holds neither the item nor the reason', async () => {
    await reportPost({ isForOperator: true });

    expect(JSON.stringify(await listMails())).not.toMatch(/Zanzibar|Quetzal|Rude/);
  });

  it('is sent by the retry of a call whose enqueue failed', async () => {
    jest.spyOn(backend.services.taskQueue, 'enqueue').mockRejectedValueOnce(new Error('503'));
    await expect(reportPost({ isForOperator: true })).rejects.toThrow('503');

    await reportPost({ isForOperator: true });

    expect(await listMails()).toHaveLength(1);
  });

  it('is sent by the retry of a task whose delivery failed', async () => {
    jest.spyOn(backend.services.mailer, 'send').mockRejectedValueOnce(new Error('421'));
    await reportPost({ isForOperator: true });
    await expect(backend.runTasks()).rejects.toThrow('Mailer.send failed');

    expect(await listMails()).toHaveLength(1);
  });
});

describe('the review page', () => {
  it('shows the item, and the reason as text', async () => {
    const page = await (await fetch(await getReviewUrl())).text();

    expect(page).toContain(`${POST_MARKER} Adventure`);
    expect(page).toContain('&#60;b&#62;Rude');
  });

  it('serves the item’s photo', async () => {
    const response = await fetch(`${await getReviewUrl()}/photo/0`);

    expect(await response.text()).toContain(POST_MARKER);
  });

  it('opens after the sole editor has kept the item', async () => {
    const { circleId, editorId } = scenario;
    const url = await getReviewUrl({ targetId: EDITOR_POST_ID });
    const { reportId } = await reportPost({ targetId: EDITOR_POST_ID });

    await backend.call(resolveReportContract, editorId, { circleId, reportId, status: 'kept' });

    expect(await (await fetch(url)).text()).toContain('Garden Party');
  });

  it('does not open with another signature', async () => {
    const url = (await getReviewUrl()).replace(/\.\w+$/, `.${'0'.repeat(32)}`);

    expect((await fetch(url)).status).toBe(404);
  });

  it('does not open after 30 days', async () => {
    const url = await getReviewUrl();
    backend.now += 30 * DAY_MS;

    expect((await fetch(url)).status).toBe(404);
  });

  it('does not open after a decision', async () => {
    const url = await getReviewUrl();
    await fetch(`${url}/dismiss`, { method: 'POST' });

    expect((await fetch(url)).status).toBe(404);
  });
});

describe('a decision', () => {
  it.each([
    ['POST', 'dismiss'],
    ['GET', 'remove'],
  ])('keeps the item for %s %s', async (method, decision) => {
    await fetch(`${await getReviewUrl()}/${decision}`, { method });

    expect(await readIssueJson()).toContain(POST_MARKER);
  });

  it.each(['remove', 'expel'])('is refused for %s without isConfirmed', async (decision) => {
    const response = await fetch(`${await getReviewUrl()}/${decision}`, { method: 'POST' });

    expect(response.status).toBe(400);
    expect(await readIssueJson()).toContain(POST_MARKER);
  });

  it('removes the item for remove', async () => {
    await fetch(`${await getReviewUrl()}/remove`, CONFIRMED_POST);

    expect(await readIssueJson()).not.toContain(POST_MARKER);
  });

  it('pushes to the author for expel', async () => {
    await fetch(`${await getReviewUrl({ targetId: EDITOR_POST_ID })}/expel`, CONFIRMED_POST);

    expect(backend.services.pushService.sentPushes).toContainEqual(
      expect.objectContaining({
        userIds: [scenario.editorId],
        data: { kind: 'membershipEnded', circleId: scenario.circleId },
      }),
    );
  });

  it('replaces a sole editor, who cannot rejoin, for expel', async () => {
    const { circleId, editorId } = scenario;

    await fetch(`${await getReviewUrl({ targetId: EDITOR_POST_ID })}/expel`, CONFIRMED_POST);

    const editors = await backend.services.db.memberships.where('role', '==', 'editor').get();
    expect(editors.docs.map((editor) => editor.get('userId') === editorId)).toEqual([false]);
    expect(await readFields(backend, `blockedMembers/${circleId}_${editorId}`)).toMatchObject({
      userId: editorId,
    });
  });
});
