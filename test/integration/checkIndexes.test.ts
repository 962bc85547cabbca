import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getLocalApp } from '../../dev/createLocalServices';
import { checkIndexes } from '../../scripts/checkIndexes';

/** Returns a new project in which the archive query has run, ordered by `fieldPath`. */
async function runArchiveQuery(fieldPath) {
  const projectId = `demo-indexes-${randomUUID()}`;
  const app = getLocalApp(projectId);
  await getFirestore(app)
    .collection('issues')
    .where('circleId', '==', 'circle')
    .where('status', '==', 'published')
    .orderBy(fieldPath, 'desc')
    .get();
  await deleteApp(app);
  return projectId;
}

it('accepts a query whose index is declared', async () => {
  await expect(checkIndexes([await runArchiveQuery('number')])).resolves.toBeUndefined();
});

it('rejects with the definition of a missing index', async () => {
  await expect(checkIndexes([await runArchiveQuery('revision')])).rejects.toThrow(
    '{"fieldPath":"revision","order":"DESCENDING"}',
  );
});
