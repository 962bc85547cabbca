import { correctPostContract } from '@inkfold/core/contracts/corrections';
import { DAY_MS } from '@inkfold/core/time/durations';

import { publishIssue } from '../../functions/src/publication/publishIssue';
import { buildPdfs } from '../support/buildPdfs';
import { createTestBackend } from '../support/createTestBackend';
import { interceptWrites } from '../support/interceptWrites';
import { readCircle } from '../support/publication';
import {
  createRemovalScenario,
  POST_MARKER,
  publishWithoutPdf,
  readIssue,
  restoreBackend,
} from '../support/removalScenario';
import { findStoredText, readStoredState } from '../support/storedState';

const FIELDS = { headline: 'Pemba Adventure', body: 'We sailed to Pemba in 3 days.' };

let scenario;
let secondIssueId;
let stateBeforePublication;
let stateWithPdfs;
let now;

/** The second issue is moved forward, so that it quotes the marked post before the deadline. */
beforeAll(async () => {
  const backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  const { firestore } = backend.services;
  secondIssueId = (await readCircle(backend, scenario.circleId)).openIssue.id;
  now = backend.now + 3 * DAY_MS;
  await firestore.doc(`issues/${secondIssueId}`).update({ publishAt: new Date(now) });
  await firestore
    .doc(`circles/${scenario.circleId}`)
    .update({ 'openIssue.publishAt': new Date(now) });
  stateBeforePublication = await readStoredState(backend);
  await publishWithoutPdf(backend, scenario.circleId);
  await buildPdfs(backend, scenario, [scenario.issueId, secondIssueId]);
  stateWithPdfs = await readStoredState(backend);
});

function correctMarkedPost(backend) {
  const changes = [{ postId: 'markedPost', fields: FIELDS, captions: {} }];
  return backend.call(correctPostContract, scenario.authorId, {
    circleId: scenario.circleId,
    postId: 'markedPost',
    changes,
  });
}

/** The post's photo also holds the marker, and a correction keeps the photo. */
async function findMarkedTexts(backend) {
  return (await findStoredText(backend, POST_MARKER)).filter((name) => !name.endsWith('.jpg'));
}

describe('before the correction', () => {
  it('quotes the marked post in every derived part of both issues', async () => {
    const backend = await restoreBackend(stateWithPdfs, now);
    const first = await readIssue(backend, scenario.issueId);
    const second = await readIssue(backend, secondIssueId);

    const parts = [
      first.issue.cover,
      first.content.crossword,
      first.content.quiz,
      second.content.letterGroups,
      second.content.previousCrossword,
    ];
    for (const part of parts) expect(JSON.stringify(part)).toMatch(new RegExp(POST_MARKER, 'i'));
  });

  it.each([/\/issues\/.*\.pdf$/, /\/yearbooks\/.*\.pdf$/, /\/my-paper\/.*\.pdf$/])(
    'finds the marker in a stored object that matches %s',
    async (keyPattern) => {
      const backend = await restoreBackend(stateWithPdfs, now);

      expect(await findMarkedTexts(backend)).toContainEqual(expect.stringMatching(keyPattern));
    },
  );
});

it('leaves the earlier text in no document, stored object or PDF', async () => {
  const backend = await restoreBackend(stateWithPdfs, now);

  await correctMarkedPost(backend);

  expect(await findMarkedTexts(backend)).toEqual([]);
});

it('has only the new text in rebuilt PDFs', async () => {
  const backend = await restoreBackend(stateWithPdfs, now);
  await correctMarkedPost(backend);

  await buildPdfs(backend, scenario, [scenario.issueId, secondIssueId]);

  expect(await findMarkedTexts(backend)).toEqual([]);
  expect(await findStoredText(backend, 'Pemba')).toEqual(
    expect.arrayContaining(
      [/\/issues\/.*\.pdf$/, /\/yearbooks\/.*\.pdf$/, /\/my-paper\/.*\.pdf$/].map((pattern) =>
        expect.stringMatching(pattern),
      ),
    ),
  );
});

it('leaves the earlier text nowhere after a failure at any write and a retry', async () => {
  const cleanBackend = await restoreBackend(stateBeforePublication, now);
  const writeCount = await interceptWrites(
    cleanBackend,
    () => {},
    () => correctMarkedPost(cleanBackend),
  );
  for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
    const backend = await restoreBackend(stateBeforePublication, now);
    const failWrite = (writeIndex) => {
      if (writeIndex === failingIndex) throw new Error(`Write ${writeIndex} fails`);
    };
    await interceptWrites(backend, failWrite, () =>
      Promise.allSettled([correctMarkedPost(backend)]),
    );

    await correctMarkedPost(backend);

    expect([failingIndex, await findMarkedTexts(backend)]).toEqual([failingIndex, []]);
  }
}, 240_000);

it('leaves the earlier text out of an issue that is published at the same time', async () => {
  const backend = await restoreBackend(stateBeforePublication, now);

  await Promise.all([publishIssue(backend.services, secondIssueId), correctMarkedPost(backend)]);

  expect(await findMarkedTexts(backend)).toEqual([]);
});
