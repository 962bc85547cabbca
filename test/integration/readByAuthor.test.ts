import { mapValues, range } from 'es-toolkit';

import { readByAuthor } from '../../functions/src/database/readByAuthor';
import { createTestBackend } from '../support/createTestBackend';

let firestore;

beforeEach(async () => {
  ({ firestore } = (await createTestBackend()).services);
});

const listIds = (reporterId, count) =>
  range(count).map((index) => `${reporterId}${String(index).padStart(3, '0')}`);

/** All reports have the same `createdAt`, so only their ids order them. */
async function writeReports(countsByReporterId) {
  const batch = firestore.batch();
  for (const [reporterId, count] of Object.entries(countsByReporterId)) {
    for (const id of listIds(reporterId, count)) {
      const fields = { circleId: 'circle', status: 'open', reporterId, createdAt: new Date(0) };
      batch.set(firestore.doc(`reports/${id}`), fields);
    }
  }
  await batch.commit();
}

async function readIds(authorLimit) {
  const query = firestore
    .collection('reports')
    .where('circleId', '==', 'circle')
    .where('status', '==', 'open');
  const snapshotsByReporterId = await readByAuthor(query, {
    authorField: 'reporterId',
    order: ['createdAt', 'desc'],
    authorLimit,
  });
  return mapValues(Object.fromEntries(snapshotsByReporterId), (snapshots) =>
    snapshots.map(({ id }) => id).reverse(),
  );
}

it.each([
  ['within an author’s documents', { a: 150, b: 100, c: 1 }],
  ['between two authors', { a: 100, b: 100, c: 1 }],
  ['with the last document', { a: 100, b: 100 }],
])('returns each document once when a page ends %s', async (_title, counts) => {
  await writeReports(counts);

  expect(await readIds(150)).toEqual(mapValues(counts, (count, id) => listIds(id, count)));
});

it('applies authorLimit across pages, and continues with the next author', async () => {
  await writeReports({ a: 190, b: 300, c: 1 });

  expect(mapValues(await readIds(50), (ids) => ids.length)).toEqual({ a: 50, b: 50, c: 1 });
});
