import { createWeekPost, generatePuzzleWeek } from '../../../test/support/generatePuzzleWeek';
import { getQuestionKey, listOptions } from '../games/quizGame';
import { listStories } from '../issue/IssueContent';
import { listWords, normalizeLetters } from '../puzzles/puzzleWords';
import { redactIssueContent } from '../removal/redactIssueContent';
import { composeIssue } from './composeIssue';

const SEEDS = [...Array(30).keys()];
const SLIPS_AND_FILLERS = 'EVERRR SOOO LOL DIDNT SGT FINALLY BEST ENDLICH BESTER EGAL'.split(' ');
/** Each text has the marker and words of the ordinary posts, so a clue could quote it. */
const MARKER = 'Zanzibar';
const SERIOUS_TEXTS = {
  en: ['Zanzibar died in the garden on Sunday.', 'Zanzibar has cancer, so bring 3 cake tins.'],
  de: ['Zanzibar ist am Sonntag im Garten gestorben.', 'Zanzibar hat Krebs, bringt 3 Kuchen mit.'],
};

function getPuzzleText({ crossword, quiz }) {
  const clueTexts = crossword?.clues.flatMap(({ text, answer }) => [text, answer]) ?? [];
  const quizTexts = quiz?.questions.flatMap(({ text, options }) => [text, ...options]) ?? [];
  return normalizeLetters([...clueTexts, ...quizTexts].join('\n'));
}

/** Returns every run of four words, which identifies a text among those of one issue. */
function listPhrases(text) {
  const words = listWords(text).map(({ letters }) => letters);
  return words.slice(3).map((_word, index) => words.slice(index, index + 4).join(' '));
}

function listQuotedPhrases(content, text) {
  const quotedPhrases = new Set(getPuzzleText(content).split('\n').flatMap(listPhrases));
  return listPhrases(text).filter((phrase) => quotedPhrases.has(phrase));
}

