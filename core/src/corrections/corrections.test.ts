import {
  composeTestIssue,
  createPhotoRecords,
  createPost,
} from '../../../test/support/compositionInput';
import { ORDINARY_WEEKS } from '../../../test/support/puzzleStories';
import { getCover } from '../issue/getCover';
import { listStories } from '../issue/IssueContent';
import { redactIssueContent } from '../removal/redactIssueContent';
import { correctQuotations } from './correctQuotations';
import { correctStories } from './correctStories';

const CORRECTED_AT = 5000;
const WEEK_POSTS = ORDINARY_WEEKS.en.map(({ headline, body }, index) =>
  createPost(`post${index}`, { headline, body, authorId: ['anna', 'ben', 'cleo'][index % 3] }),
);
const FUNERAL = createPost('funeral', {
  kind: 'event',
  headline: 'Service',
  eventTime: '2027-03-09T11:00',
});

function composePosts(posts, fields = {}) {
  return composeTestIssue({ posts, photoRecords: createPhotoRecords(posts), ...fields });
}

function correctPosts(content, ...posts) {
  const published = posts.map((post, index) => ({
    ...post,
    status: 'published',
    ...(index === 0 && { correctedAt: CORRECTED_AT }),
  }));
  const corrected = correctStories(
    content,
    posts[0].id,
    new Map(published.map((post) => [post.id, post])),
  );
  return correctQuotations(corrected, corrected, posts[0].id);
}

/** Returns the week's issue, and a post from which both the crossword and the quiz draw. */
function composeWeek() {
  const content = composePosts(WEEK_POSTS);
  const post = WEEK_POSTS.find(
    ({ id }) => listClues(content, id).length > 0 && listQuestions(content, id).length > 0,
  );
  return { content, post };
}

function listClues({ crossword }, id) {
  return crossword.clues.filter(({ postId, source }) => postId === id || source?.id === id);
}

function listQuestions({ quiz }, id) {
  return (quiz?.questions ?? []).filter(({ optionSources }) =>
    optionSources.some((source) => source?.id === id),
  );
}

describe('correcting a story', () => {
  it('prints the new text as a publication would, and marks it', () => {
    const post = createPost('post');

    const { lead } = correctPosts(composePosts([post]), {
      ...post,
      headline: ' Goats\n after all ',
    });

    expect(lead).toMatchObject({
      headline: 'Goats after all',
      body: post.body,
      correctedAt: CORRECTED_AT,
    });
  });

  it('replaces the score of a match', () => {
    const match = createPost('match', {
      kind: 'match',
      opponent: 'Barrow',
      ownScore: '5',
      opponentScore: '4',
    });
    const content = composePosts([match], { circle: { kind: 'club' } });

    expect(listStories(correctPosts(content, { ...match, ownScore: '3' }))).toMatchObject([
      { ownScore: '3', opponentScore: '4' },
    ]);
  });

  it('replaces a caption in a further post of a picture story', () => {
    const first = createPost('first', { seriesId: 'trip', writtenAt: 1, photoKeys: [...'abcdef'] });
    const second = {
      ...first,
      id: 'second',
      writtenAt: 2,
      headline: '',
      body: '',
      photoKeys: ['g'],
      photoCaptions: ['Deer'],
    };

    const content = correctPosts(composePosts([first, second]), first, {
      ...second,
      photoCaptions: ['Fawn'],
    });

    expect(listStories(content)[1].captions).toEqual(['Fawn']);
  });

  it('does not restore a removed story', () => {
    const post = createPost('post');
    const content = redactIssueContent(composePosts([post]), [{ type: 'post', id: 'post' }]);

    expect(correctPosts(content, post)).toEqual(content);
  });

  it('is idempotent', () => {
    const { content, post } = composeWeek();
    const changedPost = { ...post, headline: 'Something Else' };
    const corrected = correctPosts(content, changedPost);

    expect(correctPosts(corrected, changedPost)).toEqual(corrected);
  });
});

