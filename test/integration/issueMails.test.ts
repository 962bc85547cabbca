import { once } from 'node:events';

import {
  removeEmailReaderContract,
  resendReaderMailContract,
} from '@inkfold/core/contracts/emailReaders';
import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer';
import { announceIssue } from '../../functions/src/publication/announceIssue';
import { MAX_ATTACHMENT_BYTES } from '../../functions/src/readers/createIssueMail';
import { mailIssue } from '../../functions/src/readers/mailIssue';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { getFirstLink, listReaders, listStatuses, writeReader } from '../support/emailReaders';
import { downloadMedia, readCompactText, runBeforeUpload, runPdfTool } from '../support/pdf';
import { createPostWithPhoto } from '../support/photos';
import { publishOpenIssue, runScheduledTasks } from '../support/publication';
import { publishWithoutPdf } from '../support/removalScenario';
import { servePages } from '../support/servePages';

const STORY = { headline: 'Zanzibar Adventure', body: 'We sailed for three days.' };

let backend;
let circle;
let postId;
let sentMails;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  ({ sentMails } = backend.services.mailer);
  postId = await createPostWithPhoto(backend, circle.circleId, circle.editorId, STORY);
  jest.spyOn(logger, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

async function publishAndMail() {
  await publishOpenIssue(backend, circle.circleId);
  await backend.runTasks();
}

function retryAfter(delayMs) {
  backend.now += delayMs;
  return runScheduledTasks(backend, 'scheduleIssueMails');
}

function getStoryItem() {
  return { circleId: circle.circleId, targetType: 'post', targetId: postId };
}

function readMailText({ subject, text, html, attachments }) {
  return `${subject}${text}${html}${readCompactText(attachments[0].content)}`;
}

describe('the recipients', () => {
  it('exclude an unconfirmed reader', async () => {
    await writeReader(backend, circle, { confirmedAt: null });

    await publishAndMail();

    expect(sentMails).toEqual([]);
  });

  it('are the earliest confirmed readers when the list exceeds the limit', async () => {
    for (const name of ['d', 'c', 'b', 'a']) {
      backend.now += MINUTE_MS;
      await writeReader(backend, circle, { email: `${name}@example.com` });
    }

    await publishAndMail();

    expect([sentMails.map(({ to }) => to[0]), await listStatuses(backend, circle)]).toEqual([
      ['d', 'c', 'b'],
      ['sent', 'sent', 'sent', 'paused'],
    ]);
  });

  it('exclude a reader who is removed while the PDF is built', async () => {
    const readerId = await writeReader(backend, circle);
    await publishWithoutPdf(backend, circle.circleId);
    runBeforeUpload(backend, () =>
      backend.call(removeEmailReaderContract, circle.editorId, { ...circle, readerId }),
    );

    await mailIssue(backend.services, circle.issueId);

    expect(sentMails).toEqual([]);
  });
});

describe('the content', () => {
  it('has the ordered paper size and style', async () => {
    await writeReader(backend, circle, { paperSize: 'letter', isLargePrint: true });

    await publishAndMail();

    const pdf = sentMails[0].attachments[0].content;
    expect(runPdfTool('pdfinfo', pdf, ['-'])).toContain('(letter)');
    expect(runPdfTool('pdffonts', pdf, ['-'])).toContain('Atkinson');
  });

  it('references no image but the inline cover photo', async () => {
    await writeReader(backend, circle);

    await publishAndMail();

    expect(sentMails[0].html.match(/src="[^"]*"|url\(/g)).toEqual(['src="cid:cover@inkfold"']);
  });

  it('omits a post that is removed while the PDF is built', async () => {
    await writeReader(backend, circle);
    await publishWithoutPdf(backend, circle.circleId);
    runBeforeUpload(backend, () =>
      backend.call(removeItemContract, circle.editorId, getStoryItem()),
    );

    await mailIssue(backend.services, circle.issueId);

    expect(readMailText(sentMails[0])).not.toMatch(/zanzibar|cid:/i);
  });

  it('omits a post only from the copy of the member who has hidden it', async () => {
    const memberId = await createTestMember(backend, circle.circleId);
    await writeReader(backend, circle, { addedBy: memberId, isOwnCopy: true });
    backend.now += MINUTE_MS;
    await writeReader(backend, circle, { email: 'ida@example.com' });
    await publishWithoutPdf(backend, circle.circleId);
    await backend.call(reportItemContract, memberId, { ...getStoryItem(), reason: '' });

    await mailIssue(backend.services, circle.issueId);

    expect(sentMails.map((mail) => /zanzibar/i.test(readMailText(mail)))).toEqual([false, true]);
  });

  it('has no headline, photo or cheerful closing with serious news', async () => {
    const fields = { kind: 'serious', headline: 'Grandpa Has Died', body: 'He died on Monday.' };
    await createTestPost(backend, circle.circleId, circle.editorId, fields);
    await writeReader(backend, circle);

    await publishAndMail();

    const { subject, text, html } = sentMails[0];
    expect(subject + text + html).not.toMatch(/Grandpa|Zanzibar|Enjoy|cid:/);
  });
});

describe('a large PDF', () => {
  let server;
  let readerId;

  /** Reports each stored PDF whose key passes `isTooLarge` as too large. */
  function inflatePdfs(isTooLarge) {
    const { mediaStore } = backend.services;
    const getBytes = mediaStore.getBytes.bind(mediaStore);
    return jest
      .spyOn(mediaStore, 'getBytes')
      .mockImplementation(async (key) =>
        key.endsWith('.pdf') && isTooLarge(key)
          ? Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)
          : getBytes(key),
      );
  }

  async function mailLink() {
    const spy = inflatePdfs(() => true);
    await publishAndMail();
    spy.mockRestore();
    return getFirstLink(sentMails[0]);
  }

  beforeEach(async () => {
    server = await servePages(backend);
    readerId = await writeReader(backend, circle);
  });

  afterEach(() => server.close());

  it('is attached with smaller photos if that fits', async () => {
    inflatePdfs((key) => !key.endsWith('-520.pdf'));

    await publishAndMail();

    expect(readCompactText(sentMails[0].attachments[0].content)).toContain('zanzibar');
  });

  it('is linked if nothing fits', async () => {
    const response = await fetch(await mailLink(), { redirect: 'manual' });

    const pdf = await downloadMedia(backend, response.headers.get('Location'));
    expect(readCompactText(pdf)).toContain('zanzibar');
  });

  it('omits a post that is removed after the link was sent', async () => {
    const link = await mailLink();
    await backend.call(removeItemContract, circle.editorId, getStoryItem());

    const response = await fetch(link, { redirect: 'manual' });

    const pdf = await downloadMedia(backend, response.headers.get('Location'));
    expect(readCompactText(pdf)).not.toContain('zanzibar');
  });

  it.each([
    ['after 30 days', () => (backend.now += 30 * DAY_MS)],
    [
      'once the reader is removed',
      () => backend.call(removeEmailReaderContract, circle.editorId, { ...circle, readerId }),
    ],
  ])('is not served %s', async (_title, invalidateLink) => {
    const link = await mailLink();

    await invalidateLink();

    expect((await fetch(link, { redirect: 'manual' })).status).toBe(404);
  });
});

describe('a repeated task', () => {
  beforeEach(() => writeReader(backend, circle));

  it('sends no second mail', async () => {
    await publishAndMail();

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
    await publishAndMail();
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
    await publishAndMail();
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
