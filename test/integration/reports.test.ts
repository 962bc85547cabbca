import { setMemberRoleContract } from '@inkfold/core/contracts/members';
import {
  listReportsContract,
  removeItemContract,
  reportItemContract,
  resolveReportContract,
} from '@inkfold/core/contracts/removal';

import { readFields } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { createRemovalScenario, publishWithoutPdf, readIssue } from '../support/removalScenario';

let backend;
let scenario;

beforeEach(async () => {
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  backend.services.pushService.sentPushes.length = 0;
});

async function sendReport(userId, fields = {}) {
  const { circleId } = scenario;
  const request = { circleId, targetType: 'post', targetId: 'markedPost', reason: ' Rude ' };
  return (await backend.call(reportItemContract, userId, { ...request, ...fields })).reportId;
}

function resolveReport(userId, reportId, status, circleId = scenario.circleId) {
  return backend.call(resolveReportContract, userId, { circleId, reportId, status });
}

async function listReports() {
  const { docs } = await backend.services.firestore.collection('reports').get();
  return docs.map((report) => report.data());
}

async function listReportStatuses() {
  return (await listReports()).map(({ status }) => status);
}

async function listQueue(userId, status = 'open') {
  const request = { circleId: scenario.circleId, status };
  return (await backend.call(listReportsContract, userId, request)).items;
}

function appointCoEditor(memberId) {
  const { circleId, editorId } = scenario;
  return backend.call(setMemberRoleContract, editorId, { circleId, memberId, role: 'coEditor' });
}

async function readReportRevision(userId) {
  return (await readFields(backend, `users/${userId}`)).reportRevision;
}

describe('listReports', () => {
  it('names the item and its author, and no reporter', async () => {
    const { circleId, issueId, editorId, readerId } = scenario;
    const reportId = await sendReport(readerId);

    expect(await listQueue(editorId)).toEqual([
      {
        circleId,
        issueId,
        targetType: 'post',
        targetId: 'markedPost',
        status: 'open',
        reportId,
        reportedAt: backend.now,
        reportCount: 1,
        reasons: ['Rude'],
        title: 'Zanzibar Adventure',
        authorName: 'Quetzal',
      },
    ]);
  });

  it('returns no text of a removed item', async () => {
    await resolveReport(scenario.editorId, await sendReport(scenario.readerId), 'removed');

    expect(await listQueue(scenario.editorId, 'removed')).toMatchObject([
      { title: '', authorName: '' },
    ]);
  });

  it.each(['kept', 'removed'])('has a new reportRevision after the decision %s', async (status) => {
    await resolveReport(scenario.editorId, await sendReport(scenario.readerId), status);

    expect(await readReportRevision(scenario.editorId)).toBe(2);
  });
});

