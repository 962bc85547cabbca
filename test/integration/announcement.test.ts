import { logger } from 'firebase-functions/logger';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishOpenIssue } from '../support/publication';

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(() => jest.restoreAllMocks());

describe('the announcement', () => {
  it('pushes to every member without post text', async () => {
    const { circleId, issueId, editorId } = await createTestCircle(backend);
    const memberId = await createTestMember(backend, circleId);
    await createTestPost(backend, circleId, editorId);

    await publishOpenIssue(backend, circleId);

    expect(backend.services.pushService.sentPushes).toEqual([
      {
        userIds: expect.arrayContaining([editorId, memberId]),
        title: 'Home Times',
        body: 'Issue No. 1 is out. Enjoy your paper!',
        data: { kind: 'issuePublished', circleId, issueId },
        collapseId: issueId,
        isSilent: false,
      },
    ]);
  });

  it.each([
    ['has the kind serious', { kind: 'serious' }],
    ['matches the word check', { body: 'Uncle Peter died on Tuesday.' }],
  ])('omits the greeting when a post %s', async (_title, fields) => {
    const { circleId, editorId } = await createTestCircle(backend);
    await createTestPost(backend, circleId, editorId, fields);

    await publishOpenIssue(backend, circleId);

    expect(backend.services.pushService.sentPushes).toMatchObject([
      { body: 'Issue No. 1 is out.' },
    ]);
  });

  it('enqueues the PDF although the push fails', async () => {
    const { circleId, issueId } = await createTestCircle(backend);
    jest.spyOn(logger, 'error').mockImplementation();
    jest.spyOn(backend.services.pushService, 'send').mockRejectedValue(new Error('Unavailable'));

    await publishOpenIssue(backend, circleId);

    expect(backend.services.taskQueue.pendingTasks).toEqual([
      expect.objectContaining({ name: 'resendPush' }),
      { name: 'buildIssuePdf', payload: { issueId } },
    ]);
  });

  it('completes although the PDF cannot be enqueued', async () => {
    const { circleId } = await createTestCircle(backend);
    jest.spyOn(logger, 'error').mockImplementation();
    jest.spyOn(backend.services.taskQueue, 'enqueue').mockRejectedValue(new Error('Unavailable'));

    expect((await publishOpenIssue(backend, circleId)).number).toBe(1);
  });
});
