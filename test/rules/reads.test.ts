import { orderBy } from 'firebase/firestore';

import { ANSWER, createMembership, LETTER, VOTE } from '../support/rulesDocuments';
import {
  ALLOWED,
  deleteAs,
  DENIED,
  getAs,
  listAs,
  seedDocuments,
} from '../support/rulesEnvironment';

describe('queries', () => {
  it.each([
    ['memberships', { userId: 'owner' }],
    ['posts', { circleId: 'circle', authorId: 'owner', issueId: null }],
    ['posts', { circleId: 'circle', authorId: 'owner', status: 'draft' }],
    ['reactions', { circleId: 'circle', userId: 'owner', issueId: null }],
    ['answers', { circleId: 'circle', userId: 'owner', issueId: null }],
    ['questions', { circleId: 'circle', authorId: 'owner', issueId: null }],
    ['reports', { reporterId: 'owner' }],
    ['purchases', { userId: 'owner' }],
  ])('allows %s filtered by %j for the owner only', async (path, filters) => {
    await seedDocuments();

    expect(await listAs('owner', path, filters)).toBe(ALLOWED);
    expect(await listAs('editor', path, filters)).toBe(DENIED);
  });

  it.each(['posts', 'reactions', 'answers', 'votes', 'questions', 'purchases'])(
    'denies an editor the query of all %s in the circle',
    async (path) => {
      await seedDocuments();

      expect(await listAs('editor', path, { circleId: 'circle' })).toBe(DENIED);
    },
  );

  it('allows the archive query for members only', async () => {
    await seedDocuments();
    const filters = { circleId: 'circle', status: 'published' };

    expect(await listAs('member', 'issues', filters, orderBy('number', 'desc'))).toBe(ALLOWED);
    expect(await listAs('outsider', 'issues', filters, orderBy('number', 'desc'))).toBe(DENIED);
  });

  it.each([
    ['by creator', { circleId: 'circle' }, orderBy('createdBy')],
    ['of one creator', { circleId: 'circle', createdBy: 'owner' }, orderBy('date', 'desc')],
  ])('allows the query of events %s for members only', async (_title, filters, order) => {
    await seedDocuments();

    expect(await listAs('member', 'events', filters, order)).toBe(ALLOWED);
    expect(await listAs('outsider', 'events', filters, order)).toBe(DENIED);
  });

  it.each(['editor', 'coEditor', 'guest'])('denies the role %s the open reports', async (role) => {
    await seedDocuments(createMembership('member', role));

    expect(await listAs('member', 'reports', { circleId: 'circle', status: 'open' })).toBe(DENIED);
  });
});

describe('issue parts', () => {
  const PATH = 'issues/publishedIssue/parts/part';

  it.each([
    ['a guest', createMembership('member', 'guest'), ALLOWED],
    ['an honoree', createMembership('member', 'honoree'), ALLOWED],
    ['a removed member', { 'memberships/circle_member': null }, DENIED],
  ])('resolves get by %s', async (_name, documents, expected) => {
    await seedDocuments({ [PATH]: { circleId: 'circle' }, ...documents });

    expect(await getAs('member', PATH)).toBe(expected);
  });
});

describe('missing documents', () => {
  it('allows get of the queued question for members only', async () => {
    await seedDocuments();

    expect(await getAs('editor', 'questions/circle_queued')).toBe(ALLOWED);
    expect(await getAs('outsider', 'questions/circle_queued')).toBe(DENIED);
  });

  it.each([
    'posts/missing',
    'reactions/missing',
    'reactions/publishedPost_owner',
    'questions/missing',
    'answers/weeklyQuestion_owner',
    'votes/poll_owner',
    'polls/missing',
    'events/missing',
    'memberships/otherCircle_owner',
  ])('allows get of %s when signed in', async (path) => {
    await seedDocuments();

    expect(await getAs('owner', path)).toBe(ALLOWED);
    expect(await getAs('signedOut', path)).toBe(DENIED);
  });

  it.each([
    'reactions/missing',
    'reactions/publishedPost_owner',
    'questions/missing',
    'answers/weeklyQuestion_owner',
    'votes/poll_owner',
    'events/missing',
  ])('allows delete of %s when signed in', async (path) => {
    await seedDocuments();

    expect(await deleteAs('owner', path)).toBe(ALLOWED);
    expect(await deleteAs('signedOut', path)).toBe(DENIED);
  });

  describe.each([
    ['reactions/publishedPost_owner', { ...LETTER, kind: 'heart', text: '' }],
    ['answers/weeklyQuestion_owner', ANSWER],
    ['votes/poll_owner', VOTE],
    ['memberships/secondCircle_owner', { circleId: 'secondCircle', userId: 'owner' }],
  ])('%s', (path, data) => {
    it.each([
      ['exists', data],
      ['is missing', null],
    ])('denies get and delete by another user when it %s', async (_state, document) => {
      await seedDocuments({ [path]: document });

      expect(await getAs('editor', path)).toBe(DENIED);
      expect(await deleteAs('editor', path)).toBe(DENIED);
    });
  });
});
