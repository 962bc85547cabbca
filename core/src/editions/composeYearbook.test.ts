import { createIssueContent, createStory } from '../issue/createIssueContent';
import { composeYearbook } from './composeYearbook';

const CIRCLE = { name: 'Hausblatt', kind: 'family', language: 'de', style: 'magazine', logo: null };

function createIssue(date, story) {
  const lead = story && createStory(story);
  return createIssueContent({ title: 'Old name', date, language: 'en', style: 'classic', lead });
}

describe('composeYearbook', () => {
  it('has one section a month with stories, in order of date', () => {
    const { sections } = composeYearbook(CIRCLE, [
      createIssue('2026-03-01', { id: 'c' }),
      createIssue('2026-02-01', null),
      createIssue('2026-01-31', { id: 'b' }),
      createIssue('2026-01-01', { id: 'a' }),
    ]);

    expect(sections.map(({ name, stories }) => [name, stories.map(({ id }) => id)])).toEqual([
      ['Januar', ['a', 'b']],
      ['März', ['c']],
    ]);
  });

  it("has the circle's current name and style", () => {
    expect(composeYearbook(CIRCLE, [createIssue('2026-01-04', { id: 'a' })])).toMatchObject({
      edition: 'yearbook',
      title: 'Hausblatt',
      style: 'magazine',
    });
  });

  it('returns null if every story is removed', () => {
    expect(
      composeYearbook(CIRCLE, [createIssue('2026-01-04', { id: 'a', isRemoved: true })]),
    ).toBeNull();
  });
});
