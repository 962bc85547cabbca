import { updateEventContract } from '@inkfold/core/contracts/calendar';
import { createTeamContract } from '@inkfold/core/contracts/circles';
import { importFixturesContract } from '@inkfold/core/contracts/fixtures';
import {
  listReportsContract,
  removeEventContract,
  reportItemContract,
  resolveReportContract,
} from '@inkfold/core/contracts/removal';
import { range } from 'es-toolkit';

import { createImportedFixture } from '../support/createImportedFixture';
import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember } from '../support/documents';
import { publishOpenIssue, readContent, readData, writeEvent } from '../support/publication';

// No. 1 appears on Sunday, 2027-01-10.

let backend, circleId, editorId, issueId, memberId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId, issueId } = await createTestCircle(backend, { kind: 'club' }));
  memberId = await createTestMember(backend, circleId);
  await call(createTeamContract, editorId, { teamId: 'first', name: 'First XI' });
});

const MATCH = { kind: 'event', title: 'Coalville', date: '2027-01-16', homeOrAway: 'home' };

const call = (contract, userId, fields) => backend.call(contract, userId, { circleId, ...fields });
const importFixtures = (userId, fixtures) =>
  call(importFixturesContract, userId, { fixtures: fixtures.map(createImportedFixture) });
const addEvent = (fields) =>
  writeEvent(backend, { id: 'event', circleId, createdBy: memberId, ...MATCH, ...fields });

async function listEvents() {
  const { docs } = await backend.services.firestore
    .collection('events')
    .where('circleId', '==', circleId)
    .get();
  return docs.map((document) => document.data());
}

describe('importFixtures', () => {
  it('saves 300 fixtures once if it is called twice', async () => {
    const fixtures = range(300).map((index) => ({ title: `Town ${index}` }));

    await importFixtures(memberId, fixtures);
    await importFixtures(memberId, fixtures);

    expect(await listEvents()).toHaveLength(300);
  });

  it('saves a fixture once if two members import it at the same time', async () => {
    await Promise.all([importFixtures(memberId, [{}]), importFixtures(editorId, [{}])]);

    expect(await listEvents()).toHaveLength(1);
  });

  it('rejects 301 fixtures', async () => {
    const fixtures = range(301).map((index) => ({ title: `Town ${index}` }));

    await expect(importFixtures(memberId, fixtures)).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('saves nothing if one fixture names an unknown team', async () => {
    const fixtures = [{}, { title: 'Oadby', teamId: 'unknown' }];

    await expect(importFixtures(memberId, fixtures)).rejects.toMatchObject({ code: 'notFound' });
    expect(await listEvents()).toEqual([]);
  });

  it('rejects a circle that is no club', async () => {
    ({ circleId, editorId } = await createTestCircle(backend, { kind: 'family' }));

    await expect(importFixtures(editorId, [{}])).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('moves a rescheduled match, which keeps its creator', async () => {
    await importFixtures(memberId, [{ importUid: '1' }]);

    await importFixtures(editorId, [{ importUid: '1', date: '2027-03-20' }]);

    expect(await listEvents()).toMatchObject([{ date: '2027-03-20', createdBy: memberId }]);
  });

  it('records the UID of a match that was entered without one', async () => {
    await addEvent({ time: '14:00' });

    await importFixtures(memberId, [{ importUid: '1' }]);

    expect(await listEvents()).toMatchObject([{ importUid: '1' }]);
  });

  it('deletes a cancelled match', async () => {
    await addEvent();

    await importFixtures(memberId, [{ isCancelled: true }]);

    expect(await listEvents()).toEqual([]);
  });

  it.each([{ time: '16:00' }, { isCancelled: true }])(
    "ignores a member's %j for the editor's match",
    async (change) => {
      await importFixtures(editorId, [{}]);

      await importFixtures(memberId, [change]);

      expect(await listEvents()).toMatchObject([{ time: '14:00' }]);
    },
  );
});

describe('updateEvent', () => {
  const updateEvent = (fields) =>
    call(updateEventContract, editorId, {
      eventId: 'event',
      kind: 'event',
      title: 'Oadby',
      date: MATCH.date,
      ...fields,
    });

  it('keeps the details that the request omits', async () => {
    await addEvent({ time: '14:00', teamId: 'first' });

    await updateEvent({ location: 'Mill Lane' });

    expect(await readData(backend, 'events/event')).toMatchObject({
      title: 'Oadby',
      time: '14:00',
      teamId: 'first',
      location: 'Mill Lane',
    });
  });

  it('rejects an unknown team', async () => {
    await addEvent();

    await expect(updateEvent({ teamId: 'unknown' })).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('publication', () => {
  it('prints a weekly event that started before the circle did', async () => {
    await addEvent({ date: '2026-09-01', repeatsUntil: '2027-06-01', teamId: 'first' });

    const { fixtures } = await publishOpenIssue(backend, circleId);

    expect(fixtures.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-19']);
  });

  it('removes a deleted fixture from its issue', async () => {
    await addEvent();
    await publishOpenIssue(backend, circleId);

    await call(removeEventContract, memberId, { eventId: 'event' });

    expect((await readContent(backend, issueId)).fixtures).toEqual([]);
  });
});

describe('a report on a fixture', () => {
  const reportFixture = (fields) =>
    call(reportItemContract, editorId, {
      targetType: 'event',
      targetId: 'event',
      reason: '',
      issueId,
      ...fields,
    });
  const listReports = async (status) =>
    (await call(listReportsContract, editorId, { status })).items;

  it("names the fixture in the editor's queue", async () => {
    await addEvent({ teamId: 'first' });
    await publishOpenIssue(backend, circleId);

    await reportFixture();

    expect(await listReports('open')).toMatchObject([
      { targetType: 'event', title: 'First XI · Coalville' },
    ]);
  });

  it('is rejected before the fixture is printed', async () => {
    await addEvent();

    await expect(reportFixture()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('is sought only in the issue that issueId names', async () => {
    await publishOpenIssue(backend, circleId);
    await addEvent({ date: '2027-01-23' });
    await publishOpenIssue(backend, circleId);

    await expect(reportFixture()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('is rejected with the issueId of another circle that prints the fixture', async () => {
    const otherClub = await createTestCircle(backend, { kind: 'club' });
    await addEvent({ circleId: otherClub.circleId, createdBy: otherClub.editorId });
    await publishOpenIssue(backend, otherClub.circleId);

    await expect(reportFixture({ issueId: otherClub.issueId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('deletes the fixture from every issue if it is upheld, also twice', async () => {
    await addEvent({ date: '2027-01-23' });
    await publishOpenIssue(backend, circleId);
    await publishOpenIssue(backend, circleId);
    const { reportId } = await reportFixture();

    await call(resolveReportContract, editorId, { reportId, status: 'removed' });
    await call(resolveReportContract, editorId, { reportId, status: 'removed' });

    expect((await readContent(backend, issueId)).fixtures).toEqual([]);
    expect(await listEvents()).toEqual([]);
  });

  it('is resolved if the creator deletes the fixture', async () => {
    await addEvent();
    await publishOpenIssue(backend, circleId);
    await reportFixture();

    await call(removeEventContract, memberId, { eventId: 'event' });

    expect(await listReports('open')).toEqual([]);
  });
});
