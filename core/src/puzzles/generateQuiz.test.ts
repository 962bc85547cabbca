import fc from 'fast-check';

import {
  createStories,
  ORDINARY_WEEKS,
  storiesArbitrary,
} from '../../../test/support/puzzleStories';
import { generateQuiz } from './generateQuiz';

const samples = fc
  .sample(fc.tuple(storiesArbitrary, fc.string()), { seed: 1, numRuns: 150 })
  .flatMap(([stories, seed]) =>
    (generateQuiz(stories, 'en', seed)?.questions ?? []).map((question) => ({ stories, question })),
  );

function simplifyText(text) {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Checks an option as a reader would: by looking it up in the stories. */
function isRightOption(stories, questionText, option) {
  const [, quote] = /“(.*)”/.exec(questionText);
  const findStories = (text) =>
    stories.filter(({ headline, body }) =>
      simplifyText(`${headline} ${body}`).includes(simplifyText(text)),
    );
  if (quote.includes('____')) return findStories(quote.replaceAll('____', option)).length > 0;
  const field = questionText.startsWith('Who wrote') ? 'authorName' : 'headline';
  return findStories(quote).some((story) => simplifyText(story[field]) === simplifyText(option));
}

describe('generateQuiz on seeded random issues', () => {
  it('asks questions of all four kinds', () => {
    const kinds = samples.map(({ question }) => question.text.split(' ', 2).join(' '));
    expect(new Set(kinds)).toEqual(
      new Set(['Who wrote', 'Which word', 'Which story', 'Which number']),
    );
  });

  it('has exactly one right option, at answerIndex', () => {
    for (const { stories, question } of samples) {
      const rightOptions = question.options.filter((option) =>
        isRightOption(stories, question.text, option),
      );
      expect(rightOptions).toEqual([question.options[question.answerIndex]]);
    }
  });

  it('has three distinct options', () => {
    for (const { question } of samples) {
      expect(new Set(question.options.map((option) => option.toLowerCase())).size).toBe(3);
    }
  });

  it('names the source of every option that is not a number', () => {
    for (const { stories, question } of samples) {
      question.options.forEach((option, index) => {
        if (/^\d+$/.test(option)) return;
        const story = stories.find(({ id }) => id === question.optionSources[index].id);
        const sourceText = `${story.authorName} ${story.headline} ${story.body}`;
        expect(simplifyText(sourceText)).toContain(simplifyText(option));
      });
    }
  });
});

describe('generateQuiz', () => {
  it.each(['en', 'de'])('asks five questions about an ordinary week in %s', (language) => {
    expect(generateQuiz(ORDINARY_WEEKS[language], language, 'issue-1').questions).toHaveLength(5);
  });

  it('asks five questions about a week with one author', () => {
    const stories = ORDINARY_WEEKS.en.map((story) => ({ ...story, authorName: 'Anna' }));
    expect(generateQuiz(stories, 'en', 'issue-1').questions).toHaveLength(5);
  });

  it('quotes each sentence and headline at most once', () => {
    const stories = createStories([
      ['Anna', 'Harvest', 'We picked 12 plums in the garden.'],
      ['Ben', 'Outing', 'They rode 30 miles to the coast.'],
      ['Ruth', 'Baking', 'She left 7 loaves on the table.'],
    ]);
    const { questions } = generateQuiz(stories, 'en', 'seed');
    const quizText = questions.map(({ text }) => text).join();
    const quotes = quizText.match(/We picked|They rode|She left|Harvest|Outing|Baking/g);
    expect(quotes).toHaveLength(5);
    expect(new Set(quotes).size).toBe(5);
  });

  it('asks about a single story', () => {
    expect(generateQuiz(ORDINARY_WEEKS.en.slice(0, 1), 'en', 'issue-1')).not.toBeNull();
  });

  it('does not ask who wrote a story that has a byline', () => {
    const stories = createStories([
      ['Anna', 'Snow'],
      ['Ben', 'Rain'],
      ['Tom', 'Sun'],
    ]).map((story) => ({ ...story, bylineName: 'Grandma' }));
    expect(generateQuiz(stories, 'en', 'issue-1')).toBeNull();
  });

  it.each([
    'Tel. 01632 960 114',
    'Subject: Year 4 trip to the lighthouse',
    '[08/01/2027, 19:42] Dad: where is my hat',
    'My phone died after 3 hours at the beach.',
    'Team\tWon\tLost\tPoints\nAshby Rovers\t9\t2\t28\nMelton Town\t8\t2\t26',
  ])('does not quote %j', (body) => {
    const stories = createStories(
      ['Anna', 'Ben', 'Tom'].map((name, index) => [name, '', index === 0 ? body : 'Hi']),
    );
    expect(generateQuiz(stories, 'en', 'issue-1')).toBeNull();
  });

  it('returns the same quiz for the same seed', () => {
    const generate = () => generateQuiz(ORDINARY_WEEKS.en, 'en', 'issue-1');
    expect(generate()).toEqual(generate());
  });

  it('returns null for a quiet week', () => {
    expect(generateQuiz([], 'en', 'issue-1')).toBeNull();
  });
});
