import { removeEmailReaderContract } from '@inkfold/core/contracts/emailReaders';
import { removeItemContract, reportItemContract } from '@inkfold/core/contracts/removal';
import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import { MAX_ATTACHMENT_BYTES } from '../../functions/src/readers/createIssueMail';
import { mailIssue } from '../../functions/src/readers/mailIssue';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { getFirstLink, listStatuses, publishAndMail, writeReader } from '../support/emailReaders';
import { downloadMedia, readCompactText, runBeforeUpload, runPdfTool } from '../support/pdf';
import { createTestImage, uploadTestPhoto } from '../support/photos';
import { publishWithoutPdf } from '../support/removalScenario';
import { servePages } from '../support/servePages';

const STORY = { id: 'story', headline: 'Zanzibar Adventure', body: 'We sailed for three days.' };

let backend;
let circle;
let sentMails;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  ({ sentMails } = backend.services.mailer);
  const { circleId, editorId } = circle;
  const base64 = (await createTestImage(1600, 1200).jpeg().toBuffer()).toString('base64');
  const { key } = await uploadTestPhoto(backend, editorId, circleId, STORY.id, { base64 });
  await createTestPost(backend, circleId, editorId, { ...STORY, photoKeys: [key] });
});

afterEach(() => jest.restoreAllMocks());

function getStoryItem() {
  return { circleId: circle.circleId, targetType: 'post', targetId: STORY.id };
}

function readMailText({ subject, text, html, attachments }) {
  return `${subject}${text}${html}${readCompactText(attachments[0].content)}`;
}

describe('the recipients', () => {
  it('exclude an unconfirmed reader', async () => {
    await writeReader(backend, circle, { confirmedAt: null });

    await publishAndMail(backend, circle);

    expect(sentMails).toEqual([]);
  });

  it('are the earliest confirmed readers when the list exceeds the limit', async () => {
    for (const name of ['d', 'c', 'b', 'a']) {
      backend.now += MINUTE_MS;
      await writeReader(backend, circle, { email: `${name}@example.com` });
    }

    await publishAndMail(backend, circle);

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

    await publishAndMail(backend, circle);

    const pdf = sentMails[0].attachments[0].content;
    expect(runPdfTool('pdfinfo', pdf, ['-'])).toContain('(letter)');
    expect(runPdfTool('pdffonts', pdf, ['-'])).toContain('Atkinson');
  });

  it('references no image but the inline cover photo', async () => {
    await writeReader(backend, circle);

    await publishAndMail(backend, circle);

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

    await publishAndMail(backend, circle);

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
    const getSize = mediaStore.getSize.bind(mediaStore);
    return jest
      .spyOn(mediaStore, 'getSize')
      .mockImplementation(async (key) =>
        key.endsWith('.pdf') && isTooLarge(key) ? MAX_ATTACHMENT_BYTES + 1 : getSize(key),
      );
  }

  async function mailLink() {
    const spy = inflatePdfs(() => true);
    await publishAndMail(backend, circle);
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

    await publishAndMail(backend, circle);

    const images = runPdfTool('pdfimages', sentMails[0].attachments[0].content, ['-list', '-']);
    expect(images).toMatch(/image +520 +390/);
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
