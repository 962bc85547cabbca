import { createLatestIssue } from '@/test/support/latestIssue';
import {
  createStoredSession,
  CUTOFF,
  queueAnswer,
  submitPost,
  writeDraft,
} from '@/test/support/unsentWork';

import { listDeadlineWarnings } from './listDeadlineWarnings';

async function listWarnings(createWork, circleFields, userFields) {
  const { services, session } = await createStoredSession(circleFields, userFields);
  await createWork(session);
  return listDeadlineWarnings(session, services.getDeviceLocale());
}

it.each([
  ['post', submitPost],
  ['answer', queueAnswer],
])('warns twice of an unsent %s, without its text', async (_name, createWork) => {
  const expectedWarning = {
    title: 'Home Times',
    body: 'Something of yours hasn’t been sent. Open Inkfold before the deadline: Sunday 19 January, 18:00.',
    data: { kind: 'reminder', circleId: 'home' },
    channelId: 'unsentWork',
    isSilent: false,
  };
  expect(await listWarnings(createWork)).toEqual([
    { ...expectedWarning, showAt: Date.parse('2031-01-19T14:00Z') },
    { ...expectedWarning, showAt: Date.parse('2031-01-19T16:30Z') },
  ]);
});

it('warns silently at night', async () => {
  const openIssue = { id: 'open', publishAt: Date.parse('2031-01-19T05:00Z') };
  expect(await listWarnings(submitPost, { openIssue })).toMatchObject([
    { isSilent: false },
    { isSilent: true, channelId: 'unsentWork-silent' },
  ]);
});

it('omits a warning whose time has passed', async () => {
  const openIssue = { id: 'open', publishAt: Date.now() + 3_600_000 };
  expect(await listWarnings(submitPost, { openIssue })).toMatchObject([
    { showAt: Date.now() + 1_800_000 },
  ]);
});

it('warns before the following issue once the stored one is past', async () => {
  const openIssue = { id: 'open', publishAt: Date.now() - 1000 };
  expect(await listWarnings(submitPost, { openIssue })).toHaveLength(2);
});

it('does not warn after a special edition has closed', async () => {
  expect(await listWarnings(submitPost, { isSpecialEdition: true, openIssue: null })).toEqual([]);
});

it('warns of an unsent post although reminders are muted', async () => {
  expect(await listWarnings(submitPost, {}, { mutedNotifications: ['reminder'] })).toHaveLength(2);
});

it('reminds once of a draft', async () => {
  expect(await listWarnings(writeDraft)).toMatchObject([
    { showAt: CUTOFF - 3 * 3_600_000, body: expect.stringMatching(/^You have a draft/) },
  ]);
});

it('does not remind of a draft if reminders are muted', async () => {
  expect(await listWarnings(writeDraft, {}, { mutedNotifications: ['reminder'] })).toEqual([]);
});

it('does not remind of a draft from before the latest issue', async () => {
  const latestIssue = { ...createLatestIssue(), publishAt: Date.now() + 1 };
  expect(await listWarnings(writeDraft, { latestIssue })).toEqual([]);
});

describe('a waiting correction', () => {
  /** Its posts can be corrected until 12 January, a week before `CUTOFF`. */
  const latestIssue = createLatestIssue({ publishAt: Date.parse('2031-01-05T17:00Z') });
  const WARNING_TIMES = ['2031-01-12T14:00Z', '2031-01-12T16:30Z'].map(Date.parse);

  function queueCorrection({ outbox }) {
    return outbox.correctPost({ circleId: 'home', issueId: 'twelve', postId: 'post', changes: [] });
  }

  async function queueCorrectionAndPost(session) {
    await queueCorrection(session);
    await submitPost(session);
  }

  it('warns before its own deadline, and not before a later cutoff', async () => {
    expect(await listWarnings(queueCorrection, { latestIssue })).toMatchObject(
      WARNING_TIMES.map((showAt) => ({ showAt, body: expect.stringContaining('12 January') })),
    );
  });

  it('warns in a special edition, which has no further cutoff', async () => {
    const circleFields = { isSpecialEdition: true, openIssue: null, latestIssue };
    expect(await listWarnings(queueCorrection, circleFields)).toHaveLength(2);
  });

  it('keeps the warnings of an unsent post', async () => {
    expect(await listWarnings(queueCorrectionAndPost, { latestIssue })).toHaveLength(4);
  });

  it('shares the warnings of an unsent post with the same deadline', async () => {
    const weeklyIssue = { ...latestIssue, publishAt: Date.parse('2031-01-12T17:00Z') };
    expect(await listWarnings(queueCorrectionAndPost, { latestIssue: weeklyIssue })).toHaveLength(
      2,
    );
  });
});
