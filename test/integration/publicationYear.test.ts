import { DAY_MS, WEEK_MS } from '@inkfold/core/time/durations';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { createTestBackend } from '../support/createTestBackend';
import { createTestCircle, createTestPost } from '../support/documents';
import {
  listLetterTexts,
  publishOpenIssue,
  readCircle,
  readData,
  writeEvent,
  writeLetter,
} from '../support/publication';

const WEEK_COUNT = 54;
const ISSUE_NUMBERS = Array.from({ length: WEEK_COUNT }, (_, index) => index + 1);

function listCalendarDates(contents) {
  return contents.flatMap(({ calendar }) => calendar.map(({ date }) => date));
}

async function createCircleWithBirthday(backend, birthday, circleFields = {}) {
  const circle = await createTestCircle(backend, circleFields);
  await backend.services.firestore.doc(`users/${circle.editorId}`).update({ birthday });
  return circle;
}

describe('54 consecutive weeks', () => {
  const contents = [];
  const publishTimes = [];
  const questionTexts = [];

  beforeAll(async () => {
    const backend = await createTestBackend();
    const { circleId, editorId } = await createCircleWithBirthday(backend, '1938-01-12');
    const child = { kind: 'birthday', title: 'Mia', date: '2020-02-29' };
    await writeEvent(backend, { circleId, createdBy: editorId, ...child });
    for (const number of ISSUE_NUMBERS) {
      const postId = await createTestPost(backend, circleId, editorId, {
        headline: `Week ${number}`,
      });
      contents.push(await publishOpenIssue(backend, circleId));
      publishTimes.push(backend.now);
      backend.now += DAY_MS;
      await writeLetter(backend, { circleId, postId, userId: editorId, text: `Letter ${number}` });
      const { openIssue } = await readCircle(backend, circleId);
      const { questionId } = await readData(backend, `issues/${openIssue.id}`);
      questionTexts.push((await readData(backend, `questions/${questionId}`)).text);
    }
  }, 240_000);

  it('numbers the issues without gaps', () => {
    expect(contents.map(({ number }) => number)).toEqual(ISSUE_NUMBERS);
  });

  it('publishes on Sunday at 09:00 local time across both clock changes', () => {
    const localTimes = publishTimes.map((time) => getLocalTime(time, 'Europe/Berlin'));

    expect(localTimes).toMatchObject(ISSUE_NUMBERS.map(() => ({ weekday: 0, hour: 9, minute: 0 })));
  });

  it('prints each letter once, in the following issue', () => {
    expect(contents.map(listLetterTexts)).toEqual(
      ISSUE_NUMBERS.map((number) => (number === 1 ? [] : [`Letter ${number - 1}`])),
    );
  });

  it('prints each birthday once a year', () => {
    expect(listCalendarDates(contents)).toEqual(['2027-01-12', '2027-02-28', '2028-01-12']);
  });

  it('repeats no question of the week', () => {
    expect(new Set(questionTexts).size).toBe(WEEK_COUNT);
  });

  it('recalls the first year in the second', () => {
    const recalls = contents.flatMap(({ number, recall }) =>
      recall ? [[number, recall.headline]] : [],
    );

    expect(recalls).toEqual([
      [53, 'Week 1'],
      [54, 'Week 2'],
    ]);
  });
});

it('prints a birthday once when the schedule moves the next issue before it', async () => {
  const backend = await createTestBackend();
  const { circleId } = await createCircleWithBirthday(backend, '1980-01-15');
  const first = await publishOpenIssue(backend, circleId);
  const { id } = (await readCircle(backend, circleId)).openIssue;
  const publishAt = new Date('2027-01-12T08:00:00Z');
  const { firestore } = backend.services;
  await firestore.doc(`issues/${id}`).update({ publishAt });
  await firestore
    .doc(`circles/${circleId}`)
    .update({ publishWeekday: 2, openIssue: { id, publishAt } });

  const second = await publishOpenIssue(backend, circleId);

  expect(listCalendarDates([first, second])).toEqual(['2027-01-15']);
});

it('prints a birthday once when it falls in a missed week', async () => {
  const backend = await createTestBackend();
  const { circleId } = await createCircleWithBirthday(backend, '1980-01-20');

  const first = await publishOpenIssue(backend, circleId, 2 * WEEK_MS);
  const second = await publishOpenIssue(backend, circleId);

  expect(listCalendarDates([first, second])).toEqual(['2027-01-20']);
});

it('prints 4 July in Los Angeles for a birthday entered in Auckland', async () => {
  const backend = await createTestBackend();
  backend.now = Date.parse('2027-06-30T00:00:00Z');
  const { circleId, editorId } = await createCircleWithBirthday(backend, '1980-07-04', {
    timeZone: 'America/Los_Angeles',
  });
  await backend.services.firestore
    .doc(`users/${editorId}`)
    .update({ timeZone: 'Pacific/Auckland' });

  expect(listCalendarDates([await publishOpenIssue(backend, circleId)])).toEqual(['2027-07-04']);
});
