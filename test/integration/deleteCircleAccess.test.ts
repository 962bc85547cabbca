import { deleteCircleContract } from '@inkfold/core/contracts/circles';

import { readRole } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
});

describe('deleteCircle', () => {
  function deleteCircle({ circleId, editorId }) {
    return backend.call(deleteCircleContract, editorId, { circleId });
  }

  it('ends the access of 500 members before the task has run', async () => {
    const { firestore } = backend.services;
    const circle = await createTestCircle(backend);
    const batch = firestore.batch();
    for (let index = 1; index < 500; index++) {
      const { circleId } = circle;
      batch.set(firestore.doc(`memberships/${circleId}_user-${index}`), { circleId });
    }
    await batch.commit();

    await deleteCircle(circle);

    expect((await firestore.collection('memberships').get()).size).toBe(0);
  });

  it('enqueues the deletion of the content', async () => {
    const circle = await createTestCircle(backend);

    await deleteCircle(circle);

    expect(backend.services.taskQueue.pendingTasks).toEqual([
      { name: 'deleteCircleData', payload: { circleId: circle.circleId } },
    ]);
  });

  it('keeps the circle when the task cannot be enqueued', async () => {
    const circle = await createTestCircle(backend);
    jest.spyOn(backend.services.taskQueue, 'enqueue').mockRejectedValue(new Error('Queue is down'));

    await expect(deleteCircle(circle)).rejects.toThrow('Queue is down');

    expect(await readRole(backend, circle.circleId, circle.editorId)).toBe('editor');
  });

  it('rejects a co-editor', async () => {
    const { circleId } = await createTestCircle(backend);
    const coEditorId = await createTestMember(backend, circleId, { role: 'coEditor' });

    await expect(deleteCircle({ circleId, editorId: coEditorId })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
