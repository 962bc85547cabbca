import { createPhoto } from '../../../../test/support/createFullIssue';
import { createPost } from '../../../../test/support/layoutWeek';
import { createStoryArticle } from './createStoryArticle';

const ISSUE = { language: 'en', date: '2027-01-10' };

it('prints the greeting of a wish once when the headline is a greeting too', () => {
  const wish = createPost('wish', {
    kind: 'wish',
    headline: 'Dear Gran',
    body: 'Hi there, enjoy!',
  });

  const { blocks } = createStoryArticle(wish, ISSUE);

  expect(blocks.map(({ passage }) => passage.text)).toEqual(['Dear Gran', '“Hi there, enjoy!”']);
});

it.each([
  ['We will miss you, Henrik.\nAll the best!', true],
  ['We will miss:\n- your coffee\n- your bad jokes', false],
])('selects the centred quote for the wish %j: %s', (body, expectedIsQuote) => {
  const { variant } = createStoryArticle(createPost('wish', { kind: 'wish', body }), ISSUE);

  expect(variant === 'quote').toBe(expectedIsQuote);
});

it('prints a greeting in a comic under its panel', () => {
  const photos = [createPhoto('first'), createPhoto('second')];
  const comic = createPost('comic', { kind: 'comic', photos, body: 'Hi Tom!\nWho are you?' });

  const { figure } = createStoryArticle(comic, ISSUE);

  expect(figure.captions.map(({ text }) => text)).toEqual(['Hi Tom!', 'Who are you?']);
});

it.each([
  ['Peter died on Tuesday. It was peaceful.\n\nAnn xx', undefined],
  ['Peter died on Tuesday. It was peaceful. Love from Ann', undefined],
  ['Peter died on Tuesday. It was peaceful.\n\nAnnabel', 'Ann'],
  ['Peter died on Tuesday. Please call Ann about the flowers.', 'Ann'],
])('signs the serious news %j with %s', (body, expectedByline) => {
  const { byline } = createStoryArticle(createPost('peter', { kind: 'serious', body }), ISSUE);

  expect(byline?.text).toBe(expectedByline);
});

it.each([
  ['All the best, Henrik!\n\n- Ann', undefined],
  ['All the best, Henrik! Love, Ann', undefined],
  ['All the best, Henrik!', 'Ann'],
])('signs the wish %j with %s', (body, expectedByline) => {
  const { byline } = createStoryArticle(createPost('wish', { kind: 'wish', body }), ISSUE);

  expect(byline?.text).toBe(expectedByline);
});

it('promotes no headline from a short memory that mentions a death', () => {
  const body = 'When my father died, you drove me home. I will never forget it.';
  const memory = createPost('memory', { kind: 'memory', headline: '', body });

  expect(createStoryArticle(memory, ISSUE).headline).toBeNull();
});
