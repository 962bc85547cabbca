import { listNouns } from './listNouns';

it.each([
  ['The dog was in our garden.', 'en', ['dog', 'garden']],
  ['The old dog ate my half-baked pie.', 'en', []],
  ['Gestern kam die Tante Käthe zum Kaffee.', 'de', ['Tante', 'Käthe', 'Kaffee']],
  ['Kuchen gab es im Bahnhofs-Café.', 'de', []],
])('finds the nouns of %j', (sentence, language, expectedNouns) => {
  expect(listNouns(sentence, language).map(({ text }) => text)).toEqual(expectedNouns);
});

it.each([
  ['The dog is on the bed.', 'en', true],
  ['The dog is in an oven.', 'en', false],
  ['Er sitzt im Zug vor dem Tunnel.', 'de', true],
  ['Er sieht den Zug und die Katze.', 'de', false],
])('tells whether the two nouns of %j agree', (sentence, language, expectedResult) => {
  const [first, second] = listNouns(sentence, language);
  expect(first.agreementKey === second.agreementKey).toBe(expectedResult);
});
