import { randomBytes } from 'node:crypto';

import { createTransport } from 'nodemailer';
import sharp from 'sharp';

import { MAX_ATTACHMENT_BYTES } from '../../functions/src/readers/createIssueMail';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { publishAndMail, writeReader } from '../support/emailReaders';
import { uploadTestPhoto } from '../support/photos';

const MAX_MAIL_BYTES = 10_000_000;
const POST_COUNT = 8;

let backend;
let circle;

/** Noise does not compress, so the default PDF of these posts exceeds `MAX_ATTACHMENT_BYTES`. */
async function createPostWithNoise(postId) {
  const raw = { width: 1600, height: 1200, channels: 3 };
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  const base64 = (await sharp(pixels, { raw }).jpeg().toBuffer()).toString('base64');
  const authorId = await createTestMember(backend, circle.circleId);
  const { key } = await uploadTestPhoto(backend, authorId, circle.circleId, postId, { base64 });
  await createTestPost(backend, circle.circleId, authorId, { id: postId, photoKeys: [key] });
}

async function getEncodedSize(mail) {
  const transport = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return (await transport.sendMail(mail)).message.length;
}

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  // Large Print sets photos at full width, and so takes their largest rendition.
  await writeReader(backend, circle, { isLargePrint: true });
});

afterEach(() => jest.restoreAllMocks());

it('stays under 10 MB with the largest attachment and a cover photo', async () => {
  await createPostWithNoise('story');
  await publishAndMail(backend, circle);
  const [mail] = backend.services.mailer.sentMails;
  const [pdf, coverPhoto] = mail.attachments;

  const attachments = [{ ...pdf, content: randomBytes(MAX_ATTACHMENT_BYTES) }, coverPhoto];

  expect(await getEncodedSize({ ...mail, attachments })).toBeLessThan(MAX_MAIL_BYTES);
});

it('attaches a PDF with smaller photos without downloading the one that is too large', async () => {
  for (let index = 0; index < POST_COUNT; index++) await createPostWithNoise(`story${index}`);
  const getBytes = jest.spyOn(backend.services.mediaStore, 'getBytes');

  await publishAndMail(backend, circle);

  const pdfKeys = getBytes.mock.calls.flat().filter((key) => key.endsWith('.pdf'));
  expect(pdfKeys).toEqual([expect.stringMatching(/-1040\.pdf$/)]);
});
