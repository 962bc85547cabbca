import { splitSentences } from './splitSentences';

it.each([
  ['We won! Nobody knows how', ['We won!', 'Nobody knows how']],
  ['She said “Go.” We went.', ['She said “Go.”', 'We went.']],
  ['It was Ben. It was 1999. Nobody knew.', ['It was Ben.', 'It was 1999.', 'Nobody knew.']],
  ['Dr. Lee kam z.B. am 10. Mai.', ['Dr. Lee kam z.B. am 10. Mai.']],
  ['Is it in No. 12? No. Sorry.', ['Is it in No. 12?', 'No.', 'Sorry.']],
  ['See example.com today.', ['See example.com today.']],
  ['晴れです。散歩しました。', ['晴れです。', '散歩しました。']],
  ['', []],
])('splits %j into %j', (line, expectedTexts) => {
  expect(splitSentences(line).map(({ text }) => text)).toEqual(expectedTexts);
});

it('gives each of two equal sentences its own offset', () => {
  expect(splitSentences('Goal! Goal!').map(({ offset }) => offset)).toEqual([0, 6]);
});
