import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteApp, getApps } from 'firebase-admin/app';

import { getAddress } from '../../dev/environment';
import { LocalBackend } from '../../dev/LocalBackend';

/** Each Jest worker has its own emulator project, so that workers can clear it independently. */
export const TEST_PROJECT_ID = `demo-inkfold-test-${process.env.JEST_WORKER_ID}`;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inkfold-test-'));

afterAll(async () => {
  rmSync(temporaryDirectory, { recursive: true });
  await Promise.all(getApps().map(deleteApp));
});

/** Clears the worker's database and returns a backend whose clock is Monday 2027-01-04, 12:00 UTC. */
export async function createTestBackend() {
  const documentsPath = `projects/${TEST_PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${getAddress('firestore')}/emulator/v1/${documentsPath}`, {
    method: 'DELETE',
  });
  const backend = new LocalBackend(
    TEST_PROJECT_ID,
    mkdtempSync(path.join(temporaryDirectory, 'media-')),
  );
  backend.now = Date.parse('2027-01-04T12:00:00Z');
  return backend;
}
