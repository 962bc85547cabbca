import { createStory } from '@inkfold/core/issue/createIssueContent';
import fc from 'fast-check';

/** Each row is `[authorName, headline, body]`. */
export function createStories(rows) {
  return rows.map(([authorName, headline, body = ''], index) =>
    createStory({ id: `post-${index}`, authorId: `user-${index}`, authorName, headline, body }),
  );
}

export const ORDINARY_WEEKS = {
  en: createStories([
    [
      'Anna',
      'Traffic Jam, Mostly Sheep',
      'We left at eight and met 200 sheep on the lane behind the farm. The traffic did not move for an hour, so Tom opened the picnic.',
    ],
    [
      'Ben',
      'Mia Loses Her First Tooth',
      'It came out in an apple on Tuesday. Mia put the tooth under her pillow and stayed awake to negotiate with the fairy.',
    ],
    [
      'Grandma Ruth',
      'Plum Cake for Sunday',
      'Halve the plums and press them into the dough. Bake the cake for 40 minutes, until the kitchen smells right.',
    ],
    [
      'Tom',
      'The Shed Has a Roof',
      '"It will never hold," said Dr. Patel from next door. The roof went on just before the rain, and the shed has stayed dry ever since, apart from one corner that we do not talk about.',
    ],
    [
      'Lena',
      'Greetings from Lisbon',
      'We have climbed every hill in Lisbon twice. The tram is older than our hotel.',
    ],
  ]),
  de: createStories([
    [
      'Anna',
      'Stau wegen Schafen',
      'Wir fuhren um acht los und trafen 200 Schafe hinter dem Hof. Der Stau dauerte eine Stunde, also gab es Picknick.',
    ],
    [
      'Jürgen',
      'Mias erster Zahn ist raus',
      'Am 3. Mai blieb der Zahn in einem Apfel stecken. Jetzt verhandelt sie mit der Zahnfee.',
    ],
    [
      'Oma Ruth',
      'Süßer Kuchen für Sonntag',
      'Die Pflaumen halbieren und in den Teig drücken. Den Kuchen 40 Minuten backen, bis die Küche duftet.',
    ],
    [
      'Tom',
      'Der Schuppen hat ein Dach',
      'Das Dach war kurz vor dem Regen fertig. Seitdem ist der Schuppen trocken, bis auf eine Ecke.',
    ],
    [
      'Lena',
      'Grüße aus Köln',
      'Wir sind in Köln auf den Dom gestiegen. Die Straßenbahn ist älter als unser Hotel.',
    ],
  ]),
};

const vocabulary = Object.values(ORDINARY_WEEKS)
  .flat()
  .flatMap((story) => `${story.headline} ${story.body}`.split(' '));
const unusualTokens = ['Győző', 'Наталья', '👍🏽', "isn't", "Anna's", '80th', '$&', '\r\n', '____'];

function createTextArbitrary(maxLength) {
  return fc
    .array(fc.constantFrom(...vocabulary, ...unusualTokens), { maxLength, size: 'max' })
    .map((tokens) => tokens.join(' '));
}

/** Issues in which author names, headlines and bodies often repeat. */
export const storiesArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('Anna', 'anna', 'Ben', 'Jürgen', 'Наталья'),
      fc.oneof(
        { arbitrary: createTextArbitrary(7), weight: 4 },
        { arbitrary: fc.constantFrom('Good News', 'good news!'), weight: 1 },
      ),
      fc.oneof(
        createTextArbitrary(60),
        fc.constantFrom('We fed the ducks at the pond.', 'We fed the geese at the pond.'),
      ),
    ),
    { maxLength: 20, size: 'max' },
  )
  .map(createStories);
