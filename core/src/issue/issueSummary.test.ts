import { createIssueContent, createStory } from './createIssueContent';
import { getCover } from './getCover';
import { getSourceAuthorIds } from './getSourceAuthorIds';

const photo = { key: 'photo', width: 1600, height: 1200 };

function createContent(fields) {
  return createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    ...fields,
  });
}

describe('getCover', () => {
  it('returns the headline and first photo of the lead', () => {
    const lead = createStory({ id: 'lead', headline: 'Sheep', photos: [photo] });

    expect(getCover(createContent({ lead }))).toMatchObject({
      postId: 'lead',
      headline: 'Sheep',
      photo,
    });
  });

  it('returns the next headline when the lead is removed', () => {
    const content = createContent({
      lead: createStory({ id: 'lead', isRemoved: true }),
      sections: [{ stories: [createStory({ id: 'next', headline: 'Plums' })] }],
    });

    expect(getCover(content).headline).toBe('Plums');
  });

  it('returns a null headline for an issue without stories', () => {
    expect(getCover(createContent({})).headline).toBeNull();
  });

  it('returns the honoree and cover photo of a special edition', () => {
    const content = createContent({ keepsake: { honoree: 'Rosa', coverPhoto: photo } });

    expect(getCover(content)).toMatchObject({ headline: 'Rosa', photo });
  });
});

it('lists each printed or quoted author once in getSourceAuthorIds', () => {
  const content = createContent({
    lead: { authorId: 'a' },
    sections: [{ stories: [{ authorId: 'b' }, { authorId: 'a' }, { authorId: '' }] }],
    letterGroups: [{ authorId: 'c', hearts: [], letters: [{ authorId: 'd' }] }],
    weeklyQuestion: { authorId: 'e', answers: [{ authorId: 'f' }] },
    extraQuestions: [],
    leadershipQuestions: [{ authorId: 'g', answers: [{ authorId: 'h' }] }],
    calendar: [{ authorId: 'i' }],
    recall: { authorId: 'j' },
    previousCrossword: { clues: [{ authorId: 'k' }] },
  });

  expect(getSourceAuthorIds(content)).toEqual([...'abcdefghijk']);
});
