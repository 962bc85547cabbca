import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { getIssuePdfContract } from '@inkfold/core/contracts/pdf';
import {
  removeItemContract,
  reportItemContract,
  resolveReportContract,
} from '@inkfold/core/contracts/removal';
import { listStories } from '@inkfold/core/issue/IssueContent';
import { DAY_MS } from '@inkfold/core/time/durations';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { downloadMedia, readCompactText } from '../support/pdf';
import { uploadTestPhoto } from '../support/photos';
import { readCircle, readData } from '../support/publication';
import { publishWithoutPdf, readIssue } from '../support/removalScenario';
import { findStoredText } from '../support/storedState';

let backend;
let circle;
let authorId;

beforeEach(async () => {
  backend = await createTestBackend();
  circle = await createTestCircle(backend);
  authorId = await createTestMember(backend, circle.circleId);
});

async function publishPost(fields = {}) {
  await createTestPost(backend, circle.circleId, authorId, { id: 'post', ...fields });
  await publishWithoutPdf(backend, circle.circleId);
}

/** Publishes the posts `post` and `second` as one picture story. The seventh photo is `photo6`. */
async function publishSeries(fields = {}) {
  const keys = Array.from({ length: 7 }, (_key, index) => `photo${index}`);
  for (const [index, key] of keys.entries()) {
    await uploadTestPhoto(backend, authorId, circle.circleId, index < 6 ? 'post' : 'second', {
      key,
    });
  }
  const series = { ...fields, seriesId: 'series' };
  await createTestPost(backend, circle.circleId, authorId, {
    ...series,
    id: 'second',
    headline: '',
    body: '',
    writtenAt: 2,
    photoKeys: ['photo6'],
    photoCaptions: ['Zanzibar'],
  });
  await publishPost({ ...series, writtenAt: 1, photoKeys: keys.slice(0, 6) });
}

function sendChange(change, userId = authorId) {
  const changes = [{ postId: 'post', fields: {}, captions: {}, ...change }];
  return backend.call(correctPostContract, userId, {
    circleId: circle.circleId,
    postId: 'post',
    changes,
  });
}

function correctHeadline(headline = 'Goats', userId = authorId) {
  return sendChange({ fields: { headline } }, userId);
}

function reportPost(targetId = 'post', fields = {}) {
  const request = { circleId: circle.circleId, targetType: 'post', targetId, reason: '' };
  return backend.call(reportItemContract, circle.editorId, { ...request, ...fields });
}

function keepPost({ reportId }) {
  return backend.call(resolveReportContract, circle.editorId, {
    circleId: circle.circleId,
    reportId,
    status: 'kept',
  });
}

async function readStories() {
  return listStories((await readIssue(backend, circle.issueId)).content);
}

async function readPdfText(userId) {
  const { url } = await backend.call(getIssuePdfContract, userId, {
    issueId: circle.issueId,
    paperSize: 'a4',
  });
  return readCompactText(await downloadMedia(backend, url));
}

it('stores the text in the post and in a new revision of the issue', async () => {
  await publishPost();

  await correctHeadline();

  expect((await readData(backend, 'posts/post')).headline).toBe('Goats');
  expect(await readIssue(backend, circle.issueId)).toMatchObject({
    issue: { revision: 2 },
    content: { lead: { headline: 'Goats', correctedAt: backend.now } },
  });
});

it('updates the cover that the circle and the widget show', async () => {
  await publishPost();

  await correctHeadline();

  expect((await readCircle(backend, circle.circleId)).latestIssue.cover.headline).toBe('Goats');
});

it('prints the new text and the note in a PDF that was built before', async () => {
  await publishPost();
  await readPdfText(circle.editorId);

  await correctHeadline();

  expect(await readPdfText(circle.editorId)).toMatch(/goats.*corrected/);
});

it('corrects a caption in a further post of a picture story', async () => {
  await publishSeries();

  await sendChange({ postId: 'second', captions: { photo6: 'Pemba' } });

  expect((await readStories())[1].captions).toEqual(['Pemba']);
  expect(await findStoredText(backend, 'Zanzibar')).toEqual([]);
});

