import { getBankQuestion } from '@inkfold/core/composition/questionBank/getBankQuestion';
import {
  createCircleContract,
  deleteCircleContract,
  updateCircleContract,
} from '@inkfold/core/contracts/circles';

import { createCirclePhoto, readFields, readRole } from '../support/circles';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestUser } from '../support/documents';

const CREATE_REQUEST = {
  circleId: 'circle-1',
  name: ' Home  Times ',
  kind: 'family',
  publishWeekday: 0,
  publishHour: 9,
  timeZone: 'Europe/Berlin',
  style: 'classic',
  language: 'en',
  countries: ['de'],
};
const SUNDAY_PUBLISH_AT = Date.parse('2027-01-10T08:00:00Z');

let backend;
beforeEach(async () => {
  backend = await createTestBackend();
});

function createCircle(userId, fields = {}) {
  return backend.call(createCircleContract, userId, { ...CREATE_REQUEST, ...fields });
}

function updateCircle({ circleId, editorId }, fields) {
  return backend.call(updateCircleContract, editorId, { circleId, ...fields });
}

function readCircle({ circleId }) {
  return readFields(backend, `circles/${circleId}`);
}

describe('createCircle', () => {
  let userId;
  beforeEach(async () => {
    userId = await createTestUser(backend);
  });

  it('returns the first publication time', async () => {
    const response = await createCircle(userId);

    expect(response).toEqual({ circleId: 'circle-1', publishAt: SUNDAY_PUBLISH_AT });
  });

  it('stores a free circle with one member', async () => {
    const response = await createCircle(userId);

    expect(await readCircle(response)).toMatchObject({
      name: 'Home Times',
      countries: ['DE'],
      planTier: 'free',
      memberCount: 1,
      memberLimit: 15,
    });
  });

  it('makes the caller the editor', async () => {
    await createCircle(userId);

    expect(await readRole(backend, 'circle-1', userId)).toBe('editor');
  });

  it('opens one issue when it is repeated concurrently', async () => {
    await Promise.all([createCircle(userId), createCircle(userId), createCircle(userId)]);

    expect((await backend.services.firestore.collection('issues').get()).size).toBe(1);
  });

  it('ignores plan fields in the request', async () => {
    const response = await createCircle(userId, { planTier: 'club', memberLimit: 500 });

    expect(await readCircle(response)).toMatchObject({ planTier: 'free', memberLimit: 15 });
  });

  it.each([
    ['family', true],
    ['friends', true],
    ['club', false],
    ['company', false],
  ])('for kind %s sets canMembersInvite to %s', async (kind, expectedValue) => {
    const response = await createCircle(userId, { kind });

    expect((await readCircle(response)).canMembersInvite).toBe(expectedValue);
  });

  it.each([
    [{ name: '  ' }, 'invalidInput'],
    [{ name: 'x'.repeat(41) }, 'invalidInput'],
    [{ publishHour: 24 }, 'invalidInput'],
    [{ timeZone: 'Europe/Atlantis' }, 'invalidInput'],
    [{ circleId: 'a_b' }, 'invalidInput'],
    [{ style: 'magazine' }, 'planRequired'],
  ])('rejects %j with %s', async (fields, code) => {
    await expect(createCircle(userId, fields)).rejects.toMatchObject({ code });
  });

  it('rejects the id of another user’s circle', async () => {
    const { circleId } = await createTestCircle(backend);

    await expect(createCircle(userId, { circleId })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('rejects the id of a deleted circle', async () => {
    await createCircle(userId);
    await backend.call(deleteCircleContract, userId, { circleId: 'circle-1' });

    await expect(createCircle(userId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('rejects a 51st circle', async () => {
    const batch = backend.services.firestore.batch();
    for (let index = 0; index < 50; index++) {
      batch.set(backend.services.firestore.doc(`memberships/${index}_${userId}`), { userId });
    }
    await batch.commit();

    await expect(createCircle(userId)).rejects.toMatchObject({
      code: 'circleLimit',
      params: { limit: 50 },
    });
  });

  it('rejects a caller whose account has been deleted', async () => {
    await expect(createCircle('deleted-user')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('updateCircle', () => {
  it('moves the open issue to the new schedule', async () => {
    const circle = await createTestCircle(backend);

    const { publishAt } = await updateCircle(circle, { publishWeekday: 5, publishHour: 18 });

    const issue = await readFields(backend, `issues/${circle.issueId}`);
    const { openIssue } = await readCircle(circle);
    expect([publishAt, issue.publishAt.toMillis(), openIssue.publishAt.toMillis()]).toEqual(
      Array(3).fill(Date.parse('2027-01-08T17:00:00Z')),
    );
  });

  it('stores a new schedule without moving an issue that is due', async () => {
    const circle = await createTestCircle(backend);
    backend.now = circle.publishAt;

    const response = await updateCircle(circle, { publishHour: 18 });

    expect(response.publishAt).toBe(SUNDAY_PUBLISH_AT);
    expect((await readCircle(circle)).publishHour).toBe(18);
  });

  it('does not move an issue that is claimed', async () => {
    const circle = await createTestCircle(backend);
    const claimedAt = new Date(backend.now);
    await backend.services.firestore.doc(`issues/${circle.issueId}`).update({ claimedAt });

    expect(await updateCircle(circle, { publishHour: 18 })).toEqual({
      publishAt: SUNDAY_PUBLISH_AT,
    });
  });

  it('changes nothing for a request without fields', async () => {
    const circle = await createTestCircle(backend);
    const expectedFields = await readCircle(circle);

    await updateCircle(circle, {});

    expect(await readCircle(circle)).toEqual(expectedFields);
  });

  it('rounds the location to a tenth of a degree', async () => {
    const circle = await createTestCircle(backend);

    await updateCircle(circle, { location: { lat: 52.520008, lon: 13.464954 } });

    expect((await readCircle(circle)).location).toEqual({ lat: 52.5, lon: 13.5 });
  });

  it('clears the location with null', async () => {
    const circle = await createTestCircle(backend, { location: { lat: 52.5, lon: 13.5 } });

    await updateCircle(circle, { location: null });

    expect((await readCircle(circle)).location).toBeNull();
  });

  it('translates the bank question when the language changes', async () => {
    const editorId = await createTestUser(backend);
    const { circleId } = await createCircle(editorId);

    await updateCircle({ circleId, editorId }, { language: 'de' });

    const { docs } = await backend.services.firestore.collection('questions').get();
    expect(docs.map((question) => question.get('text'))).toEqual([
      getBankQuestion({ id: circleId, kind: 'family', language: 'de' }, 1),
    ]);
  });

  it('rejects a paid style on a free circle', async () => {
    const circle = await createTestCircle(backend);

    await expect(updateCircle(circle, { style: 'magazine' })).rejects.toMatchObject({
      code: 'planRequired',
    });
  });

  it('accepts a paid style on a Plus circle', async () => {
    const circle = await createTestCircle(backend, { planTier: 'plus' });

    await updateCircle(circle, { style: 'magazine' });

    expect((await readCircle(circle)).style).toBe('magazine');
  });

  it.each(['company', 'club'])('sets the logo of a %s from its own upload', async (kind) => {
    const circle = await createTestCircle(backend, { kind });
    const logoKey = await createCirclePhoto(backend, circle);

    await updateCircle(circle, { logoKey });

    expect((await readCircle(circle)).logo).toEqual({ key: logoKey, width: 800, height: 600 });
  });

  it.each([
    ['company', { circleId: 'other-circle' }, 'notFound'],
    ['company', { postId: 'post-1' }, 'notFound'],
    ['family', {}, 'permissionDenied'],
  ])('for kind %s rejects a logo with %j', async (kind, photoFields, code) => {
    const circle = await createTestCircle(backend, { kind });
    const logoKey = await createCirclePhoto(backend, circle, photoFields);

    await expect(updateCircle(circle, { logoKey })).rejects.toMatchObject({ code });
  });

  it.each(['company', 'club'])('stores the accentColor of a %s in upper case', async (kind) => {
    const circle = await createTestCircle(backend, { kind });

    await updateCircle(circle, { accentColor: '#c8102e' });

    expect((await readCircle(circle)).accentColor).toBe('#C8102E');
  });

  it('clears accentColor with null', async () => {
    const circle = await createTestCircle(backend, { kind: 'club', accentColor: '#C8102E' });

    await updateCircle(circle, { accentColor: null });

    expect((await readCircle(circle)).accentColor).toBeNull();
  });

  it('rejects an accentColor for kind family', async () => {
    const circle = await createTestCircle(backend, { kind: 'family' });

    await expect(updateCircle(circle, { accentColor: '#C8102E' })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
