import { serverTimestamp } from 'firebase/firestore';

// User ids name their role in the tests. `outsider` is the editor of `otherCircle`.

export const PAST = new Date('2020-01-05T08:00:00Z');
const FUTURE = new Date('2099-01-04T08:00:00Z');
export const SERVER_TIME = serverTimestamp();
const TIMESTAMPS = { createdAt: SERVER_TIME, updatedAt: SERVER_TIME };

export const USER = {
  displayName: 'Anna',
  birthday: null,
  language: 'en',
  timeZone: 'Europe/Berlin',
  mutedNotifications: [],
  plan: 'none',
  planOwnerOf: [],
  createdAt: PAST,
};

export const CIRCLE = { kind: 'club', isSpecialEdition: false, openIssue: { id: 'openIssue' } };
export const SPECIAL_EDITION = { ...CIRCLE, kind: 'family', isSpecialEdition: true };
export const OPEN_ISSUE = {
  circleId: 'circle',
  status: 'open',
  publishAt: FUTURE,
  claimedAt: null,
};
export const DUE_ISSUE = { ...OPEN_ISSUE, publishAt: PAST };

export const DRAFT = {
  circleId: 'circle',
  authorId: 'owner',
  issueId: null,
  status: 'draft',
  kind: 'story',
  headline: 'Traffic Jam, Mostly Sheep',
  body: 'We left at eight.',
  photoKeys: [],
  teamId: null,
  bylineName: '',
  ingredients: '',
  recipientName: '',
  eventTime: '',
  isPinned: false,
  revision: 1,
  lastWriteId: 'write1',
  submittedAt: null,
  ...TIMESTAMPS,
};

export const LETTER = {
  circleId: 'circle',
  postId: 'publishedPost',
  userId: 'owner',
  kind: 'letter',
  text: 'Lovely story.',
  issueId: null,
  ...TIMESTAMPS,
};

export const BOARD_QUESTION = {
  circleId: 'circle',
  audience: 'board',
  text: 'When will the pitch reopen?',
  authorId: 'owner',
  issueId: null,
  isPrinted: false,
  ...TIMESTAMPS,
};

export const WEEKLY_QUESTION = {
  ...BOARD_QUESTION,
  audience: 'all',
  authorId: null,
  issueId: 'openIssue',
};

export const ANSWER = {
  circleId: 'circle',
  questionId: 'weeklyQuestion',
  userId: 'owner',
  text: 'Pancakes.',
  issueId: null,
  ...TIMESTAMPS,
};

export const BLOCK = {
  userId: 'owner',
  blockedId: 'member',
  displayName: 'Ben',
  circleId: 'circle',
  updatedAt: SERVER_TIME,
};

export const VOTE = {
  circleId: 'circle',
  pollId: 'poll',
  userId: 'owner',
  optionIndex: 0,
  updatedAt: SERVER_TIME,
};

export const EVENT = {
  circleId: 'circle',
  createdBy: 'owner',
  kind: 'event',
  title: 'Summer fair',
  date: '2027-07-04',
  updatedAt: SERVER_TIME,
};

export function createMembership(userId, role, circleId = 'circle') {
  return { [`memberships/${circleId}_${userId}`]: { circleId, userId, role } };
}

export const BASE_DOCUMENTS = {
  'circles/circle': CIRCLE,
  'circles/otherCircle': CIRCLE,
  ...createMembership('owner', 'member'),
  ...createMembership('member', 'member'),
  ...createMembership('editor', 'editor'),
  ...createMembership('outsider', 'editor', 'otherCircle'),
  'issues/openIssue': OPEN_ISSUE,
  'issues/publishedIssue': { ...DUE_ISSUE, status: 'published', number: 1, claimedAt: PAST },
  'posts/publishedPost': {
    ...DRAFT,
    authorId: 'member',
    status: 'published',
    issueId: 'publishedIssue',
  },
  'questions/weeklyQuestion': WEEKLY_QUESTION,
  'polls/poll': { circleId: 'circle', issueId: 'openIssue', options: ['Lake', 'Hills'] },
};
