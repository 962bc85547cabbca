import { updateCircleContract } from '@inkfold/core/contracts/circles';
import { MINUTE_MS } from '@inkfold/core/time/durations';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import {
  listStoryIds,
  publishOpenIssue,
  readCircle,
  runScheduledTasks,
  writeEvent,
} from '../support/publication';

let backend;
let circleId;
let editorId;

/** No. 1 is due on Sunday, 2027-01-10, at 08:00 UTC. */
beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend));
});

function updateCircle(fields) {
  return backend.call(updateCircleContract, editorId, { circleId, ...fields });
}

async function publishIssues(count) {
  const contents = [];
  while (contents.length < count) contents.push(await publishOpenIssue(backend, circleId));
  return contents;
}

function listReminderPushes() {
  return backend.services.pushService.sentPushes.filter(({ data }) => data.kind === 'reminder');
}

describe('an interval', () => {
  it('spaces the issues after the first', async () => {
    await updateCircle({ intervalWeekCount: 4 });

    const contents = await publishIssues(3);

    expect(contents.map(({ date }) => date)).toEqual(['2027-01-10', '2027-02-07', '2027-03-07']);
  });

  it('is stored with each issue', async () => {
    const weeklyIssue = await publishOpenIssue(backend, circleId);
    await updateCircle({ intervalWeekCount: 2 });

    const laterIssue = await publishOpenIssue(backend, circleId);

    expect([weeklyIssue.intervalWeekCount, laterIssue.intervalWeekCount]).toEqual([1, 2]);
  });

  it('stays when a request without it changes the hour', async () => {
    await publishOpenIssue(backend, circleId);
    await updateCircle({ intervalWeekCount: 2 });

    const { publishAt } = await updateCircle({ publishHour: 18 });

    expect(publishAt).toBe(Date.parse('2027-01-24T17:00Z'));
  });

  it('must be 1, 2 or 4', async () => {
    await expect(updateCircle({ intervalWeekCount: 3 })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('a pause', () => {
  it('holds the posts for the first issue after it', async () => {
    const postId = await createTestPost(backend, circleId, editorId);
    await updateCircle({ pausedUntil: '2027-02-03' });

    const content = await publishOpenIssue(backend, circleId);

    expect([content.date, listStoryIds(content)]).toEqual(['2027-02-07', [postId]]);
  });

  it('ends early at the next weekly time', async () => {
    await updateCircle({ pausedUntil: '2027-03-01' });
    backend.now = Date.parse('2027-01-20T12:00Z');

    expect(await updateCircle({ pausedUntil: null })).toEqual({
      publishAt: Date.parse('2027-01-24T08:00Z'),
    });
  });

  it('must end within 180 days', async () => {
    await expect(updateCircle({ pausedUntil: '2027-07-04' })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('is announced to the other members', async () => {
    const memberId = await createTestMember(backend, circleId);

    await updateCircle({ pausedUntil: '2027-02-03' });

    expect(listReminderPushes()).toMatchObject([
      { userIds: [memberId], body: 'New date: the next issue comes out on Sunday, 7 February.' },
    ]);
  });

  it('gets its own reminder if it starts after the first', async () => {
    backend.now = Date.parse('2027-01-09T11:00Z');
    await runScheduledTasks(backend, 'scheduleReminders');
    await updateCircle({ pausedUntil: '2027-02-03' });

    backend.now = Date.parse('2027-02-06T11:00Z');
    await runScheduledTasks(backend, 'scheduleReminders');

    expect(listReminderPushes().map(({ userIds }) => userIds)).toEqual([[editorId], [editorId]]);
  });
});

describe('a birthday on 27 January', () => {
  beforeEach(() =>
    writeEvent(backend, {
      circleId,
      createdBy: editorId,
      kind: 'birthday',
      title: 'Edith',
      date: '1938-01-27',
    }),
  );

  function listPrintDates(contents) {
    return contents.flatMap(({ calendar, date }) => calendar.map(() => date));
  }

  it('prints once, after a pause that covers it', async () => {
    const firstIssue = await publishOpenIssue(backend, circleId);
    await updateCircle({ pausedUntil: '2027-02-10' });

    expect(listPrintDates([firstIssue, ...(await publishIssues(2))])).toEqual(['2027-02-14']);
  });

  it('prints once, before a pause that starts while the issue is due and then ends early', async () => {
    backend.now = Date.parse('2027-01-10T08:00Z') + MINUTE_MS;
    await updateCircle({ pausedUntil: '2027-02-10' });
    const firstIssue = await publishOpenIssue(backend, circleId, MINUTE_MS);
    await updateCircle({ pausedUntil: null });

    expect(listPrintDates([firstIssue, ...(await publishIssues(4))])).toEqual(['2027-01-10']);
  });
});

describe('the suggestion of a slower rhythm', () => {
  async function readSuggestion() {
    return (await readCircle(backend, circleId)).rhythmSuggestion;
  }

  beforeEach(() => publishIssues(3));

  it('opens after three issues without a story', async () => {
    expect(await readSuggestion()).toBe('open');
  });

  it.each([[{ rhythmSuggestion: 'closed' }], [{ intervalWeekCount: 2 }]])(
    'does not return after the update %j',
    async (fields) => {
      await updateCircle(fields);

      await publishIssues(3);

      expect(await readSuggestion()).toBe('closed');
    },
  );
});
