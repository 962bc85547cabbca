import { AppError } from '@inkfold/core/errors';

import { createLatestIssue } from '@/test/support/latestIssue';
import {
  beginCartoon,
  createStoredSession,
  CUTOFF,
  queueAnswer,
  submitPost,
  writeDraft,
} from '@/test/support/unsentWork';

import { loadSession } from '../session/Session';
import { listDeadlineWarnings } from './listDeadlineWarnings';

async function listWarnings(createWork, circleFields, userFields) {
  const { services, session } = await createStoredSession(circleFields, userFields);
  await createWork(session, services);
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

it.each([
  ['internal', 2],
  ['permissionDenied', 0],
])('warns of an answer refused with %s %i times', async (code, expectedCount) => {
  async function refuseAnswer(session) {
    await queueAnswer(session);
    const [entry] = session.outbox.store.getState().entries;
    const refusal = { code, params: {} };
    session.outbox.store.setState({ entries: [{ ...entry, status: 'refused', refusal }] });
  }
  expect(await listWarnings(refuseAnswer)).toHaveLength(expectedCount);
});

describe('a cartoon', () => {
  const PLUS = { planTier: 'plus' };

  async function submitCartoon(session, services) {
    services.backend.handlers.submitCartoon = ({ postId }) => ({ postId });
    const cartoon = await beginCartoon(session);
    await cartoon.submit();
    return cartoon;
  }

  it('reminds once while it is unfinished', async () => {
    expect(await listWarnings(beginCartoon, PLUS)).toMatchObject([
      {
        showAt: CUTOFF - 3 * 3_600_000,
        body: 'You have a cartoon that isn’t submitted. The deadline is Sunday 19 January, 18:00.',
      },
    ]);
  });

  it('reminds after a restart', async () => {
    const { services, session } = await createStoredSession(PLUS);
    await beginCartoon(session);

    const restartedSession = await loadSession(services, 'anna');

    expect(listDeadlineWarnings(restartedSession, services.getDeviceLocale())).toHaveLength(1);
  });

  it('reminds in German', async () => {
    const { services, session } = await createStoredSession(PLUS);
    await beginCartoon(session);

    const device = { ...services.getDeviceLocale(), language: 'de' };

    expect(listDeadlineWarnings(session, device)).toMatchObject([
      { body: expect.stringMatching(/^Du hast einen Cartoon noch nicht eingereicht\./) },
    ]);
  });

  it('does not remind if it was last changed before the latest issue', async () => {
    const latestIssue = { ...createLatestIssue(), publishAt: Date.now() + 1 };
    expect(await listWarnings(beginCartoon, { ...PLUS, latestIssue })).toEqual([]);
  });

  it('does not remind in a circle whose plan has no cartoons', async () => {
    expect(await listWarnings(beginCartoon, { planTier: 'free' })).toEqual([]);
  });

  it('does not remind once it is submitted', async () => {
    expect(await listWarnings(submitCartoon, PLUS)).toEqual([]);
  });

  it('warns twice after a failed submission', async () => {
    async function failSubmission(session, services) {
      services.backend.handlers.uploadPhoto = () => Promise.reject(new AppError('timeout', ''));
      await expect((await beginCartoon(session)).submit()).rejects.toThrow(AppError);
    }
    expect(await listWarnings(failSubmission, PLUS)).toHaveLength(2);
  });

  it('reminds of a change that is not submitted', async () => {
    async function changeCartoon(session, services) {
      (await submitCartoon(session, services)).setText('caption', 'Baa');
    }
    expect(await listWarnings(changeCartoon, PLUS)).toHaveLength(1);
  });
});

describe('text in a form', () => {
  const typeText = (key, text) => (session) => session.unsentTexts.setState({ [key]: text });

  it.each([
    ['home/letter/post', 'a letter that isn’t sent'],
    ['home/weeklyAnswer/question', 'an answer that isn’t sent'],
    ['home/reply/question', 'an answer that isn’t sent'],
    ['home/question/new', 'a question that isn’t sent'],
    ['home/event/new/title', 'a date that isn’t saved'],
    ['home/setup/poll/question', 'a question or poll that isn’t saved'],
  ])('reminds once of %s', async (key, expectedText) => {
    expect(await listWarnings(typeText(key, 'Soup'))).toMatchObject([
      { body: `You have ${expectedText}. The deadline is Sunday 19 January, 18:00.` },
    ]);
  });

  it.each([
    ['home/letter/post', ' '],
    ['home/event/new/kind', 'birthday'],
    ['home/setup/poll/options', '["",""]'],
    ['home/report/post/post', 'Rude'],
  ])('does not remind of %s with the text "%s"', async (key, text) => {
    expect(await listWarnings(typeText(key, text))).toEqual([]);
  });

  it('does not remind of text from before the latest issue', async () => {
    const latestIssue = { ...createLatestIssue(), publishAt: Date.now() + 1 };
    expect(await listWarnings(typeText('home/letter/post', 'Bravo'), { latestIssue })).toEqual([]);
  });

  it('reminds after a restart', async () => {
    const { services, session } = await createStoredSession({ latestIssue: createLatestIssue() });
    session.unsentTexts.setState({ 'home/letter/post': 'Bravo' });

    const restartedSession = await loadSession(services, 'anna');

    expect(listDeadlineWarnings(restartedSession, services.getDeviceLocale())).toHaveLength(1);
  });

  it('reminds of a correction before its own deadline', async () => {
    const latestIssue = createLatestIssue({ publishAt: Date.parse('2027-01-03T17:00Z') });
    const changes = [{ postId: 'post', fields: { body: 'Sheep' }, captions: {} }];
    const correction = { circleId: 'home', issueId: 'twelve', postId: 'post', changes };
    const typeCorrection = typeText('home/correction/post', JSON.stringify(correction));

    expect(await listWarnings(typeCorrection, { latestIssue })).toMatchObject([
      { body: 'You have a correction that isn’t sent. The deadline is Sunday 10 January, 18:00.' },
    ]);
  });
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
