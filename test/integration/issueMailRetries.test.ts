import { once } from 'node:events';

import { resendReaderMailContract } from '@inkfold/core/contracts/emailReaders';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer';
import { announceIssue } from '../../functions/src/publication/announceIssue';
import { mailIssue } from '../../functions/src/readers/mailIssue';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle } from '../support/documents';
import { listReaders, listStatuses, publishAndMail, writeReader } from '../support/emailReaders';
import { publishOpenIssue, runScheduledTasks } from '../support/publication';
import { publishWithoutPdf } from '../support/removalScenario';

let backend;
let circle;
let sentMails;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  ({ sentMails } = backend.services.mailer);
  jest.spyOn(logger, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

function retryAfter(delayMs) {
  backend.now += delayMs;
  return runScheduledTasks(backend, 'scheduleIssueMails');
}

describe('a repeated task', () => {
  beforeEach(() => writeReader(backend, circle));

  it('sends no second mail', async () => {
    await publishAndMail(backend, circle);

    await mailIssue(backend.services, circle.issueId);
    await retryAfter(DAY_MS);

    expect(sentMails).toHaveLength(1);
  });

  it('sends one mail when two tasks overlap', async () => {
    await publishWithoutPdf(backend, circle.circleId);

    await Promise.all([1, 2].map(() => mailIssue(backend.services, circle.issueId)));

    expect(sentMails).toHaveLength(1);
  });

  it('sends no second mail when the announcement repeats', async () => {
    await publishAndMail(backend, circle);
    await backend.services.db.issues.doc(circle.issueId).update({ isAnnouncementPending: true });

    await announceIssue(backend.services, circle.issueId);
    await backend.runTasks();

    expect(sentMails).toHaveLength(1);
  });

  it('is enqueued by the scheduler when the queue failed at publication', async () => {
    const enqueue = jest.spyOn(backend.services.taskQueue, 'enqueue');
    enqueue.mockRejectedValue(new Error('Unavailable'));
    await publishOpenIssue(backend, circle.circleId);
    enqueue.mockRestore();

    await retryAfter(15 * MINUTE_MS);

    expect(sentMails).toHaveLength(1);
  });
});

describe('a delivery whose sixth attempt has terminated without a result', () => {
  let readerId;

  beforeEach(async () => {
    await publishWithoutPdf(backend, circle.circleId);
    readerId = await writeReader(backend, circle, {
      delivery: { issueId: circle.issueId, issueNumber: 1, status: 'sending', attemptCount: 6 },
      deliveryDueAt: new Date(backend.now),
    });
    await retryAfter(15 * MINUTE_MS);
  });

  it('fails without another attempt', async () => {
    expect([sentMails.length, await listReaders(backend, circle)]).toMatchObject([
      0,
      [{ status: 'failed', willRetry: false }],
    ]);
  });

  it('is sent when an editor asks for it', async () => {
    const request = { circleId: circle.circleId, readerId };

    await backend.call(resendReaderMailContract, circle.editorId, request);
    await backend.runTasks();

    expect(sentMails).toHaveLength(1);
  });
});

describe('a mail server that refuses one address', () => {
  let smtpServer;
  let isRefusing;
  let acceptedAddresses;
  let refusedReaderId;

  beforeEach(async () => {
    isRefusing = true;
    acceptedAddresses = [];
    smtpServer = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, callback) =>
        callback(isRefusing && address.startsWith('ida') ? new Error(`No ${address}`) : null),
      onData(stream, { envelope }, callback) {
        acceptedAddresses.push(envelope.rcptTo[0].address);
        stream.on('end', callback).resume();
      },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const url = `smtp://127.0.0.1:${listener.address().port}`;
    backend.services.mailer = createSmtpMailer(() => ({ url, from: 'post@inkfold.example' }));

    refusedReaderId = await writeReader(backend, circle, { email: 'ida@example.com' });
    backend.now += MINUTE_MS;
    await writeReader(backend, circle);
    await publishAndMail(backend, circle);
  });

  afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

  it('fails only that reader', async () => {
    expect(await listStatuses(backend, circle)).toEqual(['failed', 'sent']);
  });

  it('gets its reply logged without the address', () => {
    expect(JSON.stringify(logger.error.mock.calls)).toMatch(/^(?!.*ida@).*EENVELOPE/);
  });

  it('receives a retry for that reader only', async () => {
    isRefusing = false;

    await retryAfter(15 * MINUTE_MS);

    expect(acceptedAddresses).toEqual(['ruth@example.com', 'ida@example.com']);
  });

  it('is given up after five retries', async () => {
    for (let retryCount = 0; retryCount < 5; retryCount++) await retryAfter(DAY_MS);

    expect((await listReaders(backend, circle))[0]).toMatchObject({
      status: 'failed',
      willRetry: false,
    });
  });

  it('receives a retry at once when an editor asks for it', async () => {
    isRefusing = false;
    const request = { circleId: circle.circleId, readerId: refusedReaderId };

    await backend.call(resendReaderMailContract, circle.editorId, request);
    await backend.runTasks();

    expect(await listStatuses(backend, circle)).toEqual(['sent', 'sent']);
  });
});
