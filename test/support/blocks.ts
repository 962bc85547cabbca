function getBlockFields(userId, blockedId, circleId) {
  return { userId, blockedId, displayName: 'Blocked Ben', circleId };
}

/** Writes a block to the emulator, as the phone of `userId` would. */
export function writeBlock(backend, { userId, blockedId, circleId }) {
  const fields = { ...getBlockFields(userId, blockedId, circleId), updatedAt: new Date() };
  return backend.services.firestore.doc(`blocks/${blockedId}_${userId}`).set(fields);
}

/** Puts a block by `anna` into the `MemoryDatabase`. */
export function putBlock(services, blockedId) {
  const fields = { ...getBlockFields('anna', blockedId, 'home'), updatedAt: 0 };
  services.database.putDocument(`blocks/${blockedId}_anna`, fields);
}
