import { getIssuePdfContract } from '@inkfold/core/contracts/pdf';
import { deleteAccountContract, removeItemContract } from '@inkfold/core/contracts/removal';
import { logger } from 'firebase-functions/logger';

import {
  getIssuePdfPrefix,
  getPersonalPdfPrefix,
  getYearbookPrefix,
} from '../../functions/src/media/mediaKeys';
import { TOKEN_LIFETIME_MS } from '../../functions/src/removal/accountDeletions';
import { createTestBackend } from '../support/createTestBackend';
import { listPdfKeys, runBeforeUpload } from '../support/pdf';
import { createRemovalScenario } from '../support/removalScenario';

let backend, scenario, issuePrefix;

beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  backend = await createTestBackend();
  scenario = await createRemovalScenario(backend);
  issuePrefix = getIssuePdfPrefix(scenario.circleId, scenario.issueId);
});

function getIssuePdf() {
  const request = { issueId: scenario.issueId, paperSize: 'a4' };
  return backend.call(getIssuePdfContract, scenario.readerId, request);
}

function removePost() {
  const request = { circleId: scenario.circleId, targetType: 'post', targetId: 'markedPost' };
  return backend.call(removeItemContract, scenario.editorId, request);
}

function putPdf(key) {
  return backend.services.mediaStore.put(key, Buffer.from('stale'));
}

it('deletes a stale build whose first deletion failed', async () => {
  runBeforeUpload(backend, async () => {
    await removePost();
    jest.spyOn(backend.services.mediaStore, 'delete').mockRejectedValueOnce(new Error('HTTP 503'));
  });

  await getIssuePdf();

  expect(await listPdfKeys(backend)).toEqual([`${issuePrefix}2-classic-a4-all.pdf`]);
});

it('deletes a stale build by a task if no request follows', async () => {
  runBeforeUpload(backend, async () => {
    await removePost();
    await backend.services.db.memberships.doc(`${scenario.circleId}_${scenario.readerId}`).delete();
    jest.spyOn(backend.services.mediaStore, 'delete').mockRejectedValueOnce(new Error('HTTP 503'));
  });
  await expect(getIssuePdf()).rejects.toMatchObject({ code: 'notMember' });

  await backend.runTasks();

  expect(await listPdfKeys(backend)).toEqual([]);
});

it('deletes every earlier revision with each build', async () => {
  await removePost();
  await putPdf(`${issuePrefix}1-sport-letter-all.pdf`);
  await putPdf(`${issuePrefix}readers/ben/1-digest-sport-letter-all.pdf`);

  await getIssuePdf();

  expect(await listPdfKeys(backend)).toEqual([`${issuePrefix}2-classic-a4-all.pdf`]);
});

it('deletes leftovers of every kind in the final run of an account deletion', async () => {
  await backend.call(deleteAccountContract, scenario.authorId, {});
  await backend.runTasks();
  await putPdf(`${issuePrefix}1-classic-a4-all.pdf`);
  await putPdf(`${getYearbookPrefix(scenario.circleId)}2027-a4-regular/digest.pdf`);
  await putPdf(`${getPersonalPdfPrefix(scenario.readerId)}digest.pdf`);

  backend.now += TOKEN_LIFETIME_MS;
  await backend.functions.enqueueDueAccountDeletions.run({});
  await backend.runTasks();

  expect(await listPdfKeys(backend)).toEqual([]);
});
