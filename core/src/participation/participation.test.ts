import { createIssueContent, createStory } from '../issue/createIssueContent';
import { createMessageSchema } from './createMessageSchema';
import { findPrintedItem } from './findPrintedItem';
import { getOptionValidationError } from './getOptionValidationError';
import { getPrintIssueNumber } from './getPrintIssueNumber';
import { listEventOccurrences } from './listEventOccurrences';

describe('getPrintIssueNumber', () => {
  it.each([
    [null, 1000, 1],
    [{ number: 12 }, 1000, 13],
    [{ number: 12 }, 1001, 14],
  ])('with latestIssue %j, cutoff 1000 and sentAt %d returns %d', (latestIssue, sentAt, number) => {
    expect(getPrintIssueNumber({ latestIssue, openIssue: { publishAt: 1000 } }, sentAt)).toBe(
      number,
    );
  });

  it.each([
    [[1], 2, 1],
    [[1, 2], 3, 2],
    [[1, 2, 3, 4], 5, 3],
    [[1, 2, 3], 1001, 2],
    [[1, 1001, 1002], 1003, 3],
  ])(
    'with a limit of 2 and messages at %j, puts one at %d in issue %d',
    (earlierTimes, sentAt, expected) => {
      const circle = { latestIssue: null, openIssue: { publishAt: 1000 } };

      expect(getPrintIssueNumber(circle, sentAt, { limit: 2, earlierTimes })).toBe(expected);
    },
  );
});

describe('createMessageSchema', () => {
  it('normalizes line ends and blank runs before measuring', () => {
    expect(createMessageSchema(4).parse(' a\r\n\r\n\r\n\r\nb ')).toBe('a\n\nb');
  });

  it.each([' \n ', 'abcde'])('rejects %j', (text) => {
    expect(createMessageSchema(4).safeParse(text).success).toBe(false);
  });
});

describe('getOptionValidationError', () => {
  it.each([
    ['Hills', null],
    ['  ', 'empty'],
    ['x'.repeat(61), 'tooLong'],
    [' the  COAST', 'duplicate'],
  ])('for %j after "The coast" returns %s', (option, expectedError) => {
    expect(getOptionValidationError(['The coast', option], 1)).toBe(expectedError);
  });
});

describe('findPrintedItem', () => {
  const createMessage = (id) => ({ id, authorId: 'ben', text: id, isRemoved: false });
  const content = createIssueContent({
    lead: createStory({ id: 'removed', isRemoved: true }),
    sections: [{ kind: 'stories', name: '', stories: [createStory({ id: 'story' })] }],
    letterGroups: [{ headline: 'Sheep', hearts: [], letters: [createMessage('letter')] }],
    weeklyQuestion: { text: 'Tea?', answers: [createMessage('answer')] },
    leadershipQuestions: [{ ...createMessage('question'), answers: [createMessage('reply')] }],
  });

  it.each([
    ['post', 'story'],
    ['letter', 'letter'],
    ['answer', 'answer'],
    ['answer', 'reply'],
    ['question', 'question'],
  ])('finds the %s with id %s', (type, id) => {
    expect(findPrintedItem(content, { type, id })).toMatchObject({ type, id });
  });

  it.each([
    ['letter', 'letter', 'Sheep'],
    ['answer', 'answer', 'Tea?'],
    ['answer', 'reply', 'question'],
    ['question', 'question', ''],
  ])('gives the %s with id %s the heading %j', (type, id, expectedHeading) => {
    expect(findPrintedItem(content, { type, id }).heading).toBe(expectedHeading);
  });

  it('returns null for the id of an item of another type', () => {
    expect(findPrintedItem(content, { type: 'letter', id: 'story' })).toBeNull();
  });

  it('returns null for a removed item', () => {
    expect(findPrintedItem(content, { type: 'post', id: 'removed' })).toBeNull();
  });
});

describe('listEventOccurrences', () => {
  it.each([
    ['2027-03-01', '2027-01-12'],
    ['2027-01-11', '2027-01-05'],
    ['2026-12-20', '2026-12-15'],
  ])('lists a weekly event that repeats until %s on %s', (repeatsUntil, expectedDate) => {
    const event = { id: 'a', kind: 'event', date: '2026-12-01', details: { repeatsUntil } };

    expect(listEventOccurrences([event], '2027-01-10')).toMatchObject([{ date: expectedDate }]);
  });

  it.each([
    ['birthday', '1938-07-04', { date: '2027-07-04', dayCount: 175 }],
    ['birthday', '2020-01-10', { date: '2027-01-10', dayCount: 0 }],
    ['birthday', '2016-02-29', { date: '2027-02-28', dayCount: 49 }],
    ['anniversary', '1977-01-09', { date: '2028-01-09', dayCount: 364 }],
    ['workAnniversary', '2028-03-01', { date: '2028-03-01', dayCount: 416 }],
    ['event', '2027-01-09', { date: '2027-01-09', dayCount: -1 }],
  ])('returns the next occurrence of a %s on %s', (kind, date, expectedOccurrence) => {
    expect(listEventOccurrences([{ id: 'a', kind, date }], '2027-01-10')).toMatchObject([
      expectedOccurrence,
    ]);
  });

  it('lists upcoming events soonest first, then past events latest first', () => {
    const dates = ['2026-01-01', '2027-03-01', '2026-12-01', '2027-02-01'];
    const events = dates.map((date) => ({ id: date, kind: 'event', date }));

    expect(listEventOccurrences(events, '2027-01-10').map(({ id }) => id)).toEqual([
      '2027-02-01',
      '2027-03-01',
      '2026-12-01',
      '2026-01-01',
    ]);
  });
});