describe.each(['en', 'de'])('the puzzles of seeded weeks in %s', (language) => {
  const issues = SEEDS.map((seed) => composeIssue(generatePuzzleWeek(seed, language)));
  const clues = issues.flatMap(({ crossword }) => crossword.clues);
  const questions = issues.flatMap(({ quiz }) => quiz.questions);

  it('have no clue that contains any answer of its grid', () => {
    for (const { crossword } of issues) {
      const clueLetters = normalizeLetters(crossword.clues.map(({ text }) => text).join('\n'));
      expect(crossword.clues.filter(({ answer }) => clueLetters.includes(answer))).toEqual([]);
    }
  });

  it('take each answer from the headline, or without one from the text', () => {
    for (const content of issues) {
      for (const { postId, answer } of content.crossword.clues) {
        const { headline, body } = listStories(content).find(({ id }) => id === postId);
        expect(listWords(headline || body).map(({ letters }) => letters)).toContain(answer);
      }
    }
  });

  it('have no filler or slip as an answer', () => {
    expect(clues.filter(({ answer }) => SLIPS_AND_FILLERS.includes(answer))).toEqual([]);
  });

  it('start at most a third of the clues of a grid with the same word', () => {
    for (const { crossword } of issues) {
      const firstWords = crossword.clues.map(({ text }) => text.split(' ')[0]);
      const counts = firstWords.map((word) => firstWords.filter((other) => other === word).length);
      expect(Math.max(...counts)).toBeLessThanOrEqual(Math.ceil(firstWords.length / 3));
    }
  });

  it('draw on at least two thirds of the stories, or on nine of them', () => {
    for (const content of issues) {
      const storyCount = new Set(content.crossword.clues.map(({ postId }) => postId)).size;
      const expectedCount = Math.min(9, Math.floor((2 * listStories(content).length) / 3));
      expect(storyCount).toBeGreaterThanOrEqual(expectedCount);
    }
  });

  it('have clues that quote weekly answers and other stories', () => {
    expect(new Set(clues.map(({ source }) => source?.type))).toEqual(
      new Set([undefined, 'answer', 'post']),
    );
  });

  it('have no question that contains its own answer', () => {
    const revealingQuestions = questions.filter(({ text, options, answerIndex }) =>
      normalizeLetters(text).includes(normalizeLetters(options[answerIndex])),
    );
    expect(revealingQuestions).toEqual([]);
  });

  it('print no answer of the crossword in a quiz of more than three questions', () => {
    for (const { crossword, quiz } of issues.filter(({ quiz }) => quiz.questions.length > 3)) {
      const quizText = getPuzzleText({ quiz });
      expect(crossword.clues.filter(({ answer }) => quizText.includes(answer))).toEqual([]);
    }
  });

  it('keep every question that is not about a removed post, with its key and right option', () => {
    const describeQuestion = (question) => [
      getQuestionKey(question),
      question.options[question.answerIndex],
      listOptions(question).length >= 2,
    ];
    for (const content of issues) {
      for (const { id } of listStories(content)) {
        const { quiz } = redactIssueContent(content, [{ type: 'post', id }]);
        const otherQuestions = content.quiz.questions.filter(({ postIds }) => postIds[0] !== id);
        expect(quiz?.questions.map(describeQuestion)).toEqual(otherQuestions.map(describeQuestion));
      }
    }
  });

  it('quote nothing of a removed post', () => {
    for (const content of issues) {
      for (const { id, headline, body } of listStories(content)) {
        const redacted = redactIssueContent(content, [{ type: 'post', id }]);
        expect(listQuotedPhrases(redacted, `${headline}. ${body}`)).toEqual([]);
      }
    }
  });

  it('quote nothing of a removed weekly answer', () => {
    for (const content of issues) {
      for (const { id, text } of content.weeklyQuestion.answers) {
        const redacted = redactIssueContent(content, [{ type: 'answer', id }]);
        expect(listQuotedPhrases(redacted, text)).toEqual([]);
      }
    }
  });

  it('keep neither the name nor the id of a deleted account', () => {
    for (const content of issues) {
      const { crossword, previousCrossword, quiz } = redactIssueContent(
        { ...content, previousCrossword: content.crossword },
        [{ type: 'author', id: 'user0' }],
      );
      expect(JSON.stringify([crossword, previousCrossword, quiz])).not.toMatch(/Anna|user0/);
    }
  });

  it.each([
    ['its body', (text) => ({ posts: [{ headline: `${MARKER} Garden News`, body: text }] })],
    ['no headline', (text) => ({ posts: [{ body: text }] })],
    ['the kind', () => ({ posts: [{ kind: 'serious', headline: MARKER, body: 'At 3 we met.' }] })],
    ['a weekly answer', (text) => ({ answerText: text })],
  ])('never use serious news that has %s', (_title, createAdditions) => {
    for (const seed of SEEDS.slice(0, 8)) {
      const input = generatePuzzleWeek(seed, language);
      const { posts = [], answerText } = createAdditions(SERIOUS_TEXTS[language][seed % 2]);
      const content = composeIssue({
        ...input,
        posts: [...input.posts.slice(0, 5), ...posts.map((fields) => createWeekPost(99, fields))],
        answers: input.answers.map((answer, index) =>
          index === 0 ? { ...answer, text: answerText ?? answer.text } : answer,
        ),
      });
      expect(JSON.stringify([content.crossword, content.quiz])).not.toMatch(/zanzibar|post99/i);
    }
  });
});

describe('a disabled puzzle', () => {
  function composeWeek(circleFields) {
    const input = generatePuzzleWeek(0, 'en');
    return composeIssue({ ...input, circle: { ...input.circle, ...circleFields } });
  }

  it.each([
    ['isCrosswordDisabled', ['sudoku', 'quiz']],
    ['isSudokuDisabled', ['crossword', 'quiz']],
    ['isQuizDisabled', ['crossword', 'sudoku']],
  ])('with %s leaves %j', (field, expectedKinds) => {
    const content = composeWeek({ [field]: true });
    expect(['crossword', 'sudoku', 'quiz'].filter((kind) => content[kind])).toEqual(expectedKinds);
  });

  it('is the stored reason for a missing crossword', () => {
    expect(composeWeek({ isCrosswordDisabled: true }).crosswordOmission).toBe('disabled');
  });
});
