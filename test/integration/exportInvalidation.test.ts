import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { correctPostContract } from '@inkfold/core/contracts/corrections';
import {
  deleteAccountContract,
  removeEventContract,
  removeItemContract,
} from '@inkfold/core/contracts/removal';

import { createTestBackend } from '../support/createTestBackend';
import {
  buildExport,
  getExportUrl,
  listZipKeys,
  readExportRecord,
  requestExport,
} from '../support/dataExports';
import { createTestCircle, createTestMember } from '../support/documents';
import { createPostWithPhoto } from '../support/photos';
import { writeEvent } from '../support/publication';
import { publishWithoutPdf } from '../support/removalScenario';
import { findStoredText } from '../support/storedState';

let backend;
let circleId;
let editorId;
let userId;
let postId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  userId = await createTestMember(backend, circleId);
  postId = await createPostWithPhoto(backend, circleId, userId, { headline: 'Zanzibar' });
  await publishWithoutPdf(backend, circleId);
});

async function readStatus() {
  return (await readExportRecord(backend, userId))?.status;
}

function removePost() {
  const item = { circleId, targetType: 'post', targetId: postId };
  return backend.call(removeItemContract, editorId, item);
}

function correctHeadline() {
  const changes = [{ postId, fields: { headline: 'Pemba' }, captions: {} }];
  return backend.call(correctPostContract, userId, { circleId, postId, changes });
}

/** Drops the task that repeats a removal or a correction, so that only the callable's own work shows. */
function dropPendingTasks() {
  backend.services.taskQueue.pendingTasks.length = 0;
}

describe('a finished export', () => {
  beforeEach(() => buildExport(backend, userId));

  it('is outdated and deleted by a removal', async () => {
    await removePost();

    expect([await listZipKeys(backend), await readStatus()]).toEqual([[], 'outdated']);
  });

  it('is outdated and deleted by a correction', async () => {
    await correctHeadline();

    expect([await listZipKeys(backend), await readStatus()]).toEqual([[], 'outdated']);
  });

  it('is deleted by the removal of a date that was never printed', async () => {
    const event = { circleId, createdBy: userId, kind: 'event', title: 'Fair', date: '2027-09-01' };
    await writeEvent(backend, { id: 'event', ...event });

    await backend.call(removeEventContract, editorId, { circleId, eventId: 'event' });

    expect(await listZipKeys(backend)).toEqual([]);
  });

  it('is deleted by a removal while its replacement is queued', async () => {
    await requestExport(backend, userId);

    await removePost();

    expect(await listZipKeys(backend)).toEqual([]);
  });

  it('is deleted by the retry of a removal whose deletion failed', async () => {
    jest
      .spyOn(backend.services.mediaStore, 'deleteByPrefix')
      .mockRejectedValueOnce(new Error('503'));
    await expect(removePost()).rejects.toThrow('503');

    await backend.runTasks();

    expect(await listZipKeys(backend)).toEqual([]);
  });

  it('outlasts a removal in a circle that it has nothing from', async () => {
    const { editorId: outsiderId } = await createTestCircle(backend);
    await buildExport(backend, outsiderId);

    await removePost();

    expect((await readExportRecord(backend, outsiderId)).status).toBe('ready');
  });

  it('gives no link once the account is deleted', async () => {
    await backend.call(deleteAccountContract, userId, {});

    await expect(getExportUrl(backend, userId)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe.each([
  ['the own data', () => [userId, {}]],
  ['the whole paper', () => [editorId, { circleId }]],
])('while %s is being exported', (_scope, getRequest) => {
  /** Runs `action` after the ZIP has been written, and before the media store has it. */
  function runBeforeZipUpload(action) {
    const { mediaStore } = backend.services;
    const put = mediaStore.put.bind(mediaStore);
    const spy = jest.spyOn(mediaStore, 'put').mockImplementation(async (key, bytes) => {
      if (key.endsWith('.zip')) {
        spy.mockRestore();
        await action();
      }
      await put(key, bytes);
    });
  }

  it.each([
    ['a removal', removePost],
    ['a correction', correctHeadline],
  ])('%s restarts the build, and leaves the earlier text nowhere', async (_change, changePost) => {
    runBeforeZipUpload(() => changePost().then(dropPendingTasks));

    await buildExport(backend, ...getRequest());

    expect((await readExportRecord(backend, ...getRequest())).status).toBe('ready');
    expect(await findStoredText(backend, 'Zanzibar')).toEqual([]);
  });

  it('deleting the account leaves no file', async () => {
    runBeforeZipUpload(async () => {
      await backend.call(deleteAccountContract, getRequest()[0], {});
      await backend.runTasks();
    });

    await buildExport(backend, ...getRequest());

    expect(await listZipKeys(backend)).toEqual([]);
  });

  it('deleting the circle leaves no file', async () => {
    runBeforeZipUpload(async () => {
      await backend.call(deleteCircleContract, editorId, { circleId });
      await backend.runTasks();
    });

    await buildExport(backend, ...getRequest());

    expect(await listZipKeys(backend)).toEqual([]);
  });
});
