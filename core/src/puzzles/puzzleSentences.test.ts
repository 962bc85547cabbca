import { findExcerpt, findFragment } from './puzzleSentences';

const acceptAll = () => false;

describe('findExcerpt', () => {
  it('keeps a short sentence whole', () => {
    expect(findExcerpt('The ____ is in the oven.', 'en', acceptAll)).toBe(
      'The ____ is in the oven.',
    );
  });

  it('shortens a long sentence to whole clauses around the gap', () => {
    const sentence =
      'After three days of posters and theatrical whistling, the ____ was found on the good towels, which nobody had thought of checking.';

    expect(findExcerpt(sentence, 'en', acceptAll)).toBe(
      '… the ____ was found on the good towels …',
    );
  });

  it('leaves out a clause that is rejected', () => {
    const sentence = 'The ____ went on before the rain, so the shed is dry.';

    expect(findExcerpt(sentence, 'en', (text) => text.includes('shed'))).toBe(
      'The ____ went on before the rain …',
    );
  });

  it('returns null if only function words surround the gap', () => {
    expect(findExcerpt('It was in the ____.', 'en', acceptAll)).toBeNull();
  });
});

describe('findFragment', () => {
  it('stops before a rejected word, and drops the function words at its end', () => {
    const sentence = 'Found my old ____ in the cellar.';

    expect(findFragment(sentence, 'en', (text) => text.includes('cellar'))).toBe(
      'Found my old ____ …',
    );
  });

  it('returns null if fewer than three words remain beside the gap', () => {
    expect(findFragment('Found my old ____.', 'en', (text) => text.includes('my'))).toBeNull();
  });
});
