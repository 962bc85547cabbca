import { LIMITS } from '@inkfold/core/limits';
import { deleteField } from 'firebase/firestore';

import {
  CIRCLE,
  createMembership,
  DRAFT,
  DUE_ISSUE,
  PAST,
  SERVER_TIME,
  SPECIAL_EDITION,
} from '../support/rulesDocuments';
import { ALLOWED, DENIED, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const PATH = 'posts/post';
const SUBMITTED = { ...DRAFT, status: 'submitted', submittedAt: PAST };
const SUBMIT = { status: 'submitted', submittedAt: SERVER_TIME };
const TOMBSTONE = { status: 'deleted', headline: '', body: '', submittedAt: null };

function createPost(fields, path = PATH) {
  return mergeAs('owner', path, { ...DRAFT, ...fields });
}

function updatePost(fields) {
  const write = { revision: 2, lastWriteId: 'write2', updatedAt: SERVER_TIME };
  return mergeAs('owner', PATH, { ...write, ...fields });
}

describe('create', () => {
  it.each([
    ['headline', LIMITS.headlineLength],
    ['body', LIMITS.bodyLength],
    ['bylineName', LIMITS.displayNameLength],
    ['ingredients', LIMITS.ingredientsLength],
    ['recipientName', LIMITS.displayNameLength],
  ])('limits %s to %d UTF-16 code units', async (field, maxLength) => {
    await seedDocuments();
    const text = '🐑'.repeat(maxLength / 2);

    expect(await createPost({ [field]: `${text}x` })).toBe(DENIED);
    expect(await createPost({ [field]: text })).toBe(ALLOWED);
  });

  it.each([
    ['photoKeys', [...'abcdefg'], [...'abcdef']],
    ['photoKeys', [...'abcde', '../f'], ['a']],
    ['photoKeys', [1], ['1']],
    ['headline', null, ''],
    ['body', deleteField(), ''],
    ['eventTime', 'tomorrow', '2027-07-04T15:30'],
    ['eventTime', null, '2027-07-04'],
    ['isPinned', 'true', true],
    ['teamId', 'otherTeam', 'team'],
    ['teamId', 'missingTeam', null],
    ['circleId', 'otherCircle', 'circle'],
    ['authorId', 'member', 'owner'],
    ['issueId', 'openIssue', null],
    ['status', 'published', 'draft'],
    ['status', 'hidden', 'draft'],
    ['revision', 2, 1],
    ['lastWriteId', '', 'write1'],
    ['submittedAt', SERVER_TIME, null],
    ['createdAt', PAST, SERVER_TIME],
    ['updatedAt', PAST, SERVER_TIME],
    ['id', 'post', deleteField()],
  ])('denies an invalid %s and allows a valid one (case %#)', async (field, invalid, valid) => {
    await seedDocuments({
      'teams/team': { circleId: 'circle' },
      'teams/otherTeam': { circleId: 'otherCircle' },
    });

    expect(await createPost({ [field]: invalid })).toBe(DENIED);
    expect(await createPost({ [field]: valid })).toBe(ALLOWED);
  });

  it('requires an id that matches idSchema', async () => {
    await seedDocuments();

    expect(await createPost({}, 'posts/post.1')).toBe(DENIED);
    expect(await createPost({}, 'posts/post-1')).toBe(ALLOWED);
  });

  it.each([
    ['project', 'recipe', { ...CIRCLE, kind: 'family' }],
    ['applause', 'event', CIRCLE],
    ['wish', 'photo', CIRCLE],
    ['cartoon', 'project', { ...CIRCLE, kind: 'company', planTier: 'club' }],
    ['comic', 'applause', { ...CIRCLE, kind: 'company', planTier: 'club' }],
    ['story', 'wish', SPECIAL_EDITION],
    ['cartoon', 'memory', SPECIAL_EDITION],
  ])('denies the kind %s in a circle that allows %s', async (deniedKind, allowedKind, circle) => {
    await seedDocuments({ 'circles/circle': circle });

    expect(await createPost({ kind: deniedKind })).toBe(DENIED);
    expect(await createPost({ kind: allowedKind })).toBe(ALLOWED);
  });
});

describe('update', () => {
  it.each([1, 3])('denies revision %d after revision 1', async (revision) => {
    await seedDocuments({ [PATH]: DRAFT });

    expect(await updatePost({ revision })).toBe(DENIED);
    expect(await updatePost({ revision: 2 })).toBe(ALLOWED);
  });

  it('denies a queued draft save that arrives after the submit', async () => {
    await seedDocuments({ [PATH]: DRAFT });

    expect(await updatePost(SUBMIT)).toBe(ALLOWED);
    expect(await updatePost({ status: 'draft', submittedAt: null })).toBe(DENIED);
  });

  it.each([
    ['circleId', 'otherCircle'],
    ['createdAt', SERVER_TIME],
    ['issueId', 'openIssue'],
    ['kind', 'cartoon'],
  ])('denies a change of %s to %j', async (field, value) => {
    await seedDocuments({ [PATH]: DRAFT, ...createMembership('owner', 'member', 'otherCircle') });

    expect(await updatePost({ [field]: value })).toBe(DENIED);
    expect(await updatePost({})).toBe(ALLOWED);
  });

  it("denies taking over another member's post", async () => {
    await seedDocuments({ [PATH]: { ...DRAFT, authorId: 'member' } });

    expect(await updatePost({ authorId: 'owner' })).toBe(DENIED);
  });

  it.each([
    ['submitted', null, ALLOWED],
    ['submitted', 'openIssue', DENIED],
    ['published', 'publishedIssue', DENIED],
    ['hidden', null, DENIED],
  ])('resolves withdrawing a %s post with issueId %s as %s', async (status, issueId, expected) => {
    await seedDocuments({ [PATH]: { ...SUBMITTED, status, issueId } });

    expect(await updatePost({ status: 'draft', submittedAt: null, issueId: null })).toBe(expected);
  });

  it('stays within the expression limit when every optional check applies', async () => {
    await seedDocuments({
      [PATH]: { ...DRAFT, kind: 'wish' },
      'circles/circle': SPECIAL_EDITION,
      'teams/team': { circleId: 'circle' },
    });

    expect(await updatePost({ ...SUBMIT, photoKeys: [...'abcdef'], teamId: 'team' })).toBe(ALLOWED);
  });

  it('allows an edit that keeps the teamId of a deleted team', async () => {
    await seedDocuments({ [PATH]: { ...DRAFT, teamId: 'deletedTeam' } });

    expect(await updatePost({ body: 'Edited.' })).toBe(ALLOWED);
  });
});

describe('submittedAt', () => {
  it.each([
    ['is the server time of a submit', DRAFT, { ...SUBMIT, submittedAt: PAST }, SUBMIT],
    ['is required by a submit', DRAFT, { status: 'submitted' }, SUBMIT],
    ['is kept by an edit', SUBMITTED, SUBMIT, { body: 'Edited.' }],
    ['is null in a draft', SUBMITTED, { status: 'draft' }, { status: 'draft', submittedAt: null }],
  ])('%s', async (_name, stored, invalid, valid) => {
    await seedDocuments({ [PATH]: stored });

    expect(await updatePost(invalid)).toBe(DENIED);
    expect(await updatePost(valid)).toBe(ALLOWED);
  });
});

describe('tombstone', () => {
  it.each([{ body: 'Text' }, { photoKeys: ['a'] }, { kind: 'cartoon' }])(
    'cannot hold %j',
    async (fields) => {
      await seedDocuments({ [PATH]: SUBMITTED });

      expect(await updatePost({ ...TOMBSTONE, ...fields })).toBe(DENIED);
      expect(await updatePost(TOMBSTONE)).toBe(ALLOWED);
    },
  );

  it('can be the first write of a post', async () => {
    await seedDocuments();

    expect(await createPost(TOMBSTONE)).toBe(ALLOWED);
  });

  it('can be overwritten with the next revision only', async () => {
    await seedDocuments({ [PATH]: { ...DRAFT, ...TOMBSTONE } });

    expect(await updatePost({ status: 'draft', body: 'Text', revision: 1 })).toBe(DENIED);
    expect(await updatePost({ status: 'draft', body: 'Text' })).toBe(ALLOWED);
  });

  it('is the only write that keeps the kind cartoon', async () => {
    await seedDocuments({ [PATH]: { ...SUBMITTED, kind: 'cartoon' } });

    expect(await updatePost({ body: 'Edited.' })).toBe(DENIED);
    expect(await updatePost(TOMBSTONE)).toBe(ALLOWED);
  });
});

describe('cutoff', () => {
  const SUBMITTED_WISH = { ...SUBMITTED, kind: 'wish' };

  it('allows a submit after publishAt in a weekly circle', async () => {
    await seedDocuments({ 'issues/openIssue': DUE_ISSUE });

    expect(await createPost(SUBMIT)).toBe(ALLOWED);
  });

  describe.each([
    ['before publishAt', {}, ALLOWED],
    ['after publishAt', { 'issues/openIssue': DUE_ISSUE }, DENIED],
    ['after publication', { 'circles/circle': { ...SPECIAL_EDITION, openIssue: null } }, DENIED],
  ])('special edition %s', (_name, documents, expected) => {
    it.each([
      ['a submit', { ...DRAFT, kind: 'wish' }, SUBMIT],
      ['an edit', SUBMITTED_WISH, { body: 'Edited.' }],
      ['the deletion of a submitted post', SUBMITTED_WISH, TOMBSTONE],
    ])(`resolves %s as ${expected}`, async (_action, stored, fields) => {
      await seedDocuments({ 'circles/circle': SPECIAL_EDITION, [PATH]: stored, ...documents });

      expect(await updatePost(fields)).toBe(expected);
    });

    it('allows the deletion of a draft', async () => {
      const draft = { ...DRAFT, kind: 'wish' };
      await seedDocuments({ 'circles/circle': SPECIAL_EDITION, [PATH]: draft, ...documents });

      expect(await updatePost(TOMBSTONE)).toBe(ALLOWED);
    });
  });
});
