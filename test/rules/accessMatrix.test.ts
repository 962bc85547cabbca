import {
  ANSWER,
  BLOCK,
  BOARD_QUESTION,
  CIRCLE,
  DRAFT,
  EVENT,
  LETTER,
  OPEN_ISSUE,
  SERVER_TIME,
  USER,
  VOTE,
  WEEKLY_QUESTION,
} from '../support/rulesDocuments';
import {
  ALLOWED,
  deleteAs,
  DENIED,
  getAs,
  listAs,
  mergeAs,
  seedDocuments,
  setAs,
} from '../support/rulesEnvironment';

// The permitted users come last, so that a denied request always runs against the seeded state.
const USER_IDS = ['signedOut', 'outsider', 'editor', 'member', 'owner'];
const OWNER = ['owner'];
const MEMBERS = ['editor', 'member', 'owner'];

const IN_CIRCLE = { circleId: 'circle' };
const BY_USER = { ...IN_CIRCLE, userId: 'owner' };
const BY_AUTHOR = { ...IN_CIRCLE, authorId: 'owner' };
const MEMBERS_READ = { get: MEMBERS, list: MEMBERS };
const OWNER_READS = { get: OWNER, list: OWNER };
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };

const SERVER_COLLECTIONS = [
  'inviteCodes',
  'signInCodes',
  'secretFingerprints',
  'emailIndex',
  'devices',
  'photos',
  'rateLimits',
  'publicationHistories',
  'browserGuests',
  'emailReaders',
  'readerRefusals',
  'yearbooks',
];

// `allowed` lists who may perform each operation. Everybody else is denied.
const CASES = [
  {
    path: 'users/owner',
    data: USER,
    filters: {},
    changes: { displayName: 'Anne' },
    allowed: { get: OWNER, update: OWNER },
  },
  { path: 'circles/circle', data: CIRCLE, filters: {}, allowed: { get: MEMBERS } },
  {
    path: 'memberships/circle_newMember',
    data: { ...IN_CIRCLE, userId: 'newMember', role: 'member' },
    allowed: MEMBERS_READ,
  },
  { path: 'teams/team', data: IN_CIRCLE, allowed: MEMBERS_READ },
  { path: 'issues/openIssue', data: OPEN_ISSUE, allowed: MEMBERS_READ },
  { path: 'issues/publishedIssue/parts/part', data: IN_CIRCLE, allowed: { get: MEMBERS } },
  { path: 'issues/openIssue/parts/part', data: IN_CIRCLE, allowed: {} },
  {
    path: 'crosswords/published',
    data: { ...IN_CIRCLE, issueId: 'publishedIssue' },
    allowed: { get: MEMBERS },
  },
  { path: 'crosswords/unpublished', data: { ...IN_CIRCLE, issueId: 'openIssue' }, allowed: {} },
  {
    path: 'posts/draft',
    data: DRAFT,
    filters: BY_AUTHOR,
    changes: { revision: 2, updatedAt: SERVER_TIME },
    allowed: { ...OWNER_READS, create: OWNER, update: OWNER },
  },
  {
    path: 'reactions/letter',
    data: LETTER,
    filters: BY_USER,
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  {
    path: 'reactions/publishedPost_owner',
    data: { ...LETTER, kind: 'heart', text: '' },
    filters: BY_USER,
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  {
    path: 'questions/weeklyQuestion',
    data: { ...WEEKLY_QUESTION, authorId: 'editor' },
    filters: { ...IN_CIRCLE, audience: 'all' },
    allowed: MEMBERS_READ,
  },
  {
    path: 'questions/boardQuestion',
    data: BOARD_QUESTION,
    filters: BY_AUTHOR,
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  {
    path: 'questions/printedBoardQuestion',
    data: { ...BOARD_QUESTION, issueId: 'publishedIssue', isPrinted: true },
    filters: { ...IN_CIRCLE, isPrinted: true },
    allowed: MEMBERS_READ,
  },
  {
    path: 'answers/weeklyQuestion_owner',
    data: ANSWER,
    filters: BY_USER,
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  { path: 'polls/poll', data: IN_CIRCLE, allowed: MEMBERS_READ },
  {
    path: 'votes/poll_owner',
    data: VOTE,
    filters: BY_USER,
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  { path: 'events/event', data: EVENT, allowed: { ...MEMBERS_READ, ...OWNER_WRITES } },
  {
    path: 'reports/report',
    data: { ...IN_CIRCLE, reporterId: 'owner', status: 'open' },
    filters: { ...IN_CIRCLE, status: 'open' },
    allowed: { get: ['owner'] },
  },
  {
    path: 'blocks/member_owner',
    data: BLOCK,
    filters: { userId: 'owner' },
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  { path: 'dataExports/account_owner', data: BY_USER, filters: BY_USER, allowed: { get: OWNER } },
  { path: 'dataExports/paper_circle_owner', data: BY_USER, allowed: { get: OWNER } },
  { path: 'purchases/purchase', data: BY_USER, filters: BY_USER, allowed: OWNER_READS },
  ...SERVER_COLLECTIONS.map((name) => ({
    path: `${name}/owner`,
    data: BY_USER,
    filters: BY_USER,
    allowed: {},
  })),
];

describe.each(CASES)('$path', ({ path, data, filters = IN_CIRCLE, changes = data, allowed }) => {
  const operations = {
    get: (userId) => getAs(userId, path),
    list: (userId) => listAs(userId, path.slice(0, path.lastIndexOf('/')), filters),
    create: (userId) => setAs(userId, path, data),
    update: (userId) => mergeAs(userId, path, changes),
    delete: (userId) => deleteAs(userId, path),
  };

  it.each(Object.keys(operations).map((name) => [name, allowed[name] ?? []]))(
    'allows %s only for %j',
    async (operation, allowedUserIds) => {
      await seedDocuments({ [path]: operation === 'create' ? null : data });

      const outcomes = {};
      for (const userId of USER_IDS) outcomes[userId] = await operations[operation](userId);

      expect(outcomes).toEqual(
        Object.fromEntries(
          USER_IDS.map((id) => [id, allowedUserIds.includes(id) ? ALLOWED : DENIED]),
        ),
      );
    },
  );
});
