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
      { text: 'We won!', articleId: 'cat', passageId: 'cat/body/0', offset: 0 },
      { text: 'Nobody knows how.', articleId: 'cat', passageId: 'cat/body/0', offset: 8 },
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

  it('speaks the gap in a clue as a word', () => {
    expect(listTexts(createFullIssue()).join(' ')).not.toContain('__');
  });
});
