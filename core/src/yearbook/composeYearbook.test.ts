import { createPhoto } from '../../../test/support/createFullIssue';
import {
  createBackIssue,
  createLetterGroup,
  createMessage,
  createYear,
  YEARBOOK_CIRCLE,
} from '../../../test/support/createYear';
import { createPost } from '../../../test/support/layoutWeek';
import { createMatch } from '../../../test/support/matches';
import { composeYearbook } from './composeYearbook';
import { countYear } from './countYear';
import { listCoverPhotos } from './listCoverPhotos';
import { listCreditedPeople } from './listCreditedPeople';
import { listLetters } from './Yearbook';

const STORY = createPost('story', { authorId: 'ann', body: 'The roof is finished.' });
const FIRST_ISSUE = createBackIssue('2026-01-04', [STORY]);

function createReplyIssue(date, ...letterGroups) {
  return createBackIssue(date, [], { letterGroups });
}

function listIds(items) {
  return items.map(({ id }) => id);
}

describe('composeYearbook', () => {
  it('sorts the issues by date', () => {
    const { issues } = createYear([createBackIssue('2026-03-01', []), FIRST_ISSUE]);

    expect(issues.map(({ content }) => content.date)).toEqual(['2026-01-04', '2026-03-01']);
  });

  it("has the circle's current name and style", () => {
    expect(createYear([FIRST_ISSUE]).paper).toMatchObject({
      title: 'Home Times',
      style: 'classic',
    });
  });

  it('returns null if every story is removed', () => {
    expect(createYear([createBackIssue('2026-01-04', [{ ...STORY, isRemoved: true }])])).toBeNull();
  });

  it("collects a story's letters from several issues", () => {
    const { responsesByPostId } = createYear([
      FIRST_ISSUE,
      createReplyIssue('2026-01-11', createLetterGroup('story', [createMessage('a', 'Ben')])),
      createReplyIssue('2026-01-18', createLetterGroup('story', [createMessage('b', 'Ben')])),
    ]);

    expect(listIds(responsesByPostId.get('story').letters)).toEqual(['a', 'b']);
  });

  it("takes only the letters to the year's stories from the next year", () => {
    const laterIssue = createReplyIssue(
      '2027-01-03',
      createLetterGroup('story', [createMessage('a', 'Ben')]),
      createLetterGroup('nextYear', [createMessage('b', 'Ben')]),
    );

    const yearbook = composeYearbook(YEARBOOK_CIRCLE, [FIRST_ISSUE], [laterIssue]);

    expect(listIds(listLetters(yearbook))).toEqual(['a']);
  });

  it('omits removed letters', () => {
    const letter = { ...createMessage('a', ''), isRemoved: true };
    const replyIssue = createReplyIssue('2026-01-11', createLetterGroup('story', [letter]));

    expect(listLetters(createYear([FIRST_ISSUE, replyIssue]))).toEqual([]);
  });
});

describe('listCreditedPeople', () => {
  it('lists a member once, under the latest name', () => {
    const renamedStory = { ...STORY, id: 'later', authorName: 'Annie' };
    const yearbook = createYear([FIRST_ISSUE, createBackIssue('2026-06-07', [renamedStory])]);

    expect(listCreditedPeople(yearbook)).toEqual([{ name: 'Annie', itemIds: ['story', 'later'] }]);
  });

  it('lists a relative for whom a story was sent in', () => {
    const yearbook = createYear([createBackIssue('2026-01-04', [{ ...STORY, bylineName: 'Oma' }])]);

    expect(listCreditedPeople(yearbook).map(({ name }) => name)).toEqual(['Ann', 'Oma']);
  });

  it('sorts names without regard to case and accents', () => {
    const stories = ['Zoe', 'Émile', 'ben'].map((name) => createPost(name, { authorName: name }));

    const people = listCreditedPeople(createYear([createBackIssue('2026-01-04', stories)]));

    expect(people.map(({ name }) => name)).toEqual(['ben', 'Émile', 'Zoe']);
  });
});

describe('countYear', () => {
  it('counts a picture story as one story', () => {
    const parts = ['a', 'b'].map((id) => createPost(id, { seriesId: 'a' }));

    expect(countYear(createYear([createBackIssue('2026-01-04', parts)])).stories).toBe(1);
  });

  it('counts a match that two members sent once', () => {
    const matches = [createMatch('a'), createMatch('b'), createMatch('c', { opponent: 'Oadby' })];

    expect(countYear(createYear([createBackIssue('2026-01-04', matches)])).matches).toBe(2);
  });

  it('counts the words of stories and letters, but no emoji', () => {
    const group = createLetterGroup('story', [createMessage('a', 'Ben', 'Well done 🎉')]);

    expect(countYear(createYear([FIRST_ISSUE, createReplyIssue('2026-01-11', group)])).words).toBe(
      6,
    );
  });
});

describe('listCoverPhotos', () => {
  function createPhotoPost(id, fields = {}, width = 1600) {
    return createPost(id, { photos: [createPhoto(id, width, 0.75 * width)], ...fields });
  }

  function listKeys(issues) {
    return listCoverPhotos(createYear(issues)).map(({ key }) => key);
  }

  it("lists each month's most answered photo before any month's second", () => {
    const letterGroups = [createLetterGroup('b', [], { heartCount: 3 })];

    expect(
      listKeys([
        createBackIssue('2026-01-04', [createPhotoPost('a'), createPhotoPost('b')]),
        createBackIssue('2026-02-01', [createPhotoPost('c')], { letterGroups }),
      ]),
    ).toEqual(['b', 'c', 'a']);
  });

  it.each([
    ['sad news', createPhotoPost('a', { body: 'Uncle Peter died on Tuesday.' })],
    ['a cartoon', createPhotoPost('a', { kind: 'cartoon' })],
    ['a photo of few pixels', createPhotoPost('a', {}, 640)],
  ])('omits %s', (_name, story) => {
    expect(listKeys([createBackIssue('2026-01-04', [story])])).toEqual([]);
  });
});