it('replaces bylineName in every post of a picture story', async () => {
  await publishSeries({ bylineName: 'Quetzal' });

  await sendChange({ fields: { bylineName: 'Grandpa' } });

  expect(await findStoredText(backend, 'Quetzal')).toEqual([]);
});

it('corrects a post of a published special edition', async () => {
  circle = await createTestCircle(backend, {
    isSpecialEdition: true,
    occasion: 'birthday',
    honoree: 'Ruth',
    editionDate: '2027-01-10',
  });
  authorId = await createTestMember(backend, circle.circleId, { role: 'guest' });
  await publishPost({ kind: 'wish' });

  await correctHeadline();

  expect(await readStories()).toMatchObject([{ headline: 'Goats' }]);
});

it('prints the text of the post document after two concurrent corrections', async () => {
  await publishPost();

  await Promise.all([correctHeadline('Goats'), correctHeadline('Geese')]);

  expect((await readStories())[0].headline).toBe((await readData(backend, 'posts/post')).headline);
});

describe('the deadline', () => {
  it('accepts a correction just before seven days have passed', async () => {
    await publishPost();
    backend.now += 7 * DAY_MS - 1;

    await correctHeadline();

    expect(await readStories()).toMatchObject([{ headline: 'Goats' }]);
  });

  it('rejects a correction after seven days', async () => {
    await publishPost();
    backend.now += 7 * DAY_MS;

    await expect(correctHeadline()).rejects.toMatchObject({
      code: 'correctionClosed',
      params: { limit: 7 },
    });
  });

  it('accepts a late retry of a stored correction without another revision', async () => {
    await publishPost();
    await correctHeadline();
    backend.now += 8 * DAY_MS;

    await correctHeadline();

    expect((await readIssue(backend, circle.issueId)).issue.revision).toBe(2);
  });
});

describe('a reported post', () => {
  it('cannot be corrected while the report is open', async () => {
    await publishPost();
    await reportPost();

    await expect(correctHeadline()).rejects.toMatchObject({ code: 'postReported' });
  });

  it('cannot be corrected while the operator has not decided, although it is kept', async () => {
    await publishPost();
    await keepPost(await reportPost('post', { isForOperator: true }));

    await expect(correctHeadline()).rejects.toMatchObject({ code: 'postReported' });
  });

  it('cannot be corrected while a further post of its picture story has an open report', async () => {
    await publishSeries();
    await reportPost('second');

    await expect(correctHeadline()).rejects.toMatchObject({ code: 'postReported' });
  });

  it('can be corrected once it is kept, and stays hidden for the reporter', async () => {
    await publishPost();
    await keepPost(await reportPost());

    await correctHeadline();

    expect(await readPdfText(authorId)).toContain('goats');
    expect(await readPdfText(circle.editorId)).not.toContain('goats');
  });
});

describe('rejections', () => {
  it('rejects an editor who is not the author', async () => {
    await publishPost();

    await expect(correctHeadline('Goats', circle.editorId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('rejects a post that is not published', async () => {
    await createTestPost(backend, circle.circleId, authorId, { id: 'post' });

    await expect(correctHeadline()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects a removed post', async () => {
    await publishPost();
    await backend.call(removeItemContract, circle.editorId, {
      circleId: circle.circleId,
      targetType: 'post',
      targetId: 'post',
    });

    await expect(correctHeadline()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects a change to a post outside the story', async () => {
    await createTestPost(backend, circle.circleId, circle.editorId, { id: 'other' });
    await publishPost();

    await expect(sendChange({ postId: 'other', fields: { body: 'Goats' } })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it.each([
    ['a blank post', { headline: '', body: ' ' }],
    ['a body of 3,001 characters', { body: 'x'.repeat(3001) }],
    ['a field that is no text', { status: 'draft' }],
  ])('rejects %s', async (_name, fields) => {
    await publishPost();

    await expect(sendChange({ fields })).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
