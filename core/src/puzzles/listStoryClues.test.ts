import { createStories } from '../../../test/support/puzzleStories';
import { listStoryClues } from './listStoryClues';

function getCluesByAnswer(headline, body = '', language = 'en') {
  const [story] = createStories([['Anna', headline, body]]);
  return Object.fromEntries(
    listStoryClues(story, language).map((clue) => [clue.answer, clue.text]),
  );
}

describe('listStoryClues', () => {
  it.each([
    ['Grüße für Jörg und Käthe', 'de', ['GRUESSE', 'JOERG', 'KAETHE']],
    ['Ka\u0308the im Café', 'de', ['KAETHE', 'CAFE']],
    ['The cat and their dog', 'en', ['CAT', 'DOG']],
    ['Ox meets photographer internationally', 'en', ['MEETS', 'PHOTOGRAPHER']],
    ["Ruth’s 80th isn't well-known", 'en', ['RUTH', 'WELL', 'KNOWN']],
    ['Наталья visits Győző 👍🏽', 'en', ['VISITS', 'GYOZO']],
    ['See https://example.com/photos', 'en', []],
  ])('takes the answers of %s', (headline, language, expectedAnswers) => {
    expect(Object.keys(getCluesByAnswer(headline, '', language))).toEqual(expectedAnswers);
  });

  it('prefers a body sentence with a gap', () => {
    const clues = getCluesByAnswer('New Roof', 'It rained. Dr. Patel says the roof will hold.');
    expect(clues.ROOF).toBe('Dr. Patel says the ____ will hold.');
  });

  it('uses the headline when the sentence has the answer inside a longer word', () => {
    const clues = getCluesByAnswer('Neuer Kuchen', 'Der beste Kuchen ist Apfelkuchen.', 'de');
    expect(clues.KUCHEN).toBe('Schlagzeile: „Neuer ____“');
  });

  it('uses a sentence for one clue only', () => {
    expect(getCluesByAnswer('Shed Roof', 'The shed has a roof now.')).toEqual({
      SHED: 'The ____ has a roof now.',
      ROOF: 'Headline: “Shed ____”',
    });
  });

  it('names the author of a one-word headline', () => {
    expect(getCluesByAnswer('Snow!')).toEqual({ SNOW: 'A one-word headline by Anna' });
  });

  it('shortens a long sentence to the words around the gap', () => {
    const body = `${'We walked and walked '.repeat(5)}to the lake ${'and talked and talked '.repeat(5)}`;
    expect(getCluesByAnswer('The Lake', body).LAKE).toBe(
      '… and walked We walked and walked to the ____ and talked and talked and talked …',
    );
  });
});
