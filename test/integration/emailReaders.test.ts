import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import {
  orderEmailCopyContract,
  removeEmailReaderContract,
  resendReaderMailContract,
} from '@inkfold/core/contracts/emailReaders';
import { leaveCircleContract, removeMemberContract } from '@inkfold/core/contracts/members';
import { deleteAccountContract } from '@inkfold/core/contracts/removal';
import { DAY_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { getErrorCodes } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import {
  addReader,
  getFirstLink,
  listReaders,
  listStatuses,
  MAIL_FORMAT,
  writeReader,
} from '../support/emailReaders';
import { servePages } from '../support/servePages';

let backend;
let circle;
let server;
let sentMails;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  server = await servePages(backend);
  ({ sentMails } = backend.services.mailer);
});

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

function postLink(url) {
  return fetch(url, { method: 'POST', body: 'List-Unsubscribe=One-Click', redirect: 'manual' });
}

async function readStoredText() {
  const collections = await backend.services.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));
}

async function orderOwnCopy(email = 'ben@example.com') {
  const { circleId } = circle;
  const memberId = await createTestMember(backend, circleId);
  await backend.call(orderEmailCopyContract, memberId, { ...MAIL_FORMAT, circleId, email });
  return memberId;
}

async function resendConfirmation() {
  const [{ id: readerId }] = await listReaders(backend, circle);
  const { circleId, editorId } = circle;
  return backend.call(resendReaderMailContract, editorId, { circleId, readerId });
}

describe('adding a reader', () => {
  it('sends the confirmation mail to the normalized address', async () => {
    await addReader(backend, circle, { email: ' Ruth@Example.com ' });

    expect(sentMails).toMatchObject([
      { to: 'ruth@example.com', subject: 'Would you like to get “Home Times” by email?' },
    ]);
  });

  it('escapes markup in the name', async () => {
    await addReader(backend, circle, { name: '<img src=x>' });

    expect(sentMails[0].html).toContain('Hello &#60;img src=x&#62;,');
  });

  it('rejects an address that is on the list', async () => {
    await addReader(backend, circle);

    await expect(addReader(backend, circle)).rejects.toMatchObject({ code: 'readerExists' });
  });

  it.each([
    ['free', 3],
    ['plus', 10],
    ['club', 50],
  ])('rejects it in a %s circle with %d readers', async (planTier, limit) => {
    const fullCircle = await createTestCircle(backend, { planTier });
    const emails = Array.from({ length: limit }, (_, index) => `reader${index}@example.com`);
    await Promise.all(emails.map((email) => writeReader(backend, fullCircle, { email })));

    await expect(addReader(backend, fullCircle)).rejects.toMatchObject({
      code: 'readerLimit',
      params: { limit },
    });
  });

  it('adds nobody when the confirmation mail fails', async () => {
    jest.spyOn(logger, 'error').mockImplementation();
    jest.spyOn(backend.services.mailer, 'send').mockRejectedValue(new Error('550'));

    const codes = await getErrorCodes([addReader(backend, circle)]);

    expect([codes, await listReaders(backend, circle)]).toEqual([['mailDeliveryFailed'], []]);
  });

  it('sends one address three confirmations a day, from all circles together', async () => {
    await addReader(backend, circle);
    await resendConfirmation();
    await addReader(backend, await createTestCircle(backend));

    await expect(resendConfirmation()).rejects.toMatchObject({ code: 'confirmationLimit' });
  });

  it('limits the confirmations of a circle that removes and adds readers', async () => {
    const { circleId, editorId } = circle;
    for (let index = 0; index < 9; index++) {
      await addReader(backend, circle, { email: `reader${index}@example.com` });
      const [{ id: readerId }] = await listReaders(backend, circle);
      await backend.call(removeEmailReaderContract, editorId, { circleId, readerId });
    }

    await expect(addReader(backend, circle)).rejects.toMatchObject({ code: 'confirmationLimit' });
  });
});

