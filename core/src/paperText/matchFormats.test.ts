import { findMatchResult } from '../posts/matchResult';
import { getPaperText } from './getPaperText';
import { formatMatchSentence, formatMatchTitle, formatScore } from './matchFormats';

const ENGLISH = getPaperText('en');

function createResult(fields) {
  return findMatchResult({
    kind: 'match',
    teamName: 'Juniors',
    opponent: 'Barrow',
    venue: 'home',
    ownScore: '5',
    opponentScore: '4',
    ...fields,
  });
}

it.each([
  [{}, '5–4'],
  [{ venue: 'away' }, '5–4'],
  [{ ownScore: '4½', opponentScore: '3,5' }, '4½–3,5'],
  [{ ownScore: '187/6', opponentScore: '150' }, '187/6 – 150'],
  [{ ownScore: 'w/o', opponentScore: '' }, 'w/o'],
  [{ ownScore: '', opponentScore: 'w/o' }, '– w/o'],
])('formats the score of %j with the own side first', (fields, expectedScore) => {
  expect(formatScore(createResult(fields), ENGLISH)).toBe(expectedScore);
});

it.each([
  [{}, 'Juniors 5–4 Barrow'],
  [{ venue: 'away' }, 'Barrow 4–5 Juniors'],
  [{ opponent: ' Barrow\n', ownScore: ' 5 ' }, 'Juniors 5–4 Barrow'],
  [{ ownScore: '187/6', opponentScore: '150' }, 'Juniors 187/6 – Barrow 150'],
  [{ venue: 'away', ownScore: 'w/o', opponentScore: '' }, 'Barrow – Juniors w/o'],
  [{ venue: 'away', ownScore: '2-1', opponentScore: '' }, 'Barrow 1–2 Juniors'],
  [{ ownScore: '12 – 10', opponentScore: ' ' }, 'Juniors 12–10 Barrow'],
  [{ ownScore: '3:0', opponentScore: '' }, 'Juniors 3–0 Barrow'],
  [{ ownScore: '2-11', opponentScore: '1-9' }, 'Juniors 2-11 – Barrow 1-9'],
  [{ ownScore: '187-6', opponentScore: '' }, 'Juniors 187-6 – Barrow'],
  [{ ownScore: '12:30', opponentScore: '' }, 'Juniors 12:30 – Barrow'],
  [{ teamName: '', venue: 'away' }, '5–4 against Barrow'],
  [{ teamName: '', ownScore: '', opponentScore: 'w/o' }, 'Barrow w/o'],
  [{ teamName: '', ownScore: '', opponentScore: '' }, 'Match against Barrow'],
])('formats the title of %j', (fields, expectedTitle) => {
  expect(formatMatchTitle(createResult(fields), ENGLISH)).toBe(expectedTitle);
});

it.each([
  [{}, 'Juniors played Barrow at home, and the score was 5 to 4.'],
  [{ venue: 'away' }, 'Juniors played Barrow away, and the score was 5 to 4.'],
  [{ venue: '', teamName: '' }, 'Our team played Barrow, and the score was 5 to 4.'],
  [
    { ownScore: '187/6', opponentScore: '150' },
    'Juniors played Barrow at home, and the score was Juniors 187 for 6, Barrow 150.',
  ],
  [
    { ownScore: '6-4 3-6 7-5', opponentScore: '' },
    'Juniors played Barrow at home, and the score was Juniors 6 to 4, 3 to 6, 7 to 5.',
  ],
  [
    { ownScore: '', opponentScore: 'W/O' },
    'Juniors played Barrow at home, and the score was Barrow walkover.',
  ],
])('speaks %j as a sentence', (fields, expectedSentence) => {
  expect(formatMatchSentence(createResult(fields), ENGLISH)).toBe(expectedSentence);
});

it('separates German scores with a colon', () => {
  expect(formatMatchTitle(createResult({}), getPaperText('de'))).toBe('Juniors 5:4 Barrow');
});

it('speaks a German sentence', () => {
  expect(formatMatchSentence(createResult({ venue: 'away' }), getPaperText('de'))).toBe(
    'Das Auswärtsspiel Juniors gegen Barrow endete 5 zu 4.',
  );
});
