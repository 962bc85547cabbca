import { createTestServices } from '@/test/fakes/createTestServices';
import { openIssue, putIssue } from '@/test/support/issueData';
import { beginCartoon, createStoredSession } from '@/test/support/unsentWork';

import { getDraftText } from '../drafts/Draft';
import { saveReadingPosition } from '../reader/readingPositionStore';
import { clearDeletedUsers } from './otherUsers';
import { clearFormerCircles, endSession, loadSession } from './Session';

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

  async function replaceUser(services, deletedUserIds = []) {
    const { drafts } = await createUsedSession(services);
    await drafts.store.copyPhoto('draft', 'photo', 'file:///sheep.jpg');
    services.backend.handlers.findDeletedAccounts = () => ({ userIds: deletedUserIds });
    await loadSession(services, 'ben');
    await clearDeletedUsers(services, 'ben');
  }

  it('keeps the drafts of the first, who has lost the sign-in, until that user returns', async () => {
    const services = createTestServices();
    await replaceUser(services);

    const { drafts } = await loadSession(services, 'anna');

    expect(drafts.listDrafts()).toMatchObject([{ fields: { body: 'Sheep' } }]);
  });

  it('keeps the drafts of the first when the second signs out', async () => {
    const services = createTestServices();
    await createUsedSession(services);

    await endSession(services, await loadSession(services, 'ben'));

    expect((await loadSession(services, 'anna')).drafts.listDrafts()).toHaveLength(1);
  });

  it('deletes the stored issues of the first', async () => {
    const services = createTestServices();

    await replaceUser(services);

    expect([...services.storage.entries.values()].join()).not.toContain('Home Times');
  });

  it('deletes the entries and files of the first once that account is known to be deleted', async () => {
    const services = createTestServices();

    await replaceUser(services, ['anna']);

    expect([...services.storage.entries.keys(), ...services.files.contents.keys()]).toEqual([]);
  });
});

it('keeps the drafts of a user who signs in again after losing the sign-in', async () => {
  const services = createTestServices();
  await createUsedSession(services);

  const { drafts } = await loadSession(services, 'anna');

  expect(drafts.listDrafts()).toMatchObject([{ fields: { body: 'Sheep' } }]);
});

it('stores no membership notice if the session ends during clearFormerCircles', async () => {
  const { services, session } = await createStoredSession();
  const storedKeys = await services.storage.getAllKeys();
  let resolveKeys;
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (resolveKeys = resolve)));
  const cleanup = clearFormerCircles(services, session, []);

  await endSession(services, session);
  resolveKeys(storedKeys);
  await cleanup;

  expect([...services.storage.entries.keys()].join()).not.toContain('users/anna');
});

describe('clearFormerCircles', () => {
  let services, session;

  beforeEach(async () => {
    services = createTestServices();
    session = await loadSession(services, 'anna');
  });

  it('deletes the reading positions of a former circle only', async () => {
    const position = { text: null, pageIndex: 1 };
    for (const circleId of ['home', 'club']) {
      saveReadingPosition(session.readingPositions, { paperId: circleId, circleId, position });
    }

    await clearFormerCircles(services, session, ['club']);

    const { readingPositions } = await loadSession(services, 'anna');
    expect(readingPositions.getState().entries).toMatchObject([{ circleId: 'club' }]);
  });

  it('deletes the puzzle progress from storage and memory', async () => {
    (await session.puzzles.loadStore('home', 'first')).setState({ quiz: { question: 1 } });

    await clearFormerCircles(services, session, []);

    expect((await session.puzzles.loadStore('home', 'first')).getState().quiz).toEqual({});
  });

  it("keeps only the typed text among a former circle's form input", async () => {
    session.unsentTexts.setState({
      'home/letter/post': 'Well done',
      'home/weeklyAnswer/question': ' ',
      'home/event/new/title': 'Theo',
      'home/event/new/kind': 'birthday',
      'club/event/new/kind': 'event',
    });

    await clearFormerCircles(services, session, ['club']);

    expect(session.unsentTexts.getState()).toEqual({
      'home/letter/post': 'Well done',
      'home/event/new/title': 'Theo',
      'club/event/new/kind': 'event',
    });
  });

  it('keeps the text of an unfinished cartoon as a draft', async () => {
    const cartoon = await beginCartoon(session);
    cartoon.setText('headline', 'Traffic');
    cartoon.setText('caption', 'On the lane');
    cartoon.updatePanel(cartoon.store.getState().panels[0].id, { speech: 'Baa' });

    await clearFormerCircles(services, session, []);

    const { drafts } = await loadSession(services, 'anna');
    expect(drafts.listDrafts().map(getDraftText)).toEqual(['Traffic\n\nBaa\n\nOn the lane']);
  });

  it('makes no draft of a cartoon without text', async () => {
    await beginCartoon(session);

    await clearFormerCircles(services, session, []);

    expect(session.drafts.store.listDrafts()).toEqual([]);
  });
});
