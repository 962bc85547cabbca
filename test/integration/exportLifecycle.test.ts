import { DAY_MS, MINUTE_MS } from '@inkfold/core/time/durations';

import { runFunction } from '../../dev/runFunction';
import { createTestBackend } from '../support/createTestBackend';
import {
  buildExport,
  downloadExport,
  getExportUrl,
  listZipKeys,
  readExportRecord,
  requestExport,
} from '../support/dataExports';
import { createTestCircle, createTestMember } from '../support/documents';
import { runBeforeUpload } from '../support/pdf';
import { createPostWithPhoto } from '../support/photos';
import { publishWithoutPdf } from '../support/removalScenario';

let backend;
let circleId;
let editorId;
let userId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
  userId = await createTestMember(backend, circleId);
  await createPostWithPhoto(backend, circleId, userId, { headline: 'Zanzibar' });
  await publishWithoutPdf(backend, circleId);
});

async function readStatus() {
  return (await readExportRecord(backend, userId))?.status;
}

function runExpiry() {
  return runFunction(backend.functions, 'expireDataExports', {});
}

describe('a request', () => {
  it('enqueues one task while a build is running', async () => {
    await requestExport(backend, userId);
    await requestExport(backend, userId);

    expect(backend.services.taskQueue.pendingTasks).toHaveLength(1);
  });

  it('replaces the previous file', async () => {
    await buildExport(backend, userId);
    await createPostWithPhoto(backend, circleId, userId, { headline: 'Thaw' });

    await buildExport(backend, userId);

    expect(await listZipKeys(backend)).toHaveLength(1);
    expect(String((await downloadExport(backend, userId))['data.json'])).toContain('Thaw');
  });

  it('is refused after ten builds in a day', async () => {
    for (let count = 0; count < 10; count++) await buildExport(backend, userId);

    await expect(requestExport(backend, userId)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('is recorded as failed if the queue refuses the task', async () => {
    jest.spyOn(backend.services.taskQueue, 'enqueue').mockRejectedValueOnce(new Error('503'));

    await expect(requestExport(backend, userId)).rejects.toThrow('503');

    expect(await readStatus()).toBe('failed');
  });
});

describe('a build', () => {
  it('records its progress', async () => {
    const { mediaStore } = backend.services;
    const getBytes = mediaStore.getBytes.bind(mediaStore);
    jest.spyOn(mediaStore, 'getBytes').mockImplementation((key) => {
      backend.now += MINUTE_MS;
      return getBytes(key);
    });
    let record;
    runBeforeUpload(backend, async () => (record = await readExportRecord(backend, userId)));

    await buildExport(backend, userId);

    expect(record.status).toBe('building');
    expect(record.progress).toBeGreaterThan(0);
  });

  it('records the size of the file', async () => {
    await buildExport(backend, userId);

    const { file } = await readExportRecord(backend, userId);
    expect(file.byteCount).toBe((await backend.services.mediaStore.getBytes(file.key)).length);
  });

  it('gives no link while it is running', async () => {
    await requestExport(backend, userId);

    await expect(getExportUrl(backend, userId)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('keeps one file if its task is delivered twice', async () => {
    await requestExport(backend, userId);
    const [{ name, payload }] = backend.services.taskQueue.pendingTasks;
    runBeforeUpload(backend, () => runFunction(backend.functions, name, { data: payload }));

    await backend.runTasks();

    expect(await listZipKeys(backend)).toEqual([
      (await readExportRecord(backend, userId)).file.key,
    ]);
  });

  it('succeeds on a retry after a storage error', async () => {
    jest.spyOn(backend.services.mediaStore, 'getBytes').mockRejectedValueOnce(new Error('503'));
    await expect(buildExport(backend, userId)).rejects.toThrow('503');

    await backend.runTasks();

    expect(await readStatus()).toBe('ready');
  });

  it('fails after its third attempt', async () => {
    jest.spyOn(backend.services.mediaStore, 'getBytes').mockRejectedValue(new Error('503'));
    await requestExport(backend, userId);
    const statuses = [];

    for (let count = 0; count < 3; count++) {
      await expect(backend.runTasks()).rejects.toThrow('503');
      statuses.push(await readStatus());
    }

    expect(statuses).toEqual(['building', 'building', 'failed']);
  });

  it.each([
    [14, 'building'],
    [15, 'failed'],
  ])('without progress for %i minutes is %s', async (minuteCount, expectedStatus) => {
    await requestExport(backend, userId);
    backend.now += minuteCount * MINUTE_MS;

    await runExpiry();

    expect(await readStatus()).toBe(expectedStatus);
  });
});

describe('a finished export', () => {
  beforeEach(() => buildExport(backend, userId));

  it('is kept for a day', async () => {
    backend.now += DAY_MS - 1;

    await runExpiry();

    expect(await listZipKeys(backend)).toHaveLength(1);
  });

  it('gives no link after a day', async () => {
    backend.now += DAY_MS;

    await expect(getExportUrl(backend, userId)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('is deleted after a day', async () => {
    backend.now += DAY_MS;

    await runExpiry();

    expect([await listZipKeys(backend), await readStatus()]).toEqual([[], undefined]);
  });

  it('gives no link to another user', async () => {
    await expect(getExportUrl(backend, editorId)).rejects.toMatchObject({ code: 'notFound' });
  });

  it('outlasts a publication', async () => {
    await backend.services.db.dataExports
      .doc(`account_${userId}`)
      .update({ expiresAt: new Date(backend.now + 30 * DAY_MS) });

    await publishWithoutPdf(backend, circleId);

    expect(await readStatus()).toBe('ready');
  });
});