describe("a report on a co-editor's post", () => {
  let reportId;
  beforeEach(async () => {
    await appointCoEditor(scenario.authorId);
    reportId = await sendReport(scenario.readerId);
  });

  it('is pushed to the other editor only', () => {
    const { sentPushes } = backend.services.pushService;

    expect(sentPushes.flatMap(({ userIds }) => userIds)).toEqual([scenario.editorId]);
  });

  it("leaves the author's user document unchanged", async () => {
    expect(await readReportRevision(scenario.authorId)).toBeUndefined();
  });

  it('is not listed for the author', async () => {
    expect(await listQueue(scenario.authorId)).toEqual([]);
  });

  it('is not listed for the author after the decision', async () => {
    await resolveReport(scenario.editorId, reportId, 'kept');

    expect(await listQueue(scenario.authorId, 'kept')).toEqual([]);
  });

  it('rejects a decision by the author with notFound', async () => {
    await expect(resolveReport(scenario.authorId, reportId, 'kept')).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe("a report on the only editor's post", () => {
  let reportId;
  beforeEach(async () => {
    reportId = await sendReport(scenario.readerId, { targetId: 'post0' });
  });

  it('is listed for that editor', async () => {
    expect(await listQueue(scenario.editorId)).toMatchObject([{ reportId }]);
  });

  it('passes to a co-editor who is appointed later', async () => {
    await appointCoEditor(scenario.authorId);

    expect(await listQueue(scenario.editorId)).toEqual([]);
    expect(await listQueue(scenario.authorId)).toMatchObject([{ reportId }]);
  });
});

it('removes all posts of a picture story with one of them', async () => {
  const { circleId, authorId } = scenario;
  for (const id of ['first', 'second']) {
    await createTestPost(backend, circleId, authorId, { id, seriesId: 'first' });
  }
  await publishWithoutPdf(backend, circleId);

  const request = { circleId, targetType: 'post', targetId: 'first' };
  await backend.call(removeItemContract, authorId, request);

  expect(await readFields(backend, 'posts/second')).toMatchObject({ status: 'hidden' });
});

describe('reportItem', () => {
  it('queues an open report on an answer', async () => {
    const { circleId, issueId, readerId, authorId } = scenario;
    const target = { targetType: 'answer', targetId: `weekly_${authorId}` };
    await sendReport(readerId, target);
    expect(await listReports()).toMatchObject([
      { ...target, circleId, issueId, reporterId: readerId, reason: 'Rude', status: 'open' },
    ]);
  });

  it('pushes to the editor and the co-editors', async () => {
    const { circleId, editorId, readerId } = scenario;
    const coEditorId = await createTestMember(backend, circleId, { role: 'coEditor' });
    await sendReport(readerId);
    const [push] = backend.services.pushService.sentPushes;
    expect(push.data).toEqual({ kind: 'report', circleId });
    expect(push.userIds.sort()).toEqual([editorId, coEditorId].sort());
  });

  it('creates one report and one push when the call is repeated', async () => {
    await sendReport(scenario.readerId);
    await sendReport(scenario.readerId);
    expect(await listReports()).toHaveLength(1);
    expect(backend.services.pushService.sentPushes).toHaveLength(1);
  });

  it('does not queue a report on an item that is already removed', async () => {
    await resolveReport(scenario.editorId, await sendReport(scenario.editorId), 'removed');
    await sendReport(scenario.readerId);
    expect(await listReportStatuses()).toEqual(['removed', 'removed']);
  });

  it('rejects an unpublished post with notFound', async () => {
    const targetId = await createTestPost(backend, scenario.circleId, scenario.authorId);
    await expect(sendReport(scenario.readerId, { targetId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('rejects a post of another circle with notFound', async () => {
    const { circleId, editorId } = await createTestCircle(backend);
    await expect(sendReport(editorId, { circleId })).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('resolveReport', () => {
  it.each([
    ['kept', false],
    ['removed', true],
  ])('with status %s leaves the story with isRemoved %s', async (status, expectedIsRemoved) => {
    await resolveReport(scenario.editorId, await sendReport(scenario.readerId), status);
    const { content } = await readIssue(backend, scenario.issueId);
    expect(content.lead).toMatchObject({ id: 'markedPost', isRemoved: expectedIsRemoved });
  });

  it.each(['kept', 'removed'])('sets status %s on every report of the item', async (status) => {
    await sendReport(scenario.editorId);
    await resolveReport(scenario.editorId, await sendReport(scenario.readerId), status);
    expect(await listReportStatuses()).toEqual([status, status]);
  });

  it('does not turn a removed report into a kept one', async () => {
    const reportId = await sendReport(scenario.readerId);
    await resolveReport(scenario.editorId, reportId, 'removed');
    await resolveReport(scenario.editorId, reportId, 'kept');
    expect(await listReportStatuses()).toEqual(['removed']);
  });

  it('rejects the reported author with editorRequired', async () => {
    const reportId = await sendReport(scenario.readerId);
    await expect(resolveReport(scenario.authorId, reportId, 'kept')).rejects.toMatchObject({
      code: 'editorRequired',
    });
  });

  it('rejects the editor of another circle with notFound', async () => {
    const reportId = await sendReport(scenario.readerId);
    const { circleId, editorId } = await createTestCircle(backend);
    await expect(resolveReport(editorId, reportId, 'kept', circleId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
