import { execFileSync } from 'node:child_process';

import { readZip } from './zip';

/** Returns every Firestore document by path, and every stored object by key. */
export async function readStoredState(backend) {
  const { firestore, mediaStore } = backend.services;
  const queries = [...(await firestore.listCollections()), firestore.collectionGroup('parts')];
  const results = await Promise.all(queries.map((query) => query.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  const keys = await mediaStore.listKeys();
  return {
    documents: Object.fromEntries(
      snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    ),
    objects: Object.fromEntries(
      await Promise.all(keys.map(async (key) => [key, await mediaStore.getBytes(key)])),
    ),
  };
}

/** Writes the result of `readStoredState` into an empty backend. */
export async function writeStoredState(backend, { documents, objects }) {
  const { firestore, mediaStore } = backend.services;
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();
  await Promise.all(Object.entries(objects).map(([key, bytes]) => mediaStore.put(key, bytes)));
}

async function getObjectText(key, bytes) {
  if (key.endsWith('.zip')) {
    const files = Object.entries(await readZip(bytes));
    const texts = await Promise.all(files.map(([path, file]) => getObjectText(path, file)));
    return [...files.map(([path]) => path), ...texts].join(' ');
  }
  if (!key.endsWith('.pdf')) return bytes.toString('latin1');
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
  // Hyphenation, tracking and drop caps split words.
  return text.replace(/[\s\u00ad\u2010-]/g, '');
}

/** Returns the paths and keys whose name or content, including PDF text and the files of a ZIP, contains `text`. */
export async function findStoredText(backend, text) {
  const { documents, objects } = await readStoredState(backend);
  const entries = [
    ...Object.entries(documents).map(([path, data]) => [path, JSON.stringify(data)]),
    ...(await Promise.all(
      Object.entries(objects).map(async ([key, bytes]) => [key, await getObjectText(key, bytes)]),
    )),
  ];
  return entries
    .filter(([name, content]) => `${name} ${content}`.toLowerCase().includes(text.toLowerCase()))
    .map(([name]) => name);
}
