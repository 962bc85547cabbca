import {
  getIssuePdfContract,
  getMyPaperPdfContract,
  getYearbookPdfContract,
} from '@inkfold/core/contracts/pdf';
import {
  deleteAccountContract,
  removeItemContract,
  reportItemContract,
  resolveReportContract,
} from '@inkfold/core/contracts/removal';

import { writeBlock } from '../support/blocks';
import { createTestBackend } from '../support/createTestBackend';
import { createTestPost } from '../support/documents';
import { downloadMedia, listPdfKeys, readCompactText } from '../support/pdf';
import { writeMessage } from '../support/publication';
import { createRemovalScenario, POST_MARKER, publishWithoutPdf } from '../support/removalScenario';

const MARKER = POST_MARKER.toLowerCase();

let backend, scenario;

beforeEach(async () => {
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
});

const PDF_REQUESTS = {
  issue: (userId, fields) =>
    backend.call(getIssuePdfContract, userId, { issueId: scenario.issueId, ...fields }),
  myPaper: (userId, fields) => backend.call(getMyPaperPdfContract, userId, fields),
  async yearbook(userId, fields) {
    const request = { circleId: scenario.circleId, year: 2027, ...fields };
    await backend.call(getYearbookPdfContract, userId, request);
    await backend.runTasks();
    return backend.call(getYearbookPdfContract, userId, request);
  },
};

async function readPdf(kind, userId, fields = {}) {
  const { url } = await PDF_REQUESTS[kind](userId, { paperSize: 'a4', ...fields });
  return readCompactText(await downloadMedia(backend, url));
}

function getPostKey(targetId = 'markedPost') {
  return { circleId: scenario.circleId, targetType: 'post', targetId };
}

function reportPost(targetId) {
  const request = { ...getPostKey(targetId), reason: 'Too private' };
  return backend.call(reportItemContract, scenario.readerId, request);
}

function blockAuthor(circleId = scenario.circleId) {
  return writeBlock(backend, { userId: scenario.readerId, blockedId: scenario.authorId, circleId });
}

it.each(['readerId', 'authorId'])('deletes a block with the account of %s', async (role) => {
  await blockAuthor('deletedCircle');

  await backend.call(deleteAccountContract, scenario[role], {});
  await backend.runTasks();

  expect((await backend.services.db.blocks.get()).size).toBe(0);
});

describe.each(Object.keys(PDF_REQUESTS))('the %s PDF', (kind) => {
  it('omits a post for its reporter, who has exported it before', async () => {
    await readPdf(kind, scenario.readerId);

    await reportPost();

    expect(await readPdf(kind, scenario.readerId)).not.toContain(MARKER);
  });

  it('omits everything by a blocked member, for a blocker who has exported it before', async () => {
    await readPdf(kind, scenario.readerId);

    await blockAuthor();

    expect(await readPdf(kind, scenario.readerId)).not.toMatch(/zanzibar|quetzal/);
  });

  it('prints a member’s post again after the block is deleted', async () => {
    await blockAuthor();
    await readPdf(kind, scenario.readerId);

    await backend.services.db.blocks.doc(`${scenario.authorId}_${scenario.readerId}`).delete();

    expect(await readPdf(kind, scenario.readerId)).toContain(MARKER);
  });

  it('prints that post for another member', async () => {
    await reportPost();
    await readPdf(kind, scenario.readerId);

    expect(await readPdf(kind, scenario.editorId)).toContain(MARKER);
  });

  it('omits a post whose report has not arrived', async () => {
    const hiddenItems = [{ type: 'post', id: 'markedPost' }];

    expect(await readPdf(kind, scenario.readerId, { hiddenItems })).not.toContain(MARKER);
  });

  it("replaces the reporter's copy after a second report", async () => {
    await reportPost('post0');
    await readPdf(kind, scenario.readerId);

    await reportPost();

    expect(await readPdf(kind, scenario.readerId)).not.toContain(MARKER);
    expect(await listPdfKeys(backend)).toHaveLength(1);
  });

  it("has the reporter's copy deleted by the removal of another post", async () => {
    await reportPost();
    await readPdf(kind, scenario.readerId);

    await backend.call(removeItemContract, scenario.editorId, getPostKey('post0'));

    expect(await listPdfKeys(backend)).toEqual([]);
  });

  it("has the reporter's copy deleted with their account", async () => {
    await reportPost();
    await readPdf(kind, scenario.readerId);

    await backend.call(deleteAccountContract, scenario.readerId, {});
    await backend.runTasks();

    expect(await listPdfKeys(backend)).toEqual([]);
  });
});

it('omits a reported post that the editor has kept', async () => {
  const { circleId, editorId, readerId } = scenario;
  const { reportId } = await reportPost();

  await backend.call(resolveReportContract, editorId, { circleId, reportId, status: 'kept' });

  expect(await readPdf('issue', readerId)).not.toContain(MARKER);
});

it('omits the quotations of a reported post from the next issue', async () => {
  await reportPost();
  const issueId = await publishWithoutPdf(backend, scenario.circleId);

  expect(await readPdf('issue', scenario.readerId, { issueId })).not.toContain(MARKER);
});

it.each(['issue', 'yearbook'])(
  'omits a later part of a reported picture story above its letter in the %s PDF',
  async (kind) => {
    const { circleId, authorId, editorId, readerId } = scenario;
    const series = { seriesId: 'first', headline: '' };
    await createTestPost(backend, circleId, authorId, { ...series, id: 'first', writtenAt: 1 });
    const laterPart = { ...series, id: 'second', writtenAt: 2, body: 'Mombasa at dawn.' };
    await createTestPost(backend, circleId, authorId, laterPart);
    await publishWithoutPdf(backend, circleId);
    const letter = { circleId, kind: 'letter', postId: 'second', userId: editorId, text: 'Lovely' };
    await writeMessage(backend, 'reactions', { ...letter, id: 'seriesLetter' });
    const issueId = await publishWithoutPdf(backend, circleId);

    await reportPost('first');

    const text = await readPdf(kind, readerId, { issueId });
    expect(text).toContain('lovely');
    expect(text).not.toContain('mombasa');
  },
);

it('shares the PDF of an issue in which nothing is hidden', async () => {
  const hiddenItems = [{ type: 'post', id: 'elsewhere' }];

  await readPdf('issue', scenario.readerId, { hiddenItems });
  await readPdf('issue', scenario.editorId);

  expect(await listPdfKeys(backend)).toHaveLength(1);
});