describe('a story that becomes sensitive', () => {
  const addSadNews = (post) => ({ ...post, body: `${post.body} Grandpa died on Monday.` });

  it('leaves the puzzles', () => {
    const { content, post } = composeWeek();

    const corrected = correctPosts(content, addSadNews(post));

    expect([...listClues(corrected, post.id), ...listQuestions(corrected, post.id)]).toEqual([]);
  });

  it('makes the cover quiet', () => {
    const { content, post } = composeWeek();

    expect(getCover(correctPosts(content, addSadNews(post))).tone).toBe('quiet');
  });

  it('is no longer featured', () => {
    const recipe = createPost('recipe', { kind: 'recipe' });
    const content = composePosts([recipe]);

    expect(
      [content, correctPosts(content, addSadNews(recipe))].map(
        (issue) => listStories(issue)[0].isFeatured,
      ),
    ).toEqual([true, false]);
  });
});

describe('puzzles', () => {
  it('stay whole when a sentence is only added', () => {
    const { content, post } = composeWeek();

    const { crossword, quiz } = correctPosts(content, {
      ...post,
      body: `${post.body} It was on Friday.`,
    });

    expect({ crossword, quiz }).toEqual({ crossword: content.crossword, quiz: content.quiz });
  });

  it('lose exactly the clues of a post whose headline changes', () => {
    const { content, post } = composeWeek();
    const postClues = listClues(content, post.id);

    const { crossword } = correctPosts(content, { ...post, headline: 'Something Else' });

    expect(crossword.clues).toEqual(
      content.crossword.clues.filter((clue) => !postClues.includes(clue)),
    );
  });

  it.each(WEEK_POSTS.map((post) => [post.id, post]))(
    'quote no three words of the replaced body of %s',
    (_id, post) => {
      const words = post.body.split(' ');
      const phrases = words.slice(2).map((_word, index) => words.slice(index, index + 3).join(' '));

      const { crossword, quiz } = correctPosts(composePosts(WEEK_POSTS), {
        ...post,
        body: 'Nothing.',
      });

      const puzzleText = JSON.stringify([
        listClues({ crossword }, post.id),
        listQuestions({ quiz }, post.id),
      ]);
      expect(phrases.filter((phrase) => puzzleText.includes(phrase))).toEqual([]);
    },
  );
});

describe('quotations', () => {
  it('give the calendar the new title and date of an event', () => {
    const changes = { headline: 'Memorial', eventTime: '2027-03-10T14:00' };

    const { calendar } = correctPosts(composePosts([FUNERAL]), { ...FUNERAL, ...changes });

    expect(calendar).toMatchObject([{ title: 'Memorial', date: '2027-03-10' }]);
  });

  it('drop an event that now precedes the issue from the calendar', () => {
    const { calendar } = correctPosts(composePosts([FUNERAL]), {
      ...FUNERAL,
      eventTime: '2027-03-01',
    });

    expect(calendar).toEqual([]);
  });

  it('keep the calendar of one day in the order of time', () => {
    const content = composePosts([FUNERAL]);
    const choir = { id: 'choir', title: 'Choir', date: '2027-03-08', time: '19:00' };

    const { calendar } = correctPosts(
      { ...content, calendar: [choir, ...content.calendar] },
      { ...FUNERAL, eventTime: '2027-03-08' },
    );

    expect(calendar.map(({ title }) => title)).toEqual(['Service', 'Choir']);
  });

  it('give the letters of a later issue the new headline', () => {
    const post = createPost('post');
    const source = correctPosts(composePosts([post]), { ...post, headline: 'Goats' });
    const laterIssue = composeTestIssue({
      reactions: [
        { id: 'letter', kind: 'letter', postId: 'post', userId: 'anna', text: 'Ha', createdAt: 1 },
      ],
      quotedPosts: new Map([['post', { ...post, status: 'published' }]]),
    });

    expect(correctQuotations(laterIssue, source, 'post').letterGroups).toMatchObject([
      { headline: 'Goats' },
    ]);
  });

  it('keep the solution in a later issue equal to the corrected crossword', () => {
    const { content, post } = composeWeek();
    const source = correctPosts(content, { ...post, headline: 'Something Else' });
    const laterIssue = composeTestIssue({ supplements: { previousCrossword: content.crossword } });

    expect(correctQuotations(laterIssue, source, post.id).previousCrossword).toEqual(
      source.crossword,
    );
  });
});
