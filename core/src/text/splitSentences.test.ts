import { splitSentences } from './splitSentences';

it.each([
  ['We won! Nobody knows how', ['We won!', 'Nobody knows how']],
  ['She said “Go.” We went.', ['She said “Go.”', 'We went.']],
  ['It was Ben. It was 1999. Nobody knew.', ['It was Ben.', 'It was 1999.', 'Nobody knew.']],
  ['Dr. Lee kam z.B. am 10. Mai.', ['Dr. Lee kam z.B. am 10. Mai.']],
  ['Is it in No. 12? No. Sorry.', ['Is it in No. 12?', 'No.', 'Sorry.']],
  ['See example.com today.', ['See example.com today.']],
  ['晴れです。散歩しました。', ['晴れです。', '散歩しました。']],
  ['Capt. Lee met J. R. Hart. They sailed.', ['Capt. Lee met J. R. Hart.', 'They sailed.']],
  ['Wir spielen gg. den 1. FC Ulm. Kommt!', ['Wir spielen gg. den 1. FC Ulm.', 'Kommt!']],
  ['Nimm z. B. Mehl bzw. Grieß, ca. 200 g.', ['Nimm z. B. Mehl bzw. Grieß, ca. 200 g.']],
  ['Omas 80. Geburtstag war schön.', ['Omas 80. Geburtstag war schön.']],
  ['Wir kommen am 24.12. Wir bleiben.', ['Wir kommen am 24.12.', 'Wir bleiben.']],
  ['He was 79. Margaret was there.', ['He was 79.', 'Margaret was there.']],
  ['I am 79. Margaret is 80.', ['I am 79.', 'Margaret is 80.']],
  ['It ended 3:1. Ben scored.', ['It ended 3:1.', 'Ben scored.']],
  ['Tea, cake etc. The rest is free.', ['Tea, cake etc.', 'The rest is free.']],
  ['We met at St. Mary’s at 3 p.m. today.', ['We met at St. Mary’s at 3 p.m. today.']],
  ['The cat sat. Tom left.', ['The cat sat.', 'Tom left.']],
  ['“Go!” said Dad. Well… maybe.', ['“Go!” said Dad.', 'Well… maybe.']],
  ['We won! 🎉 Next week again', ['We won! 🎉', 'Next week again']],
  ['Passed 🚗 Now I need a car', ['Passed 🚗', 'Now I need a car']],
  ['long story. the van is fine', ['long story.', 'the van is fine']],
  ['🎉 We won!', ['🎉 We won!']],
  ['Das ist Max. Er wiegt max. 4 kg.', ['Das ist Max.', 'Er wiegt max. 4 kg.']],
  ['', []],
])('splits %j into %j', (line, expectedTexts) => {
  expect(splitSentences(line).map(({ text }) => text)).toEqual(expectedTexts);
});

it('gives each of two equal sentences its own offset', () => {
  expect(splitSentences('Goal! Goal!').map(({ offset }) => offset)).toEqual([0, 6]);
});