describe('the list', () => {
  it('shows a member the names and only their own address', async () => {
    await writeReader(backend, circle);
    const memberId = await orderOwnCopy();

    expect(await listReaders(backend, circle, memberId)).toMatchObject([
      { name: 'Ruth', email: null, addedByName: 'Anna' },
      { name: 'Ben', email: 'ben@example.com', memberId },
    ]);
  });

  it('rejects the readerId of another circle', async () => {
    const readerId = await writeReader(backend, await createTestCircle(backend));
    const request = { circleId: circle.circleId, readerId };

    await expect(
      backend.call(removeEmailReaderContract, circle.editorId, request),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('the links', () => {
  let pageUrl;
  let unsubscribeUrl;

  beforeEach(async () => {
    await addReader(backend, circle);
    pageUrl = getFirstLink(sentMails[0]);
    ({ unsubscribeUrl } = sentMails[0]);
  });

  it('change nothing on GET', async () => {
    const storedText = await readStoredText();

    for (const url of [pageUrl, `${pageUrl}/confirm`, unsubscribeUrl]) await fetch(url);

    expect(await readStoredText()).toBe(storedText);
  });

  it('confirm on POST', async () => {
    await postLink(`${pageUrl}/confirm`);

    expect(await listStatuses(backend, circle)).toEqual(['confirmed']);
  });

  it('reject a wrong signature', async () => {
    const response = await postLink(`${pageUrl.slice(0, -1)}x/confirm`);

    expect([response.status, await listStatuses(backend, circle)]).toEqual([404, ['unconfirmed']]);
  });

  it('do not confirm after 30 days', async () => {
    backend.now += 30 * DAY_MS;

    await postLink(`${pageUrl}/confirm`);

    expect(await listStatuses(backend, circle)).toEqual([]);
  });

  it('delete the address on a one-click POST, without a redirect', async () => {
    const response = await postLink(unsubscribeUrl);

    expect([response.status, await readStoredText()]).toEqual([
      200,
      expect.not.stringContaining('ruth@'),
    ]);
  });

  it('keep the circle from asking an unsubscribed address again', async () => {
    await postLink(unsubscribeUrl);

    await expect(addReader(backend, circle)).rejects.toMatchObject({ code: 'readerRefused' });
  });

  it('let the recipient lift the refusal', async () => {
    await postLink(unsubscribeUrl);
    await postLink(`${pageUrl}/allow`);

    await addReader(backend, circle);

    expect(await listStatuses(backend, circle)).toEqual(['unconfirmed']);
  });
});

describe('deletion', () => {
  it.each([
    ['leaves', (memberId) => backend.call(leaveCircleContract, memberId, circle)],
    [
      'is removed',
      (memberId) => backend.call(removeMemberContract, circle.editorId, { ...circle, memberId }),
    ],
    ['deletes the account', (memberId) => backend.call(deleteAccountContract, memberId, {})],
  ])('deletes the own copy of a member who %s', async (_title, endMembership) => {
    await endMembership(await orderOwnCopy());
    await backend.runTasks();

    expect(await readStoredText()).not.toContain('ben@');
  });

  it('keeps the readers whom a departed editor has added', async () => {
    const memberId = await createTestMember(backend, circle.circleId);
    await writeReader(backend, circle);

    await backend.call(deleteAccountContract, circle.editorId, {});
    await backend.runTasks();

    expect(await listReaders(backend, circle, memberId)).toMatchObject([
      { name: 'Ruth', addedByName: null },
    ]);
  });

  it('deletes readers and refusals with the circle', async () => {
    await addReader(backend, circle);
    await postLink(sentMails[0].unsubscribeUrl);
    await writeReader(backend, circle, { email: 'ida@example.com' });

    await backend.call(deleteCircleContract, circle.editorId, circle);
    await backend.runTasks();

    expect(await readStoredText()).not.toMatch(/ida@|readerId/);
  });
});
