import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { normalizeLine, normalizeText } from '../composition/normalizeText';
import { addRunIn } from './addRunIn';
import { getPlainText } from './getPlainText';
import { splitPost } from './splitPost';
import { splitSentences } from './splitSentences';

const OPTIONS = { seed: 16, numRuns: 1000 };
const WORDS =
  `Hi Dear all the and Oma we Straße 1. 2. a) 12 5-4 Dr. z.B. Subject: Love, שלום 晴れ。 🎉
  www.example.org/a_b ann@example.org`.split(/\s+/);
const MARKS = [...'*_"\'.,!?:|->•(', '**', '--', '...', '---', '```'];
const SEPARATORS = [' ', ' ', ' ', '', '\n', '\n', '\n\n', '\r\n', '\t', '   ', '\n> ', '\n- '];
const WRAPPED_LINE = 'It rained. The men came on Monday and left again on the\n';

const tokenArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...WORDS) },
  { weight: 3, arbitrary: fc.constantFrom(...MARKS) },
  { weight: 1, arbitrary: fc.constant(WRAPPED_LINE) },
);
const bodyArbitrary = fc
  .array(fc.tuple(tokenArbitrary, fc.constantFrom(...SEPARATORS)), { maxLength: 40, size: 'max' })
  .map((pairs) => pairs.flat().join(''));
const languageArbitrary = fc.constantFrom('en', 'de');

const WEEK_POSTS = readdirSync('test/weeks')
  .filter((name) => name.endsWith('.json'))
  .flatMap((name) => JSON.parse(readFileSync(`test/weeks/${name}`, 'utf8')).posts);

function getLetters(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}\p{Extended_Pictographic}]/gu, '');
}

function getPrintedText({ greeting, headline, blocks }) {
  return [greeting?.text, headline?.text, getPlainText(blocks)].join('\n');
}

function listRichTexts({ greeting, headline, blocks }) {
  const texts = addRunIn(blocks).flatMap((block) => block.rows?.flat() ?? block);
  return [greeting, headline, ...texts].filter(Boolean);
}

function assertForAllBodies(check) {
  fc.assert(fc.property(bodyArbitrary, languageArbitrary, check), OPTIONS);
}

it('prints each letter, digit and emoji once and in order', () => {
  assertForAllBodies((body, language) => {
    const parts = splitPost({ headline: '', body }, language);
    expect(getLetters(getPrintedText(parts))).toBe(getLetters(body));
  });
});

it('returns trimmed, single-spaced texts with ordered spans inside them', () => {
  assertForAllBodies((body, language) => {
    for (const { text, spans } of listRichTexts(splitPost({ headline: '', body }, language))) {
      const offsets = [0, ...spans.flatMap(({ start, end }) => [start, end]), text.length];
      expect(text).toBe(normalizeLine(text));
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }
  });
});

it('splits the stored text as it splits the typed text', () => {
  assertForAllBodies((body, language) => {
    const storedParts = splitPost({ headline: '', body: normalizeText(body) }, language);
    expect(storedParts).toEqual(splitPost({ headline: '', body }, language));
  });
});

it('loses nothing between sentences', () => {
  assertForAllBodies((body) => {
    const line = normalizeLine(body);
    const texts = splitSentences(line).map(({ text }) => text);
    expect(texts.join('').replaceAll(' ', '')).toBe(line.replaceAll(' ', ''));
  });
});

it.each(WEEK_POSTS)('prints each word of $id once and in order', (post) => {
  const listWords = (text) =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu);
  expect(listWords(getPrintedText(splitPost(post, 'en')))).toEqual(
    listWords(`${post.headline} ${post.body}`),
  );
});
