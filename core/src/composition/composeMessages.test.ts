import { composeTestIssue, createPost } from '../../../test/support/compositionInput';

describe('letters', () => {
  const letter = { id: 'letter', postId: 'post', userId: 'cleo', kind: 'letter', text: 'Lovely!' };
  const heart = { id: 'heart', postId: 'post', userId: 'anna', kind: 'heart', text: '' };

  function composeGroups(reactions, postFields = {}) {
    const post = createPost('post', { status: 'published', headline: 'Sheep', ...postFields });
    return composeTestIssue({ reactions, quotedPosts: new Map([['post', post]]) }).letterGroups;
  }

  it('prints letters and hearts under the headline they answer', () => {
    expect(composeGroups([letter, heart])).toMatchObject([
      { headline: 'Sheep', heartCount: 1, letters: [{ authorName: 'Cleo', text: 'Lovely!' }] },
    ]);
  });

  it('quotes the proposed headline of a post without one', () => {
    const groups = composeGroups([heart], { headline: '', body: 'We moved. It rained.' });

    expect(groups[0].headline).toBe('We moved');
  });

  it('prints a letter to a hidden post without its headline', () => {
    expect(composeGroups([letter], { status: 'hidden' })).toMatchObject([
      { headline: '', authorId: '', isRemoved: true, letters: [{ text: 'Lovely!' }] },
    ]);
  });

  it.each([
    ['a blank letter', [{ ...letter, text: ' ' }], {}],
    ["a former member's letter", [{ ...letter, userId: 'former' }], {}],
    ["a former member's heart", [{ ...heart, userId: 'former' }], {}],
    ['a heart on a hidden post', [heart], { status: 'hidden' }],
  ])('omits %s', (_title, reactions, postFields) => {
    expect(composeGroups(reactions, postFields)).toEqual([]);
  });
});

describe('questions', () => {
  const weekly = {
    id: 'question',
    audience: 'all',
    text: 'Why?',
    authorId: null,
    isPrinted: false,
  };
  const board = { ...weekly, audience: 'board', authorId: 'ben' };
  const answer = { id: 'answer', questionId: 'question', userId: 'anna', text: 'Because.' };

  it('prints the answers to the question of the week', () => {
    expect(
      composeTestIssue({ questions: [weekly], answers: [answer] }).weeklyQuestion,
    ).toMatchObject({
      text: 'Why?',
      answers: [{ authorName: 'Anna', text: 'Because.' }],
    });
  });

  it('prints no answer under a question that it does not answer', () => {
    const answers = [{ ...answer, questionId: 'replaced' }];

    expect(composeTestIssue({ questions: [weekly], answers }).weeklyQuestion).toBeNull();
  });

  it("prints a new board question with the asker's name", () => {
    expect(composeTestIssue({ questions: [board] }).leadershipQuestions).toMatchObject([
      { audience: 'board', authorName: 'Ben', text: 'Why?', answers: [] },
    ]);
  });

  it('prints the answer to a printed question whose author has left', () => {
    const questions = [{ ...board, authorId: 'former', isPrinted: true }];

    expect(composeTestIssue({ questions, answers: [answer] }).leadershipQuestions).toMatchObject([
      { authorName: '', text: 'Why?', answers: [{ text: 'Because.' }] },
    ]);
  });

  it('prints the answer to a deleted board question as an answer to a removed one', () => {
    const content = composeTestIssue({ circle: { kind: 'club' }, answers: [answer] });

    expect(content.leadershipQuestions).toMatchObject([
      { audience: 'board', isRemoved: true, text: '', answers: [{ text: 'Because.' }] },
    ]);
  });

  it.each([{ authorId: 'former' }, { text: ' ' }, { isPrinted: true }])(
    'omits an unanswered board question with %j',
    (fields) => {
      const questions = [{ ...board, ...fields }];

      expect(composeTestIssue({ questions }).leadershipQuestions).toEqual([]);
    },
  );
});

describe('the poll', () => {
  const poll = { id: 'poll', question: 'Where?', options: ['Sea', 'Hills'] };

  it('counts only the valid votes of members', () => {
    const votes = Object.entries({ anna: 1, ben: 1, cleo: 7, former: 0 }).map(
      ([userId, optionIndex]) => ({ pollId: 'poll', userId, optionIndex }),
    );

    expect(composeTestIssue({ poll, votes }).poll.options).toEqual([
      { text: 'Sea', voteCount: 0 },
      { text: 'Hills', voteCount: 2 },
    ]);
  });

  it('is omitted without votes', () => {
    expect(composeTestIssue({ poll }).poll).toBeNull();
  });
});
