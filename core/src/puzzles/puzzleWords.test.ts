import { createRevealTest, listUsableWords } from './puzzleWords';

describe('listUsableWords', () => {
  it.each([
    ['Grüße für Jörg und Käthe', 'de', ['GRUESSE', 'JOERG', 'KAETHE']],
    ['Ka\u0308the im Café', 'de', ['KAETHE', 'CAFE']],
    ['Zoë meets Søren', 'en', ['ZOE', 'MEETS', 'SOEREN']],
    ['The cat and their dog', 'en', ['CAT', 'DOG']],
    ['Ox meets photographer internationally', 'en', ['MEETS', 'PHOTOGRAPHER']],
    ["Ruth’s 80th isn't far-fetched", 'en', ['RUTH', 'FAR', 'FETCHED']],
    ['Наталья visits Győző 👍🏽', 'en', ['VISITS', 'GYOZO']],
    ['best party everrr yayy hahaha lol', 'en', ['PARTY']],
    ['Sgt Jones didnt recieve stuff', 'en', ['JONES']],
    ['sooo süüß, echt mein Hund bzw. the dog', 'de', ['HUND', 'DOG']],
    ['A man in a hat', 'en', ['MAN', 'HAT']],
    ['Man hat ein Kind', 'de', ['KIND']],
  ])('finds the answers of "%s"', (text, language, expectedAnswers) => {
    expect(listUsableWords(text, language).map(({ letters }) => letters)).toEqual(expectedAnswers);
  });
});

describe('createRevealTest', () => {
  it.each([
    ['KUCHEN', 'Der beste Apfelkuchen', true],
    ['PLUMS', 'A plum tree', true],
    ['SCHAFEN', '200 Schafe', true],
    ['GRUESSE', 'Viele Grüße', true],
    ['BUS', 'But not today', false],
  ])('for %s in "%s" is %s', (answer, text, expectedResult) => {
    expect(createRevealTest([answer])(text)).toBe(expectedResult);
  });
});
