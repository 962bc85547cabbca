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

  it('deletes the entries and files of the first, who has lost the sign-in', async () => {
    const services = createTestServices();
    const { drafts } = await createUsedSession(services);
    await drafts.store.copyPhoto('draft', 'photo', 'file:///sheep.jpg');

    await loadSession(services, 'ben');

    expect([...services.storage.entries.keys(), ...services.files.contents.keys()]).toEqual([]);
  });
});

it('keeps the drafts of a user who signs in again after losing the sign-in', async () => {
  const services = createTestServices();
  await createUsedSession(services);

  const { drafts } = await loadSession(services, 'anna');

  expect(drafts.listDrafts()).toMatchObject([{ fields: { body: 'Sheep' } }]);
});
