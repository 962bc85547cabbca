import { Firestore, WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs `action`, and awaits `onWrite(writeIndex)` before each of its Firestore commits and service
 * mutations. A throw from `onWrite` fails that write. Returns the number of writes.
 */
export async function interceptWrites(backend, onWrite, action) {
  const { auth, mediaStore, pushService, taskQueue } = backend.services;
  let writeCount = 0;
  const spies = [
    // A write to a single document also commits a batch.
    [WriteBatch.prototype, 'commit'],
    [Firestore.prototype, 'runTransaction'],
    [auth, 'deleteUser'],
    [mediaStore, 'delete'],
    [pushService, 'unregisterAllDevices'],
    [taskQueue, 'enqueue'],
  ].map(([owner, methodName]) => {
    const method = owner[methodName];
    return jest.spyOn(owner, methodName).mockImplementation(async function (...parameters) {
      await onWrite(writeCount++);
      return method.apply(this, parameters);
    });
  });
  try {
    await action();
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return writeCount;
}
