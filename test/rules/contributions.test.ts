import { LIMITS } from '@inkfold/core/limits';

import {
  ANSWER,
  BOARD_QUESTION,
  CIRCLE,
  createMembership,
  DRAFT,
  DUE_ISSUE,
  EVENT,
  LETTER,
  OPEN_ISSUE,
  PAST,
  SERVER_TIME,
  SPECIAL_EDITION,
  VOTE,
} from '../support/rulesDocuments';
import { ALLOWED, deleteAs, DENIED, seedDocuments, setAs } from '../support/rulesEnvironment';

const DOCUMENTS = {
  post: ['posts/post', DRAFT],
  letter: ['reactions/letter', LETTER],
  heart: ['reactions/publishedPost_owner', { ...LETTER, kind: 'heart', text: '' }],
  question: ['questions/question', BOARD_QUESTION],
  answer: ['answers/weeklyQuestion_owner', ANSWER],
  vote: ['votes/poll_owner', VOTE],
  event: ['events/event', EVENT],
};

function writeDocument(name, fields = {}, path = DOCUMENTS[name][0]) {
  return setAs('owner', path, { ...DOCUMENTS[name][1], ...fields });
}

function seedDocument(name, fields = {}, documents = {}) {
  const [path, data] = DOCUMENTS[name];
  return seedDocuments({ [path]: { ...data, ...fields }, ...documents });
}

describe.each(Object.keys(DOCUMENTS))('%s', (name) => {
  it.each([
    ['a guest', ALLOWED, createMembership('owner', 'guest')],
    ['an honoree', DENIED, createMembership('owner', 'honoree')],
    ['a removed member', DENIED, { 'memberships/circle_owner': null }],
  ])('resolves create by %s as %s', async (_role, expected, documents) => {
    await seedDocuments(documents);

    expect(await writeDocument(name)).toBe(expected);
  });

  it.each([
    ['an unknown field', { isFeatured: true }],
    ['a client timestamp', { updatedAt: PAST }],
  ])('denies %s', async (_description, fields) => {
    await seedDocuments();

    expect(await writeDocument(name, fields)).toBe(DENIED);
    expect(await writeDocument(name)).toBe(ALLOWED);
  });
});

describe('fields', () => {
  it.each([
    ['letter', 'text', LIMITS.letterLength],
    ['question', 'text', LIMITS.questionLength],
    ['answer', 'text', LIMITS.answerLength],
    ['event', 'title', LIMITS.eventTitleLength],
  ])('limits %s.%s to between 1 and %d characters', async (name, field, maxLength) => {
    await seedDocuments();

    expect(await writeDocument(name, { [field]: '' })).toBe(DENIED);
    expect(await writeDocument(name, { [field]: 'x'.repeat(maxLength + 1) })).toBe(DENIED);
    expect(await writeDocument(name, { [field]: 'x'.repeat(maxLength) })).toBe(ALLOWED);
  });

  it.each([
    ['heart', 'text', 'Text', ''],
    ['letter', 'kind', 'applause', 'letter'],
    ['letter', 'postId', 'submittedPost', 'publishedPost'],
    ['letter', 'postId', 'hiddenPost', 'publishedPost'],
    ['letter', 'issueId', 'openIssue', null],
    ['letter', 'createdAt', PAST, SERVER_TIME],
    ['question', 'audience', 'all', 'board'],
    ['question', 'audience', 'boss', 'board'],
    ['question', 'isPrinted', true, false],
    ['question', 'issueId', 'openIssue', null],
    ['answer', 'issueId', 'openIssue', null],
    ['vote', 'optionIndex', 2, 1],
    ['vote', 'optionIndex', -1, 0],
    ['vote', 'optionIndex', 0.5, 1],
    ['event', 'date', '2027-02-29', '2028-02-29'],
    ['event', 'date', '1604-02-30', '1604-02-29'],
    ['event', 'kind', 'workAnniversary', 'birthday'],
  ])('denies %s.%s %j and allows a valid value', async (name, field, invalid, valid) => {
    await seedDocuments({
      'posts/submittedPost': { ...DRAFT, status: 'submitted' },
      'posts/hiddenPost': { ...DRAFT, status: 'hidden' },
    });

    expect(await writeDocument(name, { [field]: invalid })).toBe(DENIED);
    expect(await writeDocument(name, { [field]: valid })).toBe(ALLOWED);
  });

  it.each([
    ['heart', 'reactions/secondHeart'],
    ['letter', 'reactions/publishedPost_member'],
    ['letter', 'reactions/letter.1'],
    ['question', 'questions/question_member'],
    ['answer', 'answers/second_owner'],
    ['vote', 'votes/second_owner'],
    ['answer', 'answers/weeklyQuestion_1_owner'],
    ['event', 'events/event.1'],
    ['event', 'events/owner'],
  ])('denies a %s at %s', async (name, path) => {
    await seedDocuments();

    expect(await writeDocument(name, {}, path)).toBe(DENIED);
    expect(await writeDocument(name)).toBe(ALLOWED);
  });

  it.each(['letter', 'answer', 'vote'])(
    'denies a %s to a parent in another circle',
    async (name) => {
      await seedDocuments(createMembership('owner', 'member', 'otherCircle'));

      expect(await writeDocument(name, { circleId: 'otherCircle' })).toBe(DENIED);
      expect(await writeDocument(name)).toBe(ALLOWED);
    },
  );
});

