import { readFileSync } from 'node:fs';

import { partition } from 'es-toolkit';

import { detectSeriousNews, isSensitivePost } from './seriousNews';

/** Returns the model-labelled posts of a file with the columns label and body. */
function readLabelledPosts(name) {
  const rows = readFileSync(`test/labelled/${name}.tsv`, 'utf8').trim().split('\n');
  return rows.map((row) => row.split('\t'));
}

function getLabel(body) {
  return detectSeriousNews({ headline: '', body }) ?? 'none';
}

function isSensitive(body) {
  return isSensitivePost({ kind: 'story', headline: '', body });
}

const [SERIOUS_POSTS, ORDINARY_POSTS] = partition(
  readLabelledPosts('seriousNewsTuning'),
  ([label]) => label !== 'none',
);

it.each(SERIOUS_POSTS)('finds the %s in %j sensitive', (_label, body) => {
  expect(isSensitive(body)).toBe(true);
});

it.each(ORDINARY_POSTS)('detects %s in %j', (_label, body) => {
  expect(getLabel(body)).toBe('none');
});

it.each([
  ['death', 'Dad passed away in hospital.'],
  ['death', 'Die Beerdigung ist am Freitag.'],
  ['death', 'Mum is dead 😭'],
  ['death', 'Dad is dead and I feel numb'],
  ['death', 'Mum died out in Spain'],
  ['death', 'He died for a cause'],
  ['death', 'RIP the best dad ever'],
  ['death', 'RIP my Gramps'],
  ['illness', 'Grandma’s dying'],
  ['illness', 'Dad had a stroke.'],
  ['illness', 'Mama hat Brustkrebs.'],
])('detects %s in %j', (expectedLabel, body) => {
  expect(getLabel(body)).toBe(expectedLabel);
});

it.each([
  ['detectSeriousNews', (body) => getLabel(body) !== 'none', 0.95, 0.55],
  ['isSensitivePost', isSensitive, 0.85, 0.75],
])('keeps the precision and recall of %s', (_name, isMatch, minPrecision, minRecall) => {
  const posts = readLabelledPosts('seriousNewsHeldOut');
  const matchedPosts = posts.filter(([, body]) => isMatch(body));
  const countSerious = (rows) => rows.filter(([label]) => label !== 'none').length;

  expect(countSerious(matchedPosts) / matchedPosts.length).toBeGreaterThanOrEqual(minPrecision);
  expect(countSerious(matchedPosts) / countSerious(posts)).toBeGreaterThanOrEqual(minRecall);
});

it.each(['Ollie Ward scored twice.', 'Welcome, Mrs Parkinson!'])(
  'reads a surname in %j',
  (body) => {
    expect(isSensitive(body)).toBe(false);
  },
);

it.each(['Dad *passed* away', 'Dad passed\r\n> away', 'Dad 𝗱𝗶𝗲𝗱', 'Dad pas\u00adsed away'])(
  'reads through the formatting of %j',
  (body) => {
    expect(getLabel(body)).toBe('death');
  },
);

it.each([
  ['its headline', { headline: 'Funeral on Friday' }],
  ['the caption of a post', { photoCaptions: ['RIP Biscuit'] }],
  ['the caption of a story', { captions: ['', 'RIP Biscuit'] }],
  ['its kind', { kind: 'serious' }],
])('finds a post sensitive by %s', (_title, fields) => {
  expect(isSensitivePost({ kind: 'story', headline: '', body: 'Biscuit', ...fields })).toBe(true);
});
