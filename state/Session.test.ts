import { createTestServices } from '@/test/fakes/createTestServices';
import { openIssue, putIssue } from '@/test/support/issueData';

import { endSession, loadSession } from './Session';

async function createUsedSession(services) {
  const session = await loadSession(services, 'anna');
  putIssue(services);
  await openIssue(session, 'first');
  session.drafts.openDraft('draft', 'home');
  await session.drafts.editFields('draft', { body: 'Sheep' });
  return session;
}

describe('a second user on the phone', () => {
  it.each([
    ['has signed out', endSession],
    ['has lost the sign-in', (services) => services.auth.signOut()],
  ])('loads no draft or issue of the first, who %s', async (_description, endSignIn) => {
    const services = createTestServices();
    await endSignIn(services, await createUsedSession(services));

    const session = await loadSession(services, 'ben');

    expect(session.drafts.listDrafts()).toEqual([]);
    expect(session.issues.storage.listRecords()).toEqual([]);
  });
});
