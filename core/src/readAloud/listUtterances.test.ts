import {
  createFullIssue,
  createTypicalIssue,
  LEAD_STORY,
} from '../../../test/support/createFullIssue';
import { listUtterances } from './listUtterances';

function listTexts(content) {
  return listUtterances(content).map((utterance) => utterance.text);
}

function listBodyUtterances(body) {
  const utterances = listUtterances(
    createTypicalIssue({ lead: { ...LEAD_STORY, authorName: '', body } }),
  );
  return utterances.filter(({ passageId }) => passageId.startsWith('cat/body'));
}

describe('listUtterances', () => {
  it('starts with the masthead and the lead', () => {
    expect(listTexts(createTypicalIssue()).slice(0, 3)).toEqual([
      'Home Times, No. 12, Sunday, 10 January 2027',
      'Missing Cat Was in the Airing Cupboard All Along',
      'By Maya',
    ]);
  });

  it('gives each sentence its position', () => {
    expect(listBodyUtterances('We won! Nobody knows how.')).toEqual([
      { text: 'We won!', language: 'en', articleId: 'cat', passageId: 'cat/body/0', offset: 0 },
      {
        text: 'Nobody knows how.',
        language: 'en',
        articleId: 'cat',
        passageId: 'cat/body/0',
        offset: 8,
      },
    ]);
  });

  it.each(['Dr. Lee came by.', 'Am 10. Mai ist es so weit.'])(
    'keeps "%s" as one sentence',
    (body) => {
      expect(listBodyUtterances(body).map(({ text }) => text)).toEqual([body]);
    },
  );

  it.each(['word '.repeat(600), 'x'.repeat(3000)])(
    'divides a sentence of 3,000 characters',
    (body) => {
      expect(
        Math.max(...listBodyUtterances(body).map(({ text }) => text.length)),
      ).toBeLessThanOrEqual(400);
    },
  );

  it('covers letters, boxes and puzzles', () => {
    expect(listTexts(createFullIssue())).toEqual(
      expect.arrayContaining([
        '175 g flour',
        'Is it level?',
        'Well done.',
        'Slightly burnt toast.',
        'The coast: 59%',
        'Grandma Ruth',
        'A high of 7 degrees, a low of 1.',
        'Sledge Meets Hedge',
        'Puzzles',
        'Crossword',
        'Quiz',
      ]),
    );
  });

  it('does not speak the answers to the quiz', () => {
    expect(listTexts(createFullIssue()).join(' ')).not.toContain('Answers:');
  });

  it.each([
    ['The photos are at https://example.com/a?b=1.', 'The photos are at link.'],
    ['Write to anna@example.org today.', 'Write to email address today.'],
    [
      'Die Fotos sind auf www.example.de/urlaub und bei mir.',
      'Die Fotos sind auf Link und bei mir.',
    ],
  ])('does not spell out the address in "%s"', (body, expectedText) => {
    const lead = { ...LEAD_STORY, headline: 'Foto', body };
    expect(listTexts(createTypicalIssue({ lead }))).toContain(expectedText);
  });

  it.each([
    ['Nous sommes arrivés et il fait très beau.', 'fr'],
    ['Wir sind gut angekommen und es ist sehr schön.', 'de'],
    ['Мы хорошо доехали.', 'ru'],
    ['คิดถึงทุกคนมาก', 'th'],
    ['家族で京都へ行きました。', 'ja'],
  ])('speaks "%s" in the voice %s', (body, expectedLanguage) => {
    const lead = { ...LEAD_STORY, headline: 'Foto', body };
    expect(listUtterances(createTypicalIssue({ lead }))).toContainEqual(
      expect.objectContaining({ text: body, language: expectedLanguage }),
    );
  });

  it('speaks a caption', () => {
    const lead = { ...LEAD_STORY, captions: ['Biscuit on the good towels.'] };
    expect(listTexts(createTypicalIssue({ lead }))).toContain('Biscuit on the good towels.');
  });
});