describe('update', () => {
  it.each([
    ['letter', { userId: 'member' }],
    ['letter', { postId: 'otherPost' }],
    ['question', { authorId: 'member' }],
    ['question', { circleId: 'otherCircle' }],
    ['event', { createdBy: 'member' }],
    ['event', { circleId: 'otherCircle' }],
  ])('denies overwriting a %s stored with %j', async (name, storedFields) => {
    await seedDocument(name, storedFields);

    expect(await writeDocument(name)).toBe(DENIED);
  });

  describe.each(['letter', 'heart', 'question', 'answer'])('%s', (name) => {
    it('allows keeping or renewing createdAt, and no other value', async () => {
      await seedDocument(name, { createdAt: PAST });

      expect(await writeDocument(name, { createdAt: new Date(0) })).toBe(DENIED);
      expect(await writeDocument(name, { createdAt: PAST })).toBe(ALLOWED);
      expect(await writeDocument(name, { createdAt: SERVER_TIME })).toBe(ALLOWED);
    });

    it('denies update and delete once the server has set issueId', async () => {
      await seedDocument(name, { issueId: 'openIssue' });

      expect(await writeDocument(name)).toBe(DENIED);
      expect(await deleteAs('owner', DOCUMENTS[name][0])).toBe(DENIED);
    });
  });
});

describe('cutoff', () => {
  it.each([
    ['answer', DENIED],
    ['vote', DENIED],
    ['letter', ALLOWED],
    ['question', ALLOWED],
  ])('resolves a new %s after publishAt as %s', async (name, expected) => {
    await seedDocuments({ 'issues/openIssue': DUE_ISSUE });

    expect(await writeDocument(name)).toBe(expected);
  });

  it.each(['answer', 'vote'])('denies a new %s once publication has started', async (name) => {
    await seedDocuments({ 'issues/openIssue': { ...OPEN_ISSUE, claimedAt: PAST } });

    expect(await writeDocument(name)).toBe(DENIED);
  });

  it('denies deleting a vote after publishAt', async () => {
    await seedDocument('vote', {}, { 'issues/openIssue': DUE_ISSUE });

    expect(await deleteAs('owner', 'votes/poll_owner')).toBe(DENIED);
  });
});

describe('circle kinds', () => {
  it.each(['heart', 'letter', 'question', 'event'])(
    'denies a %s in a special edition',
    async (name) => {
      await seedDocuments({ 'circles/circle': { ...SPECIAL_EDITION, kind: 'club' } });

      expect(await writeDocument(name)).toBe(DENIED);
    },
  );

  it.each([
    ['company', 'question', { audience: 'boss' }, ALLOWED],
    ['company', 'question', { audience: 'board' }, DENIED],
    ['family', 'question', { audience: 'board' }, DENIED],
    ['company', 'event', { kind: 'workAnniversary' }, ALLOWED],
  ])('in a %s circle, resolves a %s with %j as %s', async (kind, name, fields, expected) => {
    await seedDocuments({ 'circles/circle': { ...CIRCLE, kind } });

    expect(await writeDocument(name, fields)).toBe(expected);
  });
});

it.each([
  ['editor', true, ALLOWED],
  ['coEditor', true, ALLOWED],
  ['member', true, DENIED],
  ['editor', false, DENIED],
])(
  'resolves an answer by the role %s to a board question with isPrinted %s as %s',
  async (role, isPrinted, expected) => {
    await seedDocument('question', { isPrinted }, createMembership('owner', role));

    const outcome = await writeDocument(
      'answer',
      { questionId: 'question' },
      'answers/question_owner',
    );

    expect(outcome).toBe(expected);
  },
);

it.each([
  ['editor', 'question_1_owner', ALLOWED],
  ['member', 'question_1_owner', DENIED],
  ['editor', 'question_1_member', DENIED],
  ['editor', 'question_0_owner', DENIED],
  ['editor', 'other_1_owner', DENIED],
])('resolves a further board answer by the role %s at %s as %s', async (role, id, expected) => {
  await seedDocument('question', { isPrinted: true }, createMembership('owner', role));

  expect(await writeDocument('answer', { questionId: 'question' }, `answers/${id}`)).toBe(expected);
});

it("denies an editor's direct change to another member's event", async () => {
  await seedDocument('event', {}, createMembership('member', 'editor'));

  expect(await setAs('member', 'events/event', { ...EVENT, title: 'Fair' })).toBe(DENIED);
  expect(await deleteAs('member', 'events/event')).toBe(DENIED);
  expect(await writeDocument('event', { title: 'Fair' })).toBe(ALLOWED);
});
