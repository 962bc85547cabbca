import { inspect } from 'node:util';

import { requestSignInCodeContract } from '@inkfold/core/contracts/auth';
import { getIssuePdfContract } from '@inkfold/core/contracts/pdf';
import {
  deleteAccountContract,
  removeItemContract,
  reportItemContract,
} from '@inkfold/core/contracts/removal';
import { logger } from 'firebase-functions/logger';

import { createTestBackend } from '../support/createTestBackend';
import { createTestPost } from '../support/documents';
import { publishOpenIssue } from '../support/publication';
import { AUTHOR_MARKER, createRemovalScenario, POST_MARKER } from '../support/removalScenario';

const MARKER_PATTERN = new RegExp(`${AUTHOR_MARKER}|${POST_MARKER}`, 'i');

let backend;
let logEntries;

/** Returns what `action` logs. It includes a rejection, because the runtime logs unhandled errors. */
async function captureLog(action) {
  logEntries = [];
  await action().catch((error) => logEntries.push(error));
  return inspect(logEntries, { depth: null, maxStringLength: null });
}

beforeEach(async () => {
  backend = await createTestBackend();
  logEntries = [];
  for (const level of ['debug', 'log', 'info', 'warn', 'error']) {
    jest.spyOn(logger, level).mockImplementation((...values) => logEntries.push(values));
  }
});

afterEach(() => jest.restoreAllMocks());

it('logs neither the address nor the code when the mail error quotes them', async () => {
  jest.spyOn(backend.services.mailer, 'send').mockImplementation(async (mail) => {
    throw Object.assign(new Error(`550 ${mail.to}: ${mail.text}`), { code: 'EMESSAGE', mail });
  });
  const request = { email: 'anna@example.com', language: 'en' };

  const log = await captureLog(() => backend.call(requestSignInCodeContract, null, request));

  const [[mail]] = backend.services.mailer.send.mock.calls;
  expect(log).toContain('EMESSAGE');
  expect(log).not.toContain('anna@example.com');
  expect(log.replaceAll(' ', '')).not.toContain(mail.text.replaceAll(' ', '').match(/\d{6}/)[0]);
});

describe('with published content', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await createRemovalScenario(backend);
  });

  it('logs no user text when a corrupt post fails a publication', async () => {
    const { circleId, authorId } = scenario;
    const fields = { kind: POST_MARKER, headline: [POST_MARKER], body: POST_MARKER.repeat(400) };
    await createTestPost(backend, circleId, authorId, fields);

    const log = await captureLog(() => publishOpenIssue(backend, circleId));

    expect(log).toContain('Publication failed');
    expect(log).not.toMatch(MARKER_PATTERN);
  });

  it('logs no user text when a stored part is corrupt', async () => {
    const { issueId, readerId } = scenario;
    const parts = await backend.services.firestore.collection(`issues/${issueId}/parts`).get();
    await parts.docs[0].ref.update({ json: `{"body":${POST_MARKER}}` });

    const log = await captureLog(() =>
      backend.call(getIssuePdfContract, readerId, { issueId, paperSize: 'a4' }),
    );

    expect(log).toContain('SyntaxError');
    expect(log).not.toMatch(MARKER_PATTERN);
  });

  it('logs no user text from publication, report, removal and account deletion', async () => {
    const { circleId, authorId, editorId, readerId } = scenario;
    const item = { circleId, targetType: 'post', targetId: 'markedPost' };
    const send = jest.spyOn(backend.services.pushService, 'send');
    send.mockRejectedValue(new Error('Unavailable'));

    const log = await captureLog(async () => {
      await publishOpenIssue(backend, circleId);
      await backend.call(reportItemContract, readerId, { ...item, reason: POST_MARKER });
      await backend.call(removeItemContract, editorId, item);
      await backend.call(deleteAccountContract, authorId, {});
      send.mockRestore();
      await backend.runTasks();
    });

    expect(logEntries.map(([message]) => message)).toEqual([
      ...Array(2).fill('Push delivery failed'),
      ...Array(2).fill('Deletion'),
    ]);
    expect(log).not.toMatch(MARKER_PATTERN);
  });
});
